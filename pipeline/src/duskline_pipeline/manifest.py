"""`manifest.json`: the provenance of each data set, from which the app picks labels and credits."""

from pathlib import Path
from typing import Literal

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

MANIFEST_FILE_NAME = "manifest.json"

Basis = Literal[
    "publishedData",
    "modelWritten",
    "satelliteImage",
    "satelliteRadiance",
    "climateEstimate",
    "weatherRecords",
]


class ManifestModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True
    )


class MeasuredError(ManifestModel):
    statistic: Literal["medianAbsolute", "meanAbsolute"]
    value: float
    unit: str
    reference: str


class Dataset(ManifestModel):
    basis: Basis
    source: str
    period: str
    licence: str
    credit: str
    measured_error: MeasuredError | None = None


class Manifest(ManifestModel):
    catalog_sha256: str = ""
    datasets: dict[str, Dataset] = {}


def read_manifest(directory: Path) -> Manifest:
    path = directory / MANIFEST_FILE_NAME
    return Manifest.model_validate_json(path.read_bytes()) if path.exists() else Manifest()


def write_model(model: BaseModel, path: Path) -> None:
    path.write_text(model.model_dump_json(indent=2) + "\n", encoding="utf-8")
