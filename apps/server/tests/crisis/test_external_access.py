import pytest

from tests.support.factories import report_event, upload_photo
from tests.support.problems import get_problem
from tests.support.records import (
    add_crisis_entry,
    build_comment,
    build_crisis_entry,
    build_log_entry,
    close_crisis,
    list_values,
    open_crisis,
    post_json,
)

DENIED = (403, "permission_denied")


@pytest.fixture
async def external(sign_in):
    return await sign_in("external")


@pytest.fixture
async def crisis_id(supervisor):
    return await open_crisis(supervisor)


async def test_external_reads_the_open_crisis_logbook(external, supervisor, crisis_id):
    await add_crisis_entry(supervisor, crisis_id, text="Ramps closed.")

    assert await list_values(external, f"/crisis/{crisis_id}/entries", "text") == ["Ramps closed."]


async def test_external_adds_an_entry_with_a_photo(external, crisis_id):
    body = build_crisis_entry(mediaIds=[await upload_photo(external)])

    assert (await external.post(f"/crisis/{crisis_id}/entries", json=body)).status_code == 201


@pytest.mark.parametrize("path", ["/crisis/{id}/entries", "/traffic", "/map/events"])
async def test_closing_ends_access_to_a_response_already_served(external, supervisor, crisis_id, path):
    (await external.get(path.format(id=crisis_id))).raise_for_status()

    await close_crisis(supervisor, crisis_id)

    assert get_problem(await external.get(path.format(id=crisis_id))) == DENIED


async def test_new_entry_after_closing_is_refused_with_the_reason(external, supervisor, crisis_id):
    await close_crisis(supervisor, crisis_id)

    response = await external.post(f"/crisis/{crisis_id}/entries", json=build_crisis_entry())

    assert get_problem(response) == (409, "crisis_closed")


async def test_later_crisis_gives_no_access_to_an_earlier_one(external, supervisor, crisis_id):
    await close_crisis(supervisor, crisis_id)
    await open_crisis(supervisor)

    assert get_problem(await external.get(f"/crisis/{crisis_id}/entries")) == DENIED


async def test_repeat_of_another_authors_id_reveals_nothing(external, supervisor, crisis_id):
    entry = await add_crisis_entry(supervisor, crisis_id)
    await close_crisis(supervisor, crisis_id)

    response = await external.post(f"/crisis/{crisis_id}/entries", json=build_crisis_entry(id=entry["id"]))

    assert get_problem(response) == (409, "id_conflict")


@pytest.mark.parametrize("parameters", [{}, {"updatedSince": "2000-01-01T00:00:00Z"}])
async def test_list_holds_only_the_open_crisis_after_staff_read_it(external, supervisor, crisis_id, parameters):
    await close_crisis(supervisor, crisis_id)
    await open_crisis(supervisor, "Snow")
    await supervisor.get("/crisis", params=parameters)

    assert await list_values(external, "/crisis", "name", **parameters) == ["Snow"]


async def test_list_is_empty_without_an_open_crisis(external, supervisor, crisis_id):
    await close_crisis(supervisor, crisis_id)

    assert await list_values(external, "/crisis", "name", updatedSince="2000-01-01T00:00:00Z") == []


async def test_external_reads_media_of_the_open_crisis(external, supervisor, crisis_id):
    media_id = await upload_photo(supervisor)
    await add_crisis_entry(supervisor, crisis_id, mediaIds=[media_id])

    assert (await external.get(f"/media/{media_id}")).status_code == 200


@pytest.mark.parametrize("is_attached", [True, False])
async def test_own_media_is_refused_after_the_closing(external, supervisor, crisis_id, is_attached):
    media_id = await upload_photo(external)
    await add_crisis_entry(external, crisis_id, mediaIds=[media_id] if is_attached else [])

    await close_crisis(supervisor, crisis_id)

    assert get_problem(await external.get(f"/media/{media_id}")) == DENIED


async def test_own_media_of_an_earlier_crisis_is_refused(external, supervisor, crisis_id):
    media_id = await upload_photo(external)
    await add_crisis_entry(external, crisis_id, mediaIds=[media_id])
    await close_crisis(supervisor, crisis_id)
    await open_crisis(supervisor)

    assert get_problem(await external.get(f"/media/{media_id}")) == DENIED


@pytest.mark.usefixtures("crisis_id")
@pytest.mark.parametrize("variant", ["original", "thumbnail"])
async def test_media_of_events_comments_and_the_logbook_is_refused(external, supervisor, variant):
    media_ids = [await upload_photo(supervisor) for _ in range(3)]
    event = await report_event(supervisor, mediaIds=media_ids[:1])
    await post_json(supervisor, f"/events/{event['id']}/comments", build_comment(mediaIds=media_ids[1:2]))
    await post_json(supervisor, "/logbook", build_log_entry(mediaIds=media_ids[2:]))

    responses = [await external.get(f"/media/{media_id}", params={"variant": variant}) for media_id in media_ids]

    assert list(map(get_problem, responses)) == [DENIED] * 3
