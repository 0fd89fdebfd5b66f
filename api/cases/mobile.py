import re

# Includes the directional marks that surround a number copied from a contacts app.
SEPARATORS = re.compile(r"[\s().\-\u200b-\u2015\u202a-\u202e]")
MOBILE_PATTERN = re.compile(r"(?:\+91|0091|91|0)?([0-9]{10})")


def parse_mobile(text: str) -> str | None:
    """Return the ten digits of an Indian mobile number, or None if `text` is not one."""
    match = MOBILE_PATTERN.fullmatch(SEPARATORS.sub("", text))
    return match[1] if match else None
