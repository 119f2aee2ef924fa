"""Fetches one batch of keys under a lease, and records the outcome."""

import asyncio
import logging
from collections.abc import Mapping, Sequence
from datetime import timedelta

from pydantic import BaseModel

from duskline.cache import repository
from duskline.cache.feed import AnyFeed
from duskline.clock import get_current_time
from duskline.database import SessionFactory
from duskline.monitoring.service import FeedMonitor
from duskline.updates.channel import publish_update
from duskline.upstream.errors import UpstreamError

logger = logging.getLogger(__name__)

# A lease outlasts the feed's timeout by the time needed to store the result.
LEASE_MARGIN = timedelta(seconds=5)
MIN_BACKOFF = timedelta(seconds=2)
MAX_BACKOFF = timedelta(minutes=5)


def compute_backoff(failure_duration: timedelta) -> timedelta:
    """Wait a quarter of the outage so far, which grows exponentially without a counter."""
    return min(max(failure_duration / 4, MIN_BACKOFF), MAX_BACKOFF)


class Refresher:
    def __init__(self, sessions: SessionFactory, monitor: FeedMonitor) -> None:
        self._sessions = sessions
        self._monitor = monitor

    async def refresh_batch(
        self, feed: AnyFeed, keys: Sequence[str], *, is_scheduled: bool
    ) -> None:
        """Make at most one fetch. No database connection is held while it runs."""
        claimed_keys = await self._claim_keys(feed, keys, is_scheduled=is_scheduled)
        if not claimed_keys:
            return
        try:
            payloads = await self._fetch_payloads(feed, claimed_keys)
        except UpstreamError as error:
            logger.warning("Refresh of feed %s failed: %s", feed.name, error)
            await self._record_failure(feed, claimed_keys, error)
            self._monitor.report_refresh(feed.name, error.invalid_body)
        else:
            await self._store_payloads(feed, claimed_keys, payloads)
            self._monitor.report_refresh(feed.name, None)

    async def _claim_keys(
        self, feed: AnyFeed, keys: Sequence[str], *, is_scheduled: bool
    ) -> list[str]:
        async with self._sessions.begin() as session:
            status = await repository.lock_status(session, feed)
            now = get_current_time()
            if status.retry_at and status.retry_at > now:
                return []
            keys = await repository.filter_due_keys(session, feed, keys, now)
            if keys and feed.quota:
                keys = await feed.quota.reserve_calls(session, keys, now, is_scheduled=is_scheduled)
            if keys:
                expires_at = now + feed.timeout + LEASE_MARGIN
                await repository.acquire_leases(session, feed, keys, now, expires_at)
            return keys

    @staticmethod
    async def _fetch_payloads(feed: AnyFeed, keys: Sequence[str]) -> Mapping[str, BaseModel]:
        timeout_seconds = feed.timeout.total_seconds()
        try:
            async with asyncio.timeout(timeout_seconds):
                return await feed.fetch(keys)
        except TimeoutError:
            raise UpstreamError(f"no response within {timeout_seconds:g} s") from None

    async def _store_payloads(
        self, feed: AnyFeed, keys: Sequence[str], payloads: Mapping[str, BaseModel]
    ) -> None:
        now = get_current_time().replace(microsecond=0)
        async with self._sessions.begin() as session:
            status = await repository.lock_status(session, feed)
            for entry in await repository.list_entries(session, feed, keys):
                entry.lease_expires_at = None
                if entry.key not in payloads:
                    entry.retry_at = now + MAX_BACKOFF
                    continue
                payload = payloads[entry.key].model_dump_json()
                if feed.publishes_updates and payload != entry.payload:
                    await publish_update(session, feed.name, now)
                entry.payload = payload
                entry.fetched_at = now
            if payloads:
                status.fetched_at = now
                status.failing_since = None
                status.error_message = None
                status.invalid_response_url = None
            else:
                status.failing_since = status.failing_since or now
                status.error_message = "the response holds no usable values"

    async def _record_failure(
        self, feed: AnyFeed, keys: Sequence[str], error: UpstreamError
    ) -> None:
        now = get_current_time()
        async with self._sessions.begin() as session:
            status = await repository.lock_status(session, feed)
            status.failing_since = status.failing_since or now
            status.retry_at = now + max(
                compute_backoff(now - status.failing_since), error.retry_after
            )
            status.error_message = str(error)
            if feed.quota and not error.is_charged:
                await feed.quota.refund_calls(session, len(keys), now)
            await repository.release_leases(session, feed, keys)
