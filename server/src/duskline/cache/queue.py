"""Coalesces one process's refresh requests for a feed into sequential batches."""

import asyncio
import logging
from collections.abc import Iterable
from itertools import islice

from duskline.cache.feed import AnyFeed
from duskline.cache.refresher import Refresher
from duskline.database import CONNECTION_ERRORS, log_connection_error

logger = logging.getLogger(__name__)

MAX_PENDING_KEY_COUNT = 5_000


class RefreshQueue:
    """Runs one fetch at a time, because Open-Meteo limits an address's concurrent requests."""

    def __init__(self, feed: AnyFeed, refresher: Refresher) -> None:
        self._feed = feed
        self._refresher = refresher
        self._pending: dict[str, asyncio.Future[None]] = {}
        self._worker: asyncio.Task[None] | None = None

    def submit_keys(self, keys: Iterable[str]) -> set[asyncio.Future[None]]:
        """Return futures that resolve when each key's refresh has run or has been skipped."""
        futures = set()
        for key in keys:
            if key not in self._pending and len(self._pending) < MAX_PENDING_KEY_COUNT:
                self._pending[key] = asyncio.get_running_loop().create_future()
            if key in self._pending:
                futures.add(self._pending[key])
        if self._pending and (self._worker is None or self._worker.done()):
            self._worker = asyncio.create_task(self._process_batches())
        return futures

    async def close(self) -> None:
        if self._worker:
            self._worker.cancel()
            await asyncio.wait([self._worker])

    async def _process_batches(self) -> None:
        while keys := list(islice(self._pending, self._feed.batch_size)):
            try:
                await self._refresher.refresh_batch(self._feed, keys, is_scheduled=False)
            except CONNECTION_ERRORS as error:
                log_connection_error(error)
            except Exception:
                logger.exception("Unexpected error in a refresh of feed %s", self._feed.name)
            for key in keys:
                self._pending.pop(key).set_result(None)
