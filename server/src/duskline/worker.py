"""The Celery application: `celery --app duskline.worker worker --beat`.

Each task refreshes only what PostgreSQL says is due. A lost, late or repeated message is
therefore harmless, and neither Redis nor the scheduler needs persistent state.
"""

import asyncio
from collections.abc import Awaitable, Callable
from typing import Any

from celery import Celery, signals

from duskline.config import load_settings
from duskline.database import CONNECTION_ERRORS, log_connection_error
from duskline.logs import configure_logging
from duskline.services import Services, open_services

settings = load_settings()
app = Celery("duskline", broker=settings.redis_url.get_secret_value())


@signals.setup_logging.connect
def configure_worker_logging(**_kwargs: Any) -> None:
    configure_logging(access_log=False)


def run_job(job: Callable[[Services], Awaitable[None]]) -> None:
    async def run_with_services() -> None:
        async with open_services(settings) as services:
            await job(services)

    try:
        asyncio.run(run_with_services())
    except CONNECTION_ERRORS as error:
        log_connection_error(error)


@app.task
def refresh_alerts() -> None:
    run_job(lambda services: services.alerts.refresh_alerts())


@app.task
def refresh_aurora() -> None:
    run_job(lambda services: services.aurora.refresh_grid())


@app.task
def refresh_cells() -> None:
    async def refresh_parks_first(services: Services) -> None:
        await services.forecast.refresh_park_cells()
        await services.forecast.refresh_recent_cells()

    run_job(refresh_parks_first)


@app.task
def refresh_park_content() -> None:
    run_job(lambda services: services.parks.refresh_content())


@app.task
def delete_idle_cells() -> None:
    run_job(lambda services: services.forecast.delete_idle_cells())


app.conf.update(
    beat_scheduler="celery.beat:Scheduler",
    beat_schedule={
        task.name: {
            "task": task.name,
            "schedule": settings.schedule_interval_seconds,
            "options": {"expires": settings.schedule_interval_seconds},
        }
        for task in (
            refresh_alerts,
            refresh_aurora,
            refresh_cells,
            refresh_park_content,
            delete_idle_cells,
        )
    },
    broker_connection_max_retries=None,
    broker_connection_retry_on_startup=True,
    # With emulation, kombu restores a prefetched message over the lost connection and crashes.
    broker_transport_options={"ack_emulation": False},
    task_default_queue="duskline",
    task_ignore_result=True,
    task_time_limit=900,
    worker_concurrency=4,
    worker_enable_remote_control=False,
    worker_prefetch_multiplier=1,
)
