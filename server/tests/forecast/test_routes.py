import pytest

from dev.harness import list_region_ids
from duskline.parks.catalog import get_park_by_code
from tests.support.upstream import FORECAST_PATH, REGION_ID, build_location

PARK_PATH = f"/forecast?regionId={get_park_by_code('yell').region_id}"


def get_batch(api, region_ids):
    return api.get("/forecasts", params={"regionIds": ",".join(region_ids)})


def test_returns_every_variable_of_an_hour(api, upstream):
    location = build_location(
        cloud_cover=[40],
        cloud_cover_low=[10],
        cloud_cover_mid=[20],
        cloud_cover_high=[30],
        precipitation=[0.4],
        weather_code=[61],
        temperature_2m=[-3.5],
        dew_point_2m=[-7.1],
        wind_speed_10m=[12.2],
    )
    upstream.set_response("forecast", json=location)
    upstream.set_response("air-quality", json=build_location(pm2_5=[6.5]))

    forecast = api.get(FORECAST_PATH).json()

    assert forecast["hourly"] == [
        {
            "time": "2027-01-09T00:00:00Z",
            "cloudPct": 40,
            "cloudLowPct": 10,
            "cloudMidPct": 20,
            "cloudHighPct": 30,
            "precipMm": 0.4,
            "weatherCode": 61,
            "temperatureC": -3.5,
            "dewPointC": -7.1,
            "windKmh": 12.2,
            "pm25": 6.5,
        }
    ]
    assert forecast["fetchedAt"].endswith("Z")
    assert forecast["models"] is None


def test_joins_smoke_by_timestamp(api, upstream):
    upstream.set_response("forecast", json=build_location(cloud_cover=[1, 2, 3, 4]))
    upstream.set_response("air-quality", json=build_location(start_hour=1, pm2_5=[80, None]))

    hours = api.get(FORECAST_PATH).json()["hourly"]

    assert [hour["pm25"] for hour in hours] == [None, 80, None, None]


def test_us_park_has_three_aligned_models(api):
    forecast = api.get(PARK_PATH).json()

    assert [model["name"] for model in forecast["models"]] == ["GFS", "ECMWF", "GEM"]
    assert {len(model["cloudPct"]) for model in forecast["models"]} == {len(forecast["hourly"])}


def test_withholds_models_that_are_much_older_than_the_forecast(start_api, database):
    start_api().get(PARK_PATH)
    database.connection.execute(
        "UPDATE cache_entries SET fetched_at = now() - interval '1 day' WHERE feed = 'models'"
    )

    assert start_api().get(PARK_PATH).json()["models"] is None


@pytest.mark.parametrize(
    ("feeds", "unused_endpoint", "null_timestamp", "null_field"),
    [
        ("forecast", "air-quality", "smokeFetchedAt", "pm25"),
        ("smoke", "forecast", "fetchedAt", "cloudPct"),
    ],
)
def test_a_feed_that_is_not_requested_is_not_fetched(
    api, upstream, feeds, unused_endpoint, null_timestamp, null_field
):
    forecast = api.get(f"{PARK_PATH}&feeds={feeds}").json()

    assert upstream.list_requests(unused_endpoint) == []
    assert forecast[null_timestamp] is None
    assert {hour[null_field] for hour in forecast["hourly"]} == {None}


def test_serves_clouds_when_only_smoke_fails(api, upstream):
    upstream.set_response("air-quality", 503)

    forecast = api.get(FORECAST_PATH).json()

    assert forecast["fetchedAt"] is not None
    assert forecast["smokeFetchedAt"] is None


def test_requests_utc_unix_times_and_the_past_day_from_the_free_host(api, upstream):
    api.get(FORECAST_PATH)

    (request,) = upstream.list_requests("forecast")
    assert request.url.host == "api.open-meteo.com"
    assert "X-Api-Key" not in request.headers
    expected = {"latitude": "48.0", "timezone": "GMT", "timeformat": "unixtime", "past_days": "1"}
    assert expected.items() <= dict(request.url.params).items()


def test_an_api_key_selects_the_commercial_hosts_and_stays_out_of_the_url(start_api, upstream):
    start_api(open_meteo_api_key="secret").get(FORECAST_PATH)

    assert {request.url.host for request in upstream.requests} == {
        "customer-api.open-meteo.com",
        "customer-air-quality-api.open-meteo.com",
    }
    for request in upstream.requests:
        assert request.headers["X-Api-Key"] == "secret"
        assert "secret" not in str(request.url)


def test_batch_fetches_100_cold_cells_with_one_call_per_feed(api, upstream):
    region_ids = list_region_ids(100)[::-1]

    cells = get_batch(api, region_ids).json()["cells"]

    assert [(cell["regionId"], cell["status"]) for cell in cells] == [
        (region_id, "ok") for region_id in region_ids
    ]
    assert len(upstream.requests) == 2


def test_batch_agrees_with_the_detailed_forecast(api):
    detailed = api.get(FORECAST_PATH).json()

    (cell,) = get_batch(api, [REGION_ID]).json()["cells"]

    assert cell["startTime"] == detailed["hourly"][0]["time"]
    assert cell["fetchedAt"] == detailed["fetchedAt"]
    for field in ("cloudPct", "weatherCode", "pm25"):
        assert cell[field] == [hour[field] for hour in detailed["hourly"]]


def test_batch_reports_a_status_for_each_cell(api, upstream):
    api.get(FORECAST_PATH)
    upstream.set_response("forecast", 503)

    cells = get_batch(api, [REGION_ID, "r-1.0-1.0", REGION_ID]).json()["cells"]

    assert [cell["status"] for cell in cells] == ["ok", "unavailable", "ok"]
    assert cells[1]["cloudPct"] == []


def test_batch_without_any_data_is_unavailable(api, upstream):
    upstream.set_response("forecast", 503)

    assert get_batch(api, [REGION_ID]).status_code == 503


def test_invalid_parameters_are_named_and_reach_no_upstream(api, upstream):
    invalid_ids = ["", "yell", "r-44.43--110.6", "r-44--110", "r-90.1-0.0", "r-0.0-180.0"]
    invalid_ids += ["r--0.0-1.0", "r-01.0-1.0", "r-1.0-1.0\n", "r-\u0661.0-1.0", "r-1,0-1,0"]
    cases = [("/forecast", "regionId", region_id) for region_id in invalid_ids]
    cases += [
        ("/forecasts", "regionIds", ",".join(list_region_ids(101))),
        ("/forecasts", "regionIds", f"{REGION_ID},r-1.05-1.0"),
        ("/forecasts", "regionIds", ""),
        ("/forecast", "feeds", "aurora"),
    ]

    for path, name, value in cases:
        response = api.get(path, params={"regionId": REGION_ID, name: value})

        assert response.status_code == 422, value
        assert response.json()["detail"][0]["loc"] == ["query", name]
    assert upstream.requests == []
