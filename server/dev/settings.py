import psycopg
from psycopg import sql
from pydantic import SecretStr

from duskline.config import Settings
from duskline.database import get_conninfo, get_database_url
from duskline.migrate import apply_migrations, create_database_if_missing, exit_on_database_error

LIMIT_NAMES = {"cold_cell_limit_per_hour", "open_meteo_daily_quota", "rate_limit_per_minute"}
UNLIMITED = 10**9


def create_sample_settings(settings: Settings, schema: str) -> Settings:
    """Return `settings` for use with the stand-in upstream.

    The tables live in `schema`, so sample data is never served by the production entry from
    the same database. Limits are lifted unless the environment sets them.
    """
    url = get_database_url(settings).update_query_dict({"options": f"-csearch_path={schema}"})
    limits = dict.fromkeys(LIMIT_NAMES - settings.model_fields_set, UNLIMITED)
    return settings.model_copy(
        update={
            "database_url": SecretStr(url.render_as_string(hide_password=False)),
            "open_meteo_api_key": SecretStr("sample"),
            "nps_api_key": SecretStr("sample"),
            **limits,
        }
    )


def prepare_sample_database(settings: Settings, schema: str) -> None:
    with exit_on_database_error(settings):
        create_database_if_missing(settings)
        with psycopg.connect(get_conninfo(settings)) as connection:
            statement = sql.SQL("CREATE SCHEMA IF NOT EXISTS {}").format(sql.Identifier(schema))
            connection.execute(statement)
        apply_migrations(settings)
