import logging
import re

SENSITIVE_PATTERN = re.compile(
    r"""
    (?<=/s/)[^\s"']+                                # the token of a client link
    | eyJ[\w-]+\.[\w-]+\.[\w-]+                     # a session token
    | (?<=\S\?)[^\s"']+                             # a query string: gateway passwords, SMS text
    | (?<![\w-])(?:91-?|0)?[6-9]\d{4}[ -]?\d{5}\b   # a mobile number
    | (?<![\w.+-])[\w.+-]+(?=@[\w-]+\.)             # the local part of an email address that SMTP refused
    | (?<=^DETAIL:)(?s:.*?)(?=\n\nThe\ above\ exception|\n\nDuring\ handling|\Z)  # row values in a PostgreSQL error
    | (?<=\\nDETAIL:).*                             # the same, inside a repr()
    """,
    re.VERBOSE | re.MULTILINE,
)


class RedactingFormatter(logging.Formatter):
    """Removes the secrets and client data that libraries put in their messages and tracebacks."""

    def format(self, record: logging.LogRecord) -> str:
        return SENSITIVE_PATTERN.sub("[redacted]", super().format(record))
