from config.errors import ApiError


class ImportFileError(ApiError):
    """The file as a whole cannot be imported."""


class UnsupportedFileError(ImportFileError):
    def __init__(self) -> None:
        detail = "Peshi cannot read this file. Save it as .xlsx without a password, or as CSV, or paste its text."
        super().__init__(400, "file_unsupported", detail)
