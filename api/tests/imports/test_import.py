import json
from datetime import date

import pytest

from cases.models import Case
from imports.importing import import_file
from tests.cases.factories import (
    AdjournmentFactory,
    CaseFactory,
    ClientFactory,
    HearingNoteFactory,
    add_fellow_advocate,
)
from tests.concurrency import call_concurrently
from tests.dates import FEBRUARY_10, JANUARY_6, MARCH_3
from tests.imports.files import CNR, OTHER_CNR, build_entry, build_my_cases, post_import

NEWER_DATES = {"date_last_list": "2025-02-10", "date_next_list": "2025-03-03"}


@pytest.fixture
def case(user):
    return CaseFactory(owner=user, cnr=CNR, last_hearing_date=JANUARY_6, next_hearing=FEBRUARY_10)


def get_counts(response):
    return tuple(response.json()[key] for key in ("createdCount", "updatedCount", "unchangedCount"))


def test_new_case_is_usable_at_once(api_client):
    post_import(api_client, build_my_cases(build_entry(note="1065-9000000001-D2")))

    (case,) = api_client.get("/cases").json()["cases"]
    assert (case["effectiveNextHearing"], case["lastHearingDate"]) == ("2025-02-10", "2025-01-06")
    assert (case["syncState"], case["remarks"], case["clients"]) == ("synced", "1065-9000000001-D2", [])


def test_newer_file_renews_the_import_time_of_an_unchecked_case(api_client, user):
    CaseFactory(owner=user, cnr=CNR, is_court_confirmed=False, last_synced_at="2025-01-07T10:00Z")

    post_import(api_client, build_my_cases(build_entry(**NEWER_DATES)))

    assert user.cases.get().last_synced_at.date() > date(2025, 1, 7)


def test_new_case_is_marked_as_not_checked_with_the_court(api_client):
    post_import(api_client, build_my_cases(build_entry()))

    assert api_client.get("/cases").json()["cases"][0]["isImportOnly"] is True


def test_cnr_list_creates_pending_cases_and_reports_rejected_rows(api_client):
    response = post_import(api_client, f"{CNR}\nKAMS020004482O22".encode())

    assert response.json() == {
        "createdCount": 1,
        "updatedCount": 0,
        "unchangedCount": 0,
        "dateConflicts": [],
        "rejectedRows": [
            {"row": 2, "sheet": "", "value": "KAMS020004482O22", "reason": "A CNR ends with the year of filing."}
        ],
    }
    assert Case.objects.get().sync_state == "pending_fetch"


def test_dry_run_counts_and_changes_nothing(api_client, case):
    content = build_my_cases(build_entry(**NEWER_DATES, note="File 12"), build_entry(cino=OTHER_CNR))

    response = post_import(api_client, content, dryRun=True)

    assert get_counts(response) == (1, 1, 0)
    assert Case.objects.values_list("next_hearing", "remarks").get() == (FEBRUARY_10, "")


def test_second_import_changes_nothing(api_client, case):
    content = build_my_cases(build_entry(**NEWER_DATES, note="File 12"), build_entry(cino=OTHER_CNR, disp_name="X"))
    post_import(api_client, content)
    cursor = api_client.get("/cases").json()["cursor"]

    response = post_import(api_client, content, useFileDates=True)

    assert get_counts(response) == (0, 0, 2)
    assert api_client.get("/cases", {"since": cursor}).json()["cases"] == []


def test_newer_file_moves_the_date_without_push_or_badge(api_client, case, sent_pushes):
    post_import(api_client, build_my_cases(build_entry(**NEWER_DATES)))

    assert (Case.objects.get().next_hearing, case.accesses.get().date_changed, sent_pushes) == (MARCH_3, False, [])


def test_imported_date_confirms_the_advocates_date(api_client, case):
    AdjournmentFactory(case=case, hearing_date=FEBRUARY_10, next_date=MARCH_3)

    post_import(api_client, build_my_cases(build_entry(**NEWER_DATES)))

    assert case.adjournments.get().is_resolved


def test_update_reaches_a_fellow_advocate(api_client, case, create_api_client):
    fellow_client = create_api_client(add_fellow_advocate(case))
    cursor = fellow_client.get("/cases").json()["cursor"]

    post_import(api_client, build_my_cases(build_entry(**NEWER_DATES)))

    (pulled_case,) = fellow_client.get("/cases", {"since": cursor}).json()["cases"]
    assert pulled_case["effectiveNextHearing"] == "2025-03-03"


