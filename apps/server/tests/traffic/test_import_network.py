import asyncio
import json

import pytest
from typer.testing import CliRunner

from gantry.cli import cli
from tests.support.factories import build_feature, build_line, put_traffic

LINE = build_line([2.32, 48.87], [2.33, 48.87])
OTHER_LINE = build_line([2.34, 48.86], [2.35, 48.86])


def build_road(geometry=LINE, **properties):
    return {"type": "Feature", "geometry": geometry, "properties": {"ref": 6011, "label": "Bd Haussmann"} | properties}


def encode_network(*features, **members):
    return json.dumps({"type": "FeatureCollection", "features": features} | members, ensure_ascii=False).encode()


@pytest.fixture
def import_network(app, database_url, tmp_path):
    async def run_command(content, options=("--id-property", "ref", "--name-property", "label")):
        path = tmp_path / "network.geojson"
        path.write_bytes(content)
        arguments = ["import-network", str(path), *options]
        return await asyncio.to_thread(CliRunner().invoke, cli, arguments, env={"DATABASE_URL": database_url})

    return run_command


@pytest.fixture
def get_features(agent):
    async def get_traffic_features():
        return (await agent.get("/traffic")).json()["features"]

    return get_traffic_features


async def test_imported_segment_has_a_name_and_no_level_yet(import_network, get_features):
    await import_network(encode_network(build_road(lanes=3)))

    assert await get_features() == [
        {
            "type": "Feature",
            "id": "6011",
            "geometry": LINE,
            "properties": {"name": "Bd Haussmann", "level": "unknown", "measuredAt": None},
        }
    ]


@pytest.mark.parametrize(
    "content",
    [
        encode_network(build_road(ref=6011.0)),
        encode_network(build_road(ref="6011 ")),
        encode_network(build_road(build_line([2.32, 48.87, 35.0], [2.33, 48.87, 36.5]))),
        encode_network(build_road({"type": "MultiLineString", "coordinates": [LINE["coordinates"]]})),
        encode_network(build_road({"type": "GeometryCollection", "geometries": [LINE]})),
        encode_network(build_road(), crs={"type": "name", "properties": {"name": "urn:ogc:def:crs:OGC:1.3:CRS84"}}),
        encode_network(build_road(), build_road()),
        b"\xef\xbb\xbf" + encode_network(build_road()),
    ],
    ids=["float id", "padded id", "elevation", "one-part multi", "collection", "crs", "repeated", "byte order mark"],
)
async def test_forms_that_gis_tools_write_give_the_same_segment(import_network, get_features, content):
    await import_network(content)

    assert [(feature["id"], feature["geometry"]) for feature in await get_features()] == [("6011", LINE)]


async def test_features_that_share_an_id_become_one_segment(import_network, get_features):
    await import_network(encode_network(build_road(LINE), build_road(OTHER_LINE)))

    [feature] = await get_features()
    assert feature["geometry"]["coordinates"] == [LINE["coordinates"], OTHER_LINE["coordinates"]]


async def test_summary_counts_features_without_a_line(import_network):
    point = {"type": "Point", "coordinates": [2.3, 48.8]}

    result = await import_network(encode_network(build_road(), build_road(None, ref=2), build_road(point, ref=3)))

    assert result.output == (
        "Features: 3 read, 2 skipped because they have no line.\n"
        "Segments: 1 in the file, 1 added, 0 updated, 0 unchanged.\n"
    )


async def test_second_import_updates_the_geometry_and_keeps_the_level(import_network, get_features, centre):
    await import_network(encode_network(build_road()))
    await put_traffic(centre, build_feature("6011", has_geometry=False, level="congested"))

    await import_network(encode_network(build_road(OTHER_LINE)))

    [feature] = await get_features()
    assert (feature["geometry"], feature["properties"]["level"]) == (OTHER_LINE, "congested")


async def test_import_without_a_name_property_keeps_the_names(import_network, get_features):
    await import_network(encode_network(build_road()))

    await import_network(encode_network(build_road(OTHER_LINE)), ["--id-property", "ref"])

    assert (await get_features())[0]["properties"]["name"] == "Bd Haussmann"


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (encode_network(build_road(), build_road(build_line([651000, 6862000], [651100, 6862000]))), "WGS 84"),
        (encode_network({"geometry": LINE, "properties": {"REF": 1, "label": "A"}}), "Present: REF, label."),
        (encode_network(build_road(), build_road(ref=None)), "features.1: ref is None, not an id"),
        (encode_network(build_road(None)), "None of the 1 features is a LineString"),
        (json.dumps(build_road()).encode(), "Not a GeoJSON FeatureCollection"),
        (encode_network(build_road())[:-5], "Not valid JSON"),
    ],
    ids=["projected", "wrong property", "missing id", "no lines", "single feature", "truncated"],
)
async def test_unusable_file_imports_nothing_and_names_the_cause(
    import_network, get_features, content, expected_message
):
    result = await import_network(content)

    assert (result.exit_code, await get_features()) == (1, [])
    assert expected_message in result.stderr
