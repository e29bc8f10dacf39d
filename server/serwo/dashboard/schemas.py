from serwo.core.schemas import ApiModel
from serwo.orders.transitions import OrderStatus


class DashboardResponse(ApiModel):
    today_order_counts: dict[OrderStatus, int]
    my_open_order_count: int
