"""The Open-Meteo forecast and air-quality APIs."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta, timezone
from functools import partial
from itertools import pairwise
from typing import Any, NamedTuple

import httpx2
from pydantic import BaseModel, ConfigDict, Field, SecretStr
from pydantic_core import from_json

from duskline.forecast.regions import parse_region_id
from duskline.forecast.series import HOUR, HourlySeries
from duskline.upstream.client import fetch_document


class ValueRange(NamedTuple):
    minimum: float
    maximum: float
    # None rounds to an integer.
    decimal_count: int | None


PERCENT = ValueRange(0, 100, None)
CELSIUS = ValueRange(-120, 70, 1)

FORECAST_COLUMNS = {
    "cloud_cover": PERCENT,
    "cloud_cover_low": PERCENT,
    "cloud_cover_mid": PERCENT,
    "cloud_cover_high": PERCENT,
    "precipitation": ValueRange(0, 500, 2),
    "weather_code": ValueRange(0, 99, None),
    "temperature_2m": CELSIUS,
    "dew_point_2m": CELSIUS,
    "wind_speed_10m": ValueRange(0, 500, 1),
}
# ICON is left out because it ends before the last night that the cloud blend uses.
MODEL_NAME_BY_ID = {"ncep_gfs_seamless": "GFS", "ecmwf_ifs": "ECMWF", "cmc_gem_seamless": "GEM"}
MODEL_NAME_BY_COLUMN = {f"cloud_cover_{id_}": name for id_, name in MODEL_NAME_BY_ID.items()}


@dataclass(frozen=True)
class SeriesQuery:
    """A request that costs one call per location: at most 10 values per hour and 14 days."""

    params: Mapping[str, str | int]
    columns: Mapping[str, ValueRange]
    # A location is unusable unless one of these columns has a value.
    essential_columns: Sequence[str]


FORECAST_QUERY = SeriesQuery(
    {"hourly": ",".join(FORECAST_COLUMNS), "forecast_days": 11}, FORECAST_COLUMNS, ["cloud_cover"]
)
MODELS_QUERY = SeriesQuery(
    {"hourly": "cloud_cover", "models": ",".join(MODEL_NAME_BY_ID), "forecast_days": 11},
    dict.fromkeys(MODEL_NAME_BY_COLUMN, PERCENT),
    list(MODEL_NAME_BY_COLUMN),
)
SMOKE_QUERY = SeriesQuery(
    {"hourly": "pm2_5", "forecast_days": 5}, {"pm2_5": ValueRange(0, 100_000, 1)}, ["pm2_5"]
)


class Hourly(BaseModel):
    model_config = ConfigDict(extra="allow")

    time: list[datetime] = Field(min_length=1)


class Location(BaseModel):
    utc_offset_seconds: int = Field(default=0, gt=-86_400, lt=86_400)
    hourly: Hourly


def parse_column(values: Any, value_range: ValueRange, hour_count: int) -> list[float | None]:
    """Replace an absent column, and each value that is not a plausible number, with None."""
    if values is None:
        return [None] * hour_count
    if not isinstance(values, list) or len(values) != hour_count:
        raise ValueError(f"a column does not have {hour_count} values")
    minimum, maximum, decimal_count = value_range
    return [
        round(value, decimal_count)
        if type(value) in (int, float) and minimum <= value <= maximum
        else None
        for value in values
    ]


def parse_location(query: SeriesQuery, item: object) -> HourlySeries:
    location = Location.model_validate(item)
    times = location.hourly.time
    if any(later - earlier != HOUR for earlier, later in pairwise(times)):
        raise ValueError("hourly.time is not contiguous")
    start_time = times[0]
    if start_time.tzinfo is None:
        offset = timedelta(seconds=location.utc_offset_seconds)
        start_time = start_time.replace(tzinfo=timezone(offset))
    columns = {
        name: parse_column(getattr(location.hourly, name, None), value_range, len(times))
        for name, value_range in query.columns.items()
    }
    return HourlySeries(
        start_time=start_time.astimezone(UTC), hour_count=len(times), columns=columns
    )


def parse_locations(
    query: SeriesQuery, region_ids: Sequence[str], body: bytes
) -> dict[str, HourlySeries]:
    """Match locations to `region_ids` by index, since their coordinates are the model's own."""
    document = from_json(body)
    items = document if isinstance(document, list) else [document]
    series_by_region_id = {}
    for region_id, item in zip(region_ids, items, strict=True):
        try:
            series_by_region_id[region_id] = parse_location(query, item)
        except (ValueError, TypeError):
            continue
    if not series_by_region_id:
        raise ValueError(f"none of the {len(items)} locations is valid")
    return {
        region_id: series
        for region_id, series in series_by_region_id.items()
        if any(
            value is not None for name in query.essential_columns for value in series.columns[name]
        )
    }


async def fetch_series(
    http_client: httpx2.AsyncClient,
    url: str,
    api_key: SecretStr | None,
    query: SeriesQuery,
    region_ids: Sequence[str],
) -> dict[str, HourlySeries]:
    cells = [parse_region_id(region_id) for region_id in region_ids]
    params: dict[str, str | int] = {
        "latitude": ",".join(str(cell.lat) for cell in cells),
        "longitude": ",".join(str(cell.lon) for cell in cells),
        "timezone": "GMT",
        "timeformat": "unixtime",
        # Keeps a night in progress complete after 00:00 UTC.
        "past_days": 1,
        **query.params,
    }
    parse = partial(parse_locations, query, region_ids)
    return await fetch_document(http_client, url, parse, params, api_key)
