import sqlite3
from contextlib import closing

import pytest

from duskline_pipeline.build import run_steps
from duskline_pipeline.catalog.step import build_catalog
from duskline_pipeline.errors import PipelineError
from duskline_pipeline.manifest import read_manifest
from duskline_pipeline.sources import compute_sha256


def query_catalog(paths, sql):
    with closing(sqlite3.connect(paths.output_directory / "catalog.db")) as connection:
        return connection.execute(sql).fetchall()


def test_catalog_holds_towns_table_rows_and_australian_parks_by_prominence(paths):
    run_steps([build_catalog], paths)

    assert query_catalog(paths, "SELECT id, name, local_names, region_code FROM places") == [
        ("town-1", "Munich", '{"de":"München"}', "DE.02"),
        ("de-harz", "Harz", '{"ja":"ハルツ"}', None),
        ("au-3", "Warrumbungle", None, "AU.02"),
    ]


def test_park_gets_zone_glow_clouds_and_elevation_from_its_position(paths):
    run_steps([build_catalog], paths)

    [(zone, glow_step, cloud_pct, elevation_m)] = query_catalog(
        paths,
        "SELECT time_zones.name, glow_step, cloud_pct, elevation_m FROM places"
        " JOIN time_zones ON time_zones.id = time_zone_id WHERE places.id = 'de-harz'",
    )
    assert (zone, glow_step, list(cloud_pct)) == ("Europe/Berlin", 40, [70] * 12)
    assert 400 < elevation_m < 1100


def test_table_row_overrides_the_australian_park_of_the_same_name(paths):
    (paths.park_tables_directory / "AU.csv").write_text(
        "id,name,kind,dark_sky_category,lat,lon\nau-w,Warrumbungle,nationalPark,park,-31.28,149.01\n"
    )

    run_steps([build_catalog], paths)

    assert query_catalog(
        paths, "SELECT id, dark_sky_category FROM places WHERE country_code = 'AU'"
    ) == [("au-w", "park")]


def test_two_builds_give_identical_files(paths, read_committed_files):
    run_steps([build_catalog], paths)
    expected = read_committed_files()

    run_steps([build_catalog], paths)

    assert read_committed_files() == expected


def test_manifest_keeps_the_catalog_entries_when_another_step_runs_alone(paths):
    run_steps([build_catalog], paths)
    run_steps([lambda _: {}], paths)

    manifest = read_manifest(paths.output_directory)
    assert manifest.catalog_sha256 == compute_sha256(paths.output_directory / "catalog.db")
    assert manifest.datasets["clouds"].basis == "climateEstimate"


def test_rejected_rows_fail_the_build_with_their_causes(paths):
    with (paths.park_tables_directory / "DE.csv").open("a") as file:
        file.write("de-a,A,forest,,50,9,,,,\nde-b,B,darkSite,,46,3,,,,\n")

    with pytest.raises(PipelineError, match=r"DE.csv:3: kind.*\nde-b: .* is in FR, not DE"):
        run_steps([build_catalog], paths)


def test_failed_step_publishes_nothing_of_earlier_steps(paths):
    def fail_step(_):
        raise PipelineError("failed")

    with pytest.raises(PipelineError):
        run_steps([build_catalog, fail_step], paths)

    assert not paths.output_directory.exists()
