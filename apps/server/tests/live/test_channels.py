from datetime import timedelta

import pytest

from gantry.core.time import get_current_time
from tests.support.factories import build_feature, put_traffic, report_event, upload_photo
from tests.support.records import (
    add_crisis_entry,
    build_alarm,
    build_alert,
    build_comment,
    build_log_entry,
    close_crisis,
    get_json,
    open_crisis,
    post_json,
    store_items,
)
from tests.support.sockets import open_live_socket, receive_message, receive_until

STAFF_PROFILES = ["supervisor", "trafficManager", "fieldAgent", "onCall", "maintainer"]
MAP_TYPES = {"traffic.changed", "pin.changed"}
STAFF_TYPES = MAP_TYPES | {"alarm.updated", "alert.updated", "event.updated", "comment.updated", "logEntry.updated"}


@pytest.fixture
def change_every_collection(centre, supervisor):
    async def write_records():
        event = await report_event(supervisor)
        await post_json(supervisor, f"/events/{event['id']}/comments", build_comment())
        await post_json(supervisor, "/logbook", build_log_entry())
        await store_items(centre, "alerts", build_alert())
        await store_items(centre, "alarms", build_alarm())
        await put_traffic(centre, build_feature())

    return write_records


@pytest.fixture
def receive_all_types(time_machine):
    async def receive_types(socket):
        """The second heartbeat ends a poll that began after every earlier write."""
        messages = []
        for _ in range(2):
            time_machine.move_to(get_current_time() + timedelta(seconds=16))
            messages += await receive_until(socket, "heartbeat")
        return {message["type"] for message in messages} - {"heartbeat"}

    return receive_types


@pytest.mark.parametrize(
    ("profile", "expected_types"), [*((profile, STAFF_TYPES) for profile in STAFF_PROFILES), ("external", set())]
)
async def test_message_types_without_an_open_crisis(
    server_url, sign_in, change_every_collection, receive_all_types, profile, expected_types
):
    async with open_live_socket(server_url, (await sign_in(profile)).access_token) as socket:
        await change_every_collection()

        assert await receive_all_types(socket) == expected_types


@pytest.mark.parametrize(
    ("profile", "expected_types"), [*((profile, STAFF_TYPES) for profile in STAFF_PROFILES), ("external", MAP_TYPES)]
)
async def test_message_types_with_an_open_crisis(
    server_url, sign_in, supervisor, change_every_collection, receive_all_types, profile, expected_types
):
    async with open_live_socket(server_url, (await sign_in(profile)).access_token) as socket:
        await add_crisis_entry(supervisor, await open_crisis(supervisor))
        await change_every_collection()

        assert await receive_all_types(socket) == expected_types | {"crisis.changed", "crisisEntry.updated"}


async def test_external_gets_only_the_closing_and_nothing_after_it(
    server_url, sign_in, supervisor, change_every_collection, receive_all_types
):
    crisis_id = await open_crisis(supervisor)
    async with open_live_socket(server_url, (await sign_in("external")).access_token) as socket:
        await close_crisis(supervisor, crisis_id)
        await change_every_collection()

        assert await receive_all_types(socket) == {"crisis.changed"}


async def test_new_profile_applies_to_an_open_socket(
    server_url, sign_in, agent, change_every_collection, receive_all_types
):
    async with open_live_socket(server_url, agent.access_token) as socket:
        await sign_in("external", user_id=agent.user_id)
        await change_every_collection()

        assert await receive_all_types(socket) == set()


async def test_items_have_the_shape_of_list_items(server_url, agent):
    async with open_live_socket(server_url, agent.access_token) as socket:
        await post_json(agent, "/logbook", build_log_entry(mediaIds=[await upload_photo(agent)]))

        message = await receive_message(socket)

    assert message == {"type": "logEntry.updated", "items": (await get_json(agent, "/logbook"))["items"]}
