"""A workspace's message templates: the defaults, and the owner's edits."""

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from serwo.auth.actor import Actor
from serwo.core.errors import InvalidFieldsError
from serwo.core.events import record_change
from serwo.core.records import acquire_transaction_lock, add_record
from serwo.core.tenancy import get_company_id
from serwo.messages.models import MessageKind, MessageTemplate, MessageTemplateKey
from serwo.messages.placeholders import find_placeholders
from serwo.messages.schemas import MessageTemplateResponse, MessageTemplateUpdate
from serwo.messages.template_definitions import TEMPLATE_DEFINITIONS


def build_template_response(
    key: MessageTemplateKey, custom_template: MessageTemplate | None
) -> MessageTemplateResponse:
    definition = TEMPLATE_DEFINITIONS[key]
    template = custom_template or definition
    return MessageTemplateResponse(
        key=key,
        kind=definition.kind,
        subject=template.subject,
        body=template.body,
        placeholders=list(definition.placeholders),
        required_placeholders=list(definition.required_placeholders),
        is_customized=custom_template is not None,
    )


def list_templates(session: Session, *, actor: Actor) -> list[MessageTemplateResponse]:
    custom_templates = {row.key: row for row in session.scalars(select(MessageTemplate))}
    return [
        build_template_response(key, custom_templates.get(key))
        for key, definition in TEMPLATE_DEFINITIONS.items()
        if definition.kind is MessageKind.GENERAL or not actor.is_technician
    ]


def get_template(session: Session, *, key: MessageTemplateKey) -> MessageTemplateResponse:
    custom_template = session.scalar(select(MessageTemplate).where(MessageTemplate.key == key))
    return build_template_response(key, custom_template)


def validate_placeholders(key: MessageTemplateKey, request: MessageTemplateUpdate) -> None:
    definition = TEMPLATE_DEFINITIONS[key]
    field_codes = {
        field_name: "unknown_placeholder"
        for field_name, text in request.get_fields().items()
        if not find_placeholders(text).issubset(definition.placeholders)
    }
    if not find_placeholders(request.body).issuperset(definition.required_placeholders):
        field_codes.setdefault("body", "missing_placeholder")
    if field_codes:
        raise InvalidFieldsError(field_codes)


def reset_template(session: Session, *, key: MessageTemplateKey) -> None:
    acquire_transaction_lock(session, f"message-templates:{get_company_id(session)}")
    session.execute(delete(MessageTemplate).where(MessageTemplate.key == key))
    record_change(session, "messageTemplate")


def update_template(
    session: Session, *, key: MessageTemplateKey, request: MessageTemplateUpdate
) -> None:
    validate_placeholders(key, request)
    reset_template(session, key=key)
    add_record(session, MessageTemplate(key=key, **request.get_fields()))
