from unittest.mock import Mock

import pytest
from fastapi.responses import PlainTextResponse
from fastapi.testclient import TestClient

from duskline.http.rate_limit import RateLimitMiddleware
from tests.support.upstream import FORECAST_PATH


@pytest.fixture
def clock():
    return Mock(return_value=1_000)


@pytest.fixture
def send_request(clock):
    app = RateLimitMiddleware(PlainTextResponse("ok"), limit_per_minute=1, clock=clock)
    return lambda address: TestClient(app, client=(address, 1)).get("/")


def test_cache_hits_count_towards_the_limit(start_api):
    api = start_api(rate_limit_per_minute=2)

    assert [api.get(FORECAST_PATH).status_code for _ in range(3)] == [200, 200, 429]


def test_retry_after_names_the_end_of_the_window(send_request, clock):
    send_request("192.0.2.1")
    clock.return_value += 45
    assert send_request("192.0.2.1").headers["Retry-After"] == "15"

    clock.return_value += 15

    assert send_request("192.0.2.1").status_code == 200


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected"),
    [
        ("192.0.2.1", "192.0.2.2", 200),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 200),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
    ],
)
def test_a_client_is_an_ipv4_address_or_an_ipv6_prefix(
    send_request, first_address, second_address, expected
):
    send_request(first_address)

    assert send_request(second_address).status_code == expected
