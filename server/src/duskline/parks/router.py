from functools import partial
from typing import Annotated

from fastapi import APIRouter, Path, Request, Response

from duskline.dependencies import ResponseCacheDep, ServicesDep
from duskline.parks.catalog import get_park_by_code
from duskline.parks.schemas import UsParkInfo
from duskline.schemas import ErrorResponse

router = APIRouter()


@router.get(
    "/parks/{parkCode}", response_model=UsParkInfo, responses={404: {"model": ErrorResponse}}
)
async def get_park(
    request: Request,
    services: ServicesDep,
    cache: ResponseCacheDep,
    park_code: Annotated[str, Path(alias="parkCode", examples=["yell"])],
) -> Response:
    """Viewing spots, programs, campgrounds and sky measurements of a US national park."""
    park = get_park_by_code(park_code)
    render = partial(services.parks.render_park, park)
    return await cache.render_response(request, render)
