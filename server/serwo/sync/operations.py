"""Runs a queued mutation through the endpoint function of its route, so both share every rule."""

from collections.abc import Callable
from datetime import datetime
from functools import cache
from typing import Any, get_type_hints
from uuid import UUID

from pydantic import ValidationError
from pydantic.alias_generators import to_camel
from sqlalchemy.orm import Session

from serwo.auth.actor import Actor
from serwo.core.error_handlers import convert_validation_errors
from serwo.core.errors import InvalidFieldsError
from serwo.customers import router as customers
from serwo.devices import router as devices
from serwo.notes import router as notes
from serwo.orders import router as orders
from serwo.sync.schemas import Mutation

Endpoint = Callable[..., object]

# An endpoint listed here checks permissions in its service, because a direct call skips the
# route's `dependencies`. Its parameters are `session`, `actor`, `occurred_at`, the body as
# `request`, and UUID path ids.
QUEUEABLE_ENDPOINTS: list[Endpoint] = [
    customers.create_customer,
    customers.update_customer,
    devices.create_device,
    devices.update_device,
    devices.create_counter_reading,
    notes.create_note,
    orders.create_order,
    orders.update_order,
    orders.change_order_status,
    orders.create_order_line,
    orders.update_order_line,
    orders.delete_order_line,
    orders.create_order_signature,
    orders.delete_order_photo,
    orders.update_order_checklist,
    orders.answer_order_estimate,
    orders.return_order_unrepaired,
]
ENDPOINTS_BY_TYPE = {endpoint.__name__: endpoint for endpoint in QUEUEABLE_ENDPOINTS}


@cache
def get_parameter_types(endpoint: Endpoint) -> dict[str, Any]:
    return {name: hint for name, hint in get_type_hints(endpoint).items() if name != "return"}


def parse_path_id(payload: dict[str, Any], field_name: str) -> UUID:
    try:
        return UUID(str(payload.get(field_name)))
    except ValueError:
        raise InvalidFieldsError({field_name: "invalid"}) from None


def run_mutation(
    session: Session, *, actor: Actor, mutation: Mutation, occurred_at: datetime
) -> None:
    endpoint = ENDPOINTS_BY_TYPE.get(mutation.type)
    if endpoint is None:
        raise InvalidFieldsError({"type": "invalid"})

    parameter_types = get_parameter_types(endpoint)
    context = {"session": session, "actor": actor, "occurred_at": occurred_at}
    arguments = {name: value for name, value in context.items() if name in parameter_types}
    body = dict(mutation.payload)
    for name, parameter_type in parameter_types.items():
        if parameter_type is UUID:
            arguments[name] = parse_path_id(body, to_camel(name))
            del body[to_camel(name)]
    if request_model := parameter_types.get("request"):
        try:
            arguments["request"] = request_model.model_validate(body)
        except ValidationError as error:
            raise convert_validation_errors(error.errors()) from None
    endpoint(**arguments)
