"""Changes what the fake gateway answers."""

import datetime
from collections.abc import Mapping
from typing import Any

from courts.open_api.payloads import list_objects
from dev.ecourts.models import FakeCourtRecord

NOT_GIVEN_DATE = "5000-01-01"


def store_record(record: dict[str, Any], business: Mapping[datetime.date, str] | None = None) -> None:
    FakeCourtRecord.objects.update_or_create(cnr=record["cino"], defaults={"record": record})
    if business is not None:
        store_business(record["cino"], business)


def store_business(cnr: str, business: Mapping[datetime.date, str]) -> None:
    texts_by_iso_date = {str(date): text for date, text in business.items()}
    FakeCourtRecord.objects.update_or_create(cnr=cnr, defaults={"business": texts_by_iso_date})


def set_next_hearing(cnr: str, next_hearing: datetime.date | None) -> None:
    """Change a stored record's next date. None means "not given"."""
    stored = FakeCourtRecord.objects.exclude(record={}).get(cnr=cnr)
    iso_date = str(next_hearing or NOT_GIVEN_DATE)
    stored.record["date_next_list"] = iso_date
    if history_rows := list_objects(stored.record.get("historyofcasehearing")):
        history_rows[-1]["hearing_date"] = iso_date
    stored.save(update_fields=["record"])


def set_decision_date(cnr: str, decision_date: datetime.date) -> None:
    """Dispose of a stored record. It keeps its next date, as real records do."""
    stored = FakeCourtRecord.objects.exclude(record={}).get(cnr=cnr)
    iso_date = str(decision_date)
    stored.record.update(pend_disp="D", disp_name="Dismissed", date_of_decision=iso_date, date_last_list=iso_date)
    stored.save(update_fields=["record"])


def set_failure(cnr: str, failure: str | None) -> None:
    FakeCourtRecord.objects.update_or_create(cnr=cnr, defaults={"failure": failure or ""})
