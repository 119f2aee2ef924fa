"""Simplifies land and borders, and cuts them into tiles of SVG path data."""

from collections.abc import Iterable
from dataclasses import dataclass
from itertools import product

import numpy as np
import shapely
from shapely.geometry.base import BaseGeometry

from duskline_pipeline.geography import Geography
from duskline_pipeline.maps.mercator import format_tile_key, project_points

TILE_EXTENT = 2048
"""Path units along each side of a tile."""
TILE_MARGIN = 16
"""Path units kept beyond each side, so that the strokes of cut edges fall outside the tile."""
TOLERANCE = 1.8
MIN_AREA = 8


@dataclass(frozen=True)
class Outlines:
    """Geometries in world units."""

    land: BaseGeometry
    country_borders: BaseGeometry
    state_borders: BaseGeometry


def build_outlines(geography: Geography) -> Outlines:
    land = shapely.union_all(list(geography.countries.values()))
    lakes = shapely.union_all(geography.lakes)
    geometries = (
        land.difference(lakes),
        _find_shared_edges(geography.countries.values()),
        _find_shared_edges(geography.states.values()),
    )
    return Outlines(*(shapely.transform(geometry, project_points) for geometry in geometries))


def encode_outline_tiles(outlines: Outlines, level: int) -> dict[str, dict[str, str]]:
    """Return the paths of each tile of `level` that has land, by tile key."""
    tile_count = 2**level
    scale = tile_count * TILE_EXTENT
    layers = {
        "land": _simplify_parts(outlines.land, scale),
        "countryBorders": _simplify_parts(outlines.country_borders, scale),
        "stateBorders": _simplify_parts(outlines.state_borders, scale),
    }
    tiles = {}
    for column, row in product(range(tile_count), repeat=2):
        paths = {name: _encode_tile(geometry, column, row) for name, geometry in layers.items()}
        if paths["land"]:
            tiles[format_tile_key(level, column, row)] = paths
    return tiles


def _find_shared_edges(areas: Iterable[BaseGeometry]) -> BaseGeometry:
    boundaries = shapely.boundary(list(areas))
    first_indexes, second_indexes = shapely.STRtree(boundaries).query(boundaries, "intersects")
    is_pair = first_indexes < second_indexes
    edges = shapely.intersection(
        boundaries[first_indexes[is_pair]], boundaries[second_indexes[is_pair]]
    )
    return shapely.line_merge(shapely.GeometryCollection(list(edges)))


def _simplify_parts(geometry: BaseGeometry, scale: int) -> BaseGeometry:
    parts = shapely.get_parts(shapely.transform(geometry, lambda points: points * scale))
    visible_parts = [part for part in parts if part.geom_type != "Polygon" or part.area >= MIN_AREA]
    return shapely.GeometryCollection([part.simplify(TOLERANCE) for part in visible_parts])


def _encode_tile(geometry: BaseGeometry, column: int, row: int) -> str:
    origin = np.array([column, row]) * TILE_EXTENT
    (left, top), (right, bottom) = origin - TILE_MARGIN, origin + TILE_EXTENT + TILE_MARGIN
    commands = []
    for part in shapely.get_parts(shapely.clip_by_rect(geometry, left, top, right, bottom)):
        for line in shapely.get_rings(part) if part.geom_type == "Polygon" else [part]:
            points = np.rint(shapely.get_coordinates(line) - origin).astype(int)
            deltas = " ".join(map(str, np.diff(points, axis=0).flat)).replace(" -", "-")
            commands.append(f"M{points[0, 0]} {points[0, 1]}l{deltas}")
    return "".join(commands)
