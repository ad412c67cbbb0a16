from datetime import timedelta

import pytest
from sqlalchemy import text
from sqlalchemy.exc import OperationalError

from gantry.core.time import format_timestamp, get_current_time
from gantry.worker import WorkerSettings, create_celery_app, purge_consumed_broker_messages
from tests.support.background import WAIT_TIMEOUT_SECONDS, run_in_background, wait_until
from tests.support.databases import create_empty_database
from tests.support.environment import build_environment, build_settings
from tests.support.mail_server import build_mail_environment, run_mail_server
from tests.support.records import build_alert, get_json, store_items

MAIL_VALUES = {"smtp_host": "mail.test", "mail_from": "gantry@authority.test"}


@pytest.fixture
def mail_server():
    with run_mail_server() as server:
        yield server


@pytest.fixture
def worker(app, database_url, media_directory, mail_server):
    environment = build_environment(database_url, media_directory, **build_mail_environment(mail_server))
    with run_in_background(["worker"], environment) as process:
        yield process


@pytest.fixture
def wait_for_alert_mail(sign_in, centre, mail_server):
    async def raise_alert_and_wait():
        await sign_in("onCall", email="on-call@authority.test")
        await store_items(centre, "alerts", build_alert(severity="critical", message="Fire in the tunnel"))

        async def has_mail():
            return mail_server.messages

        await wait_until(has_mail)

    return raise_alert_and_wait


async def test_worker_expires_an_alert(agent, centre, worker, time_machine):
    # Only this process is set back, so the alert is stored open and has already expired for the worker.
    expires_at = format_timestamp(get_current_time())
    time_machine.move_to(get_current_time() - timedelta(hours=1))
    await store_items(centre, "alerts", build_alert(id="a", expiresAt=expires_at))

    async def read_ended_at():
        return (await get_json(agent, "/alerts/a"))["endedAt"]

    await wait_until(read_ended_at)

    assert await read_ended_at() == expires_at


async def test_worker_delivers_mail_over_smtp(worker, wait_for_alert_mail, mail_server):
    await wait_for_alert_mail()

    assert mail_server.list_subjects() == ["Critical alert: Fire in the tunnel"]


async def test_worker_exits_cleanly_on_sigterm(worker, wait_for_alert_mail):
    await wait_for_alert_mail()

    worker.terminate()

    assert worker.wait(WAIT_TIMEOUT_SECONDS) == 0


async def test_purge_removes_only_consumed_broker_messages(database, database_url, media_directory):
    celery_app = create_celery_app(build_settings(database_url, media_directory, WorkerSettings, **MAIL_VALUES))
    with celery_app.connection() as broker, broker.SimpleQueue("purge-test", no_ack=True) as queue:
        queue.put("consumed")
        queue.put("waiting")
        queue.get_nowait()

    await purge_consumed_broker_messages(database)

    async with database.open_reader() as connection:
        assert set(await connection.scalars(text("SELECT visible FROM kombu_message"))) == {1}


def test_broker_query_that_gets_no_answer_times_out(media_directory, monkeypatch):
    monkeypatch.setattr("gantry.worker.BROKER_TIMEOUT_SECONDS", 1)
    # Kombu keeps one engine for each URL, so the short timeout needs a database of its own.
    with create_empty_database() as database_url:
        celery_app = create_celery_app(build_settings(database_url, media_directory, WorkerSettings, **MAIL_VALUES))

        with celery_app.connection() as broker, pytest.raises(OperationalError, match="timed out"):
            broker.default_channel.session.execute(text("SELECT SLEEP(10)"))


def test_broker_url_replaces_the_database_broker_and_its_purge(database_url, media_directory):
    values = MAIL_VALUES | {"broker_url": "amqp://broker.test"}

    celery_app = create_celery_app(build_settings(database_url, media_directory, WorkerSettings, **values))

    assert celery_app.conf.broker_url == "amqp://broker.test"
    assert "purge_consumed_broker_messages" not in celery_app.tasks
