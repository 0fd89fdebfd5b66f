from typing import Any

from django.db import models


class LowercaseEmailField(models.EmailField):
    """Stores and looks up addresses in lower case, so that comparisons and unique constraints ignore case."""

    def get_prep_value(self, value: Any) -> Any:
        email = super().get_prep_value(value)
        return None if email is None else email.lower()
