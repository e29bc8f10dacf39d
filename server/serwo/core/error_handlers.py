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

from serwo.core.errors import ConflictError, DomainError, InvalidFieldsError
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
        code = HTTPStatus(error.status_code).name.lower()
        response = build_refusal_response(error.status_code, DomainError(code, error.detail))
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(exc.DataError)
    async def handle_data_error(_request: Request, error: exc.DataError) -> Response:
        if not isinstance(error.orig, NumericValueOutOfRange):
            raise error
        message = "A calculated amount exceeds the precision of its column."
        return build_refusal_response(409, ConflictError("amount_too_large", message))

    @app.exception_handler(exc.OperationalError)
    @app.exception_handler(exc.TimeoutError)
    async def handle_database_outage(_request: Request, error: Exception) -> Response:
        logger.error("Database operation failed.", exc_info=error)
        message = "The database is unavailable. Retry the request."
        return build_refusal_response(503, DomainError("service_unavailable", message))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> Response:
        return build_refusal_response(500, DomainError("internal_error", "Internal server error."))
