from dataclasses import dataclass
from pathlib import Path

PIPELINE_DIRECTORY = Path(__file__).resolve().parents[2]


@dataclass(frozen=True)
class Paths:
    """The directories that a build reads and writes."""

    tables_directory: Path = PIPELINE_DIRECTORY / "tables"
    imports_directory: Path = PIPELINE_DIRECTORY / "imports"
    cache_directory: Path = PIPELINE_DIRECTORY / ".cache"
    output_directory: Path = PIPELINE_DIRECTORY.parent / "assets" / "data"

    @property
    def park_tables_directory(self) -> Path:
        return self.tables_directory / "places"
