from typing import Literal

from pydantic import AwareDatetime

from duskline.schemas import Schema

LiveFeedName = Literal["alerts", "aurora"]


class FeedUpdate(Schema):
    """The message that `WS /updates` sends when a feed's content changes."""

    feed: LiveFeedName
    fetched_at: AwareDatetime
