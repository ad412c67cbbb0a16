from datetime import timedelta

import pytest

from gantry.alerts.tasks import expire_alerts
from gantry.core.time import format_timestamp, get_current_time
from tests.support.records import build_alert, get_json, list_values, store_items


@pytest.fixture
async def expiring_alert(centre):
    alert = build_alert(expiresAt=format_timestamp(get_current_time() + timedelta(minutes=5)))
    await store_items(centre, "alerts", alert)
    return alert


async def test_expired_alert_ends_at_its_expiry_time(agent, database, expiring_alert, time_machine):
    synced_until = (await get_json(agent, "/alerts"))["syncedUntil"]
    time_machine.move_to(get_current_time() + timedelta(minutes=6))

    await expire_alerts(database)

    assert await list_values(agent, "/alerts", "endedAt", updatedSince=synced_until) == [expiring_alert["expiresAt"]]


async def test_alert_stays_open_before_its_expiry_time(agent, database, expiring_alert):
    await expire_alerts(database)

    assert await list_values(agent, "/alerts", "id") == [expiring_alert["id"]]


async def test_alert_without_an_expiry_time_stays_open(agent, centre, database):
    await store_items(centre, "alerts", build_alert(id="a", startedAt="2001-01-01T00:00:00Z"))

    await expire_alerts(database)

    assert await list_values(agent, "/alerts", "id") == ["a"]


async def test_sending_an_expired_alert_again_does_not_reopen_it(centre, database, expiring_alert, time_machine):
    time_machine.move_to(get_current_time() + timedelta(minutes=6))
    await expire_alerts(database)

    assert await store_items(centre, "alerts", expiring_alert) == 0


async def test_resend_from_just_before_the_expiry_does_not_reopen_it(centre, database, expiring_alert, time_machine):
    request_time = get_current_time()
    time_machine.move_to(request_time + timedelta(minutes=6))
    await expire_alerts(database)
    time_machine.move_to(request_time)

    assert await store_items(centre, "alerts", expiring_alert) == 0


async def test_later_expiry_time_reopens_an_expired_alert(agent, centre, database, expiring_alert, time_machine):
    time_machine.move_to(get_current_time() + timedelta(minutes=6))
    await expire_alerts(database)

    await store_items(centre, "alerts", expiring_alert | {"expiresAt": "2999-01-01T00:00:00Z"})

    assert await list_values(agent, "/alerts", "id") == [expiring_alert["id"]]
