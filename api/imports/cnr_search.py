"""Finds CNRs in a row of text.

A CNR field takes any 16 letters and digits. Among names, account numbers and mobiles, a CNR is recognized by its
structure: a court code of 6 characters, a serial number of 6 and a year.
"""

import re

from courts.cnr import normalize_cnr

CNR_LENGTH = 16
MIN_DIGIT_COUNT = 8
MISTYPED_LENGTHS = range(13, 20)
MAX_GROUP_COUNT = 4

SEPARATOR = r"(?: ?- ?| {1,2})"
YEAR = r"(?:19|20)[0-9]{2}"
# How the 12 characters before the year are grouped in print. A last length of 0 makes the year a group of its own.
GROUPINGS = [(12,), (12, 0), (6, 6), (6, 6, 0), (4, 8, 0), (4, 2, 6), (4, 2, 6, 0), (4, 4, 4, 0), (2, 2, 2, 6, 0)]
GROUPED_CHARACTERS = "|".join(SEPARATOR.join(f"[A-Z0-9]{{{length}}}" for length in lengths) for lengths in GROUPINGS)
CNR_PATTERN = re.compile(
    r"(?<![A-Z0-9])(?=[0-9]{0,3}[A-Z])"  # A word with a letter among its first four characters.
    rf"(?:(?:[A-Z0-9]-?){{12}}|{GROUPED_CHARACTERS})"  # Hyphens can be anywhere, spaces only between groups.
    rf"{YEAR}(?![A-Z0-9])"
)
MISTYPED_CNR_PATTERN = re.compile(
    r"(?<![A-Z0-9])(?:[A-Z]{3,5}[- ]?|[A-Z]{2})[0-9]"  # The start of a court code.
    r"(?:[- ]?[0-9]|[A-Z]){8,16}?"
    rf"(?<=[A-Z0-9]{{3}})(?![A-Z0-9]|[- ]{YEAR}\b)"  # The first end of a group that no year follows.
)
WORD_AND_NUMBER_PATTERN = re.compile(r"(?:[A-Z][- ]?){6}[A-Z -]")
NAME_AND_PHONE_PATTERN = re.compile(r"[A-Z]+[- ](?:(?:91[- ]?)?[6-9]|0[1-9])(?:[- ]?[0-9]){9}")


def find_cnrs(text: str) -> list[str]:
    return [normalize_cnr(match) for match in CNR_PATTERN.findall(text.upper()) if _has_cnr_structure(match)]


def find_mistyped_cnrs(text: str) -> list[str]:
    """Return the parts of `text` that resemble a CNR without being one."""
    remaining_text = CNR_PATTERN.sub("\t", text.upper())
    return [
        match
        for match in MISTYPED_CNR_PATTERN.findall(remaining_text)
        if _has_cnr_structure(match)
        and len(normalize_cnr(match)) in MISTYPED_LENGTHS
        and len(re.split(SEPARATOR, match)) <= MAX_GROUP_COUNT
    ]


def describe_mistyped_cnr(text: str) -> str:
    characters = normalize_cnr(text)
    if len(characters) != CNR_LENGTH:
        return f"A CNR has {CNR_LENGTH} letters and digits. This has {len(characters)}."
    if not re.fullmatch(YEAR, characters[-4:]):
        return "A CNR ends with the year of filing."
    return "Write this CNR without spaces or hyphens."


def _has_cnr_structure(text: str) -> bool:
    is_other_number = WORD_AND_NUMBER_PATTERN.match(text) or NAME_AND_PHONE_PATTERN.fullmatch(text)
    return not is_other_number and sum(map(str.isdigit, text)) >= MIN_DIGIT_COUNT
