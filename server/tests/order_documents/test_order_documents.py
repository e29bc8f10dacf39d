import shutil

import pytest

from serwo.core.files import get_company_directory
from serwo.printing.graphics import create_qr_code_block
from tests.factories.customers import create_device
from tests.factories.estimates import get_status_url
from tests.factories.messages import create_customer_with_contacts, run_delivery_task
from tests.factories.orders import (
    build_order_line,
    change_order_status,
    create_order,
    create_photo,
    patch_order,
)
from tests.factories.printing import read_pdf_text
from tests.factories.sync import build_mutation, read_outcomes, sync_mutations
from tests.support.api import read_json


@pytest.fixture
def order(technician_client):
    customer = create_customer_with_contacts(technician_client)
    return create_order(
        technician_client,
        customer,
        deviceId=create_device(technician_client, customer)["id"],
        scheduledAt="2026-03-10T08:00:00Z",
        isInspection=True,
        accessories="Kabel zasilający",
        deviceCondition="Rysa na pokrywie",
        costLimitGross="400",
        lines=[build_order_line()],
    )


def get_document_text(client, order, kind):
    response = client.get(f"/orders/{order['id']}/documents/{kind}/pdf")
    return " ".join(read_pdf_text(response.content).split())


def get_block(client, order, kind, block_kind):
    document = read_json(client.get(f"/orders/{order['id']}/documents/{kind}/print-document"))
    [block] = [block for block in document["blocks"] if block["kind"] == block_kind]
    return block


def scan_order_ids(client, code):
    return [
        order["id"] for order in read_json(client.get("/barcodes", params={"code": code}))["orders"]
    ]


def test_receipt_holds_intake_details_and_terms(owner_client, order):
    read_json(owner_client.patch("/company", json={"serviceTerms": "Odbiór w 30 dni."}))

    text = get_document_text(owner_client, order, "intake-receipt")

    expected_texts = ("Kabel zasilający", "Rysa na pokrywie", "400,00 zł", "Odbiór w 30 dni.")
    assert [expected for expected in expected_texts if expected not in text] == []


def test_receipt_code_opens_order_after_revocation(owner_client, order):
    block = get_block(owner_client, order, "intake-receipt", "qrCode")
    url = f"{get_status_url(owner_client, order)}#{order['id']}"

    owner_client.delete(f"/orders/{order['id']}/status-link")

    assert block["path"] == create_qr_code_block(url).path
    assert scan_order_ids(owner_client, url) == [order["id"]]


def test_receipt_code_is_unknown_to_other_company(owner_client, other_company_client, order):
    assert scan_order_ids(other_company_client, get_status_url(owner_client, order)) == []


def test_label_code_opens_order(owner_client, order):
    block = get_block(owner_client, order, "device-label", "qrCode")

    assert block["path"] == create_qr_code_block(order["number"]).path
    assert scan_order_ids(owner_client, order["number"]) == [order["id"]]


def test_offline_inspection_reaches_service_report(technician_client, order):
    answer = {
        "position": 1,
        "label": "Ciśnienie",
        "type": "number",
        "unit": "bar",
        "numberValue": "1.5",
    }
    response = sync_mutations(
        technician_client,
        build_mutation("change_order_status", orderId=order["id"], status="in_progress"),
        build_mutation("update_order", orderId=order["id"], workPerformed="Wyczyszczono palnik"),
        build_mutation("update_order_checklist", orderId=order["id"], answers=[answer]),
        build_mutation("create_counter_reading", deviceId=order["deviceId"], value=5321),
        build_mutation("create_order_signature", orderId=order["id"], signerName="Jan Kłos"),
        build_mutation("change_order_status", orderId=order["id"], status="done"),
        build_mutation("change_order_status", orderId=order["id"], status="handed_over"),
    )

    text = get_document_text(technician_client, order, "service-report")

    expected_texts = ("Wyczyszczono palnik", "Ciśnienie 1,5 bar", "5 321", "246,00 zł", "Jan Kłos")
    assert set(read_outcomes(response)) == {"applied"}
    assert [expected for expected in expected_texts if expected not in text] == []


def test_report_leaves_out_photo_without_file(owner_client, order):
    create_photo(owner_client, order, stage="before")
    shutil.rmtree(get_company_directory(owner_client.company["id"]))
    create_photo(owner_client, order, stage="after")

    block = get_block(owner_client, order, "service-report", "photos")

    assert [photo["caption"] for photo in block["photos"]] == ["Po"]


def test_report_shows_before_photos_first(owner_client, order):
    create_photo(owner_client, order, stage="after")
    create_photo(owner_client, order, stage="before")

    block = get_block(owner_client, order, "service-report", "photos")

    assert [photo["caption"] for photo in block["photos"]] == ["Przed", "Po"]


def test_report_of_covered_work_has_no_prices(owner_client, order):
    read_json(patch_order(owner_client, order, coverage="warranty"))

    text = get_document_text(owner_client, order, "service-report")

    assert "Robocizna" in text
    assert "246,00" not in text


def test_report_of_cancelled_order_has_no_lines(owner_client, order):
    change_order_status(owner_client, order, "cancelled")

    assert "Robocizna" not in get_document_text(owner_client, order, "service-report")


def test_email_carries_service_report(technician_client, order, smtp_server):
    response = technician_client.post(
        f"/orders/{order['id']}/documents/service-report/email", json={}
    )

    run_delivery_task(technician_client, read_json(response))

    [email] = smtp_server.emails
    [attachment] = email.iter_attachments()
    assert order["number"] in read_pdf_text(attachment.get_content())
