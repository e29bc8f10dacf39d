"""Base classes of request and response models."""

from typing import Any
from uuid import UUID, uuid4

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

# The default of a PATCH field that may be left out but may not be null.
OMITTED: Any = Field(default_factory=lambda: None)
# The default of a response field that some roles may not read. Set to None, it is left out.
RESTRICTED: Any = Field(default=None, exclude_if=lambda value: value is None)


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )


class RequestModel(ApiModel):
    """Refuses unknown fields, so that a misspelled name cannot drop a value."""

    model_config = ConfigDict(extra="forbid", from_attributes=False)

    def get_sent_fields(self) -> dict[str, Any]:
        """Return the fields present in the request, by attribute name."""
        return {name: getattr(self, name) for name in self.model_fields_set}

    def get_fields(self, *, exclude: frozenset[str] | set[str] = frozenset()) -> dict[str, Any]:
        """Return all fields except `exclude`, defaults included, by attribute name."""
        return {name: value for name, value in self if name not in exclude}


class CreateRequest(RequestModel):
    """A create whose client-generated `id` makes a retry safe."""

    id: UUID = Field(default_factory=uuid4)
