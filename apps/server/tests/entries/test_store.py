"""The behaviour that comments, log entries and crisis entries share, tested through the routes of each."""

import asyncio
from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import datetime, timedelta

import pytest
from sqlalchemy import update

from gantry.comments.models import Comment
from gantry.core.time import get_current_time
from gantry.crisis.models import CrisisEntry
from gantry.logbook.models import LogEntry
from tests.support.factories import create_id, report_event, upload_photo
from tests.support.problems import get_problem
from tests.support.records import (
    build_comment,
    build_crisis_entry,
    build_log_entry,
    get_json,
    list_values,
    open_crisis,
    post_json,
    put_items,
    store_items,
)


@dataclass
class Collection:
    model: type
    path: str
    centre_name: str
    build_body: Callable
    max_text_length: int = 4000
    parent: dict = field(default_factory=dict)

    def build_centre_item(self, **fields):
        return self.build_body(**{"id": f"C-{create_id()}", "authorName": "Control room"} | self.parent | fields)

    async def add_entry(self, client, **fields):
        return await post_json(client, self.path, self.build_body(**fields))


@pytest.fixture(params=["comments", "logbook", "crisis-entries"])
async def collection(request, supervisor):
    if request.param == "comments":
        event_id = (await report_event(supervisor))["id"]
        path = f"/events/{event_id}/comments"
        return Collection(Comment, path, request.param, build_comment, 2000, {"eventId": event_id})
    if request.param == "logbook":
        return Collection(LogEntry, "/logbook", request.param, build_log_entry)
    crisis_id = await open_crisis(supervisor)
    path = f"/crisis/{crisis_id}/entries"
    return Collection(CrisisEntry, path, request.param, build_crisis_entry, parent={"crisisId": crisis_id})


async def set_age(database, collection, *, minutes):
    async with database.begin_transaction() as connection:
        received_at = get_current_time() - timedelta(minutes=minutes)
        await connection.execute(update(collection.model).values(received_at=received_at))


async def test_create_returns_201_with_the_author(agent, collection):
    response = await agent.post(collection.path, json=collection.build_body())

    assert response.status_code == 201
    assert (response.json()["authorId"], response.json()["authorName"]) == (agent.user_id, "Sam Rivera")


async def test_list_returns_the_entry_as_created(agent, collection):
    entry = await collection.add_entry(agent, mediaIds=[await upload_photo(agent)])

    assert (await get_json(agent, collection.path))["items"] == [entry]


async def test_text_is_returned_as_typed(agent, collection):
    text = "  🚧 مرحبا <script>alert(1)</script> 100%_\nsecond line \\ ' "
    await collection.add_entry(agent, text=text)

    assert await list_values(agent, collection.path, "text") == [text]


async def test_text_limit_counts_code_points(agent, collection):
    response = await agent.post(collection.path, json=collection.build_body(text="🚧" * collection.max_text_length))

    assert response.status_code == 201


async def test_text_over_the_limit_returns_422(agent, collection):
    body = collection.build_body(text="a" * (collection.max_text_length + 1))

    assert get_problem(await agent.post(collection.path, json=body)) == (422, "validation_failed")


async def test_blank_text_without_media_returns_422(agent, collection):
    response = await agent.post(collection.path, json=collection.build_body(text=" \n"))

    assert get_problem(response) == (422, "validation_failed")


async def test_media_without_text_is_stored_in_order(agent, collection):
    media_ids = sorted([await upload_photo(agent), await upload_photo(agent)], reverse=True)

    entry = await collection.add_entry(agent, text="", mediaIds=media_ids)

    assert [media["id"] for media in entry["media"]] == media_ids


async def test_media_of_another_user_returns_422_and_stores_nothing(agent, supervisor, collection):
    body = collection.build_body(mediaIds=[await upload_photo(supervisor)])

    assert get_problem(await agent.post(collection.path, json=body)) == (422, "media_missing")
    assert await list_values(agent, collection.path, "id") == []


async def test_repeat_returns_200_with_the_stored_entry(agent, collection):
    entry = await collection.add_entry(agent, text="First")

    response = await agent.post(collection.path, json=collection.build_body(id=entry["id"], text="Second"))

    assert (response.status_code, response.json()) == (200, entry)


