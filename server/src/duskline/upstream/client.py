"""The HTTP client through which every provider is called."""

from collections.abc import Callable, Mapping
from datetime import timedelta
from typing import TypeVar

import httpx2
from pydantic import SecretStr

from duskline.clock import get_current_time
from duskline.upstream.errors import UpstreamError

ResultT = TypeVar("ResultT")

SECONDS_PER_DAY = 86_400
# Open-Meteo names the exhausted window in `reason`; the NPS gateway has only an hourly one.
WINDOW_SECONDS_BY_MARKER = {
    "Minutely": 60,
    "Hourly": 3_600,
    "Daily": SECONDS_PER_DAY,
    "OVER_RATE_LIMIT": 3_600,
}


def create_http_client(transport: httpx2.AsyncBaseTransport | None) -> httpx2.AsyncClient:
    # The feed's own timeout bounds the whole fetch, so only connecting has one here.
    timeout = httpx2.Timeout(None, connect=5)
    return httpx2.AsyncClient(
        transport=transport, timeout=timeout, headers={"User-Agent": "Duskline"}
    )


async def fetch_document(
    client: httpx2.AsyncClient,
    url: str,
    parse: Callable[[bytes], ResultT],
    params: Mapping[str, str | int] | None = None,
    api_key: SecretStr | None = None,
) -> ResultT:
    """Return the parsed body of a GET request. `parse` raises `ValueError` for an invalid body."""
    # The key travels in a header because URLs end up in logs. Redirects are not followed.
    headers = {"X-Api-Key": api_key.get_secret_value().strip()} if api_key else {}
    try:
        response = await client.get(url, params=params, headers=headers)
    except (httpx2.ConnectError, httpx2.ConnectTimeout) as error:
        raise UpstreamError(type(error).__name__, is_charged=False) from None
    except httpx2.RequestError as error:
        raise UpstreamError(type(error).__name__) from None

    if response.status_code != httpx2.codes.OK:
        raise UpstreamError(
            f"HTTP status {response.status_code}",
            is_charged=False,
            retry_after=get_retry_after(response),
        )
    try:
        return parse(response.content)
    except ValueError:
        raise UpstreamError(
            "the response failed validation", invalid_body=response.content
        ) from None


def get_retry_after(response: httpx2.Response) -> timedelta:
    """Return the delay in `Retry-After`, else the rest of the quota window that a 429 names."""
    header = response.headers.get("Retry-After", "")
    if header.isdecimal():
        return timedelta(seconds=min(int(header), SECONDS_PER_DAY))
    if response.status_code == httpx2.codes.TOO_MANY_REQUESTS:
        for marker, window_seconds in WINDOW_SECONDS_BY_MARKER.items():
            if marker in response.text:
                elapsed_seconds = get_current_time().timestamp() % window_seconds
                return timedelta(seconds=window_seconds - elapsed_seconds)
    return timedelta()
