from rest_framework.exceptions import APIException


class ApiError(APIException):
    """An error response. The app branches on `code` and may show `detail` to the user."""

    def __init__(self, status_code: int, code: str, detail: str) -> None:
        super().__init__(detail, code)
        self.status_code = status_code
