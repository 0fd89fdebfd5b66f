"""What a court publishes, in one shape for the Open API, the portal and the official app's export."""

import datetime
from dataclasses import dataclass
from typing import Literal

CaseStatus = Literal["pending", "disposed"]
OrderKind = Literal["interim", "final"]
CauseListKind = Literal["civil", "criminal"]


@dataclass(frozen=True, kw_only=True)
class CourtHearing:
    """One history row. `date` is the day heard and can repeat; `purpose` and `next_date` describe the next hearing."""

    date: datetime.date
    judge: str = ""
    purpose: str = ""
    next_date: datetime.date | None = None
    # None means not fetched. An empty string means that the court recorded no text.
    business: str | None = None


@dataclass(frozen=True, kw_only=True)
class CourtOrder:
    kind: OrderKind
    date: datetime.date
    # "<kind>:<date>:<ordinal among that kind and date>", equal for the portal and the Open API.
    source_ref: str
    title: str = ""
    # Shifts after a late upload, so it is valid only for the record that holds it.
    number: str = ""


@dataclass(frozen=True, kw_only=True)
class CourtRecord:
    """A case. An empty string, an empty tuple or None means that the source left the field blank."""

    cnr: str
    status: CaseStatus = "pending"
    case_type: str = ""
    case_number: str = ""
    year: int | None = None
    court: str = ""
    establishment: str = ""
    state: str = ""
    district: str = ""
    petitioner: str = ""
    respondent: str = ""
    additional_petitioners: tuple[str, ...] = ()
    additional_respondents: tuple[str, ...] = ()
    advocates: tuple[str, ...] = ()
    acts: tuple[str, ...] = ()
    fir: str | None = None
    stage: str = ""
    disposal: str = ""
    filing_date: datetime.date | None = None
    decision_date: datetime.date | None = None
    last_hearing_date: datetime.date | None = None
    next_hearing: datetime.date | None = None
    # The court stated that there is no next date, as opposed to leaving `next_hearing` blank.
    is_next_hearing_not_given: bool = False
    # The source has no history or orders (a status call, an import), so empty tuples say nothing about them.
    is_header_only: bool = False
    # Both oldest first.
    hearings: tuple[CourtHearing, ...] = ()
    orders: tuple[CourtOrder, ...] = ()


@dataclass(frozen=True, kw_only=True)
class HearingBusiness:
    """The portal's business page. `cnr` and `date` are None when the page omits them."""

    cnr: str | None
    date: datetime.date | None
    text: str


@dataclass(frozen=True, kw_only=True)
class DirectoryEntry:
    """A state, a district or an establishment."""

    code: str
    name: str


@dataclass(frozen=True, kw_only=True)
class CourtComplex:
    name: str
    establishments: tuple[DirectoryEntry, ...]


@dataclass(frozen=True, kw_only=True)
class Court:
    number: str
    name: str
    judge: str


@dataclass(frozen=True, kw_only=True)
class CauseListRow:
    item_number: int
    case_number: str
    cnr: str | None
    petitioner: str
    respondent: str
    advocates: tuple[str, ...]
    purpose: str


@dataclass(frozen=True, kw_only=True)
class CauseList:
    court: str = ""
    date: datetime.date | None = None
    rows: tuple[CauseListRow, ...] = ()
