"""Where attachments and judgment PDFs are stored: in MEDIA_ROOT, or in an S3-compatible bucket."""

from pathlib import Path
from typing import Any

import environ

_env = environ.Env()

MEDIA_ROOT = _env.str("MEDIA_ROOT", str(Path(__file__).resolve().parents[2] / "var" / "media"))

STORAGES: dict[str, dict[str, Any]] = {
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"},
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}

if _bucket_name := _env.str("S3_BUCKET", ""):
    from boto3.s3.transfer import TransferConfig

    # The backend reads AWS_ACCESS_KEY_ID and AWS_SECRET_ACCESS_KEY from the environment.
    STORAGES["default"] = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": _bucket_name,
            "endpoint_url": _env.str("S3_ENDPOINT_URL", None),
            "region_name": _env.str("S3_REGION", None),
            # By default an opened object is held in memory, however large it is.
            "max_memory_size": 1024 * 1024,
            # A multipart transfer holds its parts in memory. No stored file reaches this threshold.
            "transfer_config": TransferConfig(multipart_threshold=32 * 1024 * 1024, use_threads=False),
        },
    }
