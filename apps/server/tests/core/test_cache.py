import asyncio
from unittest.mock import AsyncMock

import pytest

from gantry.core.cache import EncodedBody, ResponseCache
from tests.support.factories import report_event

BODY = EncodedBody(b"{}", is_compressed=False)


async def test_least_recently_used_body_is_evicted_first():
    cache = ResponseCache(max_bytes=2 * BODY.size_bytes)

    for key in ("a", "b", "a", "c"):
        await cache.get_or_build(key, AsyncMock(return_value=BODY))

    assert list(cache.bodies) == ["a", "c"]


async def test_failed_build_is_not_cached():
    cache = ResponseCache(max_bytes=BODY.size_bytes)
    build_body = AsyncMock(side_effect=[ConnectionError, BODY])
    with pytest.raises(ConnectionError):
        await cache.get_or_build("a", build_body)

    assert await cache.get_or_build("a", build_body) == BODY


async def test_cancelled_request_does_not_cancel_a_shared_build():
    cache, has_started, may_finish = ResponseCache(max_bytes=BODY.size_bytes), asyncio.Event(), asyncio.Event()

    async def build_body():
        has_started.set()
        await may_finish.wait()
        return BODY

    first, second = (asyncio.create_task(cache.get_or_build("a", build_body)) for _ in range(2))
    await has_started.wait()

    first.cancel()
    may_finish.set()

    assert await second == BODY


async def test_size_of_zero_turns_the_cache_off():
    cache, build_body = ResponseCache(max_bytes=0), AsyncMock(return_value=BODY)

    await asyncio.gather(cache.get_or_build("a", build_body), cache.get_or_build("a", build_body))

    assert build_body.await_count == 2


async def test_list_is_compressed_only_for_a_client_that_accepts_gzip(agent):
    await report_event(agent, description="x" * 1000)

    responses = [await agent.get("/events", headers={"Accept-Encoding": value}) for value in ("gzip", "identity")]

    assert [response.headers.get("content-encoding") for response in responses] == ["gzip", None]


async def test_long_query_string_is_not_kept_in_memory(app, agent):
    await agent.get("/events", params={"padding": "x" * 60_000})

    [key] = app.state.response_cache.bodies
    assert len(repr(key)) < 1000
