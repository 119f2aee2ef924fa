from datetime import timedelta
from functools import partial

from duskline.alerts.client import AlertList, fetch_alerts
from duskline.alerts.schemas import Alert
from duskline.cache.feed import GLOBAL_KEY, Feed, Snapshot
from duskline.cache.service import FeedCache
from duskline.errors import UnavailableError
from duskline.http.rendering import RenderedJson, render_json
from duskline.parks.catalog import Park
from duskline.upstream.nps import NPS_TIMEOUT, NpsClient

# An empty list carries no `fetchedAt`, so an old one would pass for "no alerts now".
EMPTY_LIST_MAX_AGE = timedelta(hours=1)


def create_alerts_feed(client: NpsClient) -> Feed[AlertList]:
    return Feed(
        name="alerts",
        payload_type=AlertList,
        fetch=partial(fetch_alerts, client),
        ttl=timedelta(minutes=15),
        timeout=NPS_TIMEOUT,
        is_enabled=client.has_api_key,
        publishes_updates=True,
    )


def select_alerts(snapshot: Snapshot[AlertList], park: Park) -> list[Alert]:
    return [
        Alert(
            id=record.id,
            park_code=park.code,
            title=record.title,
            category=record.category,
            description=record.description or "",
            url=record.url,
            fetched_at=snapshot.fetched_at,
        )
        for record in snapshot.payload.root
        if record.park_code == park.provider_code
    ]


class AlertService:
    def __init__(self, cache: FeedCache, feed: Feed[AlertList]) -> None:
        self._cache = cache
        self._feed = feed

    async def render_alerts(self, park: Park) -> RenderedJson:
        if not self._feed.is_enabled:
            raise UnavailableError("The alerts feed is unavailable: NPS_API_KEY is not set.")
        snapshot = await self._cache.get_snapshot(self._feed, GLOBAL_KEY)
        if snapshot and not select_alerts(snapshot, park):
            snapshot = await self._cache.get_snapshot(
                self._feed, GLOBAL_KEY, max_age=EMPTY_LIST_MAX_AGE
            )
        if snapshot is None:
            raise UnavailableError("The alerts feed is unavailable and nothing recent is cached.")
        return render_json(select_alerts(snapshot, park), [snapshot])

    async def refresh_alerts(self) -> None:
        await self._cache.refresh_due_keys(self._feed, [GLOBAL_KEY])
