"""The default text and the placeholders of each message template."""

from dataclasses import dataclass

from serwo.messages.models import MessageKind, MessageTemplateKey

COMMON_PLACEHOLDERS = ("customerName", "companyName", "companyPhone", "companyAddress")
ORDER_PLACEHOLDERS = (
    "orderNumber",
    "deviceName",
    "technicianName",
    "dueDate",
    "orderTotal",
    "estimateTotal",
    "statusLink",
)
DEVICE_PLACEHOLDERS = ("deviceName", "serviceDate")
REMINDER_PLACEHOLDERS = ("invoiceList", "overdueTotal", "bankAccount")

GREETING = "Dzień dobry,"
SIGNATURE = "{companyName}\ntel. {companyPhone}"


@dataclass(frozen=True)
class TemplateDefinition:
    subject: str
    body: str
    kind: MessageKind = MessageKind.GENERAL
    placeholders: tuple[str, ...] = COMMON_PLACEHOLDERS + ORDER_PLACEHOLDERS
    required_placeholders: tuple[str, ...] = ()


def build_body(*lines: str) -> str:
    return "\n".join([GREETING, *lines, SIGNATURE])


# An optional value has a line of its own, because a line with only empty values is left out.
TEMPLATE_DEFINITIONS = {
    MessageTemplateKey.RECEIVED: TemplateDefinition(
        subject="Przyjęliśmy zlecenie {orderNumber}",
        body=build_body(
            "przyjęliśmy Państwa zlecenie. Damy znać o postępach.",
            "Numer zlecenia: {orderNumber}",
            "Urządzenie: {deviceName}",
            "Planowany termin: {dueDate}",
            "Status zlecenia: {statusLink}",
        ),
    ),
    MessageTemplateKey.ON_MY_WAY: TemplateDefinition(
        subject="Serwisant jest w drodze",
        body=build_body(
            "nasz serwisant jest już w drodze do Państwa.", "Przyjedzie {technicianName}."
        ),
    ),
    MessageTemplateKey.WAITING_PARTS: TemplateDefinition(
        subject="Zlecenie {orderNumber} czeka na części",
        body=build_body(
            "czekamy na części potrzebne do naprawy. Wznowimy pracę, gdy tylko dotrą.",
            "Numer zlecenia: {orderNumber}",
            "Status zlecenia: {statusLink}",
        ),
    ),
    MessageTemplateKey.READY_FOR_PICKUP: TemplateDefinition(
        subject="Zlecenie {orderNumber} jest gotowe do odbioru",
        body=build_body(
            "Państwa sprzęt jest gotowy do odbioru. Zapraszamy!",
            "Numer zlecenia: {orderNumber}",
            "Koszt: {orderTotal}",
            "Adres: {companyAddress}",
        ),
    ),
    MessageTemplateKey.ESTIMATE: TemplateDefinition(
        subject="Kosztorys do zlecenia {orderNumber}",
        body=build_body(
            "przygotowaliśmy kosztorys naprawy i prosimy o decyzję.",
            "Numer zlecenia: {orderNumber}",
            "Koszt brutto: {estimateTotal}",
            "Szczegóły i odpowiedź: {statusLink}",
        ),
    ),
    MessageTemplateKey.STATUS_LINK: TemplateDefinition(
        subject="Status zlecenia {orderNumber}",
        body=build_body("status zlecenia można sprawdzić na stronie: {statusLink}"),
        required_placeholders=("statusLink",),
    ),
    MessageTemplateKey.SERVICE_DUE: TemplateDefinition(
        subject="Czas na przegląd – {companyName}",
        body=build_body(
            "przypominamy o przeglądzie okresowym. Prosimy o kontakt, aby umówić wizytę.",
            "Urządzenie: {deviceName}",
            "Termin przeglądu: {serviceDate}",
        ),
        placeholders=COMMON_PLACEHOLDERS + DEVICE_PLACEHOLDERS,
    ),
    MessageTemplateKey.PAYMENT_REMINDER: TemplateDefinition(
        subject="Przypomnienie o płatności – {companyName}",
        body=build_body(
            "przypominamy, że minął termin płatności:",
            "{invoiceList}",
            "Razem do zapłaty: {overdueTotal}",
            "Numer rachunku: {bankAccount}",
            "Jeśli należność jest już uregulowana, prosimy pominąć tę wiadomość.",
        ),
        kind=MessageKind.REMINDER,
        placeholders=COMMON_PLACEHOLDERS + REMINDER_PLACEHOLDERS,
        required_placeholders=("invoiceList",),
    ),
}
