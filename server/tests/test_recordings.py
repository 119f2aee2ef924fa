"""Runs the parsers on recorded provider responses in `FEED_SAMPLES_DIRECTORY`.

Recordings are third-party data and are not part of the repository. A file's name selects its
parser.
"""

import gzip
import json
import os
from pathlib import Path

import pytest

from duskline.alerts.client import AlertRecord
from duskline.aurora.client import parse_aurora
from duskline.forecast.client import SeriesQuery, ValueRange, parse_locations
from duskline.parks.campgrounds import CampgroundRecord, build_campgrounds
from duskline.parks.events import EventRecord, build_programs
from duskline.upstream.nps import NpsRecord, parse_page
from tests.support.upstream import FORECAST_PATH, build_envelope

SAMPLES_DIRECTORY = os.environ.get("FEED_SAMPLES_DIRECTORY")

pytestmark = pytest.mark.skipif(not SAMPLES_DIRECTORY, reason="FEED_SAMPLES_DIRECTORY is not set")


def parametrize_recordings(pattern, *, is_error=False):
    paths = sorted(Path(SAMPLES_DIRECTORY).glob(pattern)) if SAMPLES_DIRECTORY else []
    parameters = [
        pytest.param(read_body(path), id=path.name)
        for path in paths
        if ("_error_" in path.name) == is_error
    ]
    return pytest.mark.parametrize("body", parameters)


def read_body(path):
    return gzip.decompress(path.read_bytes()) if path.suffix == ".gz" else path.read_bytes()


def parse_all_records(record_type, body):
    document = json.loads(body)
    if isinstance(document, list):
        body = json.dumps(build_envelope(document))
    page = parse_page(record_type, body)
    assert len(page.records) == page.received_count > 0
    return page.records


@parametrize_recordings("open_meteo_*")
def test_open_meteo(body):
    document = json.loads(body)
    locations = document if isinstance(document, list) else [document]
    names = [name for name in locations[0]["hourly"] if name != "time"]
    query = SeriesQuery({}, dict.fromkeys(names, ValueRange(-1e6, 1e6, 2)), names)

    series = parse_locations(query, [str(index) for index in range(len(locations))], body)

    assert [item.columns for item in series.values()] == [
        {name: location["hourly"][name] for name in names} for location in locations
    ]


@parametrize_recordings("nps_alert*")
def test_alerts(body):
    assert all(record.description for record in parse_all_records(AlertRecord, body))


@parametrize_recordings("nps_events*")
def test_events(body):
    records = parse_all_records(EventRecord, body)

    assert all(record.dates and record.times for record in records)
    assert [program.id for program in build_programs(records)] == [
        record.id for record in records if "stargazing" in record.tags
    ]


@parametrize_recordings("nps_campgrounds*")
def test_campgrounds(body):
    campgrounds = build_campgrounds(parse_all_records(CampgroundRecord, body))

    assert campgrounds
    assert all(campground.total_sites and campground.lat for campground in campgrounds)


@parametrize_recordings("nps_parks*")
def test_envelope(body):
    assert parse_all_records(NpsRecord, body)


@parametrize_recordings("swpc_ovation*")
def test_aurora(body):
    points = json.loads(body)["coordinates"]

    cells = parse_aurora(body).cells

    assert {(cell.lon % 360, cell.lat, cell.prob) for cell in cells} == {
        tuple(point) for point in points if point[2] >= 10
    }


@parametrize_recordings("*.json", is_error=True)
def test_an_error_body_is_never_served_as_data(body, api, upstream):
    for endpoint, path in (("forecast", FORECAST_PATH), ("alerts", "/alerts?parkCode=yell")):
        upstream.set_response(endpoint, content=body)

        assert api.get(path).status_code == 503
