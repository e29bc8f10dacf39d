"""Signing in, refreshing and signing out."""

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from serwo.auth.actor import AccountDisabledError
from serwo.auth.models import RefreshToken, User
from serwo.auth.passwords import verify_password
from serwo.auth.tokens import (
    REFRESH_TOKEN_LIFETIME,
    InvalidTokenError,
    create_access_token,
    create_refresh_token,
    find_refresh_token,
)
from serwo.companies.models import Company
from serwo.companies.service import build_company_response, get_company
from serwo.core.clock import get_now
from serwo.core.errors import UnauthorizedError
from serwo.core.records import get_record
from serwo.core.tenancy import set_company_id
from serwo.staff.schemas import UserResponse
from serwo.workspaces.schemas import LoginRequest, SignInResponse


def find_user(session: Session, *, workspace_code: str, email: str) -> User | None:
    return session.scalar(
        select(User)
        .join(Company)
        .where(Company.workspace_code == workspace_code.lower(), User.email == email.lower())
        .execution_options(all_companies=True)
    )


def grant_access(
    session: Session, *, user: User, refresh_token: RefreshToken, secret: str
) -> SignInResponse:
    if not user.active:
        raise AccountDisabledError
    # A statement, unlike a changed attribute, publishes no live event.
    session.execute(update(Company).filter_by(id=user.company_id).values(last_active_at=get_now()))
    return SignInResponse(
        access_token=create_access_token(refresh_token),
        refresh_token=secret,
        user=UserResponse.model_validate(user),
        company=build_company_response(get_company(session), reader_role=user.role),
    )


def sign_in_user(session: Session, *, user: User) -> SignInResponse:
    set_company_id(session, user.company_id)
    refresh_token, secret = create_refresh_token(session, user_id=user.id)
    return grant_access(session, user=user, refresh_token=refresh_token, secret=secret)


def sign_in_with_password(session: Session, *, request: LoginRequest) -> SignInResponse:
    user = find_user(session, workspace_code=request.workspace_code, email=request.email)
    is_password_valid = verify_password(request.password, user.password_hash if user else None)
    if user is None or not is_password_valid:
        raise UnauthorizedError(
            "invalid_credentials", "The workspaceCode, email or password is incorrect."
        )
    return sign_in_user(session, user=user)


def refresh_access(session: Session, *, secret: str) -> SignInResponse:
    """Extend the refresh token without rotating it, so a lost response signs nobody out."""
    refresh_token = find_refresh_token(session, secret=secret)
    if refresh_token is None:
        raise InvalidTokenError
    set_company_id(session, refresh_token.company_id)
    refresh_token.expires_at = get_now() + REFRESH_TOKEN_LIFETIME
    user = get_record(session, User, refresh_token.user_id)
    return grant_access(session, user=user, refresh_token=refresh_token, secret=secret)


def revoke_refresh_token(session: Session, *, secret: str) -> None:
    if refresh_token := find_refresh_token(session, secret=secret):
        session.delete(refresh_token)
