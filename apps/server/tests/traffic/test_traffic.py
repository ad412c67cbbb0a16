import asyncio
import random
from datetime import timedelta
from unittest.mock import Mock

import pytest

from gantry.core.time import format_timestamp, get_current_time
from gantry.traffic import service
from gantry.traffic.schemas import TrafficCollection
from tests.support.factories import build_feature, build_line, put_traffic
from tests.support.problems import get_problem

MEASURED_AT = "2024-06-01T12:00:00.000000Z"


async def get_traffic(client, updated_since=None):
    params = {"updatedSince": updated_since} if updated_since else {}
    return (await client.get("/traffic", params=params)).raise_for_status().json()


@pytest.fixture
async def synced_until(centre, agent):
    """A phone's cursor after it has loaded segments A1 and A2."""
    await put_traffic(
        centre, *(build_feature(name, name="Rue de Nantes", measuredAt=MEASURED_AT) for name in ("A1", "A2"))
    )
    return (await get_traffic(agent))["syncedUntil"]


async def test_segment_is_returned_with_five_decimals_and_no_elevation(centre, agent):
    geometry = build_line([-1.6815649, 48.1104488, 35.2], [-1.68, 48.111, 36])
    await put_traffic(centre, build_feature("N/24", geometry=geometry, name="RN 24", measuredAt=MEASURED_AT))

    assert (await get_traffic(agent))["features"] == [
        {
            "type": "Feature",
            "id": "N/24",
            "geometry": {"type": "LineString", "coordinates": [[-1.68156, 48.11045], [-1.68, 48.111]]},
            "properties": {"name": "RN 24", "level": "free", "measuredAt": MEASURED_AT},
        }
    ]


async def test_body_matches_the_published_schema(centre, agent):
    await put_traffic(centre, build_feature('A"1\\é', name='Rue "Haute" 🚧'), build_feature("A2"))

    traffic = await get_traffic(agent)

    assert TrafficCollection.model_validate(traffic, by_alias=True).model_dump(mode="json") == traffic


async def test_multi_line_string_is_kept(centre, agent):
    geometry = {"type": "MultiLineString", "coordinates": [[[1.0, 2.0], [1.1, 2.0]], [[1.2, 2.0], [1.3, 2.0]]]}
    await put_traffic(centre, build_feature(geometry=geometry))

    assert (await get_traffic(agent))["features"][0]["geometry"] == geometry


async def test_level_change_syncs_without_geometry_or_name(centre, agent, synced_until):
    await put_traffic(centre, build_feature("A2", name="Rue de Nantes", level="blocked", measuredAt=MEASURED_AT))

    assert (await get_traffic(agent, synced_until))["features"] == [
        {"type": "Feature", "id": "A2", "geometry": None, "properties": {"level": "blocked", "measuredAt": MEASURED_AT}}
    ]


async def test_geometry_change_still_syncs_after_a_later_level_change(centre, agent, synced_until):
    geometry = build_line([2.0, 48.0], [2.1, 48.0])
    await put_traffic(centre, build_feature("A1", geometry=geometry))
    await put_traffic(centre, build_feature("A1", has_geometry=False, level="dense"))

    [feature] = (await get_traffic(agent, synced_until))["features"]

    assert (feature["geometry"], feature["properties"]["name"]) == (geometry, "Rue de Nantes")


@pytest.mark.usefixtures("synced_until")
@pytest.mark.parametrize(
    ("level", "measured_at"), [("free", MEASURED_AT), ("blocked", "2024-06-01T11:59:59Z")], ids=["same", "older"]
)
async def test_same_or_older_measurement_changes_nothing(centre, level, measured_at):
    response = await put_traffic(centre, build_feature("A1", level=level, measuredAt=measured_at))

    assert response.json() == {"changedCount": 0}


@pytest.mark.parametrize(("minutes_ahead", "expected_status"), [(4, 200), (6, 422)])
async def test_measurement_may_be_at_most_5_minutes_ahead(centre, minutes_ahead, expected_status):
    measured_at = format_timestamp(get_current_time() + timedelta(minutes=minutes_ahead))

    assert (await put_traffic(centre, build_feature(measuredAt=measured_at))).status_code == expected_status


async def test_unknown_segment_without_geometry_refuses_the_whole_batch(centre, agent):
    response = await put_traffic(centre, build_feature("A1"), build_feature("A2", has_geometry=False))

    assert response.json()["detail"] == "body.features.1.id: a new segment needs a geometry (got 'A2')"
    assert (await get_traffic(agent))["features"] == []


async def test_projected_coordinates_are_refused(centre):
    response = await put_traffic(centre, build_feature(geometry=build_line([351000, 6789000], [351100, 6789000])))

    assert get_problem(response) == (422, "validation_failed")


async def test_numeric_id_names_the_same_segment_as_its_text(centre, agent):
    await put_traffic(centre, build_feature("6011"))

    await put_traffic(centre, build_feature(6011, has_geometry=False, level="dense"))

    assert [feature["properties"]["level"] for feature in (await get_traffic(agent))["features"]] == ["dense"]


async def test_removed_segment_syncs_in_removed_ids(centre, agent, synced_until):
    await centre.post("/centre/traffic/remove", json={"ids": ["A1", "unknown"]})

    changes = await get_traffic(agent, synced_until)

    assert (changes["features"], changes["removedIds"]) == ([], ["A1"])


@pytest.mark.usefixtures("synced_until")
async def test_removed_segment_is_absent_from_a_full_read(centre, agent):
    await centre.post("/centre/traffic/remove", json={"ids": ["A1"]})

    traffic = await get_traffic(agent)

    assert ([feature["id"] for feature in traffic["features"]], traffic["removedIds"]) == (["A2"], [])


@pytest.mark.usefixtures("synced_until")
async def test_segment_added_again_after_removal_syncs_with_its_geometry(centre, agent):
    await centre.post("/centre/traffic/remove", json={"ids": ["A1"]})
    after_removal = (await get_traffic(agent))["syncedUntil"]

    await put_traffic(centre, build_feature("A1"))

    assert (await get_traffic(agent, after_removal))["features"][0]["geometry"] == build_line()


async def test_200_phones_after_an_update_cause_one_serialization(centre, agent, synced_until, monkeypatch):
    await put_traffic(centre, build_feature("A1", level="dense"))
    serialize_traffic = Mock(wraps=service.serialize_traffic)
    monkeypatch.setattr(service, "serialize_traffic", serialize_traffic)

    results = await asyncio.gather(*(get_traffic(agent, synced_until) for _ in range(200)))

    assert {result["features"][0]["properties"]["level"] for result in results} == {"dense"}
    assert serialize_traffic.call_count == 1


async def test_update_of_every_level_costs_at_most_5_bytes_a_segment(centre, agent):
    ids = [f"{10_000 + index}_{direction}" for index in range(1_000) for direction in "DG"]
    await put_traffic(centre, *(build_feature(segment_id, measuredAt=MEASURED_AT) for segment_id in ids))
    synced_until = (await get_traffic(agent))["syncedUntil"]
    levels = random.Random(1).choices(["free", "dense", "congested", "blocked"], [80, 12, 6, 2], k=len(ids))
    await put_traffic(
        centre,
        *(
            build_feature(segment_id, level=level, measuredAt="2024-06-01T12:03:00Z")
            for segment_id, level in zip(ids, levels, strict=True)
        ),
    )

    response = await agent.get("/traffic", params={"updatedSince": synced_until})

    assert len(response.json()["features"]) == 2_000
    assert int(response.headers["content-length"]) <= 10_000
