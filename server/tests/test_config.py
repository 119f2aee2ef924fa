import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from psycopg.conninfo import conninfo_to_dict
from sqlalchemy import NullPool, create_engine

from duskline.config import Settings, load_settings
from duskline.database import Base, get_conninfo, get_database_url


@pytest.mark.parametrize(
    "scheme", ["postgres", "postgresql", "postgresql+psycopg", "postgresql+asyncpg"]
)
def test_accepts_the_usual_url_schemes(scheme):
    url = get_database_url(Settings(database_url=f"{scheme}://user@host/name"))

    assert str(url) == "postgresql+psycopg://user@host/name"


def test_keeps_an_encoded_password_and_query_parameters():
    settings = Settings(database_url="postgres://user:p%40ss%20%25@host:5/name?sslmode=require")

    parameters = conninfo_to_dict(get_conninfo(settings))

    assert (parameters["password"], parameters["sslmode"]) == ("p@ss %", "require")


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "mysql://user:secret@host/name"),
        ("DATABASE_URL", "postgresql://user:secret@host"),
        ("DATABASE_URL", "postgresql://user:secret@host:port/name"),
        ("RATE_LIMIT_PER_MINUTE", "secret"),
        ("MAIL_TO", "secret@example.org"),
    ],
)
def test_an_invalid_variable_is_named_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name) as error:
        load_settings()

    assert "secret" not in str(error.value)


def test_an_empty_variable_counts_as_unset(monkeypatch):
    monkeypatch.setenv("NPS_API_KEY", "")

    assert load_settings().nps_api_key is None


def test_migrations_match_the_models(database_url):
    with create_engine(database_url, poolclass=NullPool).connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []
