"""Databases of the tests' own, on the server that DATABASE_URL names."""

import os
import uuid
from contextlib import contextmanager

from sqlalchemy import delete, make_url, text, update

from gantry.core.migrations import create_migration_engine
from gantry.core.sync import SyncClock
from gantry.models import metadata

SERVER_URL = make_url(os.environ.get("DATABASE_URL", "mysql://root@127.0.0.1:3306")).set(database="")


def run_on_server(statement):
    with create_migration_engine(SERVER_URL.render_as_string(hide_password=False)).connect() as connection:
        # A leaked transaction would otherwise block DROP DATABASE, and the test run, indefinitely.
        connection.execute(text("SET SESSION lock_wait_timeout = 60"))
        connection.execute(text(statement))


@contextmanager
def create_empty_database():
    name = f"gantry_test_{uuid.uuid4().hex[:12]}"
    run_on_server(f"CREATE DATABASE {name}")
    try:
        yield SERVER_URL.set(database=name).render_as_string(hide_password=False)
    finally:
        run_on_server(f"DROP DATABASE {name}")


async def reset_tables(database):
    async with database.begin_transaction() as connection:
        for table in reversed(metadata.sorted_tables):
            if table is not SyncClock.__table__:
                await connection.execute(delete(table))
        await connection.execute(update(SyncClock).values(microseconds=0))
