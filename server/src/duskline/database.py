import logging
from datetime import UTC, datetime
from typing import Any, ClassVar

from cachetools import TTLCache, cached
from psycopg.conninfo import make_conninfo
from sqlalchemy import URL, DateTime, Dialect, Text, TypeDecorator, exc, make_url
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase

from duskline.config import Settings

logger = logging.getLogger(__name__)

SessionFactory = async_sessionmaker[AsyncSession]

# Errors that mean PostgreSQL is unreachable or overloaded, as opposed to a faulty query.
CONNECTION_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError)

# libpq options that detect an unresponsive host, which otherwise blocks for many minutes.
CONNECTION_OPTIONS: dict[str, Any] = {
    "connect_timeout": 5,
    "keepalives_idle": 30,
    "keepalives_interval": 10,
    "keepalives_count": 3,
    "tcp_user_timeout": 30_000,
}


class UtcDateTime(TypeDecorator[datetime]):
    """A `timestamptz` that is read in UTC whatever the server's time zone."""

    impl = DateTime(timezone=True)
    cache_ok = True

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value.astimezone(UTC) if value else None


class Base(DeclarativeBase):
    type_annotation_map: ClassVar[dict[Any, Any]] = {datetime: UtcDateTime, str: Text}


def get_database_url(settings: Settings) -> URL:
    return make_url(settings.database_url.get_secret_value())


def get_conninfo(settings: Settings) -> str:
    """Return `DATABASE_URL` in the form that `psycopg.connect` accepts."""
    url = get_database_url(settings)
    parameters = url.translate_connect_args(username="user", database="dbname")
    parameters.update(url.query)
    return make_conninfo(**parameters)


def create_database_engine(settings: Settings) -> AsyncEngine:
    return create_async_engine(
        get_database_url(settings),
        connect_args=CONNECTION_OPTIONS,
        pool_size=10,
        max_overflow=0,
        pool_timeout=5,
        pool_pre_ping=True,
        # Statement parameters hold region ids, which must not appear in a traceback.
        hide_parameters=True,
    )


@cached(TTLCache(maxsize=8, ttl=10), key=type)
def log_connection_error(error: Exception) -> None:
    """Log at most one line per error type every 10 s, since an outage fails every request."""
    logger.warning("PostgreSQL at DATABASE_URL is unavailable (%s)", type(error).__name__)
