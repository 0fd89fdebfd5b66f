"""Reduces a portal page to headings, rows and lines.

The portal's HTML is invalid and its tags change, so nothing here depends on how elements nest.
"""

import re
from collections.abc import Mapping
from dataclasses import dataclass, field

from lxml import etree

from courts.cleaning import INVALID_CHARACTERS, clean_text

# Marks a rendered line break. A newline in the HTML source is only whitespace.
LINE_SEPARATOR = "\u2028"

HEADING_TAGS = {"h1", "h2", "h3", "h4", "h5", "h6"}
CELL_TAGS = {"td", "th"}
# Header cells can be children of `thead` without a `tr`.
ROW_TAGS = {"table", "thead", "tbody", "tr"}
LINE_TAGS = {"br", "center", "div", "li", "p", "ul"}
IGNORED_TAGS = {"script", "style"}
LABEL_WORD_PATTERN = re.compile(r"[a-z]+")


@dataclass
class Row:
    cells: list[str] = field(default_factory=list)
    # The `onclick` attributes of the row's links.
    link_scripts: list[str] = field(default_factory=list)
    table_index: int = 0


@dataclass
class Section:
    """A heading and everything up to the next heading. Cells and `text` are not cleaned."""

    heading: str = ""
    rows: list[Row] = field(default_factory=list)
    text: str = ""


class _SectionBuilder:
    """An lxml parser target."""

    def __init__(self) -> None:
        self._sections = [Section()]
        self._text_parts: list[str] = []
        self._row = Row()
        self._cell_start_index: int | None = None
        self._table_index = -1
        self._is_text_ignored = False

    def start(self, tag: str, attributes: Mapping[str, str]) -> None:
        self._mark_boundary(tag)
        self._is_text_ignored = tag in IGNORED_TAGS
        if tag in CELL_TAGS:
            self._cell_start_index = len(self._text_parts)
        elif tag in HEADING_TAGS:
            self._sections[-1].text = self._flush_text()
            self._sections.append(Section())
        elif tag == "table":
            self._table_index += 1
        elif tag == "a" and self._cell_start_index is not None:
            self._row.link_scripts.append(attributes.get("onclick", ""))

    def end(self, tag: str) -> None:
        self._mark_boundary(tag)
        self._is_text_ignored = False
        if tag in HEADING_TAGS and not self._sections[-1].heading:
            self._sections[-1].heading = clean_text(self._flush_text())

    def data(self, text: str) -> None:
        if not self._is_text_ignored:
            self._text_parts.append(text)

    def close(self) -> list[Section]:
        self._sections[-1].text = self._flush_text()
        return self._sections

    def _mark_boundary(self, tag: str) -> None:
        if tag in CELL_TAGS:
            self._close_cell()
        elif tag in ROW_TAGS:
            self._close_row()
        elif tag in LINE_TAGS:
            self._text_parts.append(LINE_SEPARATOR)

    def _close_cell(self) -> None:
        if self._cell_start_index is not None:
            self._row.cells.append("".join(self._text_parts[self._cell_start_index :]))
            self._text_parts.append(LINE_SEPARATOR)
            self._cell_start_index = None

    def _close_row(self) -> None:
        self._close_cell()
        if self._row.cells:
            self._row.table_index = self._table_index
            self._sections[-1].rows.append(self._row)
            self._row = Row()

    def _flush_text(self) -> str:
        self._close_row()
        text = "".join(self._text_parts)
        self._text_parts = []
        return text


def parse_sections(page_html: str) -> list[Section]:
    """Return the sections in page order. The first holds whatever precedes the first heading."""
    parser = etree.HTMLParser(target=_SectionBuilder(), encoding="utf-8")
    parser.feed(INVALID_CHARACTERS.sub("", page_html).encode())
    return parser.close()


def normalize_label(text: str) -> str:
    """Return the lower-case words of `text`: "under act s" for "Under Act(s):"."""
    return " ".join(LABEL_WORD_PATTERN.findall(text.lower()))


def split_lines(text: str) -> list[str]:
    return list(filter(None, map(clean_text, text.split(LINE_SEPARATOR))))


def find_section(sections: list[Section], heading_prefix: str) -> Section:
    """Return the first section whose normalized heading starts with `heading_prefix`, or an empty section."""
    matches = (section for section in sections if normalize_label(section.heading).startswith(heading_prefix))
    return next(matches, Section())


def read_fields(sections: list[Section]) -> dict[str, str]:
    """Return values by normalized label, from rows that alternate labels and values. The first occurrence wins."""
    fields: dict[str, str] = {}
    for section in sections:
        for row in section.rows:
            cells = [cell for cell in row.cells if cell.strip() != ":"]
            for label, value in zip(cells[::2], cells[1::2], strict=False):
                fields.setdefault(normalize_label(label), value.strip().removeprefix(":"))
    return fields


def read_table(section: Section, column_label: str) -> list[dict[str, str]]:
    """Return cells by normalized column label, for the rows below the header row that has `column_label`."""
    for index, header_row in enumerate(section.rows):
        labels = [normalize_label(cell) for cell in header_row.cells]
        if column_label in labels:
            return [
                dict(zip(labels, row.cells, strict=False))
                for row in section.rows[index + 1 :]
                if row.table_index == header_row.table_index
            ]
    return []
