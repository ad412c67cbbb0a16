import pytest

from tests.support.environment import build_environment
from tests.support.processes import run_server_process
from tests.support.records import build_alarm, store_items
from tests.support.sockets import open_live_socket, receive_message, wait_for_close_code


@pytest.fixture(scope="module")
async def other_server_url(database_url, tmp_path_factory):
    async with run_server_process(build_environment(database_url, tmp_path_factory.mktemp("media"))) as (_, url):
        yield url


async def test_change_through_one_process_reaches_a_socket_on_another(other_server_url, agent, centre):
    async with open_live_socket(other_server_url, agent.access_token) as socket:
        await store_items(centre, "alarms", build_alarm(id="a"))

        message = await receive_message(socket)

    assert (message["type"], message["items"][0]["id"]) == ("alarm.updated", "a")


async def test_deactivation_through_one_process_closes_a_socket_on_another(other_server_url, agent, centre):
    async with open_live_socket(other_server_url, agent.access_token) as socket:
        await centre.patch(f"/centre/users/{agent.user_id}", json={"active": False})

        assert await wait_for_close_code(socket) == 4401
