import pytest

from tests.support.problems import get_problem
from tests.support.records import build_alarm, get_json, list_values, put_items, store_items

RAISED = build_alarm(id="a", raisedAt="2026-03-02T08:00:00Z")
CLEARED = RAISED | {"state": "cleared", "clearedAt": "2026-03-02T10:00:00+01:00"}
RAISED_AGAIN = RAISED | {"raisedAt": "2026-03-02T09:00:01Z"}


async def test_clearing_reaches_a_syncing_phone_with_its_time(agent, centre):
    await store_items(centre, "alarms", RAISED)
    synced_until = (await get_json(agent, "/alarms"))["syncedUntil"]

    await store_items(centre, "alarms", CLEARED)

    [alarm] = (await get_json(agent, "/alarms", updatedSince=synced_until))["items"]
    assert (alarm["state"], alarm["clearedAt"]) == ("cleared", "2026-03-02T09:00:00.000000Z")


async def test_unchanged_alarm_notifies_nobody(agent, centre):
    await store_items(centre, "alarms", CLEARED)
    page = await get_json(agent, "/alarms")

    assert await store_items(centre, "alarms", CLEARED) == 0
    assert await get_json(agent, "/alarms") == page


@pytest.mark.parametrize(
    ("first", "second", "expected_state"),
    [
        pytest.param(CLEARED, RAISED, "cleared", id="late raise"),
        pytest.param(CLEARED, RAISED | {"raisedAt": "2026-03-02T09:00:00Z"}, "cleared", id="raise at the clear time"),
        pytest.param(CLEARED, RAISED_AGAIN, "active", id="new raise"),
        pytest.param(RAISED_AGAIN, CLEARED, "active", id="late clear"),
    ],
)
async def test_order_of_arrival_does_not_decide_the_state(agent, centre, first, second, expected_state):
    await store_items(centre, "alarms", first)

    await store_items(centre, "alarms", second)

    assert await list_values(agent, "/alarms", "state") == [expected_state]


async def test_late_messages_of_two_occurrences_do_not_reactivate_a_cleared_alarm(agent, centre):
    cleared_again = RAISED_AGAIN | {"state": "cleared", "clearedAt": "2026-03-02T11:00:00Z"}
    await store_items(centre, "alarms", cleared_again)

    await store_items(centre, "alarms", CLEARED, RAISED_AGAIN)

    assert await list_values(agent, "/alarms", "clearedAt") == ["2026-03-02T11:00:00.000000Z"]


async def test_one_batch_can_raise_and_clear_an_alarm(agent, centre):
    await store_items(centre, "alarms", RAISED, CLEARED, RAISED)

    assert await list_values(agent, "/alarms", "state") == ["cleared"]


async def test_ids_are_case_sensitive(centre):
    assert await store_items(centre, "alarms", build_alarm(id="a"), build_alarm(id="A")) == 2


@pytest.mark.parametrize("alarm", [CLEARED | {"clearedAt": None}, CLEARED | {"state": "active"}])
async def test_state_that_contradicts_the_clear_time_returns_422(centre, alarm):
    assert get_problem(await put_items(centre, "alarms", alarm)) == (422, "validation_failed")


async def test_batch_is_refused_whole_and_names_the_index_and_field(agent, centre):
    response = await put_items(centre, "alarms", RAISED, build_alarm(severity="fatal"))

    assert response.json()["detail"].startswith("body.items.1.severity:")
    assert await list_values(agent, "/alarms", "id") == []
