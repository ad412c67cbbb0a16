import pytest

from tests.support.factories import build_centre_event, build_feature, put_events, put_traffic
from tests.support.problems import get_problem

MEBIBYTE = 1024 * 1024
JSON_HEADERS = {"Content-Type": "application/json"}
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}
FILE_PART_START = b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="video.mp4"\r\n\r\n'
LIMITS = [
    ("POST", "/events", JSON_HEADERS, 1),
    ("PUT", "/centre/alarms", JSON_HEADERS, 20),
    ("POST", "/media", MULTIPART_HEADERS, 50),
    ("POST", "/centre/media", MULTIPART_HEADERS, 50),
]


class LargeBody:
    """A body of 100 MiB that counts how much of it the server has asked for."""

    def __init__(self):
        self.sent_mebibytes = 0

    async def __aiter__(self):
        yield FILE_PART_START
        while self.sent_mebibytes < 100:
            self.sent_mebibytes += 1
            yield bytes(MEBIBYTE)


@pytest.fixture
def client(path, agent, centre):
    return centre if path.startswith("/centre/") else agent


@pytest.mark.parametrize(("method", "path", "headers", "limit_mebibytes"), LIMITS)
async def test_declared_length_over_the_limit_is_refused_unread(client, method, path, headers, limit_mebibytes):
    body = LargeBody()
    headers = headers | {"Content-Length": str((limit_mebibytes + 1) * MEBIBYTE)}

    response = await client.request(method, path, content=body, headers=headers)

    assert (get_problem(response), body.sent_mebibytes) == ((413, "payload_too_large"), 0)


@pytest.mark.parametrize(("method", "path", "headers", "limit_mebibytes"), LIMITS)
async def test_chunked_body_is_refused_when_it_passes_the_limit(client, method, path, headers, limit_mebibytes):
    body = LargeBody()

    response = await client.request(method, path, content=body, headers=headers)

    assert get_problem(response) == (413, "payload_too_large")
    assert body.sent_mebibytes in (limit_mebibytes, limit_mebibytes + 1)


@pytest.mark.parametrize(("method", "path", "headers"), [limit[:3] for limit in LIMITS[1:]])
async def test_large_body_without_a_credential_is_refused_unread(anonymous, method, path, headers):
    body = LargeBody()

    response = await anonymous.request(method, path, content=body, headers=headers)

    assert (get_problem(response), body.sent_mebibytes) == ((401, "token_invalid"), 0)


@pytest.mark.parametrize("collection", ["events", "alerts", "alarms", "comments", "logbook", "crisis-entries"])
async def test_batch_over_5000_records_is_refused(centre, collection):
    response = await centre.put(f"/centre/{collection}", json={"items": [{}] * 5_001})

    assert get_problem(response) == (422, "validation_failed")
    assert response.json()["detail"].startswith("body.items: List should have at most 5000 items")


async def test_batch_of_5000_events_is_stored(centre):
    response = await put_events(centre, *(build_centre_event(locationLabel="Ring road") for _ in range(5_000)))

    assert response.json() == {"changedCount": 5_000}


async def test_traffic_over_20000_segments_is_refused(centre):
    response = await put_traffic(centre, *[build_feature()] * 20_001)

    assert response.json()["detail"].startswith("body.features: List should have at most 20000 items")


@pytest.mark.parametrize(("limit", "expected_status"), [(0, 422), (500, 200), (501, 422)])
async def test_page_size_is_from_1_to_500(agent, limit, expected_status):
    assert (await agent.get("/events", params={"limit": limit})).status_code == expected_status


@pytest.mark.parametrize(
    "content",
    [b"{", b"\xff", b"[" * 100_000, b'{"lat": ' + b"9" * 10_000 + b"}"],
    ids=["incomplete", "not UTF-8", "deeply nested", "huge number"],
)
async def test_body_that_cannot_be_parsed_is_422(agent, content):
    assert get_problem(await agent.post("/events", content=content, headers=JSON_HEADERS)) == (422, "validation_failed")
