import json
import math
import re
from dataclasses import replace

import numpy as np
import pytest
from PIL import Image

from duskline_pipeline.catalog.place import Place
from duskline_pipeline.grid import Grid
from duskline_pipeline.maps.glow_tiles import TILE_SIZE_PX, render_shade_tiles
from duskline_pipeline.maps.labels import select_labels
from duskline_pipeline.maps.outlines import TILE_EXTENT, build_outlines, encode_outline_tiles
from duskline_pipeline.maps.step import build_maps


def compute_tile_position(lat, lon, level):
    """The slippy-map formula of the OpenStreetMap wiki, in tiles."""
    y = (1 - math.log(math.tan(math.radians(lat)) + 1 / math.cos(math.radians(lat))) / math.pi) / 2
    return (lon + 180) / 360 * 2**level, y * 2**level


def create_town(town_id, lon, population):
    return Place(town_id, "town", town_id, "DE", 50, lon, "Europe/Berlin", None, population)


def read_files(directory):
    return {path.relative_to(directory): path.read_bytes() for path in directory.rglob("*.*")}


@pytest.mark.parametrize("level", [2, 4])
@pytest.mark.parametrize(("lat", "lon"), [(69.625, 18.975), (-43.525, 172.625), (10.025, -84.025)])
def test_a_bright_area_is_drawn_at_its_mercator_position(lat, lon, level):
    values = np.zeros((2800, 7200, 1), np.uint8)
    row, column = int((lat + 60) * 20), int((lon + 180) * 20)
    values[row - 3 : row + 4, column - 3 : column + 4] = 120

    [(key, shades)] = render_shade_tiles(Grid(values, -60), level)

    x, y = compute_tile_position(lat, lon, level)
    center_row, center_column = np.argwhere(shades).mean(axis=0) + 0.5
    assert key == f"{level}_{int(x)}_{int(y)}"
    assert center_column == pytest.approx(x % 1 * TILE_SIZE_PX, abs=0.6)
    assert center_row == pytest.approx(y % 1 * TILE_SIZE_PX, abs=0.6)


def test_latitudes_outside_the_grid_are_transparent():
    tiles = dict(render_shade_tiles(Grid(np.full((140, 360, 1), 80, np.uint8), -60), 2))

    assert "2_0_3" not in tiles
    assert not tiles["2_0_0"][0].any()


def test_night_vision_tiles_have_no_white_or_blue(paths):
    build_maps(paths)

    palette = Image.open(paths.output_directory / "map/nightVision/2_1_1.png").getpalette()

    _, max_green, max_blue = np.reshape(palette, (-1, 3)).max(axis=0)
    assert max_green <= 90
    assert max_blue <= 31


def test_the_generated_module_requires_every_tile(paths):
    build_maps(paths)

    directory = paths.output_directory / "map"
    module = (directory / "glowLayers.generated.ts").read_text()
    required_paths = {directory / name for name in re.findall(r'require\("(.+)"\)', module)}
    assert required_paths == set(directory.rglob("*.png"))


def test_two_builds_write_the_same_bytes(paths, tmp_path):
    build_maps(paths)
    build_maps(replace(paths, output_directory=tmp_path / "second"))

    assert read_files(paths.output_directory) == read_files(tmp_path / "second")
    assert json.loads((tmp_path / "second/map/labels.json").read_text())[0][0] == "town-1"


def test_a_border_is_only_the_edge_that_two_countries_share(geography):
    tiles = encode_outline_tiles(build_outlines(geography), 0)

    x, y, dx, dy = map(int, re.findall(r"-?\d+", tiles["0_0_0"]["countryBorders"]))
    expected_ends = [compute_tile_position(lat, 8, 0) for lat in (49, 48)]
    assert (
        sorted([[x, y], [x + dx, y + dy]])
        == np.rint(np.multiply(expected_ends, TILE_EXTENT)).tolist()
    )


def test_tiles_without_land_are_omitted(geography):
    assert set(encode_outline_tiles(build_outlines(geography), 1)) == {"1_0_0", "1_1_0", "1_1_1"}


def test_the_smaller_of_two_close_towns_is_named_at_a_higher_zoom():
    labels = select_labels([create_town("small", 13, 1_000), create_town("large", 10, 9_000)])

    assert [(town_id, zoom) for town_id, _, _, zoom in labels] == [("large", 4), ("small", 6)]


def test_a_small_town_never_displaces_a_larger_one():
    towns = [create_town("large", 10, 900), create_town("mid", 13, 90), create_town("small", 15, 9)]

    zooms = {town_id: zoom for town_id, _, _, zoom in select_labels(towns)}

    assert zooms == {"large": 4, "mid": 6, "small": 7}
