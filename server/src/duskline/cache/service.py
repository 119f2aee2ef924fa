"""The read-through cache that every feed uses."""

import asyncio
import time
from collections.abc import Collection, Sequence
from datetime import timedelta

from duskline.cache import repository
from duskline.cache.cold_key_limit import ColdKeyLimit
from duskline.cache.feed import AnyFeed, Feed, PayloadT, Snapshot
from duskline.cache.queue import RefreshQueue
from duskline.cache.refresher import Refresher
from duskline.clock import get_current_time
from duskline.database import SessionFactory

LEASE_POLL_SECONDS = 0.1
# `requested_at` is updated at most this often, so that most reads write nothing.
REQUESTED_AT_RESOLUTION = timedelta(minutes=10)


class FeedCache:
    def __init__(
        self,
        sessions: SessionFactory,
        refresher: Refresher,
        cold_key_limit: ColdKeyLimit,
        wait_seconds: float,
    ) -> None:
        self._sessions = sessions
        self._refresher = refresher
        self._cold_key_limit = cold_key_limit
        self._wait_seconds = wait_seconds
        self._queues: dict[str, RefreshQueue] = {}

    async def get_snapshots(
        self,
        feed: Feed[PayloadT],
        keys: Sequence[str],
        *,
        client_key: str = "",
        is_optional: bool = False,
        max_age: timedelta = timedelta.max,
    ) -> dict[str, Snapshot[PayloadT]]:
        """Return the data of each key in `keys` that has any.

        Stale data is returned at once and refreshed in the background. Missing data, and data
        older than `max_age`, is fetched first. An optional feed is waited for half as long, so
        that it delays the rest of a response less. If the feed has a quota, `client_key` is
        charged for the missing keys that are fetched, except the quota's priority keys.
        """
        if not feed.is_enabled or not keys:
            return {}
        deadline = time.monotonic() + self._wait_seconds / (2 if is_optional else 1)
        snapshots, _ = await self._load_snapshots(feed, keys, max_age)
        missing_keys = [key for key in keys if key not in snapshots]
        limited_keys = [
            key for key in missing_keys if feed.quota and key not in feed.quota.priority_keys
        ]
        reserved_keys = self._cold_key_limit.reserve_keys(client_key, feed, limited_keys)
        refused_keys = set(limited_keys) - set(reserved_keys)

        queue = self._get_queue(feed)
        refreshes = queue.submit_keys(key for key in missing_keys if key not in refused_keys)
        now = get_current_time()
        queue.submit_keys(key for key, snapshot in snapshots.items() if snapshot.expires_at <= now)
        if refreshes:
            await asyncio.wait(refreshes, timeout=deadline - time.monotonic())
        snapshots |= await self._poll_snapshots(feed, missing_keys, max_age, deadline)

        # Without the refund, retries during an outage would use up the client's limit.
        failed_count = sum(key not in snapshots for key in reserved_keys)
        self._cold_key_limit.refund_keys(client_key, feed, failed_count)
        return snapshots

    async def get_snapshot(
        self,
        feed: Feed[PayloadT],
        key: str,
        *,
        is_optional: bool = False,
        max_age: timedelta = timedelta.max,
    ) -> Snapshot[PayloadT] | None:
        snapshots = await self.get_snapshots(feed, [key], is_optional=is_optional, max_age=max_age)
        return snapshots.get(key)

    async def refresh_due_keys(self, feed: AnyFeed, keys: Sequence[str]) -> None:
        """Refresh the missing and stale keys among `keys`, without marking them as requested."""
        if not feed.is_enabled:
            return
        async with self._sessions() as session:
            due_keys = await repository.filter_due_keys(session, feed, keys, get_current_time())
        for start in range(0, len(due_keys), feed.batch_size):
            batch = due_keys[start : start + feed.batch_size]
            await self._refresher.refresh_batch(feed, batch, is_scheduled=True)

    async def refresh_recent_keys(self, feed: AnyFeed, period: timedelta, limit: int) -> None:
        """Refresh the `limit` most recent of the keys that were requested within `period`."""
        since = get_current_time() - period
        async with self._sessions() as session:
            keys = await repository.list_keys_requested_since(session, feed, since, limit)
        await self.refresh_due_keys(feed, keys)

    async def delete_idle_entries(
        self, feed: AnyFeed, idle_period: timedelta, retained_keys: Collection[str]
    ) -> None:
        before = get_current_time() - idle_period
        async with self._sessions.begin() as session:
            await repository.delete_entries_requested_before(session, feed, before, retained_keys)

    async def close(self) -> None:
        await asyncio.gather(*(queue.close() for queue in self._queues.values()))

    def _get_queue(self, feed: AnyFeed) -> RefreshQueue:
        if feed.name not in self._queues:
            self._queues[feed.name] = RefreshQueue(feed, self._refresher)
        return self._queues[feed.name]

    async def _poll_snapshots(
        self, feed: Feed[PayloadT], keys: Sequence[str], max_age: timedelta, deadline: float
    ) -> dict[str, Snapshot[PayloadT]]:
        """Load `keys`, waiting until `deadline` for those that any process is still fetching."""
        snapshots: dict[str, Snapshot[PayloadT]] = {}
        while keys:
            new_snapshots, keys = await self._load_snapshots(feed, keys, max_age)
            snapshots |= new_snapshots
            if not keys or time.monotonic() >= deadline:
                break
            await asyncio.sleep(LEASE_POLL_SECONDS)
        return snapshots

    async def _load_snapshots(
        self, feed: Feed[PayloadT], keys: Sequence[str], max_age: timedelta
    ) -> tuple[dict[str, Snapshot[PayloadT]], list[str]]:
        """Return the usable snapshots, and the keys without one that a process is fetching."""
        now = get_current_time()
        async with self._sessions.begin() as session:
            entries = await repository.list_entries(session, feed, keys)
            outdated_keys = [
                entry.key for entry in entries if now - entry.requested_at > REQUESTED_AT_RESOLUTION
            ]
            if outdated_keys:
                await repository.mark_requested(session, feed, outdated_keys, now)

        snapshots = {}
        leased_keys = []
        for entry in entries:
            if entry.payload and entry.fetched_at and now - entry.fetched_at <= max_age:
                payload = feed.payload_type.model_validate_json(entry.payload)
                snapshots[entry.key] = Snapshot(
                    payload, entry.fetched_at, entry.fetched_at + feed.ttl
                )
            elif entry.lease_expires_at and entry.lease_expires_at > now:
                leased_keys.append(entry.key)
        return snapshots, leased_keys
