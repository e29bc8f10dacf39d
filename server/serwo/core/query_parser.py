"""Reads a query string into a model, for a frequent route with many parameters.

FastAPI's `Query()` gives the same result, but inspects every field's type on each request.
"""

from typing import Any

from fastapi import Request
from fastapi.openapi.constants import REF_TEMPLATE
from pydantic import ValidationError

from serwo.core.error_handlers import convert_validation_errors
from serwo.core.schemas import ApiModel


class QueryParser:
    """A dependency for a `model` of optional fields. Its route also takes `openapi_extra`."""

    def __init__(self, model: type[ApiModel]) -> None:
        schemas = model.model_json_schema(ref_template=REF_TEMPLATE)["properties"]
        self.model = model
        self.list_names = [name for name, schema in schemas.items() if "items" in schema]
        self.openapi_extra: dict[str, Any] = {
            "parameters": [
                {"name": name, "in": "query", "required": False, "schema": schema}
                for name, schema in schemas.items()
            ]
        }

    async def __call__(self, request: Request) -> ApiModel:
        lists = {name: request.query_params.getlist(name) for name in self.list_names}
        try:
            return self.model.model_validate({**request.query_params, **lists})
        except ValidationError as error:
            raise convert_validation_errors(error.errors()) from None
