import pytest

from tests.support.factories import build_centre_event, create_id, put_events
from tests.support.problems import get_problem


async def read_pages(client, path, limit):
    pages, params = [], {"limit": limit}
    while True:
        page = (await client.get(path, params=params)).json()
        pages.append([item["id"] for item in page["items"]])
        if not page["hasMore"]:
            return pages
        params["cursor"] = page["nextCursor"]


async def test_cursor_walks_the_list_newest_first(centre, agent):
    await put_events(centre, *(build_centre_event(id=f"é {index}") for index in range(4)))

    assert await read_pages(agent, "/events", 2) == [["é 3", "é 2"], ["é 1", "é 0"]]


async def test_rows_with_one_sort_value_are_each_returned_once(agent):
    ids = [create_id() for _ in range(5)]
    for entry_id in ids:
        entry = {"id": entry_id, "category": "other", "text": "x", "createdAt": "2024-06-01T12:00:00Z"}
        await agent.post("/logbook", json=entry)

    pages = await read_pages(agent, "/logbook", 2)

    assert [entry_id for page in pages for entry_id in page] == sorted(ids, reverse=True)


async def test_empty_list_has_a_sync_cursor(agent):
    assert (await agent.get("/events")).json() == {
        "items": [],
        "hasMore": False,
        "nextCursor": None,
        "syncedUntil": "1970-01-01T00:00:00.000000Z",
    }


@pytest.mark.parametrize("params", [{"cursor": "forged"}, {"cursor": "é"}, {"updatedSince": "2024-06-01T12:00:00"}])
async def test_invalid_cursor_is_422(agent, params):
    assert get_problem(await agent.get("/events", params=params)) == (422, "validation_failed")
