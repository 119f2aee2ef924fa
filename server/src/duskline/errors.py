"""Errors that the API maps to HTTP responses."""

from typing import ClassVar


class ApiError(Exception):
    status_code: ClassVar[int]
    headers: ClassVar[dict[str, str]] = {}


class NotFoundError(ApiError):
    status_code = 404


class UnavailableError(ApiError):
    """Nothing is cached and the upstream or the database cannot supply the data."""

    status_code = 503
    headers: ClassVar[dict[str, str]] = {"Retry-After": "30"}
