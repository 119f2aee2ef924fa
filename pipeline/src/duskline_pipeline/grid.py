"""Latitude-longitude rasters of one byte per cell and band."""

import math
import zlib
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

from duskline_pipeline.geodesy import FloatArray


@dataclass(frozen=True)
class Grid:
    """`values[row, column, band]`. Rows run north from `south`, columns east from -180."""

    values: NDArray[np.uint8]
    south: int = -90

    @property
    def cells_per_degree(self) -> int:
        return int(self.values.shape[1]) // 360

    @property
    def north(self) -> int:
        return self.south + int(self.values.shape[0]) // self.cells_per_degree

    def sample_cell(self, lat: float, lon: float) -> NDArray[np.uint8] | None:
        """Return the bands of the cell that contains the point, or None outside the grid."""
        if not self.south <= lat <= self.north:
            return None
        row_count, column_count, _ = self.values.shape
        row = min(math.floor((lat - self.south) * self.cells_per_degree), row_count - 1)
        column = math.floor((lon + 180) * self.cells_per_degree) % column_count
        return np.asarray(self.values[row, column])

    def encode_tiles(self, tile_size: int) -> Iterator[tuple[int, bytes]]:
        """Yield the row-major index and zlib data of each tile that has a non-zero value.

        Each byte is stored as its difference, modulo 256, from the same band of the previous cell.
        """
        row_count, column_count, band_count = self.values.shape
        for index, (row, column) in enumerate(
            (row, column)
            for row in range(0, row_count, tile_size)
            for column in range(0, column_count, tile_size)
        ):
            tile = self.values[row : row + tile_size, column : column + tile_size]
            if tile.any():
                cells = tile.reshape(-1, band_count)
                deltas = np.diff(cells, axis=0, prepend=np.zeros((1, band_count), np.uint8))
                yield index, zlib.compress(deltas.tobytes(), level=9)


def get_cell_centers(start_degrees: float, cell_count: int, cells_per_degree: int) -> FloatArray:
    return start_degrees + (np.arange(cell_count) + 0.5) / cells_per_degree


def write_grid(grid: Grid, path: Path) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_suffix(".partial.npz")
    np.savez_compressed(temporary_path, values=grid.values, south=grid.south)
    temporary_path.replace(path)


def read_grid(path: Path) -> Grid:
    with np.load(path) as archive:
        return Grid(archive["values"], int(archive["south"]))
