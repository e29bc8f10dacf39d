"""Fills March 2027 with documents. Each invoice that another refers to has a KSeF number."""

import random
from decimal import Decimal

from serwo.core.money import VatRate, round_money
from tests.factories.customers import create_customer
from tests.factories.invoices import (
    build_corrected_line,
    build_invoice_line,
    convert_invoice,
    create_issued_advance,
    create_issued_correction,
    create_issued_invoice,
    create_issued_order_invoice,
    issue_invoice,
)
from tests.factories.ksef import build_ksef_number, record_ksef_number
from tests.factories.orders import build_order_line, create_order
from tests.factories.payments import build_vat_amount, create_payable
from tests.factories.stock import (
    build_stock_line,
    create_product,
    create_stock_document,
    create_supplier,
    create_van,
    get_main_warehouse,
    issue_stock,
    post_stock_document,
    receive_stock,
)

BUYER_NIP = "1234563218"
SUPPLIER_NIP = "5265877635"
SOLE_TRADER_FIELDS = {
    "legalForm": "sole_trader",
    "ownerFirstName": "Anna",
    "ownerLastName": "Nowak",
    "ownerBirthDate": "1980-05-17",
}


def create_reference_invoices(client, business, consumer):
    lines = [build_invoice_line(vatRate=vat_rate, unitNet="10.02") for vat_rate in VatRate]
    lines.append(build_invoice_line(qty="4321", unitNet="0.035"))
    invoice = create_issued_invoice(client, business, lines=lines, saleDate="2027-03-02")
    record_ksef_number(client, invoice)
    changes = [
        build_corrected_line(invoice["currentLines"][0], qty="1"),
        build_corrected_line(invoice["currentLines"][1], vatRate="23"),
        build_invoice_line(name="Dojazd", qty="1", unitNet="5.00"),
    ]
    create_issued_correction(client, invoice, lines=changes)
    create_issued_correction(client, invoice, buyer={"address": "ul. Nowa 1"})

    gross_lines = [build_invoice_line(unitGross="95.00")]
    gross_invoice = create_issued_invoice(client, consumer, priceMode="gross", lines=gross_lines)
    record_ksef_number(client, gross_invoice)
    create_issued_correction(client, gross_invoice)
    create_issued_invoice(client, consumer, notes="Gwarancja 12 miesięcy. " * 20)
    create_issued_invoice(client, business, type="proforma")


def create_reference_advance(client, customer):
    lines = [build_order_line(), build_order_line(vatRate="8", unitNet="33.33")]
    order = create_order(client, customer, lines=lines)
    advance = create_issued_advance(client, order, "95.00")
    record_ksef_number(client, advance)
    create_issued_correction(client, advance, advanceGross="80.00")
    final_invoice = create_issued_order_invoice(client, order)
    record_ksef_number(client, final_invoice)
    create_issued_correction(client, final_invoice)


def create_reference_receipts(client):
    create_issued_invoice(client, type="receipt", customerId=None)
    create_issued_correction(client, create_issued_invoice(client, type="receipt"))


def create_receipt_invoice(client):
    """Issue a receipt of 246.00 gross and an invoice to it."""
    receipt = create_issued_invoice(client, type="receipt")
    return issue_invoice(client, convert_invoice(client, receipt))


def create_purchase(client, supplier=None, **fields):
    """Record a purchase of 100.00 net and 23.00 VAT."""
    return create_payable(client, supplier, **{"vatAmounts": [build_vat_amount()], **fields})


def create_reference_purchases(client, supplier):
    ksef_number = build_ksef_number(SUPPLIER_NIP)
    create_purchase(client, supplier, ksefNumber=ksef_number, ksefMarker=None)
    create_purchase(client, supplier, deductionPct="50")
    create_purchase(client, supplier, isFixedAsset=True)
    refund = [build_vat_amount("-10.00", "-2.30")]
    create_purchase(client, supplier, gross="-12.30", vatAmounts=refund)
    create_payable(client, supplier)


def transfer_stock(client, product, qty, source, target):
    lines = [build_stock_line(product, qty)]
    draft = create_stock_document(client, "MM", lines, source, targetWarehouseId=target["id"])
    return post_stock_document(client, draft)


