from fastapi import APIRouter, Response, status

from duskline.dependencies import ServicesDep
from duskline.health.schemas import Health

router = APIRouter()


@router.get("/health", responses={503: {"model": Health}})
async def get_health(services: ServicesDep, response: Response) -> Health:
    """The database's state and each feed's age. 503 only if the database is unavailable."""
    health = await services.health.check_health()
    response.headers["Cache-Control"] = "no-store"
    if health.database != "ok":
        response.status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    return health
