from datetime import date

import httpx2
import pytest

from duskline_pipeline.catalog.step import build_catalog
from duskline_pipeline.catalog.tables import read_park_tables
from duskline_pipeline.errors import PipelineError
from duskline_pipeline.importers.runner import run_import
from duskline_pipeline.importers.wikidata import import_parks
from duskline_pipeline.manifest import read_manifest

pytestmark = pytest.mark.usefixtures("retry_delays")

ENTITY = "http://www.wikidata.org/entity/"
COLUMNS = "coordinate,countryCode,nameEn,nameEs,nameDe,nameFr,nameJa,nameMul"
HAINICH = f"{ENTITY}Q2,Point(10.43 51.08),DE,Hainich National Park,,,,,"
RHOEN = f"{ENTITY}Q9,{ENTITY}Q72114283,Point(9.95 50.45),DE,Rhön,,,,,"


def import_rows(paths, park_lines, dark_sky_lines=(RHOEN,)):
    def handle_request(request):
        assert request.headers["Accept"] == "text/csv"
        if "?category" in request.url.params["query"]:
            lines = [f"item,category,{COLUMNS}", *dark_sky_lines]
        else:
            lines = [f"item,{COLUMNS}", *park_lines]
        return httpx2.Response(200, text="\r\n".join(lines) + "\r\n")

    client = httpx2.Client(transport=httpx2.MockTransport(handle_request))
    run_import(
        lambda staged: import_parks(client, "http://wikidata.test", date(2027, 1, 1), staged),
        [build_catalog],
        paths,
    )
    return {row.id: row for row in read_park_tables(paths.park_tables_directory)[0]}


def test_new_items_are_added_and_current_rows_stay(paths):
    rows = import_rows(paths, [HAINICH])

    assert {row.id: (row.name, row.kind, row.dark_sky_category) for row in rows.values()} == {
        "au-3": ("Warrumbungle", "nationalPark", None),
        "de-harz": ("Harz", "nationalPark", None),
        "de-q2": ("Hainich", "nationalPark", None),
        "de-q9": ("Rhön", "darkSite", "reserve"),
    }
    assert read_manifest(paths.output_directory).datasets["parks"].basis == "publishedData"


@pytest.mark.parametrize(
    "line",
    [
        f"{ENTITY}Q1,Point(10.7 51.7),DE,Harz National Park,,,parc national du Harz,,",
        f"{ENTITY}Q1,Point(10.7 51.7),DE,Hartz Mountains,,,parc national du Harz,,",
        f"{ENTITY}Q1,Point(10.7 51.7),,,,,parc national du Harz,,Harz",
    ],
)
def test_matched_row_keeps_its_id_and_takes_position_and_translations(paths, line):
    rows = import_rows(paths, [line])

    harz = rows["de-harz"]
    assert (harz.lat, harz.lon, harz.local_names) == (51.7, 10.7, {"fr": "Harz", "ja": "ハルツ"})
    assert "de-q1" not in rows


def test_park_at_the_same_position_under_another_name_is_matched(paths):
    assert "de-q1" not in import_rows(paths, [f"{ENTITY}Q1,Point(10.58 51.79),DE,Brocken,,,,,"])


def test_certified_national_park_stays_one_place(paths):
    certification = f"{ENTITY}Q2,{ENTITY}Q52216504,Point(10.43 51.08),DE,Hainich,,,,,"

    hainich = import_rows(paths, [HAINICH], [certification])["de-q2"]

    assert (hainich.kind, hainich.dark_sky_category) == ("nationalPark", "park")


def test_repeated_item_uses_its_valid_coordinate(paths):
    rows = import_rows(paths, [f"{ENTITY}Q2,Point(-30 45),DE,Hainich National Park,,,,,", HAINICH])

    assert (rows["de-q2"].lat, rows["de-q2"].lon) == (51.08, 10.43)


def test_us_unnamed_and_misplaced_items_are_skipped(paths):
    lines = [
        f"{ENTITY}Q4,Point(-110.5 44.6),US,Yellowstone National Park,,,,,",
        f"{ENTITY}Q5,Point(9 52),DE,,,,,,",
        f"{ENTITY}Q6,Point(3 46),DE,Misplaced,,,,,",
        f"{ENTITY}Q7,http://www.wikidata.org/.well-known/genid/1,DE,Unknown position,,,,,",
    ]

    assert import_rows(paths, lines).keys() == {"au-3", "de-harz", "de-q9"}


def test_second_import_changes_nothing(paths, read_committed_files):
    import_rows(paths, [HAINICH])
    expected = read_committed_files()

    import_rows(paths, [HAINICH])

    assert read_committed_files() == expected


def test_result_cut_short_by_a_timeout_changes_nothing(paths, read_committed_files):
    expected = read_committed_files()

    with pytest.raises(PipelineError, match="row 3 of the result is malformed"):
        import_rows(paths, [HAINICH], [RHOEN, "java.util.concurrent.TimeoutException"])

    assert read_committed_files() == expected
