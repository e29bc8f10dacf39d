"""E-mailed codes that let a user set their password: invitations and password resets."""

import hmac
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, and_, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from serwo.core.clock import get_now
from serwo.core.config import get_settings
from serwo.core.errors import ConflictError
from serwo.core.jobs import enqueue_job
from serwo.core.mail import is_mail_configured
from serwo.staff.accounts import Account
from serwo.staff.models import AccountCode, CodePurpose

SEND_EMAIL_TASK_NAME = "staff.send_account_email"
CODE_DIGIT_COUNT = 8
MAX_ATTEMPT_COUNT = 5
CODE_LIFETIMES = {
    CodePurpose.INVITATION: timedelta(days=7),
    CodePurpose.PASSWORD_RESET: timedelta(minutes=30),
}


def derive_code(code_id: UUID) -> str:
    """The code depends on SECRET_KEY, so a copy of the database or of Redis does not reveal it."""
    key = get_settings().secret_key.get_secret_value().encode()
    digest = hmac.digest(key, f"account-code:{code_id}".encode(), "sha256")
    return str(int.from_bytes(digest) % 10**CODE_DIGIT_COUNT).zfill(CODE_DIGIT_COUNT)


def match_account(account: Account) -> ColumnElement[bool]:
    return and_(
        AccountCode.workspace_code == account.workspace_code, AccountCode.email == account.email
    )


def issue_code(session: Session, *, account: Account, purpose: CodePurpose) -> None:
    """Replace the account's code for `purpose`, and e-mail the new one after the commit."""
    if not is_mail_configured():
        raise ConflictError("email_not_configured", "SMTP_HOST or SMTP_SENDER_ADDRESS is not set.")
    code_id, now = uuid4(), get_now()
    values = {
        "id": code_id,
        "created_at": now,
        "expires_at": now + CODE_LIFETIMES[purpose],
        "attempt_count": 0,
        "send_count": 0,
        "next_send_at": now,
    }
    key = {"workspace_code": account.workspace_code, "email": account.email, "purpose": purpose}
    session.execute(
        insert(AccountCode)
        .values(**key, **values)
        .on_conflict_do_update(index_elements=list(key), set_=values)
    )
    enqueue_job(session, SEND_EMAIL_TASK_NAME, code_id)


def attempt_code(session: Session, *, account: Account, code: str) -> bool:
    """Count one attempt against the account's codes, lock them, and compare each with `code`."""
    code_ids = session.scalars(
        update(AccountCode)
        .where(
            match_account(account),
            AccountCode.expires_at > get_now(),
            AccountCode.attempt_count < MAX_ATTEMPT_COUNT,
        )
        .values(attempt_count=AccountCode.attempt_count + 1)
        .returning(AccountCode.id)
    ).all()
    digits = "".join(code.split()).encode()
    return any(hmac.compare_digest(derive_code(code_id).encode(), digits) for code_id in code_ids)


def revoke_codes(session: Session, *, account: Account) -> None:
    session.execute(delete(AccountCode).where(match_account(account)))
