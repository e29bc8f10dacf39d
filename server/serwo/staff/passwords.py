"""Every way to replace a user's password."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from serwo.auth.actor import Actor
from serwo.auth.models import RefreshToken, User
from serwo.auth.passwords import hash_password, verify_password
from serwo.core.config import get_settings
from serwo.core.errors import ConflictError, InvalidFieldsError
from serwo.core.rate_limits import enforce_rate_limit
from serwo.core.records import get_record
from serwo.staff.accounts import get_account, reset_login_limit
from serwo.staff.codes import revoke_codes
from serwo.staff.schemas import PasswordChange


def replace_password(
    session: Session, *, user: User, password: str, kept_refresh_token_id: UUID | None = None
) -> None:
    """Also ends a lockout, and revokes codes and every sign-in except `kept_refresh_token_id`."""
    password_hash = hash_password(password)
    account = get_account(session, user)
    revoke_codes(session, account=account)
    reset_login_limit(account)
    user.password_hash, user.is_invited = password_hash, False
    session.flush()  # Waits for concurrent sign-ins, so the next statement sees their tokens.
    session.execute(
        delete(RefreshToken).where(
            RefreshToken.user_id == user.id, RefreshToken.id != kept_refresh_token_id
        )
    )


def change_own_password(session: Session, *, actor: Actor, request: PasswordChange) -> None:
    """The owner of a demo has no password yet, and so sends no current one."""
    enforce_rate_limit(get_settings().login_rate_limit, "password-change", str(actor.user_id))
    user = get_record(session, User, actor.user_id)
    if user.password_hash and not verify_password(
        request.current_password or "", user.password_hash
    ):
        raise InvalidFieldsError({"currentPassword": "incorrect_password"})
    replace_password(
        session,
        user=user,
        password=request.new_password,
        kept_refresh_token_id=actor.refresh_token_id,
    )


def set_user_password(session: Session, *, actor: Actor, user_id: UUID, password: str) -> None:
    if user_id == actor.user_id:
        raise ConflictError(
            "current_password_required", "Change your own password with POST /profile/password."
        )
    replace_password(session, user=get_record(session, User, user_id), password=password)
