"""Runs build steps in a staging directory, so that a failure leaves the output unchanged."""

import shutil
from collections.abc import Callable, Iterable, Iterator
from contextlib import contextmanager
from dataclasses import replace
from pathlib import Path
from tempfile import TemporaryDirectory

from duskline_pipeline.manifest import MANIFEST_FILE_NAME, Dataset, read_manifest, write_model
from duskline_pipeline.paths import Paths
from duskline_pipeline.sources import compute_sha256

CATALOG_FILE_NAME = "catalog.db"

Step = Callable[[Paths], dict[str, Dataset]]
"""Writes its files into `paths.output_directory`, a staging directory,
and returns its manifest entries.

Each top-level file or directory that it writes replaces the published one of the same name.
"""


@contextmanager
def stage_directory(target_directory: Path, cache_directory: Path) -> Iterator[Path]:
    """Yield an empty directory whose entries move to `target_directory` on success."""
    cache_directory.mkdir(parents=True, exist_ok=True)
    with TemporaryDirectory(dir=cache_directory, prefix="staging-") as staging_name:
        yield Path(staging_name)
        target_directory.mkdir(parents=True, exist_ok=True)
        for entry in sorted(Path(staging_name).iterdir()):
            target = target_directory / entry.name
            if target.is_dir():
                shutil.rmtree(target)
            shutil.move(entry, target)


def run_steps(steps: Iterable[Step], paths: Paths) -> None:
    datasets: dict[str, Dataset] = {}
    with stage_directory(paths.output_directory, paths.cache_directory) as staging_directory:
        for step in steps:
            datasets |= step(replace(paths, output_directory=staging_directory))
        manifest = read_manifest(paths.output_directory)
        manifest.datasets = dict(sorted((manifest.datasets | datasets).items()))
        if (catalog_path := staging_directory / CATALOG_FILE_NAME).exists():
            manifest.catalog_sha256 = compute_sha256(catalog_path)
        write_model(manifest, staging_directory / MANIFEST_FILE_NAME)
