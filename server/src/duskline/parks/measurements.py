"""The NPS night-sky monitoring map, one GeoJSON file for all parks."""

from collections.abc import Sequence

import httpx2
from pydantic import BaseModel, Field, OnErrorOmit, RootModel

from duskline.cache.feed import GLOBAL_KEY
from duskline.parks.schemas import SkyMeasurement
from duskline.upstream.client import fetch_document
from duskline.upstream.fields import Lenient, Text, UsDate

PARK_CODE_LENGTH = 4

MeasurementsByParkCode = RootModel[dict[str, list[SkyMeasurement]]]


class MeasurementRecord(BaseModel):
    """`OBSERVERS` holds staff names and is deliberately not read. A missing value is `" "`."""

    # The park code followed by a date, such as LAVO070716.
    night_id: Text = Field(alias="DNIGHT")
    site_name: Text = Field(alias="SITE_NAME")
    date: UsDate = Field(alias="MID_DATE_LMT")
    zenith_mag: float = Field(alias="ZENITH_LUM_MSA", ge=14, le=24)
    bortle: Lenient[int] = Field(None, alias="BORTLE")


class Feature(BaseModel):
    properties: MeasurementRecord


class FeatureCollection(BaseModel):
    features: list[OnErrorOmit[Feature]] = Field(min_length=1)


def parse_measurements(body: bytes) -> MeasurementsByParkCode:
    features = FeatureCollection.model_validate_json(body).features
    measurements: dict[str, list[SkyMeasurement]] = {}
    for record in (feature.properties for feature in features):
        measurements.setdefault(record.night_id[:PARK_CODE_LENGTH].lower(), []).append(
            SkyMeasurement(
                site_name=record.site_name,
                date=record.date,
                zenith_mag=record.zenith_mag,
                bortle=record.bortle if record.bortle in range(1, 10) else None,
            )
        )
    return MeasurementsByParkCode(measurements)


async def fetch_measurements(
    http_client: httpx2.AsyncClient, url: str, _keys: Sequence[str]
) -> dict[str, MeasurementsByParkCode]:
    return {GLOBAL_KEY: await fetch_document(http_client, url, parse_measurements)}
