"""Manifest entries of the catalog's default sources."""

from duskline_pipeline.manifest import Dataset

PARKS_DATASET = Dataset(
    basis="modelWritten",
    source="Model-written tables of parks and dark-sky places",
    period="2027",
    licence="Part of Duskline",
    credit="Duskline",
)

PUBLISHED_DATASETS = {
    "towns": Dataset(
        basis="publishedData",
        source="GeoNames cities500, with its division names and translations",
        period="2023",
        licence="CC BY 4.0",
        credit="GeoNames",
    ),
    "australianParks": Dataset(
        basis="publishedData",
        source="GeoNames, Australia",
        period="2012",
        licence="CC BY 3.0",
        credit="GeoNames",
    ),
    "land": Dataset(
        basis="publishedData",
        source="Natural Earth countries at 1:10m, lakes and states at 1:50m",
        period="2018",
        licence="Public domain",
        credit="Natural Earth",
    ),
    "elevation": Dataset(
        basis="publishedData",
        source="Mapzen terrain tiles, as reduced to 5 arcminutes by pvlib",
        period="2017",
        licence="Open data, attribution required",
        credit="Mapzen and the USGS, NOAA and other terrain sources; pvlib",
    ),
    "timeZones": Dataset(
        basis="publishedData",
        source="Timezone Boundary Builder",
        period="2026",
        licence="ODbL 1.0",
        credit="© OpenStreetMap contributors",
    ),
    "countryNames": Dataset(
        basis="publishedData",
        source="Unicode CLDR",
        period="2026",
        licence="Unicode License v3",
        credit="Unicode, Inc.",
    ),
}
