"""Settings, read from environment variables of the same name in uppercase."""

from pathlib import Path
from typing import Annotated, Literal

from pydantic import SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode


class Settings(BaseSettings):
    database_url: str = "postgresql://localhost/setlight"
    redis_url: str = "redis://localhost:6379/0"
    redis_prefix: str = "setlight:"
    public_base_url: str = "http://localhost:8000"
    media_directory: Path = Path("var/media")
    support_email: str = "support@example.com"

    smtp_host: str = "localhost"
    smtp_port: int = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_security: Literal["tls", "starttls", "none"] = "starttls"
    smtp_sender: str = "Setlight <hello@example.com>"

    apple_client_ids: Annotated[list[str], NoDecode] = ["app.setlight"]
    apple_team_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key: SecretStr | None = None
    android_certificate_fingerprints: Annotated[list[str], NoDecode] = []

    @field_validator("apple_client_ids", "android_certificate_fingerprints", mode="before")
    @classmethod
    def split_comma_separated_list(cls, value: str | list[str]) -> list[str]:
        return value.replace(",", " ").split() if isinstance(value, str) else value

    @field_validator("public_base_url")
    @classmethod
    def strip_trailing_slash(cls, value: str) -> str:
        return value.rstrip("/")

    @field_validator("media_directory")
    @classmethod
    def resolve_path(cls, value: Path) -> Path:
        return value.resolve()
