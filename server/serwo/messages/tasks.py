from uuid import UUID

from sqlalchemy import select

from serwo.core.clock import get_now
from serwo.core.database import open_session
from serwo.core.jobs import celery_app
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
    """Enqueue the retries that are due, and the messages whose task Redis or a worker lost.

    The tasks expire at the next run, which enqueues them again, so a slow worker has no backlog.
    """
    with open_session() as session:
        due_messages = session.execute(
            select(Message.company_id, Message.id)
            .where(Message.next_attempt_at <= get_now())
            .order_by(Message.next_attempt_at)
            .limit(ENQUEUE_BATCH_SIZE)
            .execution_options(all_companies=True)
        ).all()
    for company_id, message_id in due_messages:
        celery_app.send_task(
            DELIVERY_TASK_NAME, (company_id, message_id), expires=ENQUEUE_INTERVAL_SECONDS
        )


celery_app.add_periodic_task(
    ENQUEUE_INTERVAL_SECONDS,
    celery_app.signature(ENQUEUE_TASK_NAME),
    name=ENQUEUE_TASK_NAME,
    expires=ENQUEUE_INTERVAL_SECONDS,
)
