import pytest

from dev.prepare import prepare_database, prepare_redis


def test_unreachable_postgres_is_reported_in_one_line(closed_port, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", f"postgres://postgres@127.0.0.1:{closed_port}/peshi")

    with pytest.raises(SystemExit, match=r"^PostgreSQL is unreachable\. .*DATABASE_URL.*Connection refused\)$"):
        prepare_database(should_reset=False)


def test_unreachable_redis_is_reported_in_one_line(redis_outage):
    with pytest.raises(SystemExit, match=r"^Redis is unreachable\. .*REDIS_URL.*Connection refused\.\)$"):
        prepare_redis(should_reset=False)
