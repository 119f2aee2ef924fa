"""Region ids: `r-<lat>-<lon>`, the centre of a cell on a 0.1° grid."""

import math
import re
from typing import NamedTuple

MAX_REGION_COUNT = 100
REGION_ID_PATTERN = r"r-(-?(?:0|[1-9][0-9]{0,2})\.[0-9])-(-?(?:0|[1-9][0-9]{0,2})\.[0-9])"
REGION_ID_REGEX = re.compile(REGION_ID_PATTERN)


class Coordinates(NamedTuple):
    lat: float
    lon: float


def format_region_id(lat: float, lon: float) -> str:
    """Round half up, like JavaScript's `Math.round`, so that the app derives the same id."""
    lat_tenths = math.floor(lat * 10 + 0.5)
    lon_tenths = (math.floor(lon * 10 + 0.5) + 1800) % 3600 - 1800
    return f"r-{lat_tenths / 10:.1f}-{lon_tenths / 10:.1f}"


def parse_region_id(region_id: str) -> Coordinates:
    """Raise `ValueError` unless `region_id` is the one canonical spelling of a cell."""
    match = REGION_ID_REGEX.fullmatch(region_id)
    if not match:
        raise ValueError("must be r-<lat>-<lon> with one decimal each, such as r-44.4--110.6")
    lat, lon = float(match[1]), float(match[2])
    if not -90 <= lat <= 90:
        raise ValueError(f"has latitude {lat}, outside [-90, 90]")
    if not -180 <= lon < 180:
        raise ValueError(f"has longitude {lon}, outside [-180, 180)")
    if "-0.0" in match.groups():
        raise ValueError("must spell zero as 0.0, not -0.0")
    return Coordinates(lat, lon)


def validate_region_id(region_id: str) -> str:
    try:
        parse_region_id(region_id)
    except ValueError as error:
        raise ValueError(f"regionId {error}") from None
    return region_id


def validate_region_id_list(text: str) -> str:
    region_ids = text.split(",")
    if len(region_ids) > MAX_REGION_COUNT:
        raise ValueError(f"regionIds has {len(region_ids)} cells; the limit is {MAX_REGION_COUNT}")
    for index, region_id in enumerate(region_ids):
        try:
            parse_region_id(region_id)
        except ValueError as error:
            raise ValueError(f"regionIds[{index}] {error}") from None
    return text
