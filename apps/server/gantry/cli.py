import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated, NoReturn, TypeVar

import typer
import uvicorn
from pydantic import ValidationError
from pydantic_settings import SettingsError
from sqlalchemy.exc import OperationalError

from gantry.app import create_app
from gantry.core.database import Database
from gantry.core.logs import configure_logging
from gantry.core.migrations import SchemaMismatchError, check_schema, migrate_database
from gantry.openapi import OPENAPI_FILE, write_openapi
from gantry.settings import DatabaseSettings, Settings
from gantry.traffic.network_file import Network, NetworkFileError, read_network
from gantry.traffic.updates import ImportResult, import_segments
from gantry.worker import WorkerSettings, run_worker

SHUTDOWN_TIMEOUT_SECONDS = 30
# Longer than the usual idle timeout of a reverse proxy (60 s), so that the proxy is the one to close a connection.
KEEP_ALIVE_SECONDS = 75
MAX_SOCKET_MESSAGE_BYTES = 4096

SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)

cli = typer.Typer(help="Gantry's server.", no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)


def load_settings(settings_type: type[SettingsT]) -> SettingsT:
    try:
        return settings_type()
    except ValidationError as error:
        lines = [": ".join([*(str(part).upper() for part in each["loc"][:1]), each["msg"]]) for each in error.errors()]
    except SettingsError as error:
        lines = [f"{error}: {error.__cause__}"]
    exit_with_error("\n  ".join(["Invalid settings (see docs/configuration.md):", *lines]))


@contextmanager
def report_database_errors() -> Iterator[None]:
    try:
        yield
    except OperationalError as error:
        exit_with_error(f"Cannot use the database of DATABASE_URL: {error.orig}")
    except SchemaMismatchError as error:
        exit_with_error(str(error))


@cli.command("serve")
def run_server(
    host: Annotated[str, typer.Option(help="The address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(help="The port to listen on.")] = 8000,
) -> None:
    """Run one server process. On SIGTERM it finishes the requests in progress."""
    settings = load_settings(Settings)
    with report_database_errors():
        check_schema(settings.database_url)
    try:
        settings.media_directory.mkdir(parents=True, exist_ok=True)
    except OSError as error:
        exit_with_error(f"Cannot create MEDIA_DIRECTORY: {error}")
    configure_logging(settings.log_level)
    uvicorn.run(
        create_app(settings),
        host=host,
        port=port,
        log_config=None,
        log_level=settings.log_level,
        access_log=False,
        server_header=False,
        proxy_headers=False,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        # Compression would run once for each socket on a message that is serialized once for all.
        ws_per_message_deflate=False,
    )


@cli.command("worker")
def start_worker() -> None:
    """Run the background jobs and their schedule: mail, the expiry of alerts and purges."""
    settings = load_settings(WorkerSettings)
    with report_database_errors():
        check_schema(settings.database_url)
    configure_logging(settings.log_level)
    run_worker(settings)


@cli.command("migrate")
def run_migrations() -> None:
    """Create or upgrade the tables. Needs only DATABASE_URL."""
    with report_database_errors():
        migrate_database(load_settings(DatabaseSettings).database_url)
    typer.echo("The database's schema is up to date.")


async def store_network(database_url: str, network: Network) -> ImportResult:
    database = Database(database_url)
    try:
        return await import_segments(database, segments=network.segments)
    finally:
        await database.close_connections()


@cli.command("import-network")
def import_network(
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False, help="A GeoJSON FeatureCollection in WGS 84.")],
    id_property: Annotated[str, typer.Option(help="The property that holds the id that the centre uses.")],
    name_property: Annotated[str | None, typer.Option(help="The property that holds the road's name.")] = None,
) -> None:
    """Load or update the road network, keeping traffic levels. Needs only DATABASE_URL."""
    database_url = load_settings(DatabaseSettings).database_url
    try:
        network = read_network(file, id_property=id_property, name_property=name_property)
    except NetworkFileError as error:
        exit_with_error(f"{file}: {error}")
    with report_database_errors():
        check_schema(database_url)
        result = asyncio.run(store_network(database_url, network))
    segment_count = len(network.segments)
    unchanged_count = segment_count - result.added_count - result.updated_count
    typer.echo(f"Features: {network.feature_count} read, {network.skipped_count} skipped because they have no line.")
    typer.echo(
        f"Segments: {segment_count} in the file, {result.added_count} added, {result.updated_count} updated, "
        f"{unchanged_count} unchanged."
    )


@cli.command("openapi")
def generate_openapi() -> None:
    """Write openapi.json. Needs no settings."""
    write_openapi()
    typer.echo(f"Wrote {OPENAPI_FILE}")
