"""Truncated or mutated input gives a result that PostgreSQL can store, or the parser's own error."""

import copy
import dataclasses
import re
from datetime import date
from functools import partial

import pytest
from hypothesis import HealthCheck, given, settings, strategies

from courts.errors import CourtError
from courts.open_api import case_parsers, directory_parsers
from courts.portal.business_page import parse_business_page
from courts.portal.case_page import parse_case_page
from courts.portal.cause_list_page import parse_cause_list_page
from dev.ecourts import payloads
from dev.ecourts.builder import build_open_api_record
from tests.courts import page_files

FUZZ_SETTINGS = settings(
    max_examples=100, derandomize=True, deadline=None, suppress_health_check=[HealthCheck.too_slow]
)
MAX_POSTGRESQL_INTEGER = 2**31 - 1
UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")

MARKUP_FRAGMENTS = ["<h3>", "</h3>", "<table>", "</table>", "<tr>", "<td>", "</td>", "<br>", "<!--", "<script>", "<?"]
VALUE_FRAGMENTS = ["\x00", "\ud800", "&#0;", "&#xD800;", "9" * 12, "9" * 5000, "²", "೧೨", "31-02-9999", "1 ſep 2024"]
TEXTS = strategies.sampled_from(MARKUP_FRAGMENTS + VALUE_FRAGMENTS) | strategies.text(max_size=20)
JSON_VALUES = strategies.recursive(
    strategies.none() | strategies.booleans() | strategies.integers() | strategies.floats() | TEXTS,
    lambda children: strategies.lists(children) | strategies.dictionaries(strategies.just("sr_no1") | TEXTS, children),
    max_leaves=4,
)

RECORD = build_open_api_record(
    page_files.PENDING_CNR,
    hearing_dates=[date(2025, 1, 6), date(2025, 3, 10)],
    next_hearing=date(2025, 4, 22),
    interim_order_dates=[date(2025, 3, 10)],
    acts={"act1": {"actname": "Specific Relief Act", "section": "34"}},
    pet_extra_party={"party_no1": "Jayamma"},
    fir_no="31",
    fir_year=2023,
)
CAUSE_LIST = {"cases": {"case1": {"sr_no": 1, "cino": page_files.PENDING_CNR, "cause_title": "State Vs Jayamma"}}}


@strategies.composite
def mutate_page(draw, page_html):
    for _ in range(draw(strategies.integers(0, 4))):
        # Text nodes start after ">", so mutations there reach the values and not only the markup.
        text_start_indexes = [0, *(match.end() for match in re.finditer(">", page_html))]
        index = draw(strategies.sampled_from(text_start_indexes) | strategies.integers(0, len(page_html)))
        page_html = page_html[:index] + draw(TEXTS) + page_html[index + draw(strategies.integers(0, 20)) :]
    return page_html[: draw(strategies.none() | strategies.integers(0, len(page_html)))]


def list_entries(payload):
    """Yield (object, key) for every entry of `payload` at any depth."""
    for key, value in payload.items():
        yield payload, key
        if isinstance(value, dict):
            yield from list_entries(value)


@strategies.composite
def mutate_payload(draw, payload):
    root = {"payload": copy.deepcopy(payload)}
    entries = list(list_entries(root))
    for index in draw(strategies.sets(strategies.integers(0, len(entries) - 1), min_size=1, max_size=5)):
        parent, key = entries[index]
        if draw(strategies.booleans()):
            del parent[key]
        else:
            parent[key] = draw(JSON_VALUES)
    return root.get("payload")


def assert_storable(value):
    if dataclasses.is_dataclass(value):
        assert_storable(dataclasses.astuple(value))
    elif isinstance(value, dict):
        assert_storable(list(value.values()))
    elif isinstance(value, list | tuple):
        for item in value:
            assert_storable(item)
    elif isinstance(value, str):
        assert not UNSTORABLE_CHARACTERS.search(value)
    elif isinstance(value, date):
        assert 1900 < value.year < 2200
    elif isinstance(value, int):
        assert 0 <= value <= MAX_POSTGRESQL_INTEGER


def assert_storable_or_court_error(parse_input, value):
    try:
        result = parse_input(value)
    except CourtError:
        return
    assert_storable(result)


@pytest.mark.parametrize(
    ("parse_page", "page_html"),
    [
        (partial(parse_case_page, expected_cnr=page_files.PENDING_CNR), page_files.PENDING_CASE_PAGE),
        (partial(parse_case_page, expected_cnr=page_files.DISPOSED_CNR), page_files.DISPOSED_CASE_PAGE),
        (partial(parse_business_page, expected_cnr=page_files.PENDING_CNR), page_files.BUSINESS_PAGE),
        (parse_cause_list_page, page_files.CAUSE_LIST_PAGE),
    ],
    ids=["pending_case", "disposed_case", "business", "cause_list"],
)
@FUZZ_SETTINGS
@given(data=strategies.data())
def test_mutated_page_gives_result_or_court_error(parse_page, page_html, data):
    assert_storable_or_court_error(parse_page, data.draw(mutate_page(page_html)))


@pytest.mark.parametrize(
    ("parse_payload", "payload"),
    [
        (case_parsers.parse_record, RECORD),
        (case_parsers.parse_statuses, {"cases1": RECORD}),
        (case_parsers.parse_business, {"business": "PW1 is present.", "short_order_det": None}),
        (case_parsers.parse_order_pdf, "JVBERi0="),
        (directory_parsers.parse_states, payloads.build_states_payload()),
        (directory_parsers.parse_court_complexes, payloads.build_court_complexes_payload("29", "577")),
        (directory_parsers.parse_courts, payloads.build_courts_payload("KAMS01")),
        (partial(directory_parsers.parse_cause_list, date=date(2025, 4, 22)), CAUSE_LIST),
    ],
)
@FUZZ_SETTINGS
@given(data=strategies.data())
def test_mutated_payload_gives_result_or_court_error(parse_payload, payload, data):
    assert_storable_or_court_error(parse_payload, data.draw(mutate_payload(payload)))
