from uuid import UUID, uuid4

import pytest

from serwo.core.database import open_session
from serwo.payments.models import Payable
from tests.factories.ksef import build_ksef_number
from tests.factories.payments import (
    build_payable,
    build_vat_amount,
    create_payable,
    create_payment,
    get_payable,
)
from tests.factories.stock import (
    build_stock_line,
    create_product,
    create_stock_document,
    create_supplier,
    receive_stock,
)
from tests.support.api import (
    read_field_errors,
    read_items,
    read_json,
    read_refusal,
    run_concurrently,
)

SUPPLIER_NIP = "1234563218"
OTHER_SELLER_KSEF_NUMBER = "5265877635-20250826-0100001AF629-AF"
VAT_FIELDS = {"issueDate": "2026-03-30", "vatAmounts": [build_vat_amount()]}


@pytest.fixture
def supplier(owner_client):
    return create_supplier(owner_client, nip=SUPPLIER_NIP)


def post_payable(client, supplier, **fields):
    return client.post("/payables", json=build_payable(supplier, **fields))


def patch_payable(client, payable, **fields):
    return client.patch(f"/payables/{payable['id']}", json=fields)


def get_deduction(payable):
    return payable["deductibleVat"], payable["deductionDate"]


def test_payable_without_vat_data_deducts_nothing(owner_client):
    payable = create_payable(owner_client, dueDate="2026-03-10")

    assert get_deduction(payable) == ("0.00", None)
    assert (payable["issueDate"], payable["balance"]) == ("2026-03-10", "123.00")


@pytest.mark.parametrize(
    ("fields", "expected_deduction"),
    [
        ({}, ("23.00", "2026-03-30")),
        ({"receivedDate": "2026-04-02"}, ("23.00", "2026-04-02")),
        ({"requestedDeductionDate": "2026-05-01"}, ("23.00", "2026-05-01")),
        ({"deductionPct": "50"}, ("11.50", "2026-03-30")),
        ({"deductionPct": "0"}, ("0.00", None)),
    ],
)
def test_deduction_follows_vat_data(owner_client, fields, expected_deduction):
    assert get_deduction(create_payable(owner_client, **VAT_FIELDS, **fields)) == expected_deduction


def test_exempt_company_deducts_nothing(owner_client, supplier):
    company = {"vatFiling": "exempt", "vatExemptionBasis": "art. 113", "defaultVatRate": "zw"}
    read_json(owner_client.patch("/company", json=company))

    response = post_payable(owner_client, supplier, **VAT_FIELDS, deductionPct="100")

    assert read_field_errors(response) == {"deductionPct": "company_vat_exempt"}
    assert get_deduction(create_payable(owner_client, supplier, **VAT_FIELDS)) == ("0.00", None)


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"gross": "123.01"}, {"gross": "gross_mismatch"}),
        ({"gross": "0", "vatAmounts": []}, {"gross": "too_small"}),
        ({"vatAmounts": [build_vat_amount("23", "100")]}, {"vatAmounts.0.vat": "vat_mismatch"}),
        (
            {"vatAmounts": [build_vat_amount("122.99", "0.01", "zw")]},
            {"vatAmounts.0.vat": "vat_mismatch"},
        ),
        (
            {"gross": "246.00", "vatAmounts": [build_vat_amount()] * 2},
            {"vatAmounts.1.vatRate": "duplicate"},
        ),
        ({"issueDate": None}, {"issueDate": "required"}),
        ({"receivedDate": "2026-03-29"}, {"receivedDate": "before_issue_date"}),
        (
            {"requestedDeductionDate": "2026-02-28"},
            {"requestedDeductionDate": "before_receipt_month"},
        ),
        ({"ksefMarker": None}, {"ksefNumber": "required"}),
        ({"ksefNumber": "123"}, {"ksefNumber": "invalid_ksef_number"}),
        ({"ksefNumber": OTHER_SELLER_KSEF_NUMBER}, {"ksefNumber": "ksef_nip_mismatch"}),
    ],
)
def test_inconsistent_vat_data_names_field(owner_client, supplier, fields, expected_errors):
    response = post_payable(owner_client, supplier, **VAT_FIELDS | fields)

    assert read_field_errors(response) == expected_errors


