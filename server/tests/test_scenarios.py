"""Each scenario of the dev stand-in, through the real parsers."""

import pytest

from dev.scenarios import Scenario
from tests.support.upstream import FORECAST_PATH


@pytest.mark.parametrize(
    ("scenario", "field", "minimum", "maximum"),
    [
        (Scenario.CLEAR, "cloudPct", 0, 0),
        (Scenario.OVERCAST, "cloudPct", 90, 90),
        (Scenario.STORM, "weatherCode", 95, 95),
        (Scenario.SMOKE, "pm25", 76, 500),
    ],
)
def test_weather_scenario(api, upstream, scenario, field, minimum, maximum):
    upstream.scenario = scenario

    hours = api.get(FORECAST_PATH).json()["hourly"]

    assert all(minimum <= hour[field] <= maximum for hour in hours[:120])


def test_mixed_weather_varies_by_cell_and_hour(api):
    first, second = api.get("/forecasts?regionIds=r-48.0-11.5,r-48.5-11.5").json()["cells"]

    assert first["cloudPct"] != second["cloudPct"]
    assert max(first["cloudPct"]) - min(first["cloudPct"]) > 50


def test_closure_scenario(api, upstream):
    upstream.scenario = Scenario.CLOSURE

    assert api.get("/alerts?parkCode=zion").json()[0]["category"] == "Park Closure"


def test_aurora_scenario_reaches_yellowstone(api, upstream):
    upstream.scenario = Scenario.AURORA

    cells = api.get("/aurora").json()["cells"]

    assert any((cell["lon"], cell["lat"]) == (-110, 45) for cell in cells)
