from django.db import models


class CursorEpoch(models.Model):
    """One row per restore of the database. Only cursors that hold the newest row's `value` are valid."""

    value = models.TextField()

    def __str__(self) -> str:
        return f"Cursor epoch value={self.value}"
