import numpy as np
import pytest
from PIL import Image

from duskline_pipeline.csv_rows import read_rows
from duskline_pipeline.errors import PipelineError
from duskline_pipeline.paths import Paths
from duskline_pipeline.sky import celestial
from duskline_pipeline.sky.milky_way import (
    EQUATORIAL_TO_GALACTIC,
    MAX_LATITUDE_DEG,
    fit_blobs,
    rasterize_contours,
)
from duskline_pipeline.sky.moon import render_near_side
from duskline_pipeline.sky.tables import (
    ConstellationNameRow,
    ShowerRow,
    SightRow,
    StarNameRow,
)

TABLES_DIRECTORY = Paths().tables_directory / "sky"
NAMES = {"en": "a", "es": "b", "de": "c", "fr": "d", "ja": "e"}


def create_feature(feature_id, coordinates, **properties):
    return {"id": feature_id, "geometry": {"coordinates": coordinates}, "properties": properties}


def create_galactic_parallel(lat_deg):
    lons, lat = np.radians(np.arange(0, 360, 2)), np.radians(lat_deg)
    vectors = np.column_stack([np.cos(lons), np.sin(lons), np.full(len(lons), np.tan(lat))])
    x, y, z = (vectors @ EQUATORIAL_TO_GALACTIC).T
    return np.degrees([np.arctan2(y, x), np.arctan2(z, np.hypot(x, y))]).T.tolist()


@pytest.mark.parametrize(
    ("file_name", "row_type"),
    [
        ("constellation_names.csv", ConstellationNameRow),
        ("showers.csv", ShowerRow),
        ("sights.csv", SightRow),
        ("star_names.csv", StarNameRow),
    ],
)
def test_committed_tables_are_valid(file_name, row_type):
    assert read_rows(TABLES_DIRECTORY / file_name, row_type)


def test_invalid_row_is_reported_with_its_line(tmp_path):
    path = tmp_path / "showers.csv"
    text = (TABLES_DIRECTORY / path.name).read_text(encoding="utf-8")
    path.write_text(text.replace("lyrids,24,", "lyrids,35,"), encoding="utf-8")

    with pytest.raises(PipelineError, match=r"showers\.csv:3:.*peak_longitude_deg"):
        read_rows(path, ShowerRow)


def test_stars_are_sorted_with_positive_right_ascension():
    features = [
        create_feature(1, [-90, 10], mag=4.0, bv="1.234"),
        create_feature(2, [-0.001, -20], mag=1.0, bv=""),
    ]

    assert celestial.build_stars(features) == [(0, -20, 1.0, 0.65), (270, 10, 4.0, 1.23)]


def test_unknown_star_id_is_reported():
    with pytest.raises(PipelineError, match="id 7"):
        celestial.build_named_stars([], [StarNameRow(hip=7, **NAMES)])


def test_constellation_parts_are_merged():
    labels = [create_feature("Ser", [ra, 0], name="S", rank="3", **NAMES) for ra in (10, 20)]
    lines = [create_feature("Ser", [[[ra, 0], [ra, 5]]]) for ra in (10, 20)]

    [record] = celestial.build_constellations(labels, lines, [])

    assert record["lines"] == [[(10, 0), (10, 5)], [(20, 0), (20, 5)]]


def test_constellation_name_is_replaced_from_the_table():
    label = create_feature("Lep", [0, 0], name="Lepus", rank="3", **NAMES)
    row = ConstellationNameRow(id="Lep", language="es", name="Liebre")

    [record] = celestial.build_constellations([label], [], [row])

    assert record["names"] == NAMES | {"en": "Lepus", "es": "Liebre"}


def test_rings_around_the_sky_fill_the_band_between_them():
    image = rasterize_contours([[create_galactic_parallel(-5), create_galactic_parallel(10)]])

    expected = np.zeros_like(image)
    expected[MAX_LATITUDE_DEG - 5 : MAX_LATITUDE_DEG + 10] = 1
    np.testing.assert_array_equal(image, expected)


def test_patch_at_the_galactic_origin_becomes_a_blob_at_the_core():
    image = np.zeros((2 * MAX_LATITUDE_DEG, 360))
    image[MAX_LATITUDE_DEG - 2 : MAX_LATITUDE_DEG + 2, [-2, -1, 0, 1]] = 1

    [blob] = fit_blobs(image, blob_count=1)

    assert (blob.ra_deg, blob.dec_deg) == pytest.approx((266.4, -28.9), abs=1)


def test_moon_has_north_up_and_lunar_east_on_the_right():
    surface_map = np.full((180, 360), 100, np.uint8)
    surface_map[:90, 180:270] = 0

    disc = render_near_side(Image.fromarray(surface_map))

    greys = [disc.getpixel(point)[0] for point in [(64, 64), (192, 64), (192, 192)]]
    assert greys == [255, 0, 255]


def test_moon_is_transparent_outside_the_disc():
    disc = render_near_side(Image.new("L", (360, 180), 100))

    assert disc.size == (256, 256)
    assert [disc.getpixel(point)[1] for point in [(0, 0), (128, 128)]] == [0, 255]
