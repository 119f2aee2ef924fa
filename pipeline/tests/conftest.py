"""A miniature world in the source packages' own formats, so that no test downloads anything."""

import json

import numpy as np
import polib
import pytest

from duskline_pipeline import packages
from duskline_pipeline.geography import load_geography
from duskline_pipeline.geonames import LANGUAGES
from duskline_pipeline.glow.image_model import IMAGE_GLOW_DATASET
from duskline_pipeline.grid import Grid
from duskline_pipeline.importers.download import send_request
from duskline_pipeline.imports import write_import
from duskline_pipeline.paths import Paths
from duskline_pipeline.sources import get_source_directory

TABLE_HEADER = "id,name,kind,dark_sky_category,lat,lon,name_es,name_de,name_fr,name_ja\n"


def create_topology(objects):
    """Encode `{object name: [(id, properties, (west, south, east, north))]}` as TopoJSON."""
    arcs, encoded_objects = [], {}
    for name, features in objects.items():
        geometries = []
        for feature_id, properties, (west, south, east, north) in features:
            width, height = east - west, north - south
            geometries.append(
                {
                    "type": "Polygon",
                    "id": feature_id,
                    "properties": properties,
                    "arcs": [[len(arcs)]],
                }
            )
            arcs.append([[west, south], [0, height], [width, 0], [0, -height], [-width, 0]])
        encoded_objects[name] = {"geometries": geometries}
    transform = {"scale": [1, 1], "translate": [0, 0]}
    return json.dumps({"transform": transform, "arcs": arcs, "objects": encoded_objects})


def format_geoname(geoname_id, name, lat, lon, code, country, admin1, population, zone):
    columns = [geoname_id, name, name, "", lat, lon, "P", code, country, "", admin1, "", "", ""]
    return "\t".join(map(str, [*columns, population, "", 500, zone, "2020-01-01"])) + "\n"


def write_sources(cache_directory):
    def create_path(source, name):
        path = get_source_directory(source, cache_directory) / name
        path.parent.mkdir(parents=True, exist_ok=True)
        return path

    countries = [
        ("276", {"name": "Germany"}, (8, 48, 13, 54)),
        ("250", {"name": "France"}, (-1, 44, 8, 49)),
        ("036", {"name": "Australia"}, (120, -32, 150, -20)),
    ]
    details = {
        "lakes": [(None, {}, (10, 50, 11, 51))],
        "subunits": [("NSW", {"gu": "AUS"}, (141, -32, 150, -29))],
    }
    texts = {
        (packages.NATURAL_EARTH_COUNTRIES, "countries-10m.json"): create_topology(
            {"countries": countries}
        ),
        (packages.NATURAL_EARTH_LAKES_AND_STATES, "dist/world_50m.json"): create_topology(details),
        (packages.GEONAMES_REGIONS, "admin1.json"): json.dumps(
            [{"code": "DE.02", "name": "Bavaria"}, {"code": "AU.02", "name": "New South Wales"}]
        ),
        (packages.GEONAMES_TOWNS, "dist/cities500.txt"): (
            format_geoname(1, "Munich", 48.14, 11.58, "PPLA", "DE", "02", 1260391, "Europe/Berlin")
            + format_geoname(2, "Pasing", 48.14, 11.45, "PPLX", "DE", "02", 40000, "Europe/Berlin")
        ),
        (packages.GEONAMES_AUSTRALIA, "data/AU.txt"): (
            format_geoname(3, "Warrumbungle National Park", -31.3, 149, "PRK", "AU", "02", 0, "")
            + format_geoname(4, "National Park School", -31, 148, "SCH", "AU", "02", 0, "")
        ),
    }
    for (source, name), text in texts.items():
        create_path(source, f"package/{name}").write_text(text, encoding="utf-8")
    for language in LANGUAGES:
        translations = polib.MOFile()
        translations.append(
            polib.MOEntry(msgid="1", msgstr="München" if language == "de" else "Munich")
        )
        name = f"usr/share/locale/{language}/LC_MESSAGES/geonames.mo"
        translations.save(str(create_path(packages.GEONAMES_TRANSLATIONS, name)))


@pytest.fixture
def paths(tmp_path):
    paths = Paths(*(tmp_path / name for name in ("tables", "imports", "cache", "output")))
    write_sources(paths.cache_directory)
    paths.park_tables_directory.mkdir(parents=True)
    (paths.park_tables_directory / "DE.csv").write_text(
        TABLE_HEADER + "de-harz,Harz,nationalPark,,51.78,10.57,,,,ハルツ\n", encoding="utf-8"
    )
    (paths.tables_directory / "cloud_anchors.csv").write_text(
        f"name,lat,lon,months\nNorth,51.5,10.5{',70' * 12}\nSouth,-31.5,149.5{',30' * 12}\n"
    )
    # An imported grid spares each test the full-resolution glow model.
    write_import("glow", IMAGE_GLOW_DATASET, Grid(np.full((140, 360, 1), 40, np.uint8), -60), paths)
    return paths


@pytest.fixture
def geography(paths):
    return load_geography(paths.cache_directory)


@pytest.fixture
def read_committed_files(paths):
    directories = (paths.tables_directory, paths.imports_directory, paths.output_directory)
    return lambda: {
        path: path.read_bytes()
        for directory in directories
        for path in directory.rglob("*")
        if path.is_file()
    }


@pytest.fixture
def retry_delays(monkeypatch):
    """Record the delays between attempts instead of sleeping."""
    delays = []
    monkeypatch.setattr(send_request.retry, "sleep", delays.append)
    return delays
