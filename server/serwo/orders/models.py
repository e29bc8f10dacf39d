from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import TypeVar
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from serwo.catalog.models import ProductKind
from serwo.checklists.models import ChecklistItem
from serwo.core.models import (
    MoneyColumn,
    PercentColumn,
    QuantityColumn,
    TenantModel,
    create_tenant_foreign_key,
)
from serwo.core.money import ZERO, Amounts, PriceMode, sum_amounts
from serwo.core.priced_lines import PricedLine
from serwo.core.search import create_search_column, create_search_index
from serwo.orders.transitions import OrderStatus


class OrderLocation(StrEnum):
    WORKSHOP = "workshop"
    MOBILE = "mobile"


class OrderPriority(StrEnum):
    LOW = "low"
    NORMAL = "normal"
    HIGH = "high"
    URGENT = "urgent"


class OrderCoverage(StrEnum):
    PAID = "paid"
    WARRANTY = "warranty"
    CONTRACT = "contract"


class EstimateStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DECLINED = "declined"


class AnswerChannel(StrEnum):
    STATUS_PAGE = "status_page"
    PHONE = "phone"


class PhotoStage(StrEnum):
    BEFORE = "before"
    AFTER = "after"


class Order(TenantModel):
    __tablename__ = "orders"
    __table_args__ = (
        create_tenant_foreign_key("customer_id", "customers"),
        create_tenant_foreign_key("device_id", "devices"),
        create_tenant_foreign_key("technician_id", "users"),
        create_tenant_foreign_key("contract_id", "contracts"),
        UniqueConstraint("company_id", "number"),
        Index(None, "company_id", "created_at", "id"),
        Index(None, "company_id", "status", "created_at", "id"),
        Index(None, "company_id", "customer_id", "created_at", "id"),
        Index(None, "company_id", "device_id", "created_at", "id"),
        Index(None, "company_id", "technician_id", "created_at", "id"),
        Index(None, "company_id", "technician_id", "status"),
        Index(None, "company_id", "due_date"),
        Index(
            None, "company_id", "scheduled_at", postgresql_where=text("scheduled_at IS NOT NULL")
        ),
        Index(None, "company_id", "opened_at"),
        Index(None, "company_id", "finished_at", postgresql_where=text("finished_at IS NOT NULL")),
        Index(None, "company_id", "closed_at", postgresql_where=text("closed_at IS NOT NULL")),
        Index(None, "company_id", "contract_id", postgresql_where=text("contract_id IS NOT NULL")),
        Index(
            "ix_orders_due_date_sort",
            "company_id",
            text("COALESCE(due_date, '9999-12-31'::date)"),
            "id",
        ),
        Index(
            "ix_orders_uninvoiced",
            "company_id",
            "created_at",
            "id",
            postgresql_where=text("has_uninvoiced_lines"),
        ),
        # Covers the dashboard's counts of overdue orders.
        Index(
            "ix_orders_unfinished",
            "company_id",
            "status",
            "due_date",
            postgresql_where=text("finished_at IS NULL"),
        ),
        Index(
            "ix_orders_inspection",
            "company_id",
            "status",
            "device_id",
            postgresql_where=text("is_inspection"),
        ),
        create_search_index("orders"),
    )
    event_entity = "order"

    number: Mapped[str]
    customer_id: Mapped[UUID]
    device_id: Mapped[UUID | None]
    technician_id: Mapped[UUID | None]
    status: Mapped[OrderStatus]
    location: Mapped[OrderLocation]
    priority: Mapped[OrderPriority]
    fault: Mapped[str]
    work_performed: Mapped[str | None]
    site_address: Mapped[str | None]
    due_date: Mapped[date | None]
    scheduled_at: Mapped[datetime | None]
    duration_minutes: Mapped[int]
    price_mode: Mapped[PriceMode]
    accessories: Mapped[str | None]
    device_condition: Mapped[str | None]
    cost_limit_gross: Mapped[MoneyColumn | None]
    is_inspection: Mapped[bool] = mapped_column(default=False)
    coverage: Mapped[OrderCoverage] = mapped_column(default=OrderCoverage.PAID)
    # Both are set only under a contract. The date assigns the visit to a period of that contract.
    contract_id: Mapped[UUID | None]
    contract_visit_date: Mapped[date | None]
    # Copied from the child rows, so that an order without such rows loads with no query for them.
    estimate_status: Mapped[EstimateStatus | None]
    has_checklist: Mapped[bool] = mapped_column(default=False)
    is_returned_unrepaired: Mapped[bool] = mapped_column(default=False)
    # The issued advances, net of corrections, that no final invoice has deducted yet.
    advance_gross: Mapped[MoneyColumn] = mapped_column(default=ZERO)
    # Sums of the lines for reports, stored when the order is done.
    labour_net: Mapped[MoneyColumn] = mapped_column(default=ZERO)
    parts_net: Mapped[MoneyColumn] = mapped_column(default=ZERO)
    # For the list filter. Stored when the order is done and when it is invoiced.
    has_uninvoiced_lines: Mapped[bool] = mapped_column(default=False)
    # For an order that was opened offline, this precedes `created_at`.
    opened_at: Mapped[datetime]
    finished_at: Mapped[datetime | None]
    closed_at: Mapped[datetime | None]
    # The technician's rate, stored at the handover.
    commission_pct: Mapped[PercentColumn | None]
    search_text: Mapped[str] = create_search_column("number")

    lines: Mapped[list["OrderLine"]] = relationship(
        foreign_keys="OrderLine.order_id",
        order_by="OrderLine.position",
        cascade="all, delete-orphan",
    )

    @property
    def totals(self) -> Amounts:
        return sum_amounts(line.amounts for line in self.lines)

    @property
    def is_covered(self) -> bool:
        return self.coverage is not OrderCoverage.PAID

    def sum_line_net(self, kind: ProductKind) -> Decimal:
        return sum((line.net for line in self.lines if line.kind is kind), ZERO)


