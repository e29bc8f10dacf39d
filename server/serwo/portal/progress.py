"""An order's progress in the customer's words."""

from dataclasses import dataclass

from serwo.orders.estimates import RETURNED_UNREPAIRED_REASON
from serwo.orders.models import EstimateStatus, Order, OrderLocation
from serwo.orders.transitions import UNFINISHED_STATUSES, OrderStatus


@dataclass(frozen=True)
class Headline:
    title: str
    description: str
    # A class of `page.css`.
    tone: str


RECEIVED = Headline("Zlecenie przyjęte", "Wkrótce się nim zajmiemy.", "blue")
RETURNED_UNREPAIRED = Headline(
    RETURNED_UNREPAIRED_REASON, "Zamknęliśmy zlecenie zgodnie z Państwa decyzją.", "gray"
)
ON_SITE_DONE = Headline("Prace wykonane", "Serwisant zakończył pracę.", "green")
STATUS_HEADLINES = {
    OrderStatus.NEW: RECEIVED,
    OrderStatus.ASSIGNED: RECEIVED,
    OrderStatus.IN_PROGRESS: Headline("W realizacji", "Pracujemy nad Państwa zleceniem.", "teal"),
    OrderStatus.WAITING_PARTS: Headline(
        "Czekamy na części", "Wznowimy pracę, gdy tylko dotrą.", "amber"
    ),
    OrderStatus.DONE: Headline("Gotowe do odbioru", "Zapraszamy po odbiór sprzętu.", "green"),
    OrderStatus.HANDED_OVER: Headline("Zlecenie zakończone", "Dziękujemy za zaufanie.", "green"),
    OrderStatus.CANCELLED: Headline(
        "Zlecenie anulowane", "W razie pytań prosimy o kontakt.", "red"
    ),
}
ESTIMATE_HEADLINES: dict[EstimateStatus | None, Headline] = {
    EstimateStatus.PENDING: Headline(
        "Czekamy na decyzję", "Prosimy o odpowiedź na poniższy kosztorys.", "amber"
    ),
    EstimateStatus.DECLINED: Headline(
        "Kosztorys odrzucony", "Prosimy o kontakt, aby ustalić dalsze kroki.", "gray"
    ),
}

STEP_NAMES = ("Przyjęte", "W realizacji", "Gotowe", "Zakończone")
STEP_NUMBERS = {
    OrderStatus.NEW: 1,
    OrderStatus.ASSIGNED: 1,
    OrderStatus.IN_PROGRESS: 2,
    OrderStatus.WAITING_PARTS: 2,
    OrderStatus.DONE: 3,
    OrderStatus.HANDED_OVER: 4,
}


def get_headline(order: Order, estimate_status: EstimateStatus | None) -> Headline:
    if order.is_returned_unrepaired:
        return RETURNED_UNREPAIRED
    if order.status in UNFINISHED_STATUSES and estimate_status in ESTIMATE_HEADLINES:
        return ESTIMATE_HEADLINES[estimate_status]
    if order.status is OrderStatus.DONE and order.location is OrderLocation.MOBILE:
        return ON_SITE_DONE
    return STATUS_HEADLINES[order.status]
