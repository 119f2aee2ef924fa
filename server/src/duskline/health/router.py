from fastapi import APIRouter, Request, Response, status

from duskline.health.schemas import Health
from duskline.services import get_services

router = APIRouter()


@router.get("/health", responses={503: {"model": Health}})
async def get_health(request: Request, response: Response) -> Health:
    """The database's state and each feed's age. 503 only if the database is unavailable."""
    health = await get_services(request).health.check_health()
    response.headers["Cache-Control"] = "no-store"
    if health.database != "ok":
        response.status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    return health
