"""Refusals. Services raise them, and `error_handlers` turns them into responses."""

from collections.abc import Mapping
from typing import Any


class DomainError(Exception):
    """`code` is a stable name that the app translates. `details` has camelCase keys."""

    status_code = 400

    def __init__(self, code: str, message: str, details: Mapping[str, Any] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = dict(details or {})


class UnauthorizedError(DomainError):
    status_code = 401


class ForbiddenError(DomainError):
    status_code = 403


class NotFoundError(DomainError):
    status_code = 404

    def __init__(self, entity_name: str, record_id: object) -> None:
        super().__init__("not_found", f"{entity_name} {record_id} does not exist.")


class ConflictError(DomainError):
    status_code = 409


class PayloadTooLargeError(DomainError):
    status_code = 413


class InvalidFieldsError(DomainError):
    """`field_codes` maps a dotted camelCase path, such as `lines.0.qty`, to an error code."""

    status_code = 422

    def __init__(self, field_codes: Mapping[str, str]) -> None:
        summary = ", ".join(f"{path} ({code})" for path, code in field_codes.items())
        fields = [{"path": path, "code": code} for path, code in field_codes.items()]
        super().__init__("validation_failed", f"Invalid fields: {summary}.", {"fields": fields})


class RateLimitError(DomainError):
    status_code = 429


class InternalError(DomainError):
    status_code = 500

    def __init__(self) -> None:
        super().__init__("internal_error", "Internal server error.")


class ServiceUnavailableError(DomainError):
    status_code = 503
