import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import partial

import httpx2
from fastapi import FastAPI, Request
from fastapi.responses import JSONResponse

from duskline.alerts.router import router as alerts_router
from duskline.aurora.router import router as aurora_router
from duskline.config import Settings, load_settings
from duskline.database import get_conninfo
from duskline.errors import ApiError
from duskline.forecast.router import router as forecast_router
from duskline.health.router import router as health_router
from duskline.http.rate_limit import RateLimitMiddleware
from duskline.http.response_cache import ResponseCache, ResponseCacheMiddleware
from duskline.logs import configure_logging
from duskline.parks.router import router as parks_router
from duskline.schemas import ErrorResponse
from duskline.services import open_services
from duskline.updates.channel import listen_for_updates
from duskline.updates.router import router as updates_router
from duskline.updates.schemas import FeedUpdate
from duskline.updates.service import Broadcaster


def handle_update(cache: ResponseCache, broadcaster: Broadcaster, update: FeedUpdate) -> None:
    # Invalidation comes first, so that a client that reacts at once gets the new data.
    cache.invalidate_path(f"/{update.feed}")
    broadcaster.broadcast_update(update)


def create_app(
    settings: Settings | None = None, transport: httpx2.AsyncBaseTransport | None = None
) -> FastAPI:
    """`transport` replaces the network for all upstream calls."""
    settings = settings or load_settings()
    configure_logging(access_log=settings.access_log)
    response_cache = ResponseCache(settings.response_cache_megabytes * 2**20)

    @asynccontextmanager
    async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
        async with open_services(settings, transport) as services:
            app.state.services = services
            app.state.response_cache = response_cache
            handler = partial(handle_update, response_cache, services.broadcaster)
            listener = asyncio.create_task(listen_for_updates(get_conninfo(settings), handler))
            yield
            listener.cancel()
            await asyncio.wait([listener])

    app = FastAPI(
        title="Duskline",
        lifespan=run_lifespan,
        generate_unique_id_function=lambda route: route.name,
        responses={
            429: {"model": ErrorResponse, "description": "Rate limit exceeded; see `Retry-After`"},
            503: {"model": ErrorResponse, "description": "Unavailable and not cached"},
        },
        # The interactive pages load scripts from a third party, and spans would record the
        # client address and the query.
        docs=None,
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    app.add_middleware(ResponseCacheMiddleware, cache=response_cache)
    # Added last, so that it runs first and counts cache hits too.
    app.add_middleware(RateLimitMiddleware, limit_per_minute=settings.rate_limit_per_minute)

    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        headers = {"Cache-Control": "no-store", **error.headers}
        return JSONResponse({"detail": str(error)}, error.status_code, headers)

    for router in (
        forecast_router,
        alerts_router,
        aurora_router,
        parks_router,
        health_router,
        updates_router,
    ):
        app.include_router(router)
    return app
