"""Sky glow from a VIIRS radiance GeoTIFF, with the model fitted to measurements."""

from dataclasses import dataclass
from pathlib import Path

import numpy as np
import rasterio
from pydantic import BaseModel, Field
from rasterio.enums import Resampling
from rasterio.errors import RasterioError
from rasterio.transform import Affine
from rasterio.vrt import WarpedVRT
from rich.progress import track
from scipy.optimize import least_squares

from duskline_pipeline.csv_rows import read_rows
from duskline_pipeline.errors import PipelineError
from duskline_pipeline.geodesy import FloatArray
from duskline_pipeline.glow.convolution import (
    NORTH,
    SOUTH,
    STRIP_DEGREES,
    Layer,
    Resolution,
    Strip,
    build_glow_grid,
    convert_ratio_to_mag,
    convolve_layers,
    list_strips,
)
from duskline_pipeline.importers.runner import get_resume_directory
from duskline_pipeline.imports import ImportName, write_import
from duskline_pipeline.manifest import Dataset, MeasuredError
from duskline_pipeline.paths import Paths

# The fit weights one kernel per radius, which sets how fast glow falls off near a source.
SOURCE_RADII_KM = (1.0, 4.0, 16.0)
MIN_MEASUREMENT_COUNT = 20
FOLD_COUNT = 5
# Annual VIIRS composites span 65° S to 75° N. Anything outside the file would count as unlit.
REQUIRED_SOUTH, REQUIRED_NORTH, REQUIRED_WIDTH_DEGREES = -55, 70, 359


class Measurement(BaseModel, allow_inf_nan=False):
    lat: float = Field(ge=SOUTH, lt=NORTH)
    lon: float = Field(ge=-180, le=180)
    mag: float = Field(ge=14, le=23)


@dataclass(frozen=True)
class RadianceReader:
    path: Path
    resume_directory: Path

    def read_intensity(self, strip: Strip) -> FloatArray:
        """Return radiance × area for each cell. Resampling is slow, so each strip is kept."""
        stat = self.path.stat()
        key = f"{stat.st_size}-{stat.st_mtime_ns}-{strip.cells_per_degree}-{strip.inner_south}"
        strip_path = self.resume_directory / f"{key}.npz"
        if not strip_path.exists():
            self.resume_directory.mkdir(parents=True, exist_ok=True)
            partial_path = strip_path.with_suffix(".partial.npz")
            np.savez_compressed(partial_path, radiance=self._resample_strip(strip))
            partial_path.replace(strip_path)
        with np.load(strip_path) as archive:
            return np.asarray(archive["radiance"] * strip.cell_areas_km2)

    def _resample_strip(self, strip: Strip) -> FloatArray:
        cell_degrees = 1 / strip.cells_per_degree
        north = strip.south + strip.row_count * cell_degrees
        try:
            with rasterio.open(self.path) as raster:
                self._require_global_coverage(raster)
                with WarpedVRT(
                    raster,
                    transform=Affine(cell_degrees, 0, -180, 0, -cell_degrees, north),
                    height=strip.shape[0],
                    width=strip.shape[1],
                    resampling=Resampling.average,
                ) as resampled:
                    radiance = resampled.read(1, masked=True, out_dtype=np.float32).filled(0)
        except RasterioError as error:
            raise PipelineError(f"{self.path} is not a readable GeoTIFF: {error}") from error
        return np.asarray(np.fmax(radiance[::-1], 0))

    def _require_global_coverage(self, raster: rasterio.DatasetReader) -> None:
        west, south, east, north = raster.bounds
        is_geographic = raster.crs is not None and raster.crs.is_geographic
        is_global = (
            south <= REQUIRED_SOUTH
            and north >= REQUIRED_NORTH
            and east - west >= REQUIRED_WIDTH_DEGREES
        )
        if not (is_geographic and is_global):
            raise PipelineError(
                f"{self.path} must be a latitude-longitude raster of all longitudes from "
                f"{REQUIRED_SOUTH}° to {REQUIRED_NORTH}°; got {raster.crs} with {raster.bounds}"
            )


