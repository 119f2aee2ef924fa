"""Writes server/openapi.json, from which the app's API types are generated."""

import json
from pathlib import Path
from typing import Any

from duskline.main import create_app
from duskline.updates.schemas import FeedUpdate

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"


def build_openapi_document() -> dict[str, Any]:
    document = create_app().openapi()
    # OpenAPI cannot describe a WebSocket route, so only its message type is listed.
    document["components"]["schemas"]["FeedUpdate"] = FeedUpdate.model_json_schema()
    return document


if __name__ == "__main__":
    text = json.dumps(build_openapi_document(), indent=2, ensure_ascii=False)
    OPENAPI_PATH.write_text(text + "\n", encoding="utf-8")
