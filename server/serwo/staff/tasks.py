"""Delivers account e-mails, and deletes expired codes and refresh tokens."""

from datetime import timedelta
from email.message import EmailMessage
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, select, update
from sqlalchemy.orm import Session

from serwo.auth.models import RefreshToken
from serwo.companies.models import Company
from serwo.core.clock import get_now
from serwo.core.database import open_session
from serwo.core.jobs import celery_app, enqueue_job
from serwo.core.mail import send_email
from serwo.core.periodic_tasks import schedule_hourly_task, schedule_task
from serwo.staff.accounts import Account, find_user
from serwo.staff.codes import SEND_EMAIL_TASK_NAME
from serwo.staff.emails import build_account_email
from serwo.staff.models import AccountCode

ENQUEUE_TASK_NAME = "staff.enqueue_due_account_emails"
DELETE_TASK_NAME = "staff.delete_expired_credentials"


def match_due_email() -> ColumnElement[bool]:
    return and_(AccountCode.next_send_at <= get_now(), AccountCode.expires_at > get_now())


def list_due_code_ids(session: Session) -> list[UUID]:
    return list(session.scalars(select(AccountCode.id).where(match_due_email())))


def claim_email(session: Session, *, code_id: UUID) -> EmailMessage | None:
    """Return the e-mail of `code_id` if it is due, and schedule its retry with a backoff."""
    account_code = session.scalar(
        select(AccountCode).where(AccountCode.id == code_id, match_due_email()).with_for_update()
    )
    if account_code is None:
        return None

    user = find_user(session, Account(account_code.workspace_code, account_code.email))
    company = session.get_one(Company, user.company_id) if user and user.active else None
    if company is None or company.is_demo:
        account_code.next_send_at = None
        return None
    account_code.send_count += 1
    account_code.next_send_at = get_now() + timedelta(minutes=2**account_code.send_count)
    return build_account_email(account_code, company_name=company.name)


@celery_app.task(name=SEND_EMAIL_TASK_NAME)
def send_account_email(_company_id: UUID, code_id: UUID) -> None:
    """Holds no lock during delivery: a request that waited for it would reveal the account."""
    with open_session() as session:
        email = claim_email(session, code_id=code_id)
    if email is None:
        return
    send_email(email)
    with open_session() as session:
        session.execute(update(AccountCode).filter_by(id=code_id).values(next_send_at=None))


@celery_app.task(name=ENQUEUE_TASK_NAME)
def enqueue_due_account_emails() -> None:
    with open_session() as session:
        for code_id in list_due_code_ids(session):
            enqueue_job(session, SEND_EMAIL_TASK_NAME, code_id)


@celery_app.task(name=DELETE_TASK_NAME)
def delete_expired_credentials() -> None:
    with open_session() as session:
        for model in (AccountCode, RefreshToken):
            statement = delete(model).where(model.expires_at <= get_now())
            session.execute(statement.execution_options(all_companies=True))


schedule_task(ENQUEUE_TASK_NAME, interval_seconds=60)
schedule_hourly_task(DELETE_TASK_NAME, minute=10)
