import json

import httpx2
import pytest

from tests.support.upstream import NPS_API_KEY, build_alert, build_envelope

PATH = "/alerts?parkCode=yell"


def list_alert_ids(api, path=PATH):
    return [alert["id"] for alert in api.get(path).raise_for_status().json()]


def serve_pages(upstream, records, total_count=None, failing_start=None):
    """Serve two records a page, whatever the requested limit."""

    def get_page(request):
        start = int(request.url.params["start"])
        page = build_envelope(records[start : start + 2], total_count or len(records))
        return httpx2.Response(500 if start == failing_start else 200, json=page)

    upstream.handlers["alerts"] = get_page


def test_returns_only_the_alerts_of_the_park(api, upstream):
    upstream.set_records("alerts", [build_alert("1"), build_alert("2", parkCode="zion")])

    (alert,) = api.get(PATH).json()

    assert alert.pop("fetchedAt").endswith("Z")
    assert alert == build_alert("1", url=None)


def test_sequoia_and_kings_canyon_share_the_provider_code(api, upstream):
    upstream.set_records("alerts", [build_alert(parkCode="seki")])

    for park_code in ("sequ", "kica"):
        assert api.get(f"/alerts?parkCode={park_code}").json()[0]["parkCode"] == park_code


def test_an_empty_result_is_an_empty_list(api, upstream):
    upstream.set_records("alerts", [])

    assert list_alert_ids(api) == []


def test_without_a_key_alerts_are_unavailable(start_api, upstream):
    response = start_api(nps_api_key=None).get(PATH)

    assert response.status_code == 503
    assert upstream.requests == []


def test_sends_the_key_in_a_header_and_no_filter(api, upstream):
    api.get(PATH)

    (request,) = upstream.requests
    assert request.headers["X-Api-Key"] == NPS_API_KEY
    assert set(request.url.params) == {"limit", "start"}


def test_skips_invalid_records(api, upstream):
    invalid_records = [
        build_alert("2", parkCode=""),
        build_alert("3", parkCode="es-es/cham"),
        build_alert("4", title=None),
        "not a record",
    ]
    upstream.set_records("alerts", [*invalid_records, build_alert("1")])

    assert list_alert_ids(api) == ["1"]


def test_drops_a_link_that_is_not_a_web_address(api, upstream):
    upstream.set_records("alerts", [build_alert(url="tel:555")])

    assert api.get(PATH).json()[0]["url"] is None


def test_accepts_a_body_that_begins_with_whitespace(api, upstream):
    upstream.set_response("alerts", text="\r\n \t" + json.dumps(build_envelope([build_alert()])))

    assert list_alert_ids(api) == ["1"]


@pytest.mark.parametrize("total_count", [5, 99])
def test_pages_until_the_total_or_an_empty_page(api, upstream, total_count):
    serve_pages(upstream, [build_alert(alert_id) for alert_id in "abbcd"], total_count)

    assert list_alert_ids(api) == list("abcd")


def test_a_failed_later_page_keeps_the_previous_alerts(start_api, upstream, database):
    upstream.set_records("alerts", [build_alert("old")])
    start_api().get(PATH)
    database.advance_time(minutes=20)
    serve_pages(upstream, [build_alert(alert_id) for alert_id in "abc"], failing_start=2)

    start_api().get(PATH)
    database.wait_for_failure("alerts")

    assert list_alert_ids(start_api()) == ["old"]


@pytest.mark.parametrize(
    "response",
    [
        {"status_code": 403, "json": {"error": {"code": "API_KEY_INVALID", "message": "Invalid"}}},
        {"status_code": 502, "text": "<html>Bad gateway</html>"},
        {"json": build_envelope([{"uuid": "1"}, {"uuid": "2"}])},
        {"json": build_envelope([], total_count=627)},
        {"json": {"total": "0", "data": [], "errors": ["Search failed"]}},
    ],
)
def test_an_upstream_error_is_never_reported_as_no_alerts(api, upstream, response):
    upstream.set_response("alerts", **response)

    assert api.get(PATH).status_code == 503


def test_an_old_empty_list_is_not_served(start_api, upstream, database):
    upstream.set_records("alerts", [build_alert(parkCode="zion")])
    start_api().get(PATH)
    database.advance_time(hours=2)
    upstream.set_response("alerts", 500)
    api = start_api()

    assert api.get(PATH).status_code == 503
    assert list_alert_ids(api, "/alerts?parkCode=zion") == ["1"]


@pytest.mark.parametrize("path", ["/alerts?parkCode=seki", "/alerts?parkCode=", "/parks/nowhere"])
def test_an_unknown_park_code_is_named(api, upstream, path):
    response = api.get(path)

    assert response.status_code == 404
    assert "parkCode" in response.json()["detail"]
    assert upstream.requests == []
