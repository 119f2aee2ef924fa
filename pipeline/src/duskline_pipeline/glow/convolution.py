"""Spreads light sources over the sky with a distance kernel, by FFT in latitude strips."""

import math
from collections.abc import Callable, Iterable
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray
from rich.progress import track
from scipy import fft

from duskline_pipeline.geodesy import KM_PER_DEGREE, FloatArray
from duskline_pipeline.grid import Grid, get_cell_centers

SOUTH, NORTH = -60, 80
STRIP_DEGREES = 5
MAX_DISTANCE_KM = 250
KERNEL_EXPONENT = -1.57
EXTINCTION_LENGTH_KM = 91
NATURAL_SKY_MAG = 22.0
MAG_PER_STEP = 0.025


@dataclass(frozen=True)
class Resolution:
    source_cells_per_degree: int = 60
    output_cells_per_degree: int = 20


@dataclass(frozen=True)
class Strip:
    """Source cells around the globe. Rows run north, columns east from -180.

    It spans `STRIP_DEGREES` from `inner_south`, plus `margin` rows on both sides whose light
    reaches the inner rows.
    """

    inner_south: int
    cells_per_degree: int

    @property
    def margin(self) -> int:
        return math.ceil(MAX_DISTANCE_KM / KM_PER_DEGREE * self.cells_per_degree)

    @property
    def south(self) -> float:
        return self.inner_south - self.margin / self.cells_per_degree

    @property
    def row_count(self) -> int:
        return STRIP_DEGREES * self.cells_per_degree + 2 * self.margin

    @property
    def shape(self) -> tuple[int, int]:
        return self.row_count, 360 * self.cells_per_degree

    @property
    def lats(self) -> FloatArray:
        return get_cell_centers(self.south, self.row_count, self.cells_per_degree)

    @property
    def lons(self) -> FloatArray:
        return get_cell_centers(-180, self.shape[1], self.cells_per_degree)

    @property
    def cell_areas_km2(self) -> FloatArray:
        """One area per row, as a column vector."""
        cell_height_km = KM_PER_DEGREE / self.cells_per_degree
        return np.asarray(cell_height_km**2 * np.cos(np.radians(self.lats)))[:, np.newaxis]

    def locate_cells(
        self, lats: FloatArray, lons: FloatArray
    ) -> tuple[NDArray[np.int_], NDArray[np.int_]]:
        """Return rows and columns; the row of a point outside the strip is out of range."""
        rows = np.floor((lats - self.south) * self.cells_per_degree).astype(int)
        return rows, np.floor((lons + 180) * self.cells_per_degree).astype(int) % self.shape[1]


@dataclass(frozen=True)
class Layer:
    """The light output of each cell of a strip, and the size of its sources."""

    intensity: FloatArray
    source_radius_km: float


def compute_kernel(distance_km: FloatArray, source_radius_km: float) -> FloatArray:
    falloff = (distance_km**2 + source_radius_km**2) ** KERNEL_EXPONENT
    extinction = np.exp(-distance_km / EXTINCTION_LENGTH_KM)
    return np.where(distance_km <= MAX_DISTANCE_KM, falloff * extinction, 0)


def convert_ratio_to_mag(ratio: FloatArray) -> FloatArray:
    """Convert artificial brightness, in units of the natural sky's, to mag/arcsec²."""
    return np.asarray(NATURAL_SKY_MAG - 2.5 * np.log10(1 + np.maximum(ratio, 0)))


def list_strips(resolution: Resolution) -> list[Strip]:
    cells_per_degree = resolution.source_cells_per_degree
    return [Strip(south, cells_per_degree) for south in range(SOUTH, NORTH, STRIP_DEGREES)]


def build_glow_grid(get_layers: Callable[[Strip], Iterable[Layer]], resolution: Resolution) -> Grid:
    """Return the sky brightness as steps of `MAG_PER_STEP` below `NATURAL_SKY_MAG`."""
    factor = resolution.source_cells_per_degree // resolution.output_cells_per_degree
    strip_mags = []
    for strip in track(list_strips(resolution), "Computing sky glow"):
        ratio = convolve_layers(strip, get_layers(strip))[strip.margin : -strip.margin]
        blocks = ratio.reshape(len(ratio) // factor, factor, -1, factor)
        strip_mags.append(convert_ratio_to_mag(blocks.mean(axis=(1, 3))))
    steps = np.rint((NATURAL_SKY_MAG - np.concatenate(strip_mags)) / MAG_PER_STEP)
    return Grid(np.minimum(steps, 255).astype(np.uint8)[:, :, np.newaxis], SOUTH)


def convolve_layers(strip: Strip, layers: Iterable[Layer]) -> FloatArray:
    """Return the brightness ratio. The convolution is circular, so only inner rows are valid."""
    shape = (fft.next_fast_len(strip.row_count, real=True), strip.shape[1])
    cell_height_km = KM_PER_DEGREE / strip.cells_per_degree
    cell_width_km = cell_height_km * math.cos(math.radians(strip.lats.mean()))
    north_km = fft.fftfreq(shape[0], 1 / shape[0]) * cell_height_km
    east_km = fft.fftfreq(shape[1], 1 / shape[1]) * cell_width_km
    near_columns = np.abs(east_km) <= MAX_DISTANCE_KM
    distance_km = np.hypot(north_km[:, np.newaxis], east_km[near_columns])

    spectrum = np.zeros((shape[0], shape[1] // 2 + 1), np.complex64)
    kernel = np.zeros(shape, np.float32)
    for layer in layers:
        if layer.intensity.any():
            kernel[:, near_columns] = compute_kernel(distance_km, layer.source_radius_km)
            spectrum += fft.rfft2(layer.intensity.astype(np.float32), shape) * fft.rfft2(kernel)
    return fft.irfft2(spectrum, shape)[: strip.row_count]
