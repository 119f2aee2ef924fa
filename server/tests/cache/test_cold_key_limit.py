from unittest.mock import Mock

from dev.harness import list_region_ids
from duskline.cache.cold_key_limit import ColdKeyLimit
from duskline.parks.catalog import get_park_by_code
from tests.support.requests import count_available_cells
from tests.support.upstream import FORECAST_PATH


def test_cells_past_the_limit_reach_no_upstream(start_api, database):
    api = start_api(cold_cell_limit_per_hour=3)
    region_ids = list_region_ids(5)

    assert count_available_cells(api, region_ids, "forecast,smoke") == 3
    assert api.get(FORECAST_PATH).status_code == 503
    assert database.list_cached_keys("forecast") == region_ids[:3]
    assert database.list_cached_keys("smoke") == region_ids[:3]


def test_cached_cells_and_us_parks_are_not_limited(start_api):
    cached_ids = list_region_ids(5)
    count_available_cells(start_api(), cached_ids)
    park_ids = [get_park_by_code(code).region_id for code in ("yell", "zion")]

    api = start_api(cold_cell_limit_per_hour=1)

    assert count_available_cells(api, [*cached_ids, *park_ids, "r-1.0-1.0"]) == 8


def test_a_failed_fetch_is_refunded(start_api, upstream, database):
    api = start_api(cold_cell_limit_per_hour=3)
    upstream.set_response("forecast", 503)
    assert count_available_cells(api, list_region_ids(3)) == 0

    upstream.handlers.clear()
    database.advance_time(minutes=1)

    assert count_available_cells(api, list_region_ids(3)) == 3


def test_each_client_has_its_own_limit():
    limit, feed = ColdKeyLimit(limit_per_hour=2), Mock()
    limit.reserve_keys("192.0.2.1", feed, ["a", "b"])

    assert limit.reserve_keys("192.0.2.1", feed, ["c"]) == []
    assert limit.reserve_keys("192.0.2.2", feed, ["c"]) == ["c"]
