import numpy as np
import pytest
import rasterio
from rasterio.transform import Affine

from duskline_pipeline.catalog.step import build_catalog
from duskline_pipeline.errors import PipelineError
from duskline_pipeline.geodesy import compute_distance_km
from duskline_pipeline.glow.convolution import Resolution, compute_kernel, convert_ratio_to_mag
from duskline_pipeline.importers.runner import run_import
from duskline_pipeline.importers.viirs import RadianceReader, import_glow
from duskline_pipeline.imports import read_imported_grid
from duskline_pipeline.manifest import read_manifest

CELLS_PER_DEGREE = 4
CITY = (47.375, 11.125)


def compute_true_mag(lat, lon):
    return float(
        convert_ratio_to_mag(3e5 * compute_kernel(compute_distance_km(*CITY, lat, lon), 16))
    )


def write_raster(path, column_count):
    """Write one lit cell on the 65° S to 75° N extent of the annual composites."""
    radiance = np.full((140 * CELLS_PER_DEGREE, column_count), -0.1, np.float32)
    radiance[int((75 - CITY[0]) * CELLS_PER_DEGREE), int((CITY[1] + 180) * CELLS_PER_DEGREE)] = 50
    transform = Affine(1 / CELLS_PER_DEGREE, 0, -180, 0, -1 / CELLS_PER_DEGREE, 75)
    profile = {"count": 1, "dtype": "float32", "crs": "EPSG:4326", "transform": transform}
    with rasterio.open(path, "w", "GTiff", column_count, len(radiance), **profile) as raster:
        raster.write(radiance, 1)


@pytest.fixture
def radiance_path(tmp_path):
    write_raster(tmp_path / "radiance.tif", 360 * CELLS_PER_DEGREE)
    return tmp_path / "radiance.tif"


@pytest.fixture
def measurements_path(tmp_path):
    sites = [(CITY[0] + row / 4, CITY[1] + column / 4) for row in range(5) for column in range(5)]
    lines = [f"{lat},{lon},{compute_true_mag(lat, lon)},note" for lat, lon in sites]
    (tmp_path / "measurements.csv").write_text("\n".join(["lat,lon,mag,comment", *lines]))
    return tmp_path / "measurements.csv"


@pytest.fixture
def run_glow_import(paths, radiance_path, measurements_path):
    def import_files(staged_paths):
        resolution = Resolution(CELLS_PER_DEGREE, CELLS_PER_DEGREE)
        return import_glow(radiance_path, measurements_path, 2025, resolution, staged_paths)

    return lambda step=build_catalog: run_import(import_files, [step], paths)


def test_fitted_model_predicts_an_unmeasured_site(paths, run_glow_import):
    run_glow_import()

    site = (CITY[0] - 0.5, CITY[1] - 0.25)
    glow_mag = 22 - 0.025 * read_imported_grid("glow", paths).sample_cell(*site)[0]
    assert glow_mag == pytest.approx(compute_true_mag(*site), abs=0.05)
    assert glow_mag < 21.8


def test_manifest_names_the_radiance_and_its_error(paths, run_glow_import):
    run_glow_import()

    dataset = read_manifest(paths.output_directory).datasets["glow"]
    assert (dataset.basis, dataset.period) == ("satelliteRadiance", "2025")
    assert dataset.measured_error.value < 0.05


def test_failed_build_changes_nothing_and_resumes_without_resampling(
    run_glow_import, read_committed_files, monkeypatch
):
    def fail_step(_):
        raise PipelineError("failed")

    expected = read_committed_files()
    with pytest.raises(PipelineError):
        run_glow_import(fail_step)
    assert read_committed_files() == expected

    monkeypatch.delattr(RadianceReader, "_resample_strip")
    run_glow_import()
    assert read_committed_files() != expected


def test_regional_raster_is_refused(run_glow_import, radiance_path):
    write_raster(radiance_path, 200 * CELLS_PER_DEGREE)

    with pytest.raises(PipelineError, match="all longitudes"):
        run_glow_import()


def test_truncated_raster_is_refused(run_glow_import, radiance_path):
    radiance_path.write_bytes(radiance_path.read_bytes()[:100_000])

    with pytest.raises(PipelineError, match="not a readable GeoTIFF"):
        run_glow_import()


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("lat,lon,mag\n48,11,21\n48,11,bright\n", "measurements.csv:3: mag"),
        ("lat,lon,sqm\n48,11,21\n", "header with the columns lat, lon, mag"),
        ("lat,lon,mag\n48,11,21\n", "at least 20 rows, got 1"),
    ],
)
def test_bad_measurements_are_refused(run_glow_import, measurements_path, text, expected_message):
    measurements_path.write_text(text)

    with pytest.raises(PipelineError, match=expected_message):
        run_glow_import()
