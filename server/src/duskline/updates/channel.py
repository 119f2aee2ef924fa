"""Carries feed updates between processes through PostgreSQL LISTEN/NOTIFY."""

import asyncio
from collections.abc import Callable
from datetime import datetime
from typing import NoReturn

import psycopg
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from duskline.database import CONNECTION_OPTIONS, log_connection_error
from duskline.updates.schemas import FeedUpdate

CHANNEL_NAME = "feed_updates"
RECONNECT_DELAY_SECONDS = 1


async def publish_update(session: AsyncSession, feed_name: str, fetched_at: datetime) -> None:
    """PostgreSQL delivers the update when the transaction of `session` commits."""
    update = FeedUpdate(feed=feed_name, fetched_at=fetched_at)
    await session.execute(select(func.pg_notify(CHANNEL_NAME, update.model_dump_json())))


async def listen_for_updates(
    conninfo: str, handle_update: Callable[[FeedUpdate], None]
) -> NoReturn:
    """Call `handle_update` for each update, reconnecting after any connection loss."""
    while True:
        try:
            async with await psycopg.AsyncConnection.connect(
                conninfo, autocommit=True, **CONNECTION_OPTIONS
            ) as connection:
                await connection.execute(f"LISTEN {CHANNEL_NAME}")
                async for notification in connection.notifies():
                    handle_update(FeedUpdate.model_validate_json(notification.payload))
        except psycopg.Error as error:
            log_connection_error(error)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)
