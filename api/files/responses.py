from collections.abc import AsyncIterator

from asgiref.sync import sync_to_async
from django.core.files import File
from django.core.files.storage import default_storage
from django.http import FileResponse

from config.database import release_database_connection
from config.errors import ApiError
from files.attachments import BINARY_MIME
from files.storage import is_file_stored
from files.stored_files import StoredFile

CHUNK_BYTES = 256 * 1024
# Any other declared type could be one that a browser runs as a page, such as HTML, SVG or XML.
SERVED_MIMES = {"application/pdf", "image/gif", "image/jpeg", "image/png", "image/webp", "text/plain"}
DOWNLOAD_HEADERS = {"Cache-Control": "private, no-store", "Content-Security-Policy": "default-src 'none'; sandbox"}


def check_file_exists(stored_file: StoredFile) -> None:
    if not is_file_stored(stored_file.key):
        raise ApiError(404, "file_missing", "This file is no longer on the server.")


def build_download_response(stored_file: StoredFile) -> FileResponse:
    check_file_exists(stored_file)
    release_database_connection()
    file = default_storage.open(stored_file.key)
    response = FileResponse(
        file,
        as_attachment=True,
        filename=stored_file.name,
        content_type=stored_file.mime if stored_file.mime in SERVED_MIMES else BINARY_MIME,
        headers=DOWNLOAD_HEADERS,
    )
    # Under ASGI, Django reads a synchronous iterator whole into memory before it sends the first byte.
    response.streaming_content = _read_chunks(file)
    return response


async def _read_chunks(file: File) -> AsyncIterator[bytes]:
    while chunk := await sync_to_async(file.read)(CHUNK_BYTES):
        yield chunk
