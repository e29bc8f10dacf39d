"""What the service work report and the settlement read about orders."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from serwo.auth.models import User
from serwo.catalog.models import ProductKind
from serwo.core.money import ZERO
from serwo.orders.models import OrderLine


def sum_line_net(kind: ProductKind) -> ColumnElement[Decimal]:
    return func.coalesce(func.sum(OrderLine.net).filter(OrderLine.kind == kind), ZERO)


def get_user_names(session: Session) -> dict[UUID, str]:
    """Return the names of all users, disabled ones too, in alphabetical order."""
    return dict(session.execute(select(User.id, User.name).order_by(User.name, User.id)).all())
