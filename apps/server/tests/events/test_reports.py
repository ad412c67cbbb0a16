import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import event
from sqlalchemy.exc import OperationalError

from gantry.core.time import format_timestamp, get_current_time
from tests.support.factories import build_report, create_id, report_event, upload_photo
from tests.support.problems import get_problem


async def list_event_ids(client):
    return [item["id"] for item in (await client.get("/events")).json()["items"]]


async def test_report_takes_its_kind_and_title_from_its_category(agent):
    response = await agent.post("/events", json=build_report(category="otherMeasure"))

    assert response.status_code == 201
    assert (response.json()["kind"], response.json()["title"]) == ("measure", "Other measure")


async def test_report_starts_as_reported_whatever_the_request_says(agent):
    assert (await report_event(agent, status="confirmed"))["status"] == "reported"


async def test_report_names_its_reporter(agent):
    report = await report_event(agent)

    assert (report["reportedBy"], report["reporterName"], report["source"]) == (agent.user_id, "Sam Rivera", "app")


async def test_centre_receives_the_report_as_it_was_answered(agent, centre):
    report = await report_event(agent, mediaIds=[await upload_photo(agent)])

    page = (await centre.get("/centre/events", params={"updatedSince": "2020-01-01T00:00:00Z"})).json()

    assert page["items"] == [report]


async def test_media_keep_the_authors_order(agent):
    media_ids = sorted([await upload_photo(agent) for _ in range(3)], reverse=True)

    report = await report_event(agent, mediaIds=media_ids)

    assert [media["id"] for media in (await agent.get(f"/events/{report['id']}")).json()["media"]] == media_ids


@pytest.mark.parametrize(
    "text",
    ["🚧 fermé", "طريق مغلق", "<script>alert(1)</script>", "100% _ \\ '; --", " two\r\nlines ", "nul\x00", "🚧" * 4000],
    ids=lambda text: ascii(text[:12]),
)
async def test_description_is_returned_as_typed(agent, text):
    await report_event(agent, description=text)

    assert (await agent.get("/events")).json()["items"][0]["description"] == text


async def test_created_at_is_kept_and_converted_to_utc(agent):
    report = await report_event(agent, createdAt="2024-06-01T14:05:00+02:00")

    assert report["createdAt"] == "2024-06-01T12:05:00.000000Z"


async def test_future_created_at_becomes_the_receipt_time(agent):
    report = await report_event(agent, createdAt=format_timestamp(get_current_time() + timedelta(minutes=20)))

    assert report["createdAt"] == report["receivedAt"]


@pytest.mark.parametrize(
    ("fields", "location"),
    [
        ({"id": "not-a-uuid"}, "body.id"),
        ({"category": "meteor"}, "body.category"),
        ({"description": "x" * 4001}, "body.description"),
        ({"lat": 90.1}, "body.lat"),
        ({"lng": None}, "body.lng"),
        ({"createdAt": "2024-06-01T14:05:00"}, "body.createdAt"),
        ({"createdAt": 1717243500}, "body.createdAt"),
        ({"mediaIds": list("abcdef")}, "body.mediaIds"),
        ({"mediaIds": ["a", "a"]}, "body.mediaIds"),
    ],
)
async def test_invalid_field_is_refused_by_name(agent, fields, location):
    response = await agent.post("/events", json=build_report(**fields))

    assert get_problem(response) == (422, "validation_failed")
    assert response.json()["detail"].startswith(f"{location}:")


async def test_repeat_answers_200_with_the_stored_event(agent):
    body = build_report(description="First", mediaIds=[await upload_photo(agent)])
    first = await agent.post("/events", json=body)

    repeat = await agent.post("/events", json=body | {"description": "Second"})

    assert (repeat.status_code, repeat.json()) == (200, first.json())


async def test_repeat_succeeds_although_its_category_no_longer_exists(agent):
    report = await report_event(agent)

    assert (await agent.post("/events", json=build_report(id=report["id"], category="withdrawn"))).status_code == 200


async def test_overlapping_retries_store_one_event(agent):
    body = build_report(mediaIds=[await upload_photo(agent)])

    responses = await asyncio.gather(*(agent.post("/events", json=body) for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [200, 200, 200, 200, 201]
    assert await list_event_ids(agent) == [body["id"]]


async def test_same_id_from_another_author_is_a_conflict(agent, supervisor):
    report = await report_event(agent)

    assert get_problem(await supervisor.post("/events", json=build_report(id=report["id"]))) == (409, "id_conflict")


async def test_report_with_unknown_media_stores_nothing(agent):
    response = await agent.post("/events", json=build_report(mediaIds=[create_id()]))

    assert get_problem(response) == (422, "media_missing")
    assert await list_event_ids(agent) == []


async def test_refused_report_leaves_its_media_attachable(agent):
    media_id = await upload_photo(agent)
    await agent.post("/events", json=build_report(mediaIds=[media_id, "zzz-unknown"]))

    assert (await agent.post("/events", json=build_report(mediaIds=[media_id]))).status_code == 201


async def test_another_users_upload_cannot_be_attached(agent, supervisor):
    response = await agent.post("/events", json=build_report(mediaIds=[await upload_photo(supervisor)]))

    assert get_problem(response) == (422, "media_missing")


async def test_attached_media_cannot_be_attached_again(agent):
    media_ids = [await upload_photo(agent)]
    await report_event(agent, mediaIds=media_ids)

    assert get_problem(await agent.post("/events", json=build_report(mediaIds=media_ids))) == (422, "media_missing")


async def test_failed_commit_is_503_and_its_retry_creates_the_event(agent, database):
    def fail_commit(connection):
        connection.invalidate()
        raise OperationalError("COMMIT", None, ConnectionError("lost during commit"))

    event.listen(database.write_engine.sync_engine, "commit", fail_commit, once=True)
    body = build_report()

    failure = await agent.post("/events", json=body)
    retry = await agent.post("/events", json=body)

    assert (get_problem(failure), retry.status_code) == ((503, "service_unavailable"), 201)
