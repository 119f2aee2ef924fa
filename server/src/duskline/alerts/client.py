"""The NPS `/alerts` endpoint."""

from collections.abc import Sequence

from pydantic import Field, RootModel

from duskline.cache.feed import GLOBAL_KEY
from duskline.parks.catalog import list_provider_codes
from duskline.upstream.fields import Lenient, Text, WebUrl
from duskline.upstream.nps import NpsClient, NpsRecord


class AlertRecord(NpsRecord, validate_by_name=True):
    park_code: str = Field(alias="parkCode")
    title: Text
    category: Text
    description: Lenient[Text] = None
    url: Lenient[WebUrl] = None


AlertList = RootModel[list[AlertRecord]]


async def fetch_alerts(client: NpsClient, _keys: Sequence[str]) -> dict[str, AlertList]:
    """Fetch the alerts of all NPS units, which takes fewer requests than one per park."""
    records = await client.fetch_records("/alerts", AlertRecord, {})
    park_codes = set(list_provider_codes())
    return {GLOBAL_KEY: AlertList([record for record in records if record.park_code in park_codes])}
