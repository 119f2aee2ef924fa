from pydantic import AwareDatetime, Field

from duskline.schemas import Schema


class AuroraCell(Schema):
    lon: int = Field(ge=-180, lt=180)
    lat: int = Field(ge=-90, le=90)
    prob: int = Field(ge=0, le=100, description="Probability in percent.")


class AuroraGrid(Schema):
    fetched_at: AwareDatetime
    forecast_time: AwareDatetime = Field(description="The instant that the grid predicts.")
    cells: list[AuroraCell] = Field(description="One-degree cells with `prob` of 10 or more.")
