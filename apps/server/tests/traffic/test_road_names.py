import pytest

from tests.support.factories import build_feature, build_line, put_traffic, report_event

# At this latitude, 0.001 degrees are 111 m northwards and 74 m eastwards.
NORTH_SOUTH_ROAD = build_feature("A1", geometry=build_line([-1.68, 48.10], [-1.68, 48.12]), name="Rue de Nantes")


@pytest.mark.parametrize(
    ("lat", "lng", "expected_label"),
    [
        (48.11, -1.6787, "Rue de Nantes"),
        (48.11, -1.6786, "48.11000, -1.67860"),
        (48.1208, -1.68, "Rue de Nantes"),
        (48.1210, -1.68, "48.12100, -1.68000"),
        (90, 180, "90.00000, 180.00000"),
    ],
    ids=["97 m east", "104 m east", "89 m north", "111 m north", "pole"],
)
async def test_label_is_the_road_within_100_metres_or_the_coordinates(centre, agent, lat, lng, expected_label):
    await put_traffic(centre, NORTH_SOUTH_ROAD)

    assert (await report_event(agent, lat=lat, lng=lng))["locationLabel"] == expected_label


async def test_nearest_road_is_measured_in_metres_not_degrees(centre, agent):
    cross_street = build_feature("A2", geometry=build_line([-1.69, 48.1108], [-1.67, 48.1108]), name="Rue de Brest")
    await put_traffic(centre, cross_street, NORTH_SOUTH_ROAD)

    assert (await report_event(agent, lat=48.11, lng=-1.679))["locationLabel"] == "Rue de Nantes"


async def test_unnamed_segment_is_passed_over(centre, agent):
    await put_traffic(
        centre, build_feature("A2", geometry=build_line([-1.69, 48.11], [-1.67, 48.11])), NORTH_SOUTH_ROAD
    )

    assert (await report_event(agent, lat=48.11, lng=-1.679))["locationLabel"] == "Rue de Nantes"


async def test_removed_road_no_longer_gives_its_name(centre, agent):
    await put_traffic(centre, NORTH_SOUTH_ROAD)
    await report_event(agent)

    await centre.post("/centre/traffic/remove", json={"ids": ["A1"]})

    assert (await report_event(agent))["locationLabel"] == "48.11000, -1.68000"
