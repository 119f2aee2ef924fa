"""National parks and dark-sky places from the Wikidata Query Service."""

import csv
import io
import re
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date
from importlib.resources import files

import httpx2
from rich import print as print_text
from rich.progress import track

from duskline_pipeline.catalog.park_names import ParkIndex, remove_designation
from duskline_pipeline.catalog.place import DarkSkyCategory, ParkKind
from duskline_pipeline.catalog.step import require_valid_rows
from duskline_pipeline.catalog.tables import ParkRow, write_park_tables
from duskline_pipeline.catalog.validation import validate_rows
from duskline_pipeline.geodesy import compute_distance_km
from duskline_pipeline.geography import UNASSIGNED_COUNTRY_CODE, Geography, load_geography
from duskline_pipeline.importers.download import download_response
from duskline_pipeline.importers.runner import get_resume_directory
from duskline_pipeline.imports import ImportName, write_import
from duskline_pipeline.manifest import Dataset
from duskline_pipeline.paths import Paths

URL = "https://query.wikidata.org/sparql"
QUERY_KINDS: dict[str, ParkKind] = {
    "national_parks.rq": "nationalPark",
    "dark_sky_places.rq": "darkSite",
}
CATEGORY_BY_ITEM_ID: dict[str, DarkSkyCategory] = {
    "Q52216504": "park",
    "Q72114283": "reserve",
    "Q72114299": "sanctuary",
    "Q72114249": "community",
    "Q72114320": "urban",
}
ITEM_URL = re.compile(r"https?://www\.wikidata\.org/entity/Q\d+")
POINT = re.compile(r"Point\((\S+) (\S+)\)")
SAME_POSITION_KM = 5


@dataclass
class ParkMerger:
    """Folds Wikidata rows into the current rows. A matched row keeps its id, name and kind."""

    rows: dict[str, ParkRow]
    geography: Geography

    def merge_rows(self, imported_rows: list[ParkRow]) -> None:
        index = ParkIndex(self.rows.values())
        merged_ids = set()
        for row in imported_rows:
            # An item repeats for each of its coordinates and countries; the first valid one wins.
            if row.id in merged_ids or not validate_rows([row], self.geography)[0]:
                continue
            merged_ids.add(row.id)
            if match := self._find_match(row, index):
                self.rows[match.id] = _update_row(self.rows[match.id], row)
            else:
                self.rows[row.id] = row
                index.add_row(row)

    def _find_match(self, row: ParkRow, index: ParkIndex) -> ParkRow | None:
        if row.id in self.rows:
            return self.rows[row.id]
        for name in (row.name, *row.local_names.values()):
            if match := index.find_match(row.model_copy(update={"name": name})):
                return match
        for other in self.rows.values():
            if (other.country_code, other.kind) == (row.country_code, row.kind) and (
                compute_distance_km(row.lat, row.lon, other.lat, other.lon) <= SAME_POSITION_KM
            ):
                return other
        return None


def import_parks(client: httpx2.Client, url: str, today: date, paths: Paths) -> ImportName:
    geography = load_geography(paths.cache_directory)
    current_rows = {row.id: row for row in require_valid_rows(paths, geography)}
    merger = ParkMerger(dict(current_rows), geography)
    for file_name, kind in track(QUERY_KINDS.items(), "Wikidata"):
        query = files(__package__).joinpath(file_name).read_text("utf-8")
        request = client.build_request(
            "GET", url, params={"query": query}, headers={"Accept": "text/csv"}
        )
        records = download_response(
            client, request, _parse_records, get_resume_directory("parks", paths)
        )
        merger.merge_rows(list(_convert_records(records, kind, geography)))

    rows = _revert_conflicts(merger.rows, current_rows, geography)
    write_park_tables(rows, paths.park_tables_directory)
    print_text(f"{len(rows) - len(current_rows)} places added to {len(current_rows)}")
    dataset = Dataset(
        basis="publishedData",
        source="Wikidata, with model-written rows for the US and for places that Wikidata lacks",
        period=str(today.year),
        licence="CC0 1.0",
        credit="Wikidata contributors",
    )
    write_import("parks", dataset, None, paths)
    return "parks"


def _parse_records(body: bytes) -> list[dict[str, str]]:
    """Reject an empty result, and one that a timeout cut short with a stack trace."""
    records = list(csv.DictReader(io.StringIO(body.decode(), newline="")))
    if not records:
        raise ValueError("the query returned no rows")
    for line_number, record in enumerate(records, start=2):
        if (
            None in record
            or None in record.values()
            or not ITEM_URL.fullmatch(record.get("item", ""))
        ):
            raise ValueError(f"row {line_number} of the result is malformed")
    return records


def _convert_records(
    records: list[dict[str, str]], kind: ParkKind, geography: Geography
) -> Iterator[ParkRow]:
    """Skip US items, which are unreliable, and items without a name, position or country."""
    # Sorting makes the result independent of response order, and puts certified categories first.
    for record in sorted(records, key=lambda item: (not _get_category(item), *item.values())):
        point = POINT.fullmatch(record["coordinate"])
        name = record["nameEn"] or record["nameMul"]
        if not point or not name:
            continue
        lon, lat = (round(float(degrees), 4) for degrees in point.groups())
        country_code = record["countryCode"] or geography.find_country_code(lat, lon)
        if country_code in (None, "US", UNASSIGNED_COUNTRY_CODE) or abs(lon) > 180 or abs(lat) > 90:
            continue
        yield ParkRow.model_validate(
            {
                "country_code": country_code,
                "id": f"{country_code}-{_get_item_id(record['item'])}".lower(),
                "name": remove_designation(name),
                "kind": kind,
                "dark_sky_category": _get_category(record),
                "lat": lat,
                "lon": lon,
                **{
                    f"name_{language}": remove_designation(record[f"name{language.title()}"])
                    or None
                    for language in ("es", "de", "fr", "ja")
                },
            }
        )


def _get_item_id(url: str) -> str:
    return url.rpartition("/")[2]


def _get_category(record: dict[str, str]) -> DarkSkyCategory | None:
    return CATEGORY_BY_ITEM_ID.get(_get_item_id(record.get("category", "")))


def _update_row(current: ParkRow, imported: ParkRow) -> ParkRow:
    kept_fields = {"id", "name", "kind"}
    return current.model_copy(update=imported.model_dump(exclude=kept_fields, exclude_none=True))


def _revert_conflicts(
    merged_rows: dict[str, ParkRow], current_rows: dict[str, ParkRow], geography: Geography
) -> list[ParkRow]:
    """Drop a change that makes a row duplicate another, so that no current id is lost."""
    changed_ids = {id_ for id_, row in merged_rows.items() if row != current_rows.get(id_)}
    rows = dict(merged_rows)
    while True:
        ordered_rows = sorted(rows.values(), key=lambda row: (row.id in changed_ids, row.id))
        accepted, rejections = validate_rows(ordered_rows, geography)
        rejected_ids = {rejection.row_id for rejection in rejections} & changed_ids
        if not rejected_ids:
            return accepted
        changed_ids -= rejected_ids
        rows = current_rows | {id_: merged_rows[id_] for id_ in changed_ids}
