import numpy as np
import pytest

from duskline_pipeline.geodesy import compute_distance_km
from duskline_pipeline.geonames import GeoName
from duskline_pipeline.glow.convolution import (
    Layer,
    Resolution,
    Strip,
    build_glow_grid,
    compute_kernel,
    convolve_layers,
)
from duskline_pipeline.glow.image_model import ImageModel, remove_wildfires


def create_town(lat, lon, population):
    return GeoName(1, "Town", lat, lon, "PPL", "AU", "01", population, None, "UTC")


@pytest.mark.parametrize("lon_offset", [-1.0, 0.5])
def test_convolution_equals_the_kernel_across_the_antimeridian(lon_offset):
    strip = Strip(inner_south=40, cells_per_degree=10)
    lats, lons = np.array([42.45, 42.75]), np.array([179.95, 179.95 + lon_offset])
    rows, columns = strip.locate_cells(lats, lons)
    intensity = np.zeros(strip.shape)
    intensity[rows[0], columns[0]] = 1000

    ratio = convolve_layers(strip, [Layer(intensity, 10)])

    distance_km = compute_distance_km(lats[0], lons[0], lats[1], lons[1])
    expected = 1000 * compute_kernel(distance_km, 10)
    assert ratio[rows[1], columns[1]] == pytest.approx(expected, rel=0.02)


def test_city_glow_fades_with_distance_across_a_strip_boundary():
    model = ImageModel(np.zeros((18, 36)), [create_town(44.9, 10.1, 30_000_000)])

    grid = build_glow_grid(model.get_layers, Resolution(4, 4))

    steps = [grid.sample_cell(lat, 10.1)[0] for lat in (44.9, 45.1, 45.4, 48.0)]
    assert steps[0] > steps[1] > steps[2] > steps[3] == 0


def test_only_australian_light_without_town_or_stable_light_is_removed():
    wildfire, town, mine, abroad = (115, 305), (120, 330), (110, 300), (40, 190)
    stable_light = np.zeros((180, 360))
    stable_light[mine] = 0.5

    light = remove_wildfires(np.ones((180, 360)), stable_light, [create_town(-30.5, 150.5, 900)])

    assert [light[pixel] for pixel in (wildfire, town, mine, abroad)] == [0, 1, 1, 1]
