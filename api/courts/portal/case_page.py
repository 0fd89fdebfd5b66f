import dataclasses
import re

from courts.cleaning import (
    clean_advocates,
    clean_case_type,
    clean_party,
    clean_text,
    format_act,
    format_fir,
    select_case_number,
)
from courts.cnr import parse_cnr
from courts.dates import is_date_not_given, parse_date
from courts.errors import CaseNotFoundError, ParseError
from courts.normalization import normalize_record
from courts.orders import build_orders
from courts.portal.failures import build_page_error, check_cnr, get_page_text
from courts.portal.sections import (
    Section,
    find_section,
    normalize_label,
    parse_sections,
    read_fields,
    read_table,
    split_lines,
)
from courts.records import CaseStatus, CourtHearing, CourtOrder, CourtRecord, OrderKind

NOT_FOUND_MESSAGE = "case code does not exist"
# The CNR is followed by "(Note the CNR number for future reference)".
CNR_SUFFIX_PATTERN = re.compile(r"[ (].*")
COURT_NUMBER_PATTERN = re.compile(r"^\d* ?- ?")
PARTY_NUMBER_PATTERN = re.compile(r"\d+(?:\.\d+)* ?\) ?")
ADVOCATE_LABEL_PATTERN = re.compile(r"(?:^| )Advocate ?[-:](?!General\b)")


def parse_case_page(page_html: str, expected_cnr: str) -> CourtRecord:
    """Parse the portal's case page. The page names no state or district and holds no business text."""
    cnr, sections = _find_case(parse_sections(page_html))
    check_cnr(cnr, expected_cnr)
    petitioners, petitioner_advocates = _parse_parties(find_section(sections, "petitioner"))
    respondents, respondent_advocates = _parse_parties(find_section(sections, "respondent"))
    record = dataclasses.replace(
        _parse_header(cnr, _read_header_fields(sections)),
        establishment=sections[0].heading,
        petitioner=next(iter(petitioners), ""),
        respondent=next(iter(respondents), ""),
        additional_petitioners=tuple(petitioners[1:]),
        additional_respondents=tuple(respondents[1:]),
        advocates=clean_advocates([*petitioner_advocates, *respondent_advocates]),
        acts=_parse_acts(find_section(sections, "acts")),
        fir=_parse_fir(find_section(sections, "fir details")),
        hearings=_parse_hearings(sections),
        orders=(*_parse_orders("interim", sections), *_parse_orders("final", sections)),
    )
    return normalize_record(record)


def _find_case(sections: list[Section]) -> tuple[str, list[Section]]:
    """Return the CNR and the sections of the page's first case, starting with its establishment's heading.

    A transferred case's page can also hold the earlier case, under the same headings.
    """
    cnrs_by_index = {index: cnr for index, section in enumerate(sections) if (cnr := _read_cnr(section))}
    if not cnrs_by_index:
        if NOT_FOUND_MESSAGE in get_page_text(sections):
            raise CaseNotFoundError(f"portal answered {NOT_FOUND_MESSAGE!r}")
        raise build_page_error(sections, "CNR Number field")
    start_index, end_index, *_ = *cnrs_by_index, len(sections)
    title_section = Section(heading=sections[start_index - 1].heading if start_index else "")
    return cnrs_by_index[start_index], [title_section, *sections[start_index:end_index]]


def _read_cnr(section: Section) -> str | None:
    if "CNR" not in section.text:
        return None
    return parse_cnr(CNR_SUFFIX_PATTERN.sub("", clean_text(read_fields([section]).get("cnr number"))))


def _read_header_fields(sections: list[Section]) -> dict[str, str]:
    """Read only the fields above the parties: later sections hold the dates and numbers of other cases."""
    for index, section in enumerate(sections):
        if normalize_label(section.heading).startswith("petitioner"):
            return read_fields(sections[:index])
    # Without this heading the status can be truncated, and a disposed case would parse as pending.
    raise ParseError("page has no Petitioner heading")


def _parse_header(cnr: str, fields: dict[str, str]) -> CourtRecord:
    case_number, year = select_case_number(
        _split_case_number(fields.get("registration number", "")), _split_case_number(fields.get("filing number", ""))
    )
    return CourtRecord(
        cnr=cnr,
        status=_parse_status(fields),
        case_type=clean_case_type(fields.get("case type")),
        case_number=case_number,
        year=year,
        court=COURT_NUMBER_PATTERN.sub("", clean_text(fields.get("court number and judge"))),
        stage=clean_text(fields.get("case stage") or fields.get("stage of case")),
        disposal=_parse_disposal(fields.get("nature of disposal", "")),
        filing_date=parse_date(fields.get("filing date")),
        decision_date=parse_date(fields.get("decision date")),
        next_hearing=parse_date(fields.get("next hearing date")),
        is_next_hearing_not_given=is_date_not_given(fields.get("next hearing date")),
    )


def _split_case_number(text: str) -> tuple[str, str]:
    prefix, _, year = text.rpartition("/")
    return prefix.rpartition("/")[2], year


def _parse_status(fields: dict[str, str]) -> CaseStatus:
    status_text = normalize_label(fields.get("case status", ""))
    if status_text:
        return "disposed" if "disposed" in status_text else "pending"
    is_decided = parse_date(fields.get("decision date")) and not parse_date(fields.get("next hearing date"))
    return "disposed" if is_decided else "pending"


def _parse_disposal(text: str) -> str:
    """Return "DECREED" for "Contested--DECREED", which is how the other sources name a disposal."""
    return clean_text(text).strip("- ").split("--", maxsplit=1)[-1].strip()


def _parse_parties(section: Section) -> tuple[list[str], list[str]]:
    """Return the party names and the advocate names in lines such as "1) Name" and "Advocate- Name"."""
    parties, advocates = [], []
    for line in split_lines(section.text):
        party_text, *advocate_names = ADVOCATE_LABEL_PATTERN.split(line)
        advocates.extend(advocate_names)
        if match := PARTY_NUMBER_PATTERN.match(party_text):
            parties.append(clean_party(party_text[match.end() :]))
    return list(filter(None, parties)), advocates


def _parse_acts(section: Section) -> tuple[str, ...]:
    rows = read_table(section, "under act s")
    return tuple(format_act(row.get("under act s"), row.get("under section s")) for row in rows)


def _parse_fir(section: Section) -> str | None:
    fields = read_fields([section])
    return format_fir(fields.get("fir number"), fields.get("year"), fields.get("police station"))


def _parse_hearings(sections: list[Section]) -> tuple[CourtHearing, ...]:
    return tuple(
        CourtHearing(
            date=date,
            judge=clean_text(row.get("judge")),
            purpose=clean_text(row.get("purpose of hearing")),
            next_date=parse_date(row.get("hearing date")),
        )
        for section in sections
        if "history" in normalize_label(section.heading)
        for row in read_table(section, "business on date")
        if (date := parse_date(row.get("business on date")))
    )


def _parse_orders(kind: OrderKind, sections: list[Section]) -> list[CourtOrder]:
    # Both tables have the same markup, so only the heading gives the kind.
    rows = read_table(find_section(sections, f"{kind} order"), "order date")
    return build_orders(
        kind, [(row.get("order number"), row.get("order date"), row.get("order details")) for row in rows]
    )
