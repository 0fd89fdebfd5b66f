"""The PDF of a judgment, from the court source or from the portal. The first one stored is kept."""

import shutil
from tempfile import TemporaryFile

from django.core.files import File
from django.core.files.base import ContentFile
from redis import RedisError

from accounts.models import User
from cases.fetching import count_on_demand_fetch
from cases.models import Judgment
from cases.source_errors import SourceFailedError, SourceNotConfiguredError
from cases.writes import write_case
from config.errors import ApiError
from config.uploads import check_file_size
from courts.errors import CourtError, OrderNotUploadedError, ParseError
from courts.orders import extract_pdf
from courts.source import Priority, get_court_source
from files.storage import is_file_stored, release_files, retain_files, stage_file

SIGNATURE_SEARCH_BYTES = 64 * 1024


def fetch_judgment_pdf(user: User, judgment: Judgment) -> None:
    if not is_file_stored(judgment.file_key):
        content = _fetch_from_source(user, judgment)
        check_file_size(len(content))
        _store_pdf(judgment, ContentFile(content))


def save_supplied_pdf(judgment: Judgment, upload: File) -> None:
    if is_file_stored(judgment.file_key):
        return
    with TemporaryFile() as pdf:
        try:
            pdf.write(extract_pdf(upload.read(SIGNATURE_SEARCH_BYTES)))
        except ParseError as error:
            raise ApiError(422, "pdf_not_recognized", "This file is not a PDF.") from error
        shutil.copyfileobj(upload, pdf)
        _store_pdf(judgment, File(pdf))


def remove_judgment_pdf(judgment: Judgment) -> None:
    """Forget the stored PDF, so that a damaged one can be fetched again."""
    with write_case(judgment.case_id) as case:
        case.judgments.filter(file_key=judgment.file_key).update(file_key=None)
        release_files(judgment.file_key)


def _fetch_from_source(user: User, judgment: Judgment) -> bytes:
    source = get_court_source()
    if source is None:
        raise SourceNotConfiguredError("Get the PDF on eCourts.")
    try:
        count_on_demand_fetch(user)
        return source.fetch_order_pdf(str(judgment.case.cnr), judgment.source_ref, priority=Priority.ON_DEMAND)
    except OrderNotUploadedError as error:
        raise ApiError(404, "order_not_uploaded", "Not uploaded by the court yet") from error
    except (CourtError, RedisError) as error:
        raise SourceFailedError from error


def _store_pdf(judgment: Judgment, pdf: File) -> None:
    with stage_file(pdf) as key, write_case(judgment.case_id) as case:
        # This matches no row if a concurrent request has stored its PDF first.
        case.judgments.filter(id=judgment.id, file_key=judgment.file_key).update(file_key=key)
        judgment.refresh_from_db()
        retain_files(judgment.file_key)
