"""The build steps by name, in execution order."""

from duskline_pipeline.build import Step
from duskline_pipeline.catalog.step import build_catalog
from duskline_pipeline.maps.step import build_maps
from duskline_pipeline.sky.step import build_sky

STEPS: dict[str, Step] = {
    "catalog": build_catalog,
    "sky": build_sky,
    "maps": build_maps,
}
