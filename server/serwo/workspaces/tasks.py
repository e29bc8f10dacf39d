"""Deletes demo workspaces that nobody has used for DEMO_RETENTION."""

import logging
import shutil
from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, delete, select

from serwo.companies.models import Company
from serwo.core.clock import get_now
from serwo.core.database import open_session
from serwo.core.files import get_company_directory
from serwo.core.jobs import celery_app
from serwo.core.models import Base
from serwo.core.periodic_tasks import schedule_hourly_task

logger = logging.getLogger(__name__)

PURGE_TASK_NAME = "workspaces.purge_inactive_demos"
DEMO_RETENTION = timedelta(days=30)


def select_inactive_demo_ids() -> Select[UUID]:
    """In a demo, a sign-in and each refresh of an access token update `last_active_at`."""
    return select(Company.id).where(
        Company.is_demo, Company.last_active_at < get_now() - DEMO_RETENTION
    )


def purge_demo(company_id: UUID) -> None:
    """Delete the rows and files of `company_id` if, under a lock, it is an inactive demo."""
    with open_session() as session:
        statement = select_inactive_demo_ids().where(Company.id == company_id).with_for_update()
        if session.scalar(statement) is None:
            return
        for table in reversed(Base.metadata.sorted_tables):
            if "company_id" in table.columns:
                session.execute(delete(table).where(table.columns.company_id == company_id))
        session.execute(delete(Company).filter_by(id=company_id))
        # Before the commit: after a failure the company remains, and the next run finds it again.
        with suppress(FileNotFoundError):
            shutil.rmtree(get_company_directory(company_id))


@celery_app.task(name=PURGE_TASK_NAME)
def purge_inactive_demos() -> None:
    with open_session() as session:
        company_ids = session.scalars(select_inactive_demo_ids()).all()
    for company_id in company_ids:
        try:
            purge_demo(company_id)
        except Exception:
            logger.exception("The purge of demo workspace %s failed.", company_id)


schedule_hourly_task(PURGE_TASK_NAME, minute=20)
