"""Renders the glow grid as palette PNG tiles."""

from collections.abc import Iterator
from itertools import product

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageColor
from scipy import ndimage

from duskline_pipeline.geodesy import FloatArray
from duskline_pipeline.glow.convolution import MAG_PER_STEP, NATURAL_SKY_MAG
from duskline_pipeline.grid import Grid
from duskline_pipeline.maps.mercator import convert_y_to_lat, format_tile_key

TILE_SIZE_PX = 384
SHADE_COUNT = 24
DARKEST_MAG = 21.9
BRIGHTEST_MAG = 18.0
SHADE_EXPONENT = 0.7
"""Below 1, so that dark skies, where a small difference matters most, get more shades."""

COLOR_RAMPS = {
    "default": ("#23236E00", "#2F2A8070", "#59389499", "#A9547BB3", "#E3903FCC", "#FFF3D0E6"),
    "nightVision": ("#3A120300", "#3A120399", "#521A05CC", "#6A2208E6", "#8A2D0CF2", "#B03C13FF"),
}
"""Evenly spaced RGBA stops by theme. Google Maps cannot tint an overlay, so each has its tiles."""


def render_shade_tiles(glow: Grid, level: int) -> Iterator[tuple[str, NDArray[np.uint8]]]:
    """Yield the key and shade indexes of each tile of `level` that is not fully transparent."""
    tile_count = 2**level
    cells_per_pixel = glow.values.shape[1] / (tile_count * TILE_SIZE_PX)
    # Averages the cells under a pixel. An odd window stays centred.
    steps = ndimage.uniform_filter(
        glow.values[:, :, 0].astype(np.float32), 2 * int(cells_per_pixel / 2) + 1, mode="nearest"
    )
    offsets = (np.arange(TILE_SIZE_PX) + 0.5) / TILE_SIZE_PX
    # Adjacent tiles share their edge samples, so that a magnified map shows no seam.
    offsets[[0, -1]] = 0, 1
    for column, row in product(range(tile_count), repeat=2):
        lats = convert_y_to_lat((row + offsets) / tile_count)
        cell_rows = (lats - glow.south) * glow.cells_per_degree - 0.5
        cell_columns = (column + offsets) / tile_count * steps.shape[1] - 0.5
        coordinates = np.stack(np.meshgrid(cell_rows, cell_columns, indexing="ij"))
        tile_steps = ndimage.map_coordinates(steps, coordinates, order=1, mode="nearest")
        tile_steps[(lats < glow.south) | (lats > glow.north)] = 0
        shades = convert_mag_to_shade(NATURAL_SKY_MAG - tile_steps * MAG_PER_STEP)
        if shades.any():
            yield format_tile_key(level, column, row), shades


def convert_mag_to_shade(glow_mags: FloatArray) -> NDArray[np.uint8]:
    fractions = np.clip((DARKEST_MAG - glow_mags) / (DARKEST_MAG - BRIGHTEST_MAG), 0, 1)
    return np.asarray(np.rint(fractions**SHADE_EXPONENT * (SHADE_COUNT - 1)), np.uint8)


def apply_color_ramp(shades: NDArray[np.uint8], ramp: tuple[str, ...]) -> Image.Image:
    stops = np.array([ImageColor.getrgb(color) for color in ramp])
    positions = np.linspace(0, len(ramp) - 1, SHADE_COUNT)
    palette = np.column_stack([np.interp(positions, range(len(ramp)), band) for band in stops.T])
    image = Image.fromarray(shades)
    image.putpalette(np.rint(palette).astype(np.uint8).tobytes(), "RGBA")
    return image
