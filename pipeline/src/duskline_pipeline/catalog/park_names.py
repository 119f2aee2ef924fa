"""Recognizes one park under the names that different sources give it."""

import re
from collections.abc import Iterable

from duskline_pipeline.catalog.search_terms import split_words
from duskline_pipeline.catalog.tables import ParkRow
from duskline_pipeline.geodesy import compute_distance_km

SAME_PARK_DISTANCE_KM = 150
DESIGNATION = re.compile(
    r"^(national park|nationalpark|parque nacional|parc national)( (of|de|du|des|del)\b)? +(d['’])?"
    r"| national park$|[ -]nationalpark$|国立公園$",
    re.IGNORECASE,
)
GENERIC_WORDS = {"national", "park", "international", "dark", "sky", "the", "of", "de", "del", "la"}


def remove_designation(name: str) -> str:
    """Drop "National Park" and its translations, which the app shows as the place's kind."""
    return DESIGNATION.sub("", name).strip() or name


def get_name_key(name: str) -> str:
    words = split_words(remove_designation(name))
    return "".join(word for word in words if word not in GENERIC_WORDS).replace("'", "")


class ParkIndex:
    """Finds the row that has the same country and name as another, and lies near it."""

    def __init__(self, rows: Iterable[ParkRow] = ()) -> None:
        self._rows_by_key: dict[tuple[str, str], list[ParkRow]] = {}
        for row in rows:
            self.add_row(row)

    def add_row(self, row: ParkRow) -> None:
        self._rows_by_key.setdefault((row.country_code, get_name_key(row.name)), []).append(row)

    def find_match(self, row: ParkRow) -> ParkRow | None:
        for other in self._rows_by_key.get((row.country_code, get_name_key(row.name)), []):
            if compute_distance_km(row.lat, row.lon, other.lat, other.lon) <= SAME_PARK_DISTANCE_KM:
                return other
        return None
