from contextlib import suppress
from typing import Any

from django.db import transaction
from django.db.models.signals import post_save
from django.dispatch import receiver

from accounts.models import User
from cases.models import CaseAccess
from cases.writes import CaseDeletedError, write_case


@receiver(post_save, sender=User)
def handle_user_saved(instance: User, update_fields: frozenset[str] | None, **kwargs: Any) -> None:
    if update_fields and "name" in update_fields:
        transaction.on_commit(lambda: _republish_shared_cases(instance), robust=True)


def _republish_shared_cases(owner: User) -> None:
    """A case carries its owner's name, so fellow advocates must pull it again."""
    shared_cases = owner.cases.filter(accesses__role=CaseAccess.Role.ADVOCATE, accesses__is_removed=False)
    for case_id in shared_cases.values_list("id", flat=True).distinct():
        with suppress(CaseDeletedError), write_case(case_id):
            pass
