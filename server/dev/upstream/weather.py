"""Synthetic weather in Open-Meteo's format, determined by position and time alone."""

import math
import zlib
from collections.abc import Mapping, Sequence
from typing import Any

from dev.scenarios import Scenario
from duskline.clock import get_current_time

SECONDS_PER_HOUR = 3_600
FIXED_CLOUD_PCT = {
    Scenario.CLEAR: 0,
    Scenario.SMOKE: 0,
    Scenario.AURORA: 0,
    Scenario.OVERCAST: 90,
    Scenario.STORM: 100,
}
# Hours after the start of today at which a model's values turn null.
HORIZON_HOURS_BY_MODEL = {"cmc_gem_seamless": 240}


def compute_cloud_pct(scenario: Scenario, lat: float, lon: float, hour: float) -> int:
    """Superpose eastward waves with periods of days and hours, drier in the subtropics."""
    if scenario in FIXED_CLOUD_PCT:
        return FIXED_CLOUD_PCT[scenario]
    wave = (
        0.55 * math.sin(hour / 19 - lon / 6 + lat / 7)
        + 0.30 * math.sin(hour / 7.3 - lon / 1.7 - lat / 1.3)
        + 0.15 * math.sin(hour / 2.1 + lon * 3 + lat * 5)
    )
    mean_pct = 42 - 28 * math.exp(-(((abs(lat) - 30) / 12) ** 2))
    return round(min(100, max(0, mean_pct + 85 * wave)))


def compute_weather_code(scenario: Scenario, cloud_pct: int, temperature_c: float) -> int:
    if scenario is Scenario.STORM:
        return 95
    if cloud_pct == 100:
        return 61 if temperature_c > 0 else 71
    return sum(cloud_pct >= threshold for threshold in (20, 50, 80))


def compute_weather(scenario: Scenario, lat: float, lon: float, hour: float) -> dict[str, float]:
    """`hour` counts from the Unix epoch."""
    cloud_pct = compute_cloud_pct(scenario, lat, lon, hour)
    season = -math.cos(2 * math.pi * (hour / 24 - 15) / 365.25)
    daily_cycle = math.cos(2 * math.pi * (hour + lon / 15 - 15) / 24)
    temperature_c = 30 - abs(lat) / 2.2 + season * lat / 4 + daily_cycle * (7 - cloud_pct / 25)
    weather_code = compute_weather_code(scenario, cloud_pct, temperature_c)
    return {
        "cloud_cover": cloud_pct,
        "cloud_cover_low": max(0, cloud_pct * 2 - 100),
        "cloud_cover_mid": cloud_pct * 6 // 10,
        "cloud_cover_high": cloud_pct * 8 // 10,
        "precipitation": {95: 6.5, 61: 0.8, 71: 0.4}.get(weather_code, 0.0),
        "weather_code": weather_code,
        "temperature_2m": round(temperature_c, 1),
        "dew_point_2m": round(temperature_c - 10 + cloud_pct / 11, 1),
        "wind_speed_10m": round(8 + cloud_pct / 6 + 5 * math.sin(hour / 5 + lat), 1),
    }


def list_hours(params: Mapping[str, str]) -> range:
    today = int(get_current_time().timestamp()) // SECONDS_PER_HOUR // 24 * 24
    past_days, forecast_days = int(params["past_days"]), int(params["forecast_days"])
    return range(today - past_days * 24, today + forecast_days * 24)


def build_columns(
    scenario: Scenario, lat: float, lon: float, params: Mapping[str, str]
) -> dict[str, Sequence[float | None]]:
    hours = list_hours(params)
    if params["hourly"] == "pm2_5":
        baseline = 140 if scenario is Scenario.SMOKE else 7
        return {"pm2_5": [round(baseline + 4 * math.sin(h / 9 + lat + lon), 1) for h in hours]}
    if "models" not in params:
        rows = [compute_weather(scenario, lat, lon, hour) for hour in hours]
        return {name: [row[name] for row in rows] for name in params["hourly"].split(",")}

    columns: dict[str, Sequence[float | None]] = {}
    today = hours[int(params["past_days"]) * 24]
    for model in params["models"].split(","):
        # Each model runs early or late by an amount that grows with lead time.
        drift = (zlib.crc32(model.encode()) % 21 - 10) / 100
        horizon = HORIZON_HOURS_BY_MODEL.get(model, math.inf)
        columns[f"cloud_cover_{model}"] = [
            compute_cloud_pct(scenario, lat, lon, hour + drift * (hour - hours[0]))
            if hour - today < horizon
            else None
            for hour in hours
        ]
    return columns


def build_open_meteo_document(scenario: Scenario, params: Mapping[str, str]) -> Any:
    times = [hour * SECONDS_PER_HOUR for hour in list_hours(params)]
    positions = zip(params["latitude"].split(","), params["longitude"].split(","), strict=True)
    locations = [
        {
            "latitude": float(lat),
            "longitude": float(lon),
            "utc_offset_seconds": 0,
            "timezone": "GMT",
            "hourly": {"time": times, **build_columns(scenario, float(lat), float(lon), params)},
        }
        for lat, lon in positions
    ]
    return locations if len(locations) > 1 else locations[0]
