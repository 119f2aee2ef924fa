from collections.abc import Set
from dataclasses import dataclass
from datetime import timedelta
from functools import partial

import httpx2

from duskline.cache.feed import Feed
from duskline.cache.quota import Quota
from duskline.config import Settings
from duskline.forecast.client import (
    FORECAST_QUERY,
    MODELS_QUERY,
    SMOKE_QUERY,
    SeriesQuery,
    fetch_series,
)
from duskline.forecast.series import HourlySeries
from duskline.upstream.client import SECONDS_PER_DAY

# Slightly below the free tier's 600 a minute, 5,000 an hour and 300,000 a month.
FREE_LIMIT_BY_WINDOW_SECONDS = {60: 500, 3_600: 4_500, SECONDS_PER_DAY: 9_000}
# Fits the smallest commercial plan, 1 million a month.
COMMERCIAL_LIMIT_BY_WINDOW_SECONDS = {SECONDS_PER_DAY: 32_000}


@dataclass(frozen=True)
class ForecastFeeds:
    forecast: Feed[HourlySeries]
    smoke: Feed[HourlySeries]
    models: Feed[HourlySeries]


def create_quota(settings: Settings, park_region_ids: Set[str]) -> Quota:
    is_commercial = settings.open_meteo_api_key is not None
    limits = COMMERCIAL_LIMIT_BY_WINDOW_SECONDS if is_commercial else FREE_LIMIT_BY_WINDOW_SECONDS
    if settings.open_meteo_daily_quota:
        limits = limits | {SECONDS_PER_DAY: settings.open_meteo_daily_quota}
    return Quota(limits, park_region_ids)


def create_forecast_feeds(
    http_client: httpx2.AsyncClient, settings: Settings, park_region_ids: Set[str]
) -> ForecastFeeds:
    host_prefix = "customer-" if settings.open_meteo_api_key else ""
    forecast_url = str(
        settings.open_meteo_forecast_url or f"https://{host_prefix}api.open-meteo.com/v1/forecast"
    )
    air_quality_url = str(
        settings.open_meteo_air_quality_url
        or f"https://{host_prefix}air-quality-api.open-meteo.com/v1/air-quality"
    )
    # The provider may count both APIs together, so they share one quota.
    quota = create_quota(settings, park_region_ids)

    def create_feed(name: str, url: str, query: SeriesQuery, ttl_hours: int) -> Feed[HourlySeries]:
        return Feed(
            name=name,
            payload_type=HourlySeries,
            fetch=partial(fetch_series, http_client, url, settings.open_meteo_api_key, query),
            ttl=timedelta(hours=ttl_hours),
            timeout=timedelta(seconds=12),
            batch_size=100,
            quota=quota,
        )

    return ForecastFeeds(
        forecast=create_feed("forecast", forecast_url, FORECAST_QUERY, ttl_hours=6),
        smoke=create_feed("smoke", air_quality_url, SMOKE_QUERY, ttl_hours=12),
        models=create_feed("models", forecast_url, MODELS_QUERY, ttl_hours=6),
    )
