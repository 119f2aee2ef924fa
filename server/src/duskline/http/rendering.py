from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any

from pydantic_core import to_json

from duskline.cache.feed import Snapshot
from duskline.clock import get_current_time

# A body with stale or missing data is kept briefly, because a refresh is under way.
MIN_TTL_SECONDS = 2
MAX_TTL_SECONDS = 300


@dataclass(frozen=True)
class RenderedJson:
    body: bytes
    ttl_seconds: float


def render_json(content: object, snapshots: Iterable[Snapshot[Any] | None]) -> RenderedJson:
    """Serialize `content`, which may be reused until the first of its `snapshots` expires."""
    now = get_current_time()
    remaining_seconds = min(
        (snapshot.expires_at - now).total_seconds() if snapshot else 0 for snapshot in snapshots
    )
    ttl_seconds = min(max(remaining_seconds, MIN_TTL_SECONDS), MAX_TTL_SECONDS)
    return RenderedJson(to_json(content), ttl_seconds)
