"""What the seed steps share: API clients, the records created so far, and the data files."""

import csv
from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import datetime
from functools import partialmethod
from pathlib import Path
from typing import Any

from fastapi.testclient import TestClient

from seed.scheduler import Scheduler

Record = dict[str, Any]


class ApiClient:
    """Sends requests as the user of `sign_in`, or anonymously, and raises on any refusal."""

    def __init__(self, http_client: TestClient, sign_in: Record | None = None) -> None:
        self.http_client = http_client
        self.user = sign_in["user"] if sign_in else None
        self.company = sign_in["company"] if sign_in else None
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
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")


@dataclass
class Workspace:
    """Keys: a login for `clients` and `vans`, a name for `customers`, a serial number for
    `devices` and `contracts`, a SKU for `products`, and the `code` column for `suppliers`.
    """

    clients: dict[str, ApiClient]
    customers: dict[str, Record] = field(default_factory=dict)
    devices: dict[str, Record] = field(default_factory=dict)
    contracts: dict[str, Record] = field(default_factory=dict)
    products: dict[str, Record] = field(default_factory=dict)
    suppliers: dict[str, Record] = field(default_factory=dict)
    main_warehouse: Record = field(default_factory=dict)
    vans: dict[str, Record] = field(default_factory=dict)
    scheduler: Scheduler = field(default_factory=Scheduler)

    @property
    def office(self) -> ApiClient:
        return self.clients["office"]

    def schedule_action(
        self, instant: datetime, action: Callable[..., object], *arguments: Any
    ) -> None:
        """Call `action(workspace, *arguments)` with the clock at `instant`."""
        self.scheduler.add_action(instant, action, self, *arguments)


def read_rows(file_name: str) -> list[Record]:
    """Return the rows of `data/<file_name>` without their empty cells."""
    with (Path(__file__).parent / "data" / file_name).open(encoding="utf-8", newline="") as file:
        rows = csv.DictReader(file, delimiter=";")
        return [{column: value for column, value in row.items() if value} for row in rows]
