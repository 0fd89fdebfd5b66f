"""The real court source against the fake gateway."""

from datetime import date
from types import SimpleNamespace

import pytest

from courts.errors import CaseNotFoundError, OrderNotUploadedError, SourceUnavailableError
from courts.source import Priority, get_court_source
from dev.ecourts import settings as gateway_settings
from dev.ecourts.builder import build_open_api_record

CNR = "KAMS020004482022"
RECORD_URL = f"/dev/court-records/{CNR}"
PRIORITY = Priority.ON_DEMAND


@pytest.fixture
def source(fake_ecourts):
    record = build_open_api_record(
        CNR,
        hearing_dates=[date(2025, 1, 6), date(2025, 3, 10)],
        next_hearing=date(2025, 4, 22),
        interim_order_dates=[date(2025, 1, 6), date(2025, 3, 10)],
    )
    fake_ecourts.store_record(record, business={date(2025, 3, 10): "PW1 is present."})
    return get_court_source()


def test_unknown_cnr_is_not_found(source):
    with pytest.raises(CaseNotFoundError):
        source.fetch_record("KAMS020000012020", priority=PRIORITY)


@pytest.mark.parametrize("setting_name", ["ECOURTS_CLIENT_SECRET", "ECOURTS_DEPARTMENT_ID", "ECOURTS_HMAC_KEY"])
def test_gateway_rejects_wrong_credential(source, monkeypatch, setting_name):
    client_settings = SimpleNamespace(**{**vars(gateway_settings), setting_name: "incorrect"})
    monkeypatch.setattr("courts.open_api.client.settings", client_settings)

    with pytest.raises(SourceUnavailableError):
        source.fetch_record(CNR, priority=PRIORITY)


@pytest.mark.parametrize(
    ("hearing_date", "expected_text"), [(date(2025, 3, 10), "PW1 is present."), (date(2025, 1, 6), "")]
)
def test_business_is_fetched_by_hearing_date(source, hearing_date, expected_text):
    assert source.fetch_business(CNR, hearing_date, priority=PRIORITY) == expected_text


def test_statuses_are_fetched_in_batches_of_250(source, fake_ecourts):
    unknown_cnrs = [f"KAMS01{number:06}2020" for number in range(500)]

    records = source.fetch_statuses([*unknown_cnrs, CNR], priority=PRIORITY)

    assert list(records) == [CNR]
    assert [len(parameters["cino"].split(",")) for _, parameters in fake_ecourts.calls] == [250, 250, 1]


def test_order_pdf_is_fetched_by_its_current_number(source, fake_ecourts):
    content = source.fetch_order_pdf(CNR, "interim:2025-03-10:1", priority=PRIORITY)

    assert content.startswith(b"%PDF-1.4")
    assert fake_ecourts.calls[-1] == ("dc-oreder-api/order", {"cino": CNR, "order_no": "2", "order_date": "2025-03-10"})


def test_unlisted_order_is_not_uploaded(source):
    with pytest.raises(OrderNotUploadedError):
        source.fetch_order_pdf(CNR, "final:2025-03-10:1", priority=PRIORITY)


def test_directory_codes_lead_from_state_to_courts(source):
    state = next(state for state in source.fetch_states() if state.name == "Karnataka")
    district = next(district for district in source.fetch_districts(state.code) if district.name == "Mysuru")
    establishment = source.fetch_court_complexes(state.code, district.code)[0].establishments[1]

    courts = source.fetch_courts(establishment.code)

    assert [(court.number, court.name) for court in courts] == [
        ("1", "Prl. Senior Civil Judge"),
        ("2", "I Addl. Senior Civil Judge"),
        ("3", "II Addl. Senior Civil Judge"),
    ]


def test_unknown_establishment_has_no_courts(source):
    assert source.fetch_courts("KAXX99") == []


@pytest.mark.parametrize(("kind", "expected_count"), [("civil", 1), ("criminal", 0)])
def test_cause_list_includes_stored_record_of_its_kind(source, kind, expected_count):
    cause_list = source.fetch_cause_list("KAMS02", "1", date(2025, 4, 22), kind)

    assert [row.cnr for row in cause_list.rows].count(CNR) == expected_count


@pytest.mark.parametrize("establishment_code", ["KAMS02", "KAXX99"])
def test_unpublished_cause_list_has_no_rows(source, establishment_code):
    sunday = date(2025, 4, 20)

    assert source.fetch_cause_list(establishment_code, "1", sunday, "civil").rows == ()


def test_put_stores_record_under_cnr_of_url(source, anonymous_client):
    anonymous_client.put(RECORD_URL, {"record": build_open_api_record("KAMS010000012020", pet_name="Jayamma")})

    assert source.fetch_record(CNR, priority=PRIORITY).petitioner == "Jayamma"


def test_put_stores_business(source, anonymous_client):
    anonymous_client.put(RECORD_URL, {"business": {"2025-01-06": "Issues framed."}})

    assert source.fetch_business(CNR, date(2025, 1, 6), priority=PRIORITY) == "Issues framed."


def test_put_changes_next_date_in_header_and_history(source, anonymous_client):
    anonymous_client.put(RECORD_URL, {"nextHearing": "2025-05-02"})

    record = source.fetch_record(CNR, priority=PRIORITY)
    assert record.next_hearing == record.hearings[-1].next_date == date(2025, 5, 2)


def test_put_null_next_date_is_not_given(source, anonymous_client):
    anonymous_client.put(RECORD_URL, {"nextHearing": None})

    assert source.fetch_record(CNR, priority=PRIORITY).is_next_hearing_not_given is True


def test_put_next_date_without_record_is_404(anonymous_client):
    response = anonymous_client.put(RECORD_URL, {"nextHearing": "2025-05-02"})

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("failure", "expected_error"), [("not_found", CaseNotFoundError), ("unavailable", SourceUnavailableError)]
)
def test_put_sets_failure(source, anonymous_client, failure, expected_error):
    anonymous_client.put(RECORD_URL, {"failure": failure})

    with pytest.raises(expected_error):
        source.fetch_record(CNR, priority=PRIORITY)


def test_put_null_clears_failure(source, fake_ecourts, anonymous_client):
    fake_ecourts.set_failure(CNR, "unavailable")

    anonymous_client.put(RECORD_URL, {"failure": None})

    assert source.fetch_record(CNR, priority=PRIORITY).case_number == "448"
