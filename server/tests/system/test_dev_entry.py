import os
import subprocess
import sys

import httpx2

from dev.harness import find_free_port
from tests.support.processes import SERVER_DIRECTORY
from tests.support.upstream import FORECAST_PATH


def test_exits_with_a_message_when_postgresql_is_down():
    url = f"postgres://user:database-secret@127.0.0.1:{find_free_port()}/duskline"

    result = subprocess.run(
        [sys.executable, "-m", "dev"],
        env=os.environ | {"DATABASE_URL": url, "PYTHONPATH": str(SERVER_DIRECTORY)},
        capture_output=True,
        text=True,
    )

    assert result.returncode == 1
    assert "Cannot use PostgreSQL at DATABASE_URL" in result.stderr
    assert "database-secret" not in result.stderr
    assert "Traceback" not in result.stderr


def test_serves_a_scenario_without_writing_to_the_production_tables(
    start_process, database_url, database
):
    port = find_free_port()
    environment = {"DATABASE_URL": database_url, "DUSKLINE_SCENARIO": "overcast"}
    command = [sys.executable, "-m", "dev", "--port", port]
    server = start_process("dev", command, port=port, environment=environment)

    response = httpx2.get(
        server.url + FORECAST_PATH,
        headers={"Origin": "http://preview"},
        timeout=30,
        trust_env=False,
    )

    assert {hour["cloudPct"] for hour in response.json()["hourly"]} == {90}
    assert response.headers["Access-Control-Allow-Origin"] == "*"
    assert database.list_payloads() == []
