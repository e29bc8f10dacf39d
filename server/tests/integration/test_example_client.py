import json
import sqlite3
import subprocess
import sys
from contextlib import closing
from pathlib import Path

import pytest

from tests.factories.integration import create_api_key
from tests.factories.orders import build_order_line, create_order

CLIENT_PATH = Path(__file__).parents[3] / "dev" / "main_edition_client.py"


@pytest.fixture
def database_path(tmp_path):
    return tmp_path / "replica.sqlite"


@pytest.fixture
def run_client(live_client, database_path):
    def run_with_new_key(owner_client, *arguments):
        environment = {
            "SERWO_API_URL": str(live_client.base_url),
            "SERWO_API_KEY": create_api_key(owner_client)["secret"],
        }
        command = [sys.executable, CLIENT_PATH, database_path, *arguments]
        subprocess.run(command, env=environment, check=True)

    return run_with_new_key


def read_records(database_path, entity):
    with closing(sqlite3.connect(database_path)) as database:
        rows = database.execute("SELECT data FROM records WHERE entity = ?", [entity])
        return [json.loads(data) for [data] in rows]


def test_client_pushes_records_and_pulls_them(owner_client, run_client, database_path, tmp_path):
    records = {
        "customers": [{"externalId": "K1", "name": "Żółć"}],
        "devices": [{"externalId": "U1", "customerExternalId": "K1", "kind": "Kopiarka"}],
    }
    records_path = tmp_path / "records.json"
    records_path.write_text(json.dumps(records))

    run_client(owner_client, "--push", records_path)

    [customer] = read_records(database_path, "customers")
    [device] = read_records(database_path, "devices")
    assert (customer["name"], device["customerId"]) == ("Żółć", customer["id"])


def test_client_applies_deletions_on_next_run(owner_client, run_client, database_path):
    order = create_order(owner_client, lines=[build_order_line(), build_order_line(name="Dojazd")])
    run_client(owner_client)
    owner_client.delete(f"/orders/{order['id']}/lines/{order['lines'][0]['id']}")

    run_client(owner_client)

    assert [line["name"] for line in read_records(database_path, "orderLines")] == ["Dojazd"]


def test_client_restarts_after_expired_cursor(
    owner_client, other_company_client, run_client, database_path
):
    run_client(other_company_client)

    run_client(owner_client)

    [company] = read_records(database_path, "companies")
    assert company["id"] == owner_client.company["id"]
