"""The server's settings, read from environment variables of the same names in upper case."""

from functools import cached_property
from pathlib import Path
from typing import Annotated, Literal, NamedTuple, Self
from zoneinfo import ZoneInfo

from pydantic import AfterValidator, BeforeValidator, Field, FilePath, HttpUrl, SecretStr, model_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

from gantry.auth.permissions import Profile
from gantry.config.categories import DEFAULT_CATEGORIES_FILE, Categories, load_categories
from gantry.core.limits import MEBIBYTE

LOGO_SUFFIXES = (".png", ".jpg", ".jpeg")


class Bounds(NamedTuple):
    west: float
    south: float
    east: float
    north: float


def split_commas(value: object) -> object:
    return [part.strip() for part in value.split(",") if part.strip()] if isinstance(value, str) else value


def validate_database_url(value: str) -> str:
    try:
        url = make_url(value)
    except (ArgumentError, ValueError):
        url = None
    if url is None or url.drivername != "mysql" or not url.database:
        raise ValueError("expected mysql://USER:PASSWORD@HOST:PORT/DATABASE")
    return value


def validate_bounds(bounds: Bounds) -> Bounds:
    if not (-180 <= bounds.west < bounds.east <= 180 and -90 <= bounds.south < bounds.north <= 90):
        raise ValueError(f"expected west,south,east,north in degrees, got {tuple(bounds)}")
    return bounds


def validate_http_url(value: str) -> str:
    # The value is kept as typed: an issuer is compared as a string, and HttpUrl would add a slash.
    HttpUrl(value)
    return value


def validate_logo_file(path: Path) -> Path:
    if path.suffix.lower() not in LOGO_SUFFIXES:
        raise ValueError(f"expected a file name that ends in one of {', '.join(LOGO_SUFFIXES)}, got {path.name!r}")
    return path


Secret = Annotated[SecretStr, Field(min_length=32)]


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: Annotated[str, AfterValidator(validate_database_url)] = Field(repr=False)


class Settings(DatabaseSettings):
    token_secret: Secret
    centre_api_key: Annotated[list[Secret], NoDecode, BeforeValidator(split_commas)] = Field(min_length=1)
    media_directory: Path
    cors_origins: Annotated[list[str], NoDecode, BeforeValidator(split_commas)] = []
    log_level: Literal["info", "warning", "error"] = "info"
    response_cache_bytes: int = Field(default=64 * MEBIBYTE, ge=0)

    authority_name: str
    authority_logo_file: Annotated[FilePath, AfterValidator(validate_logo_file)] | None = None
    map_region: Annotated[Bounds, NoDecode, BeforeValidator(split_commas), AfterValidator(validate_bounds)]
    time_zone: ZoneInfo
    categories_file: FilePath = DEFAULT_CATEGORIES_FILE

    oidc_issuer: Annotated[str, AfterValidator(validate_http_url)]
    oidc_client_id: str
    oidc_client_secret: SecretStr | None = None
    oidc_scopes: str = "openid profile email"
    oidc_profile_claim: str
    oidc_profile_mapping: dict[str, Profile] = {profile.value: profile for profile in Profile}

    @cached_property
    def categories(self) -> Categories:
        return load_categories(self.categories_file)

    @model_validator(mode="after")
    def validate_categories_file(self) -> Self:
        try:
            _ = self.categories
        except ValueError as error:
            raise ValueError(f"CATEGORIES_FILE {self.categories_file}: {error}") from error
        return self
