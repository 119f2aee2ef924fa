"""A stand-in for every provider, so that the real clients and parsers run without a network."""

import asyncio
from collections.abc import Callable, Mapping

import httpx2
from pydantic_core import to_json

from dev.scenarios import Scenario
from dev.upstream import parks
from dev.upstream.aurora import build_aurora_document
from dev.upstream.weather import build_open_meteo_document

# Keyed by the last segment of the provider's path.
BUILDER_BY_ENDPOINT: dict[str, Callable[[Scenario, Mapping[str, str]], object]] = {
    "forecast": build_open_meteo_document,
    "air-quality": build_open_meteo_document,
    "alerts": parks.build_alerts_document,
    "events": parks.build_events_document,
    "campgrounds": parks.build_campgrounds_document,
    "nsdmap.geojson": parks.build_measurements_document,
    "ovation_aurora_latest.json": build_aurora_document,
}


def get_endpoint(request: httpx2.Request) -> str:
    return request.url.path.rpartition("/")[2]


class StandInTransport(httpx2.AsyncBaseTransport):
    def __init__(self, scenario: Scenario) -> None:
        self.scenario = scenario

    async def handle_async_request(self, request: httpx2.Request) -> httpx2.Response:
        if self.scenario is Scenario.TIMEOUT:
            await asyncio.Event().wait()
        if self.scenario is Scenario.RATE_LIMITED:
            error = {"error": True, "reason": "Minutely API request limit exceeded."}
            return httpx2.Response(429, json=error, headers={"Retry-After": "60"})
        build_document = BUILDER_BY_ENDPOINT[get_endpoint(request)]
        body = to_json(build_document(self.scenario, dict(request.url.params)))
        if self.scenario is Scenario.TRUNCATED:
            body = body[: len(body) // 2]
        return httpx2.Response(200, content=body, headers={"Content-Type": "application/json"})
