from itertools import permutations

import pytest

from tests.sync.timestamps import build_future_timestamp, build_timestamp


class NoteEndpoint:
    def __init__(self, api_client, case):
        self.api_client = api_client
        self.case_url = f"/cases/{case.id}"
        self.url = f"{self.case_url}/notes/2025-01-06"

    def put_text(self, text, minute=0, base_minute=None, **body):
        base_updated_at = base_minute and build_timestamp(base_minute)
        body = {"text": text, "updatedAt": build_timestamp(minute), "baseUpdatedAt": base_updated_at, **body}
        return self.api_client.put(self.url, body)

    def delete_text(self, minute, base_minute):
        query = f"updatedAt={build_timestamp(minute)}&baseUpdatedAt={build_timestamp(base_minute)}"
        return self.api_client.delete(f"{self.url}?{query}")

    def get_texts(self):
        return [(note["text"], note["conflictText"]) for note in self.api_client.get(self.case_url).json()["notes"]]


@pytest.fixture
def note(api_client, case):
    endpoint = NoteEndpoint(api_client, case)
    endpoint.put_text("Original", 1)
    return endpoint


@pytest.fixture
def conflicting_note(note):
    note.put_text("Phone", 2, base_minute=1)
    note.put_text("Tablet", 3, base_minute=1)
    return note


def test_consecutive_edits_make_no_conflict(note):
    note.put_text("Second", 2, base_minute=1)
    note.put_text("  Third\n", 3, base_minute=2)

    assert note.get_texts() == [("  Third\n", "")]


def test_consecutive_edits_with_clock_a_day_ahead_make_no_conflict(note):
    first_edit_time = build_future_timestamp()
    note.put_text("Second", base_minute=1, updatedAt=first_edit_time)

    note.put_text("Third", updatedAt=build_future_timestamp(), baseUpdatedAt=first_edit_time)

    assert note.get_texts() == [("Third", "")]


def test_edit_of_current_version_applies_with_clock_behind(note):
    note.put_text("Second", 0, base_minute=1)

    assert note.get_texts() == [("Second", "")]


@pytest.mark.parametrize("minutes", list(permutations([2, 3, 4])))
def test_concurrent_edits_keep_every_text_in_any_order(note, minutes):
    for minute in minutes:
        note.put_text(f"Edit {minute}", minute, base_minute=1)

    [(text, conflict_text)] = note.get_texts()
    assert (text, sorted(conflict_text.split("\n\n"))) == ("Edit 4", ["Edit 2", "Edit 3"])


def test_note_created_on_two_devices_keeps_both_texts(note):
    note.put_text("Tablet", 2)

    assert note.get_texts() == [("Tablet", "Original")]


def test_edit_after_equal_timestamps_keeps_unseen_text(note):
    note.put_text("Phone", 2, base_minute=1)
    note.put_text("Tablet", 2, base_minute=1)

    note.put_text("Phone again", 3, base_minute=2)

    assert note.get_texts() == [("Phone again", "Phone\n\nTablet")]


def test_replay_after_later_edit_makes_no_conflict(note):
    note.put_text("Second", 2, base_minute=1)

    note.put_text("Original", 1)

    assert note.get_texts() == [("Second", "")]


def test_later_edit_keeps_conflict_text(conflicting_note):
    conflicting_note.put_text("Tablet again", 4, base_minute=3)

    assert conflicting_note.get_texts() == [("Tablet again", "Phone")]


def test_conflict_text_sent_again_after_restore_is_not_repeated(conflicting_note):
    conflicting_note.put_text("Office", 4, base_minute=1)

    conflicting_note.put_text("Phone\n\nTablet", 0)

    assert conflicting_note.get_texts() == [("Office", "Phone\n\nTablet")]


def test_dismissal_clears_conflict_text(conflicting_note):
    conflicting_note.put_text("Tablet", 3, base_minute=3, dismissedConflictText="Phone")

    assert conflicting_note.get_texts() == [("Tablet", "")]


def test_dismissal_keeps_unseen_edit_and_conflict(conflicting_note):
    conflicting_note.put_text("Office", 4, base_minute=1)

    conflicting_note.put_text("Tablet", 3, base_minute=3, dismissedConflictText="Phone")

    assert conflicting_note.get_texts() == [("Office", "Phone\n\nTablet")]


def test_delete_of_current_version_removes_note(note):
    response = note.delete_text(2, base_minute=1)

    assert (response.status_code, note.get_texts()) == (204, [])


def test_later_delete_keeps_unseen_edit_as_conflict(note):
    note.put_text("Unseen", 2, base_minute=1)

    note.delete_text(3, base_minute=1)

    assert note.get_texts() == [("", "Unseen")]


@pytest.mark.parametrize(("minute", "expected"), [(2, ("", "Unseen")), (4, ("Unseen", ""))])
def test_edit_arriving_after_delete_keeps_its_text(note, minute, expected):
    note.delete_text(3, base_minute=1)

    note.put_text("Unseen", minute, base_minute=1)

    assert note.get_texts() == [expected]


def test_older_edit_without_base_does_not_restore_deleted_note(api_client, note):
    api_client.delete(note.url)

    api_client.put(note.url, {"text": "Stale copy", "updatedAt": build_timestamp(2)})

    assert note.get_texts() == []


def test_older_delete_without_base_loses(api_client, note):
    api_client.delete(f"{note.url}?updatedAt={build_timestamp(0)}")

    assert note.get_texts() == [("Original", "")]


@pytest.mark.parametrize(("length", "expected_status"), [(5000, 200), (5001, 400)])
def test_text_length_limit(note, length, expected_status):
    assert note.put_text("ಕ" * length, 2, base_minute=1).status_code == expected_status
