from functools import cache
from typing import Annotated

from passlib.context import CryptContext
from pydantic import StringConstraints

from serwo.core.config import get_settings

Password = Annotated[str, StringConstraints(min_length=1, max_length=256)]
NewPassword = Annotated[str, StringConstraints(min_length=8, max_length=256)]


@cache
def get_crypt_context() -> CryptContext:
    # Plain bcrypt refuses a password above 72 bytes; bcrypt_sha256 has no such limit.
    rounds = get_settings().password_hash_rounds
    return CryptContext(schemes=["bcrypt_sha256"], bcrypt_sha256__rounds=rounds)


def hash_password(password: str) -> str:
    return get_crypt_context().hash(password)


def verify_password(password: str, password_hash: str | None) -> bool:
    """A `password_hash` of `None` takes as long as a real one, so timing reveals no account."""
    return get_crypt_context().verify(password, password_hash)
