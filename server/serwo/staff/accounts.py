"""Identifies a user before sign-in, by workspace code and e-mail address."""

from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.orm import Session

from serwo.auth.models import User
from serwo.auth.tokens import hash_secret
from serwo.companies.models import Company
from serwo.companies.service import get_company
from serwo.core.config import get_settings
from serwo.core.rate_limits import enforce_rate_limit, reset_rate_limit

LOGIN_LIMIT_SCOPE = "login-account"


@dataclass(frozen=True)
class Account:
    """Both fields are in lower case."""

    workspace_code: str
    email: str

    @property
    def rate_limit_key(self) -> str:
        """A digest, which keeps the e-mail address out of Redis."""
        return hash_secret(f"{self.workspace_code}:{self.email}")


def get_account(session: Session, user: User) -> Account:
    return Account(get_company(session).workspace_code, user.email)


def find_user(session: Session, account: Account) -> User | None:
    return session.scalar(
        select(User)
        .join(Company)
        .where(Company.workspace_code == account.workspace_code, User.email == account.email)
        .execution_options(all_companies=True)
    )


def enforce_login_limit(account: Account) -> None:
    enforce_rate_limit(get_settings().login_rate_limit, LOGIN_LIMIT_SCOPE, account.rate_limit_key)


def reset_login_limit(account: Account) -> None:
    reset_rate_limit(get_settings().login_rate_limit, LOGIN_LIMIT_SCOPE, account.rate_limit_key)
