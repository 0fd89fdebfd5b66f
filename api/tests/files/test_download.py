import pytest
from django.core.files.storage import default_storage
from django.db import connection

from tests.accounts.factories import UserFactory
from tests.files.transfers import PDF, download_file, post_attachment, post_photo, read_chunks


@pytest.fixture
def key(api_client, case):
    return post_attachment(api_client, case).json()["storageKey"]


def test_download_is_sent_in_bounded_chunks(api_client, case):
    key = post_attachment(api_client, case, content=bytes(600_000)).json()["storageKey"]

    response = api_client.get(f"/files/{key}")

    assert [len(chunk) for chunk in read_chunks(response)] == [262144, 262144, 75712]


def test_download_keeps_content_length_when_gzip_is_accepted(api_client, case):
    key = post_attachment(api_client, case, content=bytes(5000)).json()["storageKey"]

    response = api_client.get(f"/files/{key}", headers={"Accept-Encoding": "gzip"})

    assert (response["Content-Length"], response.get("Content-Encoding")) == ("5000", None)


def test_download_allows_an_accept_header_without_json(api_client, key):
    response = api_client.get(f"/files/{key}", headers={"Accept": "application/pdf"})

    assert (response.status_code, response["Content-Type"]) == (200, "application/pdf")


@pytest.mark.django_db(transaction=True)
def test_download_releases_the_database_connection_before_streaming(api_client, key):
    response = api_client.get(f"/files/{key}")

    assert (response.status_code, connection.connection) == (200, None)


@pytest.mark.parametrize(("name", "mime"), [("a.html", "text/html"), ("a.svg", "image/svg+xml"), ("a.xml", "text/xml")])
def test_markup_is_never_served_as_a_page(api_client, case, name, mime):
    key = post_attachment(api_client, case, name=name, mime=mime, content=b"<script></script>").json()["storageKey"]

    response = api_client.get(f"/files/{key}")

    assert response["Content-Type"] == "application/octet-stream"
    assert response["Content-Disposition"] == f'attachment; filename="{name}"'
    assert response["X-Content-Type-Options"] == "nosniff"


def test_fellow_advocate_can_download(fellow_client, key):
    assert download_file(fellow_client, key) == PDF


def test_revoked_advocate_cannot_download(api_client, fellow_client, case, key):
    api_client.delete(f"/cases/{case.id}/shares/{case.shares.get().id}")

    assert fellow_client.get(f"/files/{key}").status_code == 404


@pytest.mark.parametrize("method", ["GET", "HEAD", "DELETE"])
@pytest.mark.parametrize("key_name", ["storageKey", "thumbnailKey"])
def test_file_of_another_account_is_not_found(api_client, create_api_client, case, method, key_name):
    key = post_photo(api_client, case).json()[key_name]

    assert create_api_client(UserFactory()).generic(method, f"/files/{key}").status_code == 404


def test_download_requires_a_session(anonymous_client, key):
    assert anonymous_client.get(f"/files/{key}").status_code == 401


def test_head_confirms_a_stored_file(api_client, key):
    assert api_client.head(f"/files/{key}").status_code == 200


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_file_that_the_storage_lost_is_not_found(api_client, key, method):
    default_storage.delete(key)

    assert api_client.generic(method, f"/files/{key}").status_code == 404
