"""Chooses which towns the map names at each zoom."""

from collections.abc import Sequence

import numpy as np

from duskline_pipeline.catalog.place import Place
from duskline_pipeline.maps.mercator import project_points

WORLD_SIZE_PT = 256
"""The width of the world at zoom 0."""
MIN_LABEL_ZOOM = 4
MAX_LABEL_ZOOM = 7
LABEL_SPACING_PT = (100, 56)
MAX_TOWN_COUNT = 20_000

Label = tuple[str, float, float, int]
"""Place id, x and y in world units, and the lowest zoom that shows the label."""


def select_labels(towns: Sequence[Place]) -> list[Label]:
    """Give each town the lowest zoom from which it stays clear of every larger town's label."""
    candidates = sorted(towns, key=lambda town: -town.prominence)[:MAX_TOWN_COUNT]
    points = project_points(np.array([(town.lon, town.lat) for town in candidates]))
    spacing = np.array(LABEL_SPACING_PT) / WORLD_SIZE_PT
    min_zooms = np.full(len(candidates), np.inf)
    labels = []
    for index, (town, point) in enumerate(zip(candidates, points, strict=True)):
        is_shown = np.isfinite(min_zooms)
        separations = (np.abs(points[is_shown] - point) / spacing).max(axis=1)
        clear_zooms = np.ceil(-np.log2(np.maximum(separations, 1e-9)))
        zoom = int(clear_zooms[clear_zooms > min_zooms[is_shown]].max(initial=MIN_LABEL_ZOOM))
        if zoom <= MAX_LABEL_ZOOM:
            min_zooms[index] = zoom
            labels.append((town.id, round(float(point[0]), 4), round(float(point[1]), 4), zoom))
    return labels
