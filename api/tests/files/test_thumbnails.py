from io import BytesIO

import pytest
from django.core.files.base import ContentFile
from PIL import ExifTags, Image

from files.thumbnails import build_thumbnail
from tests.files.transfers import PDF, download_file, encode_image, post_attachment, post_photo

PNG = encode_image(Image.linear_gradient("L"), "PNG")


def open_thumbnail(content):
    return Image.open(build_thumbnail(ContentFile(content)))


def test_image_upload_gets_a_thumbnail(api_client, case):
    attachment = post_photo(api_client, case).json()

    thumbnail = Image.open(BytesIO(download_file(api_client, attachment["thumbnailKey"])))

    assert (thumbnail.format, thumbnail.size) == ("JPEG", (160, 160))


def test_image_upload_keeps_the_original_bytes(api_client, case):
    attachment = post_attachment(api_client, case, name="Sketch.png", content=PNG, mime="image/png").json()

    assert download_file(api_client, attachment["storageKey"]) == PNG


def test_thumbnail_follows_the_exif_orientation():
    image = Image.new("RGB", (400, 400), "white")
    image.paste("black", (0, 0, 200, 400))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    thumbnail = open_thumbnail(encode_image(image, "JPEG", exif=exif))

    assert (thumbnail.getpixel((150, 10)), thumbnail.getpixel((10, 150))) == ((0, 0, 0), (255, 255, 255))


def test_transparent_pixels_become_white():
    thumbnail = open_thumbnail(encode_image(Image.new("RGBA", (50, 50)), "PNG"))

    assert thumbnail.getpixel((80, 80)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [PDF, PNG[:100], encode_image(Image.new("1", (6000, 6000)), "PNG")],
    ids=["not an image", "truncated", "too many pixels"],
)
def test_undecodable_upload_is_stored_without_a_thumbnail(api_client, case, content):
    attachment = post_attachment(api_client, case, name="Scan.png", content=content, mime="image/png").json()

    assert attachment["thumbnailKey"] is None
    assert download_file(api_client, attachment["storageKey"]) == content


def test_photo_with_malformed_exif_is_stored(api_client, case):
    # Orientation 6, and XResolution as the text "abc" instead of a rational number.
    entries = bytes.fromhex("0112 0003 00000001 00060000  011a 0002 00000004 61626300")
    exif = b"Exif\0\0MM\0*\0\0\0\x08\0\x02" + entries + bytes(4)
    content = encode_image(Image.new("RGB", (40, 30)), "JPEG", exif=exif)

    assert post_attachment(api_client, case, name="Site.jpg", content=content, mime="image/jpeg").status_code == 201
