"""Rate limits, counted in Redis, or per process while Redis is unavailable."""

import logging
import time
from collections import Counter
from contextlib import suppress
from functools import cache, lru_cache
from typing import Annotated
from uuid import UUID

import limits
from fastapi import Depends, Request
from limits.storage import MemoryStorage, RedisStorage
from limits.strategies import FixedWindowRateLimiter
from redis import RedisError

from serwo.core.config import get_settings
from serwo.core.errors import RateLimitError
from serwo.core.redis_client import get_redis

logger = logging.getLogger(__name__)

process_limiter = FixedWindowRateLimiter(MemoryStorage())


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]


@cache
def get_shared_limiter() -> FixedWindowRateLimiter:
    settings = get_settings()
    storage = RedisStorage(
        settings.redis_url,
        connection_pool=get_redis().connection_pool,
        key_prefix=f"{settings.redis_key_prefix}limits",
    )
    return FixedWindowRateLimiter(storage)


def enforce_rate_limit(limit: str, *identifiers: str) -> None:
    """Count one request for `identifiers` against a `limit` such as "10/5 minutes"."""
    item = limits.parse(limit)
    try:
        is_allowed = get_shared_limiter().hit(item, *identifiers)
    except RedisError:
        logger.warning("Redis is unavailable; the rate limit is counted per process.")
        is_allowed = process_limiter.hit(item, *identifiers)
    if not is_allowed:
        raise RateLimitError("rate_limited", f"The rate limit of {item} is exceeded.")


def reset_rate_limit(limit: str, *identifiers: str) -> None:
    item = limits.parse(limit)
    process_limiter.clear(item, *identifiers)
    with suppress(RedisError):
        get_shared_limiter().clear(item, *identifiers)


@lru_cache(maxsize=1)
def get_request_counts(_minute: int) -> Counter[UUID]:
    """Return this process's counts for one minute. The next minute evicts them."""
    return Counter()


def enforce_user_request_limit(user_id: UUID) -> None:
    """Runs on every request, so it uses neither Redis nor `MemoryStorage`, which starts threads."""
    request_counts = get_request_counts(int(time.time() // 60))
    request_counts[user_id] += 1
    limit = get_settings().user_requests_per_minute
    if request_counts[user_id] > limit:
        raise RateLimitError("rate_limited", f"The rate limit of {limit} per minute is exceeded.")
