from typing import Annotated

from fastapi import FastAPI, Path, Query

from duskline.alerts.schemas import Alert
from duskline.aurora.schemas import AuroraGrid
from duskline.forecast.schemas import FeedSelection, ForecastBatch, ForecastCache
from duskline.health.schemas import Health
from duskline.parks.schemas import UsParkInfo
from duskline.schemas import ErrorResponse


def create_app() -> FastAPI:
    app = FastAPI(
        title="Duskline",
        generate_unique_id_function=lambda route: route.name,
        responses={429: {"model": ErrorResponse}, 503: {"model": ErrorResponse}},
    )

    @app.get("/forecast")
    async def get_forecast(
        region_id: Annotated[str, Query(alias="regionId")], feeds: FeedSelection = "forecast,smoke"
    ) -> ForecastCache:
        raise NotImplementedError

    @app.get("/forecasts")
    async def get_forecasts(
        region_ids: Annotated[str, Query(alias="regionIds")],
        feeds: FeedSelection = "forecast,smoke",
    ) -> ForecastBatch:
        raise NotImplementedError

    @app.get("/alerts")
    async def get_alerts(park_code: Annotated[str, Query(alias="parkCode")]) -> list[Alert]:
        raise NotImplementedError

    @app.get("/aurora")
    async def get_aurora() -> AuroraGrid:
        raise NotImplementedError

    @app.get("/parks/{parkCode}")
    async def get_park(park_code: Annotated[str, Path(alias="parkCode")]) -> UsParkInfo:
        raise NotImplementedError

    @app.get("/health")
    async def get_health() -> Health:
        raise NotImplementedError

    return app
