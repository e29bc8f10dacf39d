from uuid import UUID

from serwo.messages.tasks import deliver_message
from tests.factories.customers import create_customer
from tests.support.api import read_json

CUSTOMER_EMAIL = "klos@example.com"
CUSTOMER_PHONE = "+48600100200"


def create_customer_with_contacts(client, **fields):
    return create_customer(client, **{"email": CUSTOMER_EMAIL, "phone": CUSTOMER_PHONE, **fields})


def post_message(client, customer=None, **fields):
    customer = customer or create_customer_with_contacts(client)
    message = {"customerId": customer["id"], "channel": "email", "body": "Sprzęt jest gotowy."}
    return client.post("/messages", json={**message, **fields})


def create_message(client, customer=None, **fields):
    return read_json(post_message(client, customer, **fields))


def get_message(client, message):
    return read_json(client.get(f"/messages/{message['id']}"))


def run_delivery_task(client, message):
    """Run the delivery task of `message` in this process and return the updated message."""
    deliver_message(client.company_id, UUID(message["id"]))
    return get_message(client, message)


def send_message(client, customer=None, **fields):
    """Create a message, run its first delivery attempt and return it."""
    return run_delivery_task(client, create_message(client, customer, **fields))


def post_resend(client, message):
    return client.post(f"/messages/{message['id']}/resend")


def read_delivery_result(message):
    return message["status"], message["failureCode"]
