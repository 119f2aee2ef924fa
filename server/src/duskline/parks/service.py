import asyncio
import random
from typing import Any

from duskline.cache.feed import GLOBAL_KEY, Feed, PayloadT, Snapshot
from duskline.cache.service import FeedCache
from duskline.database import CONNECTION_ERRORS, log_connection_error
from duskline.http.rendering import RenderedJson, render_json
from duskline.parks.catalog import Park, list_provider_codes
from duskline.parks.events import get_first_relevant_date, select_upcoming_programs
from duskline.parks.feeds import ParkFeeds
from duskline.parks.measurements import MeasurementsByParkCode
from duskline.parks.schemas import SkyMeasurement, UsParkInfo


def select_measurements(measurements: MeasurementsByParkCode, park: Park) -> list[SkyMeasurement]:
    codes = sorted({park.code, park.provider_code})
    selected = (item for code in codes for item in measurements.root.get(code, []))
    return sorted(selected, key=lambda item: item.date, reverse=True)


class ParkService:
    def __init__(self, cache: FeedCache, feeds: ParkFeeds) -> None:
        self._cache = cache
        self._feeds = feeds

    async def render_park(self, park: Park) -> RenderedJson:
        programs, campgrounds, measurements = await asyncio.gather(
            self._get_optional_snapshot(self._feeds.programs, park.provider_code),
            self._get_optional_snapshot(self._feeds.campgrounds, park.provider_code),
            self._get_optional_snapshot(self._feeds.measurements, GLOBAL_KEY),
        )
        info = UsParkInfo(
            park_code=park.code,
            viewing_spots=park.viewing_spots,
            programs=park.programs,
            campgrounds=park.campgrounds,
            busy_months=park.busy_months,
            quiet_months=park.quiet_months,
            access_notes=park.access_notes,
            scheduled_programs=(
                select_upcoming_programs(programs.payload.root, get_first_relevant_date())
                if programs
                else None
            ),
            campground_details=campgrounds.payload.root if campgrounds else None,
            sky_measurements=(
                select_measurements(measurements.payload, park) if measurements else None
            ),
        )
        snapshots: list[Snapshot[Any] | None] = [measurements]
        if self._feeds.programs.is_enabled:
            snapshots += [programs, campgrounds]
        return render_json(info, snapshots)

    async def refresh_content(self) -> None:
        await self._cache.refresh_due_keys(self._feeds.measurements, [GLOBAL_KEY])
        # A failure pauses the whole feed, so a fixed order would let one park block the rest.
        park_codes = list_provider_codes()
        random.shuffle(park_codes)
        await self._cache.refresh_due_keys(self._feeds.programs, park_codes)
        await self._cache.refresh_due_keys(self._feeds.campgrounds, park_codes)

    async def _get_optional_snapshot(
        self, feed: Feed[PayloadT], key: str
    ) -> Snapshot[PayloadT] | None:
        """The bundled content needs no database, so an outage only makes the feeds null."""
        try:
            return await self._cache.get_snapshot(feed, key, is_optional=True)
        except CONNECTION_ERRORS as error:
            log_connection_error(error)
            return None
