import pytest

from tests.support.factories import create_id, report_event, upload_photo
from tests.support.problems import get_problem


@pytest.fixture
async def external(sign_in):
    return await sign_in("external")


async def open_crisis(supervisor):
    """Returns the crisis's path."""
    response = await supervisor.post("/crisis", json={"id": create_id(), "name": "Flood"})
    return f"/crisis/{response.raise_for_status().json()['id']}"


async def post_entry_with_photo(client, path, category):
    """Returns the media's URL."""
    media_id = await upload_photo(client)
    (await client.post(path, json={"id": create_id(), "category": category, "mediaIds": [media_id]})).raise_for_status()
    return f"/media/{media_id}"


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


async def test_external_user_cannot_read_an_events_media_during_a_crisis(agent, supervisor, external):
    await open_crisis(supervisor)
    media_id = await upload_photo(agent)
    await report_event(agent, mediaIds=[media_id])

    assert get_problem(await external.get(f"/media/{media_id}")) == (403, "permission_denied")


async def test_external_user_cannot_read_the_logbooks_media_during_a_crisis(supervisor, external):
    await open_crisis(supervisor)
    media_url = await post_entry_with_photo(supervisor, "/logbook", "operations")

    assert get_problem(await external.get(media_url)) == (403, "permission_denied")


async def test_external_user_reads_the_open_crisiss_media(supervisor, external):
    media_url = await post_entry_with_photo(supervisor, f"{await open_crisis(supervisor)}/entries", "situation")

    assert (await external.get(media_url)).status_code == 200


async def test_external_user_loses_even_their_own_media_when_the_crisis_closes(supervisor, external):
    crisis_path = await open_crisis(supervisor)
    media_url = await post_entry_with_photo(external, f"{crisis_path}/entries", "situation")

    await supervisor.post(f"{crisis_path}/close")

    assert get_problem(await external.get(media_url)) == (403, "permission_denied")


async def test_external_user_cannot_read_an_earlier_crisiss_media(supervisor, external):
    crisis_path = await open_crisis(supervisor)
    media_url = await post_entry_with_photo(supervisor, f"{crisis_path}/entries", "situation")
    await supervisor.post(f"{crisis_path}/close")

    await open_crisis(supervisor)

    assert get_problem(await external.get(media_url)) == (403, "permission_denied")


async def test_unknown_media_is_404(agent):
    assert get_problem(await agent.get(f"/media/{create_id()}")) == (404, "not_found")
