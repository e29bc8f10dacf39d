"""Adding, inviting and editing users."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from serwo.auth.models import Role, User
from serwo.auth.passwords import hash_password
from serwo.companies.service import get_company
from serwo.core.clock import get_day_start, get_today
from serwo.core.config import get_settings
from serwo.core.errors import ConflictError, InvalidFieldsError
from serwo.core.events import record_change
from serwo.core.rate_limits import enforce_rate_limit
from serwo.core.records import (
    acquire_transaction_lock,
    add_record,
    find_created_record,
    get_record,
    update_record,
)
from serwo.core.tenancy import get_company_id
from serwo.orders.models import Order
from serwo.staff.accounts import get_account
from serwo.staff.codes import issue_code, revoke_codes
from serwo.staff.models import CodePurpose
from serwo.staff.schemas import ProfileUpdate, UserCreate, UserUpdate
from serwo.stock.warehouses import assign_van


def lock_staff(session: Session) -> None:
    acquire_transaction_lock(session, f"staff:{get_company_id(session)}")


def require_unused_email(session: Session, email: str) -> None:
    if session.scalar(select(User.id).where(User.email == email)):
        raise InvalidFieldsError({"email": "already_exists"})


def has_active_owner(session: Session) -> bool:
    """An invited owner does not count, because they may never be able to sign in."""
    statement = select(User.id).where(User.role == Role.OWNER, User.active, ~User.is_invited)
    return session.scalar(statement.limit(1)) is not None


def send_invitation(session: Session, user: User) -> None:
    if get_company(session).is_demo:
        raise ConflictError("demo_cannot_invite", "A demo sends no e-mail; set a password instead.")
    if not user.active:
        raise ConflictError("user_disabled", f"User {user.id} is disabled.")
    enforce_rate_limit(get_settings().invitation_rate_limit, "invitation", str(user.company_id))
    issue_code(session, account=get_account(session, user), purpose=CodePurpose.INVITATION)


def create_user(session: Session, *, request: UserCreate) -> User:
    if user := find_created_record(session, User, request):
        return user
    lock_staff(session)
    require_unused_email(session, request.email)
    user = User(
        **request.get_fields(exclude={"password", "van_id"}),
        password_hash=hash_password(request.password) if request.password else None,
        is_invited=request.password is None,
    )
    add_record(session, user)
    assign_van(session, user_id=user.id, warehouse_id=request.van_id)
    if user.is_invited:
        send_invitation(session, user)
    return user


def resend_invitation(session: Session, *, user_id: UUID) -> None:
    user = get_record(session, User, user_id)
    if not user.is_invited:
        raise ConflictError("user_not_invited", f"User {user_id} has no pending invitation.")
    send_invitation(session, user)


def change_email(session: Session, user: User, *, email: str) -> None:
    require_unused_email(session, email)
    revoke_codes(session, account=get_account(session, user))
    user.email = email
    if user.is_invited and user.active:
        send_invitation(session, user)


def store_previous_commission(user: User) -> None:
    """Keep the previous month's rate for its handovers that are not synced yet."""
    month_start = get_today().replace(day=1)
    if user.commission_start_date != month_start:
        user.commission_start_date = month_start
        user.previous_commission_pct = user.commission_pct


def apply_commission_to_current_month(session: Session, user: User) -> None:
    """A closed order stores its rate. Those of earlier months are settled and keep it."""
    order_ids = session.scalars(
        update(Order)
        .where(
            Order.technician_id == user.id,
            Order.closed_at >= get_day_start(get_today().replace(day=1)),
            Order.commission_pct != user.commission_pct,
        )
        .values(commission_pct=user.commission_pct)
        .returning(Order.id)
    )
    for order_id in order_ids:
        record_change(session, "order", order_id)


def update_user(session: Session, *, user_id: UUID, request: UserUpdate) -> None:
    lock_staff(session)
    user = get_record(session, User, user_id)
    values = request.get_sent_fields()
    email = values.pop("email", user.email)
    if "van_id" in values:
        assign_van(session, user_id=user_id, warehouse_id=values.pop("van_id"))
    if values.get("commission_pct", user.commission_pct) != user.commission_pct:
        store_previous_commission(user)
    update_record(user, values)
    if not has_active_owner(session):
        raise ConflictError("last_owner", f"User {user_id} is the last active owner.")
    if email != user.email:
        change_email(session, user, email=email)
    if "commission_pct" in values:
        apply_commission_to_current_month(session, user)


def update_profile(session: Session, *, user_id: UUID, request: ProfileUpdate) -> None:
    update_record(get_record(session, User, user_id), request.get_sent_fields())
