from django.db import models


class CursorEpoch(models.Model):
    """One row per restore of the database. Only cursors that hold the newest row's `value` are valid."""

    value = models.TextField()

    def __str__(self) -> str:
        return f"Cursor epoch value={self.value}"


class SourceOutage(models.Model):
    """The one row exists from the court source's first repeated failure until its next answer."""

    started_at = models.DateTimeField(auto_now_add=True)
    is_reported = models.BooleanField(default=False)

    def __str__(self) -> str:
        return f"Source outage started_at={self.started_at}"
