"""Base classes and field types of the API's schemas."""

from datetime import UTC, datetime
from typing import Annotated, Generic, TypeVar

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    HttpUrl,
    ValidationError,
    field_validator,
)

ItemT = TypeVar("ItemT")

_MIN_YEAR = 1970
_MAX_YEAR = 2100


def convert_to_camel_case(name: str) -> str:
    """Pydantic's own `to_camel` would turn "b2b_group" into "b2BGroup"."""
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=convert_to_camel_case,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        str_strip_whitespace=True,
        allow_inf_nan=False,
    )

    @field_validator("*")
    @classmethod
    def reject_null_character(cls, value: object) -> object:
        """PostgreSQL cannot store U+0000."""
        if isinstance(value, str) and "\x00" in value:
            raise ValueError("This contains a character that we can’t store.")
        return value


class ErrorResponse(ApiModel):
    code: str
    message: str
    field_errors: dict[str, str] | None = None


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def _convert_to_utc(value: datetime) -> datetime:
    if not _MIN_YEAR <= value.year <= _MAX_YEAR:
        raise ValueError(f"Choose a date between {_MIN_YEAR} and {_MAX_YEAR}.")
    return value.astimezone(UTC)


def _validate_https_url(value: str) -> str:
    message = "Enter a full link that starts with https://"
    try:
        url = HttpUrl(value)
    except ValidationError:
        raise ValueError(message) from None
    if url.scheme != "https":
        raise ValueError(message)
    return str(url)


Instant = Annotated[AwareDatetime, AfterValidator(_convert_to_utc)]
HttpsUrl = Annotated[str, Field(max_length=2000), AfterValidator(_validate_https_url)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
