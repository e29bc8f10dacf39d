from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from serwo.auth.actor import Actor
from serwo.auth.models import Role, User
from serwo.auth.passwords import hash_password
from serwo.core.errors import ConflictError, InvalidFieldsError
from serwo.core.pagination import Page, PageQuery, fetch_page, get_item_columns
from serwo.core.records import (
    acquire_transaction_lock,
    add_record,
    find_created_record,
    get_record,
    update_record,
)
from serwo.core.search import match_search_text
from serwo.core.tenancy import get_company_id
from serwo.staff.schemas import UserCreate, UserResponse, UserUpdate


def redact_user(user: UserResponse, *, actor: Actor) -> UserResponse:
    if actor.role is Role.OWNER or actor.user_id == user.id:
        return user
    return user.model_copy(update={"email": None, "commission_pct": None})


def get_user(session: Session, *, actor: Actor, user_id: UUID) -> UserResponse:
    return redact_user(UserResponse.model_validate(get_record(session, User, user_id)), actor=actor)


def list_users(session: Session, *, actor: Actor, query: PageQuery) -> Page[UserResponse]:
    statement = select(*get_item_columns(User, UserResponse))
    if query.q:
        statement = statement.where(match_search_text(func.fold_search_text(User.name), query.q))
    page = fetch_page(
        session, statement, item_model=UserResponse, query=query, sort_key=(User.name, User.id)
    )
    page.items = [redact_user(user, actor=actor) for user in page.items]
    return page


def lock_staff(session: Session) -> None:
    acquire_transaction_lock(session, f"staff:{get_company_id(session)}")


def create_user(session: Session, *, request: UserCreate) -> User:
    if user := find_created_record(session, User, request):
        return user
    lock_staff(session)
    if session.scalar(select(User.id).where(User.email == request.email)):
        raise InvalidFieldsError({"email": "already_exists"})
    password_hash = hash_password(request.password)
    return add_record(
        session, User(**request.get_fields(exclude={"password"}), password_hash=password_hash)
    )


def update_user(session: Session, *, user_id: UUID, request: UserUpdate) -> User:
    lock_staff(session)
    user = get_record(session, User, user_id)
    update_record(user, request.get_sent_fields())
    if not session.scalar(select(User.id).where(User.role == Role.OWNER, User.active).limit(1)):
        raise ConflictError("last_owner", f"User {user_id} is the last active owner.")
    return user
