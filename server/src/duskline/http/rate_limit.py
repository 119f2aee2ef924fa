import ipaddress
import math
import time
from collections.abc import Callable

from fastapi import status
from fastapi.responses import JSONResponse
from starlette.types import ASGIApp, Receive, Scope, Send

WINDOW_SECONDS = 60
MAX_CLIENT_COUNT = 100_000


def get_client_key(scope: Scope) -> str:
    """Identify a client by its IPv4 address, or by the /64 prefix that an IPv6 host controls."""
    host: str = scope["client"][0] if scope.get("client") else ""
    if ":" not in host:
        return host
    try:
        address = ipaddress.IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped) if address.ipv4_mapped else address.packed[:8].hex()


class RateLimitMiddleware:
    """A fixed-window limit per client and process.

    Addresses are held only in memory and are discarded when the next window begins.
    """

    def __init__(
        self, app: ASGIApp, limit_per_minute: int, clock: Callable[[], float] = time.monotonic
    ) -> None:
        self._app = app
        self._limit = limit_per_minute
        self._clock = clock
        self._window_end = -math.inf
        self._request_counts: dict[str, int] = {}

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan" or self._count_request(scope) <= self._limit:
            await self._app(scope, receive, send)
            return
        retry_after_seconds = max(1, math.ceil(self._window_end - self._clock()))
        response = JSONResponse(
            {"detail": f"The limit is {self._limit} requests per minute."},
            status.HTTP_429_TOO_MANY_REQUESTS,
            {"Retry-After": str(retry_after_seconds), "Cache-Control": "no-store"},
        )
        await response(scope, receive, send)

    def _count_request(self, scope: Scope) -> int:
        now = self._clock()
        if now >= self._window_end or len(self._request_counts) >= MAX_CLIENT_COUNT:
            self._request_counts.clear()
            self._window_end = now + WINDOW_SECONDS
        key = get_client_key(scope)
        request_count = self._request_counts[key] = self._request_counts.get(key, 0) + 1
        return request_count
