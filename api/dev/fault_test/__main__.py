"""Phones write while the API, the worker, Redis and PostgreSQL are each killed and restarted."""

import argparse
import shutil
import signal
import sys
import tempfile
import time
from concurrent.futures import Future, ThreadPoolExecutor
from contextlib import ExitStack
from pathlib import Path

import django
from django.core.management import call_command
from django.db import connection

from dev.fault_test.phone import Phone
from dev.fault_test.report import Interval, count_violations, print_statistics
from dev.fault_test.services import Service, configure_services, wait_until
from dev.fault_test.sms_gateway import start_gateway
from dev.fault_test.workload import Workload

PHONE_COUNT = 20
ACCOUNT_COUNT = 10
KILLED_SERVICE_NAMES = ["worker", "redis", "api", "postgres"] * 2
OUTAGE_SECONDS = 5
PROGRESS_TIMEOUT_SECONDS = 600
STATUS_DELAY_SECONDS = 3


def create_workloads(api_url: str, write_count: int) -> list[Workload]:
    # Models can be imported only after django.setup().
    from accounts.authentication import create_session_token
    from accounts.models import User

    users = [User.objects.create(email=f"advocate{index}@example.com") for index in range(ACCOUNT_COUNT)]
    return [
        Workload(
            Phone(api_url, create_session_token(users[index % ACCOUNT_COUNT])),
            write_indexes=range(index, write_count, PHONE_COUNT),
            fellow_email=users[(index + 1) % ACCOUNT_COUNT].email,
        )
        for index in range(PHONE_COUNT)
    ]


def wait_for_writes(workloads: list[Workload], futures: list[Future], expected_count: int) -> None:
    def has_enough_writes() -> bool:
        for future in filter(Future.done, futures):
            future.result()
        return sum(len(workload.writes) for workload in workloads) >= expected_count

    wait_until(has_enough_writes, PROGRESS_TIMEOUT_SECONDS)


def check_services(services: dict[str, Service]) -> None:
    if exited_names := [name for name, service in services.items() if service.has_exited()]:
        raise RuntimeError(f"services exited without being killed: {exited_names}")


def run_with_outages(services: dict[str, Service], workloads: list[Workload], write_count: int) -> list[Interval]:
    """Return the intervals in which Redis was down."""
    executor = ThreadPoolExecutor(PHONE_COUNT)
    futures = [executor.submit(workload.send_writes) for workload in workloads]
    redis_outages = []
    for index, name in enumerate(KILLED_SERVICE_NAMES, start=1):
        wait_for_writes(workloads, futures, write_count * index // (len(KILLED_SERVICE_NAMES) + 1))
        print(f"Killing {name}", flush=True)
        services[name].kill()
        if name == "redis":
            redis_outages.append((time.monotonic(), time.monotonic() + OUTAGE_SECONDS))
        time.sleep(OUTAGE_SECONDS)
        services[name].start()
        check_services(services)
    wait_for_writes(workloads, futures, write_count)
    return redis_outages


def wait_for_messages() -> None:
    """Beat has to publish again the tasks that were lost with Redis or the worker."""
    from messaging.delivery import get_claimable_messages

    # This process's connection ended with the first PostgreSQL instance.
    connection.close()
    wait_until(lambda: not get_claimable_messages().exists(), PROGRESS_TIMEOUT_SECONDS)
    time.sleep(STATUS_DELAY_SECONDS)


def run_fault_test(directory: Path, write_count: int) -> dict[str, int]:
    services = configure_services(directory, start_gateway())
    with ExitStack() as exit_stack:
        for service in services.values():
            exit_stack.callback(service.kill)
        services["postgres"].start()
        django.setup()
        call_command("migrate", verbosity=0)
        workloads = create_workloads(f"http://127.0.0.1:{services['api'].port}", write_count)
        for workload in workloads:
            exit_stack.enter_context(workload.phone.http_client)
        for service in services.values():
            service.start()
        redis_outages = run_with_outages(services, workloads, write_count)
        wait_for_messages()
        violation_counts = count_violations(workloads, redis_outages)
        print_statistics(workloads, redis_outages)
    return violation_counts


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--write-count", type=int, default=10_000)
    write_count = parser.parse_args().write_count
    # The services are in sessions of their own, so only this process's clean-up ends them.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    directory = Path(tempfile.mkdtemp(prefix="peshi-fault-test-"))
    print(f"Logs and data are in {directory}, which is kept if the test fails.", flush=True)

    violation_counts = run_fault_test(directory, write_count)

    for label, count in violation_counts.items():
        print(f"{label}: {count}")
    if any(violation_counts.values()):
        sys.exit(1)
    shutil.rmtree(directory)


if __name__ == "__main__":
    main()
