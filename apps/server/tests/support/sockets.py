import asyncio
import json
from contextlib import asynccontextmanager

from websockets.asyncio.client import connect

RECEIVE_TIMEOUT_SECONDS = 20


def connect_socket(server_url, **options):
    return connect(f"{server_url.replace('http', 'ws', 1)}/live", compression=None, max_size=None, **options)


@asynccontextmanager
async def open_live_socket(server_url, access_token, **options):
    """Yields a socket that has received `ready`."""
    async with connect_socket(server_url, **options) as socket:
        await socket.send(json.dumps({"type": "auth", "accessToken": access_token}))
        assert await receive_message(socket) == {"type": "ready"}
        yield socket


async def receive_message(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), RECEIVE_TIMEOUT_SECONDS))


async def receive_until(socket, message_type):
    """Returns the messages up to and including the first of `message_type`."""
    messages = [await receive_message(socket)]
    while messages[-1]["type"] != message_type:
        messages.append(await receive_message(socket))
    return messages


async def wait_for_close_code(socket):
    await asyncio.wait_for(socket.wait_closed(), RECEIVE_TIMEOUT_SECONDS)
    return socket.close_code
