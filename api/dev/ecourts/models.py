from django.db import models


class FakeCourtRecord(models.Model):
    """What the fake gateway answers for one CNR."""

    class Failure(models.TextChoices):
        NOT_FOUND = "not_found"
        UNAVAILABLE = "unavailable"

    cnr = models.CharField(primary_key=True, max_length=16)
    # A decrypted Open API record, or an empty object when only a failure is stored.
    record = models.JSONField(default=dict)
    # Business text by ISO date.
    business = models.JSONField(default=dict)
    failure = models.CharField(max_length=11, choices=Failure, blank=True)

    def __str__(self) -> str:
        return self.cnr
