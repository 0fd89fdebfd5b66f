import uuid

from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone

from tests.courts.page_files import BUSINESS_PAGE, CAUSE_LIST_PAGE, PENDING_CNR
from tests.files.transfers import PDF


def send_valid_request(client, route, path_parameters, **overrides):
    """Send a request to `route`, such as "PUT /cases/{case_id}". `overrides` replace keys of its data."""
    method, path = route.split()
    data = _build_data_by_route(path_parameters).get(route, {}) | overrides
    send_request = getattr(client, method.lower())
    return send_request(path.format_map(path_parameters), data, format="multipart" if "file" in data else "json")


def _build_data_by_route(path_parameters):
    now = timezone.now()
    pdf = SimpleUploadedFile("Order.pdf", PDF)
    return {
        "POST /auth/code": {"email": "new@example.com"},
        "POST /auth/verify": {"email": "new@example.com", "code": "000000"},
        "PUT /me/push-token": {"pushToken": "push-token"},
        "POST /notifications/acknowledge": {"ids": [1]},
        "POST /cases": {"id": path_parameters["case_id"], "cnr": PENDING_CNR},
        "POST /cases/preview": {"cnr": PENDING_CNR},
        "PUT /cases/{case_id}": {"label": "Appeal", "updatedAt": now},
        "POST /cases/{case_id}/acknowledge-date-change": {"dateChangedAt": now},
        "PUT /cases/{case_id}/business/{hearing_date}": {"pageHtml": BUSINESS_PAGE},
        "PUT /cases/{case_id}/notes/{hearing_date}": {"text": "Cross PW2", "updatedAt": now},
        "PUT /cases/{case_id}/adjournments/{hearing_date}": {
            "nextDate": "2025-06-02",
            "kind": "heard",
            "updatedAt": now,
        },
        "PUT /cases/{case_id}/clients/{client_id}": {"name": "Ravi", "mobile": "9000000002", "updatedAt": now},
        "POST /cases/{case_id}/messages": {
            "id": uuid.uuid4(),
            "clientId": path_parameters["client_id"],
            "channel": "sms",
            "expectedNextHearing": None,
        },
        "POST /cases/{case_id}/shares": {"kind": "client_link"},
        "POST /cases/{case_id}/files": {"id": uuid.uuid4(), "file": pdf},
        "POST /cases/{case_id}/judgments/{judgment_id}/file": {"file": pdf},
        "POST /imports": {"file": SimpleUploadedFile("cases.txt", PENDING_CNR.encode())},
        "POST /cause-lists": {"pageHtml": CAUSE_LIST_PAGE},
        "GET /directory/districts": {"stateCode": "29"},
        "GET /directory/complexes": {"stateCode": "29", "districtCode": "577"},
        "GET /directory/courts": {"establishmentCode": "KAMS02"},
    }
