"""Short-lived access tokens and revocable refresh tokens."""

import hashlib
import secrets
from dataclasses import dataclass
from datetime import timedelta
from functools import cache, lru_cache
from uuid import UUID

import jwt
from sqlalchemy import select
from sqlalchemy.orm import Session

from serwo.auth.models import RefreshToken
from serwo.core.clock import get_now
from serwo.core.config import get_settings
from serwo.core.errors import UnauthorizedError
from serwo.core.records import add_record

JWT_ALGORITHM = "HS256"
REFRESH_TOKEN_LIFETIME = timedelta(days=90)


@dataclass(frozen=True)
class AccessClaims:
    user_id: UUID
    company_id: UUID
    refresh_token_id: UUID
    expiry_timestamp: int


class InvalidTokenError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("invalid_token", "The token is missing, invalid, expired or revoked.")


@cache
def get_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), JWT_ALGORITHM)


def create_access_token(refresh_token: RefreshToken) -> str:
    claims = {
        "sub": str(refresh_token.user_id),
        "cid": str(refresh_token.company_id),
        "sid": str(refresh_token.id),
        "exp": get_now() + timedelta(seconds=get_settings().access_token_lifetime_seconds),
    }
    return jwt.encode(claims, get_signing_key(), JWT_ALGORITHM)


@lru_cache(maxsize=1024)
def verify_access_token(token: str) -> AccessClaims:
    try:
        claims = jwt.decode(token, get_signing_key(), [JWT_ALGORITHM])
    except jwt.InvalidTokenError:
        raise InvalidTokenError from None
    return AccessClaims(
        UUID(claims["sub"]), UUID(claims["cid"]), UUID(claims["sid"]), claims["exp"]
    )


def decode_access_token(token: str) -> AccessClaims:
    """The signature is verified once for each token, and the expiry on every call."""
    claims = verify_access_token(token)
    if claims.expiry_timestamp <= get_now().timestamp():
        raise InvalidTokenError
    return claims


def hash_secret(secret: str) -> str:
    """Hash a random, high-entropy `secret` for storage. Passwords use `hash_password`."""
    return hashlib.sha256(secret.encode()).hexdigest()


def create_refresh_token(session: Session, *, user_id: UUID) -> tuple[RefreshToken, str]:
    """Return the stored token and its secret, which is not stored."""
    secret = secrets.token_urlsafe(32)
    refresh_token = RefreshToken(
        user_id=user_id,
        token_hash=hash_secret(secret),
        expires_at=get_now() + REFRESH_TOKEN_LIFETIME,
    )
    return add_record(session, refresh_token), secret


def find_refresh_token(session: Session, *, secret: str) -> RefreshToken | None:
    return session.scalar(
        select(RefreshToken)
        .where(RefreshToken.token_hash == hash_secret(secret), RefreshToken.expires_at > get_now())
        .with_for_update()
        .execution_options(all_companies=True)
    )
