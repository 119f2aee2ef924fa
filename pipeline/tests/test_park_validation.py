import pytest

from duskline_pipeline.catalog.park_names import remove_designation
from duskline_pipeline.catalog.tables import ParkRow, read_park_tables
from duskline_pipeline.catalog.validation import validate_rows
from duskline_pipeline.paths import Paths

HARZ = ParkRow(
    country_code="DE", id="de-harz", name="Harz", kind="nationalPark", lat=51.8, lon=10.6
)


def create_row(**changes):
    return HARZ.model_copy(update={"id": "de-other", "name": "Other", "lat": 52.0, **changes})


@pytest.mark.parametrize(
    ("row", "expected_cause"),
    [
        (create_row(id="de-harz"), "duplicate id"),
        (create_row(name="Harz National Park"), "duplicate of de-harz"),
        (create_row(lat=51.8), "same position as de-harz"),
        (create_row(lat=46.0, lon=3.0), "46.0, 3.0 is in FR, not DE"),
        (create_row(lat=45.0, lon=-30.0), "45.0, -30.0 is at sea, over 60 km from the coast"),
    ],
)
def test_row_is_rejected_with_its_cause(geography, row, expected_cause):
    accepted, rejections = validate_rows([HARZ, row], geography)

    assert accepted == [HARZ]
    assert [rejection.cause for rejection in rejections] == [expected_cause]


def test_distant_parks_may_share_a_name(geography):
    assert validate_rows([HARZ, create_row(name="Harz", lat=48.5)], geography)[1] == []


def test_marine_park_moves_to_the_nearest_land(geography):
    row = create_row(country_code="FR", name="Parc marin", lat=45.0, lon=-1.4)

    [accepted], _ = validate_rows([row], geography)

    assert (accepted.lat, accepted.lon) == (45.0, -1.0)


def test_park_on_an_island_that_the_outline_omits_stays_in_position(geography):
    heligoland = create_row(lat=54.18, lon=7.885)

    assert validate_rows([heligoland], geography) == ([heligoland], [])


def test_committed_tables_are_well_formed():
    rows, errors = read_park_tables(Paths().park_tables_directory)

    assert errors == []
    assert len({row.id for row in rows}) == len(rows) > 3000


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Harz National Park", "Harz"),
        ("Nationalpark Harz", "Harz"),
        ("Parque nacional de Doñana", "Doñana"),
        ("Parque Nacional Desembarco del Granma", "Desembarco del Granma"),
        ("parc national d'Etosha", "Etosha"),
        ("知床国立公園", "知床"),
        ("Minami Bōsō Quasi-National Park", "Minami Bōsō Quasi-National Park"),
    ],
)
def test_designation_is_removed_from_a_name(name, expected):
    assert remove_designation(name) == expected
