import re

from serwo.core.database import open_session
from serwo.core.tenancy import NO_COMPANY_ID
from serwo.staff.tasks import list_due_code_ids, send_account_email
from tests.factories.workspaces import generate_credentials
from tests.support.api import UserClient, read_json
from tests.support.smtp import read_email_text


def generate_password():
    return generate_credentials()["password"]


def get_account(client, user=None):
    """Return the fields that identify `user`, by default the client's own, before sign-in."""
    return {
        "workspaceCode": client.company["workspaceCode"],
        "email": (user or client.user)["email"],
    }


def build_user(**fields):
    email = generate_credentials()["email"]
    return {"name": "Piotr Żak", "role": "technician", "email": email, **fields}


def create_user(owner_client, **fields):
    """Without a `password`, the user is invited."""
    return read_json(owner_client.post("/users", json=build_user(**fields)))


def create_login(owner_client, password=None):
    """Add a technician and return the body of their `POST /auth/login`."""
    password = password or generate_password()
    user = create_user(owner_client, password=password)
    return {**get_account(owner_client, user), "password": password}


def sign_in(anonymous_client, login):
    return UserClient(anonymous_client, read_json(anonymous_client.post("/auth/login", json=login)))


def refresh_access(client):
    body = {"refreshToken": client.refresh_token}
    return client.anonymous_client.post("/auth/refresh", json=body)


def update_user(owner_client, user, **fields):
    return read_json(owner_client.patch(f"/users/{user['id']}", json=fields))


def send_due_emails():
    with open_session() as session:
        code_ids = list_due_code_ids(session)
    for code_id in code_ids:
        send_account_email(NO_COMPANY_ID, code_id)


def read_codes(smtp_server, account):
    emails = [email for email in smtp_server.emails if email["To"] == account["email"]]
    return [re.search(r"One-time code: (\d{8})", read_email_text(email))[1] for email in emails]


def receive_codes(smtp_server, account):
    """Do the worker's job, and return the codes that `account` has received, oldest first."""
    send_due_emails()
    return read_codes(smtp_server, account)


def submit_code(anonymous_client, account, code, **fields):
    body = {**account, "code": code, "password": generate_password(), **fields}
    return anonymous_client.post("/auth/set-password", json=body)