async def test_overlapping_repeats_store_one_entry(agent, collection):
    body = collection.build_body(mediaIds=[await upload_photo(agent)])

    responses = await asyncio.gather(*(agent.post(collection.path, json=body) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 200, 200, 201]


async def test_id_of_another_author_returns_409(agent, supervisor, collection):
    entry = await collection.add_entry(supervisor)

    response = await agent.post(collection.path, json=collection.build_body(id=entry["id"]))

    assert get_problem(response) == (409, "id_conflict")


async def test_late_entry_keeps_its_written_time(agent, collection):
    entry = await collection.add_entry(agent, createdAt="2026-03-02T14:05:00+01:00")

    assert entry["createdAt"] == "2026-03-02T13:05:00.000000Z"
    assert entry["receivedAt"] > entry["createdAt"]


async def test_future_written_time_becomes_the_receipt_time(agent, collection):
    entry = await collection.add_entry(agent, createdAt="2999-01-01T00:00:00Z")

    assert entry["createdAt"] == entry["receivedAt"]


async def test_delete_window_counts_from_receipt(agent, collection):
    entry = await collection.add_entry(agent, createdAt="2026-03-02T14:05:00Z")

    window = datetime.fromisoformat(entry["deletableUntil"]) - datetime.fromisoformat(entry["receivedAt"])
    assert window == timedelta(minutes=10)


async def test_delete_after_5_minutes_removes_the_entry(agent, collection, database):
    entry = await collection.add_entry(agent)
    await set_age(database, collection, minutes=5)

    response = await agent.delete(f"{collection.path}/{entry['id']}")

    assert response.status_code == 204
    assert await list_values(agent, collection.path, "id") == []


async def test_delete_after_11_minutes_returns_409(agent, collection, database):
    entry = await collection.add_entry(agent)
    await set_age(database, collection, minutes=11)

    assert get_problem(await agent.delete(f"{collection.path}/{entry['id']}")) == (409, "delete_window_expired")


async def test_repeated_delete_returns_204_also_after_the_window(agent, collection, database):
    entry = await collection.add_entry(agent)
    await agent.delete(f"{collection.path}/{entry['id']}")
    await set_age(database, collection, minutes=11)

    assert (await agent.delete(f"{collection.path}/{entry['id']}")).status_code == 204


async def test_delete_by_another_user_returns_403(agent, supervisor, collection):
    entry = await collection.add_entry(agent)

    assert get_problem(await supervisor.delete(f"{collection.path}/{entry['id']}")) == (403, "permission_denied")


async def test_delete_of_an_unknown_id_returns_404(agent, collection):
    assert get_problem(await agent.delete(f"{collection.path}/{create_id()}")) == (404, "not_found")


async def test_sync_delivers_a_deletion_without_its_content(agent, supervisor, collection):
    entry = await collection.add_entry(agent, mediaIds=[await upload_photo(agent)])
    synced_until = (await get_json(supervisor, collection.path))["syncedUntil"]
    await agent.delete(f"{collection.path}/{entry['id']}")

    [item] = (await get_json(supervisor, collection.path, updatedSince=synced_until))["items"]

    assert item["deletedAt"] is not None
    assert (item["id"], item["text"], item["media"], item["deletableUntil"]) == (entry["id"], "", [], None)


async def test_late_retry_does_not_restore_a_deleted_entry(agent, collection):
    body = collection.build_body()
    await post_json(agent, collection.path, body)
    await agent.delete(f"{collection.path}/{body['id']}")

    response = await agent.post(collection.path, json=body)

    assert (response.status_code, response.json()["text"]) == (200, "")
    assert await list_values(agent, collection.path, "id") == []


async def test_media_of_a_deleted_entry_returns_404(agent, collection):
    media_id = await upload_photo(agent)
    entry = await collection.add_entry(agent, mediaIds=[media_id])

    await agent.delete(f"{collection.path}/{entry['id']}")

    assert get_problem(await agent.get(f"/media/{media_id}")) == (404, "not_found")


async def test_cursor_pages_through_entries_written_at_one_time(agent, centre, collection):
    items = [collection.build_centre_item(id=name, createdAt="2026-03-02T08:00:00Z") for name in ("a", "b", "c")]
    await store_items(centre, collection.centre_name, *items)

    cursor = (await get_json(agent, collection.path, limit=2))["nextCursor"]

    assert await list_values(agent, collection.path, "id", cursor=cursor) == ["a"]


async def test_centre_entry_has_a_name_and_no_author(agent, centre, collection):
    await store_items(centre, collection.centre_name, collection.build_centre_item())

    [item] = (await get_json(agent, collection.path))["items"]

    assert (item["authorId"], item["authorName"], item["deletableUntil"]) == (None, "Control room", None)


async def test_centre_leaves_an_existing_id_as_it_is(agent, centre, collection):
    entry = await collection.add_entry(agent)

    changed_count = await store_items(centre, collection.centre_name, collection.build_centre_item(id=entry["id"]))

    assert changed_count == 0
    assert (await get_json(agent, collection.path))["items"] == [entry]


async def test_centre_batch_with_a_repeated_id_stores_the_first(agent, centre, collection):
    items = [collection.build_centre_item(id="C-1", text=text) for text in ("First", "Second")]

    await store_items(centre, collection.centre_name, *items)

    assert await list_values(agent, collection.path, "text") == ["First"]


async def test_centre_batch_is_refused_whole_and_names_the_index(agent, centre, collection):
    items = [collection.build_centre_item(), collection.build_centre_item(mediaIds=["unknown"])]

    response = await put_items(centre, collection.centre_name, *items)

    assert response.json()["detail"].startswith("body.items.1.mediaIds.0:")
    assert await list_values(agent, collection.path, "id") == []


async def test_centre_attaches_its_own_media(agent, centre, collection):
    media_id = await upload_photo(centre, path="/centre/media")

    await store_items(centre, collection.centre_name, collection.build_centre_item(mediaIds=[media_id]))

    assert (await agent.get(f"/media/{media_id}")).status_code == 200


async def test_centre_receives_what_staff_sent(agent, centre, collection):
    path = f"/centre/{collection.centre_name}"
    synced_until = (await get_json(centre, path))["syncedUntil"]

    entry = await collection.add_entry(agent)

    assert (await get_json(centre, path, updatedSince=synced_until))["items"] == [entry]