def test_older_file_does_not_undo_a_newer_date(api_client, case):
    content = build_my_cases(build_entry(date_last_list="2024-12-02", date_next_list="2025-01-06"))

    response = post_import(api_client, content, useFileDates=True)

    assert (get_counts(response), Case.objects.get().next_hearing) == ((0, 0, 1), FEBRUARY_10)


@pytest.mark.parametrize("last_hearing_date", [None, date(2024, 12, 2), JANUARY_6, FEBRUARY_10])
def test_file_from_before_the_decision_does_not_undo_a_disposal(api_client, user, last_hearing_date):
    CaseFactory(owner=user, cnr=CNR, status="disposed", decision_date=FEBRUARY_10, last_hearing_date=last_hearing_date)

    post_import(api_client, build_my_cases(build_entry()))

    assert Case.objects.get().status == "disposed"


@pytest.mark.parametrize("last_date", ["2025-01-06", None])
def test_other_next_date_without_a_later_hearing_is_a_conflict(api_client, case, last_date):
    content = build_my_cases(build_entry(date_last_list=last_date, date_next_list="2025-03-03"))

    response = post_import(api_client, content)

    assert Case.objects.get().next_hearing == FEBRUARY_10
    assert response.json()["dateConflicts"] == [
        {
            "caseId": str(case.id),
            "cnr": CNR,
            "caseNumber": "O.S. 448/2022",
            "title": "Kavitha Shetty vs Prakash Builders",
            "storedStatus": "pending",
            "storedNextHearing": "2025-02-10",
            "fileStatus": "pending",
            "fileNextHearing": "2025-03-03",
            "hasOtherChanges": False,
        }
    ]


@pytest.mark.parametrize(
    ("fields", "expected_values"),
    [({"date_next_list": "2025-03-03"}, ("pending", MARCH_3)), ({"disp_name": "DECREED"}, ("disposed", None))],
)
def test_use_file_dates_resolves_a_conflict(api_client, case, fields, expected_values):
    response = post_import(api_client, build_my_cases(build_entry(**fields)), useFileDates=True)

    assert get_counts(response) == (0, 1, 0)
    assert Case.objects.values_list("status", "next_hearing").get() == expected_values


def test_file_with_the_same_dates_keeps_the_stored_names(api_client, case):
    response = post_import(api_client, build_my_cases(build_entry(petparty_name="KAVITHA")))

    assert (get_counts(response), Case.objects.get().petitioner) == ((0, 0, 1), "Kavitha Shetty")


def test_file_completes_a_case_of_which_only_the_cnr_is_known(api_client):
    post_import(api_client, CNR.encode())

    post_import(api_client, build_my_cases(build_entry(date_last_list=None)))

    assert Case.objects.values_list("sync_state", "next_hearing").get() == ("synced", FEBRUARY_10)


def test_note_fills_empty_remarks(api_client, case):
    post_import(api_client, build_my_cases(build_entry(note="File 12\nFor plaintiff")))

    assert Case.objects.get().remarks == "File 12\nFor plaintiff"


def test_remarks_notes_and_clients_are_kept(api_client, user):
    case = CaseFactory(owner=user, cnr=CNR, remarks="Fee due")
    HearingNoteFactory(case=case, text="Carry the deed")
    ClientFactory(case=case, name="Kavitha")

    post_import(api_client, build_my_cases(build_entry(**NEWER_DATES, note="File 12")))

    case.refresh_from_db()
    assert (case.remarks, case.notes.get().text, case.clients.get().name) == ("Fee due", "Carry the deed", "Kavitha")


def test_shared_case_of_another_owner_is_not_changed(api_client, user):
    shared_case = CaseFactory(cnr=CNR, next_hearing=JANUARY_6)
    add_fellow_advocate(shared_case, user)

    response = post_import(api_client, build_my_cases(build_entry()))

    shared_case.refresh_from_db()
    assert (get_counts(response), shared_case.next_hearing) == ((1, 0, 0), JANUARY_6)


@pytest.mark.django_db(transaction=True)
def test_concurrent_imports_create_each_case_once(user):
    results = call_concurrently(lambda: import_file(user, CNR.encode()), thread_count=3)

    assert sorted(result.created_count for result in results) == [0, 0, 1]


def test_real_export_gives_its_expected_cases(api_client, samples_directory):
    expected = json.loads((samples_directory / "imports/myCases.expected.json").read_bytes())

    post_import(api_client, (samples_directory / "imports/myCases.txt").read_bytes())

    assert expected == {
        "caseCount": Case.objects.count(),
        "pendingCount": Case.objects.filter(status="pending").count(),
        "nextHearingByCnr": {case.cnr: case.next_hearing and str(case.next_hearing) for case in Case.objects.all()},
    }
