"""Signing in, refreshing and signing out."""

from sqlalchemy import update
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
from serwo.core.database import commit_session
from serwo.core.errors import InvalidFieldsError, UnauthorizedError
from serwo.core.records import get_record, lock_record
from serwo.core.tenancy import set_company_id
from serwo.staff.accounts import find_user
from serwo.staff.codes import attempt_code
from serwo.staff.passwords import replace_password
from serwo.staff.queries import get_user
from serwo.workspaces.schemas import LoginRequest, SetPasswordRequest, SignInResponse


class InvalidCredentialsError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__(
            "invalid_credentials", "The workspaceCode, email or password is incorrect."
        )


def grant_access(
    session: Session, *, user: User, refresh_token: RefreshToken, secret: str
) -> SignInResponse:
    if not user.active:
        raise AccountDisabledError
    company = get_company(session)
    if company.is_demo:
        # Postpones the purge. A statement, unlike a changed attribute, publishes no live event.
        session.execute(update(Company).filter_by(id=company.id).values(last_active_at=get_now()))
    return SignInResponse(
        access_token=create_access_token(refresh_token),
        refresh_token=secret,
        user=get_user(session, user_id=user.id),
        company=build_company_response(company, reader_role=user.role),
    )


def sign_in_user(session: Session, *, user: User) -> SignInResponse:
    set_company_id(session, user.company_id)
    refresh_token, secret = create_refresh_token(session, user_id=user.id)
    return grant_access(session, user=user, refresh_token=refresh_token, secret=secret)


def sign_in_with_password(session: Session, *, request: LoginRequest) -> SignInResponse:
    user = find_user(session, request.account)
    password_hash = user.password_hash if user else None
    if not verify_password(request.password, password_hash) or user is None:
        raise InvalidCredentialsError
    set_company_id(session, user.company_id)
    # A password that was replaced during the verification must not create a refresh token.
    if lock_record(session, User, user.id).password_hash != password_hash:
        raise InvalidCredentialsError
    return sign_in_user(session, user=user)


def sign_in_with_code(session: Session, *, request: SetPasswordRequest) -> SignInResponse:
    """Set the password of the account that received `request.code`."""
    is_code_valid = attempt_code(session, account=request.account, code=request.code)
    user = find_user(session, request.account) if is_code_valid else None
    if user is None:
        commit_session(session)  # The refusal would otherwise roll the counted attempt back.
        raise InvalidFieldsError({"code": "invalid_code"})
    set_company_id(session, user.company_id)
    replace_password(session, user=user, password=request.password)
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
