"""Renders the Moon's near side."""

import numpy as np
from PIL import Image
from scipy import ndimage

DISC_SIZE_PX = 256
SUPERSAMPLING = 4
WHITE_PERCENTILE = 98
GAMMA = 0.7


def render_near_side(surface_map: Image.Image) -> Image.Image:
    """Project an equirectangular map centred on longitude 0 to a grey disc, north up."""
    size = DISC_SIZE_PX * SUPERSAMPLING
    axis = (np.arange(size) + 0.5) / size * 2 - 1
    east, north = np.meshgrid(axis, -axis)
    squared_radius = east**2 + north**2
    lons = np.arctan2(east, np.sqrt(np.maximum(1 - squared_radius, 0)))
    rows = (0.5 - np.arcsin(north) / np.pi) * surface_map.height - 0.5
    columns = (0.5 + lons / (2 * np.pi)) * surface_map.width - 0.5
    brightness = ndimage.map_coordinates(
        np.asarray(surface_map.convert("L")), np.stack([rows, columns]), order=1, mode="nearest"
    )
    is_on_disc = squared_radius <= 1
    # The map stores albedo, which looks dark grey; the eye sees the highlands as white.
    white_level = np.percentile(brightness[is_on_disc], WHITE_PERCENTILE)
    grey = np.minimum(brightness / white_level, 1) ** GAMMA
    pixels = np.rint(255 * np.dstack([grey, is_on_disc])).astype(np.uint8)
    return Image.fromarray(pixels).reduce(SUPERSAMPLING)
