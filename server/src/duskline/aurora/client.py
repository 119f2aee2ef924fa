"""The OVATION grid of NOAA's Space Weather Prediction Center."""

from collections.abc import Sequence
from datetime import UTC, datetime
from typing import Annotated

import httpx2
from pydantic import AwareDatetime, BaseModel, Field, OnErrorOmit

from duskline.aurora.schemas import AuroraCell
from duskline.cache.feed import GLOBAL_KEY
from duskline.upstream.client import fetch_document

MIN_PROBABILITY = 10
# The model emits spurious values around the equator and in the row at the south pole.
EQUATOR_ARTEFACT_MAX_LATITUDE = 10
POLE_ARTEFACT_LATITUDE = -90

GridPoint = tuple[
    Annotated[int, Field(ge=0, lt=360)],
    Annotated[int, Field(ge=-90, le=90)],
    Annotated[int, Field(ge=0, le=100)],
]


class OvationDocument(BaseModel):
    forecast_time: datetime = Field(alias="Forecast Time")
    # Longitude in degrees east, latitude, probability.
    coordinates: list[OnErrorOmit[GridPoint]] = Field(min_length=1)


class AuroraForecast(BaseModel):
    forecast_time: AwareDatetime
    cells: list[AuroraCell]


def parse_aurora(body: bytes) -> AuroraForecast:
    document = OvationDocument.model_validate_json(body)
    time = document.forecast_time
    return AuroraForecast(
        forecast_time=time.astimezone(UTC) if time.tzinfo else time.replace(tzinfo=UTC),
        cells=[
            AuroraCell(lon=(lon + 180) % 360 - 180, lat=lat, prob=prob)
            for lon, lat, prob in document.coordinates
            if prob >= MIN_PROBABILITY
            and abs(lat) > EQUATOR_ARTEFACT_MAX_LATITUDE
            and lat != POLE_ARTEFACT_LATITUDE
        ],
    )


async def fetch_aurora(
    http_client: httpx2.AsyncClient, url: str, _keys: Sequence[str]
) -> dict[str, AuroraForecast]:
    return {GLOBAL_KEY: await fetch_document(http_client, url, parse_aurora)}
