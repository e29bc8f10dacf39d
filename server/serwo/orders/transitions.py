"""The order status flow. `test-vectors/rules.json` keeps the app's copy in agreement."""

from enum import StrEnum


class OrderStatus(StrEnum):
    NEW = "new"
    ASSIGNED = "assigned"
    IN_PROGRESS = "in_progress"
    WAITING_PARTS = "waiting_parts"
    DONE = "done"
    HANDED_OVER = "handed_over"
    CANCELLED = "cancelled"


# `new` and `assigned` follow the order's technician, so neither is the target of a change.
NEXT_STATUSES: dict[OrderStatus, set[OrderStatus]] = {
    OrderStatus.NEW: {OrderStatus.IN_PROGRESS, OrderStatus.CANCELLED},
    OrderStatus.ASSIGNED: {OrderStatus.IN_PROGRESS, OrderStatus.CANCELLED},
    OrderStatus.IN_PROGRESS: {OrderStatus.WAITING_PARTS, OrderStatus.DONE, OrderStatus.CANCELLED},
    OrderStatus.WAITING_PARTS: {OrderStatus.IN_PROGRESS, OrderStatus.CANCELLED},
    OrderStatus.DONE: {OrderStatus.IN_PROGRESS, OrderStatus.HANDED_OVER, OrderStatus.CANCELLED},
    OrderStatus.HANDED_OVER: set(),
    OrderStatus.CANCELLED: set(),
}

UNSTARTED_STATUSES = (OrderStatus.NEW, OrderStatus.ASSIGNED)
UNFINISHED_STATUSES = (*UNSTARTED_STATUSES, OrderStatus.IN_PROGRESS, OrderStatus.WAITING_PARTS)
OPEN_STATUSES = (*UNFINISHED_STATUSES, OrderStatus.DONE)
