from duskline_pipeline.build import CATALOG_FILE_NAME
from duskline_pipeline.catalog.database import CatalogContents, write_catalog
from duskline_pipeline.catalog.datasets import PARKS_DATASET, PUBLISHED_DATASETS
from duskline_pipeline.catalog.parks import convert_park_row, load_park_rows
from duskline_pipeline.catalog.tables import ParkRow
from duskline_pipeline.catalog.towns import select_towns
from duskline_pipeline.clouds import ESTIMATED_CLOUD_DATASET, build_cloud_grid
from duskline_pipeline.errors import PipelineError
from duskline_pipeline.geography import Geography, build_land_grid, load_geography
from duskline_pipeline.geonames import load_region_names, load_settlements, load_translations
from duskline_pipeline.glow.image_model import IMAGE_GLOW_DATASET, load_image_glow_grid
from duskline_pipeline.imports import read_imported_dataset, read_imported_grid
from duskline_pipeline.manifest import Dataset
from duskline_pipeline.paths import Paths


def build_catalog(paths: Paths) -> dict[str, Dataset]:
    cache_directory = paths.cache_directory
    geography = load_geography(cache_directory)
    parks = [convert_park_row(row, geography) for row in require_valid_rows(paths, geography)]
    towns = select_towns(load_settlements(cache_directory), load_translations(cache_directory))
    contents = CatalogContents(
        places=parks + towns,
        region_names=load_region_names(cache_directory),
        glow=read_imported_grid("glow", paths) or load_image_glow_grid(cache_directory),
        land=build_land_grid(geography),
        cloud=read_imported_grid("clouds", paths)
        or build_cloud_grid(paths.tables_directory / "cloud_anchors.csv"),
    )
    write_catalog(contents, paths.output_directory / CATALOG_FILE_NAME)
    return PUBLISHED_DATASETS | {
        "parks": read_imported_dataset("parks", paths) or PARKS_DATASET,
        "glow": read_imported_dataset("glow", paths) or IMAGE_GLOW_DATASET,
        "clouds": read_imported_dataset("clouds", paths) or ESTIMATED_CLOUD_DATASET,
    }


def require_valid_rows(paths: Paths, geography: Geography) -> list[ParkRow]:
    rows, errors = load_park_rows(paths, geography)
    if errors:
        lines = [*errors, f"Errors in the park tables: {len(errors)}"]
        raise PipelineError("\n".join(lines))
    return rows
