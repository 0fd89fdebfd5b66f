import json
import traceback

import httpx
import pytest

from messaging.content import MessageContent
from messaging.errors import GatewayError
from messaging.sms.kannel import KannelSmsSender
from messaging.whatsapp.cloud_api import CloudApiGateway
from messaging.whatsapp.gateway import Contact


@pytest.fixture(autouse=True)
def configure_gateways(settings):
    settings.KANNEL_URL = "http://kannel.test:13013/"
    settings.KANNEL_USERNAME = "peshi"
    settings.KANNEL_PASSWORD = "secret&1"
    settings.DLT_HEADER = "PESHIA"
    settings.DLT_ENTITY_ID = "1101"
    settings.DLT_TEMPLATE_IDS = {"hearing": "1107", "status": "1108"}
    settings.WHATSAPP_API_URL = "https://whatsapp.test/v23.0"
    settings.WHATSAPP_PHONE_NUMBER_ID = "1065"
    settings.WHATSAPP_ACCESS_TOKEN = "access-token"


def build_content(advocate="Meera Rao"):
    variables = {"case_number": "P&SC 23/2025", "court": "CJM", "update": "Mon, 11 Jan 2027", "advocate": advocate}
    return MessageContent("hearing", variables)


def test_kannel_request_has_the_text_and_dlt_ids(mock_http_response):
    requests = mock_http_response(httpx.Response(202))

    KannelSmsSender().send_sms("9000000001", build_content())

    [request] = requests
    assert (request.method, request.url.path) == ("GET", "/cgi-bin/sendsms")
    assert dict(request.url.params) == {
        "username": "peshi",
        "password": "secret&1",
        "from": "PESHIA",
        "to": "919000000001",
        "text": "Your case P&SC 23/2025 before CJM is listed on Mon, 11 Jan 2027. - Adv. Meera Rao",
        "charset": "UTF-8",
        "coding": "0",
        "meta-data": "?smpp?entity_id=1101&template_id=1107",
    }


@pytest.mark.parametrize("advocate", ["मीरा राव", "Nirmala D’Souza", "Nirmala D`Souza"])
def test_kannel_uses_ucs2_outside_the_gsm_alphabet(mock_http_response, advocate):
    requests = mock_http_response(httpx.Response(202))

    KannelSmsSender().send_sms("9000000001", build_content(advocate))

    assert requests[0].url.params["coding"] == "2"


def test_kannel_rejection_is_a_gateway_error(mock_http_response):
    mock_http_response(httpx.Response(403))

    with pytest.raises(GatewayError, match="status_code=403"):
        KannelSmsSender().send_sms("9000000001", build_content())


def test_kannel_timeout_does_not_reveal_the_url(mock_http_response):
    mock_http_response(httpx.ReadTimeout("sendsms?password=secret"))

    with pytest.raises(GatewayError) as error_info:
        KannelSmsSender().send_sms("9000000001", build_content())

    assert "password=secret" not in "".join(traceback.format_exception(error_info.value))


@pytest.mark.parametrize(
    ("contact", "expected_address"),
    [
        (Contact(phone_number="919000000001", user_id="IN.123"), {"to": "919000000001"}),
        (Contact(user_id="IN.123"), {"recipient": "IN.123"}),
    ],
)
def test_cloud_api_request_addresses_the_contact(mock_http_response, contact, expected_address):
    requests = mock_http_response(httpx.Response(200))

    CloudApiGateway().send_text(contact, "Hello")

    [request] = requests
    assert (request.method, str(request.url)) == ("POST", "https://whatsapp.test/v23.0/1065/messages")
    assert request.headers["Authorization"] == "Bearer access-token"
    assert json.loads(request.content) == {
        "messaging_product": "whatsapp",
        "type": "text",
        "text": {"body": "Hello"},
        **expected_address,
    }


@pytest.mark.parametrize("result", [httpx.Response(401), httpx.ConnectError("connection refused")])
def test_cloud_api_failure_is_a_gateway_error(mock_http_response, result):
    mock_http_response(result)

    with pytest.raises(GatewayError):
        CloudApiGateway().send_text(Contact(phone_number="919000000001"), "Hello")
