"""The signed-in user of a request, and the dependencies that require a role."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from serwo.auth.models import RefreshToken, Role, User
from serwo.auth.tokens import InvalidTokenError, decode_access_token
from serwo.core.database import SessionDependency
from serwo.core.errors import ForbiddenError, UnauthorizedError
from serwo.core.rate_limits import enforce_user_request_limit
from serwo.core.tenancy import set_company_id

# Built once, because every request runs it. The join ends access when the sign-in is revoked.
SELECT_SIGNED_IN_USER = (
    select(User.name, User.role, User.active)
    .join(RefreshToken)
    .where(RefreshToken.id == bindparam("refresh_token_id"))
    .execution_options(prepare=True)
)


@dataclass(frozen=True)
class Actor:
    user_id: UUID
    company_id: UUID
    refresh_token_id: UUID
    name: str
    role: Role

    @property
    def is_technician(self) -> bool:
        return self.role is Role.TECHNICIAN


class AccountDisabledError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("account_disabled", "The user account is disabled.")


def authenticate_actor(session: Session, *, access_token: str) -> Actor:
    """Load the user of `access_token` and restrict `session` to their company."""
    claims = decode_access_token(access_token)
    parameters = {"refresh_token_id": claims.refresh_token_id}
    user = session.connection().execute(SELECT_SIGNED_IN_USER, parameters).first()
    if user is None:
        raise InvalidTokenError
    if not user.active:
        raise AccountDisabledError
    set_company_id(session, claims.company_id)
    return Actor(claims.user_id, claims.company_id, claims.refresh_token_id, user.name, user.role)


def require_role(actor: Actor, *roles: Role) -> None:
    if actor.role not in roles:
        raise ForbiddenError("forbidden", f"Role {actor.role} is not one of: {', '.join(roles)}.")


def get_actor(
    session: SessionDependency,
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
) -> Actor:
    if credentials is None:
        raise InvalidTokenError
    actor = authenticate_actor(session, access_token=credentials.credentials)
    enforce_user_request_limit(actor.user_id)
    return actor


CurrentActor = Annotated[Actor, Depends(get_actor)]


async def require_office(actor: CurrentActor) -> None:
    require_role(actor, Role.OWNER, Role.OFFICE)


async def require_owner(actor: CurrentActor) -> None:
    require_role(actor, Role.OWNER)


# Values for the `dependencies` of a router or a route.
ANY_ROLE = (Depends(get_actor),)
OFFICE_ROLES = (Depends(require_office),)
OWNER_ROLE = (Depends(require_owner),)
