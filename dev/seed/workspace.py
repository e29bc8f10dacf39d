"""What the seed steps share: API clients, the records created so far, and the data files."""

import csv
from dataclasses import dataclass, field
from functools import partialmethod
from pathlib import Path
from typing import Any

from fastapi.testclient import TestClient

Record = dict[str, Any]


class ApiClient:
    """Sends requests as the user of `sign_in`, or anonymously, and raises on any refusal."""

    def __init__(self, http_client: TestClient, sign_in: Record | None = None) -> None:
        self.http_client = http_client
        self.user = sign_in["user"] if sign_in else None
        self.headers = {"Authorization": f"Bearer {sign_in['accessToken']}"} if sign_in else {}

    def request(self, method: str, path: str, body: Record | None = None, **options: Any) -> Any:
        response = self.http_client.request(
            method, path, json=body, headers=self.headers, **options
        )
        if not response.is_success:
            raise RuntimeError(f"{method} {path} returned {response.status_code}: {response.text}")
        return response.json() if response.content else None

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    patch = partialmethod(request, "PATCH")


@dataclass
class Workspace:
    """`clients` is keyed by login, `customers` by name and `devices` by serial number."""

    clients: dict[str, ApiClient]
    customers: dict[str, Record] = field(default_factory=dict)
    devices: dict[str, Record] = field(default_factory=dict)
    orders: list[Record] = field(default_factory=list)

    @property
    def office(self) -> ApiClient:
        return self.clients["office"]


def read_rows(file_name: str) -> list[Record]:
    """Return the rows of `data/<file_name>` without their empty cells."""
    with (Path(__file__).parent / "data" / file_name).open(encoding="utf-8", newline="") as file:
        rows = csv.DictReader(file, delimiter=";")
        return [{column: value for column, value in row.items() if value} for row in rows]
