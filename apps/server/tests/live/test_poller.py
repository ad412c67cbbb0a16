"""Drives the poller one poll at a time, with subscribers whose queues the test reads."""

import json
from datetime import timedelta

import pytest

from gantry.auth.tokens import decode_access_token
from gantry.core.time import get_current_time
from gantry.live.poller import ChangePoller
from gantry.live.subscriber import Subscriber
from tests.support.environment import TOKEN_SECRET
from tests.support.records import (
    add_crisis_entry,
    build_alarm,
    build_alert,
    close_crisis,
    open_crisis,
    post_json,
    store_items,
)


@pytest.fixture
def subscribers():
    return []


@pytest.fixture
def poll_changes(database, subscribers):
    poller = ChangePoller(subscribers)

    async def poll_once():
        async with database.open_reader() as connection:
            await poller.poll_changes(connection)

    return poll_once


@pytest.fixture
def add_subscriber(sign_in, subscribers, poll_changes):
    async def add_ready_subscriber(profile, user_id=None):
        user = await sign_in(profile, user_id=user_id)
        subscriber = Subscriber(decode_access_token(user.access_token, TOKEN_SECRET))
        subscribers.append(subscriber)
        await poll_changes()
        assert await take_messages(subscriber) == [{"type": "ready"}]
        return subscriber

    return add_ready_subscriber


async def take_messages(subscriber):
    return [json.loads(await subscriber.take_message()) for _ in range(len(subscriber.messages))]


async def take_types(subscriber):
    return [message["type"] for message in await take_messages(subscriber)]


async def store_alarm_flood(centre, alarm_count=5000):
    alarms = [build_alarm(id=str(index), equipmentName="Camera " * 30) for index in range(alarm_count)]
    await store_items(centre, "alarms", *alarms)


async def test_changes_from_before_ready_are_not_sent(centre, add_subscriber, poll_changes):
    await store_items(centre, "alarms", build_alarm())
    subscriber = await add_subscriber("onCall")

    await poll_changes()

    assert await take_types(subscriber) == []


async def test_subscribers_share_one_serialization(centre, add_subscriber, poll_changes):
    first, second = await add_subscriber("onCall"), await add_subscriber("maintainer")
    await store_items(centre, "alarms", build_alarm())

    await poll_changes()

    assert await first.take_message() is await second.take_message()


async def test_crisis_change_overtakes_an_alarm_flood(centre, supervisor, add_subscriber, poll_changes):
    subscriber = await add_subscriber("onCall")
    await store_alarm_flood(centre, 1500)
    await poll_changes()
    await open_crisis(supervisor)

    await poll_changes()

    assert await take_types(subscriber) == ["crisis.changed", "alarm.updated", "alarm.updated"]


async def test_alert_does_not_wait_for_the_rest_of_an_alarm_flood(centre, add_subscriber, poll_changes):
    subscriber = await add_subscriber("onCall")
    await store_alarm_flood(centre, 1500)
    await store_items(centre, "alerts", build_alert())

    await poll_changes()

    assert await take_types(subscriber) == ["alert.updated", "alarm.updated"]


async def test_slow_subscriber_is_closed_while_another_gets_the_whole_flood(centre, add_subscriber, poll_changes):
    slow, fast = await add_subscriber("onCall"), await add_subscriber("onCall")
    await store_alarm_flood(centre)

    received_ids = []
    for _ in range(10):
        await poll_changes()
        received_ids += [item["id"] for message in await take_messages(fast) for item in message["items"]]

    assert slow.close_code.result() == 1013
    assert received_ids == [str(index) for index in range(5000)]


async def test_external_gets_no_entry_of_a_crisis_that_closed_between_polls(supervisor, add_subscriber, poll_changes):
    earlier_crisis_id = await open_crisis(supervisor)
    subscriber = await add_subscriber("external")
    await add_crisis_entry(supervisor, earlier_crisis_id, text="Earlier")
    await close_crisis(supervisor, earlier_crisis_id)
    await add_crisis_entry(supervisor, await open_crisis(supervisor), text="Later")

    await poll_changes()

    assert [item["text"] for item in (await take_messages(subscriber))[-1]["items"]] == ["Later"]


async def test_entry_queued_for_external_is_not_sent_after_the_closing(supervisor, add_subscriber, poll_changes):
    crisis_id = await open_crisis(supervisor)
    subscriber = await add_subscriber("external")
    await add_crisis_entry(supervisor, crisis_id)
    await poll_changes()
    await close_crisis(supervisor, crisis_id)

    await poll_changes()

    assert (await take_types(subscriber), subscriber.close_code.result()) == ([], 1013)


async def test_alarm_queued_under_a_previous_profile_is_not_sent(centre, sign_in, add_subscriber, poll_changes):
    subscriber = await add_subscriber("onCall", user_id="demoted")
    await store_items(centre, "alarms", build_alarm())
    await poll_changes()
    await sign_in("external", user_id="demoted")

    await poll_changes()

    assert (await take_types(subscriber), subscriber.close_code.result()) == ([], 1013)


async def test_no_heartbeat_before_15_seconds(add_subscriber, poll_changes):
    subscriber = await add_subscriber("onCall")

    await poll_changes()

    assert await take_types(subscriber) == []


async def test_heartbeat_carries_the_last_contact_of_a_silent_centre(
    centre, add_subscriber, poll_changes, time_machine
):
    subscriber = await add_subscriber("onCall")
    status = await post_json(centre, "/centre/heartbeat")
    time_machine.move_to(get_current_time() + timedelta(minutes=6))

    await poll_changes()

    assert await take_messages(subscriber) == [{"type": "heartbeat", **status}]


async def test_heartbeat_hides_the_feed_status_from_external(centre, add_subscriber, poll_changes, time_machine):
    subscriber = await add_subscriber("external")
    await post_json(centre, "/centre/heartbeat")
    time_machine.move_to(get_current_time() + timedelta(seconds=16))

    await poll_changes()

    assert await take_messages(subscriber) == [{"type": "heartbeat", "centreLastSeenAt": None}]
