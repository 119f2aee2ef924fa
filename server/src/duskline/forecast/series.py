from datetime import datetime, timedelta

from pydantic import AwareDatetime, BaseModel

HOUR = timedelta(hours=1)


class HourlySeries(BaseModel):
    """The cached form of a cell: one column per upstream variable, one value per hour."""

    start_time: AwareDatetime
    hour_count: int
    columns: dict[str, list[float | None]]

    def list_times(self) -> list[datetime]:
        return [self.start_time + HOUR * index for index in range(self.hour_count)]

    def align_column(self, name: str, timeline: "HourlySeries") -> list[float | None]:
        """Return column `name` at the hours of `timeline`, with None where it has no value."""
        values = self.columns[name]
        offset = (timeline.start_time - self.start_time) // HOUR
        padding: list[float | None] = [None] * timeline.hour_count
        shifted = values[offset:] if offset >= 0 else padding[:-offset] + values
        return (shifted + padding)[: timeline.hour_count]
