from typing import Literal

from pydantic import AwareDatetime

from duskline.schemas import Schema


class FeedUpdate(Schema):
    """The message that `WS /updates` sends when a feed's content changes."""

    feed: Literal["alerts", "aurora"]
    fetched_at: AwareDatetime
