"""A pull cursor is "<epoch>.<revision>". Devices treat it as opaque."""

import re
import secrets

from rest_framework.exceptions import ValidationError

from config.errors import ApiError
from sync.models import CursorEpoch

INITIAL_EPOCH = "0"
CURSOR_PATTERN = re.compile(r"(?P<epoch>[0-9a-f]+)\.(?P<revision>[0-9]{1,18})")


def get_epoch() -> str:
    return CursorEpoch.objects.values_list("value", flat=True).last() or INITIAL_EPOCH


def rotate_epoch() -> str:
    # A counter would repeat a value when the same backup is restored twice.
    return CursorEpoch.objects.create(value=secrets.token_hex(8)).value


def format_cursor(epoch: str, revision: int) -> str:
    return f"{epoch}.{revision}"


def parse_revision(cursor: str, current_epoch: str) -> int:
    match = CURSOR_PATTERN.fullmatch(cursor)
    if match is None:
        raise ValidationError({"since": "Expected the cursor of an earlier response."})
    if match["epoch"] != current_epoch:
        raise ApiError(410, "cursor_expired", "The server was restored from a backup. Sync again from the start.")
    return int(match["revision"])
