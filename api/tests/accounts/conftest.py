import re
from smtplib import SMTPServerDisconnected
from unittest import mock

import pytest


@pytest.fixture
def request_code(anonymous_client, mailoutbox):
    def request_emailed_code(email="meera@example.com"):
        assert anonymous_client.post("/auth/code", {"email": email}).status_code == 204
        return re.search(r"\d{6}", mailoutbox[-1].body).group()

    return request_emailed_code


@pytest.fixture
def smtp_outage():
    return mock.patch("django.core.mail.backends.locmem.EmailBackend.send_messages", side_effect=SMTPServerDisconnected)
