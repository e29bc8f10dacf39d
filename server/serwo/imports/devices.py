from collections.abc import Sequence

from sqlalchemy.orm import Session

from serwo.core.fields import OptionalEmail, OptionalName, OptionalNip, OptionalPhone
from serwo.customers.models import Customer
from serwo.devices.bulk_readings import find_counter_skip_codes, record_bulk_readings
from serwo.devices.models import Device
from serwo.devices.schemas import DeviceCreate, DeviceUpdate
from serwo.imports.cells import parse_digits, parse_identifier
from serwo.imports.dates import detect_date_orders, parse_date
from serwo.imports.matching import Confidence, MatchRule, RecordIndex, match_rows
from serwo.imports.numbers import detect_decimal_separators, parse_count
from serwo.imports.rows import Column, Problem, Row, complete_new_rows, list_accepted_rows
from serwo.imports.storage import fetch_stored_records, store_rows

DEVICE_COLUMNS = {
    "customer_name": Column(
        "Klient, Nazwa klienta, Kontrahent, Firma, Właściciel, Customer, Customer name, Owner"
    ),
    "customer_nip": Column("NIP, NIP klienta, Customer NIP, Tax ID", parse_digits),
    "customer_email": Column("E-mail, E-mail klienta, Customer e-mail"),
    "customer_phone": Column("Telefon, Telefon klienta, Phone, Customer phone", parse_digits),
    "kind": Column(
        "Rodzaj, Rodzaj urządzenia, Typ, Typ urządzenia, Urządzenie, "
        "Kind, Type, Device, Device type"
    ),
    "make": Column("Marka, Producent, Make, Brand, Manufacturer"),
    "model": Column("Model"),
    "serial": Column(
        "Numer seryjny, Nr seryjny, Numer fabryczny, Nr fabryczny, S/N, Serial, Serial number",
        parse_identifier,
    ),
    "counter": Column(
        "Licznik, Stan licznika, Przebieg, Counter, Meter", parse_count, detect_decimal_separators
    ),
    "warranty_end": Column(
        "Gwarancja do, Gwarancja, Koniec gwarancji, Warranty end, Warranty until, Warranty",
        parse_date,
        detect_date_orders,
    ),
}

CUSTOMER_FIELDS = ("name", "nip", "email", "phone")
CUSTOMER_LOOKUP_RULES = (
    MatchRule(Confidence.CERTAIN, ("name", "nip")),
    MatchRule(Confidence.CERTAIN, ("name", "email"), ("nip",)),
    MatchRule(Confidence.CERTAIN, ("name", "phone"), ("nip",)),
    MatchRule(Confidence.PROBABLE, ("nip",)),
    MatchRule(Confidence.PROBABLE, ("email",), CUSTOMER_FIELDS),
    MatchRule(Confidence.PROBABLE, ("phone",), CUSTOMER_FIELDS),
    MatchRule(Confidence.PROBABLE, ("name",), CUSTOMER_FIELDS),
)
DEVICE_MATCH_RULES = (
    MatchRule(Confidence.IDENTICAL, ("customer_id", "kind", "make", "model", "serial")),
    MatchRule(Confidence.CERTAIN, ("customer_id", "serial")),
    MatchRule(Confidence.PROBABLE, ("customer_id", "kind"), ("make", "model", "serial")),
)


class DeviceRow(DeviceUpdate):
    customer_name: OptionalName = None
    customer_nip: OptionalNip = None
    customer_email: OptionalEmail = None
    customer_phone: OptionalPhone = None


def resolve_customer(row: Row, customers: RecordIndex) -> None:
    """Replace the customer's details in `row.values` with `customer_id`, or refuse the row."""
    details = {
        name: value
        for name in CUSTOMER_FIELDS
        if (value := row.values.pop(f"customer_{name}", None))
    }
    if not details:
        row.errors.append(Problem("required", "customer_name"))
        return
    matches = customers.find_first_match(details, CUSTOMER_LOOKUP_RULES)
    if len(matches) == 1:
        row.values["customer_id"] = matches[0]["id"]
    else:
        code = "ambiguous_customer" if matches else "customer_not_found"
        row.errors.append(Problem(code, f"customer_{next(iter(details))}"))


def skip_outdated_counters(session: Session, rows: Sequence[Row]) -> None:
    values = {
        row.record_id: row.values["counter"]
        for row in rows
        if row.stored_record and "counter" in row.changes
    }
    skip_codes = find_counter_skip_codes(session, values)
    for row in rows:
        if row.stored_record and row.record_id in skip_codes:
            del row.values["counter"]
            row.warnings.append(Problem(skip_codes[row.record_id], "counter"))


def import_devices(session: Session, rows: Sequence[Row], *, dry_run: bool) -> None:
    customers = RecordIndex(fetch_stored_records(session, Customer, CUSTOMER_FIELDS))
    for row in list_accepted_rows(rows):
        resolve_customer(row, customers)
    stored_devices = fetch_stored_records(session, Device, ["customer_id", *DEVICE_COLUMNS])
    match_rows(rows, stored_devices, DEVICE_MATCH_RULES)
    skip_outdated_counters(session, list_accepted_rows(rows))
    complete_new_rows(rows, DeviceCreate)
    if not dry_run:
        store_rows(session, rows, model=Device)
        record_bulk_readings(session)
