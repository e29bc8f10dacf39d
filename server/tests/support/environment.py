"""A throwaway database, Redis key prefix and file directory for one test process."""

import os
import secrets
from contextlib import contextmanager

from redis import Redis, RedisError
from sqlalchemy import NullPool, create_engine, exc, make_url, text

DATABASE_SERVER_URL = os.environ.get("DATABASE_URL", "postgresql://postgres@127.0.0.1:5432")
REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379")
CONNECT_TIMEOUT_SECONDS = 10


def connect_database_server():
    return create_engine(
        make_url(DATABASE_SERVER_URL).set(database="postgres"),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    ).connect()


def find_unreachable_service():
    """Return a line that names the variable of an unreachable service, or None."""
    try:
        connect_database_server().close()
        with Redis.from_url(REDIS_URL, socket_timeout=CONNECT_TIMEOUT_SECONDS) as redis:
            redis.ping()
    except exc.SQLAlchemyError:
        return "Cannot connect to PostgreSQL. Start it, or set DATABASE_URL."
    except RedisError:
        return "Cannot connect to Redis. Start it, or set REDIS_URL."
    return None


@contextmanager
def create_temporary_database():
    """Yield the URL of an empty database on the server at DATABASE_URL."""
    name = f"serwo_test_{secrets.token_hex(6)}"
    with connect_database_server() as connection:
        connection.execute(text(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'"))
        connection.execute(text(f"ALTER DATABASE {name} SET synchronous_commit = off"))
    try:
        yield make_url(DATABASE_SERVER_URL).set(database=name).render_as_string(hide_password=False)
    finally:
        with connect_database_server() as connection:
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
        "USER_REQUESTS_PER_MINUTE": "1000000",
        # Ten years, so that a test can move the clock and stay signed in.
        "ACCESS_TOKEN_LIFETIME_SECONDS": str(10 * 365 * 24 * 3600),
    }
