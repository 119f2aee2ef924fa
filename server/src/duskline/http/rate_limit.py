import ipaddress
import time
from collections.abc import Callable

from fastapi import status
from fastapi.responses import JSONResponse
from starlette.types import ASGIApp, Receive, Scope, Send

from duskline.client_counter import ClientCounter

WINDOW_SECONDS = 60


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
    """A fixed-window limit per client and process."""

    def __init__(
        self, app: ASGIApp, limit_per_minute: int, clock: Callable[[], float] = time.monotonic
    ) -> None:
        self._app = app
        self._limit = limit_per_minute
        self._counter = ClientCounter(WINDOW_SECONDS, clock)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_lifespan = scope["type"] == "lifespan"
        if is_lifespan or self._counter.add_count(get_client_key(scope), 1) <= self._limit:
            await self._app(scope, receive, send)
            return
        response = JSONResponse(
            {"detail": f"The limit is {self._limit} requests per minute."},
            status.HTTP_429_TOO_MANY_REQUESTS,
            {
                "Retry-After": str(self._counter.get_remaining_seconds()),
                "Cache-Control": "no-store",
            },
        )
        await response(scope, receive, send)
