"""The settings of the development entry points."""

from typing import Literal

from setlight.core.settings import Settings

INBOX_HOST = "127.0.0.1"


class DevSettings(Settings):
    """Sends email to the development inbox unless SMTP_HOST names another server."""

    smtp_host: str = INBOX_HOST
    smtp_port: int = 1025
    smtp_security: Literal["tls", "starttls", "none"] = "none"
