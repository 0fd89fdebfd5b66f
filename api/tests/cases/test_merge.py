import pytest

from cases.merge import RecordOrigin, build_imported_case, merge_imported_record
from cases.signals import court_date_changed
from cases.writes import insert_cases, write_cases
from courts.records import CourtHearing, CourtOrder, CourtRecord
from tests.cases.factories import AdjournmentFactory, CaseFactory, HearingFactory, JudgmentFactory, add_fellow_advocate
from tests.cases.merging import merge_record
from tests.dates import DECEMBER_2, FEBRUARY_10, JANUARY_6, MARCH_3

pytestmark = pytest.mark.django_db


@pytest.fixture
def case():
    return CaseFactory(last_hearing_date=JANUARY_6, next_hearing=FEBRUARY_10, stage="Evidence")


def merge_current_record(case, origin=RecordOrigin.COURT_SOURCE, **fields):
    return merge_record(case, origin, last_hearing_date=JANUARY_6, **fields)


def test_blank_values_keep_known_ones(case):
    merge_current_record(case)

    assert (case.petitioner, case.stage, case.next_hearing) == ("Kavitha Shetty", "Evidence", FEBRUARY_10)


@pytest.mark.parametrize("fields", [{"status": "disposed"}, {"is_next_hearing_not_given": True}])
def test_disposal_or_date_not_given_clears_next_hearing(case, fields):
    merge_current_record(case, **fields)

    assert (case.next_hearing, case.effective_next_hearing) == (None, None)


def test_outdated_record_changes_no_date_or_status(case):
    merge_record(case, last_hearing_date=DECEMBER_2, status="disposed", decision_date=DECEMBER_2)

    assert (case.status, case.next_hearing, case.decision_date) == ("pending", FEBRUARY_10, None)


def test_record_of_a_cnr_corrected_during_the_fetch_changes_nothing(case):
    merge_current_record(case, cnr="KAMS020044812022", next_hearing=MARCH_3)

    assert case.next_hearing == FEBRUARY_10


def test_record_from_before_first_hearing_does_not_undo_disposal():
    case = CaseFactory(status="disposed", last_hearing_date=JANUARY_6)

    merge_record(case, last_hearing_date=None, next_hearing=DECEMBER_2)

    assert (case.status, case.next_hearing) == ("disposed", None)


def test_restored_case_loses_its_disposal():
    case = CaseFactory(status="disposed", disposal="Dismissed for default", decision_date=DECEMBER_2)

    merge_current_record(case, next_hearing=MARCH_3)

    assert (case.status, case.disposal, case.decision_date) == ("pending", "", None)


def test_masking_replaces_all_stored_names():
    case = CaseFactory(additional_respondents=["Sudha Prakash"])

    merge_current_record(case, respondent="XXXXXXX")

    assert (case.respondent, case.additional_respondents) == ("XXXXXXX", ["XXXXXXX"])


def test_hearings_on_one_date_keep_their_ids_when_an_earlier_one_appears(case):
    hearings = (CourtHearing(date=JANUARY_6, purpose="Orders"), CourtHearing(date=JANUARY_6, purpose="Evidence"))
    merge_current_record(case, hearings=hearings)
    first_id, second_id = case.hearings.values_list("id", flat=True)

    merge_current_record(case, hearings=(CourtHearing(date=DECEMBER_2), *hearings))

    assert list(case.hearings.values_list("id", "purpose"))[1:] == [(first_id, "Orders"), (second_id, "Evidence")]


def test_hearing_update_keeps_known_business(case):
    hearing = HearingFactory(case=case, date=JANUARY_6, business="PW1 examined.", is_business_fetched=True)

    merge_current_record(case, hearings=(CourtHearing(date=JANUARY_6, next_date=MARCH_3),))

    hearing.refresh_from_db()
    assert (hearing.next_date, hearing.business, case.last_business) == (MARCH_3, "PW1 examined.", "PW1 examined.")


def test_rows_survive_a_record_that_lacks_them(case):
    HearingFactory(case=case)
    JudgmentFactory(case=case)

    merge_current_record(case)

    assert (case.hearings.count(), case.judgments.count()) == (1, 1)


def test_judgment_keeps_id_and_file_when_its_number_shifts(case):
    judgment = JudgmentFactory(case=case, file_key="stored-order")
    order = CourtOrder(kind="interim", date=JANUARY_6, source_ref="interim:2025-01-06:1", title="I.A. 2", number="7")

    merge_current_record(case, orders=(order,))

    assert list(case.judgments.values_list("id", "file_key", "title")) == [(judgment.id, "stored-order", "I.A. 2")]


def test_date_change_sets_badge_for_every_reader(case):
    add_fellow_advocate(case)

    merge_current_record(case, next_hearing=MARCH_3, is_header_only=True)

    assert (case.next_hearing, case.prev_next_hearing) == (MARCH_3, FEBRUARY_10)
    assert list(case.accesses.values_list("date_changed", flat=True)) == [True, True]


def test_repeated_merges_signal_one_change(case, django_capture_on_commit_callbacks):
    signaled_dates = []

    def record_change(change, **kwargs):
        signaled_dates.append((change.previous_date, change.next_date))

    court_date_changed.connect(record_change)

    with django_capture_on_commit_callbacks(execute=True):
        for _ in range(3):
            merge_current_record(case, next_hearing=MARCH_3)

    assert signaled_dates == [(FEBRUARY_10, MARCH_3)]


def test_disposal_of_case_without_date_is_announced():
    change = merge_current_record(CaseFactory(next_hearing=None), status="disposed")

    assert change.is_disposed


def test_import_announces_nothing(case):
    with write_cases([case.id]) as (locked_case,):
        merge_imported_record(locked_case, CourtRecord(cnr=case.cnr, next_hearing=MARCH_3, is_header_only=True))

    case.refresh_from_db()
    assert (case.next_hearing, case.accesses.get().date_changed) == (MARCH_3, False)


def test_first_fetch_of_imported_case_announces_nothing(user):
    record = CourtRecord(cnr="KAMS020044812022", next_hearing=JANUARY_6, is_header_only=True)
    case = build_imported_case(user.id, record)
    insert_cases(user.id, [case])

    change = merge_current_record(case, next_hearing=MARCH_3)

    assert (change, case.next_hearing, case.prev_next_hearing) == (None, MARCH_3, None)


def test_matching_court_date_resolves_adjournment_and_keeps_its_edit_time(case):
    adjournment = AdjournmentFactory(case=case, next_date=MARCH_3)

    merge_current_record(case, next_hearing=MARCH_3)

    assert case.adjournments.values_list("is_resolved", "updated_at").get() == (True, adjournment.updated_at)


def test_court_can_change_a_date_that_the_advocate_entered_after_it(case):
    AdjournmentFactory(case=case, next_date=FEBRUARY_10)

    merge_current_record(case, next_hearing=MARCH_3)

    assert (case.effective_next_hearing, case.conflicting_next_hearing) == (MARCH_3, None)


def test_portal_page_schedules_no_business_fetch(case):
    merge_current_record(case, RecordOrigin.PORTAL_PAGE, hearings=(CourtHearing(date=JANUARY_6),))

    assert case.hearings.get().business_due_at is None
