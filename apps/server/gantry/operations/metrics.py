"""The metrics that are read at each scrape. Request durations are recorded by the middleware."""

import math

import structlog
from prometheus_client import REGISTRY, Gauge, generate_latest

from gantry.core.database import Database
from gantry.core.error_handlers import DATABASE_OUTAGE_ERRORS
from gantry.core.time import get_current_time
from gantry.feed.service import read_centre_last_seen_at
from gantry.mail.queue import count_unsent_mail

SOCKET_COUNT = Gauge("gantry_live_sockets", "The live sockets open on this process.")
DATABASE_UP = Gauge("gantry_database_up", "1 if the database answered this scrape, else 0.")
UNSENT_MAIL_COUNT = Gauge("gantry_unsent_mails", "The mails that wait for the worker.")
CENTRE_CONTACT_AGE = Gauge(
    "gantry_centre_contact_age_seconds", "The time since the centre's last contact; infinite before the first."
)

logger = structlog.get_logger()


async def render_metrics(database: Database, *, socket_count: int) -> bytes:
    """Also works while the database is down, which is when the request metrics are needed most."""
    SOCKET_COUNT.set(socket_count)
    try:
        async with database.open_reader() as connection:
            UNSENT_MAIL_COUNT.set(await count_unsent_mail(connection))
            last_seen_at = await read_centre_last_seen_at(connection)
        CENTRE_CONTACT_AGE.set((get_current_time() - last_seen_at).total_seconds() if last_seen_at else math.inf)
        DATABASE_UP.set(1)
    except DATABASE_OUTAGE_ERRORS as error:
        logger.error("service_unavailable", service="database", error=repr(error))
        UNSENT_MAIL_COUNT.set(math.nan)
        CENTRE_CONTACT_AGE.set(math.nan)
        DATABASE_UP.set(0)
    return generate_latest(REGISTRY)
