"""Tells the operator when a feed has failed for an hour, and when it recovers."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta

from sqlalchemy import Update, update

from duskline.cache.models import FeedStatus
from duskline.clock import get_current_time
from duskline.config import Settings
from duskline.database import SessionFactory
from duskline.monitoring.archive import ResponseArchive
from duskline.monitoring.mailer import OperatorMailer

logger = logging.getLogger(__name__)

FAILURE_REPORT_DELAY = timedelta(hours=1)


@contextmanager
def log_failure(action: str) -> Iterator[None]:
    """Log only the error's type, because SMTP and S3 errors can quote credentials."""
    try:
        yield
    except Exception as error:
        logger.error("Failed to %s (%s)", action, type(error).__name__)


def build_status_update(feed_name: str) -> Update:
    return update(FeedStatus).where(FeedStatus.feed == feed_name)


class FeedMonitor:
    def __init__(self, sessions: SessionFactory, settings: Settings) -> None:
        self._sessions = sessions
        self._mailer = OperatorMailer(settings) if settings.mail_to else None
        bucket = settings.s3_bucket
        self._archive = ResponseArchive(bucket, settings) if bucket else None
        self._tasks: set[asyncio.Task[None]] = set()

    def report_refresh(self, feed_name: str, invalid_body: bytes | None) -> None:
        """Act on a recorded outcome in the background, so that SMTP and S3 delay no request."""
        task = asyncio.create_task(self._process_outcome(feed_name, invalid_body))
        self._tasks.add(task)
        task.add_done_callback(self._tasks.discard)

    async def close(self) -> None:
        await asyncio.gather(*self._tasks)

    async def _process_outcome(self, feed_name: str, invalid_body: bytes | None) -> None:
        if self._archive and invalid_body is not None:
            with log_failure("store an invalid response in S3_BUCKET"):
                url = await self._archive.store_body(feed_name, invalid_body)
                await self._execute_update(
                    build_status_update(feed_name).values(invalid_response_url=url)
                )
        if self._mailer:
            with log_failure("send mail through SMTP_HOST"):
                await self._send_due_mail(self._mailer, feed_name)

    async def _send_due_mail(self, mailer: OperatorMailer, feed_name: str) -> None:
        is_reported = FeedStatus.is_failure_reported
        has_failed = FeedStatus.failing_since <= get_current_time() - FAILURE_REPORT_DELAY
        has_recovered = FeedStatus.failing_since.is_(None)
        toggle_flag = build_status_update(feed_name).values(is_failure_reported=~is_reported)
        # Only the process that toggles the flag sends the mail.
        status = await self._execute_update(
            toggle_flag.where((has_failed & ~is_reported) | (has_recovered & is_reported))
        )
        if status:
            try:
                await mailer.send_status(status)
            except Exception:
                # Restoring the flag makes the next refresh retry the mail.
                await self._execute_update(toggle_flag)
                raise

    async def _execute_update(self, statement: Update) -> FeedStatus | None:
        async with self._sessions.begin() as session:
            return (await session.scalars(statement.returning(FeedStatus))).one_or_none()
