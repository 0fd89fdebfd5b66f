import uuid

import pytest
from django.core.files.storage import default_storage
from django.core.files.uploadedfile import SimpleUploadedFile

from files.attachments import add_attachment
from tests.cases.factories import CaseFactory
from tests.concurrency import call_concurrently
from tests.files.factories import AttachmentFactory
from tests.files.transfers import PDF, download_file, list_stored_keys, post_attachment
from tests.responses import get_error

MEGABYTE = 1024 * 1024


def test_upload_returns_the_attachment(api_client, case):
    response = post_attachment(api_client, case, name="ಕ್ರಯ ಪತ್ರ.pdf")

    expected_fields = {"name": "ಕ್ರಯ ಪತ್ರ.pdf", "mime": "application/pdf", "sizeBytes": 15, "uploadState": "done"}
    assert response.status_code == 201
    assert response.json().items() >= expected_fields.items()


def test_attachment_names_its_case(api_client, case):
    assert post_attachment(api_client, case).json()["caseId"] == str(case.id)


def test_upload_reaches_the_next_pull(api_client, case):
    cursor = api_client.get("/cases").json()["cursor"]

    attachment = post_attachment(api_client, case).json()

    assert api_client.get("/cases", {"since": cursor}).json()["cases"][0]["attachments"] == [attachment]


def test_repeated_id_keeps_the_first_upload(api_client, case):
    attachment = post_attachment(api_client, case).json()

    response = post_attachment(api_client, case, attachment_id=attachment["id"], content=b"other")

    assert (response.status_code, response.json()) == (200, attachment)
    assert list_stored_keys() == [attachment["storageKey"]]


@pytest.mark.django_db(transaction=True)
def test_concurrent_uploads_of_one_id_store_one_file(case):
    attachment_id = uuid.uuid4()

    call_concurrently(lambda: add_attachment(case.id, attachment_id, SimpleUploadedFile("Plaint.pdf", PDF)), 4)

    assert list_stored_keys() == [case.attachments.get().storage_key]


def test_repeated_id_replaces_a_file_that_the_storage_lost(api_client, case):
    attachment = post_attachment(api_client, case).json()
    default_storage.delete(attachment["storageKey"])

    post_attachment(api_client, case, attachment_id=attachment["id"])

    assert download_file(api_client, case.attachments.get().storage_key) == PDF


def test_id_of_another_case_is_a_conflict(api_client, case):
    response = post_attachment(api_client, case, attachment_id=AttachmentFactory().id)

    assert get_error(response) == (409, "id_conflict")


def test_upload_accepts_exactly_25_megabytes(api_client, case):
    response = post_attachment(api_client, case, content=bytes(25 * MEGABYTE))

    assert default_storage.size(response.json()["storageKey"]) == 26214400


def test_upload_rejects_one_byte_past_25_megabytes(api_client, case):
    response = post_attachment(api_client, case, content=bytes(25 * MEGABYTE + 1))

    assert (response.status_code, response.json()["detail"]) == (413, "This file is larger than 25 MB.")
    assert list_stored_keys() == []


def test_upload_rejects_an_empty_file(api_client, case):
    response = post_attachment(api_client, case, content=b"")

    assert (response.status_code, response.json()["detail"]) == (400, "This file is empty.")


def test_file_name_does_not_choose_the_storage_path(api_client, case):
    # The test client's encoder would remove the directories from the name.
    body = (
        f'--b\r\nContent-Disposition: form-data; name="id"\r\n\r\n{uuid.uuid4()}\r\n'
        '--b\r\nContent-Disposition: form-data; name="file"; filename="../../x"\r\n\r\ntext\r\n--b--\r\n'
    )

    attachment = api_client.post(f"/cases/{case.id}/files", body, content_type="multipart/form-data; boundary=b").json()

    assert attachment["name"] == "x"
    assert list_stored_keys() == [attachment["storageKey"]]


def test_malformed_mime_is_stored_as_binary(api_client, case):
    assert post_attachment(api_client, case, mime="not\0a type").json()["mime"] == "application/octet-stream"


def test_fellow_advocate_cannot_upload(fellow_client, case):
    assert post_attachment(fellow_client, case).status_code == 403


def test_upload_to_an_unreadable_case_is_not_found(api_client):
    assert post_attachment(api_client, CaseFactory()).status_code == 404
