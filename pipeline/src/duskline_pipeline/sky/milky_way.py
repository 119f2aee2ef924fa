"""Approximates the Milky Way's brightness contours by a sum of round Gaussian blobs."""

from typing import NamedTuple

import numpy as np
from scipy import linalg, ndimage, optimize

from duskline_pipeline.geodesy import FloatArray

BLOB_COUNT = 300
BLOB_SIGMAS_DEG = (1.5, 2.0, 2.7, 3.6)
SMOOTHING_SIGMA_DEG = 1.1
SIGMAS_PER_RADIUS = 3
MIN_INTENSITY = 0.01
MAX_LATITUDE_DEG = 35
SUBSAMPLES_PER_DEGREE = 4

# Rows are the galactic axes in J2000 equatorial coordinates.
EQUATORIAL_TO_GALACTIC = np.array(
    [
        [-0.0548755604, -0.8734370902, -0.4838350155],
        [0.4941094279, -0.4448296300, 0.7469822445],
        [-0.8676661490, -0.1980763734, 0.4559837762],
    ]
)

Ring = list[list[float]]


class Blob(NamedTuple):
    """Adds `intensity * exp(-4.5 * (distance / radius_deg) ** 2)`; the brightest contour is 1."""

    ra_deg: float
    dec_deg: float
    radius_deg: float
    intensity: float


def rasterize_contours(levels: list[list[Ring]]) -> FloatArray:
    """Return the share of `levels` that contain each 1° cell, as `[latitude, longitude]`.

    Rings are equatorial and the cells galactic, with row 0 at -MAX_LATITUDE_DEG.
    """
    image = np.mean([_rasterize_rings(rings) for rings in levels], axis=0)
    blocks = image.reshape(-1, SUBSAMPLES_PER_DEGREE, 360, SUBSAMPLES_PER_DEGREE)
    return np.asarray(blocks.mean(axis=(1, 3)))


def fit_blobs(image: FloatArray, blob_count: int = BLOB_COUNT) -> list[Blob]:
    """Fit by orthogonal matching pursuit with non-negative weights; largest blobs first."""
    # Without smoothing, the fit lines each sharp contour with visible small blobs.
    image = _blur_image(image, SMOOTHING_SIGMA_DEG)
    lons, lats = np.meshgrid(np.arange(360) + 0.5, np.arange(len(image)) + 0.5 - MAX_LATITUDE_DEG)
    directions = _convert_to_vectors(lons.ravel(), lats.ravel())
    basis = np.zeros((blob_count, image.size))
    gram = np.zeros((blob_count, blob_count))
    candidates: list[tuple[int, float]] = []
    residual = image
    for index in range(blob_count):
        cell_index, sigma_deg = _find_best_candidate(residual)
        candidates.append((cell_index, sigma_deg))
        cosines = np.clip(directions @ directions[cell_index], -1, 1)
        basis[index] = np.exp(-0.5 * (np.degrees(np.arccos(cosines)) / sigma_deg) ** 2)
        gram[index, :] = gram[:, index] = basis @ basis[index]
        active = basis[: index + 1]
        weights = _solve_weights(gram[: index + 1, : index + 1], active @ image.ravel())
        residual = image - (weights @ active).reshape(image.shape)

    blobs = []
    for (cell_index, sigma_deg), weight in zip(candidates, weights, strict=True):
        if weight >= MIN_INTENSITY:
            ra_deg, dec_deg = _convert_to_angles(directions[cell_index] @ EQUATORIAL_TO_GALACTIC)
            values = (ra_deg, dec_deg, sigma_deg * SIGMAS_PER_RADIUS, weight)
            blobs.append(Blob(*(round(float(value), 2) for value in values)))
    return sorted(blobs, key=lambda blob: (-blob.radius_deg, blob.ra_deg))


def _blur_image(image: FloatArray, sigma_deg: float) -> FloatArray:
    return np.asarray(ndimage.gaussian_filter(image, sigma_deg, mode=("constant", "wrap")))


def _find_best_candidate(residual: FloatArray) -> tuple[int, float]:
    """Return the cell index and sigma of the unit-norm Gaussian that best matches `residual`."""
    correlations = np.array(
        [sigma * _blur_image(residual, sigma).ravel() for sigma in BLOB_SIGMAS_DEG]
    )
    sigma_index, cell_index = np.unravel_index(correlations.argmax(), correlations.shape)
    return int(cell_index), BLOB_SIGMAS_DEG[sigma_index]


def _solve_weights(gram: FloatArray, projections: FloatArray) -> FloatArray:
    """Solve non-negative least squares from the normal equations."""
    # The ridge keeps the matrix positive definite when a candidate repeats.
    lower = linalg.cholesky(gram + 1e-6 * np.eye(len(gram)), lower=True)
    weights, _ = optimize.nnls(lower.T, linalg.solve_triangular(lower, projections, lower=True))
    return np.asarray(weights)


def _rasterize_rings(rings: list[Ring]) -> FloatArray:
    """Fill by the even-odd rule along meridians, which also handles rings that circle the sky."""
    column_count = 360 * SUBSAMPLES_PER_DEGREE
    row_count = 2 * MAX_LATITUDE_DEG * SUBSAMPLES_PER_DEGREE
    crossings = np.zeros((row_count, column_count), int)
    for ring in rings:
        ra_deg, dec_deg = np.array([*ring, ring[0]]).T
        vectors = _convert_to_vectors(ra_deg, dec_deg) @ EQUATORIAL_TO_GALACTIC.T
        lons, lats = _convert_to_angles(vectors)
        columns = np.rint(np.unwrap(lons, period=360) * SUBSAMPLES_PER_DEGREE).astype(int)
        rows = np.rint((lats + MAX_LATITUDE_DEG) * SUBSAMPLES_PER_DEGREE).astype(int)
        for row, start, end in zip(rows.clip(0, row_count - 1), columns, columns[1:], strict=False):
            crossings[row, np.arange(min(start, end), max(start, end)) % column_count] += 1
    return np.asarray(crossings.cumsum(axis=0) % 2, float)


def _convert_to_vectors(lons_deg: FloatArray, lats_deg: FloatArray) -> FloatArray:
    lons, lats = np.radians(lons_deg), np.radians(lats_deg)
    return np.stack([np.cos(lats) * np.cos(lons), np.cos(lats) * np.sin(lons), np.sin(lats)], -1)


def _convert_to_angles(vectors: FloatArray) -> tuple[FloatArray, FloatArray]:
    x, y, z = vectors.T
    return np.degrees(np.arctan2(y, x)) % 360, np.degrees(np.arcsin(z))
