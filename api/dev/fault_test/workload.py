"""Every write adds a record of its own, so that no later write can hide the loss of an earlier one."""

import random
from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta
from typing import Any
from uuid import uuid4

from dev.fault_test.phone import Phone

PULL_PROBABILITY = 0.1
LAST_HEARING_DATE = date(2025, 1, 1)


@dataclass(frozen=True)
class Write:
    """An acknowledged write: the server must hold a record with `fields` in `collection`, or in the case if None."""

    case_id: str
    collection: str | None
    fields: dict[str, Any]


class Workload:
    def __init__(self, phone: Phone, write_indexes: range, fellow_email: str) -> None:
        self.phone = phone
        self.writes: list[Write] = []
        self._write_indexes = write_indexes
        self._fellow_email = fellow_email
        self._random = random.Random(write_indexes.start)
        self._unnotified_clients: list[Write] = []

    def send_writes(self) -> None:
        weights_by_writer = {
            self._add_case: 2,
            self._add_note: 8,
            self._add_adjournment: 2,
            self._add_client: 4,
            self._add_message: 2,
            self._add_attachment: 1,
            self._add_share: 1,
        }
        for index in self._write_indexes:
            [send_write] = self._random.choices(list(weights_by_writer), list(weights_by_writer.values()))
            self.writes.append(send_write(index) if self.writes else self._add_case(index))
            if len(self.writes) == 1 or self._random.random() < PULL_PROBABILITY:
                self.phone.pull_changes()

    def _choose_case_id(self) -> str:
        # The account's phones contend for the locks of its newest cases.
        return self._random.choice([case["id"] for case in self.phone.cases.values() if case["role"] == "owner"][-3:])

    def _add_case(self, index: int) -> Write:
        fields = {"id": str(uuid4()), "label": f"Case {index}"}
        self.phone.send_request("POST", "/cases", json=fields)
        return Write(fields["id"], None, fields)

    def _put_record(self, collection: str, key: object, **fields: Any) -> Write:
        case_id = self._choose_case_id()
        body = {**fields, "updatedAt": datetime.now(UTC).isoformat()}
        self.phone.send_request("PUT", f"/cases/{case_id}/{collection}/{key}", json=body)
        return Write(case_id, collection, fields)

    def _add_note(self, index: int) -> Write:
        # A repeated request must not conflict with its own first attempt.
        return self._put_record("notes", LAST_HEARING_DATE - timedelta(index), text=f"Note {index}", conflictText="")

    def _add_adjournment(self, index: int) -> Write:
        hearing_date = LAST_HEARING_DATE - timedelta(index)
        return self._put_record("adjournments", hearing_date, nextDate=str(hearing_date + timedelta(7)), kind="heard")

    def _add_client(self, index: int) -> Write:
        client_id = str(uuid4())
        write = self._put_record("clients", client_id, id=client_id, name=f"Client {index}", mobile=f"9{index:09d}")
        self._unnotified_clients.append(write)
        return write

    def _add_message(self, index: int) -> Write:
        """Each mobile gets at most one message, so a second one at the gateway is a duplicate."""
        if not self._unnotified_clients:
            return self._add_client(index)
        client = self._unnotified_clients.pop()
        fields = {"id": str(uuid4()), "clientId": client.fields["id"], "channel": "sms"}
        body = {**fields, "expectedNextHearing": None}
        self.phone.send_request("POST", f"/cases/{client.case_id}/messages", json=body)
        return Write(client.case_id, "messages", fields)

    def _add_attachment(self, index: int) -> Write:
        case_id, fields = self._choose_case_id(), {"id": str(uuid4())}
        files = {"file": (f"{index}.txt", fields["id"].encode())}
        self.phone.send_request("POST", f"/cases/{case_id}/files", data=fields, files=files)
        return Write(case_id, "attachments", fields)

    def _add_share(self, index: int) -> Write:
        case_id, fields = self._choose_case_id(), {"kind": "advocate", "granteeEmail": self._fellow_email}
        self.phone.send_request("POST", f"/cases/{case_id}/shares", json=fields)
        return Write(case_id, "shares", fields)
