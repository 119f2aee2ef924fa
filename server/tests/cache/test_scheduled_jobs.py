import pytest

from duskline.parks.catalog import get_park_by_code, list_provider_codes
from tests.support.jobs import run_job


@pytest.fixture
def run_scheduled_job(create_settings, upstream):
    def run_and_list_requests(job, **overrides):
        upstream.requests.clear()
        run_job(create_settings(**overrides), upstream, job)
        return list(upstream.requests)

    return run_and_list_requests


def request_cell(api, region_id):
    api.get(f"/forecast?regionId={region_id}&feeds=forecast").raise_for_status()


def test_a_job_fetches_only_what_is_due(run_scheduled_job, database):
    def refresh_alerts(services):
        return services.alerts.refresh_alerts()

    assert len(run_scheduled_job(refresh_alerts)) == 1
    assert len(run_scheduled_job(refresh_alerts)) == 0
    database.advance_time(minutes=16)
    assert len(run_scheduled_job(refresh_alerts)) == 1


def test_a_feed_without_its_key_is_not_refreshed(run_scheduled_job):
    requests = run_scheduled_job(
        lambda services: services.alerts.refresh_alerts(), nps_api_key=None
    )

    assert requests == []


def test_refreshes_the_content_of_every_park(run_scheduled_job, database):
    run_scheduled_job(lambda services: services.parks.refresh_content())

    for feed in ("programs", "campgrounds"):
        assert database.list_cached_keys(feed) == list_provider_codes()


def test_refreshes_only_recently_requested_cells(api, run_scheduled_job, database):
    request_cell(api, "r-1.0-1.0")
    database.advance_time(hours=20)
    request_cell(api, "r-2.0-2.0")
    database.advance_time(hours=7)

    requests = run_scheduled_job(lambda services: services.forecast.refresh_recent_cells())

    assert [request.url.params["latitude"] for request in requests] == ["2.0"]


def test_deletes_cells_not_requested_for_48_hours_except_parks(
    start_api, run_scheduled_job, database
):
    park_region_id = get_park_by_code("yell").region_id
    api = start_api()
    for region_id in ("r-1.0-1.0", "r-2.0-2.0", park_region_id):
        request_cell(api, region_id)
    database.advance_time(hours=2)
    request_cell(start_api(), "r-2.0-2.0")
    database.advance_time(hours=47)

    run_scheduled_job(lambda services: services.forecast.delete_idle_cells())

    assert database.list_cached_keys("forecast") == ["r-2.0-2.0", park_region_id]


def test_a_scheduled_refresh_does_not_count_as_a_request(api, run_scheduled_job, database):
    request_cell(api, "r-1.0-1.0")
    database.advance_time(hours=7)
    run_scheduled_job(lambda services: services.forecast.refresh_recent_cells())
    database.advance_time(hours=42)

    run_scheduled_job(lambda services: services.forecast.delete_idle_cells())

    assert database.list_cached_keys("forecast") == []
