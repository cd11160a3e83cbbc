"""Recognition of the countries and states of the United States that addresses end with."""

from functools import cache

from setlight.cities.geonames import read_countries, read_us_states
from setlight.core.text import normalize_name

# Names that listings use besides the English name and the ISO code.
_COUNTRY_ALIASES = {
    "AT": ["osterreich"],
    "BE": ["belgie", "belgique"],
    "BR": ["brasil"],
    "CH": ["schweiz", "suisse"],
    "DE": ["deutschland", "bundesrepublik deutschland"],
    "ES": ["espana"],
    "GB": ["uk", "great britain", "england", "scotland", "wales", "northern ireland"],
    "IT": ["italia"],
    "NL": ["netherlands", "the netherlands", "nederland"],
    "PL": ["polska"],
    "US": ["usa", "united states of america"],
}
_CITY_STATE_CODES = {"HK", "LU", "MC", "MO", "SG"}


def find_country_code(name: str) -> str | None:
    return _load_country_codes().get(_build_key(name))


def find_state_code(name: str) -> str | None:
    return _load_state_codes().get(_build_key(name))


def list_country_codes(name: str) -> set[str]:
    """Return the countries that an address part can stand for: "CA" gives CA and US."""
    codes = {find_country_code(name), "US" if find_state_code(name) else None}
    return {code for code in codes if code}


def is_region_only(name: str) -> bool:
    """Return False for a `name` that may be a city as well, such as "New York" or "Singapore"."""
    country_code = find_country_code(name)
    is_country = country_code is not None and country_code not in _CITY_STATE_CODES
    return is_country or find_state_code(name) == name


def _build_key(name: str) -> str:
    return normalize_name(name).replace(".", "")


@cache
def _load_country_codes() -> dict[str, str]:
    return {
        _build_key(name): code
        for code, country in read_countries().items()
        for name in [country, code, *_COUNTRY_ALIASES.get(code, [])]
    }


@cache
def _load_state_codes() -> dict[str, str]:
    return {
        _build_key(name): code for code, state in read_us_states().items() for name in (state, code)
    }
