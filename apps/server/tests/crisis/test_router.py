import asyncio

import pytest
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from gantry.crisis import service
from gantry.crisis.models import Crisis
from tests.support.factories import create_id
from tests.support.problems import get_problem
from tests.support.records import (
    add_crisis_entry,
    build_crisis_entry,
    close_crisis,
    get_json,
    list_values,
    open_crisis,
    put_items,
)


@pytest.fixture
async def crisis_id(supervisor):
    return await open_crisis(supervisor)


async def test_open_returns_201_with_who_opened_it(supervisor):
    response = await supervisor.post("/crisis", json={"id": create_id(), "name": "Snow"})

    crisis = response.json()
    assert response.status_code == 201
    assert (crisis["name"], crisis["status"], crisis["openedByName"]) == ("Snow", "open", "Dana Whitfield")


@pytest.mark.parametrize("name", ["", " \n", "a" * 121])
async def test_blank_or_long_name_returns_422(supervisor, name):
    response = await supervisor.post("/crisis", json={"id": create_id(), "name": name})

    assert get_problem(response) == (422, "validation_failed")


async def test_repeated_open_does_not_reopen_a_closed_crisis(supervisor, crisis_id):
    await close_crisis(supervisor, crisis_id)

    response = await supervisor.post("/crisis", json={"id": crisis_id, "name": "Tunnel flooding"})

    assert (response.status_code, response.json()["status"]) == (200, "closed")


async def test_id_of_another_supervisor_returns_409(sign_in, crisis_id):
    colleague = await sign_in("supervisor")

    assert get_problem(await colleague.post("/crisis", json={"id": crisis_id, "name": "Snow"})) == (409, "id_conflict")


async def test_open_during_an_uncommitted_open_returns_409(supervisor, monkeypatch):
    second_opens = []

    async def start_second_open(*arguments):
        second_opens.append(asyncio.create_task(supervisor.post("/crisis", json={"id": create_id(), "name": "Snow"})))
        await asyncio.wait(second_opens, timeout=0.3)

    monkeypatch.setattr(service, "queue_notifications", start_second_open)

    await open_crisis(supervisor)

    assert get_problem(await second_opens[0]) == (409, "crisis_already_open")


async def test_database_refuses_a_second_open_crisis(supervisor, crisis_id, database):
    await close_crisis(supervisor, crisis_id)
    await open_crisis(supervisor)

    with pytest.raises(IntegrityError):
        async with database.begin_transaction() as connection:
            await connection.execute(update(Crisis).values(status="open"))


async def test_close_records_who_closed_it(sign_in, crisis_id):
    crisis = await close_crisis(await sign_in("supervisor", display_name="Noor Haddad"), crisis_id)

    assert (crisis["status"], crisis["closedByName"]) == ("closed", "Noor Haddad")


async def test_second_close_changes_nothing(sign_in, supervisor, crisis_id):
    crisis = await close_crisis(supervisor, crisis_id)

    assert await close_crisis(await sign_in("supervisor"), crisis_id) == crisis


async def test_close_of_an_unknown_crisis_returns_404(supervisor):
    assert get_problem(await supervisor.post(f"/crisis/{create_id()}/close")) == (404, "not_found")


async def test_staff_list_closed_crises_newest_first(agent, supervisor, crisis_id):
    await close_crisis(supervisor, crisis_id)
    await open_crisis(supervisor, "Snow")

    assert await list_values(agent, "/crisis", "name") == ["Snow", "Tunnel flooding"]


async def test_centre_receives_a_closing(centre, supervisor, crisis_id):
    synced_until = (await get_json(centre, "/centre/crisis"))["syncedUntil"]

    await close_crisis(supervisor, crisis_id)

    assert await list_values(centre, "/centre/crisis", "status", updatedSince=synced_until) == ["closed"]


async def test_staff_read_the_entries_of_a_closed_crisis(agent, supervisor, crisis_id):
    await add_crisis_entry(supervisor, crisis_id, text="Ramps closed.")
    await close_crisis(supervisor, crisis_id)

    assert await list_values(agent, f"/crisis/{crisis_id}/entries", "text") == ["Ramps closed."]


async def test_entry_after_closing_is_refused_and_joins_no_later_crisis(agent, centre, supervisor, crisis_id):
    await close_crisis(supervisor, crisis_id)
    await open_crisis(supervisor)

    response = await agent.post(f"/crisis/{crisis_id}/entries", json=build_crisis_entry())

    assert get_problem(response) == (409, "crisis_closed")
    assert await list_values(centre, "/centre/crisis-entries", "id") == []


async def test_centre_entry_after_closing_is_refused(centre, supervisor, crisis_id):
    await close_crisis(supervisor, crisis_id)

    response = await put_items(centre, "crisis-entries", build_crisis_entry(crisisId=crisis_id, authorName="Desk"))

    assert get_problem(response) == (409, "crisis_closed")


@pytest.mark.parametrize("profile", ["fieldAgent", "external"])
async def test_repeat_after_closing_returns_200(sign_in, supervisor, crisis_id, profile):
    author = await sign_in(profile)
    entry = await add_crisis_entry(author, crisis_id)
    await close_crisis(supervisor, crisis_id)

    response = await author.post(f"/crisis/{crisis_id}/entries", json=build_crisis_entry(id=entry["id"]))

    assert (response.status_code, response.json()) == (200, entry)


async def test_delete_after_closing_returns_409(agent, supervisor, crisis_id):
    entry = await add_crisis_entry(agent, crisis_id)
    await close_crisis(supervisor, crisis_id)

    assert get_problem(await agent.delete(f"/crisis/{crisis_id}/entries/{entry['id']}")) == (409, "crisis_closed")


async def test_close_waits_for_an_entry_that_has_passed_its_check(agent, supervisor, crisis_id, monkeypatch):
    insert_rows, closings = service.CRISIS_ENTRIES.insert_rows, []

    async def close_then_insert(connection, rows):
        closings.append(asyncio.create_task(close_crisis(supervisor, crisis_id)))
        await asyncio.wait(closings, timeout=0.3)
        await insert_rows(connection, rows)

    monkeypatch.setattr(service.CRISIS_ENTRIES, "insert_rows", close_then_insert)

    entry = await add_crisis_entry(agent, crisis_id)

    assert entry["updatedAt"] < (await closings[0])["closedAt"]


async def test_entries_racing_a_close_are_stored_before_it_or_refused(agent, supervisor, crisis_id):
    path = f"/crisis/{crisis_id}/entries"
    posts = [agent.post(path, json=build_crisis_entry()) for _ in range(12)]

    crisis, *responses = await asyncio.gather(close_crisis(supervisor, crisis_id), *posts)

    stored_times = await list_values(agent, path, "updatedAt")
    assert {get_problem(response) for response in responses if response.is_error} <= {(409, "crisis_closed")}
    assert len(stored_times) == sum(response.status_code == 201 for response in responses)
    assert [time for time in stored_times if time > crisis["closedAt"]] == []
