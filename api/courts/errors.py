class CourtError(Exception):
    """Base class of every failure to get or parse court data."""


class CaseNotFoundError(CourtError):
    """The court answered that it has no such record."""


class InvalidCnrError(CaseNotFoundError):
    """The court rejected a CNR as malformed."""


class OrderNotUploadedError(CourtError):
    """The court has no PDF for the order."""


class CnrMismatchError(CourtError):
    """A supplied page belongs to another CNR than the requested one."""


class SourceUnavailableError(CourtError):
    """The source failed. This says nothing about whether the case exists."""


class QuotaExceededError(SourceUnavailableError):
    """The hourly quota has no call left at the requested priority."""


class ParseError(SourceUnavailableError):
    """A page or response does not have the expected structure."""


class PortalRefusalError(ParseError):
    """The page is the portal's own error page, such as a rejected CAPTCHA or an expired session."""
