"""Chooses which towns the map names at each zoom."""

from collections.abc import Sequence

import numpy as np

from duskline_pipeline.catalog.place import Place
from duskline_pipeline.maps.mercator import project_points

WORLD_SIZE_PT = 256
"""The width of the world at zoom 0."""
LABEL_ZOOMS = range(4, 8)
LABEL_SPACING_PT = (120, 70)
MAX_TOWN_COUNT = 20_000

Label = tuple[str, float, float, int]
"""Place id, x and y in world units, and the lowest zoom that shows the label."""


def select_labels(towns: Sequence[Place]) -> list[Label]:
    """Give each town, largest first, the lowest zoom at which it is clear of other labels."""
    candidates = sorted(towns, key=lambda town: -town.prominence)[:MAX_TOWN_COUNT]
    points = project_points(np.array([(town.lon, town.lat) for town in candidates]))
    is_shown = np.zeros(len(candidates), bool)
    labels = []
    for zoom in LABEL_ZOOMS:
        spacing = np.array(LABEL_SPACING_PT) / (WORLD_SIZE_PT * 2**zoom)
        for index, (town, point) in enumerate(zip(candidates, points, strict=True)):
            if not (np.abs(points[is_shown] - point) < spacing).all(axis=1).any():
                is_shown[index] = True
                labels.append((town.id, round(float(point[0]), 4), round(float(point[1]), 4), zoom))
    return labels
