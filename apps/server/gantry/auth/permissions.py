"""The one table of who may do what."""

from enum import StrEnum


class Profile(StrEnum):
    """In order of precedence: an account whose groups map to several profiles gets the first."""

    SUPERVISOR = "supervisor"
    ON_CALL = "onCall"
    FIELD_AGENT = "fieldAgent"
    TRAFFIC_MANAGER = "trafficManager"
    MAINTAINER = "maintainer"
    EXTERNAL = "external"


class Permission(StrEnum):
    MAP_READ = "map:read"
    EVENTS_READ = "events:read"
    EVENTS_WRITE = "events:write"
    ALERTS_READ = "alerts:read"
    ALARMS_READ = "alarms:read"
    LOGBOOK_READ = "logbook:read"
    LOGBOOK_WRITE = "logbook:write"
    CRISIS_READ = "crisis:read"
    CRISIS_WRITE = "crisis:write"
    CRISIS_MANAGE = "crisis:manage"


STAFF_PERMISSIONS = frozenset(
    {
        Permission.MAP_READ,
        Permission.EVENTS_READ,
        Permission.EVENTS_WRITE,
        Permission.ALERTS_READ,
        Permission.ALARMS_READ,
        Permission.LOGBOOK_READ,
        Permission.CRISIS_READ,
        Permission.CRISIS_WRITE,
    }
)
PERMISSIONS_BY_PROFILE = {
    Profile.SUPERVISOR: STAFF_PERMISSIONS | {Permission.LOGBOOK_WRITE, Permission.CRISIS_MANAGE},
    Profile.ON_CALL: STAFF_PERMISSIONS | {Permission.LOGBOOK_WRITE},
    Profile.FIELD_AGENT: STAFF_PERMISSIONS | {Permission.LOGBOOK_WRITE},
    Profile.TRAFFIC_MANAGER: STAFF_PERMISSIONS,
    Profile.MAINTAINER: STAFF_PERMISSIONS,
    Profile.EXTERNAL: frozenset({Permission.CRISIS_READ}),
}
EXTERNAL_CRISIS_PERMISSIONS = PERMISSIONS_BY_PROFILE[Profile.EXTERNAL] | {Permission.MAP_READ, Permission.CRISIS_WRITE}


def get_permissions(profile: Profile, *, is_crisis_open: bool) -> frozenset[Permission]:
    if profile is Profile.EXTERNAL and is_crisis_open:
        return EXTERNAL_CRISIS_PERMISSIONS
    return PERMISSIONS_BY_PROFILE[profile]
