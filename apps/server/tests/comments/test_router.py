import asyncio

import pytest

from tests.support.factories import create_id, put_events, report_event
from tests.support.problems import get_problem
from tests.support.records import build_comment, get_json, list_values, post_json, put_items, store_items


@pytest.fixture
async def event(agent):
    return await report_event(agent)


@pytest.fixture
def path(event):
    return f"/events/{event['id']}/comments"


async def test_comment_delivers_its_event_again_with_the_new_count(agent, event, path):
    await post_json(agent, path, build_comment())

    assert await list_values(agent, "/events", "commentCount", updatedSince=event["updatedAt"]) == [1]


async def test_deletion_lowers_the_count(agent, event, path):
    comment = await post_json(agent, path, build_comment())

    await agent.delete(f"{path}/{comment['id']}")

    assert (await get_json(agent, f"/events/{event['id']}"))["commentCount"] == 0


async def test_closed_event_accepts_a_comment(agent, centre, event, path):
    await put_events(centre, {"id": event["id"], "status": "closed"})

    assert (await agent.post(path, json=build_comment())).status_code == 201


async def test_thread_leaves_out_comments_of_other_events(agent, path):
    await post_json(agent, f"/events/{(await report_event(agent))['id']}/comments", build_comment())

    assert await list_values(agent, path, "id", updatedSince="2000-01-01T00:00:00Z") == []


async def test_id_used_on_another_event_returns_409(agent, path):
    body = build_comment()
    await post_json(agent, f"/events/{(await report_event(agent))['id']}/comments", body)

    assert get_problem(await agent.post(path, json=body)) == (409, "id_conflict")


async def test_comment_on_an_unknown_event_returns_404(agent):
    assert get_problem(await agent.post(f"/events/{create_id()}/comments", json=build_comment())) == (404, "not_found")


async def test_thread_of_an_unknown_event_returns_404(agent):
    assert get_problem(await agent.get(f"/events/{create_id()}/comments")) == (404, "not_found")


async def test_centre_comment_on_an_unknown_event_names_the_field(centre):
    response = await put_items(centre, "comments", build_comment(eventId="EV-9", authorName="Control room"))

    assert get_problem(response) == (422, "validation_failed")
    assert response.json()["detail"] == "body.items.0.eventId: No event has id 'EV-9'."


async def test_staff_and_the_centre_write_to_one_event_at_once(agent, centre, event, path):
    centre_comments = [build_comment(eventId=event["id"], authorName="Control room") for _ in range(8)]

    await asyncio.gather(
        *(post_json(agent, path, build_comment()) for _ in range(8)),
        *(store_items(centre, "comments", comment) for comment in centre_comments),
        *(store_items(centre, "events", {"id": event["id"], "title": f"Title {index}"}) for index in range(8)),
    )

    assert (await get_json(agent, f"/events/{event['id']}"))["commentCount"] == 16
