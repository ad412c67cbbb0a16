"""What `create_app` stores in `app.state`, as handler parameters. They are async so that they need no thread."""

from typing import Annotated

from fastapi import Depends
from starlette.requests import HTTPConnection

from gantry.core.database import Database
from gantry.settings import Settings


async def get_database(connection: HTTPConnection) -> Database:
    database: Database = connection.app.state.database
    return database


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


DatabaseDependency = Annotated[Database, Depends(get_database)]
SettingsDependency = Annotated[Settings, Depends(get_settings)]
