"""The `sky` build step."""

import json
import shutil
from pathlib import Path

from PIL import Image

from duskline_pipeline.csv_rows import read_rows
from duskline_pipeline.manifest import Dataset
from duskline_pipeline.paths import Paths
from duskline_pipeline.sky import celestial
from duskline_pipeline.sky.milky_way import Blob, fit_blobs, rasterize_contours
from duskline_pipeline.sky.moon import render_near_side
from duskline_pipeline.sky.tables import (
    ConstellationNameRow,
    ShowerRow,
    SightRow,
    StarNameRow,
)
from duskline_pipeline.sources import Source, fetch_source

D3_CELESTIAL = Source(
    "npm",
    "d3-celestial",
    "0.7.35",
    "490796718c201e15f38c324bda5458fc4de22519313093bf261b628185eaae81",
)
STELLARIUM_DATA = Source(
    "debian",
    "stellarium-data",
    "0.22.2-1",
    "45aaebf39a814acbd6dcccea058c2f5651bcb5635599da03a215feeb51f4d5a5",
)

# In increasing order of precedence.
DEEP_SKY_FILE_NAMES = ("dsos.14.json", "dsos.bright.json", "dsos.6.json", "messier.json")

# The Milky Way contours omit the Magellanic Clouds, which look like detached parts of it.
BLOB_INTENSITY_BY_SIGHT_ID = {"large-magellanic-cloud": 0.7, "small-magellanic-cloud": 0.5}
BLOB_RADIUS_PER_SIGHT_SIZE = 0.7

DATASETS = {
    "stars": Dataset(
        basis="publishedData",
        source="d3-celestial 0.7.35: stars, constellations, Milky Way contours, deep-sky objects",
        period="J2000",
        licence="BSD-3-Clause",
        credit=(
            "© 2015 Olaf Frohn; XHIP (Anderson and Francis); IAU; José R. Vieira; "
            "Saguaro Astronomy Club; SEDS"
        ),
    ),
    "skyGuide": Dataset(
        basis="modelWritten",
        source="Model-written meteor showers, binocular sight ratings and translated names",
        period="Typical year",
        licence="Part of Duskline",
        credit="Duskline",
    ),
    "moon": Dataset(
        basis="publishedData",
        source="Lunar surface map from Stellarium 0.22.2",
        period="Not dated",
        licence="Public domain",
        credit="USGS Astrogeology Research Program; Clementine",
    ),
}


def build_sky(paths: Paths) -> dict[str, Dataset]:
    source_directory = fetch_source(D3_CELESTIAL, paths.cache_directory) / "package/data"
    output_directory = paths.output_directory / "sky"
    output_directory.mkdir()
    shutil.copyfile(source_directory.parent / "LICENSE", output_directory / "LICENSE.txt")
    for name, content in _build_documents(source_directory, paths.tables_directory / "sky").items():
        text = json.dumps(content, ensure_ascii=False, separators=(",", ":"))
        (output_directory / f"{name}.json").write_text(text + "\n", encoding="utf-8")

    stellarium_directory = fetch_source(STELLARIUM_DATA, paths.cache_directory)
    with Image.open(stellarium_directory / "usr/share/stellarium/textures/moon.png") as surface_map:
        render_near_side(surface_map).save(output_directory / "moon.png", optimize=True)
    return DATASETS


def _build_documents(source_directory: Path, tables_directory: Path) -> dict[str, object]:
    def read_features(*file_names: str) -> list[celestial.Feature]:
        return [
            feature
            for file_name in file_names
            for feature in celestial.read_features(source_directory / file_name)
        ]

    stars = read_features("stars.6.json")
    sights = celestial.build_sights(
        read_features(*DEEP_SKY_FILE_NAMES), read_rows(tables_directory / "sights.csv", SightRow)
    )
    return {
        "stars": celestial.build_stars(stars),
        "namedStars": celestial.build_named_stars(
            stars, read_rows(tables_directory / "star_names.csv", StarNameRow)
        ),
        "constellations": celestial.build_constellations(
            read_features("constellations.json"),
            read_features("constellations.lines.json"),
            read_rows(tables_directory / "constellation_names.csv", ConstellationNameRow),
        ),
        "sights": sights,
        "showers": [
            row.build_record() for row in read_rows(tables_directory / "showers.csv", ShowerRow)
        ],
        "milkyWay": _build_milky_way(read_features("mw.json"), sights),
    }


def _build_milky_way(
    contours: list[celestial.Feature], sights: list[celestial.Record]
) -> list[Blob]:
    levels = [
        [ring for polygon in contour["geometry"]["coordinates"] for ring in polygon]
        for contour in contours
    ]
    magellanic_clouds = [
        Blob(
            sight["raDeg"],
            sight["decDeg"],
            round(sight["sizeDeg"] * BLOB_RADIUS_PER_SIGHT_SIZE, 2),
            BLOB_INTENSITY_BY_SIGHT_ID[sight["id"]],
        )
        for sight in sights
        if sight["id"] in BLOB_INTENSITY_BY_SIGHT_ID
    ]
    return fit_blobs(rasterize_contours(levels)) + magellanic_clouds
