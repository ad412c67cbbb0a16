"""The Celery worker and its schedule. Every job is an idempotent sweep over rows, so a lost message loses no work."""

import asyncio
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from functools import partial

from celery import Celery
from celery.beat import EmbeddedService, Scheduler
from pydantic import SecretStr
from sqlalchemy import text

from gantry.alerts.tasks import expire_alerts
from gantry.auth.tasks import purge_expired_auth_sessions
from gantry.core.database import POOL_RECYCLE_SECONDS, Database, build_driver_url
from gantry.mail.settings import MailSettings
from gantry.mail.tasks import purge_completed_notifications, send_due_mail
from gantry.media.tasks import purge_unattached_media

SWEEP_INTERVAL_SECONDS = 5
PURGE_INTERVAL_SECONDS = 600
# Enough that a slow mail server and a long purge together do not hold up the expiry of alerts.
THREAD_COUNT = 4
# Without it, a database host that stops answering would halt every job until TCP gives up.
BROKER_TIMEOUT_SECONDS = 30


class WorkerSettings(MailSettings):
    # Without it, the broker is two tables in the server's own database.
    broker_url: SecretStr | None = None


@dataclass(frozen=True, slots=True)
class Job:
    name: str
    interval_seconds: int
    run_sweep: Callable[[Database], Awaitable[None]]


async def purge_consumed_broker_messages(database: Database) -> None:
    """Kombu's SQLAlchemy transport only marks a message as consumed."""
    async with database.begin_transaction() as connection:
        await connection.execute(text("DELETE FROM kombu_message WHERE NOT visible"))


def list_jobs(settings: WorkerSettings) -> list[Job]:
    purge_media = partial(purge_unattached_media, media_directory=settings.media_directory)
    jobs = [
        Job("expire_alerts", SWEEP_INTERVAL_SECONDS, expire_alerts),
        Job("send_due_mail", SWEEP_INTERVAL_SECONDS, partial(send_due_mail, settings=settings)),
        Job("purge_unattached_media", PURGE_INTERVAL_SECONDS, purge_media),
        Job("purge_expired_auth_sessions", PURGE_INTERVAL_SECONDS, purge_expired_auth_sessions),
        Job("purge_completed_notifications", PURGE_INTERVAL_SECONDS, purge_completed_notifications),
    ]
    if settings.broker_url is None:
        jobs.append(Job("purge_consumed_broker_messages", PURGE_INTERVAL_SECONDS, purge_consumed_broker_messages))
    return jobs


async def run_job(job: Job, database_url: str) -> None:
    # A connection belongs to the event loop that opened it, and each run has a loop of its own.
    database = Database(database_url)
    try:
        await job.run_sweep(database)
    finally:
        await database.close_connections()


def create_celery_app(settings: WorkerSettings) -> Celery:
    app = Celery("gantry")
    app.conf.update(
        broker_connection_max_retries=None,
        task_ignore_result=True,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
        worker_redirect_stdouts=False,
    )
    if settings.broker_url is None:
        driver_url = build_driver_url(settings.database_url, "pymysql").render_as_string(hide_password=False)
        app.conf.broker_url = f"sqla+{driver_url}"
        app.conf.broker_transport_options = {
            "connect_args": {"read_timeout": BROKER_TIMEOUT_SECONDS},
            "isolation_level": "READ COMMITTED",
            "pool_pre_ping": True,
            "pool_recycle": POOL_RECYCLE_SECONDS,
        }
    else:
        app.conf.broker_url = settings.broker_url.get_secret_value()
    for job in list_jobs(settings):
        register_job(app, job, settings.database_url)
    return app


def register_job(app: Celery, job: Job, database_url: str) -> None:
    def run_task() -> None:
        asyncio.run(run_job(job, database_url))

    task = app.task(run_task, name=job.name, shared=False)
    # A message that is still queued when the next is due would only repeat its sweep.
    app.add_periodic_task(job.interval_seconds, task.s(), name=job.name, expires=job.interval_seconds)


def run_worker(settings: WorkerSettings) -> None:
    """Runs the worker and beat in this process, until SIGTERM or SIGINT. Several hosts may each run one."""
    app = create_celery_app(settings)
    worker = app.Worker(
        pool="threads",
        concurrency=THREAD_COUNT,
        quiet=True,
        without_gossip=True,
        without_heartbeat=True,
        without_mingle=True,
    )
    EmbeddedService(app, thread=True, scheduler_cls=Scheduler).start()
    worker.start()
