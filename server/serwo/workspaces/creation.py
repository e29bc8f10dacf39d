"""Creates a workspace: a company with its owner and default settings."""

import secrets
from uuid import uuid4

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from serwo.auth.models import Role, User
from serwo.auth.passwords import hash_password
from serwo.companies.models import Company
from serwo.core.records import acquire_transaction_lock, add_record
from serwo.core.tenancy import set_company_id
from serwo.numbering.service import create_default_series
from serwo.stock.models import Warehouse
from serwo.workspaces.schemas import RegistrationRequest

MAIN_WAREHOUSE_NAME = "Magazyn główny"
MAX_SLUG_LENGTH = 24
# Leaves out the characters that are easy to confuse when a code is typed from a screen.
SUFFIX_ALPHABET = "abcdefghjkmnpqrstuvwxyz23456789"
SUFFIX_LENGTH = 4


def generate_workspace_code(session: Session, *, company_name: str) -> str:
    """Return an unused code such as `kopiarki-lodz`, with a random suffix where it is needed."""
    statement = select(
        func.regexp_replace(func.fold_search_text(company_name), "[^a-z0-9]+", "-", "g")
    )
    slug: str = session.scalars(statement).one()[:MAX_SLUG_LENGTH].strip("-") or "serwis"
    acquire_transaction_lock(session, f"workspace-code:{slug}")
    code = slug
    while session.scalar(select(Company.id).where(Company.workspace_code == code)):
        suffix = "".join(secrets.choice(SUFFIX_ALPHABET) for _ in range(SUFFIX_LENGTH))
        code = f"{slug}-{suffix}"
    return code


def store_workspace(session: Session, *, company: Company, owner: User) -> User:
    company.id = uuid4()
    company.workspace_code = generate_workspace_code(session, company_name=company.name)
    set_company_id(session, company.id)
    session.add(company)
    session.flush()
    create_default_series(session)
    session.add(Warehouse(name=MAIN_WAREHOUSE_NAME, is_main=True))
    return add_record(session, owner)


def create_workspace(session: Session, *, request: RegistrationRequest) -> User:
    """Create a real workspace, restrict `session` to it, and return its owner."""
    owner = User(
        name=request.name,
        email=request.email,
        role=Role.OWNER,
        password_hash=hash_password(request.password),
    )
    return store_workspace(session, company=Company(name=request.company_name), owner=owner)


def create_demo_workspace(session: Session) -> User:
    """Create an empty workspace whose fictitious details allow invoices and test exports."""
    company = Company(
        is_demo=True,
        name="Serwis Demo",
        nip="1234563218",
        email="demo@example.com",
        street="ul. Przykładowa",
        building_number="1",
        postal_code="00-001",
        city="Warszawa",
        commune="Warszawa",
        county="Warszawa",
        voivodeship="mazowieckie",
        tax_office_code="1435",
        bank_account="PL61109010140000071219812874",
        vat_exemption_basis="art. 43 ust. 1 ustawy o VAT",
    )
    owner = User(name="Jan Próbny", email="demo@example.com", role=Role.OWNER)
    return store_workspace(session, company=company, owner=owner)
