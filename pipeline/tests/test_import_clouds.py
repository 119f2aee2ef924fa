import httpx2
import pytest

from duskline_pipeline.build import run_steps
from duskline_pipeline.catalog.step import build_catalog
from duskline_pipeline.errors import PipelineError
from duskline_pipeline.importers.nasa_power import MONTHS, import_clouds
from duskline_pipeline.importers.runner import run_import
from duskline_pipeline.imports import read_imported_grid
from duskline_pipeline.manifest import read_manifest

pytestmark = pytest.mark.usefixtures("retry_delays")


class PowerStandIn:
    """Night cloud is 20% in the west and 60% in the east; July has no night above 80° N."""

    def __init__(self):
        self.queries = []
        self.faults = {}
        """Responses to give first, by the region's south-west corner."""

    def handle_request(self, request):
        query = dict(request.url.params)
        self.queries.append(query)
        south, west = int(query["latitude-min"]), int(query["longitude-min"])
        if faults := self.faults.get((south, west)):
            return faults.pop()
        parameter = query["parameters"]
        values = dict.fromkeys([*MONTHS, "ANN"], 20.2 if west < 0 else 59.8)
        if south >= 80:
            values["JUL"] = -999 if parameter == "CLOUD_AMT_NIGHT" else 85
        features = [
            {
                "type": "Feature",
                "geometry": {"type": "Point", "coordinates": [west + column, south + row, 12.3]},
                "properties": {"parameter": {parameter: values}},
            }
            for row in range(1, 10, 2)
            for column in range(1, 10, 2)
        ]
        return httpx2.Response(200, json={"type": "FeatureCollection", "features": features})

    def import_into(self, paths):
        client = httpx2.Client(transport=httpx2.MockTransport(self.handle_request))
        run_import(
            lambda staged: import_clouds(client, "http://power.test", 2025, staged),
            [build_catalog],
            paths,
        )


@pytest.fixture
def power():
    return PowerStandIn()


def test_grid_holds_night_cloud_and_all_day_cloud_for_months_without_night(power, paths):
    power.import_into(paths)

    grid = read_imported_grid("clouds", paths)
    assert grid.sample_cell(-40, -0.5).tolist() == [20] * 12
    assert grid.sample_cell(85, 0.5).tolist() == [60] * 6 + [85] + [60] * 5


def test_manifest_names_the_ten_years_of_records_after_a_rebuild(power, paths):
    power.import_into(paths)
    run_steps([build_catalog], paths)

    dataset = read_manifest(paths.output_directory).datasets["clouds"]
    assert (dataset.basis, dataset.period) == ("weatherRecords", "2016–2025")
    assert {(query["start"], query["end"]) for query in power.queries} == {("2016", "2025")}


def test_transient_failures_are_retried(power, paths, retry_delays):
    power.faults[0, 0] = [
        httpx2.Response(200, json={"features": []}),
        httpx2.Response(503),
        httpx2.Response(429, headers={"Retry-After": "17"}),
    ]

    power.import_into(paths)

    assert retry_delays == [17, 4, 8]


def test_refused_request_changes_nothing(power, paths, read_committed_files):
    run_steps([build_catalog], paths)
    expected = read_committed_files()
    power.faults[-80, 0] = [httpx2.Response(422, json={"messages": ["end is out of range"]})]

    with pytest.raises(PipelineError, match=r"HTTP 422.*end is out of range"):
        power.import_into(paths)

    assert read_committed_files() == expected


def test_second_run_requests_only_the_missing_regions(power, paths):
    power.faults[80, 170] = [httpx2.Response(500)] * 5
    with pytest.raises(PipelineError, match="HTTP 500"):
        power.import_into(paths)
    power.queries.clear()

    power.import_into(paths)

    assert {(item["latitude-min"], item["longitude-min"]) for item in power.queries} == {
        ("80", "170")
    }
