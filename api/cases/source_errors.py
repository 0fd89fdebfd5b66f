"""The responses for failures of the court source and of portal pages."""

from collections.abc import Iterator
from contextlib import contextmanager

from config.errors import ApiError
from courts.errors import CnrMismatchError, ParseError, PortalRefusalError


class SourceFailedError(ApiError):
    def __init__(self, detail: str = "eCourts is not responding. Try again in a while.") -> None:
        super().__init__(502, "source_unavailable", detail)


class SourceNotConfiguredError(ApiError):
    def __init__(self, portal_hint: str) -> None:
        super().__init__(502, "source_not_configured", f"This server cannot reach eCourts. {portal_hint}")


@contextmanager
def translate_page_errors() -> Iterator[None]:
    """Raise 422 when a portal parser rejects a supplied page."""
    try:
        yield
    except PortalRefusalError:
        # The portal's own error page is a source failure, unlike any other ParseError.
        raise
    except CnrMismatchError as error:
        raise ApiError(422, "cnr_mismatch", "This eCourts page is for a different CNR.") from error
    except ParseError as error:
        raise ApiError(422, "page_not_recognized", "Peshi could not read this eCourts page.") from error
