from functools import partial
from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from duskline.alerts.schemas import Alert
from duskline.dependencies import ResponseCacheDep, ServicesDep
from duskline.parks.catalog import get_park_by_code
from duskline.schemas import ErrorResponse

router = APIRouter()


@router.get("/alerts", response_model=list[Alert], responses={404: {"model": ErrorResponse}})
async def get_alerts(
    request: Request,
    services: ServicesDep,
    cache: ResponseCacheDep,
    park_code: Annotated[str, Query(alias="parkCode", examples=["yell"])],
) -> Response:
    """Current alerts of a US national park. An empty list means that it has none."""
    park = get_park_by_code(park_code)
    render = partial(services.alerts.render_alerts, park)
    return await cache.render_response(request, render, is_live=True)
