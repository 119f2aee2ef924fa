"""Keeps response bodies in memory by URL. Routes fill the cache and the middleware reads it."""

import asyncio
import hashlib
import time
from collections.abc import Awaitable, Callable
from functools import partial
from typing import NamedTuple

from cachetools import LRUCache
from fastapi import Request, Response
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Receive, Scope, Send

from duskline.database import CONNECTION_ERRORS, log_connection_error
from duskline.errors import UnavailableError
from duskline.http.cached_body import CachedBody, compress_body
from duskline.http.rendering import RenderedJson

Renderer = Callable[[], Awaitable[RenderedJson]]

# An upper estimate of the memory that a key and the cache's bookkeeping take.
ENTRY_OVERHEAD_BYTES = 1_000
# Below the app's 10 s timeout and above `upstream_wait_seconds`.
RENDER_TIMEOUT_SECONDS = 9
# How long after its expiry a body is still served while PostgreSQL is unavailable.
STALE_IF_ERROR_SECONDS = 3_600


class CacheKey(NamedTuple):
    path: str
    # A digest, so that a long query takes no more memory than a short one.
    query_digest: bytes


def get_cache_key(scope: Scope) -> CacheKey:
    return CacheKey(scope["path"], hashlib.sha256(scope["query_string"]).digest())


class ResponseCache:
    def __init__(self, max_bytes: int) -> None:
        self._bodies: LRUCache[CacheKey, CachedBody] = LRUCache(
            max_bytes, getsizeof=lambda cached: len(cached.compressed_body) + ENTRY_OVERHEAD_BYTES
        )
        self._render_tasks: dict[CacheKey, asyncio.Task[CachedBody]] = {}

    def get_fresh_body(self, scope: Scope) -> CachedBody | None:
        cached = self._bodies.get(get_cache_key(scope))
        return cached if cached and cached.expires_at > time.monotonic() else None

    async def render_response(
        self, request: Request, render: Renderer, *, is_live: bool = False
    ) -> Response:
        """Call `render` once for all concurrent requests with this URL, and cache the body."""

        async def render_body() -> CachedBody:
            return compress_body(await render(), is_live=is_live)

        key = get_cache_key(request.scope)
        task = self._render_tasks.get(key)
        if task is None:
            task = self._render_tasks[key] = asyncio.create_task(render_body())
            task.add_done_callback(partial(self._store_result, key))
        try:
            # The shield keeps one client's timeout from cancelling the render for the others.
            cached = await asyncio.wait_for(asyncio.shield(task), RENDER_TIMEOUT_SECONDS)
        except (*CONNECTION_ERRORS, TimeoutError) as error:
            log_connection_error(error)
            cached = self._get_fallback_body(key)
        return cached.build_response(request.headers)

    def invalidate_path(self, path: str) -> None:
        for mapping in (self._bodies, self._render_tasks):
            for key in [key for key in mapping if key.path == path]:
                del mapping[key]

    def _get_fallback_body(self, key: CacheKey) -> CachedBody:
        cached = self._bodies.get(key)
        if cached is None or time.monotonic() - cached.expires_at > STALE_IF_ERROR_SECONDS:
            raise UnavailableError("The database is unavailable.")
        return cached

    def _store_result(self, key: CacheKey, task: asyncio.Task[CachedBody]) -> None:
        has_succeeded = not task.cancelled() and task.exception() is None
        # A task that is no longer registered was invalidated and may have read outdated data.
        if self._render_tasks.get(key) is task:
            del self._render_tasks[key]
            if has_succeeded:
                self._bodies[key] = task.result()


class ResponseCacheMiddleware:
    """Answers a cache hit before routing and validation, which cost more than the hit itself."""

    def __init__(self, app: ASGIApp, cache: ResponseCache) -> None:
        self._app = app
        self._cache = cache

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_get_request = scope["type"] == "http" and scope["method"] == "GET"
        if is_get_request and (cached := self._cache.get_fresh_body(scope)):
            await cached.build_response(Headers(scope=scope))(scope, receive, send)
        else:
            await self._app(scope, receive, send)
