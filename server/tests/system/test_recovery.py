"""The production entry under load, while a server that it depends on is killed and restarted."""

import asyncio

import httpx2
from websockets.sync.client import connect

from dev.harness import get_status_code, list_region_ids, wait_until
from duskline.config import Settings
from duskline.migrate import prepare_database
from tests.support.processes import generate_load
from tests.support.upstream import FORECAST_PATH

REGION_IDS = list_region_ids(10_000)
COLD_PATH = "/forecast?regionId=r-10.0-10.0"


def get_cold_path(index):
    return f"/forecast?regionId={REGION_IDS[index]}"


def fetch_json(url):
    return httpx2.get(url, timeout=30, trust_env=False).raise_for_status().json()


def is_database_prepared(settings):
    try:
        prepare_database(settings)
    except SystemExit:
        return False
    return True


async def send_concurrent_requests(ports, path):
    """Open all connections first, then send the requests at once. Return the status lines."""
    streams = await asyncio.gather(*(asyncio.open_connection("127.0.0.1", port) for port in ports))
    for _, writer in streams:
        writer.write(f"GET {path} HTTP/1.1\r\nHost: test\r\nConnection: close\r\n\r\n".encode())
    responses = await asyncio.gather(*(reader.read() for reader, _ in streams))
    for _, writer in streams:
        writer.close()
    return [response.partition(b"\r\n")[0] for response in responses]


def test_500_concurrent_requests_to_two_processes_make_one_call_per_feed(
    start_api_process, upstream_process
):
    ports = [start_api_process().port, start_api_process().port] * 250

    status_lines = asyncio.run(send_concurrent_requests(ports, FORECAST_PATH))

    assert status_lines == [b"HTTP/1.1 200 OK"] * 500
    assert fetch_json(f"{upstream_process.url}/call-counts") == {"forecast": 1, "air-quality": 1}


def test_recovers_from_an_upstream_restart(start_api_process, upstream_process, database):
    api = start_api_process()
    expected = fetch_json(api.url + FORECAST_PATH)

    with generate_load(api.url, get_cold_path) as status_counts:
        wait_until(lambda: status_counts[200])
        payloads = database.list_payloads()
        upstream_process.kill()
        wait_until(lambda: status_counts[503])
        assert fetch_json(api.url + FORECAST_PATH) == expected

        upstream_process.start()
        wait_until(lambda: get_status_code(api.url + COLD_PATH) == 200)

    assert set(status_counts) == {200, 503}
    assert set(payloads) <= set(database.list_payloads())


def test_recovers_from_a_postgresql_restart(start_api_process, postgres_process):
    url = f"postgresql://postgres:database-secret@127.0.0.1:{postgres_process.port}/duskline"
    wait_until(lambda: is_database_prepared(Settings(database_url=url)))
    api = start_api_process(DATABASE_URL=url)
    expected = fetch_json(api.url + FORECAST_PATH)

    with (
        connect(f"ws://127.0.0.1:{api.port}/updates", proxy=None) as websocket,
        generate_load(api.url, get_cold_path) as status_counts,
    ):
        wait_until(lambda: status_counts[200])
        postgres_process.kill()
        wait_until(lambda: status_counts[503])
        assert get_status_code(f"{api.url}/health") == 503
        assert fetch_json(api.url + FORECAST_PATH) == expected
        assert fetch_json(f"{api.url}/parks/yell")["viewingSpots"]

        postgres_process.start()
        wait_until(lambda: get_status_code(api.url + COLD_PATH) == 200)
        # Other parameters bypass the body in memory, so this is read from PostgreSQL.
        reloaded = fetch_json(f"{api.url}{FORECAST_PATH}&feeds=smoke,forecast")
        fetch_json(f"{api.url}/aurora")
        assert "aurora" in websocket.recv(timeout=60)

    assert reloaded == expected
    assert set(status_counts) == {200, 503}
    assert "database-secret" not in api.read_log()
    assert "Traceback" not in api.read_log()


def test_log_holds_no_client_address_cell_or_key(start_api_process, upstream_process):
    api = start_api_process()
    fetch_json(api.url + FORECAST_PATH)
    with connect(f"ws://127.0.0.1:{api.port}/updates", proxy=None):
        upstream_process.kill()
    get_status_code(api.url + COLD_PATH)
    get_status_code(f"{api.url}/alerts?parkCode=yell")

    log = api.read_log().replace(api.url, "")
    messages = " ".join(line.split(maxsplit=2)[2] for line in log.splitlines())

    assert "Refresh of feed forecast failed" in messages
    for private_text in ("127.0.0.1", "48.0", "10.0", "yell", "secret"):
        assert private_text not in messages
