"""Writes a small text PDF for an invented order."""

import textwrap
from typing import Any

LINE_WIDTH = 80
ORDER_TEXT = (
    "Heard the learned counsel for both parties and perused the pleadings and the documents on record. "
    "The point for consideration is whether the applicant has shown sufficient cause for the relief sought. "
    "For the reasons stated in open court, the point is answered in the affirmative."
)


def build_order_pdf(record: dict[str, Any], order: dict[str, Any]) -> bytes:
    first_page = [
        f"IN THE COURT OF THE {record.get('desgname', '')}".upper(),
        f"{record.get('type_name')} {record.get('reg_no')}/{record.get('reg_year')}    CNR {record['cino']}",
        f"{order.get('order_details')} No. {order['order_no']} dated {order['order_date']}",
        ORDER_TEXT,
    ]
    last_page = ["The application is allowed. The parties shall bear their own costs.", "Pronounced in open court."]
    return build_text_pdf([first_page, last_page])


def _build_content_stream(paragraphs: list[str]) -> str:
    lines = [line for paragraph in paragraphs for line in [*textwrap.wrap(paragraph, LINE_WIDTH), ""]]
    # Hexadecimal strings need no escaping.
    text_operations = " ".join(f"<{line.encode('ascii', 'replace').hex()}> Tj T*" for line in lines)
    stream = f"BT /F1 12 Tf 18 TL 72 760 Td {text_operations} ET"
    return f"<< /Length {len(stream)} >>\nstream\n{stream}\nendstream"


def build_text_pdf(pages: list[list[str]]) -> bytes:
    # Objects 1 to 3 are the catalog, the page tree and the font. Each page is followed by its content stream.
    page_object_numbers = range(4, 4 + 2 * len(pages), 2)
    page_references = " ".join(f"{number} 0 R" for number in page_object_numbers)
    objects = [
        "<< /Type /Catalog /Pages 2 0 R >>",
        f"<< /Type /Pages /Kids [{page_references}] /Count {len(pages)} /MediaBox [0 0 595 842] >>",
        "<< /Type /Font /Subtype /Type1 /BaseFont /Times-Roman >>",
    ]
    for number, paragraphs in zip(page_object_numbers, pages, strict=True):
        resources = "<< /Font << /F1 3 0 R >> >>"
        objects.append(f"<< /Type /Page /Parent 2 0 R /Resources {resources} /Contents {number + 1} 0 R >>")
        objects.append(_build_content_stream(paragraphs))
    return _serialize_objects(objects)


def _serialize_objects(objects: list[str]) -> bytes:
    body = "%PDF-1.4\n"
    cross_references = f"xref\n0 {len(objects) + 1}\n0000000000 65535 f \n"
    for number, content in enumerate(objects, start=1):
        cross_references += f"{len(body):010} 00000 n \n"
        body += f"{number} 0 obj\n{content}\nendobj\n"
    trailer = f"trailer\n<< /Size {len(objects) + 1} /Root 1 0 R >>\nstartxref\n{len(body)}\n%%EOF\n"
    return (body + cross_references + trailer).encode("ascii")
