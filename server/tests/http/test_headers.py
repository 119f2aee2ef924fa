import pytest

from tests.support.upstream import FORECAST_PATH


def test_a_matching_etag_gets_304_from_any_process(start_api):
    etag = start_api().get(FORECAST_PATH).headers["ETag"]
    api = start_api()

    response = api.get(FORECAST_PATH, headers={"If-None-Match": f'"other", {etag}'})

    assert (response.status_code, response.content) == (304, b"")
    assert api.get(FORECAST_PATH, headers={"If-None-Match": '"other"'}).status_code == 200


@pytest.mark.parametrize(
    ("accept_encoding", "expected"),
    [("br, gzip", "gzip"), ("gzip;q=0.5", "gzip"), ("identity", None), ("gzip;q=0, br", None)],
)
def test_compresses_only_for_a_client_that_accepts_gzip(api, accept_encoding, expected):
    response = api.get(FORECAST_PATH, headers={"Accept-Encoding": accept_encoding})

    assert response.headers.get("Content-Encoding") == expected
    assert response.headers["Vary"] == "Accept-Encoding"
    assert len(response.json()["hourly"]) == 288


def get_max_age(api):
    cache_control = api.get(FORECAST_PATH).headers["Cache-Control"]
    return int(cache_control.removeprefix("public, max-age="))


def test_fresh_data_is_cacheable_for_minutes_and_stale_data_for_seconds(start_api, database):
    assert 200 < get_max_age(start_api()) <= 300
    database.advance_time(hours=7)
    assert get_max_age(start_api()) <= 2


def test_a_repeated_request_is_answered_from_memory(api, database):
    expected = api.get(FORECAST_PATH).content
    database.connection.execute("DELETE FROM cache_entries")

    assert api.get(FORECAST_PATH).content == expected
    assert database.list_payloads() == []
    assert api.post(FORECAST_PATH).status_code == 405


def test_a_client_must_revalidate_alerts(api):
    assert "max-age=0," in api.get("/alerts?parkCode=yell").headers["Cache-Control"]


def test_sends_no_cors_headers(api):
    response = api.get("/health", headers={"Origin": "http://preview"})

    assert "Access-Control-Allow-Origin" not in response.headers
