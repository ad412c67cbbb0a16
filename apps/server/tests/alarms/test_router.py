from datetime import timedelta

import pytest

from gantry.core.time import get_current_time
from tests.support.records import build_alarm, get_json, list_values, store_items

CLEARED = {"state": "cleared", "clearedAt": "2026-03-02T09:00:00Z"}


async def test_list_starts_with_the_most_recently_updated(agent, centre):
    await store_items(centre, "alarms", build_alarm(id="a"), build_alarm(id="b"))
    await store_items(centre, "alarms", build_alarm(id="a", **CLEARED))

    assert await list_values(agent, "/alarms", "id") == ["a", "b"]


@pytest.mark.parametrize(
    "fields", [CLEARED, {"severity": "critical"}, {"equipmentKind": "system"}, {"equipmentId": "FAN/2"}]
)
async def test_filter_returns_only_matching_alarms(agent, centre, fields):
    await store_items(centre, "alarms", build_alarm(id="match", **fields), build_alarm(id="other"))
    name, value = next(iter(fields.items()))

    assert await list_values(agent, "/alarms", "id", **{name: value}) == ["match"]


@pytest.mark.parametrize(
    ("search", "expected_ids"),
    [("CAMERA", ["a"]), (" républ ", ["a"]), ("%", ["b"]), ("_", ["c"]), ("🚦", ["c"]), ("pump", [])],
)
async def test_search_matches_equipment_names_ignoring_case_and_accents(agent, centre, search, expected_ids):
    names = {"a": "Caméra Republique", "b": "Fan 100%", "c": "Signal_4 🚦"}
    alarms = [build_alarm(id=key, equipmentId=key, equipmentName=name) for key, name in names.items()]
    await store_items(centre, "alarms", *alarms)

    assert await list_values(agent, "/alarms", "id", search=search) == expected_ids


@pytest.mark.parametrize("search", ["north", "harbour"])
async def test_search_finds_renamed_equipment_by_either_name(agent, centre, search):
    await store_items(centre, "alarms", build_alarm(id="a", equipmentName="North camera"))
    await store_items(centre, "alarms", build_alarm(id="b", equipmentName="Harbour camera"))

    assert await list_values(agent, "/alarms", "id", search=search) == ["b", "a"]


async def test_name_that_changes_only_in_case_is_stored(centre):
    await store_items(centre, "alarms", build_alarm(equipmentName="North camera"))

    assert await store_items(centre, "alarms", build_alarm(equipmentName="NORTH CAMERA")) == 1


async def test_sync_delivers_a_batch_across_page_boundaries(agent, centre):
    page = await get_json(agent, "/alarms") | {"hasMore": True}
    await store_items(centre, "alarms", *(build_alarm(id=str(index)) for index in range(500)))

    ids = []
    while page["hasMore"]:
        page = await get_json(agent, "/alarms", updatedSince=page["syncedUntil"], limit=120)
        ids += [alarm["id"] for alarm in page["items"]]

    assert ids == [str(index) for index in range(500)]


async def test_summary_counts_active_alarms_by_severity(agent, centre):
    severities = ["critical", "critical", "major"]
    await store_items(
        centre, "alarms", build_alarm(**CLEARED), *(build_alarm(severity=severity) for severity in severities)
    )

    assert await get_json(agent, "/alarms/summary") == {"activeCounts": {"critical": 2, "major": 1, "minor": 0}}


async def test_equipment_summary_counts_its_alarms_of_24_hours(agent, centre):
    raised_times = [(get_current_time() - timedelta(hours=hours)).isoformat() for hours in (1, 23, 25)]
    await store_items(centre, "alarms", *(build_alarm(raisedAt=raised_at) for raised_at in raised_times))
    await store_items(centre, "alarms", build_alarm(equipmentId="FAN/2", raisedAt=raised_times[0]))

    assert await get_json(agent, "/alarms/equipment-summary", equipmentId="CAM/12") == {"raisedLast24Hours": 2}
