import datetime
from collections import Counter
from collections.abc import Iterable

from courts.cleaning import clean_number, clean_text
from courts.dates import parse_date
from courts.errors import ParseError
from courts.records import CourtOrder, OrderKind

PDF_SIGNATURE = b"%PDF-"


def build_orders(kind: OrderKind, rows: Iterable[tuple[object, object, object]]) -> list[CourtOrder]:
    """Build the orders of one `kind` from raw (number, date, title) `rows`, skipping rows without a date.

    A late upload renumbers the orders after it, so `source_ref` uses the ordinal within the date instead of the number.
    """
    dated_rows = [
        (date, clean_number(number), clean_text(title))
        for number, date_value, title in rows
        if (date := parse_date(date_value))
    ]
    order_counts: Counter[datetime.date] = Counter()
    orders = []
    for date, number, title in sorted(dated_rows, key=lambda row: (row[0], int(row[1] or 0))):
        order_counts[date] += 1
        source_ref = f"{kind}:{date}:{order_counts[date]}"
        orders.append(CourtOrder(kind=kind, date=date, source_ref=source_ref, title=title, number=number))
    return orders


def extract_pdf(content: bytes) -> bytes:
    """Return `content` from its PDF signature onwards: the court's servers can write other bytes before it."""
    signature_index = content.find(PDF_SIGNATURE)
    if signature_index < 0:
        raise ParseError(f"content of {len(content)} bytes has no PDF signature")
    return content[signature_index:]
