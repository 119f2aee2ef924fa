from datetime import date
from pathlib import Path
from typing import Annotated

import typer

from duskline_pipeline.build import run_steps
from duskline_pipeline.catalog.step import require_valid_rows
from duskline_pipeline.errors import PipelineError
from duskline_pipeline.geography import load_geography
from duskline_pipeline.glow.convolution import Resolution
from duskline_pipeline.importers import nasa_power, viirs, wikidata
from duskline_pipeline.importers.download import create_client
from duskline_pipeline.importers.runner import Importer, run_import
from duskline_pipeline.paths import Paths
from duskline_pipeline.steps import STEPS

app = typer.Typer(help="Builds the data in assets/data.", no_args_is_help=True)
import_app = typer.Typer(help="Import a better source, then rebuild.", no_args_is_help=True)
app.add_typer(import_app, name="import")


@app.command("build")
def build_data(
    step_names: Annotated[
        list[str] | None,
        typer.Argument(metavar="[STEP]...", help=f"Any of {', '.join(STEPS)}. Default: all."),
    ] = None,
) -> None:
    """Build assets/data."""
    if unknown_names := set(step_names or ()) - STEPS.keys():
        raise typer.BadParameter(f"{', '.join(sorted(unknown_names))}; expected {', '.join(STEPS)}")
    run_steps([STEPS[name] for name in step_names or STEPS], Paths())


@app.command("validate")
def validate_tables() -> None:
    """List each rejected row of the park tables with its cause."""
    paths = Paths()
    rows = require_valid_rows(paths, load_geography(paths.cache_directory))
    country_count = len({row.country_code for row in rows})
    dark_sky_count = sum(row.dark_sky_category is not None for row in rows)
    typer.echo(f"{len(rows)} places, {country_count} countries, {dark_sky_count} dark-sky places")


@import_app.command("wikidata")
def import_wikidata(
    url: Annotated[str, typer.Option(help="SPARQL endpoint.")] = wikidata.URL,
) -> None:
    """Update the park tables from Wikidata, keeping existing ids."""
    with create_client() as client:
        _run_import(lambda paths: wikidata.import_parks(client, url, date.today(), paths))


@import_app.command("clouds")
def import_clouds(
    end_year: Annotated[int, typer.Option(help="Last of the ten years.")] = date.today().year - 1,
    url: Annotated[str, typer.Option(help="Regional climatology endpoint.")] = nasa_power.URL,
) -> None:
    """Replace usual clouds with ten years of NASA POWER night cloud records."""
    with create_client() as client:
        _run_import(lambda paths: nasa_power.import_clouds(client, url, end_year, paths))


@import_app.command("glow")
def import_glow(
    radiance_path: Annotated[
        Path, typer.Argument(exists=True, dir_okay=False, help="Global VIIRS radiance GeoTIFF.")
    ],
    measurements_path: Annotated[
        Path, typer.Argument(exists=True, dir_okay=False, help="CSV with columns lat, lon, mag.")
    ],
    year: Annotated[int, typer.Option(help="Year that the GeoTIFF covers.")],
) -> None:
    """Replace sky glow with a model of VIIRS radiance, fitted to measurements."""
    _run_import(
        lambda paths: viirs.import_glow(radiance_path, measurements_path, year, Resolution(), paths)
    )


def _run_import(importer: Importer) -> None:
    run_import(importer, STEPS.values(), Paths())


def main() -> None:
    try:
        app()
    except PipelineError as error:
        raise SystemExit(str(error)) from None
