"""Usual clouds from NASA POWER's regional climatology API."""

from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from functools import partial
from pathlib import Path

import httpx2
import numpy as np
from pydantic import BaseModel, Field
from rich.progress import track
from scipy.spatial import KDTree

from duskline_pipeline.errors import PipelineError
from duskline_pipeline.geodesy import FloatArray
from duskline_pipeline.grid import Grid, get_cell_centers
from duskline_pipeline.importers.download import download_response
from duskline_pipeline.importers.runner import get_resume_directory
from duskline_pipeline.imports import ImportName, write_import
from duskline_pipeline.manifest import Dataset
from duskline_pipeline.paths import Paths

URL = "https://power.larc.nasa.gov/api/temporal/climatology/regional"
MONTHS = ("JAN", "FEB", "MAR", "APR", "MAY", "JUN", "JUL", "AUG", "SEP", "OCT", "NOV", "DEC")
YEAR_COUNT = 10
# The service allows 10° × 10° per request and five concurrent requests.
REGION_DEGREES = 10
WORKER_COUNT = 4
MAX_GAP_DEGREES = 1.5


class Geometry(BaseModel):
    coordinates: list[float] = Field(min_length=2)


class Properties(BaseModel):
    parameter: dict[str, dict[str, float]]


class Feature(BaseModel):
    geometry: Geometry
    properties: Properties


class FeatureCollection(BaseModel):
    features: list[Feature]


@dataclass(frozen=True)
class RegionReader:
    client: httpx2.Client
    url: str
    years: range
    resume_directory: Path

    def read_region(self, corner: tuple[int, int]) -> FloatArray:
        """Return `[row, column, month]` for the region whose south-west corner is `corner`."""
        cloud_pct = self._read_parameter("CLOUD_AMT_NIGHT", corner)
        if np.isnan(cloud_pct).any():
            # A month without night has no night value.
            all_day_pct = self._read_parameter("CLOUD_AMT", corner)
            cloud_pct = np.where(np.isnan(cloud_pct), all_day_pct, cloud_pct)
        if np.isnan(cloud_pct).any():
            raise PipelineError(f"NASA POWER has only fill values for a cell of region {corner}")
        return cloud_pct

    def _read_parameter(self, parameter: str, corner: tuple[int, int]) -> FloatArray:
        south, west = corner
        query: dict[str, str | int] = {
            "parameters": parameter,
            "community": "RE",
            "latitude-min": south,
            "latitude-max": south + REGION_DEGREES,
            "longitude-min": west,
            "longitude-max": west + REGION_DEGREES,
            "start": self.years[0],
            "end": self.years[-1],
            "format": "JSON",
        }
        request = self.client.build_request("GET", self.url, params=query)
        parse_body = partial(_parse_region, parameter, corner)
        return download_response(self.client, request, parse_body, self.resume_directory)


def import_clouds(client: httpx2.Client, url: str, end_year: int, paths: Paths) -> ImportName:
    years = range(end_year - YEAR_COUNT + 1, end_year + 1)
    reader = RegionReader(client, url, years, get_resume_directory("clouds", paths))
    corners = [
        (south, west)
        for south in range(-90, 90, REGION_DEGREES)
        for west in range(-180, 180, REGION_DEGREES)
    ]
    values = np.zeros((180, 360, len(MONTHS)), np.uint8)
    with ThreadPoolExecutor(WORKER_COUNT) as executor:
        regions = track(executor.map(reader.read_region, corners), "NASA POWER", len(corners))
        for (south, west), region in zip(corners, regions, strict=True):
            row, column = south + 90, west + 180
            values[row : row + REGION_DEGREES, column : column + REGION_DEGREES] = np.rint(region)
    dataset = Dataset(
        basis="weatherRecords",
        source="NASA POWER night-time cloud amount",
        period=f"{years[0]}–{years[-1]}",
        licence="CC BY 4.0",
        credit="NASA Langley Research Center, POWER Project",
    )
    write_import("clouds", dataset, Grid(values), paths)
    return "clouds"


def _parse_region(parameter: str, corner: tuple[int, int], body: bytes) -> FloatArray:
    """Give each 1° cell the values of its nearest point, with NaN for the fill value."""
    features = FeatureCollection.model_validate_json(body).features
    try:
        cloud_pct = np.array(
            [[item.properties.parameter[parameter][month] for month in MONTHS] for item in features]
        )
    except KeyError as error:
        raise ValueError(f"a feature of region {corner} lacks the key {error}") from error
    points = np.array([item.geometry.coordinates[:2] for item in features]).reshape(-1, 2)
    lats, lons = (get_cell_centers(start, REGION_DEGREES, 1) for start in corner)
    distances, indexes = KDTree(points).query(np.stack(np.meshgrid(lons, lats), axis=-1))
    if np.max(distances) > MAX_GAP_DEGREES:
        raise ValueError(f"the {len(features)} points returned do not cover region {corner}")
    return np.asarray(np.where((cloud_pct >= 0) & (cloud_pct <= 100), cloud_pct, np.nan)[indexes])
