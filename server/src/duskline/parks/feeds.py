from dataclasses import dataclass
from datetime import timedelta
from functools import partial

import httpx2

from duskline.cache.feed import Feed
from duskline.config import Settings
from duskline.parks.campgrounds import CampgroundList, fetch_campgrounds
from duskline.parks.events import ProgramList, fetch_programs
from duskline.parks.measurements import MeasurementsByParkCode, fetch_measurements
from duskline.upstream.nps import NPS_TIMEOUT, NpsClient


@dataclass(frozen=True)
class ParkFeeds:
    programs: Feed[ProgramList]
    campgrounds: Feed[CampgroundList]
    measurements: Feed[MeasurementsByParkCode]


def create_park_feeds(http_client: httpx2.AsyncClient, settings: Settings) -> ParkFeeds:
    client = NpsClient(http_client, settings)
    return ParkFeeds(
        programs=Feed(
            name="programs",
            payload_type=ProgramList,
            fetch=partial(fetch_programs, client),
            ttl=timedelta(hours=12),
            timeout=NPS_TIMEOUT,
            is_enabled=client.has_api_key,
        ),
        campgrounds=Feed(
            name="campgrounds",
            payload_type=CampgroundList,
            fetch=partial(fetch_campgrounds, client),
            ttl=timedelta(days=7),
            timeout=NPS_TIMEOUT,
            is_enabled=client.has_api_key,
        ),
        measurements=Feed(
            name="measurements",
            payload_type=MeasurementsByParkCode,
            fetch=partial(fetch_measurements, http_client, str(settings.nps_night_sky_url)),
            ttl=timedelta(days=7),
            timeout=NPS_TIMEOUT,
        ),
    )
