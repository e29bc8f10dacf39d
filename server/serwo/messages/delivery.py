"""One delivery attempt of a queued message, and the retry policy."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from serwo.companies.service import get_company
from serwo.core.clock import get_now
from serwo.messages.errors import DeliveryError
from serwo.messages.models import Message, MessageChannel, MessageFailureCode, MessageStatus
from serwo.messages.transports import submit_email, submit_sms

logger = logging.getLogger(__name__)

DELIVERY_TASK_NAME = "messages.deliver_message"
# The last delay repeats.
RETRY_DELAYS_SECONDS = (15, 30, 60, 120, 300)
RECIPIENT_RETRY_PERIOD = timedelta(days=3)


def mark_sent(message: Message) -> None:
    message.status = MessageStatus.SENT
    message.sent_at = get_now()
    message.next_attempt_at = None
    message.failure_code = None


def is_retryable(message: Message) -> bool:
    """An outage is retried until it ends; a deferred recipient for RECIPIENT_RETRY_PERIOD."""
    if message.failure_code is MessageFailureCode.RECIPIENT_UNAVAILABLE:
        return get_now() < message.queued_at + RECIPIENT_RETRY_PERIOD
    return message.failure_code is MessageFailureCode.PROVIDER_UNAVAILABLE


def record_failure(message: Message, failure_code: MessageFailureCode) -> None:
    message.failure_code = failure_code
    if is_retryable(message):
        delay_index = min(message.attempt_count, len(RETRY_DELAYS_SECONDS)) - 1
        message.next_attempt_at = get_now() + timedelta(seconds=RETRY_DELAYS_SECONDS[delay_index])
    else:
        message.status = MessageStatus.FAILED
        message.next_attempt_at = None


def attempt_delivery(session: Session, *, message_id: UUID) -> None:
    """Submit `message_id` if an attempt is due.

    The row stays locked until the result is committed, so a duplicate task either skips the
    locked row or finds that no attempt is due.
    """
    message = session.scalar(
        select(Message)
        .where(Message.id == message_id, Message.next_attempt_at <= get_now())
        .with_for_update(key_share=True, skip_locked=True)
    )
    if message is None:
        return
    company = get_company(session)
    message.attempt_count += 1
    try:
        if message.channel is MessageChannel.EMAIL:
            message.provider_id = submit_email(message, company)
        else:
            submit_sms(message)
    except DeliveryError as error:
        logger.warning("Delivery of message %s failed with %s", message.id, error, exc_info=error)
        record_failure(message, error.failure_code)
    except Exception:
        logger.exception("Delivery of message %s raised an unexpected error.", message.id)
        record_failure(message, MessageFailureCode.INTERNAL_ERROR)
    else:
        mark_sent(message)
