from functools import partial
from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from duskline.alerts.schemas import Alert
from duskline.parks.catalog import get_park_by_code
from duskline.schemas import ErrorResponse
from duskline.services import get_services

router = APIRouter()


@router.get("/alerts", response_model=list[Alert], responses={404: {"model": ErrorResponse}})
async def get_alerts(
    request: Request, park_code: Annotated[str, Query(alias="parkCode", examples=["yell"])]
) -> Response:
    """Current alerts of a US national park. An empty list means that it has none."""
    services = get_services(request)
    park = get_park_by_code(park_code)
    render = partial(services.alerts.render_alerts, park)
    key = ("alerts", park.code)
    return await services.responses.get_response(request, key, render, is_live=True)
