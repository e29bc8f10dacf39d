"""Maps every exception that ends a request to `{code, message, details}`."""

import logging
from collections.abc import Iterable, Mapping, Sequence
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from psycopg.errors import NumericValueOutOfRange
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from serwo.core.errors import (
    ConflictError,
    DomainError,
    InternalError,
    InvalidFieldsError,
    ServiceUnavailableError,
)
from serwo.core.logs import request_id_context
from serwo.core.middleware import REQUEST_ID_HEADER
from serwo.core.schemas import ApiModel

logger = logging.getLogger(__name__)

# Pydantic's error types, reduced to the codes that a form can explain.
FIELD_CODES = {
    "missing": "required",
    "string_too_short": "too_short",
    "too_short": "too_short",
    "string_too_long": "too_long",
    "too_long": "too_long",
    "greater_than": "too_small",
    "greater_than_equal": "too_small",
    "less_than": "too_large",
    "less_than_equal": "too_large",
    "decimal_max_places": "too_many_decimals",
    "extra_forbidden": "unknown_field",
}
# The name of this status differs between Python versions.
HTTP_ERROR_CODES = {413: "payload_too_large"}
# A lost connection, a deadlock or an exhausted pool: the same request can succeed later.
TRANSIENT_DATABASE_ERRORS = (exc.OperationalError, exc.TimeoutError)


class Refusal(ApiModel):
    code: str
    message: str
    details: dict[str, Any]


def get_field_code(error: Mapping[str, Any]) -> str:
    if error["type"] == "field_error":
        return str(error["ctx"]["code"])
    return FIELD_CODES.get(error["type"], "invalid")


def format_field_path(location: Sequence[str | int]) -> str:
    return ".".join(str(segment) for segment in location)


def convert_validation_errors(errors: Iterable[Mapping[str, Any]]) -> InvalidFieldsError:
    return InvalidFieldsError(
        {format_field_path(error["loc"]): get_field_code(error) for error in errors}
    )


def convert_numeric_overflow(error: Exception) -> DomainError | None:
    if isinstance(error, exc.DataError) and isinstance(error.orig, NumericValueOutOfRange):
        message = "A calculated amount exceeds the precision of its column."
        return ConflictError("amount_too_large", message)
    return None


def build_refusal_response(status_code: int, error: DomainError) -> Response:
    content = Refusal.model_validate(error).model_dump_json()
    return Response(content, status_code, media_type="application/json")


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(_request: Request, error: DomainError) -> Response:
        return build_refusal_response(error.status_code, error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
        # The first segment of `loc` is the request part: body, query or path.
        errors = [{**item, "loc": item["loc"][1:]} for item in error.errors()]
        return build_refusal_response(422, convert_validation_errors(errors))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> Response:
        code = HTTP_ERROR_CODES.get(error.status_code, HTTPStatus(error.status_code).name.lower())
        response = build_refusal_response(error.status_code, DomainError(code, error.detail))
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(exc.DataError)
    async def handle_data_error(_request: Request, error: exc.DataError) -> Response:
        if refusal := convert_numeric_overflow(error):
            return build_refusal_response(refusal.status_code, refusal)
        raise error

    async def handle_database_outage(_request: Request, error: Exception) -> Response:
        logger.error("Database operation failed.", exc_info=error)
        message = "The database is unavailable. Retry the request."
        return build_refusal_response(503, ServiceUnavailableError("service_unavailable", message))

    for error_type in TRANSIENT_DATABASE_ERRORS:
        app.add_exception_handler(error_type, handle_database_outage)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> Response:
        # Starlette calls this handler outside `RequestLogMiddleware`.
        response = build_refusal_response(500, InternalError())
        response.headers[REQUEST_ID_HEADER] = request_id_context.get() or ""
        return response
