"""A synthetic auroral oval in the format of NOAA's OVATION grid."""

import math
from collections.abc import Mapping
from datetime import timedelta
from typing import Any

from dev.scenarios import Scenario
from duskline.clock import get_current_time

# The northern oval reaches furthest south over North America.
GEOMAGNETIC_POLE_LON = 287
GEOMAGNETIC_TILT_DEGREES = 9


def build_aurora_document(scenario: Scenario, _params: Mapping[str, str]) -> dict[str, Any]:
    peak, centre_lat, width = (90, 57, 11) if scenario is Scenario.AURORA else (22, 68, 3)
    coordinates = []
    for lon in range(360):
        tilt = GEOMAGNETIC_TILT_DEGREES * math.cos(math.radians(lon - GEOMAGNETIC_POLE_LON))
        for lat in range(-90, 91):
            distance = (abs(lat + tilt) - centre_lat) / width
            coordinates.append([lon, lat, round(peak * math.exp(-(distance**2)))])
    now = get_current_time()
    return {
        "Observation Time": f"{now:%Y-%m-%dT%H:%M}:00Z",
        "Forecast Time": f"{now + timedelta(hours=1):%Y-%m-%dT%H:%M}:00Z",
        "Data Format": "[Longitude, Latitude, Aurora]",
        "coordinates": coordinates,
        "type": "MultiPoint",
    }
