"""Base classes, column types and constraints for ORM models."""

import enum
from datetime import datetime
from decimal import Decimal
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import (
    DateTime,
    Enum,
    ForeignKey,
    ForeignKeyConstraint,
    MetaData,
    Numeric,
    Table,
    Text,
    UniqueConstraint,
    event,
)
from sqlalchemy.orm import DeclarativeBase, Mapped, Mapper, mapped_column

from serwo.core.clock import get_now

MoneyColumn = Annotated[Decimal, mapped_column(Numeric(22, 2))]
UnitPriceColumn = Annotated[Decimal, mapped_column(Numeric(14, 4))]
QuantityColumn = Annotated[Decimal, mapped_column(Numeric(16, 3))]
PercentColumn = Annotated[Decimal, mapped_column(Numeric(5, 2))]
# For text that a list sorts alphabetically.
SortedTextColumn = Annotated[str, mapped_column(Text(collation="pl-x-icu"))]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        enum.Enum: Enum(
            enum.Enum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }

    # A flushed change of a row publishes a live event for this entity. A child row, such as a
    # line, names its parent's entity and the attribute that holds the parent's id.
    event_entity: ClassVar[str | None] = None
    event_id_attribute: ClassVar[str] = "id"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)
    created_at: Mapped[datetime] = mapped_column(default=get_now)


class TenantModel(Base):
    """A row of one company. `serwo.core.tenancy` fills and filters `company_id`."""

    __abstract__ = True

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), sort_order=-1)


@event.listens_for(TenantModel, "after_mapper_constructed", propagate=True)
def add_tenant_key(mapper: Mapper[Any], _model: type[TenantModel]) -> None:
    """Give each tenant table the unique key that composite foreign keys reference."""
    if isinstance(mapper.local_table, Table):
        mapper.local_table.append_constraint(UniqueConstraint("company_id", "id"))


def create_tenant_foreign_key(
    column_name: str, table_name: str, *, ondelete: str | None = None
) -> ForeignKeyConstraint:
    """Reference a row of `table_name` in the same company. PostgreSQL rejects any other."""
    return ForeignKeyConstraint(
        ["company_id", column_name],
        [f"{table_name}.company_id", f"{table_name}.id"],
        ondelete=ondelete,
    )
