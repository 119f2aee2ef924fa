"""Keeps compressed response bodies in memory, so that a repeated request does no other work."""

import asyncio
import gzip
import hashlib
import re
import time
from collections.abc import Awaitable, Callable
from dataclasses import dataclass

from cachetools import LRUCache
from fastapi import Request, Response, status

from duskline.database import CONNECTION_ERRORS, log_connection_error
from duskline.errors import UnavailableError
from duskline.http.rendering import RenderedJson

# The first element names the resource; the rest are the request's validated parameters.
CacheKey = tuple[str, ...]
Renderer = Callable[[], Awaitable[RenderedJson]]

GZIP_LEVEL = 3
GZIP_ACCEPTED_PATTERN = re.compile(r"\bgzip\b(?!\s*;\s*q=0(?:\.0*)?\s*(?:,|$))", re.IGNORECASE)
# An upper estimate of the memory that a key and the cache's bookkeeping take.
ENTRY_OVERHEAD_BYTES = 2_500
# Below the app's 10 s timeout and above `upstream_wait_seconds`.
RENDER_TIMEOUT_SECONDS = 9
# How long after its expiry a body is still served while PostgreSQL is unavailable.
STALE_IF_ERROR_SECONDS = 3_600
LIVE_SHARED_MAX_AGE_SECONDS = 10


@dataclass(frozen=True, slots=True)
class CachedBody:
    compressed_body: bytes
    etag: str
    # On the `time.monotonic` clock.
    expires_at: float


def compress_body(rendered: RenderedJson) -> CachedBody:
    digest = hashlib.sha256(rendered.body).hexdigest()[:32]
    return CachedBody(
        gzip.compress(rendered.body, GZIP_LEVEL, mtime=0),
        f'"{digest}"',
        time.monotonic() + rendered.ttl_seconds,
    )


def build_response(request: Request, cached: CachedBody, *, is_live: bool) -> Response:
    max_age = max(0, int(cached.expires_at - time.monotonic()))
    headers = {
        # Weak, because the plain and the compressed representation share it.
        "ETag": f"W/{cached.etag}",
        "Vary": "Accept-Encoding",
        "Cache-Control": (
            f"public, max-age=0, s-maxage={min(max_age, LIVE_SHARED_MAX_AGE_SECONDS)}"
            if is_live
            else f"public, max-age={max_age}"
        ),
    }
    if cached.etag in request.headers.get("if-none-match", ""):
        return Response(status_code=status.HTTP_304_NOT_MODIFIED, headers=headers)
    if GZIP_ACCEPTED_PATTERN.search(request.headers.get("accept-encoding", "")):
        headers["Content-Encoding"] = "gzip"
        body = cached.compressed_body
    else:
        body = gzip.decompress(cached.compressed_body)
    return Response(body, media_type="application/json", headers=headers)


class ResponseCache:
    def __init__(self, max_bytes: int) -> None:
        self._bodies: LRUCache[CacheKey, CachedBody] = LRUCache(
            max_bytes, getsizeof=lambda cached: len(cached.compressed_body) + ENTRY_OVERHEAD_BYTES
        )
        self._render_tasks: dict[CacheKey, asyncio.Task[CachedBody]] = {}

    async def get_response(
        self, request: Request, key: CacheKey, render: Renderer, *, is_live: bool = False
    ) -> Response:
        """Answer from memory, calling `render` once for all concurrent requests if needed.

        `is_live` marks a resource that `WS /updates` announces. Clients must revalidate it, or
        their own HTTP cache would answer the request that follows an update.
        """
        cached = self._bodies.get(key)
        if cached is None or cached.expires_at <= time.monotonic():
            cached = await self._renew_body(key, render, cached)
        return build_response(request, cached, is_live=is_live)

    def invalidate_resource(self, resource: str) -> None:
        for mapping in (self._bodies, self._render_tasks):
            for key in [key for key in mapping if key[0] == resource]:
                del mapping[key]

    async def _renew_body(
        self, key: CacheKey, render: Renderer, expired: CachedBody | None
    ) -> CachedBody:
        task = self._render_tasks.get(key)
        if task is None:
            task = self._render_tasks[key] = asyncio.create_task(self._render_body(render))
            task.add_done_callback(lambda done_task: self._store_result(key, done_task))
        try:
            # The shield keeps one client's timeout from cancelling the render for the others.
            return await asyncio.wait_for(asyncio.shield(task), RENDER_TIMEOUT_SECONDS)
        except (*CONNECTION_ERRORS, TimeoutError) as error:
            log_connection_error(error)
            if expired and time.monotonic() - expired.expires_at < STALE_IF_ERROR_SECONDS:
                return expired
            raise UnavailableError("The database is unavailable.") from None

    @staticmethod
    async def _render_body(render: Renderer) -> CachedBody:
        return compress_body(await render())

    def _store_result(self, key: CacheKey, task: asyncio.Task[CachedBody]) -> None:
        has_succeeded = not task.cancelled() and task.exception() is None
        # A task that is no longer registered was invalidated and may have read outdated data.
        if self._render_tasks.get(key) is task:
            del self._render_tasks[key]
            if has_succeeded:
                self._bodies[key] = task.result()
