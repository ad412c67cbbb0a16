"""Runs a `python -m gantry` command in the background, and waits for its effects."""

import asyncio
import subprocess
import sys
from contextlib import contextmanager

from tests.support.processes import SERVER_DIRECTORY

WAIT_TIMEOUT_SECONDS = 60


@contextmanager
def run_in_background(arguments, environment, output=None):
    command = [sys.executable, "-m", "gantry", *arguments]
    with subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=environment, stdout=output, stderr=output) as process:
        try:
            yield process
        finally:
            process.kill()


async def wait_until(is_done, timeout_seconds=WAIT_TIMEOUT_SECONDS):
    """Polls the coroutine function `is_done`, for a change that another process makes."""
    async with asyncio.timeout(timeout_seconds):
        while not await is_done():  # noqa: ASYNC110
            await asyncio.sleep(0.1)
