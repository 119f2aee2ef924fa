"""A provider's call quota, counted in PostgreSQL so that all processes share it."""

import logging
from collections.abc import Mapping, Sequence, Set
from dataclasses import dataclass
from datetime import datetime

from cachetools import TTLCache, cached
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from duskline.cache.models import QuotaCounter

logger = logging.getLogger(__name__)

# The fraction of each window at which calls for ordinary keys stop. Scheduled refreshes stop
# first, to leave calls for waiting users. The remainder is reserved for priority keys.
SCHEDULED_SHARE = 0.5
ON_DEMAND_SHARE = 0.85


@cached(TTLCache(maxsize=1, ttl=60))
def log_exhausted_quota() -> None:
    """Log at most one line a minute."""
    logger.warning("The upstream quota is exhausted; fetches are deferred to the next window")


@dataclass(frozen=True)
class Quota:
    """Each key costs one call."""

    limit_by_window_seconds: Mapping[int, int]
    priority_keys: Set[str]

    async def reserve_calls(
        self, session: AsyncSession, keys: Sequence[str], now: datetime, *, is_scheduled: bool
    ) -> list[str]:
        """Charge the quota for as many of `keys` as fit, and return those."""
        counters = await self._lock_counters(session, now)
        ordinary_share = SCHEDULED_SHARE if is_scheduled else ON_DEMAND_SHARE
        granted_keys: list[str] = []
        for key in keys:
            share = 1 if key in self.priority_keys else ordinary_share
            if all(
                counter.call_count + len(granted_keys)
                < self.limit_by_window_seconds[counter.window_seconds] * share
                for counter in counters
            ):
                granted_keys.append(key)
        if len(granted_keys) < len(keys) and not is_scheduled:
            log_exhausted_quota()
        for counter in counters:
            counter.call_count += len(granted_keys)
        return granted_keys

    async def refund_calls(self, session: AsyncSession, call_count: int, now: datetime) -> None:
        for counter in await self._lock_counters(session, now):
            counter.call_count = max(0, counter.call_count - call_count)

    async def _lock_counters(self, session: AsyncSession, now: datetime) -> Sequence[QuotaCounter]:
        windows = sorted(self.limit_by_window_seconds)
        rows = [{"window_seconds": window_seconds} for window_seconds in windows]
        await session.execute(insert(QuotaCounter).values(rows).on_conflict_do_nothing())
        result = await session.scalars(
            select(QuotaCounter)
            .where(QuotaCounter.window_seconds.in_(windows))
            .order_by(QuotaCounter.window_seconds)
            .with_for_update()
        )
        counters = result.all()
        for counter in counters:
            window_index = int(now.timestamp()) // counter.window_seconds
            if window_index > counter.window_index:
                counter.window_index = window_index
                counter.call_count = 0
        return counters
