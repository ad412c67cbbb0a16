import asyncio
from datetime import timedelta

import pytest

from gantry.core.time import get_current_time
from tests.support.records import build_alarm, store_items
from tests.support.sockets import open_live_socket, receive_message, receive_until


class DatabaseOutage:
    """Refuses the hub's connections while `is_active`."""

    def __init__(self, database):
        self.open_real_reader = database.open_reader
        self.is_active = False
        self.refusals = asyncio.Queue()
        database.open_reader = self.open_reader

    def open_reader(self):
        if self.is_active:
            self.refusals.put_nowait(None)
            raise ConnectionRefusedError
        return self.open_real_reader()

    async def start_outage(self):
        self.is_active = True
        await self.refusals.get()


@pytest.fixture
def outage(app):
    return DatabaseOutage(app.state.live_hub.database)


async def test_change_during_a_database_outage_is_sent_after_it(server_url, agent, centre, outage):
    async with open_live_socket(server_url, agent.access_token) as socket:
        await outage.start_outage()
        await store_items(centre, "alarms", build_alarm(id="a"))
        outage.is_active = False

        assert [item["id"] for item in (await receive_message(socket))["items"]] == ["a"]


async def test_no_heartbeat_is_sent_during_a_database_outage(server_url, agent, centre, outage, time_machine):
    async with open_live_socket(server_url, agent.access_token) as socket:
        await outage.start_outage()
        time_machine.move_to(get_current_time() + timedelta(seconds=16))
        await outage.refusals.get()
        await store_items(centre, "alarms", build_alarm())
        outage.is_active = False

        messages = await receive_until(socket, "heartbeat")

    assert [message["type"] for message in messages] == ["alarm.updated", "heartbeat"]


async def test_polling_stops_when_the_last_socket_leaves(app, server_url, agent):
    async with open_live_socket(server_url, agent.access_token):
        poll_task = app.state.live_hub.poll_task

    await asyncio.wait_for(poll_task, 20)

    assert app.state.live_hub.subscribers == set()
