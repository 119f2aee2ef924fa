from fastapi import APIRouter, Request, Response

from duskline.aurora.schemas import AuroraGrid
from duskline.services import get_services

router = APIRouter()


@router.get("/aurora", response_model=AuroraGrid)
async def get_aurora(request: Request) -> Response:
    """The worldwide aurora probability about an hour ahead."""
    services = get_services(request)
    render = services.aurora.render_grid
    return await services.responses.get_response(request, ("aurora",), render, is_live=True)
