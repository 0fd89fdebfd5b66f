import io
import json

import openpyxl
from django.core.files.uploadedfile import SimpleUploadedFile

CNR = "KAMS020004482022"
OTHER_CNR = "KA140A0012072024"


def build_entry(**fields):
    return {
        "cino": CNR,
        "type_name": "O.S.",
        "reg_no": 448,
        "reg_year": 2022,
        "fil_no": "913",
        "fil_year": "2021",
        "petparty_name": "Kavitha Shetty",
        "resparty_name": "Prakash Builders",
        "court_no_desg_name": "II Addl. Senior Civil Judge",
        "date_last_list": "2025-01-06",
        "date_next_list": "2025-02-10",
        "date_of_decision": None,
        "purpose_name": "Evidence",
        "note": "",
        **fields,
    }


def build_my_cases(*entries):
    return json.dumps([json.dumps(entry) for entry in entries]).encode()


def build_workbook(**rows_by_sheet):
    workbook = openpyxl.Workbook(write_only=True)
    for title, rows in rows_by_sheet.items():
        sheet = workbook.create_sheet(title)
        for row in rows:
            sheet.append(row)
    buffer = io.BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def post_import(api_client, content, **fields):
    return api_client.post("/imports", {"file": SimpleUploadedFile("cases", content), **fields}, format="multipart")
