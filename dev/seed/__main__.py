"""Seeds the migrated, empty database at DATABASE_URL. Each area has a module and a step here."""

from fastapi.testclient import TestClient
from sqlalchemy import text

from seed.catalog import seed_catalog
from seed.checklists import seed_checklists
from seed.company import create_workspace
from seed.contracts import seed_contracts
from seed.customers import seed_customers
from seed.messages import seed_messages
from seed.orders import seed_orders
from seed.payables import seed_payables
from seed.sales import seed_sales
from seed.stock import seed_stock
from serwo.core.config import get_settings
from serwo.core.database import get_engine
from serwo.main import create_app

SEED_STEPS = [
    seed_customers,
    seed_catalog,
    seed_checklists,
    seed_payables,
    seed_stock,
    seed_contracts,
    seed_orders,
    seed_sales,
    seed_messages,
]
# A token that is issued at the start of the history must stay valid until today.
ACCESS_TOKEN_LIFETIME_SECONDS = 2 * 365 * 24 * 3600
# The development password is public, so bcrypt's lowest cost is enough.
PASSWORD_HASH_ROUNDS = 4


def main() -> None:
    get_settings().access_token_lifetime_seconds = ACCESS_TOKEN_LIFETIME_SECONDS
    get_settings().password_hash_rounds = PASSWORD_HASH_ROUNDS
    with TestClient(create_app()) as http_client:
        workspace = create_workspace(http_client)
        for seed_step in SEED_STEPS:
            seed_step(workspace)
        workspace.scheduler.run_actions()
    with get_engine().begin() as connection:
        connection.execute(text("ANALYZE"))


main()
