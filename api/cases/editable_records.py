"""Adjournments and clients. Each write replaces the whole record, and the last writer wins."""

from datetime import date, datetime
from typing import Any
from uuid import UUID

from rest_framework.exceptions import NotFound, ValidationError

from cases.models import Adjournment, Client, EditableRecord
from cases.writes import write_case
from config.dates import get_today
from config.timestamps import cap_edit_time


def save_adjournment(case_id: UUID, hearing_date: date, next_date: date | None, **fields: Any) -> None:
    if next_date is not None:
        _validate_adjournment_dates(hearing_date, next_date)
    with write_case(case_id) as case:
        stored = case.adjournments.filter(hearing_date=hearing_date).first()
        # A merge can precede a replayed request, which must neither undo its resolution nor hide its conflict.
        if stored and (stored.updated_at, stored.next_date) == (fields["updated_at"], next_date):
            fields["is_resolved"] = stored.is_resolved or fields.get("is_resolved", False)
            fields.setdefault("replaced_court_date", stored.replaced_court_date)
        fields.setdefault("replaced_court_date", case.next_hearing)
        adjournment = Adjournment(case=case, hearing_date=hearing_date, next_date=next_date, **fields)
        _save_if_last_writer(adjournment, stored)


def delete_adjournment(case_id: UUID, hearing_date: date, updated_at: datetime) -> None:
    save_adjournment(
        case_id, hearing_date, next_date=None, updated_at=updated_at, replaced_court_date=None, is_deleted=True
    )


def save_client(case_id: UUID, client_id: UUID, **fields: Any) -> None:
    with write_case(case_id) as case:
        stored = Client.objects.filter(id=client_id).first()
        if stored and stored.case_id != case_id:
            raise NotFound
        _save_if_last_writer(Client(id=client_id, case=case, **fields), stored)


def delete_client(case_id: UUID, client_id: UUID, updated_at: datetime) -> None:
    save_client(case_id, client_id, updated_at=updated_at, is_deleted=True)


def _validate_adjournment_dates(hearing_date: date, next_date: date) -> None:
    if hearing_date > get_today():
        raise ValidationError({"hearingDate": "The day of the hearing cannot be in the future."})
    if next_date < hearing_date:
        raise ValidationError({"nextDate": "The next date cannot be before the day it was given."})


def _save_if_last_writer(record: EditableRecord, stored: EditableRecord | None) -> None:
    record.updated_at = cap_edit_time(record.updated_at)
    if stored is None:
        record.save(force_insert=True)
    # At equal times a tombstone wins; otherwise the later arrival does.
    elif (record.updated_at, record.is_deleted) >= (stored.updated_at, stored.is_deleted):
        record.id = stored.id
        record.save(force_update=True)
