from alembic import context

from gantry.core.migrations import create_migration_engine
from gantry.models import metadata
from gantry.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url


def is_managed_name(name: str | None, object_type: str, parent_names: object) -> bool:
    """The worker's broker creates its own tables, which a generated migration must not drop."""
    return not (object_type == "table" and name in ("kombu_message", "kombu_queue"))


with create_migration_engine(database_url).connect() as connection:
    context.configure(connection=connection, target_metadata=metadata, include_name=is_managed_name)
    with context.begin_transaction():
        context.run_migrations()
