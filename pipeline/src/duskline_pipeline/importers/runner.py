"""Runs an importer against copies of the inputs, and publishes them once the build succeeds."""

import shutil
from collections.abc import Callable, Iterable
from dataclasses import replace
from pathlib import Path

from duskline_pipeline.build import Step, run_steps, stage_directory
from duskline_pipeline.imports import ImportName
from duskline_pipeline.paths import Paths

Importer = Callable[[Paths], ImportName]
"""Writes into `paths.tables_directory` and `paths.imports_directory`, and returns its name."""


def get_resume_directory(name: ImportName, paths: Paths) -> Path:
    """Return where an unfinished import keeps the work that a second run skips."""
    return paths.cache_directory / "imports" / name


def run_import(importer: Importer, steps: Iterable[Step], paths: Paths) -> None:
    with (
        stage_directory(paths.tables_directory, paths.cache_directory) as tables_directory,
        stage_directory(paths.imports_directory, paths.cache_directory) as imports_directory,
    ):
        shutil.copytree(paths.tables_directory, tables_directory, dirs_exist_ok=True)
        if paths.imports_directory.exists():
            shutil.copytree(paths.imports_directory, imports_directory, dirs_exist_ok=True)
        staged_paths = replace(
            paths, tables_directory=tables_directory, imports_directory=imports_directory
        )
        name = importer(staged_paths)
        run_steps(steps, staged_paths)
    shutil.rmtree(get_resume_directory(name, paths))