@pytest.mark.parametrize(
    ("vat_filing", "received_date", "last_date", "refused_date"),
    [
        ("monthly", None, "2026-06-30", "2026-07-01"),
        ("monthly", "2026-11-02", "2027-02-28", "2027-03-01"),
        ("quarterly", None, "2026-09-30", "2026-10-01"),
        ("quarterly", "2026-04-01", "2026-12-31", "2027-01-01"),
    ],
)
def test_deduction_deadline_follows_vat_filing(
    owner_client, vat_filing, received_date, last_date, refused_date
):
    read_json(owner_client.patch("/company", json={"vatFiling": vat_filing}))
    payable = create_payable(
        owner_client, **VAT_FIELDS, receivedDate=received_date, requestedDeductionDate=last_date
    )

    response = patch_payable(owner_client, payable, requestedDeductionDate=refused_date)

    assert read_field_errors(response) == {"requestedDeductionDate": "after_deduction_deadline"}


def test_stored_deduction_date_stays_valid_after_change_of_vat_filing(owner_client):
    fields = {**VAT_FIELDS, "requestedDeductionDate": "2026-09-30"}
    read_json(owner_client.patch("/company", json={"vatFiling": "quarterly"}))
    payable = create_payable(owner_client, **fields)
    read_json(owner_client.patch("/company", json={"vatFiling": "monthly"}))

    payable = read_json(patch_payable(owner_client, payable, **fields, note="Toner"))

    assert get_deduction(payable) == ("23.00", "2026-09-30")


def test_ksef_number_needs_supplier_nip(owner_client):
    supplier = create_supplier(owner_client)

    response = post_payable(owner_client, supplier, ksefNumber=build_ksef_number())

    assert read_field_errors(response) == {"ksefNumber": "supplier_has_no_nip"}


def test_payable_is_cancelled_with_zero_gross(owner_client):
    payable = create_payable(owner_client, **VAT_FIELDS)

    payable = read_json(patch_payable(owner_client, payable, gross="0", vatAmounts=[]))

    assert (payable["balance"], get_deduction(payable)) == ("0.00", ("0.00", None))


def test_ksef_number_replaces_marker(owner_client, supplier):
    payable = create_payable(owner_client, supplier, **VAT_FIELDS)
    ksef_number = build_ksef_number(SUPPLIER_NIP)

    payable = read_json(patch_payable(owner_client, payable, ksefNumber=ksef_number))

    assert (payable["ksefNumber"], payable["ksefMarker"]) == (ksef_number, None)


@pytest.mark.parametrize(
    ("acceptance_date", "received_date", "expected_dates"),
    [
        ("20260402", None, ("2026-04-02", "2026-04-02")),
        ("20260330", None, (None, "2026-03-30")),
        ("20260402", "2026-03-31", ("2026-03-31", "2026-03-31")),
    ],
)
def test_received_date_defaults_to_later_date_in_ksef_number(
    owner_client, supplier, acceptance_date, received_date, expected_dates
):
    ksef_number = build_ksef_number(SUPPLIER_NIP, acceptance_date)

    payable = create_payable(
        owner_client, supplier, **VAT_FIELDS, ksefNumber=ksef_number, receivedDate=received_date
    )

    assert (payable["receivedDate"], payable["deductionDate"]) == expected_dates


def test_added_ksef_number_moves_deduction(owner_client, supplier):
    payable = create_payable(owner_client, supplier, **VAT_FIELDS, ksefMarker="DI")
    ksef_number = build_ksef_number(SUPPLIER_NIP, "20260402")

    payable = read_json(patch_payable(owner_client, payable, ksefNumber=ksef_number))

    assert get_deduction(payable) == ("23.00", "2026-04-02")


def test_unchanged_ksef_number_keeps_stored_deduction_date(owner_client, supplier):
    payable = create_payable(owner_client, supplier, **VAT_FIELDS)
    ksef_number = build_ksef_number(SUPPLIER_NIP, "20260402")
    with open_session(owner_client.company_id) as session:
        session.get_one(Payable, UUID(payable["id"])).ksef_number = ksef_number

    payable = read_json(patch_payable(owner_client, payable, ksefNumber=ksef_number, note="Toner"))

    assert get_deduction(payable) == ("23.00", "2026-03-30")


def test_update_recalculates_balance_and_deduction(owner_client):
    payable = create_payable(owner_client, **VAT_FIELDS)
    create_payment(owner_client, payable, "100.00")
    vat_amounts = [build_vat_amount(), build_vat_amount("50.00", "4.00", "8")]

    payable = read_json(patch_payable(owner_client, payable, gross="177", vatAmounts=vat_amounts))

    assert payable["vatAmounts"] == vat_amounts
    assert (payable["balance"], payable["deductibleVat"]) == ("77.00", "27.00")