class OrderChild(TenantModel):
    """A row that belongs to one order. Its changes are published as changes of that order."""

    __abstract__ = True
    event_entity = "order"
    event_id_attribute = "order_id"

    order_id: Mapped[UUID] = mapped_column(index=True)


Child = TypeVar("Child", bound=OrderChild)


class OrderLine(PricedLine, OrderChild):
    __tablename__ = "order_lines"
    __table_args__ = (
        create_tenant_foreign_key("order_id", "orders"),
        create_tenant_foreign_key("product_id", "products"),
    )

    kind: Mapped[ProductKind]
    product_id: Mapped[UUID | None]
    # The quantity on issued invoices and receipts, net of corrections.
    invoiced_qty: Mapped[QuantityColumn] = mapped_column(default=ZERO)

    @property
    def stock_product_id(self) -> UUID | None:
        """The product that the line takes from stock: none for labour and free-text parts."""
        return self.product_id if self.kind is ProductKind.PART else None


class OrderStatusChange(OrderChild):
    __tablename__ = "order_status_changes"
    __table_args__ = (
        create_tenant_foreign_key("order_id", "orders"),
        create_tenant_foreign_key("user_id", "users"),
    )

    status: Mapped[OrderStatus]
    reason: Mapped[str | None]
    user_id: Mapped[UUID]
    user_name: Mapped[str]
    occurred_at: Mapped[datetime]


class OrderPhoto(OrderChild):
    __tablename__ = "order_photos"
    __table_args__ = (create_tenant_foreign_key("order_id", "orders"),)

    stage: Mapped[PhotoStage]


class OrderSignature(OrderChild):
    """The newest row is the order's signature. Earlier ones stay as evidence."""

    __tablename__ = "order_signatures"
    __table_args__ = (create_tenant_foreign_key("order_id", "orders"),)

    signer_name: Mapped[str]
    note: Mapped[str | None]
    # SVG path data in a 600 x 300 view box; null for a typed signature.
    path: Mapped[str | None]
    total_gross: Mapped[MoneyColumn]
    signed_at: Mapped[datetime]
    is_outdated: Mapped[bool]


class OrderChecklistAnswer(ChecklistItem, OrderChild):
    """Holds a copy of its item, so it does not depend on the template."""

    __tablename__ = "order_checklist_answers"
    __table_args__ = (
        create_tenant_foreign_key("order_id", "orders"),
        UniqueConstraint("order_id", "label"),
    )

    is_checked: Mapped[bool]
    number_value: Mapped[QuantityColumn | None]
    text_value: Mapped[str | None]


class OrderEstimate(OrderChild):
    """The highest revision is the order's estimate. Earlier ones stay as evidence."""

    __tablename__ = "order_estimates"
    __table_args__ = (
        create_tenant_foreign_key("order_id", "orders"),
        UniqueConstraint("order_id", "revision"),
    )

    revision: Mapped[int]
    status: Mapped[EstimateStatus]
    total_net: Mapped[MoneyColumn]
    total_vat: Mapped[MoneyColumn]
    total_gross: Mapped[MoneyColumn]
    answered_at: Mapped[datetime | None]
    answer_channel: Mapped[AnswerChannel | None]
    # The user who recorded an answer given by phone.
    recorded_by_name: Mapped[str | None]

    lines: Mapped[list["OrderEstimateLine"]] = relationship(
        foreign_keys="OrderEstimateLine.estimate_id", order_by="OrderEstimateLine.position"
    )


class OrderEstimateLine(PricedLine, TenantModel):
    __tablename__ = "order_estimate_lines"
    __table_args__ = (create_tenant_foreign_key("estimate_id", "order_estimates"),)

    estimate_id: Mapped[UUID] = mapped_column(index=True)


class StatusLink(TenantModel):
    """A revoked row stays, so that staff can still scan the receipt that carries its token."""

    __tablename__ = "status_links"
    __table_args__ = (create_tenant_foreign_key("order_id", "orders"),)

    order_id: Mapped[UUID] = mapped_column(index=True)
    token: Mapped[str] = mapped_column(unique=True)
    revoked_at: Mapped[datetime | None]
