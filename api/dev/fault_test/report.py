import statistics
from collections import Counter
from typing import Any

from dev.fault_test.phone import Attempt, Phone
from dev.fault_test.sms_gateway import message_counts_by_mobile
from dev.fault_test.workload import Workload, Write

Interval = tuple[float, float]


def count_violations(workloads: list[Workload], redis_outages: list[Interval]) -> dict[str, int]:
    lost_count = diverged_count = 0
    for workload in workloads:
        workload.phone.pull_changes()
        server_cases = workload.phone.fetch_server_cases()
        lost_count += sum(not _is_stored(write, server_cases, workload.phone) for write in workload.writes)
        diverged_count += workload.phone.cases != server_cases
    outage_attempts = _select_within(_list_pulls_and_note_saves(workloads), redis_outages)
    return {
        "Acknowledged writes lost": lost_count,
        "Phones that differ from the server": diverged_count,
        "Messages sent twice": sum(count > 1 for count in message_counts_by_mobile.values()),
        "Messages logged as sent that the gateway lacks": _count_message_outcomes(workloads)["sent", False],
        "Pulls and note saves that failed without Redis": sum(attempt.has_failed for attempt in outage_attempts),
    }


def print_statistics(workloads: list[Workload], redis_outages: list[Interval]) -> None:
    write_counts = Counter(write.collection or "cases" for workload in workloads for write in workload.writes)
    print(f"Acknowledged writes: {write_counts.total()} {dict(write_counts)}")
    failure_count = sum(attempt.has_failed for workload in workloads for attempt in workload.phone.attempts)
    print(f"Requests that failed and were repeated: {failure_count}")
    for (status, is_received), count in sorted(_count_message_outcomes(workloads).items()):
        print(f"Messages with status={status} is_received={is_received}: {count}")
    attempts = [attempt for attempt in _list_pulls_and_note_saves(workloads) if not attempt.has_failed]
    print(f"Pulls and note saves: {_format_durations(attempts)}")
    print(f"Pulls and note saves without Redis: {_format_durations(_select_within(attempts, redis_outages))}")


def _is_stored(write: Write, server_cases: dict[str, dict[str, Any]], phone: Phone) -> bool:
    case = server_cases.get(write.case_id)
    if case is None:
        return False
    records = case[write.collection] if write.collection else [case]
    record = next((record for record in records if write.fields.items() <= record.items()), None)
    if record and write.collection == "attachments":
        return phone.http_client.get(f"/files/{record['storageKey']}").text == record["id"]
    return record is not None


def _count_message_outcomes(workloads: list[Workload]) -> Counter[tuple[str, bool]]:
    """Count the messages by their status and by whether the gateway received them."""
    cases = {case["id"]: case for workload in workloads for case in workload.phone.cases.values() if case["messages"]}
    mobiles = {client["id"]: client["mobile"] for case in cases.values() for client in case["clients"]}
    return Counter(
        (message["status"], mobiles[message["clientId"]] in message_counts_by_mobile)
        for case in cases.values()
        for message in case["messages"]
    )


def _list_pulls_and_note_saves(workloads: list[Workload]) -> list[Attempt]:
    attempts = [attempt for workload in workloads for attempt in workload.phone.attempts]
    return [attempt for attempt in attempts if attempt.method == "GET" or "/notes/" in attempt.path]


def _select_within(attempts: list[Attempt], intervals: list[Interval]) -> list[Attempt]:
    return [attempt for attempt in attempts if any(start <= attempt.start_time < end for start, end in intervals)]


def _format_durations(attempts: list[Attempt]) -> str:
    durations = [attempt.duration_seconds * 1000 for attempt in attempts]
    return f"{len(durations)}, median {statistics.median(durations):.0f} ms, maximum {max(durations):.0f} ms"
