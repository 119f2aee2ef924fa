import asyncio
import time
from collections.abc import Sequence, Set
from datetime import timedelta
from typing import NamedTuple

from cachetools import TLRUCache

from duskline.cache.service import FeedCache
from duskline.errors import UnavailableError
from duskline.forecast.cell import Cell, SeriesSnapshot, build_unavailable_cell
from duskline.forecast.feeds import ForecastFeeds
from duskline.forecast.schemas import FeedSelection
from duskline.http.rendering import MIN_TTL_SECONDS, RenderedJson, render_json

RECENT_PERIOD = timedelta(hours=24)
MAX_RECENT_CELL_COUNT = 50_000
IDLE_PERIOD = timedelta(hours=48)
# About 4 kB each.
MAX_FRAGMENT_COUNT = 4_000


class Fragment(NamedTuple):
    """One serialized `CompactForecast`."""

    body: bytes
    # On the `time.monotonic` clock.
    expires_at: float


def list_requested_snapshots(cell: Cell, selection: FeedSelection) -> list[SeriesSnapshot | None]:
    return [cell.primary, cell.smoke] if "smoke" in selection else [cell.primary]


def create_unavailable_error(selection: FeedSelection) -> UnavailableError:
    feed_name = "forecast" if "forecast" in selection else "smoke"
    return UnavailableError(f"The {feed_name} feed is unavailable and nothing is cached.")


class ForecastService:
    def __init__(self, cache: FeedCache, feeds: ForecastFeeds, park_region_ids: Set[str]) -> None:
        self._cache = cache
        self._feeds = feeds
        self._park_region_ids = park_region_ids
        # Batches rarely repeat as a whole, but their cells do.
        self._fragments: TLRUCache[tuple[str, FeedSelection], Fragment] = TLRUCache(
            MAX_FRAGMENT_COUNT, ttu=lambda _key, fragment, _now: fragment.expires_at
        )

    async def render_forecast(
        self, region_id: str, selection: FeedSelection, client_key: str
    ) -> RenderedJson:
        has_models = "forecast" in selection and region_id in self._park_region_ids
        cells, models_by_region_id = await asyncio.gather(
            self._load_cells([region_id], selection, client_key),
            self._cache.get_snapshots(
                self._feeds.models, [region_id] if has_models else [], is_optional=True
            ),
        )
        if not cells:
            raise create_unavailable_error(selection)
        models = models_by_region_id.get(region_id)
        snapshots = list_requested_snapshots(cells[0], selection) + ([models] if has_models else [])
        return render_json(cells[0].build_detailed(models), snapshots)

    async def render_batch(
        self, region_ids: Sequence[str], selection: FeedSelection, client_key: str
    ) -> RenderedJson:
        """Render a `ForecastBatch` in the order of `region_ids`."""
        fragments = await self._get_fragments(region_ids, selection, client_key)
        if not fragments:
            raise create_unavailable_error(selection)
        now = time.monotonic()
        for region_id in set(region_ids) - fragments.keys():
            body = build_unavailable_cell(region_id).model_dump_json().encode()
            fragments[region_id] = Fragment(body, now + MIN_TTL_SECONDS)
        cells = b",".join(fragments[region_id].body for region_id in region_ids)
        expires_at = min(fragment.expires_at for fragment in fragments.values())
        return RenderedJson(b'{"cells":[' + cells + b"]}", expires_at - now)

    async def refresh_park_cells(self) -> None:
        for feed in (self._feeds.forecast, self._feeds.smoke, self._feeds.models):
            await self._cache.refresh_due_keys(feed, sorted(self._park_region_ids))

    async def refresh_recent_cells(self) -> None:
        for feed in (self._feeds.forecast, self._feeds.smoke):
            await self._cache.refresh_recent_keys(feed, RECENT_PERIOD, MAX_RECENT_CELL_COUNT)

    async def delete_idle_cells(self) -> None:
        for feed in (self._feeds.forecast, self._feeds.smoke, self._feeds.models):
            await self._cache.delete_idle_entries(feed, IDLE_PERIOD, self._park_region_ids)

    async def _get_fragments(
        self, region_ids: Sequence[str], selection: FeedSelection, client_key: str
    ) -> dict[str, Fragment]:
        fragments = {
            region_id: fragment
            for region_id in region_ids
            if (fragment := self._fragments.get((region_id, selection)))
        }
        missing_ids = [id_ for id_ in dict.fromkeys(region_ids) if id_ not in fragments]
        if missing_ids:
            for cell in await self._load_cells(missing_ids, selection, client_key):
                snapshots = list_requested_snapshots(cell, selection)
                rendered = render_json(cell.build_compact(), snapshots)
                fragment = Fragment(rendered.body, time.monotonic() + rendered.ttl_seconds)
                fragments[cell.region_id] = self._fragments[cell.region_id, selection] = fragment
        return fragments

    async def _load_cells(
        self, region_ids: Sequence[str], selection: FeedSelection, client_key: str
    ) -> list[Cell]:
        """Return the cells that have their primary feed. Smoke is optional beside the forecast."""
        has_forecast = "forecast" in selection
        forecasts, smokes = await asyncio.gather(
            self._cache.get_snapshots(
                self._feeds.forecast, region_ids if has_forecast else [], client_key=client_key
            ),
            self._cache.get_snapshots(
                self._feeds.smoke,
                region_ids if "smoke" in selection else [],
                client_key=client_key,
                is_optional=has_forecast,
            ),
        )
        return [
            Cell(region_id, primary, forecasts.get(region_id), smokes.get(region_id))
            for region_id, primary in (forecasts if has_forecast else smokes).items()
        ]
