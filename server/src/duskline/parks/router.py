from functools import partial
from typing import Annotated

from fastapi import APIRouter, Path, Request, Response

from duskline.parks.catalog import get_park_by_code
from duskline.parks.schemas import UsParkInfo
from duskline.schemas import ErrorResponse
from duskline.services import get_services

router = APIRouter()


@router.get(
    "/parks/{parkCode}", response_model=UsParkInfo, responses={404: {"model": ErrorResponse}}
)
async def get_park(
    request: Request, park_code: Annotated[str, Path(alias="parkCode", examples=["yell"])]
) -> Response:
    """Viewing spots, programs, campgrounds and sky measurements of a US national park."""
    services = get_services(request)
    park = get_park_by_code(park_code)
    render = partial(services.parks.render_park, park)
    return await services.responses.get_response(request, ("parks", park.code), render)
