"""Web Mercator in world units: x runs east from 180° W and y south from 85.05° N, both 0..1."""

import numpy as np
from numpy.typing import NDArray

from duskline_pipeline.geodesy import FloatArray

MAX_LAT = 85.0511287798066


def project_points(lon_lats: NDArray[np.float64]) -> NDArray[np.float64]:
    """Convert rows of (lon, lat) to rows of (x, y)."""
    lats = np.radians(np.clip(lon_lats[:, 1], -MAX_LAT, MAX_LAT))
    return np.column_stack([lon_lats[:, 0] / 360 + 0.5, 0.5 - np.arcsinh(np.tan(lats)) / 2 / np.pi])


def convert_y_to_lat(y: FloatArray) -> FloatArray:
    return np.asarray(np.degrees(np.arctan(np.sinh(np.pi * (1 - 2 * y)))))


def format_tile_key(level: int, column: int, row: int) -> str:
    """Join with underscores, the only separator that Android resource names keep."""
    return f"{level}_{column}_{row}"
