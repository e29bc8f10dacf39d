from uuid import UUID

from sqlalchemy import select

from serwo.core.clock import get_now
from serwo.core.database import open_session
from serwo.core.jobs import celery_app
from serwo.core.periodic_tasks import enqueue_records, schedule_task
from serwo.messages.delivery import DELIVERY_TASK_NAME, attempt_delivery
from serwo.messages.models import Message

ENQUEUE_TASK_NAME = "messages.enqueue_due_messages"
ENQUEUE_INTERVAL_SECONDS = 15
ENQUEUE_BATCH_SIZE = 500


@celery_app.task(name=DELIVERY_TASK_NAME)
def deliver_message(company_id: UUID, message_id: UUID) -> None:
    with open_session(company_id) as session:
        attempt_delivery(session, message_id=message_id)


@celery_app.task(name=ENQUEUE_TASK_NAME)
def enqueue_due_messages() -> None:
    """Enqueue the retries that are due, and the messages whose task was lost."""
    statement = (
        select(Message.company_id, Message.id)
        .where(Message.next_attempt_at <= get_now())
        .order_by(Message.next_attempt_at)
        .limit(ENQUEUE_BATCH_SIZE)
    )
    enqueue_records(DELIVERY_TASK_NAME, statement, expiry_seconds=ENQUEUE_INTERVAL_SECONDS)


schedule_task(ENQUEUE_TASK_NAME, interval_seconds=ENQUEUE_INTERVAL_SECONDS)
