from functools import partial
from typing import Annotated

from fastapi import APIRouter, Query, Request, Response
from pydantic import AfterValidator

from duskline.dependencies import ResponseCacheDep, ServicesDep
from duskline.forecast.regions import (
    MAX_REGION_COUNT,
    REGION_ID_PATTERN,
    validate_region_id,
    validate_region_id_list,
)
from duskline.forecast.schemas import FeedSelection, ForecastBatch, ForecastCache
from duskline.http.rate_limit import get_client_key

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
    request: Request,
    services: ServicesDep,
    cache: ResponseCacheDep,
    region_id: RegionId,
    feeds: FeedSelection = "forecast,smoke",
) -> Response:
    """Hourly weather and smoke for one cell."""
    render = partial(
        services.forecast.render_forecast, region_id, feeds, get_client_key(request.scope)
    )
    return await cache.render_response(request, render)


@router.get("/forecasts", response_model=ForecastBatch)
async def get_forecasts(
    request: Request,
    services: ServicesDep,
    cache: ResponseCacheDep,
    region_ids: RegionIdList,
    feeds: FeedSelection = "forecast,smoke",
) -> Response:
    """The columns that scoring needs for many cells, in request order. 503 if none has data."""
    render = partial(
        services.forecast.render_batch, region_ids.split(","), feeds, get_client_key(request.scope)
    )
    return await cache.render_response(request, render)
