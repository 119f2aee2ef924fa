from typing import Annotated

from fastapi import Depends
from starlette.requests import HTTPConnection

from duskline.http.response_cache import ResponseCache
from duskline.services import Services


async def get_services(connection: HTTPConnection) -> Services:
    services: Services = connection.app.state.services
    return services


async def get_response_cache(connection: HTTPConnection) -> ResponseCache:
    response_cache: ResponseCache = connection.app.state.response_cache
    return response_cache


ServicesDep = Annotated[Services, Depends(get_services)]
ResponseCacheDep = Annotated[ResponseCache, Depends(get_response_cache)]
