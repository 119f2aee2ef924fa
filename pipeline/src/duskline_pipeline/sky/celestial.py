"""Converts d3-celestial's GeoJSON. Output positions are J2000, in degrees."""

import json
from pathlib import Path
from typing import Any

from duskline_pipeline.errors import PipelineError
from duskline_pipeline.geonames import LANGUAGES
from duskline_pipeline.sky.tables import ConstellationNameRow, SightRow, StarNameRow

Feature = dict[str, Any]
Record = dict[str, Any]

SUN_LIKE_COLOR_INDEX = 0.65


def read_features(path: Path) -> list[Feature]:
    features: list[Feature] = json.loads(path.read_bytes())["features"]
    return features


def convert_point(point: list[float]) -> tuple[float, float]:
    """Return right ascension in 0..360 and declination; GeoJSON longitudes are -180..180."""
    return round(point[0] % 360, 2) % 360, round(point[1], 2)


def build_stars(features: list[Feature]) -> list[tuple[float, float, float, float]]:
    """Return `(ra, dec, magnitude, B-V)` rows, brightest first."""
    return [
        (
            *convert_point(feature["geometry"]["coordinates"]),
            feature["properties"]["mag"],
            round(float(feature["properties"]["bv"] or SUN_LIKE_COLOR_INDEX), 2),
        )
        for feature in sorted(features, key=lambda star: (star["properties"]["mag"], star["id"]))
    ]


def build_named_stars(features: list[Feature], rows: list[StarNameRow]) -> list[Record]:
    features_by_id = {feature["id"]: feature for feature in features}
    records = [
        {"id": str(row.hip)}
        | row.build_record("hip")
        | _describe_object(_get_feature(features_by_id, row.hip))
        for row in rows
    ]
    return sorted(records, key=lambda record: record["magnitude"])


def build_sights(features: list[Feature], rows: list[SightRow]) -> list[Record]:
    """Join `rows` with `features`. Of two features with one id, the later is used."""
    features_by_id = {feature["id"]: feature for feature in features}
    records = []
    for row in rows:
        feature = _get_feature(features_by_id, row.source_id)
        major_axis_arcmin = float(feature["properties"]["dim"].split("x")[0])
        records.append(
            row.build_record("source_id")
            | _describe_object(feature)
            | {"sizeDeg": round(major_axis_arcmin / 60, 2)}
        )
    return records


def build_constellations(
    label_features: list[Feature], line_features: list[Feature], rows: list[ConstellationNameRow]
) -> list[Record]:
    """Return one record per constellation. Serpens, which has two parts, keeps its first label."""
    records: dict[str, Record] = {}
    for feature in label_features:
        properties = feature["properties"]
        # The source's `en` is a translation ("Air Pump"); English charts use the Latin name.
        names = {language: properties[language] for language in LANGUAGES}
        record = {
            "id": feature["id"],
            "rank": int(properties["rank"]),
            **_describe_position(feature),
            "names": names | {"en": properties["name"]},
            "lines": [],
        }
        records.setdefault(feature["id"], record)
    for feature in line_features:
        for line in feature["geometry"]["coordinates"]:
            records[feature["id"]]["lines"].append([convert_point(point) for point in line])
    for row in rows:
        _get_feature(records, row.id)["names"][row.language] = row.name
    return list(records.values())


def _get_feature(features_by_id: dict[Any, Feature], feature_id: int | str) -> Feature:
    if feature_id not in features_by_id:
        raise PipelineError(f"tables/sky names the id {feature_id!r}, which d3-celestial lacks")
    return features_by_id[feature_id]


def _describe_position(feature: Feature) -> Record:
    ra_deg, dec_deg = convert_point(feature["geometry"]["coordinates"])
    return {"raDeg": ra_deg, "decDeg": dec_deg}


def _describe_object(feature: Feature) -> Record:
    return _describe_position(feature) | {"magnitude": float(feature["properties"]["mag"])}
