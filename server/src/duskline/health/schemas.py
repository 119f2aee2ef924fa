from typing import Literal

from pydantic import AwareDatetime, Field

from duskline.schemas import Schema


class FeedHealth(Schema):
    name: str
    status: Literal["ok", "failing", "idle", "disabled"] = Field(
        description="`idle`: never fetched. `disabled`: its API key is not configured."
    )
    fetched_at: AwareDatetime | None = Field(description="The latest successful refresh.")
    age_seconds: int | None
    failing_since: AwareDatetime | None


class Health(Schema):
    database: Literal["ok", "unavailable"]
    feeds: list[FeedHealth]
