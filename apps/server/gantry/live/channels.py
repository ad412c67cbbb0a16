"""Which message each sync clock causes, and who may receive it."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from sqlalchemy.ext.asyncio import AsyncConnection

from gantry.alarms.service import load_changed_alarms
from gantry.alerts.service import load_changed_alerts
from gantry.auth.permissions import Permission, Profile, get_permissions
from gantry.comments.service import COMMENTS
from gantry.core.schemas import Page, ResponseModel
from gantry.core.sync import Clock
from gantry.crisis.service import CRISIS_ENTRIES
from gantry.events.service import load_changed_events
from gantry.live import schemas
from gantry.logbook.service import LOG_ENTRIES

MessagesByProfile = dict[Profile, str]


@dataclass(frozen=True, slots=True)
class Channel:
    clock: Clock
    permission: Permission
    message_type: Callable[..., ResponseModel]
    # None for a message without items, which tells the app to sync over HTTP.
    load_changes: Callable[[AsyncConnection, datetime, datetime], Awaitable[Page[Any]]] | None = None


CHANNELS = (
    Channel(Clock.ALERTS, Permission.ALERTS_READ, schemas.AlertUpdatedMessage, load_changed_alerts),
    Channel(
        Clock.CRISIS_ENTRIES, Permission.CRISIS_READ, schemas.CrisisEntryUpdatedMessage, CRISIS_ENTRIES.load_changes
    ),
    Channel(Clock.EVENTS, Permission.EVENTS_READ, schemas.EventUpdatedMessage, load_changed_events),
    Channel(Clock.EVENTS, Permission.MAP_READ, schemas.PinChangedMessage),
    Channel(Clock.COMMENTS, Permission.EVENTS_READ, schemas.CommentUpdatedMessage, COMMENTS.load_changes),
    Channel(Clock.LOG_ENTRIES, Permission.LOGBOOK_READ, schemas.LogEntryUpdatedMessage, LOG_ENTRIES.load_changes),
    Channel(Clock.TRAFFIC, Permission.MAP_READ, schemas.TrafficChangedMessage),
    Channel(Clock.ALARMS, Permission.ALARMS_READ, schemas.AlarmUpdatedMessage, load_changed_alarms),
)


def address_message(message: ResponseModel, permission: Permission, open_crisis_id: str | None) -> MessagesByProfile:
    """Serializes `message` once for all the profiles that have `permission`."""
    profiles = [
        profile
        for profile in Profile
        if permission in get_permissions(profile, is_crisis_open=open_crisis_id is not None)
    ]
    messages = dict.fromkeys(profiles, message.model_dump_json())
    if isinstance(message, schemas.CrisisEntryUpdatedMessage):
        # An external user reads only the open crisis, and one batch can hold entries of a crisis that has just closed.
        del messages[Profile.EXTERNAL]
        if items := [item for item in message.items if item.crisis_id == open_crisis_id]:
            messages[Profile.EXTERNAL] = schemas.CrisisEntryUpdatedMessage(items=items).model_dump_json()
    return messages
