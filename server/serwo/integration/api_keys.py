"""The keys with which the main edition authenticates. Only their hashes are stored."""

import secrets
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import APIKeyHeader
from sqlalchemy import select
from sqlalchemy.orm import Session

from serwo.auth.tokens import hash_secret
from serwo.core.clock import get_now
from serwo.core.database import SessionDependency
from serwo.core.errors import UnauthorizedError
from serwo.core.pagination import Page, PageQuery, fetch_page, get_item_columns
from serwo.core.records import add_record, find_created_record, get_record
from serwo.core.tenancy import set_company_id
from serwo.integration.models import ApiKey
from serwo.integration.schemas import ApiKeyCreate, ApiKeyResponse, CreatedApiKey


def list_api_keys(session: Session, *, query: PageQuery) -> Page[ApiKeyResponse]:
    statement = select(*get_item_columns(ApiKey, ApiKeyResponse))
    if query.q:
        statement = statement.where(ApiKey.name.icontains(query.q, autoescape=True))
    return fetch_page(
        session,
        statement,
        item_model=ApiKeyResponse,
        query=query,
        sort_key=(ApiKey.created_at, ApiKey.id),
        descending=True,
    )


def create_api_key(session: Session, *, request: ApiKeyCreate) -> CreatedApiKey:
    if api_key := find_created_record(session, ApiKey, request):
        return CreatedApiKey.model_validate(api_key)
    secret = f"serwo_{secrets.token_hex(32)}"
    api_key = ApiKey(
        **request.get_fields(), secret_hash=hash_secret(secret), last_characters=secret[-4:]
    )
    response = CreatedApiKey.model_validate(add_record(session, api_key))
    response.secret = secret
    return response


def revoke_api_key(session: Session, *, api_key_id: UUID) -> ApiKey:
    api_key = get_record(session, ApiKey, api_key_id)
    api_key.revoked_at = api_key.revoked_at or get_now()
    return api_key


def authenticate_api_key(
    session: SessionDependency,
    secret: Annotated[str | None, Depends(APIKeyHeader(name="X-API-Key", auto_error=False))],
) -> None:
    """Restrict `session` to the key's company. `last_synced_at` commits with the request."""
    api_key = session.scalar(
        select(ApiKey)
        .where(ApiKey.secret_hash == hash_secret(secret or ""), ApiKey.revoked_at.is_(None))
        .execution_options(all_companies=True)
    )
    if api_key is None:
        raise UnauthorizedError("invalid_api_key", "X-API-Key is missing, invalid or revoked.")
    set_company_id(session, api_key.company_id)
    api_key.last_synced_at = get_now()
