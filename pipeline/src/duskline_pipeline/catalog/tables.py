"""The park tables: one CSV file per country, named by its ISO 3166-1 alpha-2 code."""

import csv
import re
from collections.abc import Iterable
from pathlib import Path

from pydantic import BaseModel, ConfigDict, Field

from duskline_pipeline.catalog.place import DarkSkyCategory, ParkKind
from duskline_pipeline.csv_rows import parse_rows

TABLE_FILE_NAME = re.compile(r"[A-Z]{2}\.csv")


class ParkRow(BaseModel):
    model_config = ConfigDict(
        frozen=True, extra="forbid", str_strip_whitespace=True, allow_inf_nan=False
    )

    country_code: str = Field(pattern=r"^[A-Z]{2}$")
    id: str = Field(pattern=r"^[a-z]{2}(-[a-z0-9]+)+$")
    name: str = Field(min_length=1)
    kind: ParkKind
    dark_sky_category: DarkSkyCategory | None = None
    lat: float = Field(ge=-90, le=90)
    lon: float = Field(ge=-180, le=180)
    name_es: str | None = None
    name_de: str | None = None
    name_fr: str | None = None
    name_ja: str | None = None
    us_park_code: str | None = Field(None, pattern=r"^[a-z]{4}$")

    @property
    def local_names(self) -> dict[str, str]:
        names = {"es": self.name_es, "de": self.name_de, "fr": self.name_fr, "ja": self.name_ja}
        return {language: name for language, name in names.items() if name}


def read_park_tables(directory: Path) -> tuple[list[ParkRow], list[str]]:
    """Return the well-formed rows and the error messages."""
    rows, errors = [], []
    # The pattern includes names such as DE.CSV, so that no table is skipped silently.
    for path in sorted(directory.glob("*.[cC][sS][vV]")):
        if not TABLE_FILE_NAME.fullmatch(path.name):
            errors.append(f"{path.name}: a table's name must be its country code, such as DE.csv")
            continue
        table_rows, table_errors = parse_rows(path, ParkRow, {"country_code": path.stem})
        rows += table_rows
        errors += table_errors
    return rows, errors


def write_park_tables(rows: Iterable[ParkRow], directory: Path) -> None:
    columns = [column for column in ParkRow.model_fields if column != "country_code"]
    rows_by_country: dict[str, list[ParkRow]] = {}
    for row in sorted(rows, key=lambda row: row.id):
        rows_by_country.setdefault(row.country_code, []).append(row)
    directory.mkdir(parents=True, exist_ok=True)
    for country_code, country_rows in rows_by_country.items():
        with (directory / f"{country_code}.csv").open("w", encoding="utf-8", newline="") as file:
            writer = csv.DictWriter(file, columns, extrasaction="ignore", lineterminator="\n")
            writer.writeheader()
            writer.writerows(row.model_dump() for row in country_rows)
