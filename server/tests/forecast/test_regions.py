import pytest
from hypothesis import given
from hypothesis import strategies as st

from duskline.forecast.regions import format_region_id, parse_region_id


@pytest.mark.parametrize(
    ("lat", "lon", "expected"),
    [
        (44.4287, -110.5885, "r-44.4--110.6"),
        (-0.04, 179.96, "r-0.0--180.0"),
        (0.25, -0.25, "r-0.3--0.2"),
    ],
)
def test_rounds_like_the_app(lat, lon, expected):
    assert format_region_id(lat, lon) == expected


@given(st.floats(-90, 90), st.floats(-180, 180))
def test_every_position_has_a_valid_cell_within_half_a_step(lat, lon):
    cell = parse_region_id(format_region_id(lat, lon))

    assert cell.lat == pytest.approx(lat, abs=0.0501)
    assert (cell.lon - lon + 180) % 360 - 180 == pytest.approx(0, abs=0.0501)
