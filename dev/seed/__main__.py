"""Seeds the migrated, empty database at DATABASE_URL. Each area has a module and a step here."""

from fastapi.testclient import TestClient
from sqlalchemy import text

from seed.company import create_workspace
from seed.customers import seed_customers
from seed.orders import seed_orders
from serwo.core.config import get_settings
from serwo.core.database import get_engine
from serwo.main import create_app

SEED_STEPS = [
    seed_customers,
    seed_orders,
]
# A token that is issued at the start of the history must stay valid until today.
ACCESS_TOKEN_LIFETIME_SECONDS = 2 * 365 * 24 * 3600


def main() -> None:
    get_settings().access_token_lifetime_seconds = ACCESS_TOKEN_LIFETIME_SECONDS
    with TestClient(create_app()) as http_client:
        workspace = create_workspace(http_client)
        for seed_step in SEED_STEPS:
            seed_step(workspace)
    with get_engine().begin() as connection:
        connection.execute(text("ANALYZE"))


main()
