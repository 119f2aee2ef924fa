"""Imported data sets. Each is a directory under `imports/` that replaces a default source."""

from pathlib import Path
from typing import Literal

from duskline_pipeline.grid import Grid, read_grid
from duskline_pipeline.manifest import Dataset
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


def get_park_tables_directory(paths: Paths) -> Path:
    imported_directory = paths.imports_directory / "parks"
    return imported_directory if imported_directory.exists() else paths.tables_directory / "places"
