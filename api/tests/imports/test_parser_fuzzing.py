"""Truncated or mutated input gives rows that PostgreSQL can store, or the parser's own error."""

import io
import zipfile

from hypothesis import given, strategies

from courts.cnr import parse_cnr
from imports.errors import ImportFileError
from imports.importing import import_file
from imports.parsing import parse_import_file
from tests.courts.test_parser_fuzzing import FUZZ_SETTINGS, JSON_VALUES
from tests.imports.files import CNR, OTHER_CNR, build_entry, build_my_cases, build_workbook

WORKBOOK = build_workbook(Cases=[["No.", "CNR"], [1, CNR], [2, OTHER_CNR]])
MY_CASES = build_my_cases(build_entry(), build_entry(cino=OTHER_CNR))
TABLE = f'No.,CNR,Notes\r\n1,{CNR},"Deed\nand map"\r\n2,KA140A-001207-2024,\r\n'.encode()


@strategies.composite
def mutate_bytes(draw, content):
    for _ in range(draw(strategies.integers(0, 3))):
        index = draw(strategies.integers(0, len(content)))
        end_index = index + draw(strategies.integers(0, 8))
        content = content[:index] + draw(strategies.binary(max_size=8)) + content[end_index:]
    return content[: draw(strategies.none() | strategies.integers(0, len(content)))]


@strategies.composite
def mutate_workbook_member(draw):
    buffer = io.BytesIO()
    with zipfile.ZipFile(io.BytesIO(WORKBOOK)) as source, zipfile.ZipFile(buffer, "w") as target:
        mutated_name = draw(strategies.sampled_from(source.namelist()))
        for name in source.namelist():
            content = source.read(name)
            target.writestr(name, draw(mutate_bytes(content)) if name == mutated_name else content)
    return buffer.getvalue()


@FUZZ_SETTINGS
@given(mutate_bytes(TABLE) | mutate_bytes(MY_CASES) | mutate_bytes(WORKBOOK) | mutate_workbook_member())
def test_mutated_file_gives_valid_cnrs_or_an_import_error(content):
    try:
        case_rows, _ = parse_import_file(content)
    except ImportFileError as error:
        assert error.status_code in (400, 413)
    else:
        assert all(parse_cnr(row.cnr) == row.cnr for row in case_rows)


@FUZZ_SETTINGS
@given(strategies.dictionaries(strategies.sampled_from([*build_entry(), "disp_name"]), JSON_VALUES, max_size=4))
def check_entry_is_stored_once(user, fields):
    content = build_my_cases(build_entry(**fields) | {"cino": CNR})
    import_file(user, content, use_file_dates=True)

    assert import_file(user, content, use_file_dates=True).unchanged_count == 1


def test_entry_with_any_json_values_is_stored_and_then_unchanged(user):
    check_entry_is_stored_once(user)


@FUZZ_SETTINGS
@given(
    cnrs=strategies.lists(
        strategies.from_regex(r"[A-Z]{2}[A-Z0-9]{2}[0-9][A-Z0-9][0-9]{6}20[0-9]{2}", fullmatch=True),
        min_size=1,
        max_size=4,
        unique=True,
    ),
    delimiter=strategies.sampled_from([",", ";", "\t", "|", " ", "\r\n", " and "]),
    separator=strategies.sampled_from(["", "-", " "]),
)
def test_every_listed_cnr_is_found(cnrs, delimiter, separator):
    text = delimiter.join(separator.join([cnr[:6], cnr[6:12], cnr[12:]]) for cnr in cnrs)

    case_rows, rejected_rows = parse_import_file(text.lower().encode())

    assert ([row.cnr for row in case_rows], rejected_rows) == (cnrs, [])
