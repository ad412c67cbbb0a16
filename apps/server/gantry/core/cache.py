"""Serialized responses, shared between requests until their collection's sync clock advances."""

import asyncio
import gzip
import hashlib
from collections import OrderedDict
from collections.abc import Awaitable, Callable, Hashable
from dataclasses import dataclass

from fastapi import Request, Response
from pydantic import BaseModel
from starlette.concurrency import run_in_threadpool

MIN_COMPRESSED_BYTES = 500
GZIP_LEVEL = 6
# An estimate of the key and the bookkeeping, so that many tiny bodies are bounded too.
ENTRY_OVERHEAD_BYTES = 2048


@dataclass(frozen=True, slots=True)
class EncodedBody:
    content: bytes
    is_compressed: bool

    @property
    def size_bytes(self) -> int:
        return len(self.content) + ENTRY_OVERHEAD_BYTES


class ResponseCache:
    """A least-recently-used cache of at most `max_bytes`. Concurrent misses of one key share one build."""

    def __init__(self, max_bytes: int) -> None:
        self.max_bytes = max_bytes
        self.size_bytes = 0
        self.bodies: OrderedDict[Hashable, EncodedBody] = OrderedDict()
        self.builds: dict[Hashable, asyncio.Future[EncodedBody]] = {}

    async def get_or_build(self, key: Hashable, build_body: Callable[[], Awaitable[EncodedBody]]) -> EncodedBody:
        if self.max_bytes == 0:
            return await build_body()
        if key in self.bodies:
            self.bodies.move_to_end(key)
            return self.bodies[key]
        if key not in self.builds:
            self.builds[key] = asyncio.create_task(self.build_and_store(key, build_body))
        # The shield keeps a cancelled request from cancelling the build that others wait for.
        return await asyncio.shield(self.builds[key])

    async def build_and_store(self, key: Hashable, build_body: Callable[[], Awaitable[EncodedBody]]) -> EncodedBody:
        try:
            body = await build_body()
        finally:
            del self.builds[key]
        self.bodies[key] = body
        self.size_bytes += body.size_bytes
        while self.size_bytes > self.max_bytes:
            self.size_bytes -= self.bodies.popitem(last=False)[1].size_bytes
        return body


async def respond_cached(
    request: Request, version: Hashable, load_body: Callable[[], Awaitable[BaseModel | bytes]]
) -> Response:
    """Answers with the JSON of `load_body`, which runs only if this URL is not cached at `version`.

    Call it after authorization. `version` holds the clock value and anything else, besides the URL, that changes the
    body.
    """
    accepts_gzip = "gzip" in request.headers.get("accept-encoding", "")

    async def build_body() -> EncodedBody:
        body = await load_body()
        content = body if isinstance(body, bytes) else body.model_dump_json().encode()
        if accepts_gzip and len(content) >= MIN_COMPRESSED_BYTES:
            return EncodedBody(await run_in_threadpool(gzip.compress, content, GZIP_LEVEL), is_compressed=True)
        return EncodedBody(content, is_compressed=False)

    cache: ResponseCache = request.app.state.response_cache
    # A query string can be 64 kB long, which the cache's size would not count.
    query_digest = hashlib.sha256(request.scope["query_string"]).digest()
    key = (request.scope["path"], query_digest, version, accepts_gzip)
    body = await cache.get_or_build(key, build_body)
    headers = {"Content-Encoding": "gzip"} if body.is_compressed else None
    return Response(body.content, media_type="application/json", headers=headers)
