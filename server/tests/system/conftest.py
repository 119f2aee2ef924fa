import os
import shutil
import subprocess
import sys
import tempfile
from contextlib import ExitStack
from pathlib import Path

import pytest

from dev.harness import find_free_port
from tests.support.processes import ManagedProcess, find_postgres_directory
from tests.support.upstream import NPS_API_KEY


@pytest.fixture
def start_process(tmp_path):
    with ExitStack() as stack:

        def start(name, command, **options):
            process = ManagedProcess(command, tmp_path / f"{name}.log", **options)
            stack.callback(process.kill)
            return process.start()

        yield start


@pytest.fixture
def upstream_process(start_process):
    port = find_free_port()
    command = [sys.executable, "-m", "tests.support.upstream_server", port]
    return start_process("upstream", command, port=port)


@pytest.fixture
def environment(upstream_process, database_url, database):
    """Variables that point the production entries at the test's own servers."""
    url = upstream_process.url
    return {
        "DATABASE_URL": database_url,
        "OPEN_METEO_API_KEY": "open-meteo-secret-key",
        "OPEN_METEO_FORECAST_URL": f"{url}/forecast",
        "OPEN_METEO_AIR_QUALITY_URL": f"{url}/air-quality",
        "NPS_API_KEY": NPS_API_KEY,
        "NPS_API_URL": url,
        "NPS_NIGHT_SKY_URL": f"{url}/nsdmap.geojson",
        "AURORA_URL": f"{url}/ovation_aurora_latest.json",
        "RATE_LIMIT_PER_MINUTE": "1000000",
        "COLD_CELL_LIMIT_PER_HOUR": "1000000",
    }


@pytest.fixture
def start_api_process(start_process, environment):
    def start(**overrides):
        port = find_free_port()
        command = [sys.executable, "-m", "duskline", "--port", port]
        return start_process(f"api-{port}", command, port=port, environment=environment | overrides)

    return start


@pytest.fixture
def redis_process(start_process):
    port = find_free_port()
    command = ["redis-server", "--bind", "127.0.0.1", "--port", port, "--save", ""]
    return start_process("redis", command, port=port)


@pytest.fixture
def postgres_process(start_process):
    binary_directory = find_postgres_directory()
    if binary_directory is None:
        pytest.skip("initdb is not installed, so no private PostgreSQL can be started")
    with tempfile.TemporaryDirectory() as directory:
        options = {"cwd": directory}
        # PostgreSQL refuses to run as root.
        if os.geteuid() == 0:
            shutil.chown(directory, "nobody")
            options["user"] = "nobody"
        data_directory = Path(directory, "data")
        initdb = [binary_directory / "initdb", "-U", "postgres", "-A", "trust", "--no-sync"]
        subprocess.run([*initdb, data_directory], check=True, capture_output=True, **options)
        port = find_free_port()
        command = [binary_directory / "postgres", "-D", data_directory, "-p", port, "-k", ""]
        command += ["-h", "127.0.0.1", "-F", "-c", "dynamic_shared_memory_type=mmap"]
        process = start_process("postgres", command, port=port, **options)
        yield process
        process.kill()
