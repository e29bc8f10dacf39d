import pytest

from tests.factories.customers import create_customer, create_device
from tests.factories.orders import change_order_status, create_order, get_order
from tests.support.api import read_field_errors, read_json, read_refusal

ITEMS = [
    {"label": "Czyszczenie palnika", "type": "tick"},
    {"label": "Ciąg kominowy", "type": "number", "unit": "Pa"},
]


def post_template(client, **fields):
    return client.post(
        "/checklist-templates", json={"deviceKind": "Kocioł", "items": ITEMS, **fields}
    )


def patch_answers(client, order, *answers):
    return client.patch(f"/orders/{order['id']}/checklist", json={"answers": answers})


@pytest.fixture
def template(owner_client):
    return read_json(post_template(owner_client))


@pytest.fixture
def order(owner_client):
    return create_order(owner_client)


@pytest.fixture
def boiler_order(owner_client):
    customer = create_customer(owner_client)
    device = create_device(owner_client, customer, kind="KOCIOŁ")
    return create_order(owner_client, customer, deviceId=device["id"])


def test_technician_lists_templates(technician_client, template):
    assert read_json(technician_client.get("/checklist-templates")) == [template]


def test_update_replaces_items(owner_client, template):
    read_json(
        owner_client.patch(f"/checklist-templates/{template['id']}", json={"items": ITEMS[1:]})
    )

    [template] = read_json(owner_client.get("/checklist-templates"))
    assert template["items"] == [{**ITEMS[1], "position": 1}]


@pytest.mark.usefixtures("template")
def test_device_kind_has_one_template(owner_client):
    assert read_field_errors(post_template(owner_client, deviceKind="KOCIOŁ")) == {
        "deviceKind": "already_exists"
    }


def test_labels_are_unique(owner_client):
    assert read_field_errors(post_template(owner_client, items=ITEMS * 2)) == {
        "items": "duplicate_label"
    }


def test_office_cannot_create_template(office_client):
    assert read_refusal(post_template(office_client)) == (403, "forbidden")


def test_answers_merge_by_label(owner_client, order, template):
    tick, number = template["items"]
    patch_answers(owner_client, order, {**tick, "isChecked": True}, {**number, "numberValue": "1"})

    response = patch_answers(owner_client, order, {**number, "numberValue": "-12,5"})

    answers = read_json(response)["checklistAnswers"]
    assert (answers[0]["isChecked"], answers[1]["numberValue"]) == (True, "-12.5")


def test_first_answer_copies_skipped_items(owner_client, boiler_order, template):
    tick, number = template["items"]

    response = patch_answers(owner_client, boiler_order, {**number, "numberValue": "0"})

    assert read_json(response)["checklistAnswers"] == [
        {**tick, "isChecked": False, "numberValue": None, "textValue": None},
        {**number, "isChecked": False, "numberValue": "0", "textValue": None},
    ]


def test_removed_item_stays_only_if_answered(owner_client, boiler_order, template):
    answer = {**template["items"][1], "numberValue": "0"}
    patch_answers(owner_client, boiler_order, answer)
    items = [{"label": "Zalecenia", "type": "text"}]
    read_json(owner_client.patch(f"/checklist-templates/{template['id']}", json={"items": items}))

    answers = read_json(patch_answers(owner_client, boiler_order, answer))["checklistAnswers"]

    assert [answer["label"] for answer in answers] == ["Zalecenia", "Ciąg kominowy"]


def test_answers_outlive_their_template(owner_client, order, template):
    expected = read_json(patch_answers(owner_client, order, *template["items"]))

    assert owner_client.delete(f"/checklist-templates/{template['id']}").status_code == 204
    assert get_order(owner_client, order) == expected


def test_closed_order_accepts_late_answers(owner_client, order, template):
    change_order_status(owner_client, order, "cancelled")

    response = patch_answers(owner_client, order, *template["items"])

    assert len(read_json(response)["checklistAnswers"]) == len(ITEMS)


def test_unassigned_technician_cannot_answer(technician_client, order, template):
    response = patch_answers(technician_client, order, *template["items"])

    assert read_refusal(response) == (403, "order_not_assigned")
