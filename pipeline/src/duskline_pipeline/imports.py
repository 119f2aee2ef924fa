"""Imported data sets. Each is a directory under `imports/` that replaces a default source."""

from typing import Literal

from duskline_pipeline.grid import Grid, read_grid, write_grid
from duskline_pipeline.manifest import Dataset, write_model
from duskline_pipeline.paths import Paths

ImportName = Literal["parks", "clouds", "glow"]

DATASET_FILE_NAME = "dataset.json"
GRID_FILE_NAME = "grid.npz"


def read_imported_dataset(name: ImportName, paths: Paths) -> Dataset | None:
    path = paths.imports_directory / name / DATASET_FILE_NAME
    return Dataset.model_validate_json(path.read_bytes()) if path.exists() else None


def read_imported_grid(name: ImportName, paths: Paths) -> Grid | None:
    path = paths.imports_directory / name / GRID_FILE_NAME
    return read_grid(path) if path.exists() else None


def write_import(name: ImportName, dataset: Dataset, grid: Grid | None, paths: Paths) -> None:
    directory = paths.imports_directory / name
    directory.mkdir(parents=True, exist_ok=True)
    write_model(dataset, directory / DATASET_FILE_NAME)
    if grid:
        write_grid(grid, directory / GRID_FILE_NAME)
