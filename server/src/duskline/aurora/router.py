from fastapi import APIRouter, Request, Response

from duskline.aurora.schemas import AuroraGrid
from duskline.dependencies import ResponseCacheDep, ServicesDep

router = APIRouter()


@router.get("/aurora", response_model=AuroraGrid)
async def get_aurora(request: Request, services: ServicesDep, cache: ResponseCacheDep) -> Response:
    """The worldwide aurora probability about an hour ahead."""
    return await cache.render_response(request, services.aurora.render_grid, is_live=True)
