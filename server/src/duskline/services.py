"""Constructs the services that the API and the worker share."""

from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass

import httpx2
from sqlalchemy.ext.asyncio import async_sessionmaker

from duskline.alerts.service import AlertService, create_alerts_feed
from duskline.aurora.service import AuroraService, create_aurora_feed
from duskline.cache.cold_key_limit import ColdKeyLimit
from duskline.cache.refresher import Refresher
from duskline.cache.service import FeedCache
from duskline.config import Settings
from duskline.database import create_database_engine
from duskline.forecast.feeds import create_forecast_feeds
from duskline.forecast.service import ForecastService
from duskline.health.service import HealthService
from duskline.monitoring.service import FeedMonitor
from duskline.parks.catalog import load_parks
from duskline.parks.feeds import create_park_feeds
from duskline.parks.service import ParkService
from duskline.updates.service import Broadcaster
from duskline.upstream.client import create_http_client
from duskline.upstream.nps import NpsClient


@dataclass(frozen=True)
class Services:
    forecast: ForecastService
    alerts: AlertService
    aurora: AuroraService
    parks: ParkService
    health: HealthService
    broadcaster: Broadcaster


@asynccontextmanager
async def open_services(
    settings: Settings, transport: httpx2.AsyncBaseTransport | None = None
) -> AsyncIterator[Services]:
    """`transport` replaces the network for all upstream calls."""
    async with AsyncExitStack() as stack:
        engine = create_database_engine(settings)
        stack.push_async_callback(engine.dispose)
        sessions = async_sessionmaker(engine, expire_on_commit=False)
        http_client = await stack.enter_async_context(create_http_client(transport))
        monitor = FeedMonitor(sessions, settings)
        stack.push_async_callback(monitor.close)
        cache = FeedCache(
            sessions,
            Refresher(sessions, monitor),
            ColdKeyLimit(settings.cold_cell_limit_per_hour),
            settings.upstream_wait_seconds,
        )
        stack.push_async_callback(cache.close)

        park_region_ids = frozenset(park.region_id for park in load_parks().values())
        forecast_feeds = create_forecast_feeds(http_client, settings, park_region_ids)
        alerts_feed = create_alerts_feed(NpsClient(http_client, settings))
        aurora_feed = create_aurora_feed(http_client, settings)
        park_feeds = create_park_feeds(http_client, settings)
        all_feeds = [
            *vars(forecast_feeds).values(),
            alerts_feed,
            aurora_feed,
            *vars(park_feeds).values(),
        ]
        yield Services(
            forecast=ForecastService(cache, forecast_feeds, park_region_ids),
            alerts=AlertService(cache, alerts_feed),
            aurora=AuroraService(cache, aurora_feed),
            parks=ParkService(cache, park_feeds),
            health=HealthService(sessions, all_feeds),
            broadcaster=Broadcaster(),
        )
