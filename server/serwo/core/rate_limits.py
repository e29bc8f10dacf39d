"""Rate limits, counted in Redis, or per process while Redis is unavailable."""

import logging
from functools import cache

import limits
from limits.storage import MemoryStorage, RedisStorage
from limits.strategies import FixedWindowRateLimiter
from redis import RedisError

from serwo.core.config import get_settings
from serwo.core.errors import RateLimitError
from serwo.core.redis_client import get_redis

logger = logging.getLogger(__name__)

process_limiter = FixedWindowRateLimiter(MemoryStorage())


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
