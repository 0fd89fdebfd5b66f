from datetime import timedelta
from unittest.mock import patch

import pytest
import time_machine
from django.core.files.base import ContentFile
from django.core.files.storage import FileSystemStorage
from django.db import transaction
from django.utils import timezone

from files.models import PendingDeletion
from files.storage import stage_file
from files.tasks import purge_unreferenced_files
from tests.cases.factories import JudgmentFactory
from tests.files.transfers import PDF, list_stored_keys, post_attachment, post_judgment_pdf, post_photo

pytestmark = pytest.mark.django_db(transaction=True)


def test_deleting_an_attachment_removes_its_row_and_files(api_client, case):
    key = post_photo(api_client, case).json()["storageKey"]

    response = api_client.delete(f"/files/{key}")

    assert response.status_code == 204
    assert (case.attachments.count(), PendingDeletion.objects.count(), list_stored_keys()) == (0, 0, [])


def test_fellow_advocate_cannot_delete(api_client, fellow_client, case):
    key = post_attachment(api_client, case).json()["storageKey"]

    assert fellow_client.delete(f"/files/{key}").status_code == 403


def test_deleting_a_case_removes_its_files_without_redis(api_client, case, redis_outage):
    post_photo(api_client, case)
    post_judgment_pdf(api_client, JudgmentFactory(case=case))
    stored_file_count = len(list_stored_keys())

    api_client.delete(f"/cases/{case.id}")

    assert (stored_file_count, list_stored_keys()) == (3, [])


def test_rolled_back_deletion_keeps_the_file(api_client, case):
    key = post_attachment(api_client, case).json()["storageKey"]

    with transaction.atomic():
        case.delete()
        transaction.set_rollback(True)
    purge_unreferenced_files()

    assert list_stored_keys() == [key]


def test_purge_retries_a_deletion_that_the_storage_failed(api_client, case):
    key = post_attachment(api_client, case).json()["storageKey"]
    with patch.object(FileSystemStorage, "delete", side_effect=OSError):
        response = api_client.delete(f"/files/{key}")

    purge_unreferenced_files()

    assert (response.status_code, list_stored_keys()) == (204, [])


def test_staged_file_is_deleted_when_its_row_is_not_written():
    with pytest.raises(RuntimeError), stage_file(ContentFile(PDF)):
        raise RuntimeError

    assert list_stored_keys() == []


@pytest.mark.parametrize(("age_minutes", "expected_file_count"), [(59, 1), (61, 0)])
def test_purge_deletes_a_staged_file_only_after_the_timeout(age_minutes, expected_file_count):
    with stage_file(ContentFile(PDF)), time_machine.travel(timezone.now() + timedelta(minutes=age_minutes)):
        purge_unreferenced_files()

        assert len(list_stored_keys()) == expected_file_count


def test_purge_keeps_referenced_files(api_client, case):
    post_photo(api_client, case)
    post_judgment_pdf(api_client, JudgmentFactory(case=case))

    with time_machine.travel(timezone.now() + timedelta(days=1)):
        purge_unreferenced_files()

    assert len(list_stored_keys()) == 3
