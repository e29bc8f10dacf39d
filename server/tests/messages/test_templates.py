import pytest

from tests.factories.customers import create_customer
from tests.factories.orders import build_order_line, create_order
from tests.factories.workspaces import complete_company_details
from tests.support.api import read_field_errors, read_json, read_refusal


def put_template(client, key="ready_for_pickup", **fields):
    template = {"subject": "Gotowe", "body": "Zapraszamy, {customerName}", **fields}
    return client.put(f"/message-templates/{key}", json=template)


def request_rendering(client, key="ready_for_pickup", **query):
    return client.get(f"/message-templates/{key}/render", params=query)


def list_templates(client):
    return read_json(client.get("/message-templates"))


def test_default_templates_pass_validation(owner_client):
    responses = [
        put_template(owner_client, item["key"], subject=item["subject"], body=item["body"])
        for item in list_templates(owner_client)
    ]

    assert {response.status_code for response in responses} == {200}


def test_render_template_for_order(owner_client, technician_client):
    complete_company_details(owner_client, phone="42 630 10 20")
    order = create_order(owner_client, lines=[build_order_line()])

    text = read_json(request_rendering(technician_client, orderId=order["id"]))

    assert text["subject"] == f"Zlecenie {order['number']} jest gotowe do odbioru"
    assert text["body"].splitlines() == [
        "Dzień dobry,",
        "Państwa sprzęt jest gotowy do odbioru. Zapraszamy!",
        f"Numer zlecenia: {order['number']}",
        "Koszt: 246,00\u00a0zł",
        "Adres: ul. Piotrkowska 12, Łódź",
        "Serwis Testowy",
        "tel. +48 42 630 10 20",
    ]


def test_render_template_omits_lines_without_values(owner_client):
    customer = create_customer(owner_client)

    text = read_json(request_rendering(owner_client, "on_my_way", customerId=customer["id"]))

    assert text["body"].splitlines() == [
        "Dzień dobry,",
        "nasz serwisant jest już w drodze do Państwa.",
        "Serwis Testowy",
    ]


def test_render_template_keeps_only_line(owner_client):
    read_json(put_template(owner_client, body="Gotowe {deviceName}"))
    customer = create_customer(owner_client)

    text = read_json(request_rendering(owner_client, customerId=customer["id"]))

    assert text["body"] == "Gotowe "


def test_placeholder_in_value_stays_text(owner_client):
    read_json(put_template(owner_client))
    customer = create_customer(owner_client, name=r"{companyName} \1")

    text = read_json(request_rendering(owner_client, customerId=customer["id"]))

    assert text["body"] == r"Zapraszamy, {companyName} \1"


def test_render_template_requires_customer_or_order(owner_client):
    assert read_field_errors(request_rendering(owner_client)) == {"customerId": "required"}


@pytest.mark.parametrize(
    ("field_name", "text"),
    [
        ("subject", "{password}"),
        ("body", "{invoiceList}"),
        ("body", "{customerName.__class__}"),
        ("body", "{customerName!r}"),
        ("body", "{}"),
    ],
)
def test_template_refuses_unlisted_placeholder(owner_client, field_name, text):
    response = put_template(owner_client, **{field_name: text})

    assert read_field_errors(response) == {field_name: "unknown_placeholder"}


def test_reminder_template_requires_invoice_list(owner_client):
    response = put_template(owner_client, "payment_reminder")

    assert read_field_errors(response) == {"body": "missing_placeholder"}


def test_second_edit_replaces_first(owner_client):
    read_json(put_template(owner_client))

    template = read_json(put_template(owner_client, body="Do odbioru"))

    assert (template["body"], template["isCustomized"]) == ("Do odbioru", True)


def test_reset_restores_default(owner_client):
    default_templates = list_templates(owner_client)
    read_json(put_template(owner_client))

    read_json(owner_client.post("/message-templates/ready_for_pickup/reset"))

    assert list_templates(owner_client) == default_templates


def test_edit_leaves_other_workspace_unchanged(owner_client, other_company_client):
    other_template = read_json(put_template(other_company_client, body="Do odbioru"))

    read_json(put_template(owner_client))

    assert other_template in list_templates(other_company_client)


def test_office_cannot_edit_template(office_client):
    assert read_refusal(put_template(office_client)) == (403, "forbidden")


def test_technician_lists_no_reminder_template(technician_client):
    assert {template["kind"] for template in list_templates(technician_client)} == {"general"}
