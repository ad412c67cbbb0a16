import asyncio
import errno
import os
from unittest.mock import Mock

import pytest

from gantry.core.sync import Clock, lock_clocks
from tests.support.environment import build_environment
from tests.support.factories import build_report, create_id, post_media
from tests.support.login_service import SESSION_REQUEST
from tests.support.problems import get_problem
from tests.support.processes import DatabaseProxy, run_server_process
from tests.support.servers import connect_client

UNAVAILABLE = (503, "service_unavailable")


@pytest.fixture
async def proxy(database_url):
    proxy = DatabaseProxy(database_url)
    await proxy.start_listening()
    yield proxy
    proxy.cut_connections()


@pytest.fixture
async def proxied_agent(agent, proxy, media_directory):
    """A client of a real server process, whose event loop reports closed connections in its own way."""
    async with (
        run_server_process(build_environment(proxy.database_url, media_directory)) as (_, url),
        connect_client(url, agent) as client,
    ):
        await asyncio.gather(*(client.post("/events", json=build_report()) for _ in range(4)))
        yield client


@pytest.fixture
def full_disk(monkeypatch):
    monkeypatch.setattr(os, "fsync", Mock(side_effect=OSError(errno.ENOSPC, "No space left on device")))
    return monkeypatch


@pytest.mark.parametrize("sends_reset", [False, True], ids=["closed", "reset"])
async def test_unreachable_database_gives_503_until_it_is_back(proxied_agent, proxy, sends_reset):
    report = build_report()
    proxy.cut_connections(sends_reset)

    during = [await proxied_agent.get("/health"), await proxied_agent.post("/events", json=report)]
    await proxy.start_listening()
    # The write pool has not been used since the cut, so its first use finds a dead connection.
    after = [await proxied_agent.post("/events", json=report) for _ in range(2)]

    assert [get_problem(response) for response in during] == [UNAVAILABLE, UNAVAILABLE]
    assert after[-1].json()["id"] == report["id"]


async def test_database_that_does_not_answer_gives_503_and_frees_its_connection(agent, database):
    report = build_report()
    async with database.write_engine.begin() as connection:
        await lock_clocks(connection, Clock.EVENTS)
        database.timeout_seconds = 0.2

        during = await agent.post("/events", json=report)
    database.timeout_seconds = None

    assert (get_problem(during), database.write_engine.pool.checkedout()) == (UNAVAILABLE, 0)
    assert (await agent.post("/events", json=report)).status_code == 201


async def test_full_disk_gives_503_and_leaves_no_partial_file(agent, full_disk, media_directory):
    response = await post_media(agent)

    assert (get_problem(response), response.headers["retry-after"]) == (UNAVAILABLE, "10")
    assert [path for path in media_directory.rglob("*") if path.is_file()] == []


async def test_upload_succeeds_once_the_disk_has_space(agent, full_disk):
    media_id = create_id()
    await post_media(agent, id=media_id)

    full_disk.undo()

    assert (await post_media(agent, id=media_id)).status_code == 201


async def test_missing_media_directory_gives_503(agent, media_directory):
    media_directory.rmdir()

    assert get_problem(await post_media(agent)) == UNAVAILABLE


@pytest.mark.parametrize("is_discovered", [False, True], ids=["before discovery", "after discovery"])
async def test_failing_login_service_gives_503_until_it_is_back(anonymous, login_service, is_discovered):
    if is_discovered:
        await anonymous.get("/config")
    login_service.is_down = True

    during = await anonymous.post("/auth/session", json=SESSION_REQUEST)
    login_service.is_down = False
    after = await anonymous.post("/auth/session", json=SESSION_REQUEST)

    assert (get_problem(during), after.status_code) == (UNAVAILABLE, 200)


async def test_login_service_that_refuses_connections_gives_503(anonymous, settings, unused_tcp_port):
    settings.oidc_issuer = f"http://127.0.0.1:{unused_tcp_port}"

    assert get_problem(await anonymous.post("/auth/session", json=SESSION_REQUEST)) == UNAVAILABLE


async def test_signed_in_user_needs_no_login_service(agent, anonymous, login_service):
    login_service.is_down = True

    assert (await anonymous.post("/auth/refresh", json={"refreshToken": agent.refresh_token})).status_code == 200
