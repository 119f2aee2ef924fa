"""Serves the Duskline API with the real feeds."""

from duskline.config import load_settings
from duskline.serving import create_argument_parser, serve_app


def main() -> None:
    parser = create_argument_parser("python -m duskline", __doc__)
    parser.add_argument("--workers", type=int, default=1, help="API processes; default: 1")
    arguments = parser.parse_args()
    serve_app(
        "duskline.main:create_app",
        load_settings(),
        arguments.host,
        arguments.port,
        arguments.workers,
    )


if __name__ == "__main__":
    main()
