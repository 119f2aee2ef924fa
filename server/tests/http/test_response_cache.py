import asyncio

import pytest
from fastapi import Request
from sqlalchemy.exc import OperationalError

from duskline.errors import UnavailableError
from duskline.http.rendering import RenderedJson
from duskline.http.response_cache import ENTRY_OVERHEAD_BYTES, ResponseCache

pytestmark = pytest.mark.anyio


@pytest.fixture
def anyio_backend():
    return "asyncio"


@pytest.fixture
def cache():
    return ResponseCache(max_bytes=3 * ENTRY_OVERHEAD_BYTES)


def build_scope(path):
    return {"type": "http", "path": path, "query_string": b"", "headers": []}


async def get_body(cache, path, render):
    return (await cache.render_response(Request(build_scope(path)), render)).body


def create_renderer(body, ttl_seconds=300):
    return lambda: asyncio.sleep(0, RenderedJson(body, ttl_seconds))


async def raise_connection_error():
    raise OperationalError(None, None, ConnectionRefusedError())


async def test_evicts_the_least_recently_used_body_when_full(cache):
    for path in "abc":
        await get_body(cache, path, create_renderer(b"old"))

    assert [path for path in "abc" if cache.get_fresh_body(build_scope(path))] == ["b", "c"]


async def test_serves_an_expired_body_while_the_database_is_down(cache):
    await get_body(cache, "a", create_renderer(b"old", ttl_seconds=-60))

    assert await get_body(cache, "a", raise_connection_error) == b"old"


async def test_refuses_a_body_that_expired_over_an_hour_ago(cache):
    await get_body(cache, "a", create_renderer(b"old", ttl_seconds=-3_601))

    with pytest.raises(UnavailableError):
        await get_body(cache, "a", raise_connection_error)


async def test_a_render_that_never_ends_is_unavailable(cache, monkeypatch):
    monkeypatch.setattr("duskline.http.response_cache.RENDER_TIMEOUT_SECONDS", 0.01)

    with pytest.raises(UnavailableError):
        await get_body(cache, "a", asyncio.Event().wait)


async def test_does_not_store_a_body_that_was_invalidated_while_rendering(cache):
    async def render_and_invalidate():
        cache.invalidate_path("a")
        return RenderedJson(b"old", 300)

    await get_body(cache, "a", render_and_invalidate)

    assert cache.get_fresh_body(build_scope("a")) is None
