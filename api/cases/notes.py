"""Hearing notes. The last writer wins, and text that the winner never saw is kept in `conflict_texts`."""

import hashlib
from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from cases.models import HearingNote
from cases.writes import write_case
from config.timestamps import ONE_MILLISECOND, cap_edit_time

MAX_EDIT_DIGESTS = 100


@dataclass(frozen=True, kw_only=True)
class NoteEdit:
    text: str
    updated_at: datetime
    # The version that the author edited. None with `is_base_known` means that the author saw no note.
    base_updated_at: datetime | None = None
    is_base_known: bool = True
    dismissed_conflict_text: str | None = None


def save_note(case_id: UUID, hearing_date: date, edit: NoteEdit) -> None:
    with write_case(case_id) as case:
        note, _ = case.notes.get_or_create(hearing_date=hearing_date)
        if edit.dismissed_conflict_text == note.conflict_text:
            note.conflict_texts = []
        if _compute_digest(edit.updated_at, edit.text) not in note.edit_digests:
            _apply_edit(note, edit)
        note.save()


def delete_note(
    case_id: UUID, hearing_date: date, updated_at: datetime, base_updated_at: datetime | None = None
) -> None:
    """With `base_updated_at`, delete only that version's text. Without it, delete all unless a later edit exists."""
    edit = NoteEdit(text="", updated_at=updated_at, base_updated_at=base_updated_at)
    if base_updated_at is not None:
        save_note(case_id, hearing_date, edit)
        return
    with write_case(case_id) as case:
        note, _ = case.notes.get_or_create(hearing_date=hearing_date)
        if _is_last_writer(note, edit):
            _replace_text(note, edit)
            note.conflict_texts = []
            note.save()


def _apply_edit(note: HearingNote, edit: NoteEdit) -> None:
    if _is_current_version(note, edit.base_updated_at):
        _replace_text(note, edit)
    elif _is_last_writer(note, edit):
        is_tie = _is_current_version(note, edit.updated_at)
        _keep_conflict_text(note, note.text)
        _replace_text(note, edit)
        if is_tie:
            # Two authors sent this timestamp, so it no longer identifies one version.
            note.submitted_updated_at = None
    elif edit.is_base_known or note.text or note.conflict_texts:
        # An edit without a base can be a stale copy, so it does not bring a tombstone back.
        _keep_conflict_text(note, edit.text)
    note.conflict_texts = [text for text in note.conflict_texts if text != note.text]
    _remember_edit(note, edit.updated_at, edit.text)


def _is_current_version(note: HearingNote, timestamp: datetime | None) -> bool:
    return timestamp is not None and timestamp in (note.updated_at, note.submitted_updated_at)


def _is_last_writer(note: HearingNote, edit: NoteEdit) -> bool:
    return cap_edit_time(edit.updated_at) >= note.updated_at


def _replace_text(note: HearingNote, edit: NoteEdit) -> None:
    note.text = edit.text
    # `updated_at` identifies the version, so it increases even when the author's clock is behind.
    note.updated_at = max(cap_edit_time(edit.updated_at), note.updated_at + ONE_MILLISECOND)
    note.submitted_updated_at = edit.updated_at
    _remember_edit(note, note.updated_at, note.text)


def _keep_conflict_text(note: HearingNote, losing_text: str) -> None:
    if losing_text and losing_text not in (*note.conflict_texts, note.conflict_text):
        note.conflict_texts.append(losing_text)


def _remember_edit(note: HearingNote, updated_at: datetime, text: str) -> None:
    digest = _compute_digest(updated_at, text)
    if digest not in note.edit_digests:
        note.edit_digests = [*note.edit_digests, digest][-MAX_EDIT_DIGESTS:]


def _compute_digest(updated_at: datetime, text: str) -> str:
    return hashlib.blake2b(f"{updated_at.timestamp()}:{text}".encode(), digest_size=8).hexdigest()
