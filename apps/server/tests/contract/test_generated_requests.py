"""Sends seeded, generated requests to every route that takes input."""

import json
from base64 import urlsafe_b64encode
from urllib.parse import quote, urlencode

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.support.factories import (
    build_feature,
    post_media,
    put_traffic,
    report_event,
    upload_photo,
)
from tests.support.login_service import NONCE
from tests.support.media_files import encode_photo, encode_video
from tests.support.operations import OPERATIONS
from tests.support.strategies import SchemaStrategies

SEEDED = settings(
    max_examples=40, derandomize=True, database=None, deadline=None, suppress_health_check=list(HealthCheck)
)
RECORD_ID = "00000000-0000-4000-8000-000000000001"
FORGED_CURSORS = [
    urlsafe_b64encode(content).decode()
    for content in (b"2024-06-01T12:00:00Z a", b"0001-01-01T00:00:00+23:59 a", b"2024-06-01T12:00:00Z", b"\xff \x00")
]
KNOWN_VALUES = {
    **{name: [RECORD_ID] for name in ("id", "ids", "itemId", "eventId", "crisisId", "mediaIds")},
    "category": ["accident", "operations", "situation"],
    "cursor": FORGED_CURSORS,
    "nonce": [NONCE],
}
NAMES_WITH_INPUT = [
    name
    for name, operation in OPERATIONS.items()
    if "parameters" in operation or "application/json" in operation.get("requestBody", {}).get("content", {})
]
MEDIA_SAMPLES = [
    ("photo", encode_photo()),
    ("photo", encode_photo(image_format="PNG")),
    ("photo", encode_photo(image_format="WEBP")),
    ("video", encode_video(3)),
]


@pytest.fixture
async def stored_records(supervisor, centre):
    """Stores a record of most kinds under `RECORD_ID`."""
    await report_event(supervisor, id=RECORD_ID, mediaIds=[await upload_photo(supervisor)])
    await put_traffic(centre, build_feature(RECORD_ID, name="Rue de Nantes"))
    await post_media(supervisor, id=RECORD_ID)
    await supervisor.post("/crisis", json={"id": RECORD_ID, "name": "Flood"})
    await supervisor.post(f"/events/{RECORD_ID}/comments", json={"id": RECORD_ID, "text": "On site"})
    for path, category in (("/logbook", "operations"), (f"/crisis/{RECORD_ID}/entries", "situation")):
        await supervisor.post(path, json={"id": RECORD_ID, "category": category, "text": "Noted"})


def draw_parameters(data, strategies, operation, location):
    parameters = [parameter for parameter in operation.get("parameters", []) if parameter["in"] == location]
    schemas = {parameter["name"]: parameter["schema"] for parameter in parameters}
    return data.draw(strategies.build_objects(schemas, [each["name"] for each in parameters if each["required"]]))


def draw_url(data, strategies, path, operation):
    path_values = draw_parameters(data, strategies, operation, "path")
    query = draw_parameters(data, strategies, operation, "query")
    # A path segment that is empty or only dots would reach another route.
    encoded_values = {
        name: quote(str(value), "", errors="surrogatepass").strip(".") or "-" for name, value in path_values.items()
    }
    present = {name: value for name, value in query.items() if value is not None}
    return f"{path.format(**encoded_values)}?{urlencode(present, doseq=True, errors='surrogatepass')}"


@pytest.mark.usefixtures("stored_records", "login_service")
@pytest.mark.parametrize("name", NAMES_WITH_INPUT)
@SEEDED
@given(data=st.data(), invalid_percent=st.sampled_from([0, 5, 25]))
async def test_route_never_fails_and_answers_a_documented_status(supervisor, centre, name, data, invalid_percent):
    (method, path), operation = name.split(), OPERATIONS[name]
    strategies = SchemaStrategies(KNOWN_VALUES, invalid_percent)
    body_schema = operation.get("requestBody", {}).get("content", {}).get("application/json", {}).get("schema")
    content = json.dumps(data.draw(strategies.build_values(body_schema))) if body_schema else None
    client = centre if path.startswith("/centre/") else supervisor

    response = await client.request(
        method,
        draw_url(data, strategies, path, operation),
        content=content,
        headers={"Content-Type": "application/json"},
    )

    # An id that holds "/" matches no route, or another one.
    assert str(response.status_code) in {*operation["responses"], "404", "405"} - {"503"}, response.text


@pytest.mark.parametrize(("kind", "sample"), MEDIA_SAMPLES, ids=["JPEG", "PNG", "WebP", "MP4"])
@SEEDED
@given(damage=st.lists(st.tuples(st.floats(0, 1, exclude_max=True), st.integers(0, 255)), min_size=1, max_size=8))
async def test_damaged_file_is_stored_or_refused(supervisor, kind, sample, damage):
    content = bytearray(sample)
    for fraction, value in damage:
        content[int(fraction * len(content))] = value

    response = await post_media(supervisor, bytes(content), kind=kind)

    assert response.status_code in (201, 413, 415, 422), response.text


@pytest.mark.parametrize("field", ["id", "kind", "sizeBytes"])
@SEEDED
@given(value=st.text(max_size=2000) | st.integers().map(str))
async def test_generated_upload_field_is_accepted_or_refused(centre, field, value):
    response = await post_media(centre, path="/centre/media", **{field: value})

    assert response.status_code in (200, 201, 422), response.text