def create_reference_stock_documents(client, supplier, customer):
    product = create_product(client)
    main_warehouse, van = get_main_warehouse(client), create_van(client)
    receive_stock(client, product, 10, unit_cost="5.0049", supplierId=supplier["id"])
    receive_stock(client, product, 2, unit_cost="5.0049")
    issue_stock(client, product, "1.5", customerId=customer["id"])
    issue_stock(client, product, "0.5")
    transfer_stock(client, product, 4, main_warehouse, van)
    transfer_stock(client, product, 1, van, main_warehouse)
    stocktake = create_stock_document(client, "INW", [build_stock_line(product, 6)])
    post_stock_document(client, stocktake)


def create_reference_month(client):
    business = create_customer(client, nip=BUYER_NIP)
    supplier = create_supplier(client, nip=SUPPLIER_NIP)
    create_reference_invoices(client, business, create_customer(client, name="Jan Lis"))
    create_reference_advance(client, business)
    create_reference_receipts(client)
    create_receipt_invoice(client)
    create_reference_purchases(client, supplier)
    create_reference_stock_documents(client, supplier, business)


def generate_decimal(generator, *, maximum, decimal_places):
    units = generator.randint(10**decimal_places, maximum * 10**decimal_places)
    return Decimal(units).scaleb(-decimal_places)


def generate_line_values(generator, price_mode):
    unit_price = generate_decimal(generator, maximum=900, decimal_places=generator.choice([2, 4]))
    return {
        "qty": str(generate_decimal(generator, maximum=9, decimal_places=generator.choice([0, 3]))),
        "unitNet" if price_mode == "net" else "unitGross": str(unit_price),
        "vatRate": generator.choice(list(VatRate)),
    }


def create_random_sale(client, generator, customer):
    price_mode = generator.choice(["net", "gross"])
    values = [generate_line_values(generator, price_mode) for _ in range(generator.randint(1, 5))]
    if generator.random() < 0.3:
        lines = [build_order_line(**item) for item in values]
        order = create_order(client, customer, priceMode=price_mode, lines=lines)
        advance_gross = round_money(Decimal(order["totalGross"]) * generator.randint(1, 90) / 100)
        record_ksef_number(client, create_issued_advance(client, order, str(advance_gross)))
        invoice = create_issued_order_invoice(client, order)
    else:
        lines = [build_invoice_line(**item) for item in values]
        sale_date = f"2027-03-{generator.randint(1, 31):02}"
        invoice = create_issued_invoice(
            client, customer, priceMode=price_mode, lines=lines, saleDate=sale_date
        )
    if generator.random() < 0.5:
        record_ksef_number(client, invoice)
        line = generator.choice(invoice["currentLines"])
        change = build_corrected_line(line, **generate_line_values(generator, price_mode))
        create_issued_correction(client, invoice, lines=[change])


def create_random_purchase(client, generator, supplier):
    vat_rate = generator.choice(list(VatRate))
    net = generate_decimal(generator, maximum=5000, decimal_places=2)
    vat = round_money(net * vat_rate.percent / 100)
    create_payable(
        client,
        supplier,
        gross=str(net + vat),
        vatAmounts=[build_vat_amount(str(net), str(vat), vat_rate)],
        deductionPct=generator.choice(["50", "100"]),
    )


def create_random_month(client, seed):
    """Create invoices and purchases. With no receipts, every format holds the same sales."""
    generator = random.Random(seed)
    customers = [create_customer(client, nip=BUYER_NIP), create_customer(client, name="Jan Lis")]
    supplier = create_supplier(client, nip=SUPPLIER_NIP)
    for _ in range(10):
        create_random_sale(client, generator, generator.choice(customers))
    for _ in range(4):
        create_random_purchase(client, generator, supplier)
        qty = generate_decimal(generator, maximum=50, decimal_places=3)
        unit_cost = str(generate_decimal(generator, maximum=500, decimal_places=4))
        receive_stock(client, create_product(client), qty, unit_cost=unit_cost)
