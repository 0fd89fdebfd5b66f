"""The processes of a server that uses the production settings and shares nothing with the dev server."""

import os
import secrets
import shlex
import shutil
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path

POLL_INTERVAL_SECONDS = 0.5
# PostgreSQL refuses to run as root.
POSTGRES_USER = "postgres" if os.geteuid() == 0 else None


@dataclass
class Service:
    command: str
    log_path: Path
    port: int | None = None
    user: str | None = None
    process: subprocess.Popen | None = None

    def start(self) -> None:
        wait_until(self._start_unless_running, timeout_seconds=120)

    def kill(self) -> None:
        if self.process:
            with suppress(ProcessLookupError):
                os.killpg(self.process.pid, signal.SIGKILL)
            self.process.wait()
            self.process = None

    def has_exited(self) -> bool:
        return self.process is None or self.process.poll() is not None

    def _start_unless_running(self) -> bool:
        # PostgreSQL exits at start-up for as long as a backend of the killed instance is alive.
        if self.has_exited():
            with self.log_path.open("a") as log:
                self.process = subprocess.Popen(
                    shlex.split(self.command), stdout=log, stderr=log, user=self.user, start_new_session=True
                )
        with socket.socket() as probe:
            return self.port is None or probe.connect_ex(("127.0.0.1", self.port)) == 0


def wait_until(is_done: Callable[[], bool], timeout_seconds: float) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not is_done():
        if time.monotonic() > deadline:
            raise TimeoutError(f"is_done={is_done} stayed false for timeout_seconds={timeout_seconds}")
        time.sleep(POLL_INTERVAL_SECONDS)


def configure_services(directory: Path, gateway_url: str) -> dict[str, Service]:
    """Create a database cluster in `directory`, and replace the environment with one that names only these services."""
    postgres_port, redis_port, api_port = _find_free_port(), _find_free_port(), _find_free_port()
    environment = {
        "PATH": os.environ["PATH"],
        "DJANGO_SETTINGS_MODULE": "config.settings.production",
        "SECRET_KEY": secrets.token_hex(32),
        "ALLOWED_HOSTS": "127.0.0.1",
        "DATABASE_URL": f"postgres://postgres@127.0.0.1:{postgres_port}/postgres",
        "REDIS_URL": f"redis://127.0.0.1:{redis_port}/0",
        "EMAIL_URL": "dummymail://",
        "MEDIA_ROOT": str(directory / "media"),
        "KANNEL_URL": gateway_url,
        **dict.fromkeys(["KANNEL_USERNAME", "KANNEL_PASSWORD", "DLT_HEADER"], "peshi"),
        **dict.fromkeys(["DLT_ENTITY_ID", "DLT_HEARING_TEMPLATE_ID", "DLT_STATUS_TEMPLATE_ID"], "1"),
    }
    os.environ.clear()
    os.environ.update(environment)
    python = shlex.quote(sys.executable)
    celery = f"{python} -m celery --app config"
    redis_command = f"redis-server --bind 127.0.0.1 --port {redis_port} --dir {directory} --save ''"
    api_command = f"{python} -m uvicorn config.asgi:application --host 127.0.0.1 --port {api_port} --workers 2"
    postgres_command = _create_cluster(directory / "postgres", postgres_port)
    return {
        "postgres": Service(postgres_command, directory / "postgres.log", postgres_port, POSTGRES_USER),
        "redis": Service(redis_command, directory / "redis.log", redis_port),
        "api": Service(api_command, directory / "api.log", api_port),
        "worker": Service(f"{celery} worker --queues celery,bulk --concurrency 2", directory / "worker.log"),
        "beat": Service(f"{celery} beat --scheduler celery.beat.Scheduler", directory / "beat.log"),
    }


def _create_cluster(data_directory: Path, port: int) -> str:
    """Return the command that starts the new cluster."""
    bin_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
    data_directory.mkdir()
    if POSTGRES_USER:
        shutil.chown(data_directory.parent, POSTGRES_USER)
        shutil.chown(data_directory, POSTGRES_USER)
    subprocess.check_output(
        [f"{bin_directory}/initdb", "--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-sync", "."],
        cwd=data_directory,
        user=POSTGRES_USER,
    )
    return f"{bin_directory}/postgres -D {data_directory} -h 127.0.0.1 -p {port} -k '' -c fsync=on"


def _find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]
