from pydantic import Field

from serwo.core.fields import Money
from serwo.core.schemas import RESTRICTED, ApiModel
from serwo.orders.schemas import PendingStockIssue
from serwo.orders.transitions import OrderStatus


class FirstSteps(ApiModel):
    has_company_data: bool
    has_staff: bool
    has_customer: bool
    has_order: bool


class DashboardResponse(ApiModel):
    """A technician gets no optional field. The owner gets `firstSteps` until all are complete."""

    today_order_counts: dict[OrderStatus, int]
    my_open_order_count: int
    low_stock_count: int
    due_device_count: int = Field(description="Devices due for service with no open inspection.")
    overdue_total: Money | None = RESTRICTED
    overdue_count: int | None = RESTRICTED
    pending_stock_issues: list[PendingStockIssue] | None = RESTRICTED
    first_steps: FirstSteps | None = RESTRICTED
