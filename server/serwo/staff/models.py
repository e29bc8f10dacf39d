from datetime import datetime
from enum import StrEnum

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from serwo.core.models import Base


class CodePurpose(StrEnum):
    INVITATION = "invitation"
    PASSWORD_RESET = "password_reset"


class AccountCode(Base):
    """A single-use code and the delivery state of its e-mail. The code itself is not stored.

    The row names its account as it was typed, and only the worker looks the user up. A request
    therefore does the same work, in the same time, whether or not the account exists.
    """

    __tablename__ = "account_codes"
    __table_args__ = (UniqueConstraint("workspace_code", "email", "purpose"),)

    workspace_code: Mapped[str]
    email: Mapped[str]
    purpose: Mapped[CodePurpose]
    expires_at: Mapped[datetime]
    attempt_count: Mapped[int]
    send_count: Mapped[int]
    # Null once there is nothing left to send.
    next_send_at: Mapped[datetime | None]
