import datetime
import enum
from collections.abc import Sequence
from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string

from courts.records import CauseList, CauseListKind, Court, CourtComplex, CourtRecord, DirectoryEntry

# The specification allows 500 CNRs in a status call, but the gateway answers 414 to a URL with 350.
STATUS_BATCH_SIZE = 250


class Priority(enum.Enum):
    """BACKGROUND calls stop before the hourly quota is exhausted, which leaves a share for ON_DEMAND calls."""

    ON_DEMAND = "on_demand"
    BACKGROUND = "background"


class CourtSource(Protocol):
    """Unattended access to court records. Every method can raise SourceUnavailableError or a subclass."""

    def fetch_record(self, cnr: str, *, priority: Priority) -> CourtRecord:
        """Return the full record, without business text. Raise CaseNotFoundError for an unknown `cnr`."""

    def fetch_statuses(self, cnrs: Sequence[str], *, priority: Priority) -> dict[str, CourtRecord]:
        """Return header-only records by CNR, in one call per STATUS_BATCH_SIZE. Unknown CNRs are absent."""

    def fetch_business(self, cnr: str, hearing_date: datetime.date, *, priority: Priority) -> str:
        """Return one hearing's business, which is empty until the court records it."""

    def fetch_order_pdf(self, cnr: str, source_ref: str, *, priority: Priority) -> bytes:
        """Return an order's PDF. Raise OrderNotUploadedError when the court has none."""

    def fetch_states(self) -> list[DirectoryEntry]: ...

    def fetch_districts(self, state_code: str) -> list[DirectoryEntry]: ...

    def fetch_court_complexes(self, state_code: str, district_code: str) -> list[CourtComplex]: ...

    def fetch_courts(self, establishment_code: str) -> list[Court]: ...

    def fetch_cause_list(
        self, establishment_code: str, court_number: str, date: datetime.date, kind: CauseListKind
    ) -> CauseList:
        """Return a court's cause list, which has no rows until the court publishes it."""


def get_court_source() -> CourtSource | None:
    """Return the source that COURT_SOURCE names, or None when the server has no Open API address."""
    if not settings.ECOURTS_API_URL:
        return None
    return import_string(settings.COURT_SOURCE)()
