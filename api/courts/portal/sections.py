"""Reduces a portal page to headings, rows and lines.

The portal's HTML is invalid and its tags change, so nothing here depends on how elements nest.
"""

import re
from dataclasses import dataclass, field

from lxml import etree

from courts.cleaning import clean_text
from courts.errors import ParseError

# Marks a rendered line break. A newline in the HTML source is only whitespace.
LINE_SEPARATOR = "\u2028"

HEADING_TAGS = {"h1", "h2", "h3", "h4", "h5", "h6"}
CELL_TAGS = {"td", "th"}
# Header cells can be children of `thead` without a `tr`.
ROW_TAGS = {"table", "thead", "tbody", "tr"}
LINE_TAGS = {"br", "center", "div", "li", "p", "ul"}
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
    """Collects sections from the elements of a page, in document order."""

    def __init__(self) -> None:
        self._sections = [Section()]
        self._text_parts: list[str] = []
        self._row = Row()
        self._cell_start_index: int | None = None
        self._table_index = -1

    def start_element(self, element: etree._Element) -> None:
        tag = element.tag
        self._mark_boundary(tag)
        if tag in CELL_TAGS:
            self._cell_start_index = len(self._text_parts)
        elif tag in HEADING_TAGS:
            self._sections[-1].text = self._flush_text()
            self._sections.append(Section())
        elif tag == "table":
            self._table_index += 1
        elif tag == "a" and self._cell_start_index is not None:
            self._row.link_scripts.append(element.get("onclick", ""))
        if text := element.text:
            self._text_parts.append(text)

    def end_element(self, element: etree._Element) -> None:
        tag = element.tag
        self._mark_boundary(tag)
        if tag in HEADING_TAGS and not self._sections[-1].heading:
            self._sections[-1].heading = clean_text(self._flush_text())
        if text := element.tail:
            self._text_parts.append(text)

    def build_sections(self) -> list[Section]:
        self._sections[-1].text = self._flush_text()
        return self._sections

    def _mark_boundary(self, tag: object) -> None:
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
    parser = etree.HTMLParser(encoding="utf-8", remove_comments=True, remove_pis=True)
    root = etree.HTML(page_html.encode(errors="ignore"), parser)
    if root is None:
        return []
    # lxml drops the rest of the page after a fatal error, such as its nesting limit.
    if fatal_errors := parser.error_log.filter_from_fatals():
        raise ParseError(f"HTML parser stopped with {fatal_errors[0].type_name}")
    etree.strip_elements(root, "script", "style", with_tail=False)
    builder = _SectionBuilder()
    for event, element in etree.iterwalk(root, events=("start", "end")):
        if event == "start":
            builder.start_element(element)
        else:
            builder.end_element(element)
    return builder.build_sections()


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
