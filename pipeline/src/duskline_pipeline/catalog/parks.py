"""Assembles the parks and dark-sky places from the tables and GeoNames."""

from pvlib.location import lookup_altitude

from duskline_pipeline.catalog.park_names import ParkIndex, remove_designation
from duskline_pipeline.catalog.place import Place
from duskline_pipeline.catalog.regions import get_region_code
from duskline_pipeline.catalog.tables import ParkRow, read_park_tables
from duskline_pipeline.catalog.validation import validate_rows
from duskline_pipeline.geography import Geography, find_time_zone
from duskline_pipeline.geonames import GeoName, load_australian_features
from duskline_pipeline.paths import Paths

US_PARK_PROMINENCE = 1_000_000
WELL_KNOWN_PARK_PROMINENCE = 200_000
PARK_PROMINENCE = 30_000
# Guadalupe Mountains keeps Mountain time, although it lies in the legal Central zone.
OBSERVED_TIME_ZONES = {"us-gumo": "America/Denver"}


def load_park_rows(paths: Paths, geography: Geography) -> tuple[list[ParkRow], list[str]]:
    """Return the valid rows, and one error message for each rejected row of the tables.

    A GeoNames park that fails validation is dropped without a rejection, since no table has it.
    """
    table_rows, format_errors = read_park_tables(paths.park_tables_directory)
    australian_rows = select_australian_parks(
        load_australian_features(paths.cache_directory), table_rows
    )
    rows, rejections = validate_rows(table_rows + australian_rows, geography)
    table_ids = {row.id for row in table_rows}
    return rows, format_errors + [str(item) for item in rejections if item.row_id in table_ids]


def select_australian_parks(features: list[GeoName], table_rows: list[ParkRow]) -> list[ParkRow]:
    """Return the national parks among `features` that no table row overrides."""
    index = ParkIndex(table_rows)
    rows = [
        ParkRow(
            country_code="AU",
            id=f"au-{feature.id}",
            name=remove_designation(feature.name),
            kind="nationalPark",
            lat=feature.lat,
            lon=feature.lon,
        )
        for feature in features
        if feature.feature_code == "PRK" and feature.name.endswith(" National Park")
    ]
    table_ids = {row.id for row in table_rows}
    return [row for row in rows if row.id not in table_ids and index.find_match(row) is None]


def convert_park_row(row: ParkRow, geography: Geography) -> Place:
    abbreviation = geography.find_state_abbreviation(row.country_code, row.lat, row.lon)
    return Place(
        id=row.id,
        kind=row.kind,
        name=row.name,
        country_code=row.country_code,
        lat=row.lat,
        lon=row.lon,
        time_zone=OBSERVED_TIME_ZONES.get(row.id) or find_time_zone(row.lat, row.lon),
        elevation_m=round(lookup_altitude(row.lat, row.lon)),
        prominence=_get_prominence(row),
        region_code=get_region_code(row.country_code, abbreviation),
        local_names=row.local_names,
        dark_sky_category=row.dark_sky_category,
        us_park_code=row.us_park_code,
    )


def _get_prominence(row: ParkRow) -> int:
    if row.us_park_code:
        return US_PARK_PROMINENCE
    is_well_known = row.local_names or row.dark_sky_category
    return WELL_KNOWN_PARK_PROMINENCE if is_well_known else PARK_PROMINENCE
