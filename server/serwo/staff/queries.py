from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from serwo.auth.actor import Actor
from serwo.auth.models import Role, User
from serwo.core.pagination import (
    Page,
    PageQuery,
    fetch_item,
    fetch_page,
    get_item_columns,
)
from serwo.core.search import match_search_text
from serwo.staff.schemas import UserResponse
from serwo.stock.models import Warehouse

PRIVATE_FIELDS = ("email", "commission_pct", "has_password")

SELECT_USERS = select(
    *get_item_columns(User, UserResponse),
    User.password_hash.is_not(None).label("has_password"),
    Warehouse.id.label("van_id"),
    Warehouse.name.label("van_name"),
).outerjoin(Warehouse, Warehouse.technician_id == User.id)


def redact_user(user: UserResponse, *, actor: Actor) -> UserResponse:
    if actor.role is Role.OWNER or actor.user_id == user.id:
        return user
    return user.model_copy(update=dict.fromkeys(PRIVATE_FIELDS))


def get_user(session: Session, *, user_id: UUID) -> UserResponse:
    return fetch_item(session, SELECT_USERS, UserResponse, model=User, record_id=user_id)


def list_users(session: Session, *, actor: Actor, query: PageQuery) -> Page[UserResponse]:
    statement = SELECT_USERS
    if query.q:
        statement = statement.where(match_search_text(func.fold_search_text(User.name), query.q))
    page = fetch_page(
        session, statement, item_model=UserResponse, query=query, sort_key=(User.name, User.id)
    )
    page.items = [redact_user(user, actor=actor) for user in page.items]
    return page
