import logging

# At INFO these log a request URL or a client address. `uvicorn.error` does so for WebSockets.
CLIENT_LOGGER_NAMES = ("uvicorn.access", "uvicorn.error")
UPSTREAM_LOGGER_NAMES = ("httpx2", "httpcore2", "botocore")


def configure_logging(*, access_log: bool) -> None:
    """Keep client addresses, cells and credentials out of the log, unless `access_log` is set."""
    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(levelname)s %(name)s %(message)s")
    for name in CLIENT_LOGGER_NAMES:
        logging.getLogger(name).setLevel(logging.INFO if access_log else logging.WARNING)
    for name in UPSTREAM_LOGGER_NAMES:
        logging.getLogger(name).setLevel(logging.WARNING)
