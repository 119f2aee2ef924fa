from functools import partial
from typing import Annotated

from fastapi import APIRouter, Query, Request, Response
from pydantic import AfterValidator

from duskline.forecast.regions import (
    MAX_REGION_COUNT,
    REGION_ID_PATTERN,
    validate_region_id,
    validate_region_id_list,
)
from duskline.forecast.schemas import FeedSelection, ForecastBatch, ForecastCache
from duskline.services import get_services

router = APIRouter()

RegionId = Annotated[
    str,
    Query(
        alias="regionId",
        description="`r-<lat>-<lon>` with one decimal each; longitude in [-180, 180).",
        examples=["r-44.4--110.6"],
        json_schema_extra={"pattern": f"^{REGION_ID_PATTERN}$"},
    ),
    AfterValidator(validate_region_id),
]
RegionIdList = Annotated[
    str,
    Query(
        alias="regionIds",
        description=f"Up to {MAX_REGION_COUNT} region ids, separated by commas.",
        examples=["r-44.4--110.6,r-48.0-11.5"],
        json_schema_extra={"pattern": f"^{REGION_ID_PATTERN}(?:,{REGION_ID_PATTERN})*$"},
    ),
    AfterValidator(validate_region_id_list),
]


@router.get("/forecast", response_model=ForecastCache)
async def get_forecast(
    request: Request, region_id: RegionId, feeds: FeedSelection = "forecast,smoke"
) -> Response:
    """Hourly weather and smoke for one cell."""
    services = get_services(request)
    render = partial(services.forecast.render_forecast, region_id, feeds)
    return await services.responses.get_response(request, ("forecast", region_id, feeds), render)


@router.get("/forecasts", response_model=ForecastBatch)
async def get_forecasts(
    request: Request, region_ids: RegionIdList, feeds: FeedSelection = "forecast,smoke"
) -> Response:
    """The columns that scoring needs for many cells, in request order. 503 if none has data."""
    services = get_services(request)
    render = partial(services.forecast.render_batch, region_ids.split(","), feeds)
    return await services.responses.get_response(request, ("forecasts", region_ids, feeds), render)
