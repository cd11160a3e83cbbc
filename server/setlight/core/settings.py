"""Settings, read from environment variables of the same name in uppercase."""

import sys
from pathlib import Path
from typing import Annotated, Literal, Self, TypeVar
from urllib.parse import urlsplit

from pydantic import (
    Field,
    SecretStr,
    ValidationError,
    ValidationInfo,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

_LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "::1"}
_URL_PREFIXES = {
    "database_url": ("postgresql://", "postgres://"),
    "redis_url": ("redis://", "rediss://"),
    "public_base_url": ("https://", "http://"),
}
_REQUIRED_NAMES = [
    "database_url",
    "redis_url",
    "public_base_url",
    "media_directory",
    "support_email",
    "smtp_host",
    "smtp_sender",
]
_APPLE_KEY_NAMES = ["apple_team_id", "apple_key_id", "apple_private_key"]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str = "postgresql://localhost/setlight"
    database_timeout_seconds: float = Field(default=10, ge=1, le=3600)
    redis_url: str = "redis://localhost:6379/0"
    redis_prefix: str = "setlight:"
    public_base_url: str = "http://localhost:8000"
    media_directory: Path = Path("var/media")
    support_email: str = "support@example.com"

    smtp_host: str = "localhost"
    smtp_port: int = Field(default=587, ge=1, le=65535)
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

    @field_validator(*_URL_PREFIXES)
    @classmethod
    def validate_url_scheme(cls, value: str, info: ValidationInfo) -> str:
        prefixes = _URL_PREFIXES[str(info.field_name)]
        # `ProductionSettings` reports an empty value as missing.
        if value and not value.startswith(prefixes):
            raise ValueError(f"must start with {' or '.join(prefixes)}")
        return value

    @field_validator("public_base_url")
    @classmethod
    def strip_trailing_slash(cls, value: str) -> str:
        return value.rstrip("/")

    @field_validator("media_directory")
    @classmethod
    def resolve_path(cls, value: Path) -> Path:
        return value.resolve()


class ProductionSettings(Settings):
    """The settings of the API and the worker, which refuse to start when these are unsafe."""

    @model_validator(mode="after")
    def validate_for_production(self) -> Self:
        problems = [f"{name.upper()} is required" for name in self._list_missing_names()]
        if self.smtp_security == "none" and self.smtp_host not in _LOOPBACK_HOSTS:
            problems.append(f"SMTP_SECURITY=none is not allowed for SMTP_HOST={self.smtp_host}")
        base_url = urlsplit(self.public_base_url)
        if base_url.scheme != "https" and base_url.hostname not in _LOOPBACK_HOSTS:
            problems.append(f"PUBLIC_BASE_URL must use https, got {self.public_base_url}")
        if problems:
            raise ValueError("; ".join(problems))
        return self

    def _list_missing_names(self) -> list[str]:
        names = [
            *_REQUIRED_NAMES,
            *(["smtp_password"] if self.smtp_username else []),
            *(_APPLE_KEY_NAMES if self.apple_client_ids else []),
        ]
        return [
            name for name in names if name not in self.model_fields_set or not getattr(self, name)
        ]


SettingsT = TypeVar("SettingsT", bound=Settings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line that names each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = [
            "".join(f"{name}: ".upper() for name in detail["loc"])
            + detail["msg"].removeprefix("Value error, ")
            for detail in error.errors()
        ]
        sys.exit(f"Invalid settings: {'; '.join(problems)}")
