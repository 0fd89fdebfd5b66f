import re
import unicodedata

CNR_PATTERN = re.compile(r"[A-Z0-9]{16}")

# Dashes, invisible format characters, control characters and spaces.
IGNORED_UNICODE_CATEGORIES = {"Pd", "Cf", "Cc", "Zs", "Zl", "Zp"}


def normalize_cnr(text: str) -> str:
    """Remove separators and invisible characters from `text` and convert it to upper case."""
    return "".join(
        character for character in text if unicodedata.category(character) not in IGNORED_UNICODE_CATEGORIES
    ).upper()


def parse_cnr(text: str) -> str | None:
    """Return the normalized CNR, or None when `text` as a whole is not one."""
    cnr = normalize_cnr(text)
    return cnr if CNR_PATTERN.fullmatch(cnr) else None