def import_glow(
    radiance_path: Path, measurements_path: Path, year: int, resolution: Resolution, paths: Paths
) -> ImportName:
    lats, lons, mags = read_measurements(measurements_path).T
    reader = RadianceReader(radiance_path, get_resume_directory("glow", paths))
    features = _compute_features(reader, resolution, lats, lons)
    if not (features > 0).any():
        raise PipelineError(f"{radiance_path} has no light near any site of {measurements_path}")
    weights = _fit_weights(features, mags)

    def get_layers(strip: Strip) -> list[Layer]:
        intensity = reader.read_intensity(strip)
        return [
            Layer(weight * intensity, radius_km)
            for weight, radius_km in zip(weights, SOURCE_RADII_KM, strict=True)
        ]

    dataset = Dataset(
        basis="satelliteRadiance",
        source="VIIRS annual night-time radiance, through a fitted model",
        period=str(year),
        licence="CC BY 4.0",
        credit="Earth Observation Group, Payne Institute for Public Policy",
        measured_error=MeasuredError(
            statistic="medianAbsolute",
            value=round(_cross_validate(features, mags), 2),
            unit="mag/arcsec²",
            reference=f"{len(mags)} measurements, by {FOLD_COUNT}-fold cross-validation",
        ),
    )
    write_import("glow", dataset, build_glow_grid(get_layers, resolution), paths)
    return "glow"


def read_measurements(path: Path) -> FloatArray:
    """Return rows of latitude, longitude and zenith brightness in mag/arcsec²."""
    measurements = read_rows(path, Measurement)
    if len(measurements) < MIN_MEASUREMENT_COUNT:
        raise PipelineError(
            f"{path}: expected at least {MIN_MEASUREMENT_COUNT} rows, got {len(measurements)}"
        )
    return np.array([(item.lat, item.lon, item.mag) for item in measurements])


def _compute_features(
    reader: RadianceReader, resolution: Resolution, lats: FloatArray, lons: FloatArray
) -> FloatArray:
    """Return the unweighted brightness at each site under each kernel."""
    features = np.zeros((len(lats), len(SOURCE_RADII_KM)))
    for strip in track(list_strips(resolution), "Reading radiance"):
        intensity = reader.read_intensity(strip)
        is_inside = (lats >= strip.inner_south) & (lats < strip.inner_south + STRIP_DEGREES)
        if is_inside.any():
            cells = strip.locate_cells(lats[is_inside], lons[is_inside])
            for index, radius_km in enumerate(SOURCE_RADII_KM):
                ratio = convolve_layers(strip, [Layer(intensity, radius_km)])
                features[is_inside, index] = np.maximum(ratio[cells], 0)
    return features


def _fit_weights(features: FloatArray, mags: FloatArray) -> FloatArray:
    """Fit positive weights in magnitudes, with a loss that tolerates outlying readings."""

    def compute_residuals(log_weights: FloatArray) -> FloatArray:
        return convert_ratio_to_mag(features @ np.exp(log_weights)) - mags

    result = least_squares(
        compute_residuals,
        x0=np.zeros(features.shape[1]),
        bounds=(-30, 30),
        loss="soft_l1",
        f_scale=0.2,
    )
    return np.asarray(np.exp(result.x))


def _cross_validate(features: FloatArray, mags: FloatArray) -> float:
    folds = np.arange(len(mags)) % FOLD_COUNT
    predicted = np.empty(len(mags))
    for fold in range(FOLD_COUNT):
        weights = _fit_weights(features[folds != fold], mags[folds != fold])
        predicted[folds == fold] = convert_ratio_to_mag(features[folds == fold] @ weights)
    return float(np.median(np.abs(predicted - mags)))
