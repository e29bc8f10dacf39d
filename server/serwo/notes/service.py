from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from serwo.auth.actor import Actor, require_role
from serwo.auth.models import Role
from serwo.core.errors import InvalidFieldsError
from serwo.core.pagination import Page, fetch_page, get_item_columns
from serwo.core.records import add_record, find_created_record, get_record, update_record
from serwo.core.search import match_search_text
from serwo.customers.models import Customer
from serwo.notes.models import Note
from serwo.notes.schemas import NoteCreate, NoteQuery, NoteResponse, NoteUpdate
from serwo.orders.access import lock_editable_order

SELECT_NOTES = select(*get_item_columns(Note, NoteResponse))


def list_notes(session: Session, *, query: NoteQuery) -> Page[NoteResponse]:
    statement = SELECT_NOTES
    if query.customer_id:
        statement = statement.where(Note.customer_id == query.customer_id)
    if query.order_id:
        statement = statement.where(Note.order_id == query.order_id)
    if query.q:
        statement = statement.where(match_search_text(Note.search_text, query.q))
    return fetch_page(
        session,
        statement,
        item_model=NoteResponse,
        query=query,
        sort_key=(Note.created_at, Note.id),
        descending=True,
    )


def create_note(
    session: Session, *, actor: Actor, request: NoteCreate, occurred_at: datetime
) -> Note:
    if note := find_created_record(session, Note, request):
        return note
    get_record(session, Customer, request.customer_id)
    if request.order_id:
        order = lock_editable_order(session, actor=actor, order_id=request.order_id)
        if order.customer_id != request.customer_id:
            raise InvalidFieldsError({"orderId": "order_of_other_customer"})
    note = Note(
        **request.get_fields(),
        author_id=actor.user_id,
        author_name=actor.name,
        created_at=occurred_at,
    )
    return add_record(session, note)


def update_note(session: Session, *, actor: Actor, note_id: UUID, request: NoteUpdate) -> Note:
    require_role(actor, Role.OWNER, Role.OFFICE)
    note = get_record(session, Note, note_id)
    update_record(note, request.get_sent_fields())
    return note
