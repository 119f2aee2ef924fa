import json
from datetime import UTC, datetime

import pytest
from hypothesis import given
from hypothesis import strategies as st

from duskline.forecast.client import FORECAST_QUERY, MODELS_QUERY, SMOKE_QUERY, parse_locations
from tests.support.upstream import build_location


def parse_document(document, region_ids="a", query=FORECAST_QUERY):
    return parse_locations(query, list(region_ids), json.dumps(document).encode())


def test_matches_locations_by_index_although_their_coordinates_are_equal():
    document = [
        build_location(cloud_cover=[10]),
        build_location(cloud_cover=[20]) | {"location_id": 1},
    ]

    series = parse_document(document, "ab")

    assert [series[key].columns["cloud_cover"] for key in "ab"] == [[10], [20]]


def test_rejects_a_response_with_another_location_count():
    with pytest.raises(ValueError, match="shorter"):
        parse_document([build_location(cloud_cover=[10])], "ab")


@pytest.mark.parametrize("value", [None, 250, -1, "12", True, [1], float("nan")])
def test_an_absent_or_implausible_value_becomes_null(value):
    series = parse_document(build_location(cloud_cover=[40, value]))["a"]

    assert series.columns["cloud_cover"] == [40, None]


def test_an_absent_or_all_null_variable_keeps_the_location():
    series = parse_document(build_location(cloud_cover=[40], dew_point_2m=[None]))["a"]

    assert series.columns["dew_point_2m"] == series.columns["weather_code"] == [None]


def test_relays_a_weather_code_outside_the_documented_list():
    series = parse_document(build_location(cloud_cover=[1, 1], weather_code=[97, 4]))["a"]

    assert series.columns["weather_code"] == [97, 4]


@pytest.mark.parametrize(
    "invalid_location",
    [
        {"error": True, "reason": "No data"},
        build_location(cloud_cover=[None, None]),
        build_location(cloud_cover=[1, 2], precipitation=[0]),
        {"hourly": {"time": [0, 7_200], "cloud_cover": [1, 2]}},
        {"hourly": {"time": [0, "2027-01-09T00:00"], "cloud_cover": [1, 2]}},
    ],
)
def test_an_invalid_location_does_not_fail_its_batch(invalid_location):
    assert list(parse_document([invalid_location, build_location(cloud_cover=[5])], "ab")) == ["b"]


@pytest.mark.parametrize(("offset_seconds", "expected_hour"), [(0, 12), (7_200, 10)])
def test_reads_a_time_without_offset_in_the_zone_of_the_response(offset_seconds, expected_hour):
    hourly = {"time": ["2027-01-09T12:00"], "cloud_cover": [5]}

    series = parse_document({"utc_offset_seconds": offset_seconds, "hourly": hourly})["a"]

    assert series.start_time == datetime(2027, 1, 9, expected_hour, tzinfo=UTC)


def test_reads_model_columns_by_exact_name_and_fills_an_omitted_model_with_null():
    location = build_location(
        cloud_cover_low_ecmwf_ifs=[99], cloud_cover_ecmwf_ifs=[1], cloud_cover_cmc_gem_seamless=[2]
    )

    series = parse_document(location, query=MODELS_QUERY)["a"]

    assert list(series.columns.values()) == [[None], [1], [2]]


def test_attributes_a_column_without_a_suffix_to_no_model():
    assert parse_document(build_location(cloud_cover=[5]), query=MODELS_QUERY) == {}


@pytest.mark.parametrize(("query", "model_count"), [(FORECAST_QUERY, 1), (MODELS_QUERY, 3)])
def test_a_location_costs_one_call(query, model_count):
    variable_count = len(query.params["hourly"].split(","))
    day_count = query.params["forecast_days"] + 1

    assert variable_count * model_count / 10 * max(1, day_count / 14) <= 1


@given(st.integers(-20, 20), st.integers(1, 12), st.integers(1, 12))
def test_alignment_pairs_values_with_equal_timestamps(start_hour, smoke_count, hour_count):
    smoke_location = build_location(start_hour, pm2_5=list(range(smoke_count)))
    smoke = parse_document(smoke_location, query=SMOKE_QUERY)["a"]
    timeline = parse_document(build_location(cloud_cover=[0] * hour_count))["a"]
    value_by_time = dict(zip(smoke.list_times(), smoke.columns["pm2_5"], strict=True))

    aligned = smoke.align_column("pm2_5", timeline)

    assert aligned == [value_by_time.get(time) for time in timeline.list_times()]
