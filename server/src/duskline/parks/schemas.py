import datetime

from pydantic import Field

from duskline.schemas import Schema


class ViewingSpot(Schema):
    name: str
    lat: float = Field(ge=-90, le=90)
    lon: float = Field(ge=-180, le=180)


class ProgramTime(Schema):
    """Wall-clock times at the park, as `HH:MM`."""

    start: str
    end: str | None


class ScheduledProgram(Schema):
    id: str
    title: str
    description: str = Field(description="Plain text.")
    location: str | None
    dates: list[datetime.date] = Field(description="Ascending, without cancelled dates.")
    times: list[ProgramTime]
    is_free: bool | None
    requires_registration: bool | None
    url: str | None


class Campground(Schema):
    id: str
    name: str
    description: str
    lat: float | None
    lon: float | None
    total_sites: int | None
    reservable_sites: int | None
    first_come_sites: int | None
    reservation_url: str | None


class SkyMeasurement(Schema):
    site_name: str
    date: datetime.date
    zenith_mag: float = Field(description="Measured zenith brightness in mag/arcsec².")
    bortle: int | None = Field(description="The observer's Bortle class.")


class UsParkInfo(Schema):
    """Bundled park content and three agency feeds, each of which is null when unavailable."""

    park_code: str
    viewing_spots: list[ViewingSpot] = Field(description="The first is the main spot.")
    programs: list[str]
    campgrounds: list[str]
    busy_months: list[int]
    quiet_months: list[int]
    access_notes: str
    scheduled_programs: list[ScheduledProgram] | None
    campground_details: list[Campground] | None
    sky_measurements: list[SkyMeasurement] | None = Field(description="Newest first.")
