import os
from contextlib import ExitStack

import hypothesis
import psycopg
import pytest
from fastapi.testclient import TestClient

from dev.harness import create_temporary_database
from duskline.config import Settings
from duskline.database import get_conninfo
from duskline.main import create_app
from tests.support.database import Database
from tests.support.upstream import NPS_API_KEY, RecordingUpstream

hypothesis.settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database(Settings(), "test") as url:
        yield url


@pytest.fixture(autouse=True)
def isolate_environment(monkeypatch, tmp_path):
    """Keep the developer's variables and `.env` file from configuring real services."""
    for name in list(os.environ):
        if name.lower() in Settings.model_fields or name.startswith(("AWS_", "DUSKLINE_")):
            monkeypatch.delenv(name)
    monkeypatch.chdir(tmp_path)


@pytest.fixture
def database(database_url):
    conninfo = get_conninfo(Settings(database_url=database_url))
    with psycopg.connect(conninfo, autocommit=True) as connection:
        connection.execute(
            "DELETE FROM cache_entries; DELETE FROM feed_statuses; DELETE FROM quota_counters"
        )
        yield Database(connection)


@pytest.fixture
def upstream():
    return RecordingUpstream()


@pytest.fixture
def create_settings(database_url, database):
    defaults = {"database_url": database_url, "nps_api_key": NPS_API_KEY}
    return lambda **overrides: Settings(**defaults | overrides)


@pytest.fixture
def start_api(create_settings, upstream):
    """Start an application with empty memory, like another process on the same database."""
    with ExitStack() as stack:
        yield lambda **overrides: stack.enter_context(
            TestClient(create_app(create_settings(**overrides), upstream))
        )


@pytest.fixture
def api(start_api):
    return start_api()
