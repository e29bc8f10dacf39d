"""A throwaway database, Redis key prefix and file directory for one test process."""

import os
import secrets
from contextlib import contextmanager

from redis import Redis
from sqlalchemy import NullPool, create_engine, make_url, text

DATABASE_SERVER_URL = os.environ.get("DATABASE_URL", "postgresql://postgres@127.0.0.1:5432")
REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379")


@contextmanager
def create_temporary_database():
    """Yield the URL of an empty database on the server at DATABASE_URL."""
    name = f"serwo_test_{secrets.token_hex(6)}"
    url = make_url(DATABASE_SERVER_URL)
    engine = create_engine(
        url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'"))
    try:
        yield url.set(database=name).render_as_string(hide_password=False)
    finally:
        with engine.connect() as connection:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))


@contextmanager
def create_redis_key_prefix():
    prefix = f"serwo-test-{secrets.token_hex(6)}:"
    try:
        yield prefix
    finally:
        with Redis.from_url(REDIS_URL) as redis:
            for key in redis.scan_iter(f"{prefix}*"):
                redis.delete(key)


def build_environment(*, database_url, redis_key_prefix, file_directory):
    return {
        "DATABASE_URL": database_url,
        "REDIS_URL": REDIS_URL,
        "REDIS_KEY_PREFIX": redis_key_prefix,
        "SECRET_KEY": secrets.token_hex(32),
        "FILE_STORAGE_DIRECTORY": str(file_directory),
        "PUBLIC_URL": "http://testserver",
        "REGISTRATION_ENABLED": "true",
        "PASSWORD_HASH_ROUNDS": "4",
        "ADDRESS_LOGIN_RATE_LIMIT": "100000/minute",
        "WORKSPACE_CREATION_RATE_LIMIT": "100000/minute",
        # Ten years, so that a test can move the clock and stay signed in.
        "ACCESS_TOKEN_LIFETIME_SECONDS": str(10 * 365 * 24 * 3600),
    }
