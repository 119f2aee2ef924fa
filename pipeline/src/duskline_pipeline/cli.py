from typing import Annotated

import typer

from duskline_pipeline.build import run_steps
from duskline_pipeline.catalog.step import require_valid_rows
from duskline_pipeline.errors import PipelineError
from duskline_pipeline.geography import load_geography
from duskline_pipeline.paths import Paths
from duskline_pipeline.steps import STEPS

app = typer.Typer(help="Builds the data in assets/data.", no_args_is_help=True)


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


def main() -> None:
    try:
        app()
    except PipelineError as error:
        raise SystemExit(str(error)) from None
