from collections.abc import Sequence

from sqlalchemy.orm import Session

from serwo.core.fields import OptionalCode
from serwo.customers.models import Customer
from serwo.customers.schemas import CustomerCreate, CustomerUpdate
from serwo.imports.cells import parse_digits, parse_postal_code
from serwo.imports.matching import Confidence, MatchRule, match_rows
from serwo.imports.rows import Column, Row, complete_new_rows, list_accepted_rows, set_row_values
from serwo.imports.storage import fetch_stored_records, store_rows

CUSTOMER_COLUMNS = {
    "name": Column(
        "Nazwa, Nazwa klienta, Nazwa firmy, Nazwa kontrahenta, Nazwa pełna, Klient, Kontrahent, "
        "Firma, Imię i nazwisko, Name, Customer, Customer name, Company, Company name, Full name"
    ),
    "first_name": Column("Imię, First name"),
    "last_name": Column("Nazwisko, Last name, Surname"),
    "nip": Column("NIP, Nr NIP, Numer NIP, Tax ID, VAT ID, VAT number", parse_digits),
    "email": Column("E-mail, Mail, Adres e-mail, E-mail address"),
    "phone": Column(
        "Telefon, Tel., Nr tel., Nr telefonu, Numer telefonu, Phone, Phone number, Telephone",
        parse_digits,
    ),
    "address": Column("Adres, Ulica, Ulica i nr, Ulica i numer, Address, Street, Street address"),
    "building_number": Column(
        "Nr domu, Numer domu, Nr budynku, Building number, House number", parse_digits
    ),
    "unit_number": Column("Nr lokalu, Numer lokalu, Nr mieszkania, Unit number", parse_digits),
    "postal_code": Column(
        "Kod pocztowy, Kod poczt., Postal code, Postcode, ZIP, ZIP code", parse_postal_code
    ),
    "city": Column("Miasto, Miejscowość, City, Town"),
}

IDENTIFYING_FIELDS = ("nip", "email", "phone", "address", "postal_code", "city")
CUSTOMER_MATCH_RULES = (
    MatchRule(Confidence.IDENTICAL, ("name", *IDENTIFYING_FIELDS)),
    MatchRule(Confidence.CERTAIN, ("name", "nip")),
    MatchRule(Confidence.CERTAIN, ("name", "email"), ("nip",)),
    MatchRule(Confidence.CERTAIN, ("name", "phone"), ("nip",)),
    MatchRule(Confidence.CERTAIN, ("name", "address"), IDENTIFYING_FIELDS),
    # A renamed company. It is not certain, because branches and schools share one NIP.
    MatchRule(Confidence.PROBABLE, ("nip",)),
    MatchRule(Confidence.POSSIBLE, ("name",), IDENTIFYING_FIELDS),
    # A new phone number, or a relative with the same name.
    MatchRule(Confidence.POSSIBLE, ("name", "address"), ("nip", "city")),
)


class CustomerRow(CustomerUpdate):
    first_name: OptionalCode = None
    last_name: OptionalCode = None
    building_number: OptionalCode = None
    unit_number: OptionalCode = None


def join_name(row: Row) -> None:
    """Name the customer after the person, unless the row has a company's name."""
    names = [row.values.pop("first_name", None), row.values.pop("last_name", None)]
    if any(names):
        row.values.setdefault("name", " ".join(filter(None, names)))


def join_address(row: Row) -> None:
    """Append the building and unit numbers to the street, which is how a customer stores them."""
    building_number = row.values.pop("building_number", None)
    unit_number = row.values.pop("unit_number", None)
    if not building_number and not unit_number:
        return
    # A village with no street names uses its own name.
    street = row.values.get("address") or row.values.get("city")
    building = " ".join(filter(None, [street, building_number]))
    address = "/".join(filter(None, [building, unit_number]))
    set_row_values(row, {"address": address}, CustomerUpdate)


def import_customers(session: Session, rows: Sequence[Row], *, dry_run: bool) -> None:
    for row in list_accepted_rows(rows):
        join_name(row)
        join_address(row)
    stored_customers = fetch_stored_records(session, Customer, CUSTOMER_COLUMNS)
    match_rows(rows, stored_customers, CUSTOMER_MATCH_RULES)
    complete_new_rows(rows, CustomerCreate)
    if not dry_run:
        store_rows(session, rows, model=Customer)
