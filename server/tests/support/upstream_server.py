"""The stand-in upstream as an HTTP server that a test can kill."""

import asyncio
import sys
from collections import Counter

import httpx2
import uvicorn
from fastapi import FastAPI, Request, Response

from dev.scenarios import Scenario
from dev.upstream.transport import StandInTransport

# Long enough for concurrent requests to overlap a fetch.
LATENCY_SECONDS = 0.2

app = FastAPI()
call_counts = Counter()


@app.get("/call-counts")
async def get_call_counts():
    return call_counts


@app.get("/{endpoint}")
async def relay_request(endpoint: str, request: Request):
    call_counts[endpoint] += 1
    await asyncio.sleep(LATENCY_SECONDS)
    transport = StandInTransport(Scenario.MIXED)
    response = await transport.handle_async_request(httpx2.Request("GET", str(request.url)))
    return Response(response.content, response.status_code)


if __name__ == "__main__":
    uvicorn.run(app, port=int(sys.argv[1]), log_level="warning")
