from pydantic import AwareDatetime, Field

from duskline.schemas import Schema


class Alert(Schema):
    id: str
    park_code: str
    title: str
    category: str = Field(
        description="`Danger`, `Caution`, `Information` or `Park Closure`. "
        "`Park Closure` also labels the closure of a single road or facility."
    )
    description: str
    url: str | None
    fetched_at: AwareDatetime
