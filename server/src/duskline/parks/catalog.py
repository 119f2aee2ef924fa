"""The bundled, model-written content of each US national park."""

import tomllib
from functools import cache
from importlib.resources import files
from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field

from duskline.errors import NotFoundError
from duskline.forecast.regions import format_region_id
from duskline.parks.schemas import ViewingSpot

# The National Park Service administers Sequoia and Kings Canyon as one unit.
PROVIDER_CODE_BY_PARK_CODE = {"sequ": "seki", "kica": "seki"}

Month = Annotated[int, Field(ge=1, le=12)]


class Park(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True)

    code: str
    name: str
    viewing_spots: list[ViewingSpot] = Field(min_length=1)
    programs: list[str]
    campgrounds: list[str]
    busy_months: list[Month]
    quiet_months: list[Month]
    access_notes: str

    @property
    def provider_code(self) -> str:
        return PROVIDER_CODE_BY_PARK_CODE.get(self.code, self.code)

    @property
    def region_id(self) -> str:
        main_spot = self.viewing_spots[0]
        return format_region_id(main_spot.lat, main_spot.lon)


@cache
def load_parks() -> dict[str, Park]:
    parks = (
        Park(code=file.name.removesuffix(".toml"), **tomllib.loads(file.read_text("utf-8")))
        for file in files("duskline.parks").joinpath("content").iterdir()
        if file.name.endswith(".toml")
    )
    return {park.code: park for park in sorted(parks, key=lambda park: park.code)}


def list_provider_codes() -> list[str]:
    return sorted({park.provider_code for park in load_parks().values()})


def get_park_by_code(park_code: str) -> Park:
    park = load_parks().get(park_code.lower())
    if park is None:
        raise NotFoundError("parkCode is not the code of a US national park, such as yell.")
    return park
