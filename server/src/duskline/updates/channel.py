"""Carries feed updates between processes through PostgreSQL LISTEN/NOTIFY."""

import asyncio
from collections.abc import Callable
from datetime import UTC, datetime, timedelta
from typing import NoReturn, get_args

import psycopg
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from duskline.clock import get_current_time
from duskline.database import CONNECTION_OPTIONS, log_connection_error
from duskline.updates.schemas import FeedUpdate, LiveFeedName

CHANNEL_NAME = "feed_updates"
RECONNECT_DELAY_SECONDS = 1
# TCP keepalive takes this long to notice a silent connection loss.
DISCONNECT_DETECTION_DELAY = timedelta(minutes=1)


async def publish_update(session: AsyncSession, feed_name: str, fetched_at: datetime) -> None:
    """PostgreSQL delivers the update when the transaction of `session` commits."""
    update = FeedUpdate(feed=feed_name, fetched_at=fetched_at)
    await session.execute(select(func.pg_notify(CHANNEL_NAME, update.model_dump_json())))


async def list_updates_since(
    connection: psycopg.AsyncConnection, since: datetime
) -> list[FeedUpdate]:
    """PostgreSQL does not queue notifications, so any refresh during a gap counts as a change."""
    cursor = await connection.execute(
        "SELECT feed, fetched_at FROM feed_statuses WHERE feed = ANY(%s) AND fetched_at >= %s",
        [list(get_args(LiveFeedName)), since - DISCONNECT_DETECTION_DELAY],
    )
    return [
        FeedUpdate(feed=feed_name, fetched_at=fetched_at.astimezone(UTC))
        for feed_name, fetched_at in await cursor.fetchall()
    ]


async def listen_for_updates(
    conninfo: str, handle_update: Callable[[FeedUpdate], None]
) -> NoReturn:
    """Call `handle_update` for each update, reconnecting after any connection loss."""
    disconnected_at: datetime | None = None
    while True:
        try:
            async with await psycopg.AsyncConnection.connect(
                conninfo, autocommit=True, **CONNECTION_OPTIONS
            ) as connection:
                await connection.execute(f"LISTEN {CHANNEL_NAME}")
                if disconnected_at:
                    for update in await list_updates_since(connection, disconnected_at):
                        handle_update(update)
                    disconnected_at = None
                async for notification in connection.notifies():
                    handle_update(FeedUpdate.model_validate_json(notification.payload))
        except psycopg.Error as error:
            log_connection_error(error)
            disconnected_at = disconnected_at or get_current_time()
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)
