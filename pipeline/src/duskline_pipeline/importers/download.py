"""HTTP requests with retries, whose valid responses are kept so that an import can resume."""

import hashlib
from collections.abc import Callable
from pathlib import Path
from typing import TypeVar

import httpx2
from tenacity import RetryCallState, retry, retry_if_exception, stop_after_attempt, wait_exponential

from duskline_pipeline.errors import PipelineError

USER_AGENT = "duskline-pipeline/1.0 (builds the place data of a stargazing app)"
TIMEOUT_SECONDS = 90
MAX_ATTEMPTS = 5
MAX_DELAY_SECONDS = 120

Result = TypeVar("Result")


def create_client() -> httpx2.Client:
    return httpx2.Client(
        headers={"User-Agent": USER_AGENT}, timeout=TIMEOUT_SECONDS, follow_redirects=True
    )


def download_response(
    client: httpx2.Client,
    request: httpx2.Request,
    parse_body: Callable[[bytes], Result],
    resume_directory: Path,
) -> Result:
    """Return the parsed body. `parse_body` raises ValueError for a malformed one."""
    path = resume_directory / hashlib.sha256(str(request.url).encode()).hexdigest()
    if path.exists():
        return parse_body(path.read_bytes())
    try:
        body, result = send_request(client, request, parse_body)
    except (httpx2.HTTPError, ValueError) as error:
        cause = str(error)
        if isinstance(error, httpx2.HTTPStatusError):
            cause = f"HTTP {error.response.status_code}: {error.response.text[:300]}"
        raise PipelineError(
            f"The request to {request.url.host} failed: {cause}\n"
            "No data was changed. Run the command again to resume."
        ) from error
    resume_directory.mkdir(parents=True, exist_ok=True)
    partial_path = path.with_suffix(".partial")
    partial_path.write_bytes(body)
    partial_path.replace(path)
    return result


def _is_transient(error: BaseException) -> bool:
    if isinstance(error, httpx2.HTTPStatusError):
        return error.response.status_code == 429 or error.response.is_server_error
    return isinstance(error, httpx2.TransportError | ValueError)


def _get_delay_seconds(state: RetryCallState) -> float:
    error = state.outcome.exception() if state.outcome else None
    if isinstance(error, httpx2.HTTPStatusError):
        retry_after = error.response.headers.get("Retry-After", "")
        if retry_after.isdigit():
            return min(int(retry_after), MAX_DELAY_SECONDS)
    return wait_exponential(multiplier=2)(state)


@retry(
    retry=retry_if_exception(_is_transient),
    stop=stop_after_attempt(MAX_ATTEMPTS),
    wait=_get_delay_seconds,
    reraise=True,
)
def send_request(
    client: httpx2.Client, request: httpx2.Request, parse_body: Callable[[bytes], Result]
) -> tuple[bytes, Result]:
    body = client.send(request).raise_for_status().content
    return body, parse_body(body)
