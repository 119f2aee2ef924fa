from alembic import context
from sqlalchemy import Connection, NullPool, create_engine

from duskline.cache.models import CacheEntry
from duskline.config import load_settings
from duskline.database import get_database_url


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=CacheEntry.metadata)
    with context.begin_transaction():
        context.run_migrations()


if shared_connection := context.config.attributes.get("connection"):
    run_migrations(shared_connection)
else:
    engine = create_engine(get_database_url(load_settings()), poolclass=NullPool)
    with engine.connect() as new_connection:
        run_migrations(new_connection)
