"""Temporary databases and server processes for the tests and the benchmarks."""

import socket
import time
import uuid
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from typing import TypeVar

import httpx2
import psycopg
from psycopg import sql
from pydantic import SecretStr

from duskline.config import Settings
from duskline.database import get_conninfo, get_database_url
from duskline.migrate import prepare_database

ResultT = TypeVar("ResultT")


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        return int(server.getsockname()[1])


def wait_until(get_result: Callable[[], ResultT], timeout_seconds: float = 90) -> ResultT:
    """Poll `get_result` until it returns a truthy value, and return that value."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{get_result} stayed falsy for {timeout_seconds} s")
        time.sleep(0.05)
    return result


def get_status_code(url: str) -> int | None:
    """Return None if no server answers."""
    try:
        return httpx2.get(url, timeout=30, trust_env=False).status_code
    except httpx2.TransportError:
        return None


@contextmanager
def create_temporary_database(settings: Settings, purpose: str) -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server at `DATABASE_URL`."""
    name = f"duskline_{purpose}_{uuid.uuid4().hex[:8]}"
    url = get_database_url(settings).set(database=name).render_as_string(hide_password=False)
    prepare_database(settings.model_copy(update={"database_url": SecretStr(url)}))
    try:
        yield url
    finally:
        with psycopg.connect(get_conninfo(settings), dbname="postgres", autocommit=True) as admin:
            admin.execute(sql.SQL("DROP DATABASE {}").format(sql.Identifier(name)))


def list_region_ids(count: int) -> list[str]:
    """Return `count` distinct cells in central Europe, none of which is a US park."""
    return [f"r-{45 + index // 100 / 10:.1f}-{5 + index % 100 / 10:.1f}" for index in range(count)]
