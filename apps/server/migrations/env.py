from alembic import context

from gantry.core.migrations import create_migration_engine
from gantry.models import metadata
from gantry.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_migration_engine(database_url).connect() as connection:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()
