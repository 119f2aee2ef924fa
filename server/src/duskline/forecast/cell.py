"""Joins the feeds of one cell by timestamp into the two response formats."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from duskline.cache.feed import Snapshot
from duskline.forecast.client import MODEL_NAME_BY_COLUMN
from duskline.forecast.schemas import CompactForecast, ForecastCache, ModelForecast
from duskline.forecast.series import HourlySeries

SeriesSnapshot = Snapshot[HourlySeries]

COLUMN_BY_FIELD = {
    "cloud_pct": "cloud_cover",
    "cloud_low_pct": "cloud_cover_low",
    "cloud_mid_pct": "cloud_cover_mid",
    "cloud_high_pct": "cloud_cover_high",
    "precip_mm": "precipitation",
    "weather_code": "weather_code",
    "temperature_c": "temperature_2m",
    "dew_point_c": "dew_point_2m",
    "wind_kmh": "wind_speed_10m",
}
# Models have no timestamp of their own on the wire, so much older ones are withheld.
MAX_MODEL_LAG = timedelta(hours=12)


def get_fetched_at(snapshot: SeriesSnapshot | None) -> datetime | None:
    return snapshot.fetched_at if snapshot else None


@dataclass(frozen=True)
class Cell:
    region_id: str
    # The snapshot that defines the hours: the forecast, or smoke if only smoke was requested.
    primary: SeriesSnapshot
    forecast: SeriesSnapshot | None
    smoke: SeriesSnapshot | None

    def build_detailed(self, models: SeriesSnapshot | None) -> ForecastCache:
        columns = {
            "time": self.primary.payload.list_times(),
            "pm25": self._align_column(self.smoke, "pm2_5"),
            **{
                field: self._align_column(self.forecast, column)
                for field, column in COLUMN_BY_FIELD.items()
            },
        }
        rows = zip(*columns.values(), strict=True)
        return ForecastCache(
            region_id=self.region_id,
            fetched_at=get_fetched_at(self.forecast),
            smoke_fetched_at=get_fetched_at(self.smoke),
            hourly=[dict(zip(columns, row, strict=True)) for row in rows],
            models=self._build_models(models),
        )

    def build_compact(self) -> CompactForecast:
        return CompactForecast(
            region_id=self.region_id,
            status="ok",
            fetched_at=get_fetched_at(self.forecast),
            smoke_fetched_at=get_fetched_at(self.smoke),
            start_time=self.primary.payload.start_time,
            cloud_pct=self._align_column(self.forecast, "cloud_cover"),
            weather_code=self._align_column(self.forecast, "weather_code"),
            pm25=self._align_column(self.smoke, "pm2_5"),
        )

    def _build_models(self, models: SeriesSnapshot | None) -> list[ModelForecast] | None:
        if models is None or self.primary.fetched_at - models.fetched_at > MAX_MODEL_LAG:
            return None
        return [
            ModelForecast(name=name, cloud_pct=self._align_column(models, column))
            for column, name in MODEL_NAME_BY_COLUMN.items()
        ]

    def _align_column(self, snapshot: SeriesSnapshot | None, name: str) -> list[float | None]:
        timeline = self.primary.payload
        if snapshot is None:
            return [None] * timeline.hour_count
        return snapshot.payload.align_column(name, timeline)


def build_unavailable_cell(region_id: str) -> CompactForecast:
    return CompactForecast(
        region_id=region_id,
        status="unavailable",
        fetched_at=None,
        smoke_fetched_at=None,
        start_time=None,
        cloud_pct=[],
        weather_code=[],
        pm25=[],
    )
