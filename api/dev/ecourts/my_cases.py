"""The stored records as the official app would export them."""

import json

from dev.ecourts.models import FakeCourtRecord

HEADER_KEYS = ["cino", "type_name", "reg_no", "reg_year", "establishment_name", "state_name"]
PROGRESS_KEYS = ["date_next_list", "date_last_list", "date_of_decision", "purpose_name", "disp_name"]
RECORD_KEYS_BY_EXPORT_KEY = {
    **{key: key for key in HEADER_KEYS + PROGRESS_KEYS},
    "petparty_name": "pet_name",
    "resparty_name": "res_name",
    "court_no_desg_name": "desgname",
    "district_name": "dist_name",
}


def build_my_cases_entries() -> list[str]:
    return [
        json.dumps({export_key: record.get(record_key) for export_key, record_key in RECORD_KEYS_BY_EXPORT_KEY.items()})
        for record in FakeCourtRecord.objects.exclude(record={}).values_list("record", flat=True)
    ]
