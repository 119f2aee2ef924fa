from collections.abc import Awaitable, Callable, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any, Generic, TypeVar

from pydantic import BaseModel

from duskline.cache.quota import Quota

PayloadT = TypeVar("PayloadT", bound=BaseModel)

# The key of a feed that has one payload for the whole world.
GLOBAL_KEY = "global"


@dataclass(frozen=True, kw_only=True)
class Feed(Generic[PayloadT]):
    """An upstream data source and its caching policy."""

    name: str
    payload_type: type[PayloadT]
    # Receives up to `batch_size` keys and omits those without usable data.
    # Raises `UpstreamError` if the call fails as a whole.
    fetch: Callable[[Sequence[str]], Awaitable[Mapping[str, PayloadT]]]
    ttl: timedelta
    timeout: timedelta
    batch_size: int = 1
    quota: Quota | None = None
    is_enabled: bool = True
    publishes_updates: bool = False


AnyFeed = Feed[Any]


@dataclass(frozen=True)
class Snapshot(Generic[PayloadT]):
    payload: PayloadT
    fetched_at: datetime
    expires_at: datetime
