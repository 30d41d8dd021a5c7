"""Server settings, read from environment variables of the same names in upper case."""

from pathlib import Path
from typing import Literal

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str = Field(repr=False)


class PublicUrlSettings(DatabaseSettings):
    public_url: str = Field(pattern=r"^https?://[^/\s]+/?$")


class Settings(PublicUrlSettings):
    secret_key: SecretStr = Field(min_length=MIN_SECRET_KEY_LENGTH)
    media_directory: Path
    redis_url: str = Field(repr=False)

    redirect_uris: list[str] = ["redloop://sign-in"]
    access_token_lifetime_seconds: int = 15 * 60
    job_lease_seconds: float = 60

    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_from_address: str | None = None

    language_model_url: str | None = None
    language_model_name: str = "default"
    language_model_api_key: SecretStr | None = None
    language_model_context_tokens: int = 32_768

    transcription_url: str | None = None
    transcription_model_name: str = "whisper-1"
    transcription_api_key: SecretStr | None = None

    search_url: str | None = None
