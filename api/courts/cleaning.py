"""Normalization of court values. Each function accepts any JSON value and treats an unusable one as blank."""

import html
import re
from collections.abc import Iterable

MASKED_PARTY = "XXXXXXX"
MIN_YEAR = 1901
MAX_YEAR = 2199

# PostgreSQL rejects NUL and lone surrogates, and XML, which spreadsheets use, rejects the others.
INVALID_CHARACTERS = re.compile("[\x00-\x08\x0e-\x1b\x7f\ud800-\udfff\ufeff\ufffe\uffff]")
# html.unescape alone also decodes names without a semicolon, which would corrupt "A&notary".
HTML_ENTITY = re.compile(r"&(?:[A-Za-z][A-Za-z0-9]{1,30}|#[0-9]{1,7}|#[xX][0-9A-Fa-f]{1,6});")
MASKED_NAME = re.compile(r"[Xx]{4,}|[A-Za-z0-9+/]{10,}={1,2}")
# Case-sensitive, because "VS" is also a pair of initials.
VERSUS_SEPARATOR = re.compile(r"(?:^| )(?:Vs\.?|[Vv]ersus)(?: |$)")
POSITIVE_INTEGER = re.compile(r"0*([1-9][0-9]{0,8})")


def clean_text(value: object) -> str:
    """Return `value` as one line, with entities decoded and whitespace collapsed."""
    if not isinstance(value, str):
        return str(value) if type(value) is int else ""
    if "&" in value:
        value = HTML_ENTITY.sub(lambda match: html.unescape(match[0]), value)
    return " ".join(INVALID_CHARACTERS.sub("", value).split())


def clean_multiline_text(value: object) -> str:
    lines = value.splitlines() if isinstance(value, str) else []
    return "\n".join(filter(None, map(clean_text, lines)))


def clean_party(value: object) -> str:
    """Return a party's name, or MASKED_PARTY when the court replaced it with X characters or Base64 ciphertext."""
    name = clean_text(value).strip(", ")
    return MASKED_PARTY if MASKED_NAME.fullmatch(name) else name


def clean_advocates(values: Iterable[object]) -> tuple[str, ...]:
    """Return the distinct names among `values`, without masked names and placeholders such as "-"."""
    names = map(clean_party, values)
    return tuple(dict.fromkeys(name for name in names if name != MASKED_PARTY and any(map(str.isalpha, name))))


def split_sides(value: object) -> tuple[str, str]:
    """Split "A Vs B" into the names on the petitioner's and the respondent's side."""
    petitioner_side, *respondent_side = VERSUS_SEPARATOR.split(clean_text(value), maxsplit=1)
    return clean_party(petitioner_side), clean_party("".join(respondent_side))


def clean_case_type(value: object) -> str:
    """Return the short form: "OS" for "OS - ORIGINAL SUIT"."""
    return clean_text(value).partition(" - ")[0].strip("- ")


def clean_number(value: object) -> str:
    """Return a positive integer without zero padding, or an empty string: courts write 0 for "none"."""
    match = POSITIVE_INTEGER.fullmatch(clean_text(value))
    return match[1] if match else ""


def parse_year(value: object) -> int | None:
    year = int(clean_number(value) or 0)
    return year if MIN_YEAR <= year <= MAX_YEAR else None


def select_case_number(registration: tuple[object, object], filing: tuple[object, object]) -> tuple[str, int | None]:
    """Return the (number, year) of `registration`, or that of `filing` for a case that is not registered yet."""
    number, year = registration if clean_number(registration[0]) else filing
    return clean_number(number), parse_year(year)


def format_fir(number: object, year: object, police_station: object) -> str | None:
    """Return, for example, "466/2023, Raichur West PS", or None when there is no FIR number."""
    fir_number = clean_text(number).lstrip("0")
    if not any(map(str.isdigit, fir_number)):
        return None
    fir_year = parse_year(year)
    reference = f"{fir_number}/{fir_year}" if fir_year else fir_number
    return ", ".join(filter(None, [reference, clean_text(police_station)]))


def format_act(name: object, sections: object) -> str:
    """Return, for example, "Indian Penal Code: 323, 506"."""
    act_name = clean_text(name).strip("-,\\ ")
    section_list = ", ".join(filter(None, (section.strip("- ") for section in clean_text(sections).split(","))))
    if not section_list:
        return act_name
    return f"{act_name}: {section_list}" if act_name else f"Section {section_list}"
