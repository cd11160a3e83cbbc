from typing import Annotated
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field

from setlight.accounts.models import Role
from setlight.cities.schemas import CitySummary
from setlight.core.schemas import ApiModel, Latitude, Longitude
from setlight.genres.service import MAX_GENRE_COUNT

MAX_DISPLAY_NAME_LENGTH = 60


def normalize_email(email: str) -> str:
    """Return `email` trimmed and in lowercase, or raise `ValueError` if it is malformed.

    An internationalized domain becomes Punycode, which every SMTP server accepts.
    """
    try:
        address = validate_email(email.strip(), check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError:
        raise ValueError("Enter an email address, like name@example.com.") from None
    return (address.ascii_email or address.normalized).lower()


EmailAddress = Annotated[str, Field(max_length=254), AfterValidator(normalize_email)]
Secret = Annotated[str, Field(min_length=1, max_length=4096)]


class SignInEmailRequest(ApiModel):
    email: EmailAddress


class LinkSignIn(ApiModel):
    token: Secret


class CodeSignIn(ApiModel):
    email: EmailAddress
    code: str = Field(pattern=r"^[0-9]{6}$")


class AppleSignIn(ApiModel):
    identity_token: Secret
    authorization_code: Secret
    nonce: Secret
    full_name: str | None = Field(default=None, max_length=500)


class Position(ApiModel):
    lat: Latitude
    lng: Longitude


class MeUpdate(ApiModel):
    """Absent and null fields stay unchanged, except that a null `position` erases it."""

    display_name: str | None = Field(default=None, min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH)
    genre_ids: list[UUID] | None = Field(default=None, min_length=1, max_length=MAX_GENRE_COUNT)
    home_city_id: UUID | None = None
    roles: list[Role] | None = None
    position: Position | None = None


class Me(ApiModel):
    id: UUID
    email: str | None
    display_name: str
    roles: list[Role]
    genre_ids: list[UUID]
    home_city_id: UUID | None
    home_city: CitySummary | None
    is_onboarded: bool
    dj_id: UUID | None


class SessionCreated(ApiModel):
    token: str
    user: Me
