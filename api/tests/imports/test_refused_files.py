import io
import zipfile

import pytest

from cases.models import Case
from imports.parsing import parse_import_file
from tests.imports.files import CNR, build_entry, build_my_cases, build_workbook, post_import

MEGABYTE = 1024 * 1024


def build_cnr_list(case_count):
    return "\n".join(f"KAMS02{number:06}2022" for number in range(case_count)).encode()


def build_oversized_archive():
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w", zipfile.ZIP_DEFLATED, compresslevel=1) as archive:
        for index in range(201):
            archive.writestr(f"xl/worksheets/sheet{index}.xml", bytes(MEGABYTE))
    return buffer.getvalue()


@pytest.mark.parametrize(
    ("build_content", "expected_status", "expected_detail"),
    [
        (lambda: b"", 400, "This file is empty"),
        (lambda: b"Name,Mobile\nKavitha,9000000001", 400, "No CNR was found"),
        (lambda: build_my_cases(build_entry())[:-30], 400, "incomplete or damaged"),
        (lambda: build_workbook(Cases=[[CNR]])[:-30], 400, "cannot read this file"),
        (lambda: f"%PDF-1.7 {CNR}".encode(), 400, "cannot read this file"),
        (lambda: bytes(25 * MEGABYTE + 1), 413, "larger than 25 MB"),
        (lambda: b"1\n" * 1_100_001, 413, "more than 1,100,000 lines"),
        (build_oversized_archive, 413, "larger than 200 MB when unpacked"),
        (lambda: build_cnr_list(20_001), 413, "more than 20,000 cases"),
        (lambda: build_my_cases(*[{"cino": CNR}] * 20_001), 413, "more than 20,000 cases"),
    ],
)
def test_refusal_names_its_cause(api_client, build_content, expected_status, expected_detail):
    response = post_import(api_client, build_content())

    assert (response.status_code, Case.objects.count()) == (expected_status, 0)
    assert expected_detail in response.json()["detail"]


def test_workbook_past_the_cell_limit_is_refused(api_client, monkeypatch):
    monkeypatch.setattr("imports.workbooks.MAX_CELL_COUNT", 10)

    response = post_import(api_client, build_workbook(Cases=[[None] * 10 + [CNR]]))

    assert "more than 10 cells" in response.json()["detail"]


def test_file_at_the_case_limit_is_accepted():
    assert len(parse_import_file(build_cnr_list(20_000)).case_rows) == 20_000


def test_import_requires_a_session(anonymous_client):
    assert post_import(anonymous_client, CNR.encode()).status_code == 401
