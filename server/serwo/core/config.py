"""Settings, read from environment variables of the same name in upper case."""

from functools import cache
from pathlib import Path
from typing import Annotated, Literal

import limits
from pydantic import AfterValidator, Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict, SettingsError


def check_rate_limit(value: str) -> str:
    limits.parse(value)
    return value


RateLimit = Annotated[str, AfterValidator(check_rate_limit)]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgresql(\+psycopg)?://")
    redis_url: str = Field(pattern=r"^rediss?://")
    secret_key: SecretStr = Field(min_length=32)
    file_storage_directory: Path
    public_url: str = Field(pattern=r"^https?://")

    redis_key_prefix: str = "serwo:"
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"
    registration_enabled: bool = False
    cors_origins: list[str] = []
    access_token_lifetime_seconds: int = 900
    password_hash_rounds: int = 12

    login_rate_limit: RateLimit = "10/5 minutes"
    address_login_rate_limit: RateLimit = "100/5 minutes"
    workspace_creation_rate_limit: RateLimit = "20/hour"
    password_reset_rate_limit: RateLimit = "5/hour"
    invitation_rate_limit: RateLimit = "100/day"
    user_requests_per_minute: int = 6000

    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender_address: str | None = None

    sms_gateway_url: str | None = None
    sms_gateway_username: str | None = None
    sms_gateway_password: SecretStr | None = None
    sms_sender: str | None = None
    daily_message_limit: int = 1000


@cache
def get_settings() -> Settings:
    """Return the settings, or exit with the name of each missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit(f"Invalid configuration. {'; '.join(problems)}") from None
    except SettingsError as error:
        raise SystemExit(f"Invalid configuration. A list must be JSON: {error}") from None
