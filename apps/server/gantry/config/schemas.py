from pydantic import Field

from gantry.core import limits
from gantry.core.schemas import ResponseModel
from gantry.events.schemas import EventKind


class Authority(ResponseModel):
    name: str
    logo_url: str | None = Field(description="A path on this server.")


class MapRegion(ResponseModel):
    west: float
    south: float
    east: float
    north: float


class Login(ResponseModel):
    authorization_endpoint: str
    client_id: str
    scopes: list[str]


class Limits(ResponseModel):
    """Text lengths count Unicode code points."""

    max_description_length: int = limits.MAX_DESCRIPTION_LENGTH
    max_comment_length: int = limits.MAX_COMMENT_LENGTH
    max_entry_length: int = limits.MAX_ENTRY_LENGTH
    max_crisis_name_length: int = limits.MAX_CRISIS_NAME_LENGTH
    max_media_count: int = limits.MAX_MEDIA_COUNT
    max_media_bytes: int = limits.MAX_MEDIA_BYTES
    max_photo_side_pixels: int = limits.MAX_PHOTO_SIDE_PIXELS
    max_video_seconds: int = limits.MAX_VIDEO_SECONDS
    delete_window_seconds: int = int(limits.DELETE_WINDOW.total_seconds())


class Category(ResponseModel):
    id: str
    label: str


class EventCategory(Category):
    kind: EventKind
    icon: str = Field(description="A MaterialIcons name.")
    title: str = Field(description="The title of an event that is reported in this category.")


class Config(ResponseModel):
    authority: Authority
    map_region: MapRegion
    login: Login
    limits: Limits
    event_categories: list[EventCategory]
    log_categories: list[Category]
    crisis_categories: list[Category]
