from tests.support.factories import create_id, report_event, upload_photo
from tests.support.problems import get_problem


async def test_unattached_media_is_hidden_from_other_users(agent, supervisor):
    assert get_problem(await supervisor.get(f"/media/{await upload_photo(agent)}")) == (403, "permission_denied")


async def test_staff_and_the_centre_read_an_events_media(agent, supervisor, centre):
    media_id = await upload_photo(agent)
    await report_event(agent, mediaIds=[media_id])

    responses = [await supervisor.get(f"/media/{media_id}"), await centre.get(f"/centre/media/{media_id}")]

    assert [response.headers["content-type"] for response in responses] == ["image/jpeg", "image/jpeg"]


async def test_media_is_not_stored_by_http_caches(agent):
    response = await agent.get(f"/media/{await upload_photo(agent)}")

    assert response.headers["cache-control"] == "private, no-store"


async def test_unknown_media_is_404(agent):
    assert get_problem(await agent.get(f"/media/{create_id()}")) == (404, "not_found")
