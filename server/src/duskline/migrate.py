"""Creates the database at `DATABASE_URL` if it is missing, and applies the migrations."""

from collections.abc import Iterator
from contextlib import contextmanager, suppress
from functools import partial

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import NullPool, create_engine, exc, func, select

from duskline.config import Settings, load_settings
from duskline.database import CONNECTION_OPTIONS, get_conninfo, get_database_url

MIGRATION_LOCK_ID = 1


@contextmanager
def exit_on_database_error(settings: Settings) -> Iterator[None]:
    try:
        yield
    except (psycopg.Error, exc.DBAPIError) as error:
        # The query string can hold a password, so it is omitted.
        url = get_database_url(settings).set(drivername="postgresql", query={})
        cause = error.orig if isinstance(error, exc.DBAPIError) else error
        raise SystemExit(
            f"Cannot use PostgreSQL at DATABASE_URL ({url.render_as_string()}).\n"
            f"{str(cause).splitlines()[0]}\n"
            "Start PostgreSQL, or set DATABASE_URL to a running server."
        ) from None


def create_database_if_missing(settings: Settings) -> None:
    connect = partial(psycopg.connect, get_conninfo(settings), **CONNECTION_OPTIONS)
    # A role without access to the maintenance database can still use an existing database.
    with suppress(psycopg.OperationalError), connect():
        return
    name = sql.Identifier(str(get_database_url(settings).database))
    with (
        connect(dbname="postgres", autocommit=True) as admin,
        suppress(psycopg.errors.DuplicateDatabase, psycopg.errors.UniqueViolation),
    ):
        admin.execute(sql.SQL("CREATE DATABASE {} ENCODING UTF8 TEMPLATE template0").format(name))


def apply_migrations(settings: Settings) -> None:
    config = Config()
    config.set_main_option("script_location", "duskline:migrations")
    engine = create_engine(
        get_database_url(settings), poolclass=NullPool, connect_args=CONNECTION_OPTIONS
    )
    with engine.begin() as connection:
        # Replicas that start together migrate one after another.
        connection.execute(select(func.pg_advisory_xact_lock(MIGRATION_LOCK_ID)))
        config.attributes["connection"] = connection
        command.upgrade(config, "head")


def prepare_database(settings: Settings) -> None:
    with exit_on_database_error(settings):
        create_database_if_missing(settings)
        apply_migrations(settings)


if __name__ == "__main__":
    prepare_database(load_settings())
