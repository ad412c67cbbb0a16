"""The messages of the `/live` WebSocket."""

from typing import Annotated, Literal

from pydantic import Field, RootModel

from gantry.alarms.schemas import Alarm
from gantry.alerts.schemas import Alert
from gantry.comments.schemas import Comment
from gantry.core.schemas import RequestModel, ResponseModel, Timestamp
from gantry.crisis.schemas import CrisisEntry
from gantry.events.schemas import Event
from gantry.logbook.schemas import LogEntry

MAX_ACCESS_TOKEN_LENGTH = 2048


class LiveAuthMessage(RequestModel):
    """The client's first and only message, due within 5 s of connecting."""

    type: Literal["auth"]
    access_token: str = Field(max_length=MAX_ACCESS_TOKEN_LENGTH)


class ReadyMessage(ResponseModel):
    """Every change after this message arrives on the socket. The client fetches earlier ones over HTTP."""

    type: Literal["ready"] = "ready"


class HeartbeatMessage(ResponseModel):
    """Sent every 15 s, and only while the server can read the database."""

    type: Literal["heartbeat"] = "heartbeat"
    centre_last_seen_at: Timestamp | None = Field(description="As in `FeedStatus`. Null for an external user.")


class CrisisChangedMessage(ResponseModel):
    """A crisis has opened or closed. Sent to every socket, ahead of its queued messages."""

    type: Literal["crisis.changed"] = "crisis.changed"


class TrafficChangedMessage(ResponseModel):
    type: Literal["traffic.changed"] = "traffic.changed"


class PinChangedMessage(ResponseModel):
    type: Literal["pin.changed"] = "pin.changed"


class AlarmUpdatedMessage(ResponseModel):
    type: Literal["alarm.updated"] = "alarm.updated"
    items: list[Alarm]


class AlertUpdatedMessage(ResponseModel):
    type: Literal["alert.updated"] = "alert.updated"
    items: list[Alert]


class EventUpdatedMessage(ResponseModel):
    type: Literal["event.updated"] = "event.updated"
    items: list[Event]


class CommentUpdatedMessage(ResponseModel):
    type: Literal["comment.updated"] = "comment.updated"
    items: list[Comment]


class LogEntryUpdatedMessage(ResponseModel):
    type: Literal["logEntry.updated"] = "logEntry.updated"
    items: list[LogEntry]


class CrisisEntryUpdatedMessage(ResponseModel):
    type: Literal["crisisEntry.updated"] = "crisisEntry.updated"
    items: list[CrisisEntry]


class LiveMessage(RootModel[object]):
    """A message from the server on the `/live` WebSocket."""

    root: Annotated[
        ReadyMessage
        | HeartbeatMessage
        | CrisisChangedMessage
        | TrafficChangedMessage
        | PinChangedMessage
        | AlarmUpdatedMessage
        | AlertUpdatedMessage
        | EventUpdatedMessage
        | CommentUpdatedMessage
        | LogEntryUpdatedMessage
        | CrisisEntryUpdatedMessage,
        Field(discriminator="type"),
    ]
