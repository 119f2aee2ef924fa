from typing import Literal

from pydantic import AwareDatetime, Field

from duskline.schemas import Schema

FeedSelection = Literal["forecast", "smoke", "forecast,smoke", "smoke,forecast"]


class ForecastHour(Schema):
    """One hourly sample. Null means unknown, never zero."""

    time: AwareDatetime
    cloud_pct: int | None
    cloud_low_pct: int | None
    cloud_mid_pct: int | None
    cloud_high_pct: int | None
    precip_mm: float | None = Field(description="Total over the hour before `time`.")
    weather_code: int | None = Field(description="WMO weather code.")
    temperature_c: float | None
    dew_point_c: float | None
    wind_kmh: float | None
    pm25: float | None = Field(description="PM2.5 in µg/m³.")


class ModelForecast(Schema):
    name: str
    cloud_pct: list[int | None] = Field(description="Aligned with `hourly` by index.")


class ForecastCache(Schema):
    region_id: str
    fetched_at: AwareDatetime | None = Field(description="Null if clouds were not requested.")
    smoke_fetched_at: AwareDatetime | None = Field(
        description="Null if smoke was not requested or is unavailable."
    )
    hourly: list[ForecastHour] = Field(description="Contiguous, one row per hour.")
    models: list[ModelForecast] | None = Field(description="Three models at US parks, else null.")


class CompactForecast(Schema):
    """Hourly columns of equal length that begin at `startTime`; empty when unavailable."""

    region_id: str
    status: Literal["ok", "unavailable"]
    fetched_at: AwareDatetime | None
    smoke_fetched_at: AwareDatetime | None
    start_time: AwareDatetime | None
    cloud_pct: list[int | None]
    weather_code: list[int | None]
    pm25: list[float | None]


class ForecastBatch(Schema):
    cells: list[CompactForecast]
