import pytest

ENDPOINT = "ovation_aurora_latest.json"


@pytest.fixture
def get_grid(api, upstream):
    def get_with_coordinates(*coordinates):
        document = {"Forecast Time": "2027-01-09T17:52:00Z", "coordinates": coordinates}
        upstream.set_response(ENDPOINT, json=document)
        return api.get("/aurora")

    return get_with_coordinates


def test_relays_the_forecast_time_and_cells_of_at_least_ten_percent(get_grid):
    grid = get_grid([19, 70, 10], [20, 70, 9]).json()

    assert grid["forecastTime"] == "2027-01-09T17:52:00Z"
    assert grid["cells"] == [{"lon": 19, "lat": 70, "prob": 10}]


def test_converts_degrees_east_to_signed_longitudes(get_grid):
    cells = get_grid(*([lon, 65, 100] for lon in (0, 179, 180, 212, 359))).json()["cells"]

    assert [cell["lon"] for cell in cells] == [0, 179, -180, -148, -1]


def test_discards_the_equator_and_pole_artefacts(get_grid):
    cells = get_grid(*([0, lat, 50] for lat in (-90, -89, -10, -1, 10, 11))).json()["cells"]

    assert [cell["lat"] for cell in cells] == [-89, 11]


def test_skips_invalid_points(get_grid):
    cells = get_grid([0, 65], [0, 65, None], [400, 65, 50], [0, 65, 101], [1, 65, 50]).json()

    assert cells["cells"] == [{"lon": 1, "lat": 65, "prob": 50}]


def test_a_grid_without_points_is_unavailable(get_grid):
    assert get_grid().status_code == 503
