"""The server as an operator runs it, and a TCP proxy that can cut it off from the tests' database."""

import asyncio
import json
import re
import socket
import struct
import sys
from contextlib import asynccontextmanager, suppress
from pathlib import Path

from sqlalchemy import make_url

SERVER_DIRECTORY = Path(__file__).parents[2]
START_TIMEOUT_SECONDS = 60


async def wait_for_log(process, pattern):
    async with asyncio.timeout(START_TIMEOUT_SECONDS):
        async for line in process.stdout:
            if match := re.search(pattern, json.loads(line)["event"]):
                return match
    raise AssertionError(f"The server exited before it logged {pattern!r}.")


@asynccontextmanager
async def run_server_process(environment):
    """Yields the process and its URL."""
    command = [sys.executable, "-m", "gantry", "serve", "--port", "0"]
    process = await asyncio.create_subprocess_exec(
        *command, cwd=SERVER_DIRECTORY, env=environment, stdout=asyncio.subprocess.PIPE
    )
    try:
        yield process, (await wait_for_log(process, r"running on (\S+)"))[1]
    finally:
        with suppress(ProcessLookupError):
            process.kill()
        await process.communicate()


class DatabaseProxy:
    def __init__(self, database_url):
        self.target_url = make_url(database_url)
        self.port = 0
        self.writers = []

    @property
    def database_url(self):
        return self.target_url.set(host="127.0.0.1", port=self.port).render_as_string(hide_password=False)

    async def start_listening(self):
        self.server = await asyncio.start_server(self.relay_connection, "127.0.0.1", self.port)
        self.port = self.server.sockets[0].getsockname()[1]

    def cut_connections(self, sends_reset=False):
        """Stops listening and closes every connection, with a TCP reset if `sends_reset`."""
        self.server.close()
        for writer in self.writers:
            if sends_reset and not writer.is_closing():
                writer.get_extra_info("socket").setsockopt(socket.SOL_SOCKET, socket.SO_LINGER, struct.pack("ii", 1, 0))
            writer.transport.abort()

    async def relay_connection(self, client_reader, client_writer):
        reader, writer = await asyncio.open_connection(self.target_url.host, self.target_url.port or 3306)
        self.writers += [client_writer, writer]
        await asyncio.gather(copy_stream(client_reader, writer), copy_stream(reader, client_writer))


async def copy_stream(reader, writer):
    with suppress(ConnectionError):
        while data := await reader.read(65536):
            writer.write(data)
    writer.close()
