from duskline_pipeline.catalog.place import Place
from duskline_pipeline.geonames import GeoName

TOWN_COUNT = 31_600
CAPITAL_FEATURE_CODE = "PPLC"
# City districts, and historical, abandoned or destroyed settlements.
EXCLUDED_FEATURE_CODES = {"PPLX", "PPLH", "PPLQ", "PPLW"}


def select_towns(
    settlements: list[GeoName], translations: dict[str, dict[str, str]], count: int = TOWN_COUNT
) -> list[Place]:
    """Return `count` towns: every capital, then the most populous."""
    candidates = sorted(
        (town for town in settlements if town.feature_code not in EXCLUDED_FEATURE_CODES),
        key=lambda town: (town.feature_code != CAPITAL_FEATURE_CODE, -town.population, town.id),
    )
    return [
        Place(
            id=f"town-{town.id}",
            kind="town",
            name=town.name,
            country_code=town.country_code,
            lat=town.lat,
            lon=town.lon,
            time_zone=town.time_zone,
            elevation_m=town.elevation_m,
            prominence=town.population,
            region_code=f"{town.country_code}.{town.admin1_code}",
            local_names=translations.get(str(town.id), {}),
        )
        for town in candidates[:count]
    ]
