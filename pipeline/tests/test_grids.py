import json
import zlib

import numpy as np
from hypothesis import given, settings
from hypothesis.extra.numpy import arrays

from duskline_pipeline.clouds import build_cloud_grid
from duskline_pipeline.geography import build_land_grid
from duskline_pipeline.grid import Grid
from duskline_pipeline.topojson import read_features


@settings(derandomize=True, deadline=None, max_examples=25)
@given(arrays(np.uint8, (4, 6, 3)))
def test_tiles_decode_to_the_original_values(values):
    decoded = np.zeros_like(values)
    for index, data in Grid(values).encode_tiles(2):
        deltas = np.frombuffer(zlib.decompress(data), np.uint8).reshape(4, 3)
        row, column = (2 * position for position in divmod(index, 3))
        decoded[row : row + 2, column : column + 2] = deltas.cumsum(0, np.uint8).reshape(2, 2, 3)

    assert np.array_equal(decoded, values)


def test_sampling_wraps_at_the_antimeridian_and_stops_at_the_grid_edge():
    grid = Grid(np.zeros((140, 360, 1), np.uint8), south=-60)
    grid.values[-1, 0] = 7

    assert grid.sample_cell(80, 180) == [7]
    assert grid.sample_cell(80.1, 180) is None


def test_land_excludes_sea_and_lakes(geography):
    land = build_land_grid(geography)

    points = [(52, 12), (45, -30), (50.5, 10.5)]
    assert [land.sample_cell(*point)[0] for point in points] == [1, 0, 0]


def test_polygon_across_the_antimeridian_is_split(tmp_path):
    topology = {
        "transform": {"scale": [1, 1], "translate": [0, 0]},
        "arcs": [[[178, 0], [0, 1], [-356, 0], [0, -1], [356, 0]]],
        "objects": {"land": {"geometries": [{"type": "Polygon", "arcs": [[0]]}]}},
    }
    (tmp_path / "land.json").write_text(json.dumps(topology))

    [(_, area)] = read_features(tmp_path / "land.json", "land")

    assert sorted(part.bounds for part in area.geoms) == [(-180, 0, -178, 1), (178, 0, 180, 1)]


def test_clouds_match_the_anchors_and_blend_between_them(paths):
    clouds = build_cloud_grid(paths.tables_directory / "cloud_anchors.csv")

    assert clouds.sample_cell(51.5, 10.5).tolist() == [70] * 12
    assert clouds.sample_cell(-31.5, 149.5).tolist() == [30] * 12
    assert 40 < clouds.sample_cell(20, 90)[0] < 60
