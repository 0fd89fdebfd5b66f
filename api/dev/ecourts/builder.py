"""Builds invented records in the Open API's decrypted format."""

import datetime
from collections.abc import Iterable, Sequence
from typing import Any

from dev.ecourts.directory import ESTABLISHMENTS, get_court_name

DEFAULT_ESTABLISHMENT = ESTABLISHMENTS["KAMS01"]
DEFAULT_PURPOSE = "Evidence"


def build_collection(key_prefix: str, items: Iterable[object]) -> dict[str, Any] | None:
    """Return `items` as the Open API encodes a list: an object with numbered keys, or None when empty."""
    return {f"{key_prefix}{number}": item for number, item in enumerate(items, start=1)} or None


def build_open_api_record(
    cnr: str,
    *,
    hearing_dates: Sequence[datetime.date] = (),
    next_hearing: datetime.date | None = None,
    decision_date: datetime.date | None = None,
    purposes: Sequence[str] = (),
    interim_order_dates: Sequence[datetime.date] = (),
    **open_api_fields: Any,
) -> dict[str, Any]:
    """Return a record that `open_api_fields` override. A `decision_date` makes it disposed, with a final order.

    `hearing_dates` are oldest first, and `purposes[index]` is the purpose of the hearing after `hearing_dates[index]`.
    """
    establishment = ESTABLISHMENTS.get(open_api_fields.get("est_code", cnr[:6]), DEFAULT_ESTABLISHMENT)
    record = {
        "cino": cnr,
        "type_name": "O.S.",
        "reg_no": cnr[6:12].lstrip("0"),
        "reg_year": cnr[12:],
        "ci_cri": "2",
        "est_code": cnr[:6],
        "establishment_name": establishment.name,
        "state_name": establishment.district.state_name,
        "dist_name": establishment.district.name,
        "court_no": 1,
        "desgname": get_court_name(establishment, str(open_api_fields.get("court_no", 1))),
        "pet_name": "Lakshmi Devamma",
        "res_name": "Srinivas Gowda",
        "pet_adv": "",
        "res_adv": "",
        "hide_pet_name": "N",
        "hide_res_name": "N",
        "pend_disp": "D" if decision_date else "P",
        "disp_name": "Decreed" if decision_date else None,
        "purpose_name": purposes[-1] if purposes else DEFAULT_PURPOSE,
        "date_of_filing": _format_date(hearing_dates[0] - datetime.timedelta(days=7) if hearing_dates else None),
        "date_last_list": _format_date(max(hearing_dates, default=None)),
        "date_next_list": _format_date(next_hearing),
        "date_of_decision": _format_date(decision_date),
        "interimorder": _build_orders(interim_order_dates, 1, "Order"),
        "finalorder": _build_orders([decision_date] if decision_date else [], len(interim_order_dates) + 1, "Judgment"),
        **open_api_fields,
    }
    record.setdefault("historyofcasehearing", _build_history(record, hearing_dates, purposes))
    return record


def _format_date(date: datetime.date | None) -> str | None:
    return date.isoformat() if date else None


def _build_orders(dates: Sequence[datetime.date], first_number: int, title: str) -> dict[str, Any] | None:
    orders = [
        {"order_no": number, "order_date": date.isoformat(), "order_details": title}
        for number, date in enumerate(dates, start=first_number)
    ]
    return build_collection("sr_no", orders)


def _build_history(
    record: dict[str, Any], hearing_dates: Sequence[datetime.date], purposes: Sequence[str]
) -> dict[str, Any] | None:
    iso_dates = [date.isoformat() for date in hearing_dates]
    # The first row is the first listing, which has no business date.
    date_pairs = zip(["", *iso_dates], [*iso_dates, record["date_next_list"]], strict=True)
    purposes_by_index = dict(enumerate(purposes, start=1))
    rows = [
        {
            "desgname": record["desgname"],
            "business_date": business_date,
            "hearing_date": next_date,
            "purpose_of_listing": purposes_by_index.get(index, record["purpose_name"]),
        }
        for index, (business_date, next_date) in enumerate(date_pairs)
    ]
    if record["pend_disp"] == "D":
        rows[-1].update(hearing_date=None, purpose_of_listing="Disposed")
    return build_collection("sr_no", rows)
