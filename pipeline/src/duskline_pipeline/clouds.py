"""The default usual clouds: ordinary kriging of monthly estimates at anchor sites."""

from pathlib import Path

import numpy as np

from duskline_pipeline.geodesy import KM_PER_DEGREE, FloatArray, compute_distance_km
from duskline_pipeline.grid import Grid, get_cell_centers
from duskline_pipeline.manifest import Dataset, MeasuredError

MONTH_COUNT = 12
COVARIANCE_RANGE_KM = 6000
NORTH_SOUTH_SCALE = 1.5
NUGGET = 0.01
MIN_CLOUD_PCT, MAX_CLOUD_PCT = 2, 98

ESTIMATED_CLOUD_DATASET = Dataset(
    basis="climateEstimate",
    source="Model-written monthly estimates at 443 sites, interpolated by kriging",
    period="Long-term climate",
    licence="Part of Duskline",
    credit="Duskline",
    measured_error=MeasuredError(
        statistic="meanAbsolute",
        value=6.45,
        unit="percentage points",
        reference="ERA5 total cloud cover, 2014–2023",
    ),
)


def build_cloud_grid(anchors_path: Path) -> Grid:
    """Return the cloud percentage of each 1° cell, with one band per month."""
    table = np.loadtxt(
        anchors_path, delimiter=",", quotechar='"', skiprows=1, usecols=range(1, 3 + MONTH_COUNT)
    )
    lats, lons, cloud_pct = table[:, 0], table[:, 1], table[:, 2:]
    # The last row and column constrain the weights to sum to 1.
    system = np.pad(_compute_covariance(lats, lons, lats, lons), (0, 1), constant_values=1)
    system[np.diag_indices(len(lats))] += NUGGET
    system[-1, -1] = 0
    weights = np.linalg.solve(system, np.pad(cloud_pct, ((0, 1), (0, 0))))

    cell_lons = get_cell_centers(-180, 360, 1)
    rows = [
        _compute_covariance(np.full(360, lat), cell_lons, lats, lons) @ weights[:-1] + weights[-1]
        for lat in get_cell_centers(-90, 180, 1)
    ]
    return Grid(np.rint(np.clip(rows, MIN_CLOUD_PCT, MAX_CLOUD_PCT)).astype(np.uint8))


def _compute_covariance(
    lats: FloatArray, lons: FloatArray, anchor_lats: FloatArray, anchor_lons: FloatArray
) -> FloatArray:
    lats, lons = lats[:, np.newaxis], lons[:, np.newaxis]
    north_km = (lats - anchor_lats) * KM_PER_DEGREE
    distance_km = compute_distance_km(lats, lons, anchor_lats, anchor_lons)
    scaled_km = np.sqrt(distance_km**2 + (NORTH_SOUTH_SCALE**2 - 1) * north_km**2)
    return np.asarray(np.exp(-scaled_km / COVARIANCE_RANGE_KM))
