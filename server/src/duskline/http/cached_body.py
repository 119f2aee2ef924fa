"""A compressed response body, and its conditional and content-encoded responses."""

import gzip
import hashlib
import re
import time
from dataclasses import dataclass

from fastapi import Response, status
from starlette.datastructures import Headers

from duskline.http.rendering import RenderedJson

GZIP_LEVEL = 3
GZIP_ACCEPTED_REGEX = re.compile(r"\bgzip\b(?!\s*;\s*q=0(?:\.0*)?\s*(?:,|$))", re.IGNORECASE)
LIVE_SHARED_MAX_AGE_SECONDS = 10


@dataclass(frozen=True, slots=True)
class CachedBody:
    compressed_body: bytes
    etag: str
    # On the `time.monotonic` clock.
    expires_at: float
    # Marks a resource that `WS /updates` announces. Clients must revalidate it, or their own
    # HTTP cache would answer the request that follows an update.
    is_live: bool

    def build_response(self, request_headers: Headers) -> Response:
        max_age = max(0, int(self.expires_at - time.monotonic()))
        headers = {
            # Weak, because the plain and the compressed representation share it.
            "ETag": f"W/{self.etag}",
            "Vary": "Accept-Encoding",
            "Cache-Control": (
                f"public, max-age=0, s-maxage={min(max_age, LIVE_SHARED_MAX_AGE_SECONDS)}"
                if self.is_live
                else f"public, max-age={max_age}"
            ),
        }
        if self.etag in request_headers.get("if-none-match", ""):
            return Response(status_code=status.HTTP_304_NOT_MODIFIED, headers=headers)
        if GZIP_ACCEPTED_REGEX.search(request_headers.get("accept-encoding", "")):
            headers["Content-Encoding"] = "gzip"
            body = self.compressed_body
        else:
            body = gzip.decompress(self.compressed_body)
        return Response(body, media_type="application/json", headers=headers)


def compress_body(rendered: RenderedJson, *, is_live: bool) -> CachedBody:
    digest = hashlib.sha256(rendered.body).hexdigest()[:32]
    return CachedBody(
        compressed_body=gzip.compress(rendered.body, GZIP_LEVEL, mtime=0),
        etag=f'"{digest}"',
        expires_at=time.monotonic() + rendered.ttl_seconds,
        is_live=is_live,
    )
