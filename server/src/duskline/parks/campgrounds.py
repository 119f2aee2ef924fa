"""The NPS `/campgrounds` endpoint."""

from collections.abc import Sequence
from typing import Annotated

from pydantic import AliasPath, Field, NonNegativeInt, RootModel

from duskline.parks.schemas import Campground
from duskline.upstream.fields import Lenient, Text, WebUrl
from duskline.upstream.nps import NpsClient, NpsRecord

CampgroundList = RootModel[list[Campground]]


class CampgroundRecord(NpsRecord):
    name: Text
    description: Lenient[Text] = None
    latitude: Lenient[Annotated[float, Field(ge=-90, le=90)]] = None
    longitude: Lenient[Annotated[float, Field(ge=-180, le=180)]] = None
    total_sites: Lenient[NonNegativeInt] = Field(
        None, validation_alias=AliasPath("campsites", "totalSites")
    )
    reservable_sites: Lenient[NonNegativeInt] = Field(None, alias="numberOfSitesReservable")
    first_come_sites: Lenient[NonNegativeInt] = Field(
        None, alias="numberOfSitesFirstComeFirstServe"
    )
    reservation_url: Lenient[WebUrl] = Field(None, alias="reservationUrl")


def build_campgrounds(records: Sequence[CampgroundRecord]) -> list[Campground]:
    return [
        Campground(
            id=record.id,
            name=record.name,
            description=record.description or "",
            lat=record.latitude,
            lon=record.longitude,
            total_sites=record.total_sites,
            reservable_sites=record.reservable_sites,
            first_come_sites=record.first_come_sites,
            reservation_url=record.reservation_url,
        )
        for record in records
        # The provider lists a dump station as a campground.
        if record.total_sites or "dump station" not in record.name.lower()
    ]


async def fetch_campgrounds(
    client: NpsClient, park_codes: Sequence[str]
) -> dict[str, CampgroundList]:
    # One code per request: the provider ignores all but the first of a percent-encoded list.
    (park_code,) = park_codes
    records = await client.fetch_records("/campgrounds", CampgroundRecord, {"parkCode": park_code})
    return {park_code: CampgroundList(build_campgrounds(records))}
