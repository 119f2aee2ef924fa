"""Serves the Duskline API with sample data from a stand-in upstream."""

import os

from fastapi.middleware.cors import CORSMiddleware

from dev.scenarios import Scenario
from dev.settings import create_sample_settings, prepare_sample_database
from dev.upstream.transport import StandInTransport
from duskline.config import load_settings
from duskline.main import create_app
from duskline.serving import create_argument_parser, serve_app


def main() -> None:
    parser = create_argument_parser("python -m dev", __doc__)
    parser.add_argument(
        "--scenario",
        type=Scenario,
        choices=list(Scenario),
        default=os.environ.get("DUSKLINE_SCENARIO") or Scenario.MIXED,
        help="default: DUSKLINE_SCENARIO, else mixed",
    )
    arguments = parser.parse_args()

    # One schema per scenario keeps one scenario's cache from answering for another.
    schema = f"sample_{arguments.scenario}"
    settings = create_sample_settings(load_settings(), schema)
    prepare_sample_database(settings, schema)

    app = create_app(settings, StandInTransport(arguments.scenario))
    # The browser preview runs on another port. A phone needs no CORS headers.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_headers=["*"], expose_headers=["*"]
    )
    serve_app(app, settings, arguments.host, arguments.port)


if __name__ == "__main__":
    main()
