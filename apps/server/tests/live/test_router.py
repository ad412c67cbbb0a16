import json
from datetime import timedelta

import pytest

from gantry.core.time import get_current_time
from gantry.live import router
from tests.support.environment import CENTRE_API_KEY
from tests.support.records import build_log_entry, store_items
from tests.support.sockets import connect_socket, open_live_socket, receive_until, wait_for_close_code


async def send_first_message(server_url, message):
    """Returns the code with which the server closes the socket."""
    async with connect_socket(server_url) as socket:
        await socket.send(message)
        return await wait_for_close_code(socket)


def build_auth_message(access_token):
    return json.dumps({"type": "auth", "accessToken": access_token})


@pytest.mark.parametrize(
    "message", ["not json", b"\x00", "{}", build_auth_message("forged"), build_auth_message(CENTRE_API_KEY)]
)
async def test_first_message_without_an_access_token_closes_with_4401(server_url, message):
    assert await send_first_message(server_url, message) == 4401


async def test_silent_client_is_closed_with_4401(server_url, monkeypatch):
    monkeypatch.setattr(router, "AUTH_TIMEOUT_SECONDS", 0)

    async with connect_socket(server_url) as socket:
        assert await wait_for_close_code(socket) == 4401


async def test_revoked_token_closes_with_4401(server_url, agent):
    await agent.delete("/auth/session")

    assert await send_first_message(server_url, build_auth_message(agent.access_token)) == 4401


async def test_account_without_a_profile_closes_with_4403(server_url, sign_in):
    user = await sign_in(None)

    assert await send_first_message(server_url, build_auth_message(user.access_token)) == 4403


async def test_sign_out_closes_the_socket(server_url, agent):
    async with open_live_socket(server_url, agent.access_token) as socket:
        await agent.delete("/auth/session")

        assert await wait_for_close_code(socket) == 4401


async def test_deactivation_closes_the_socket(server_url, agent, centre):
    async with open_live_socket(server_url, agent.access_token) as socket:
        await centre.patch(f"/centre/users/{agent.user_id}", json={"active": False})

        assert await wait_for_close_code(socket) == 4401


async def test_phone_that_stops_reading_is_dropped_and_delays_no_other(app, server_url, agent, centre):
    subscribers = app.state.live_hub.subscribers
    async with open_live_socket(server_url, agent.access_token, close_timeout=0) as slow_socket:
        slow_socket.transport.pause_reading()
        [slow_subscriber] = subscribers
        async with open_live_socket(server_url, agent.access_token) as socket:
            # The operating system's buffers take several megabytes before the server's queue starts to fill.
            for _ in range(100):
                entries = [build_log_entry(authorName="Control room", text="a" * 4000) for _ in range(100)]
                await store_items(centre, "logbook", *entries)
                assert len((await receive_until(socket, "logEntry.updated"))[-1]["items"]) == 100
                if slow_subscriber.close_code.done():
                    break
        slow_socket.transport.abort()

    assert slow_subscriber.close_code.result() == 1013


async def test_token_expiry_closes_the_socket(server_url, agent, time_machine):
    async with open_live_socket(server_url, agent.access_token) as socket:
        time_machine.move_to(get_current_time() + timedelta(minutes=16))

        assert await wait_for_close_code(socket) == 4401
