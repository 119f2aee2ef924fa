from datetime import timedelta
from functools import partial

import httpx2

from duskline.aurora.client import AuroraForecast, fetch_aurora
from duskline.aurora.schemas import AuroraGrid
from duskline.cache.feed import GLOBAL_KEY, Feed
from duskline.cache.service import FeedCache
from duskline.config import Settings
from duskline.errors import UnavailableError
from duskline.http.rendering import RenderedJson, render_json


def create_aurora_feed(http_client: httpx2.AsyncClient, settings: Settings) -> Feed[AuroraForecast]:
    return Feed(
        name="aurora",
        payload_type=AuroraForecast,
        fetch=partial(fetch_aurora, http_client, str(settings.aurora_url)),
        ttl=timedelta(minutes=10),
        timeout=timedelta(seconds=12),
        publishes_updates=True,
    )


class AuroraService:
    def __init__(self, cache: FeedCache, feed: Feed[AuroraForecast]) -> None:
        self._cache = cache
        self._feed = feed

    async def render_grid(self) -> RenderedJson:
        snapshot = await self._cache.get_snapshot(self._feed, GLOBAL_KEY)
        if snapshot is None:
            raise UnavailableError("The aurora feed is unavailable and nothing is cached.")
        grid = AuroraGrid(
            fetched_at=snapshot.fetched_at,
            forecast_time=snapshot.payload.forecast_time,
            cells=snapshot.payload.cells,
        )
        return render_json(grid, [snapshot])

    async def refresh_grid(self) -> None:
        await self._cache.refresh_due_keys(self._feed, [GLOBAL_KEY])
