"""Settings, read from environment variables of the same name in upper case."""

from functools import cache
from pathlib import Path
from typing import Literal

from pydantic import Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str
    redis_url: str
    secret_key: SecretStr = Field(min_length=32)
    file_storage_directory: Path
    public_url: str

    redis_key_prefix: str = "serwo:"
    registration_enabled: bool = False
    cors_origins: list[str] = []
    access_token_lifetime_seconds: int = 900
    password_hash_rounds: int = 12

    login_rate_limit: str = "10/5 minutes"
    address_login_rate_limit: str = "100/5 minutes"
    workspace_creation_rate_limit: str = "20/hour"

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
