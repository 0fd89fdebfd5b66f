import logging

import pytest

from config.log_formatters import RedactingFormatter


@pytest.mark.parametrize(
    ("message", "expected"),
    [
        ("Not Found: /s/Zk3-x_9Qw", "Not Found: /s/[redacted]"),
        ("Bearer eyJhbGc.eyJqdGk.c2ln-_", "Bearer [redacted]"),
        ("url 'http://sms.example.com/send?password=a&text=b'", "url 'http://sms.example.com/send?[redacted]'"),
        ("to=919000000001 or 90000 00002", "to=[redacted] or [redacted]"),
        ("550 <geetha.m@example.com>: unknown", "550 <[redacted]@example.com>: unknown"),
        ("null value\nDETAIL:  Failing row contains (a note\n\nin two parts).", "null value\nDETAIL:[redacted]"),
        (
            r"IntegrityError('null value\nDETAIL:  Failing row (a note)')",
            r"IntegrityError('null value\nDETAIL:[redacted]",
        ),
        ("cnr=KAMS019004482022 size_bytes=27262976", "cnr=KAMS019004482022 size_bytes=27262976"),
    ],
)
def test_redacts_sensitive_values(message, expected):
    assert RedactingFormatter().format(logging.makeLogRecord({"msg": message})) == expected