def test_refused_update_changes_nothing(owner_client):
    payable = create_payable(owner_client, **VAT_FIELDS)

    response = patch_payable(owner_client, payable, gross="500.00", category="Paliwo")

    assert read_field_errors(response) == {"gross": "gross_mismatch"}
    assert get_payable(owner_client, payable) == payable


def test_supplier_correction_is_to_refund(owner_client):
    vat_amounts = [build_vat_amount("-100.00", "-23.00")]

    payable = create_payable(owner_client, gross="-123.00", vatAmounts=vat_amounts)

    assert (payable["status"], payable["deductibleVat"]) == ("to_refund", "-23.00")


def test_repeated_create_returns_same_payable(owner_client, supplier):
    fields = {"id": str(uuid4()), "docNumber": "FZ/1"}

    payables = [create_payable(owner_client, supplier, **fields) for _ in range(2)]

    assert payables[0] == payables[1]


def test_same_document_is_refused_and_named(owner_client, supplier):
    payable = create_payable(owner_client, supplier, docNumber="FZ/1")

    response = post_payable(owner_client, supplier, docNumber="fz/1")

    assert read_refusal(response) == (409, "duplicate_payable")
    assert response.json()["details"]["payableId"] == payable["id"]


def test_ksef_number_is_used_once(owner_client, supplier):
    ksef_number = build_ksef_number(SUPPLIER_NIP)
    create_payable(owner_client, supplier, ksefNumber=ksef_number)
    payable = create_payable(owner_client, supplier)

    response = patch_payable(owner_client, payable, ksefNumber=ksef_number)

    assert read_refusal(response) == (409, "duplicate_payable")


def test_goods_receipt_is_linked_once(owner_client, supplier):
    document = receive_stock(owner_client, create_product(owner_client), 5)

    responses = run_concurrently(
        lambda _: post_payable(owner_client, supplier, stockDocumentId=document["id"]), range(2)
    )

    assert set(map(read_refusal, responses)) == {(201, None), (409, "stock_document_has_payable")}


def test_draft_goods_receipt_cannot_be_linked(owner_client, supplier):
    lines = [build_stock_line(create_product(owner_client), 1, unitCost="20.00")]
    draft = create_stock_document(owner_client, "PZ", lines)

    response = post_payable(owner_client, supplier, stockDocumentId=draft["id"])

    assert read_field_errors(response) == {"stockDocumentId": "not_posted_purchase"}


def test_goods_receipt_of_other_supplier_cannot_be_linked(owner_client, supplier):
    product = create_product(owner_client)
    document = receive_stock(owner_client, product, 5, supplierId=supplier["id"])
    other_supplier = create_supplier(owner_client, name="Orlen")

    response = post_payable(owner_client, other_supplier, stockDocumentId=document["id"])

    assert read_field_errors(response) == {"supplierId": "supplier_mismatch"}


def test_payable_without_payments_can_be_deleted(owner_client):
    payable = create_payable(owner_client, **VAT_FIELDS)

    assert owner_client.delete(f"/payables/{payable['id']}").status_code == 204
    assert read_items(owner_client.get("/payables"), "id") == []


def test_payable_with_payments_cannot_be_deleted(owner_client):
    payable = create_payable(owner_client)
    create_payment(owner_client, payable, "1.00")

    response = owner_client.delete(f"/payables/{payable['id']}")

    assert read_refusal(response) == (409, "payable_has_payments")


@pytest.mark.parametrize(
    ("query", "expected_numbers"),
    [
        ({"isOpen": True}, {"overdue", "due"}),
        ({"isOpen": False}, {"paid"}),
        ({"isOverdue": True}, {"overdue"}),
        ({"category": "ŚRODKI"}, {"due"}),
        ({"q": "toner srodki"}, {"due"}),
        ({"dateTo": "2026-01-31"}, {"overdue"}),
    ],
)
def test_list_filters_payables(owner_client, supplier, query, expected_numbers):
    create_payable(owner_client, supplier, docNumber="overdue", dueDate="2026-01-10")
    create_payable(owner_client, supplier, docNumber="due", category="Środki")
    create_payment(owner_client, create_payable(owner_client, supplier, docNumber="paid"), "123")

    response = owner_client.get("/payables", params=query)

    assert set(read_items(response, "docNumber")) == expected_numbers


def test_categories_are_suggested_by_frequency(owner_client, other_company_client, supplier):
    create_payable(other_company_client, category="Leasing")
    for category in ["Czynsz", "Paliwo", "paliwo"]:
        create_payable(owner_client, supplier, category=category)

    assert read_json(owner_client.get("/payable-categories"))["categories"] == ["Paliwo", "Czynsz"]
