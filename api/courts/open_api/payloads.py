"""Access to the Open API's JSON structures."""

import re

from courts.errors import ParseError

JsonObject = dict[str, object]

NUMBERED_KEY_PATTERN = re.compile(r"[A-Za-z_]*([0-9]{1,9})")


def require_object(value: object, name: str) -> JsonObject:
    if not isinstance(value, dict):
        raise ParseError(f"{name} has type {type(value).__name__}, expected an object")
    return value


def list_items(collection: object) -> list[object]:
    """Return the values of the numbered keys ("sr_no2", "sr_no10") in numeric order. An empty collection is null."""
    if not isinstance(collection, dict):
        return []
    numbered_items = [
        (int(match[1]), item) for key, item in collection.items() if (match := NUMBERED_KEY_PATTERN.fullmatch(key))
    ]
    return [item for _, item in sorted(numbered_items, key=lambda numbered_item: numbered_item[0])]


def list_objects(collection: object) -> list[JsonObject]:
    return [item for item in list_items(collection) if isinstance(item, dict)]
