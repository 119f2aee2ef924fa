"""Night-sky programs from the NPS `/events` endpoint."""

import re
from collections.abc import Sequence
from datetime import date, datetime, timedelta
from typing import Annotated

from bs4 import BeautifulSoup
from pydantic import BaseModel, BeforeValidator, Field, OnErrorOmit, RootModel

from duskline.clock import get_current_time
from duskline.parks.schemas import ProgramTime, ScheduledProgram
from duskline.upstream.fields import Lenient, Text, UsDate, WebUrl
from duskline.upstream.nps import NpsClient, NpsRecord, get_page_number_params

SCHEDULE_PERIOD = timedelta(days=31)
BLOCK_TAG_NAMES = ["p", "br", "div", "li", "tr", "td", "h1", "h2", "h3", "h4", "h5", "h6"]
# The provider has no event type for the night sky, so titles and tags are matched.
NIGHT_SKY_REGEX = re.compile(
    r"\b(star ?gaz|astronom|astrophoto|night[ -]sk(y|ies)|dark[ -]sk(y|ies)|star (part|talk)"
    r"|telescope|full moon|milky way|meteor shower|constellation)",
    re.IGNORECASE,
)

ProgramList = RootModel[list[ScheduledProgram]]


def convert_to_24_hour_time(value: object) -> str:
    return f"{datetime.strptime(str(value).strip(), '%I:%M %p'):%H:%M}"  # noqa: DTZ007


ClockTime = Annotated[str, BeforeValidator(convert_to_24_hour_time)]


class EventTime(BaseModel):
    timestart: ClockTime
    timeend: Lenient[ClockTime] = None


class EventRecord(NpsRecord):
    """Contact fields hold staff details and are deliberately not read."""

    title: Text
    description: Lenient[Text] = None
    location: Lenient[Text] = None
    tags: list[OnErrorOmit[str]] = Field(default_factory=list)
    dates: list[OnErrorOmit[date]]
    cancelleddatelist: Lenient[list[OnErrorOmit[UsDate]]] = None
    times: list[OnErrorOmit[EventTime]] = Field(default_factory=list)
    isfree: Lenient[bool] = None
    isregresrequired: Lenient[bool] = None
    infourl: Lenient[WebUrl] = None


def convert_html_to_text(html: str) -> str:
    document = BeautifulSoup(f"<div>{html}</div>", "html.parser")
    for tag in document.find_all(BLOCK_TAG_NAMES):
        tag.insert_before(" ")
        tag.insert_after(" ")
    return " ".join(document.get_text().split())


def get_first_relevant_date() -> date:
    """Yesterday in UTC, which is still this evening in the Americas after 00:00 UTC."""
    return get_current_time().date() - timedelta(days=1)


def select_upcoming_programs(
    programs: Sequence[ScheduledProgram], first_date: date
) -> list[ScheduledProgram]:
    last_date = first_date + SCHEDULE_PERIOD
    upcoming_programs = [
        program.model_copy(update={"dates": dates})
        for program in programs
        if (dates := [day for day in program.dates if first_date <= day <= last_date])
    ]
    return sorted(upcoming_programs, key=lambda program: program.dates[0])


def build_programs(records: Sequence[EventRecord]) -> list[ScheduledProgram]:
    return [
        ScheduledProgram(
            id=record.id,
            title=record.title,
            description=convert_html_to_text(record.description or ""),
            location=record.location,
            dates=sorted(set(record.dates) - set(record.cancelleddatelist or [])),
            times=[ProgramTime(start=time.timestart, end=time.timeend) for time in record.times],
            is_free=record.isfree,
            requires_registration=record.isregresrequired,
            url=record.infourl,
        )
        for record in records
        if any(NIGHT_SKY_REGEX.search(text) for text in (record.title, *record.tags))
    ]


async def fetch_programs(client: NpsClient, park_codes: Sequence[str]) -> dict[str, ProgramList]:
    (park_code,) = park_codes
    first_date = get_first_relevant_date()
    params = {
        "parkCode": park_code,
        "dateStart": first_date.isoformat(),
        "dateEnd": (first_date + SCHEDULE_PERIOD).isoformat(),
    }
    records = await client.fetch_records("/events", EventRecord, params, get_page_number_params)
    return {park_code: ProgramList(build_programs(records))}
