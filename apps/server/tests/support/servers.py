import asyncio
import socket
from contextlib import asynccontextmanager, nullcontext

import httpx2
import uvicorn

REQUEST_TIMEOUT_SECONDS = 60


class EmbeddedServer(uvicorn.Server):
    def capture_signals(self):
        return nullcontext()


@asynccontextmanager
async def serve_on_loopback(app, lifespan="off"):
    """Serves `app` on a free port in the test's event loop, and yields its URL."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        server = EmbeddedServer(uvicorn.Config(app, lifespan=lifespan, log_config=None, access_log=False))
        serving = asyncio.create_task(server.serve([listener]))
        try:
            yield url
        finally:
            server.should_exit = True
            await serving


def connect_client(url, user):
    """Returns a client of a real port with the token of `user`. The default timeout of 5 s fails on a busy machine."""
    return httpx2.AsyncClient(base_url=url, headers=user.headers, timeout=REQUEST_TIMEOUT_SECONDS)
