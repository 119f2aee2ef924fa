import asyncio
from collections.abc import Sequence

from sqlalchemy.exc import SQLAlchemyError

from duskline.cache import repository
from duskline.cache.feed import AnyFeed
from duskline.cache.models import FeedStatus
from duskline.clock import get_current_time
from duskline.database import SessionFactory, log_connection_error
from duskline.health.schemas import FeedHealth, Health

QUERY_TIMEOUT_SECONDS = 5


def get_status_name(feed: AnyFeed, status: FeedStatus) -> str:
    if not feed.is_enabled:
        return "disabled"
    if status.failing_since:
        return "failing"
    return "ok" if status.fetched_at else "idle"


def build_feed_health(feed: AnyFeed, status: FeedStatus) -> FeedHealth:
    age = get_current_time() - status.fetched_at if status.fetched_at else None
    return FeedHealth(
        name=feed.name,
        status=get_status_name(feed, status),
        fetched_at=status.fetched_at,
        age_seconds=None if age is None else int(age.total_seconds()),
        failing_since=status.failing_since,
    )


class HealthService:
    def __init__(self, sessions: SessionFactory, feeds: Sequence[AnyFeed]) -> None:
        self._sessions = sessions
        self._feeds = feeds

    async def check_health(self) -> Health:
        try:
            # Shielded because cancelling a query waits for the unresponsive server once more.
            statuses = await asyncio.wait_for(
                asyncio.shield(self._load_statuses()), QUERY_TIMEOUT_SECONDS
            )
        except (SQLAlchemyError, TimeoutError) as error:
            log_connection_error(error)
            return Health(database="unavailable", feeds=[])
        feeds = [
            build_feed_health(feed, statuses.get(feed.name, FeedStatus())) for feed in self._feeds
        ]
        return Health(database="ok", feeds=feeds)

    async def _load_statuses(self) -> dict[str, FeedStatus]:
        async with self._sessions() as session:
            return {status.feed: status for status in await repository.list_statuses(session)}
