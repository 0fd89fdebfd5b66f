from django.db import models


class RecordedMessage(models.Model):
    """A message that a fake sender received. It is a row so that the API can read what the worker recorded."""

    channel = models.CharField(max_length=16)
    to = models.TextField()
    text = models.TextField()

    def __str__(self) -> str:
        return f"{self.channel} to {self.to}"
