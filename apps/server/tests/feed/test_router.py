import pytest

from gantry.core.time import format_timestamp, get_current_time
from tests.support.factories import build_feature, put_traffic
from tests.support.records import build_alarm, build_alert, get_json, post_json, store_items


async def read_last_seen_at(client):
    return (await get_json(client, "/feed-status"))["centreLastSeenAt"]


async def test_status_is_null_before_the_first_contact(agent):
    assert await read_last_seen_at(agent) is None


async def test_status_is_the_time_of_the_last_heartbeat(agent, centre):
    await post_json(centre, "/centre/heartbeat")

    status = await post_json(centre, "/centre/heartbeat")

    assert await get_json(agent, "/feed-status") == status


@pytest.mark.parametrize(("collection", "item"), [("alarms", build_alarm()), ("alerts", build_alert())])
async def test_write_counts_as_contact_even_if_nothing_changes(agent, centre, collection, item):
    await store_items(centre, collection, item)
    first_write_ended_at = format_timestamp(get_current_time())

    await store_items(centre, collection, item)

    assert await read_last_seen_at(agent) > first_write_ended_at


async def test_traffic_write_does_not_count_as_contact(agent, centre):
    (await put_traffic(centre, build_feature())).raise_for_status()

    assert await read_last_seen_at(agent) is None
