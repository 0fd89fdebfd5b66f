import datetime
from collections.abc import Callable, Sequence
from typing import TypeVar

from courts.errors import CaseNotFoundError, InvalidCnrError, OrderNotUploadedError, ParseError
from courts.open_api import case_parsers, directory_parsers, endpoints
from courts.open_api.client import get_shared_client
from courts.records import CauseList, CauseListKind, Court, CourtComplex, CourtRecord, DirectoryEntry
from courts.source import STATUS_BATCH_SIZE, Priority

Entry = TypeVar("Entry")

CAUSE_LIST_KIND_CODES = {"civil": "2", "criminal": "3"}


class OpenApiCourtSource:
    """The CourtSource on the official eCourts Open API."""

    def __init__(self) -> None:
        self._client = get_shared_client()

    def fetch_record(self, cnr: str, *, priority: Priority) -> CourtRecord:
        record = case_parsers.parse_record(self._client.call_endpoint(endpoints.RECORD, {"cino": cnr}, priority))
        if record.cnr != cnr:
            raise ParseError(f"record has cino={record.cnr}, expected {cnr}")
        return record

    def fetch_statuses(self, cnrs: Sequence[str], *, priority: Priority) -> dict[str, CourtRecord]:
        records: dict[str, CourtRecord] = {}
        for start_index in range(0, len(cnrs), STATUS_BATCH_SIZE):
            records |= self._fetch_status_batch(cnrs[start_index : start_index + STATUS_BATCH_SIZE], priority)
        return {cnr: records[cnr] for cnr in cnrs if cnr in records}

    def fetch_business(self, cnr: str, hearing_date: datetime.date, *, priority: Priority) -> str:
        parameters = {"cino": cnr, "business_date": hearing_date.isoformat()}
        try:
            return case_parsers.parse_business(self._client.call_endpoint(endpoints.BUSINESS, parameters, priority))
        except CaseNotFoundError:
            return ""

    def fetch_order_pdf(self, cnr: str, source_ref: str, *, priority: Priority) -> bytes:
        # The order's number can have shifted since the record was stored, so read the current one.
        orders = self.fetch_record(cnr, priority=priority).orders
        order = next((order for order in orders if order.source_ref == source_ref), None)
        if order is None:
            raise OrderNotUploadedError(f"cnr={cnr} lists no order with source_ref={source_ref}")
        parameters = {"cino": cnr, "order_no": order.number, "order_date": order.date.isoformat()}
        try:
            return case_parsers.parse_order_pdf(self._client.call_endpoint(endpoints.ORDER, parameters, priority))
        except CaseNotFoundError as error:
            raise OrderNotUploadedError(f"cnr={cnr} has no PDF for source_ref={source_ref}") from error

    def fetch_states(self) -> list[DirectoryEntry]:
        return self._fetch_directory(endpoints.STATES, {}, directory_parsers.parse_states)

    def fetch_districts(self, state_code: str) -> list[DirectoryEntry]:
        return self._fetch_directory(endpoints.DISTRICTS, {"state_code": state_code}, directory_parsers.parse_districts)

    def fetch_court_complexes(self, state_code: str, district_code: str) -> list[CourtComplex]:
        parameters = {"state_code": state_code, "dist_code": district_code}
        return self._fetch_directory(endpoints.COURT_COMPLEXES, parameters, directory_parsers.parse_court_complexes)

    def fetch_courts(self, establishment_code: str) -> list[Court]:
        return self._fetch_directory(endpoints.COURTS, {"est_code": establishment_code}, directory_parsers.parse_courts)

    def fetch_cause_list(
        self, establishment_code: str, court_number: str, date: datetime.date, kind: CauseListKind
    ) -> CauseList:
        parameters = {
            "est_code": establishment_code,
            "court_no": court_number,
            "causelist_date": date.isoformat(),
            "ci_cri": CAUSE_LIST_KIND_CODES[kind],
        }
        try:
            payload = self._client.call_endpoint(endpoints.CAUSE_LIST, parameters, Priority.ON_DEMAND)
        except CaseNotFoundError:
            return CauseList(date=date)
        return directory_parsers.parse_cause_list(payload, date)

    def _fetch_status_batch(self, cnrs: Sequence[str], priority: Priority) -> dict[str, CourtRecord]:
        try:
            payload = self._client.call_endpoint(endpoints.STATUS, {"cino": ",".join(cnrs)}, priority)
        except InvalidCnrError:
            if len(cnrs) == 1:
                return {}
            # The error does not name the invalid CNR, so bisect the batch to keep the others.
            middle_index = len(cnrs) // 2
            first_records = self._fetch_status_batch(cnrs[:middle_index], priority)
            return first_records | self._fetch_status_batch(cnrs[middle_index:], priority)
        except CaseNotFoundError:
            return {}
        return case_parsers.parse_statuses(payload)

    def _fetch_directory(
        self, endpoint: endpoints.Endpoint, parameters: dict[str, str], parse_entries: Callable[[object], list[Entry]]
    ) -> list[Entry]:
        try:
            return parse_entries(self._client.call_endpoint(endpoint, parameters, Priority.ON_DEMAND))
        except CaseNotFoundError:
            return []
