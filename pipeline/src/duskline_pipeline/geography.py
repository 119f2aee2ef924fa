"""Country, state and lake outlines from Natural Earth, and time zones."""

from collections import defaultdict
from dataclasses import dataclass
from functools import cache
from importlib.resources import files
from pathlib import Path

import numpy as np
import pycountry
import shapely
from rasterio.features import rasterize
from rasterio.transform import Affine
from shapely.geometry.base import BaseGeometry
from timezonefinder import TimezoneFinder

from duskline_pipeline import packages
from duskline_pipeline.grid import Grid
from duskline_pipeline.sources import fetch_source
from duskline_pipeline.topojson import read_features

LAND_CELLS_PER_DEGREE = 20
UNASSIGNED_COUNTRY_CODE = "ZZ"

# Natural Earth features without an ISO 3166 number.
COUNTRY_CODE_BY_FEATURE_NAME = {
    "Akrotiri": "CY",
    "Baikonur": "KZ",
    "Coral Sea Is.": "AU",
    "Cyprus U.N. Buffer Zone": "CY",
    "Dhekelia": "CY",
    "Indian Ocean Ter.": "AU",
    "Kosovo": "XK",
    "N. Cyprus": "CY",
    "Somaliland": "SO",
    "USNB Guantanamo Bay": "CU",
}


@dataclass(frozen=True)
class Geography:
    countries: dict[str, BaseGeometry]
    """Outlines by ISO 3166-1 alpha-2 code. They include lakes."""
    states: dict[tuple[str, str], BaseGeometry]
    """Outlines by country code and postal abbreviation."""
    lakes: list[BaseGeometry]

    def find_country_code(self, lat: float, lon: float) -> str | None:
        return next(
            (code for code, area in self.countries.items() if shapely.contains_xy(area, lon, lat)),
            None,
        )

    def find_state_abbreviation(self, country_code: str, lat: float, lon: float) -> str | None:
        for (state_country_code, abbreviation), area in self.states.items():
            if state_country_code == country_code and shapely.contains_xy(area, lon, lat):
                return abbreviation
        return None


def load_geography(cache_directory: Path) -> Geography:
    countries_directory = fetch_source(packages.NATURAL_EARTH_COUNTRIES, cache_directory)
    details_directory = fetch_source(packages.NATURAL_EARTH_LAKES_AND_STATES, cache_directory)
    details_path = details_directory / "package/dist/world_50m.json"

    areas_by_code = defaultdict(list)
    for feature, area in read_features(
        countries_directory / "package/countries-10m.json", "countries"
    ):
        country = pycountry.countries.get(numeric=feature["id"] or "")
        fallback_code = COUNTRY_CODE_BY_FEATURE_NAME.get(feature["name"], UNASSIGNED_COUNTRY_CODE)
        if not area.is_empty:
            areas_by_code[country.alpha_2 if country else fallback_code].append(area)
    countries = {code: shapely.union_all(areas) for code, areas in areas_by_code.items()}
    states = {
        (pycountry.countries.lookup(feature["gu"]).alpha_2, feature["id"]): area
        for feature, area in read_features(details_path, "subunits")
    }
    shapely.prepare([*countries.values(), *states.values()])
    lakes = [area for _, area in read_features(details_path, "lakes") if not area.is_empty]
    return Geography(countries, states, lakes)


def build_land_grid(geography: Geography) -> Grid:
    """Return 1 for each cell whose centre is on land, and 0 at sea and on large lakes."""
    cell_degrees = 1 / LAND_CELLS_PER_DEGREE
    values = rasterize(
        [(area, 1) for area in geography.countries.values()]
        + [(lake, 0) for lake in geography.lakes],
        out_shape=(180 * LAND_CELLS_PER_DEGREE, 360 * LAND_CELLS_PER_DEGREE),
        transform=Affine(cell_degrees, 0, -180, 0, cell_degrees, -90),
        dtype=np.uint8,
    )
    return Grid(values[:, :, np.newaxis])


def find_time_zone(lat: float, lon: float) -> str:
    """Return the IANA zone; beyond territorial waters it is a nautical `Etc/GMT` zone."""
    return _get_time_zone_finder().timezone_at(lat=lat, lng=lon) or "Etc/GMT"


def get_zone_country_code(time_zone: str) -> str | None:
    """Return None for a nautical zone."""
    return _read_zone_country_codes().get(time_zone)


@cache
def _get_time_zone_finder() -> TimezoneFinder:
    return TimezoneFinder()


@cache
def _read_zone_country_codes() -> dict[str, str]:
    lines = files("tzdata.zoneinfo").joinpath("zone.tab").read_text("utf-8").splitlines()
    rows = [line.split("\t") for line in lines if not line.startswith("#")]
    return {row[2]: row[0] for row in rows}
