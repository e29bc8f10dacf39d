from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select, true
from sqlalchemy.orm import Session

from serwo.auth.actor import Actor
from serwo.auth.models import Role
from serwo.companies.service import get_company
from serwo.core.config import get_settings
from serwo.core.joined_search import JoinedSearch
from serwo.core.list_filters import build_list_filter
from serwo.core.pagination import Page, fetch_item, fetch_items, fetch_page, get_item_columns
from serwo.core.records import find_created_record, get_record
from serwo.core.search_sources import SearchSource
from serwo.customers.models import Customer
from serwo.messages.models import Message, MessageChannel, MessageKind
from serwo.messages.outbox import (
    MessageDraft,
    count_remaining_messages,
    is_channel_available,
    queue_message,
)
from serwo.messages.schemas import (
    MessageChannelsResponse,
    MessageCreate,
    MessageQuery,
    MessageResponse,
)
from serwo.messages.sms_encoding import MAX_SMS_PART_COUNT

SELECT_MESSAGES = select(
    *get_item_columns(Message, MessageResponse), Customer.name.label("customer_name")
).join_from(Message, Customer)
MESSAGE_SEARCH = JoinedSearch(
    SearchSource(Message.customer_id, select(Customer.id), Customer.search_text),
    SearchSource(Message.id, select(Message.id), Message.search_text),
    splits_words=True,
)
CONDITIONS_BY_FIELD = {
    name: getattr(Message, name) == bindparam(name)
    for name in ("customer_id", "order_id", "invoice_id", "kind", "channel", "status")
}
IS_GENERAL = Message.kind == MessageKind.GENERAL


def match_readable_messages(role: Role) -> ColumnElement[bool]:
    return IS_GENERAL if role is Role.TECHNICIAN else true()


def list_messages(session: Session, *, actor: Actor, query: MessageQuery) -> Page[MessageResponse]:
    list_filter = build_list_filter(session, query, CONDITIONS_BY_FIELD, MESSAGE_SEARCH)
    return fetch_page(
        session,
        SELECT_MESSAGES,
        match_readable_messages(actor.role),
        *list_filter.conditions,
        parameters=list_filter.parameters,
        item_model=MessageResponse,
        query=query,
        sort_key=(Message.created_at, Message.id),
        descending=True,
    )


def get_messages(
    session: Session, *, actor: Actor, message_ids: Sequence[UUID]
) -> list[MessageResponse]:
    statement = SELECT_MESSAGES.where(
        Message.id.in_(message_ids), match_readable_messages(actor.role)
    )
    return fetch_items(session, statement.order_by(Customer.name, Message.id), MessageResponse)


def get_message(session: Session, *, actor: Actor, message_id: UUID) -> MessageResponse:
    statement = SELECT_MESSAGES.where(match_readable_messages(actor.role))
    return fetch_item(session, statement, MessageResponse, model=Message, record_id=message_id)


def create_message(session: Session, *, actor: Actor, request: MessageCreate) -> Message:
    if message := find_created_record(session, Message, request):
        return message
    draft = MessageDraft(
        customer=get_record(session, Customer, request.customer_id),
        **request.get_fields(exclude={"customer_id"}),
    )
    return queue_message(session, actor=actor, draft=draft)


def get_message_channels(session: Session) -> MessageChannelsResponse:
    company = get_company(session)
    return MessageChannelsResponse(
        available_channels=[
            channel for channel in MessageChannel if is_channel_available(company, channel)
        ],
        is_simulated=company.is_demo,
        daily_limit=get_settings().daily_message_limit,
        remaining_count=count_remaining_messages(session),
        max_sms_part_count=MAX_SMS_PART_COUNT,
    )
