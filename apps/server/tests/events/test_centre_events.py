from tests.support.factories import (
    build_centre_event,
    build_feature,
    put_events,
    put_traffic,
    report_event,
    upload_photo,
)
from tests.support.problems import get_problem


async def test_new_event_has_the_centre_as_its_source(centre, agent):
    await put_events(centre, build_centre_event(id="EV-1"))

    event = (await agent.get("/events/EV-1")).json()

    assert (event["source"], event["reportedBy"], event["title"]) == ("centre", None, "Resurfacing")


async def test_confirming_a_report_changes_only_its_status(centre, agent):
    report = await report_event(agent, description="Two cars", mediaIds=[await upload_photo(agent)])

    await put_events(centre, {"id": report["id"], "status": "confirmed"})

    event = (await agent.get(f"/events/{report['id']}")).json()
    assert {name for name in event if event[name] != report[name]} == {"status", "updatedAt"}


async def test_unchanged_event_does_not_move_the_sync_clock(centre, agent):
    item = build_centre_event()
    await put_events(centre, item)
    synced_until = (await agent.get("/events")).json()["syncedUntil"]

    response = await put_events(centre, item)

    assert response.json() == {"changedCount": 0}
    assert (await agent.get("/events")).json()["syncedUntil"] == synced_until


async def test_event_read_from_the_server_can_be_sent_back_unchanged(centre, agent):
    assert (await put_events(centre, await report_event(agent))).json() == {"changedCount": 0}


async def test_unknown_category_is_kept(centre, agent):
    await put_events(centre, build_centre_event(id="EV-1", category="marathon"))

    assert (await agent.get("/events/EV-1")).json()["category"] == "marathon"


async def test_incomplete_new_event_refuses_the_whole_batch(centre, agent):
    response = await put_events(centre, build_centre_event(), {"id": "EV-2", "status": "confirmed", "lat": 48.0})

    assert response.json()["detail"] == "body.items.1: new event 'EV-2' needs kind, category, title, lng"
    assert (await agent.get("/events")).json()["items"] == []


async def test_items_with_one_id_apply_in_order(centre, agent):
    await put_events(centre, build_centre_event(id="EV-1"), {"id": "EV-1", "status": "inProgress"})

    assert (await agent.get("/events/EV-1")).json()["status"] == "inProgress"


async def test_moved_event_is_labelled_with_its_new_road(centre, agent):
    await put_traffic(centre, build_feature(name="Rue de Nantes"))
    await put_events(centre, build_centre_event(id="EV-1", lat=48.2, locationLabel="Ring road"))

    await put_events(centre, {"id": "EV-1", "lat": 48.11, "lng": -1.68})

    assert (await agent.get("/events/EV-1")).json()["locationLabel"] == "Rue de Nantes"


async def test_new_event_attaches_the_centres_upload(centre, agent):
    media_id = await upload_photo(centre, "/centre/media")

    await put_events(centre, build_centre_event(id="EV-1", mediaIds=[media_id]))

    assert [media["id"] for media in (await agent.get("/events/EV-1")).json()["media"]] == [media_id]


async def test_id_with_a_slash_is_refused(centre):
    assert get_problem(await put_events(centre, build_centre_event(id="EV/1"))) == (422, "validation_failed")


async def test_id_with_a_trailing_space_is_refused(centre):
    assert get_problem(await put_events(centre, build_centre_event(id="EV-1 "))) == (422, "validation_failed")
