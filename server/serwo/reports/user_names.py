from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from serwo.auth.models import User


def get_user_names(session: Session) -> dict[UUID, str]:
    """Return the names of all users, disabled ones too, in alphabetical order."""
    return dict(session.execute(select(User.id, User.name).order_by(User.name, User.id)).all())
