from pathlib import Path
from typing import Annotated

from pydantic import (
    Field,
    HttpUrl,
    NonNegativeInt,
    PositiveFloat,
    PositiveInt,
    field_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    # A validation error would otherwise print the password in `database_url`.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)


class Settings(DatabaseSettings):
    """Each field is read from the environment variable with the same name in upper case."""

    public_base_url: HttpUrl
    host: str = "127.0.0.1"
    port: int = 8000
    cors_origins: Annotated[list[str], NoDecode] = []
    viewer_directory: Path = SERVER_DIRECTORY.parent / "viewer" / "dist"

    storage_directory: Path = SERVER_DIRECTORY.parent / ".data" / "objects"
    s3_bucket: str | None = None
    s3_endpoint_url: str | None = None
    min_free_bytes: NonNegativeInt = 1_000_000_000

    max_share_bytes: PositiveInt = 300_000_000
    max_share_objects: PositiveInt = 2_000
    max_object_bytes: PositiveInt = 8 * 1024 * 1024
    max_shares_per_hour: PositiveInt = 30
    upload_idle_timeout_s: PositiveFloat = 60

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, value: str | list[str]) -> list[str]:
        origins = value.split(",") if isinstance(value, str) else value
        return [origin.strip().rstrip("/") for origin in origins if origin.strip()]
