from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Engine, NullPool, create_engine

from gantry.core.database import CONNECT_TIMEOUT_SECONDS, build_driver_url

ALEMBIC_CONFIG_FILE = Path(__file__).parents[2] / "alembic.ini"


class SchemaMismatchError(Exception):
    pass


def create_migration_engine(database_url: str) -> Engine:
    return create_engine(
        build_driver_url(database_url, "pymysql"),
        poolclass=NullPool,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )


def migrate_database(database_url: str) -> None:
    command.upgrade(Config(ALEMBIC_CONFIG_FILE, attributes={"database_url": database_url}), "head")


def check_schema(database_url: str) -> None:
    """Raises `SchemaMismatchError` unless the database is at this release's last migration."""
    expected_revision = ScriptDirectory.from_config(Config(ALEMBIC_CONFIG_FILE)).get_current_head()
    with create_migration_engine(database_url).connect() as connection:
        revision = MigrationContext.configure(connection).get_current_revision()
    if revision != expected_revision:
        raise SchemaMismatchError(
            f"The database's schema is at revision {revision or 'none'}, and this release needs {expected_revision}. "
            "Run `python -m gantry migrate` from the newest release."
        )
