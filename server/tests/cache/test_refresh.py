from datetime import datetime, timedelta

import httpx2
import pytest

from dev.harness import wait_until
from dev.scenarios import Scenario
from duskline.cache.refresher import compute_backoff
from duskline.upstream.client import get_retry_after
from tests.support.upstream import FORECAST_PATH, REGION_ID, build_location

PATH = f"{FORECAST_PATH}&feeds=forecast"
FAILED_RESPONSES = [
    {"status_code": 400, "json": {"error": True, "reason": "Latitude 48.0 is invalid"}},
    {"status_code": 401, "json": {"error": True, "reason": "API key required"}},
    {"status_code": 429, "json": {"error": True, "reason": "Too many concurrent requests"}},
    {"status_code": 503, "text": "Overloaded"},
    {"status_code": 303, "headers": {"Location": "/moved"}},
    {"text": '{"hourly": {"time": [17'},
    {"json": []},
    {"json": build_location(cloud_cover=[None])},
]


def get_fetched_at(api):
    return datetime.fromisoformat(api.get(PATH).json()["fetchedAt"])


def test_another_process_serves_fresh_data_without_an_upstream_call(start_api, upstream):
    expected = start_api().get(PATH).json()

    assert start_api().get(PATH).json() == expected
    assert len(upstream.requests) == 1


def test_serves_stale_data_with_its_true_time_while_refreshing(start_api, database):
    original_time = get_fetched_at(start_api())
    database.advance_time(hours=7)
    api = start_api()

    assert get_fetched_at(api) == original_time - timedelta(hours=7)
    wait_until(lambda: get_fetched_at(api) >= original_time)


@pytest.mark.parametrize("response", FAILED_RESPONSES)
def test_a_failed_refresh_keeps_the_cached_data(start_api, upstream, database, response):
    start_api().get(PATH)
    database.advance_time(hours=7)
    expected = database.list_payloads()
    upstream.set_response("forecast", **response)

    assert start_api().get(PATH).status_code == 200

    assert "48.0" not in database.wait_for_failure("forecast")
    assert database.list_payloads() == expected


@pytest.mark.parametrize("scenario", [Scenario.RATE_LIMITED, Scenario.TIMEOUT, Scenario.TRUNCATED])
def test_a_failure_without_cached_data_is_503(start_api, upstream, scenario):
    upstream.scenario = scenario
    api = start_api(upstream_wait_seconds=0.3)

    for path in (PATH, "/alerts?parkCode=yell", "/aurora"):
        response = api.get(path)

        assert response.status_code == 503
        assert "feed is unavailable" in response.json()["detail"]
        assert response.headers["Cache-Control"] == "no-store"


def test_every_process_pauses_until_retry_after_has_elapsed(start_api, upstream, database):
    upstream.set_response("forecast", 429, headers={"Retry-After": "600"})
    start_api().get(PATH)
    upstream.handlers.clear()
    api = start_api()

    assert api.get(PATH).status_code == 503
    assert len(upstream.requests) == 1

    database.advance_time(seconds=601)
    assert api.get(PATH).status_code == 200


def test_takes_over_the_lease_of_a_dead_process_once_it_expires(start_api, upstream, database):
    database.connection.execute(
        "INSERT INTO cache_entries (feed, key, requested_at, lease_expires_at) "
        "VALUES ('forecast', %s, now(), now() + interval '10 minutes')",
        [REGION_ID],
    )
    assert start_api(upstream_wait_seconds=0.3).get(PATH).status_code == 503
    assert upstream.requests == []

    database.advance_time(minutes=11)

    assert start_api().get(PATH).status_code == 200


@pytest.mark.parametrize(
    ("body", "expected_seconds"),
    [
        ('{"reason": "Minutely API request limit exceeded."}', 40),
        ('{"reason": "Hourly API request limit exceeded."}', 2_980),
        ('{"reason": "Daily API request limit exceeded."}', 6_580),
        ('{"reason": "Too many concurrent requests"}', 0),
        ('{"error": {"code": "OVER_RATE_LIMIT"}}', 2_980),
    ],
)
def test_a_429_without_retry_after_pauses_until_its_window_ends(
    monkeypatch, body, expected_seconds
):
    now = datetime.fromisoformat("2027-01-09T22:10:20Z")
    monkeypatch.setattr("duskline.upstream.client.get_current_time", lambda: now)

    assert get_retry_after(httpx2.Response(429, text=body)).total_seconds() == expected_seconds


@pytest.mark.parametrize(("failure_seconds", "expected"), [(0, 2), (120, 30), (86_400, 300)])
def test_backoff_grows_with_the_outage(failure_seconds, expected):
    assert compute_backoff(timedelta(seconds=failure_seconds)).total_seconds() == expected
