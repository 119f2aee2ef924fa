"""Writes the catalog's SQLite file. Equal contents give equal bytes."""

import json
import sqlite3
from collections import Counter
from collections.abc import Iterable, Sequence
from contextlib import closing
from dataclasses import dataclass
from importlib.resources import files
from pathlib import Path

from babel import Locale

from duskline_pipeline.catalog.place import Place
from duskline_pipeline.catalog.regions import list_abbreviations
from duskline_pipeline.catalog.search_terms import build_search_terms
from duskline_pipeline.geonames import LANGUAGES
from duskline_pipeline.grid import Grid

COORDINATE_SCALE = 10_000
TILE_DEGREES = {"glow": 5, "land": 5, "cloud": 30}
QUALIFIER_ALIASES = {
    "GB": ["UK", "Great Britain"],
    "US": ["USA"],
    "nationalPark": ["National Park", "NP", "Parque Nacional de del", "Parc de du des", "国立公園"],
    "darkSite": ["International Dark Sky Park Reserve Sanctuary", "Sternenpark"],
}


@dataclass(frozen=True)
class CatalogContents:
    places: list[Place]
    region_names: dict[str, str]
    glow: Grid
    land: Grid
    cloud: Grid


def write_catalog(contents: CatalogContents, path: Path) -> None:
    places = sorted(contents.places, key=lambda place: (-place.prominence, place.id))
    used_codes = {place.region_code for place in places}
    region_names = {
        code: name for code, name in contents.region_names.items() if code in used_codes
    }
    country_names = {
        code: {language: Locale(language).territories[code] for language in LANGUAGES}
        for code in {place.country_code for place in places}
    }
    with closing(sqlite3.connect(path)) as connection:
        connection.executescript(files(__package__).joinpath("schema.sql").read_text("utf-8"))
        _insert_countries(connection, country_names, places)
        _insert_rows(connection, "regions", sorted(region_names.items()))
        _insert_places(connection, places, contents)
        _insert_name_terms(connection, places)
        _insert_qualifier_terms(connection, country_names, region_names)
        _insert_grid(connection, "glow", contents.glow)
        _insert_grid(connection, "land", contents.land)
        _insert_grid(connection, "cloud", contents.cloud)
        connection.commit()
        connection.execute("VACUUM")


def _insert_rows(
    connection: sqlite3.Connection, table: str, rows: Iterable[Sequence[object]]
) -> None:
    for row in rows:
        connection.execute(f"INSERT INTO {table} VALUES ({', '.join('?' * len(row))})", row)


def _encode_names(names: dict[str, str]) -> str | None:
    return json.dumps(names, ensure_ascii=False, separators=(",", ":")) if names else None


def _insert_countries(
    connection: sqlite3.Connection, country_names: dict[str, dict[str, str]], places: list[Place]
) -> None:
    park_counts = Counter(place.country_code for place in places if place.kind != "town")
    rows = [
        (code, _encode_names(names), park_counts[code]) for code, names in country_names.items()
    ]
    _insert_rows(connection, "countries", sorted(rows))


def _insert_places(
    connection: sqlite3.Connection, places: list[Place], contents: CatalogContents
) -> None:
    time_zones = sorted({place.time_zone for place in places})
    time_zone_ids = {name: index for index, name in enumerate(time_zones)}
    _insert_rows(connection, "time_zones", enumerate(time_zones))
    for rank, place in enumerate(places, start=1):
        lat_e4, lon_e4 = round(place.lat * COORDINATE_SCALE), round(place.lon * COORDINATE_SCALE)
        position = (lat_e4 / COORDINATE_SCALE, lon_e4 / COORDINATE_SCALE)
        glow, cloud = contents.glow.sample_cell(*position), contents.cloud.sample_cell(*position)
        # GeoNames' English translations are older than its names, so they only serve search.
        local_names = {
            language: name
            for language, name in place.local_names.items()
            if name != place.name and language != "en"
        }
        row = (
            rank,
            place.id,
            place.kind,
            place.name,
            _encode_names(local_names),
            place.country_code,
            place.region_code if place.region_code in contents.region_names else None,
            lat_e4,
            lon_e4,
            time_zone_ids[place.time_zone],
            None if glow is None else int(glow[0]),
            None if cloud is None else cloud.tobytes(),
            place.elevation_m,
            place.dark_sky_category,
            place.us_park_code,
        )
        _insert_rows(connection, "places", [row])


def _insert_name_terms(connection: sqlite3.Connection, places: list[Place]) -> None:
    rows = [
        (term, rank, is_whole_name)
        for rank, place in enumerate(places, start=1)
        for term, is_whole_name in build_search_terms(
            [place.name, *place.local_names.values()]
        ).items()
    ]
    _insert_rows(connection, "name_terms", sorted(rows))


def _insert_qualifier_terms(
    connection: sqlite3.Connection,
    country_names: dict[str, dict[str, str]],
    region_names: dict[str, str],
) -> None:
    names_by_code = [
        *((code, [code, *names.values()]) for code, names in country_names.items()),
        *((code, [name, *list_abbreviations(code)]) for code, name in region_names.items()),
        *QUALIFIER_ALIASES.items(),
    ]
    rows = {(term, code) for code, names in names_by_code for term in build_search_terms(names)}
    _insert_rows(connection, "qualifier_terms", sorted(rows))


def _insert_grid(connection: sqlite3.Connection, name: str, grid: Grid) -> None:
    tile_size = TILE_DEGREES[name] * grid.cells_per_degree
    layout = (name, grid.south, grid.north, grid.cells_per_degree, tile_size, grid.values.shape[2])
    _insert_rows(connection, "grids", [layout])
    _insert_rows(connection, "tiles", ((name, *tile) for tile in grid.encode_tiles(tile_size)))
