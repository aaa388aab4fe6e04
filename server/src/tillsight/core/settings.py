"""Server settings, read from environment variables."""

from functools import cache
from pathlib import Path
from typing import Literal

from pydantic import Field, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

from tillsight.core.errors import ConfigurationError

MIN_SECRET_KEY_LENGTH = 32


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str
    database_pool_size: int = Field(default=10, ge=1)
    redis_url: str = Field(pattern="^rediss?://")
    # Prefix of every Redis key, queue and channel, so deployments can share one Redis.
    redis_namespace: str = "tillsight"
    secret_key: SecretStr
    storage_directory: Path
    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_from: str | None = None

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, database_url: str) -> str:
        try:
            make_url(database_url)
        except (ArgumentError, ValueError):
            # The library's message can contain a part of the password.
            raise ValueError("expected postgresql://user:password@host/database") from None
        return database_url

    @field_validator("secret_key")
    @classmethod
    def validate_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        if len(secret_key.get_secret_value()) < MIN_SECRET_KEY_LENGTH:
            raise ValueError(
                f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret_key


@cache
def get_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        causes = (f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        raise ConfigurationError(f"invalid environment variables: {'; '.join(causes)}") from None
