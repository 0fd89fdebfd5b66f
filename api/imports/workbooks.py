import io
import zipfile
from collections.abc import Iterator

import openpyxl

from imports.cnr_lists import normalize_characters, parse_cnr_list
from imports.errors import ImportFileError, UnsupportedFileError
from imports.rows import CaseRow, RejectedRow

MAX_UNPACKED_MEGABYTES = 200
# A few bytes can address a distant cell, and openpyxl yields every empty cell before it.
MAX_CELL_COUNT = 5_000_000


def parse_workbook(content: bytes) -> Iterator[CaseRow | RejectedRow]:
    try:
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            # zipfile reads no more than the declared size of a member.
            _check_unpacked_size(sum(member.file_size for member in archive.infolist()))
        row_texts_by_sheet = _read_sheets(content)
    except ImportFileError:
        raise
    except Exception as error:
        # openpyxl has no error type of its own: a damaged file raises anything from KeyError to zlib.error.
        raise UnsupportedFileError from error
    for sheet, row_texts in row_texts_by_sheet.items():
        yield from parse_cnr_list(row_texts, sheet if len(row_texts_by_sheet) > 1 else "")


def _check_unpacked_size(unpacked_bytes: int) -> None:
    if unpacked_bytes > MAX_UNPACKED_MEGABYTES * 1024 * 1024:
        detail = f"This spreadsheet is larger than {MAX_UNPACKED_MEGABYTES} MB when unpacked. Save it as CSV."
        raise ImportFileError(413, "file_too_large", detail)


def _check_cell_count(cell_count: int) -> None:
    if cell_count > MAX_CELL_COUNT:
        detail = f"This spreadsheet has more than {MAX_CELL_COUNT:,} cells. Save it as CSV."
        raise ImportFileError(413, "file_too_large", detail)


def _read_sheets(content: bytes) -> dict[str, list[str]]:
    """Return the rows of each sheet as tab-separated text."""
    workbook = openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True, keep_links=False)
    row_texts_by_sheet: dict[str, list[str]] = {}
    cell_count = character_count = 0
    for sheet in workbook.worksheets:
        # Some programs declare a smaller range than the sheet has.
        sheet.reset_dimensions()
        for values in sheet.iter_rows(values_only=True):
            cell_texts = [str(value) for value in values if value is not None]
            cell_count += len(values) or 1
            # Any number of cells can share one stored string, so the text can exceed the size of the archive.
            character_count += sum(map(len, cell_texts))
            _check_cell_count(cell_count)
            _check_unpacked_size(character_count)
            row_texts_by_sheet.setdefault(sheet.title, []).append(normalize_characters("\t".join(cell_texts)))
    return row_texts_by_sheet
