from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from duskline.database import Base


class CacheEntry(Base):
    """The latest good payload of one feed for one key, such as a region id or a park code."""

    __tablename__ = "cache_entries"

    feed: Mapped[str] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    # JSON text; null, like `fetched_at`, until the first successful fetch.
    payload: Mapped[str | None]
    fetched_at: Mapped[datetime | None]
    requested_at: Mapped[datetime]
    # Set while one process fetches this key. It expires in case that process dies.
    lease_expires_at: Mapped[datetime | None]
    # Set when the upstream answered without usable data for this key.
    retry_at: Mapped[datetime | None]


class FeedStatus(Base):
    """The outcome of a feed's latest refresh. Its row lock serializes writes to the feed."""

    __tablename__ = "feed_statuses"

    feed: Mapped[str] = mapped_column(primary_key=True)
    fetched_at: Mapped[datetime | None]
    failing_since: Mapped[datetime | None]
    retry_at: Mapped[datetime | None]
    error_message: Mapped[str | None]
    invalid_response_url: Mapped[str | None]
    is_failure_reported: Mapped[bool] = mapped_column(default=False)


class QuotaCounter(Base):
    """Upstream calls spent in the current fixed UTC window of `window_seconds`."""

    __tablename__ = "quota_counters"

    window_seconds: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    # Unix time divided by `window_seconds`.
    window_index: Mapped[int] = mapped_column(default=0)
    call_count: Mapped[int] = mapped_column(default=0)
