"""Creates, migrates and seeds the dev database. `npm run dev` runs this before it starts the processes."""

import argparse
import os
import shutil
import sys

import django
import psycopg
from django.conf import settings
from django.core.management import call_command
from psycopg import sql
from redis import Redis, RedisError

CONNECT_TIMEOUT_SECONDS = 5


def prepare_redis(should_reset: bool) -> None:
    try:
        with Redis.from_url(settings.REDIS_URL, socket_timeout=CONNECT_TIMEOUT_SECONDS) as redis:
            redis.ping()
            if should_reset:
                redis.flushdb()
    except RedisError as error:
        sys.exit(f"Redis is unreachable. Start it, or set REDIS_URL in .env. ({error})")


def connect_to_postgres() -> psycopg.Connection:
    try:
        return psycopg.connect(
            os.environ["DATABASE_URL"], dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
        )
    except psycopg.OperationalError as error:
        cause = str(error).partition("\n")[0]
        sys.exit(f"PostgreSQL is unreachable. Start it, or set DATABASE_URL in .env. ({cause})")


def prepare_database(should_reset: bool) -> None:
    database_name = settings.DATABASES["default"]["NAME"]
    identifier = sql.Identifier(database_name)
    with connect_to_postgres() as connection:
        if should_reset:
            connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(identifier))
            shutil.rmtree(settings.MEDIA_ROOT, ignore_errors=True)
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name]).fetchone():
            connection.execute(sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0").format(identifier))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop the database and flush the Redis database first")
    should_reset = parser.parse_args().reset

    os.environ["DJANGO_SETTINGS_MODULE"] = "dev.settings"
    prepare_database(should_reset)
    prepare_redis(should_reset)
    django.setup()
    call_command("migrate", verbosity=0)
    # The seed imports models, which is possible only after django.setup().
    from dev.seed import seed_practice

    seed_practice()

    print("Test logins: meera.rao@example.com and arjun.nair@example.com")
    print("The sign-in code appears in the preview's control panel and in this terminal.")


if __name__ == "__main__":
    main()
