from io import BytesIO

from django.core.files import File
from django.core.files.base import ContentFile
from PIL import Image, ImageOps

THUMBNAIL_MIME = "image/jpeg"
THUMBNAIL_SIZE = (160, 160)
SOURCE_FORMATS = ["JPEG", "PNG", "WEBP", "GIF"]
# A small file can decode to gigabytes. This limit allows about 100 MB.
MAX_DECODED_PIXELS = 25_000_000


def build_thumbnail(source: File) -> File | None:
    """Return a square JPEG of `source`, or None if it is not an image that can be decoded within the limit."""
    try:
        with Image.open(source, formats=SOURCE_FORMATS) as image:
            # A JPEG is then decoded at down to an eighth of its size.
            image.draft("RGB", THUMBNAIL_SIZE)
            if image.width * image.height > MAX_DECODED_PIXELS:
                return None
            ImageOps.exif_transpose(image, in_place=True)
            square = ImageOps.fit(image, THUMBNAIL_SIZE).convert("RGBA")
    except Exception:
        # Besides OSError, Pillow raises IndexError, KeyError, TypeError and struct.error for malformed metadata.
        return None
    thumbnail = Image.new("RGB", THUMBNAIL_SIZE, "white")
    thumbnail.paste(square, mask=square)
    output = BytesIO()
    thumbnail.save(output, "JPEG")
    return ContentFile(output.getvalue())
