"""Decodes the polygons of a quantized TopoJSON file."""

import json
from collections.abc import Iterator
from pathlib import Path
from typing import Any

import numpy as np
import shapely
from shapely.affinity import translate
from shapely.geometry.base import BaseGeometry

from duskline_pipeline.geodesy import FloatArray

WORLD_BOUNDS = shapely.box(-180, -90, 180, 90)


def read_features(path: Path, object_name: str) -> Iterator[tuple[dict[str, Any], BaseGeometry]]:
    """Yield each feature's properties, with its `id`, and its geometry split at ±180°."""
    topology = json.loads(path.read_bytes())
    transform = topology["transform"]
    arcs = [
        np.cumsum(arc, axis=0) * transform["scale"] + transform["translate"]
        for arc in topology["arcs"]
    ]
    for feature in topology["objects"][object_name]["geometries"]:
        polygons = [feature["arcs"]] if feature["type"] == "Polygon" else feature.get("arcs", [])
        geometry = shapely.union_all([_decode_polygon(rings, arcs) for rings in polygons])
        yield {"id": feature.get("id"), **feature.get("properties", {})}, geometry


def _decode_polygon(rings: list[list[int]], arcs: list[FloatArray]) -> BaseGeometry:
    areas = sorted((_decode_ring(ring, arcs) for ring in rings), key=lambda area: -area.area)
    return areas[0].difference(shapely.union_all(areas[1:]))


def _decode_ring(arc_indexes: list[int], arcs: list[FloatArray]) -> BaseGeometry:
    points = np.concatenate([arcs[i] if i >= 0 else arcs[~i][::-1] for i in arc_indexes])
    if len(points) < 4:
        return shapely.Polygon()
    points[:, 0] = np.unwrap(points[:, 0], period=360)
    if abs(points[-1, 0] - points[0, 0]) > 180:
        # Only Antarctica's coast circles the globe; close it through the South Pole.
        points = np.vstack([points, [points[-1, 0], -90], [points[0, 0], -90]])
    area = shapely.Polygon(points).buffer(0)
    if WORLD_BOUNDS.contains(area.envelope):
        return area
    return shapely.union_all(
        [translate(area, offset).intersection(WORLD_BOUNDS).buffer(0) for offset in (-360, 0, 360)]
    )
