import pytest

from tests.factories.messages import create_customer_with_contacts
from tests.factories.reminders import create_overdue_invoice
from tests.factories.workspaces import complete_company_details


@pytest.fixture
def customer(owner_client, smtp_server):
    """A customer of a workspace that can issue invoices and send e-mail."""
    complete_company_details(owner_client)
    return create_customer_with_contacts(owner_client, nip="1234563218")


@pytest.fixture
def overdue_invoice(owner_client, customer):
    return create_overdue_invoice(owner_client, customer)


@pytest.fixture
def overdue_customer(customer, overdue_invoice):
    return customer
