from datetime import timedelta


class UpstreamError(Exception):
    """A failed upstream call.

    The message is logged and mailed, so it never quotes a URL or a response body: either can
    hold coordinates or an API key.
    """

    def __init__(
        self,
        message: str,
        *,
        is_charged: bool = True,
        retry_after: timedelta = timedelta(),
        invalid_body: bytes | None = None,
    ) -> None:
        super().__init__(message)
        # Whether the provider may have counted the call against its quota.
        self.is_charged = is_charged
        self.retry_after = retry_after
        # The body of a successful response that failed validation.
        self.invalid_body = invalid_body
