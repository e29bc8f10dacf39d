from fastapi import Depends

from serwo.core.config import get_settings
from serwo.core.database import SessionDependency
from serwo.core.errors import ForbiddenError
from serwo.core.mail import is_mail_configured
from serwo.core.rate_limits import ClientAddress, enforce_rate_limit
from serwo.core.routing import CommittingRouter
from serwo.staff.accounts import enforce_login_limit, reset_login_limit
from serwo.staff.codes import issue_code
from serwo.staff.models import CodePurpose
from serwo.workspaces import creation, sign_in
from serwo.workspaces.schemas import (
    AccountRequest,
    AuthOptions,
    LoginRequest,
    RefreshRequest,
    RegistrationRequest,
    SetPasswordRequest,
    SignInResponse,
)

router = CommittingRouter(tags=["auth"])


def limit_address_attempts(client_address: ClientAddress) -> None:
    enforce_rate_limit(get_settings().address_login_rate_limit, "login-address", client_address)


ADDRESS_LIMIT = (Depends(limit_address_attempts),)


@router.get("/auth/options")
async def get_auth_options() -> AuthOptions:
    return AuthOptions(
        registration_enabled=get_settings().registration_enabled, email_enabled=is_mail_configured()
    )


@router.post("/auth/login", dependencies=ADDRESS_LIMIT)
def sign_in_user(session: SessionDependency, request: LoginRequest) -> SignInResponse:
    enforce_login_limit(request.account)
    response = sign_in.sign_in_with_password(session, request=request)
    reset_login_limit(request.account)
    return response


@router.post("/auth/forgot-password", status_code=204, dependencies=ADDRESS_LIMIT)
def request_password_reset(session: SessionDependency, request: AccountRequest) -> None:
    """E-mails a code to the account. The answer is the same if the account does not exist."""
    limit = get_settings().password_reset_rate_limit
    enforce_rate_limit(limit, "password-reset", request.account.rate_limit_key)
    issue_code(session, account=request.account, purpose=CodePurpose.PASSWORD_RESET)


@router.post("/auth/set-password", dependencies=ADDRESS_LIMIT)
def set_password_with_code(
    session: SessionDependency, request: SetPasswordRequest
) -> SignInResponse:
    return sign_in.sign_in_with_code(session, request=request)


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
