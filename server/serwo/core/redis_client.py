from functools import cache

from redis import Redis
from redis.backoff import NoBackoff
from redis.retry import Retry

from serwo.core.config import get_settings

# Without these, an unresponsive Redis blocks a request indefinitely.
REDIS_TIMEOUT_OPTIONS = {"socket_timeout": 1, "socket_connect_timeout": 1}


@cache
def get_redis() -> Redis:
    # One immediate retry replaces a pooled connection that a Redis restart closed.
    return Redis.from_url(
        get_settings().redis_url, retry=Retry(NoBackoff(), retries=1), **REDIS_TIMEOUT_OPTIONS
    )
