from typing import Annotated

from fastapi import APIRouter, Depends, Request

from serwo.auth.tokens import hash_secret
from serwo.core.config import get_settings
from serwo.core.database import SessionDependency
from serwo.core.errors import ForbiddenError
from serwo.core.rate_limits import enforce_rate_limit
from serwo.workspaces import creation, sign_in
from serwo.workspaces.schemas import (
    AuthOptions,
    LoginRequest,
    RefreshRequest,
    RegistrationRequest,
    SignInResponse,
)

router = APIRouter(tags=["auth"])


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]


@router.get("/auth/options")
async def get_auth_options() -> AuthOptions:
    return AuthOptions(registration_enabled=get_settings().registration_enabled)


@router.post("/auth/login")
def sign_in_user(
    session: SessionDependency, client_address: ClientAddress, request: LoginRequest
) -> SignInResponse:
    settings = get_settings()
    account_key = hash_secret(f"{request.workspace_code}:{request.email}".lower())
    enforce_rate_limit(settings.address_login_rate_limit, "login-address", client_address)
    enforce_rate_limit(settings.login_rate_limit, "login-account", account_key)
    return sign_in.sign_in_with_password(session, request=request)


@router.post("/auth/demo", status_code=201)
def create_demo_workspace(
    session: SessionDependency, client_address: ClientAddress
) -> SignInResponse:
    enforce_rate_limit(get_settings().workspace_creation_rate_limit, "workspace", client_address)
    return sign_in.sign_in_user(session, user=creation.create_demo_workspace(session))


@router.post("/auth/register", status_code=201)
def register_workspace(
    session: SessionDependency, client_address: ClientAddress, request: RegistrationRequest
) -> SignInResponse:
    settings = get_settings()
    if not settings.registration_enabled:
        raise ForbiddenError("registration_disabled", "REGISTRATION_ENABLED is not set.")
    enforce_rate_limit(settings.workspace_creation_rate_limit, "workspace", client_address)
    return sign_in.sign_in_user(session, user=creation.create_workspace(session, request=request))


@router.post("/auth/refresh")
def refresh_access_token(session: SessionDependency, request: RefreshRequest) -> SignInResponse:
    return sign_in.refresh_access(session, secret=request.refresh_token)


@router.post("/auth/logout", status_code=204)
def sign_out_user(session: SessionDependency, request: RefreshRequest) -> None:
    sign_in.revoke_refresh_token(session, secret=request.refresh_token)
