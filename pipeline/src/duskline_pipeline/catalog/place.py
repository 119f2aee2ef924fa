from dataclasses import dataclass, field
from typing import Literal

ParkKind = Literal["nationalPark", "protectedArea", "darkSite"]
DarkSkyCategory = Literal[
    "park", "reserve", "sanctuary", "community", "urban", "preserve", "starlight"
]


@dataclass(frozen=True)
class Place:
    id: str
    kind: ParkKind | Literal["town"]
    name: str
    country_code: str
    lat: float
    lon: float
    time_zone: str
    elevation_m: int | None
    prominence: int
    """Orders search results: a town's population, or a park's equivalent."""
    region_code: str | None = None
    local_names: dict[str, str] = field(default_factory=dict)
    dark_sky_category: DarkSkyCategory | None = None
    us_park_code: str | None = None
