from datetime import timedelta

import pytest

from dev.harness import list_region_ids
from duskline.clock import get_current_time
from duskline.parks.catalog import get_park_by_code
from tests.support.jobs import run_job
from tests.support.requests import count_available_cells


class Clock:
    def __init__(self):
        self.now = get_current_time()


@pytest.fixture(autouse=True)
def clock(monkeypatch):
    """Freeze the refresher's time, so that no quota window ends during a test."""
    frozen_clock = Clock()
    monkeypatch.setattr("duskline.cache.refresher.get_current_time", lambda: frozen_clock.now)
    return frozen_clock


def test_processes_and_feeds_share_one_counter(start_api):
    region_ids = list_region_ids(10)
    first_api, second_api = (start_api(open_meteo_daily_quota=20) for _ in range(2))

    assert count_available_cells(first_api, region_ids, "forecast") == 10
    assert count_available_cells(second_api, region_ids, "smoke") == 7


def test_us_parks_keep_a_reserve(start_api):
    api = start_api(open_meteo_daily_quota=20)
    park_ids = [get_park_by_code(code).region_id for code in ("yell", "zion", "arch", "acad")]

    assert count_available_cells(api, list_region_ids(30)) == 17
    assert count_available_cells(api, park_ids) == 3


def test_a_new_window_restores_the_quota(start_api, clock):
    api = start_api(open_meteo_daily_quota=1)
    first_id, second_id = list_region_ids(2)
    count_available_cells(api, [first_id])
    assert count_available_cells(api, [second_id]) == 0

    clock.now += timedelta(days=1)

    assert count_available_cells(api, [second_id]) == 1


def test_the_free_tier_is_limited_per_minute(api, database):
    count_available_cells(api, ["r-1.0-1.0"])
    database.connection.execute("UPDATE quota_counters SET call_count = 420")

    assert count_available_cells(api, list_region_ids(10)) == 5


def test_a_refused_call_is_refunded(api, upstream, database):
    upstream.set_response("forecast", 503)

    count_available_cells(api, list_region_ids(10))

    assert set(database.select_values("SELECT call_count FROM quota_counters")) == {0}


def test_scheduled_refreshes_leave_calls_for_waiting_users(
    api, create_settings, upstream, database
):
    count_available_cells(api, list_region_ids(8))
    database.advance_time(hours=7)

    settings = create_settings(open_meteo_daily_quota=20)
    run_job(settings, upstream, lambda services: services.forecast.refresh_recent_cells())

    assert set(database.select_values("SELECT call_count FROM quota_counters")) == {10}
