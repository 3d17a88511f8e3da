import datetime
import re
from typing import Annotated, Literal

from pydantic import Field, field_validator

from safelight.schemas import ApiModel, RequestModel
from safelight.shares.identifiers import ID_PATTERN

MAX_PLACE_LENGTH = 80

COORDINATE = r"(?:1000(?:\.0+)?|[0-9]{1,3}(?:\.[0-9]+)?)"
POINT = f" ?{COORDINATE}[ ,]{COORDINATE}"
ROUTE_PATH_PATTERN = f"^(?:M{POINT}(?: ?[ML]{POINT})*)?$"

Sport = Literal["run", "ride", "hike", "snow"]
Units = Literal["km", "mi"]
ObjectId = Annotated[str, Field(pattern=ID_PATTERN)]
Total = Annotated[float, Field(ge=0, le=1e9, strict=True)]


class CreatedShare(ApiModel):
    id: str
    owner_secret: str = Field(description="Returned once. The server stores only its hash.")
    expires_at: datetime.datetime


class ShareStatus(ApiModel):
    view_count: int
    expires_at: datetime.datetime
    is_finalized: bool


class ShareContents(RequestModel):
    manifest_object_id: ObjectId
    media_object_ids: list[ObjectId]


class PreviewCard(RequestModel):
    """The only unencrypted content of a share."""

    sport: Sport
    date: datetime.date
    place: str = Field(max_length=MAX_PLACE_LENGTH, description="May be empty.")
    distance_m: Total | None
    duration_s: Total
    ascent_m: Total | None
    route_svg_path: str = Field(
        pattern=ROUTE_PATH_PATTERN,
        description="Absolute `M` and `L` commands in a 0-1000 box. May be empty.",
    )
    units: Units

    @field_validator("date", mode="before")
    @classmethod
    def require_calendar_date(cls, value: object) -> object:
        """Reject the timestamps that Pydantic would otherwise convert to a date."""
        if not re.fullmatch(r"\d{4}-\d{2}-\d{2}", str(value)):
            raise ValueError("date must have the format YYYY-MM-DD")
        return value

    @field_validator("place")
    @classmethod
    def collapse_whitespace(cls, place: str) -> str:
        """Treat control characters as whitespace. PostgreSQL cannot store a NUL."""
        return re.sub(r"[\s\x00-\x1f\x7f-\x9f]+", " ", place).strip()
