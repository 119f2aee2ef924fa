"""Keeps one client from spending a provider's quota on keys that are not cached."""

from collections.abc import Sequence

from duskline.cache.feed import AnyFeed
from duskline.client_counter import ClientCounter

WINDOW_SECONDS = 3_600


class ColdKeyLimit:
    """An hourly limit per client, feed and process. It counts keys and does not record them."""

    def __init__(self, limit_per_hour: int) -> None:
        self._limit = limit_per_hour
        self._counter = ClientCounter(WINDOW_SECONDS)

    def reserve_keys(self, client_key: str, feed: AnyFeed, keys: Sequence[str]) -> Sequence[str]:
        """Charge the client for as many of `keys` as fit, and return those."""
        total_count = self._add_count(client_key, feed, len(keys))
        refused_count = max(0, total_count - self._limit)
        self.refund_keys(client_key, feed, refused_count)
        return keys[: len(keys) - refused_count]

    def refund_keys(self, client_key: str, feed: AnyFeed, key_count: int) -> None:
        self._add_count(client_key, feed, -key_count)

    def _add_count(self, client_key: str, feed: AnyFeed, amount: int) -> int:
        return self._counter.add_count(f"{feed.name} {client_key}", amount)
