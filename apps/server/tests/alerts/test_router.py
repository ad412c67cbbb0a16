from tests.support.problems import get_problem
from tests.support.records import build_alert, get_json, list_values, store_items

ENDED = {"endedAt": "2026-03-02T09:00:00Z"}


async def test_list_holds_only_open_alerts(agent, centre):
    await store_items(centre, "alerts", build_alert(id="open"), build_alert(id="ended", **ENDED))

    assert await list_values(agent, "/alerts", "id") == ["open"]


async def test_sync_delivers_an_ended_alert(agent, centre):
    await store_items(centre, "alerts", build_alert(id="a"))
    synced_until = (await get_json(agent, "/alerts"))["syncedUntil"]

    await store_items(centre, "alerts", build_alert(id="a", **ENDED))

    assert await list_values(agent, "/alerts", "endedAt", updatedSince=synced_until) == ["2026-03-02T09:00:00.000000Z"]


async def test_acknowledgement_is_stored(agent, centre):
    await store_items(centre, "alerts", build_alert(id="a"))

    await store_items(centre, "alerts", build_alert(id="a", acknowledged=True))

    assert (await get_json(agent, "/alerts/a"))["acknowledged"] is True


async def test_unchanged_alert_changes_nothing(centre):
    await store_items(centre, "alerts", build_alert(id="a"))

    assert await store_items(centre, "alerts", build_alert(id="a")) == 0


async def test_ended_alert_can_be_read_by_id(agent, centre):
    await store_items(centre, "alerts", build_alert(id="a", **ENDED))

    assert (await get_json(agent, "/alerts/a"))["endedAt"] == "2026-03-02T09:00:00.000000Z"


async def test_unknown_id_returns_404(agent):
    assert get_problem(await agent.get("/alerts/a")) == (404, "not_found")
