"""Every router of the server, and the check that none of their routes is public by accident."""

from collections.abc import Iterable

from fastapi import APIRouter
from fastapi.routing import APIRoute
from fastapi.security.base import SecurityBase

from gantry.alarms import centre_router as alarms_centre
from gantry.alarms import router as alarms
from gantry.alerts import centre_router as alerts_centre
from gantry.alerts import router as alerts
from gantry.auth import centre_router as auth_centre
from gantry.auth import router as auth
from gantry.comments import centre_router as comments_centre
from gantry.comments import router as comments
from gantry.config import router as config
from gantry.crisis import centre_router as crisis_centre
from gantry.crisis import router as crisis
from gantry.events import centre_router as events_centre
from gantry.events import router as events
from gantry.feed import centre_router as feed_centre
from gantry.feed import router as feed
from gantry.live import router as live
from gantry.logbook import centre_router as logbook_centre
from gantry.logbook import router as logbook
from gantry.media import centre_router as media_centre
from gantry.media import router as media
from gantry.operations import router as operations
from gantry.traffic import centre_router as traffic_centre
from gantry.traffic import router as traffic

# Routes are matched in this order, so the busiest come first.
ROUTERS = [
    alarms.router,
    events.router,
    traffic.router,
    alerts.router,
    comments.router,
    logbook.router,
    crisis.router,
    feed.router,
    live.router,
    media.router,
    auth.router,
    config.router,
    operations.router,
    traffic_centre.router,
    events_centre.router,
    media_centre.router,
    auth_centre.router,
    alarms_centre.router,
    alerts_centre.router,
    comments_centre.router,
    logbook_centre.router,
    crisis_centre.router,
    feed_centre.router,
]
PUBLIC_HANDLER_NAMES = {"get_health", "get_config", "get_logo", "create_session", "refresh_session"}


def check_routes_protected(routers: Iterable[APIRouter]) -> None:
    routes = (route for router in routers for route in router.routes if isinstance(route, APIRoute))
    for route in routes:
        is_protected = any(isinstance(dependency.call, SecurityBase) for dependency in route.dependant.dependencies)
        if not is_protected and route.name not in PUBLIC_HANDLER_NAMES:
            raise RuntimeError(f"Route {route.path} needs a dependency from gantry.auth.dependencies.")
