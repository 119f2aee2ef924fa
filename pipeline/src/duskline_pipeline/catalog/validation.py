"""Rejects park rows that are duplicates, outside their country or far out at sea."""

import math
import re
from collections.abc import Iterable
from dataclasses import dataclass

import shapely
from shapely.geometry.base import BaseGeometry
from shapely.ops import nearest_points

from duskline_pipeline.catalog.park_names import ParkIndex
from duskline_pipeline.catalog.tables import ParkRow
from duskline_pipeline.geodesy import KM_PER_DEGREE, compute_distance_km
from duskline_pipeline.geography import Geography, find_time_zone, get_zone_country_code

OUTLINE_TOLERANCE_KM = 5
MAX_OFFSHORE_KM = 60
MARINE_NAME = re.compile(r"\b(marine|marin|marino|marinho)\b", re.IGNORECASE)
# Territories whose national parks are listed under the United States.
US_TERRITORY_CODES = {"AS", "VI"}


@dataclass(frozen=True)
class Rejection:
    row_id: str
    cause: str

    def __str__(self) -> str:
        return f"{self.row_id}: {self.cause}"


class RejectedRowError(Exception):
    pass


def validate_rows(
    rows: Iterable[ParkRow], geography: Geography
) -> tuple[list[ParkRow], list[Rejection]]:
    """Return the accepted rows, with marine parks moved ashore, and the rejections."""
    accepted: dict[str, ParkRow] = {}
    rejections = []
    index = ParkIndex()
    ids_by_position: dict[tuple[float, float], str] = {}
    for row in rows:
        try:
            if row.id in accepted:
                raise RejectedRowError("duplicate id")
            if match := index.find_match(row):
                raise RejectedRowError(f"duplicate of {match.id}")
            if other_id := ids_by_position.get((row.lat, row.lon)):
                raise RejectedRowError(f"same position as {other_id}")
            accepted[row.id] = _locate_row(row, geography)
        except RejectedRowError as error:
            rejections.append(Rejection(row.id, str(error)))
            continue
        index.add_row(row)
        ids_by_position[row.lat, row.lon] = row.id
    return list(accepted.values()), rejections


def _locate_row(row: ParkRow, geography: Geography) -> ParkRow:
    """Outlines omit islets and fold some territories into their state; time zones do neither."""
    country_codes = {row.country_code} | (US_TERRITORY_CODES if row.us_park_code else set())
    outline = geography.countries.get(row.country_code)
    if outline is not None and shapely.contains_xy(outline, row.lon, row.lat):
        return row

    zone_code = get_zone_country_code(find_time_zone(row.lat, row.lon))
    land_lat, land_lon, distance_km = _find_nearest_land(row, outline)
    containing_code = geography.find_country_code(row.lat, row.lon)
    is_marine = containing_code is None and (zone_code is None or MARINE_NAME.search(row.name))
    if is_marine and distance_km <= MAX_OFFSHORE_KM:
        return row.model_copy(update={"lat": round(land_lat, 4), "lon": round(land_lon, 4)})
    if distance_km <= OUTLINE_TOLERANCE_KM or zone_code in country_codes:
        return row

    position = f"{row.lat}, {row.lon}"
    if other_code := containing_code or zone_code:
        raise RejectedRowError(f"{position} is in {other_code}, not {row.country_code}")
    raise RejectedRowError(f"{position} is at sea, over {MAX_OFFSHORE_KM} km from the coast")


def _find_nearest_land(row: ParkRow, outline: BaseGeometry | None) -> tuple[float, float, float]:
    """Return latitude, longitude and distance in km; the distance is infinite out of reach."""
    if outline is not None:
        point = shapely.Point(row.lon, row.lat)
        reach_degrees = MAX_OFFSHORE_KM / KM_PER_DEGREE / math.cos(math.radians(row.lat))
        nearby_land = shapely.clip_by_rect(outline, *point.buffer(reach_degrees).bounds)
        if not nearby_land.is_empty:
            land = nearest_points(nearby_land, point)[0]
            return land.y, land.x, float(compute_distance_km(row.lat, row.lon, land.y, land.x))
    return row.lat, row.lon, math.inf
