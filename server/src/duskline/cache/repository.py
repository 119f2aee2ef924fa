"""Queries on cache entries and feed statuses. The caller owns the transaction."""

from collections.abc import Collection, Sequence
from datetime import datetime

from sqlalchemy import ColumnElement, delete, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from duskline.cache.feed import AnyFeed
from duskline.cache.models import CacheEntry, FeedStatus


async def lock_status(session: AsyncSession, feed: AnyFeed) -> FeedStatus:
    await session.execute(insert(FeedStatus).values(feed=feed.name).on_conflict_do_nothing())
    return await session.get_one(FeedStatus, feed.name, with_for_update=True)


async def list_statuses(session: AsyncSession) -> Sequence[FeedStatus]:
    return (await session.scalars(select(FeedStatus))).all()


async def list_entries(
    session: AsyncSession, feed: AnyFeed, keys: Collection[str]
) -> Sequence[CacheEntry]:
    return (await session.scalars(select(CacheEntry).where(_match_keys(feed, keys)))).all()


async def filter_due_keys(
    session: AsyncSession, feed: AnyFeed, keys: Sequence[str], now: datetime
) -> list[str]:
    """Return the keys that are missing or stale, and neither leased nor backing off."""
    is_not_due = or_(
        CacheEntry.fetched_at > now - feed.ttl,
        CacheEntry.lease_expires_at > now,
        CacheEntry.retry_at > now,
    )
    query = select(CacheEntry.key).where(_match_keys(feed, keys), is_not_due)
    excluded_keys = set(await session.scalars(query))
    return [key for key in keys if key not in excluded_keys]


async def list_keys_requested_since(
    session: AsyncSession, feed: AnyFeed, since: datetime, limit: int
) -> list[str]:
    """Return up to `limit` keys, the most recently requested first."""
    query = (
        select(CacheEntry.key)
        .where(CacheEntry.feed == feed.name, CacheEntry.requested_at >= since)
        .order_by(CacheEntry.requested_at.desc())
        .limit(limit)
    )
    return list(await session.scalars(query))


async def acquire_leases(
    session: AsyncSession, feed: AnyFeed, keys: Sequence[str], now: datetime, expires_at: datetime
) -> None:
    rows = [
        {"feed": feed.name, "key": key, "requested_at": now, "lease_expires_at": expires_at}
        for key in keys
    ]
    await session.execute(
        insert(CacheEntry)
        .values(rows)
        .on_conflict_do_update(
            index_elements=[CacheEntry.feed, CacheEntry.key], set_={"lease_expires_at": expires_at}
        )
    )


async def release_leases(session: AsyncSession, feed: AnyFeed, keys: Sequence[str]) -> None:
    await session.execute(
        update(CacheEntry).where(_match_keys(feed, keys)).values(lease_expires_at=None)
    )


async def mark_requested(
    session: AsyncSession, feed: AnyFeed, keys: Collection[str], now: datetime
) -> None:
    is_selected = _match_unlocked(feed, CacheEntry.key.in_(keys))
    await session.execute(update(CacheEntry).where(is_selected).values(requested_at=now))


async def delete_entries_requested_before(
    session: AsyncSession, feed: AnyFeed, before: datetime, retained_keys: Collection[str]
) -> None:
    is_idle = (CacheEntry.requested_at < before) & CacheEntry.key.not_in(retained_keys)
    await session.execute(delete(CacheEntry).where(_match_unlocked(feed, is_idle)))


def _match_keys(feed: AnyFeed, keys: Collection[str]) -> ColumnElement[bool]:
    return (CacheEntry.feed == feed.name) & CacheEntry.key.in_(keys)


def _match_unlocked(feed: AnyFeed, condition: ColumnElement[bool]) -> ColumnElement[bool]:
    """Skip locked rows, so that a write made without the feed's status lock cannot deadlock."""
    is_in_feed = CacheEntry.feed == feed.name
    keys = select(CacheEntry.key).where(is_in_feed, condition).with_for_update(skip_locked=True)
    return is_in_feed & CacheEntry.key.in_(keys.correlate(None))
