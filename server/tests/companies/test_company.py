import pytest

from tests.support.api import read_field_errors, read_json, read_refusal


@pytest.mark.parametrize(
    ("field_name", "typed_value", "expected"),
    [
        ("bankAccount", "61 1090 1014 0000 0712 1981 2874", "PL61109010140000071219812874"),
        ("postalCode", "90006", "90-006"),
        ("vatExemptionBasis", " ", None),
    ],
)
def test_update_company_normalizes_field(owner_client, field_name, typed_value, expected):
    read_json(owner_client.patch("/company", json={field_name: typed_value}))

    assert read_json(owner_client.get("/company"))[field_name] == expected


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("bankAccount", "62 1090 1014 0000 0712 1981 2874", "invalid_bank_account"),
        ("postalCode", "9006", "invalid_postal_code"),
        ("paymentTermDays", 366, "too_large"),
        ("name", None, "invalid"),
    ],
)
def test_update_company_refuses_invalid_field(owner_client, field_name, value, expected_code):
    response = owner_client.patch("/company", json={field_name: value})

    assert read_field_errors(response) == {field_name: expected_code}


def test_exempt_company_defaults_to_exempt_rate(owner_client):
    company = read_json(owner_client.patch("/company", json={"vatFiling": "exempt"}))

    assert company["defaultVatRate"] == "zw"


def test_office_cannot_update_company(office_client):
    assert read_refusal(office_client.patch("/company", json={"name": "X"})) == (403, "forbidden")


def test_only_owner_reads_birth_date(owner_client, office_client):
    company = read_json(owner_client.patch("/company", json={"ownerBirthDate": "1980-05-01"}))

    assert company["ownerBirthDate"] == "1980-05-01"
    assert read_json(office_client.get("/company"))["ownerBirthDate"] is None
