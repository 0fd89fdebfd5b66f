import uuid
from io import BytesIO

from asgiref.sync import async_to_sync
from django.core.files.storage import default_storage
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

PDF = b"%PDF-1.4 plaint"


def post_attachment(client, case, *, name="Plaint.pdf", content=PDF, mime="application/pdf", attachment_id=None):
    body = {"id": attachment_id or uuid.uuid4(), "file": SimpleUploadedFile(name, content, mime)}
    return client.post(f"/cases/{case.id}/files", body, format="multipart")


def post_photo(client, case):
    content = encode_image(Image.new("RGB", (800, 600), "red"), "JPEG")
    return post_attachment(client, case, name="Site.jpg", content=content, mime="image/jpeg")


def post_judgment_pdf(client, judgment, content=PDF):
    body = {"file": SimpleUploadedFile("Order.pdf", content)}
    return client.post(f"/cases/{judgment.case_id}/judgments/{judgment.id}/file", body, format="multipart")


def encode_image(image, image_format, **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


@async_to_sync
async def read_chunks(response):
    return [chunk async for chunk in response.streaming_content]


def download_file(client, key):
    return b"".join(read_chunks(client.get(f"/files/{key}")))


def list_stored_keys():
    _, keys = default_storage.listdir("")
    return keys
