"""The company and one user for each login in `dev/logins.json`."""

import json
from pathlib import Path

from fastapi.testclient import TestClient

from seed.clock import WORKSPACE_CREATED_AT, set_clock
from seed.workspace import ApiClient, Record, Workspace

SEED_DIRECTORY = Path(__file__).parent
LOGINS = json.loads((SEED_DIRECTORY.parent / "logins.json").read_bytes())
COMPANY_DETAILS = json.loads((SEED_DIRECTORY / "data" / "company.json").read_bytes())
COMMISSION_PCT_BY_ROLE = {"office": "0", "technician": "10"}


def create_user_client(owner: ApiClient, user: Record) -> ApiClient:
    credentials = {"email": user["email"], "password": LOGINS["password"]}
    commission = {"commissionPct": COMMISSION_PCT_BY_ROLE[user["role"]]}
    owner.post("/users", user | credentials | commission)
    sign_in = owner.post("/auth/login", credentials | {"workspaceCode": LOGINS["workspaceCode"]})
    return ApiClient(owner.http_client, sign_in)


def create_workspace(http_client: TestClient) -> Workspace:
    users = LOGINS["users"]
    registration = {
        "companyName": LOGINS["companyName"],
        "name": users["owner"]["name"],
        "email": users["owner"]["email"],
        "password": LOGINS["password"],
    }
    with set_clock(WORKSPACE_CREATED_AT):
        owner = ApiClient(http_client, ApiClient(http_client).post("/auth/register", registration))
        owner.patch("/company", COMPANY_DETAILS)
        staff_clients = {
            login: create_user_client(owner, user)
            for login, user in users.items()
            if login != "owner"
        }
    return Workspace(clients={"owner": owner} | staff_clients)
