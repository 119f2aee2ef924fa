"""Command-line options and Uvicorn settings that the production and dev entries share."""

import logging
from argparse import ArgumentParser

import uvicorn
from fastapi import FastAPI

from duskline.config import Settings
from duskline.logs import configure_logging

logger = logging.getLogger(__name__)


def create_argument_parser(program: str, description: str | None) -> ArgumentParser:
    parser = ArgumentParser(prog=program, description=description)
    parser.add_argument("--host", default="127.0.0.1", help="default: %(default)s")
    parser.add_argument("--port", type=int, default=8000, help="default: %(default)s")
    return parser


def serve_app(
    app: FastAPI | str, settings: Settings, host: str, port: int, worker_count: int = 1
) -> None:
    """`app` is an application, or the import path of a factory, which several workers need."""
    configure_logging(access_log=settings.access_log)
    logger.info("Starting the API at http://%s:%d", host, port)
    uvicorn.run(
        app,
        factory=isinstance(app, str),
        host=host,
        port=port,
        workers=worker_count,
        log_config=None,
        access_log=settings.access_log,
        server_header=False,
        ws_max_size=1_024,
        ws_per_message_deflate=False,
        timeout_graceful_shutdown=10,
    )
