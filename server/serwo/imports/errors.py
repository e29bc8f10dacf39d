from collections.abc import Mapping
from typing import Any

from serwo.core.errors import DomainError, PayloadTooLargeError


class ImportFileError(DomainError):
    """Refuses the whole file. Like every 422, it names the invalid request field."""

    status_code = 422

    def __init__(self, code: str, message: str, details: Mapping[str, Any] | None = None) -> None:
        fields = [{"path": "file", "code": code}]
        super().__init__(code, message, {"fields": fields, **(details or {})})


class ImportLimitError(PayloadTooLargeError):
    def __init__(self, code: str, *, limit: int, unit: str) -> None:
        super().__init__(code, f"The file exceeds the limit of {limit} {unit}.", {"limit": limit})


class InvalidCellError(Exception):
    """Refuses the row that holds the cell."""

    def __init__(self, code: str) -> None:
        super().__init__(code)
        self.code = code
