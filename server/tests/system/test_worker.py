"""The documented worker command against a real Redis."""

import sys

import pytest
from celery import Celery

from dev.harness import wait_until
from duskline.parks.catalog import load_parks
from tests.support.processes import generate_load
from tests.support.upstream import FORECAST_PATH

CELERY_COMMAND = [sys.executable, "-m", "celery", "--app", "duskline.worker", "worker", "--beat"]


@pytest.fixture
def redis_url(redis_process):
    return f"redis://127.0.0.1:{redis_process.port}/0"


@pytest.fixture
def start_worker(start_process, environment, redis_url):
    return lambda interval_seconds: start_process(
        "worker",
        [*CELERY_COMMAND, "--concurrency=2"],
        environment=environment
        | {"REDIS_URL": redis_url, "SCHEDULE_INTERVAL_SECONDS": str(interval_seconds)},
    )


def test_worker_executes_a_task_from_redis(start_worker, redis_url, database):
    start_worker(interval_seconds=3_600)

    with Celery(broker=redis_url, set_as_current=False) as producer:
        producer.send_task("duskline.worker.refresh_cells", queue="duskline")

    park_region_ids = {park.region_id for park in load_parks().values()}
    wait_until(lambda: database.list_cached_keys("models"))
    for feed in ("forecast", "smoke", "models"):
        assert set(database.list_cached_keys(feed)) == park_region_ids


def test_schedule_resumes_after_a_redis_restart(
    start_worker, start_api_process, redis_process, database
):
    def is_alerts_feed_fresh():
        return database.select_values(
            "SELECT 1 FROM cache_entries "
            "WHERE feed = 'alerts' AND fetched_at > now() - interval '10 minutes'"
        )

    start_worker(interval_seconds=2)
    api = start_api_process()
    with generate_load(api.url, lambda _index: FORECAST_PATH) as status_counts:
        wait_until(lambda: is_alerts_feed_fresh() and status_counts[200])
        redis_process.kill()
        cached_keys = database.list_cached_keys("forecast")
        request_count = status_counts.total()
        wait_until(lambda: status_counts.total() > request_count + 200)
        database.advance_time(minutes=20)

        redis_process.start()
        wait_until(is_alerts_feed_fresh)

    assert set(status_counts) == {200}
    assert set(cached_keys) <= set(database.list_cached_keys("forecast"))


def test_worker_survives_losing_redis_while_it_holds_a_prefetched_task(
    start_worker, redis_url, redis_process, upstream_process, database
):
    def send_tasks(*names):
        with Celery(broker=redis_url, set_as_current=False) as producer:
            for name in names:
                producer.send_task(f"duskline.worker.{name}", queue="duskline")

    worker = start_worker(interval_seconds=3_600)
    # Two tasks wait for the upstream and occupy both processes, so the third stays unacknowledged.
    with upstream_process.suspend():
        send_tasks("refresh_cells", "refresh_aurora", "delete_idle_cells")
        wait_until(lambda: worker.read_log().count("received") == 3)
        redis_process.kill()
        wait_until(lambda: "Connection to broker lost" in worker.read_log())

    redis_process.start()
    send_tasks("refresh_alerts")

    assert wait_until(lambda: database.list_cached_keys("alerts"))
