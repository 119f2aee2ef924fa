"""The row types of `tables/sky`."""

from typing import Annotated, Literal, Self

from pydantic import BaseModel, ConfigDict, Field, model_validator
from pydantic.alias_generators import to_camel

from duskline_pipeline.geonames import LANGUAGES

Name = Annotated[str, Field(min_length=1)]
Slug = Annotated[str, Field(pattern=r"^[a-z0-9-]+$")]
Longitude = Annotated[float, Field(ge=0, lt=360)]


class NamedRow(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, extra="forbid")

    en: Name
    es: Name
    de: Name
    fr: Name
    ja: Name

    def build_record(self, *excluded_fields: str) -> dict[str, object]:
        """Return the fields in camel case, with the language columns grouped under `names`."""
        fields = self.model_dump(by_alias=True, exclude={*LANGUAGES, *excluded_fields})
        return fields | {"names": self.model_dump(include=set(LANGUAGES))}


class StarNameRow(NamedRow):
    hip: int


class SightRow(NamedRow):
    id: Slug
    source_id: Name
    """The object's id in d3-celestial, which supplies its position, magnitude and size."""
    designation: Name
    category: Literal["openCluster", "globularCluster", "nebula", "galaxy", "starCloud", "asterism"]
    min_sky_mag: float = Field(ge=16, le=22)
    rank: int = Field(ge=1, le=3)


class ShowerRow(NamedRow):
    id: Slug
    start_longitude_deg: Longitude
    peak_longitude_deg: Longitude
    end_longitude_deg: Longitude
    ra_deg: Longitude
    dec_deg: float = Field(ge=-90, le=90)
    ra_drift: float
    dec_drift: float
    min_zhr: int = Field(gt=0)
    max_zhr: int
    population_index: float = Field(gt=1)
    rise_slope: float = Field(gt=0)
    fall_slope: float = Field(gt=0)

    @model_validator(mode="after")
    def check_ranges(self) -> Self:
        if not self.start_longitude_deg < self.peak_longitude_deg < self.end_longitude_deg:
            raise ValueError("peak_longitude_deg must lie between the start and end longitudes")
        if self.min_zhr > self.max_zhr:
            raise ValueError(f"min_zhr {self.min_zhr} exceeds max_zhr {self.max_zhr}")
        return self


class ConstellationNameRow(BaseModel):
    """Replaces a name that d3-celestial mistranslates or gives in an unusual form."""

    id: Name
    language: Literal["en", "es", "de", "fr", "ja"]
    name: Name
