import json
import sys

import pytest
from alembic import command
from alembic.config import Config
from sqlalchemy import make_url, text
from typer.testing import CliRunner

from gantry.cli import cli
from gantry.core.migrations import ALEMBIC_CONFIG_FILE, check_schema, create_migration_engine, migrate_database
from tests.support.databases import create_empty_database
from tests.support.environment import build_environment
from tests.support.factories import build_report
from tests.support.processes import run_server_process, wait_for_log
from tests.support.servers import connect_client


@pytest.fixture
def empty_database_url():
    with create_empty_database() as url:
        yield url


def check_migrations(database_url, capsys):
    command.check(Config(ALEMBIC_CONFIG_FILE, stdout=sys.stdout, attributes={"database_url": database_url}))
    return capsys.readouterr().out


def test_migrations_build_the_schema_that_the_models_describe(database_url, capsys):
    assert check_migrations(database_url, capsys) == "No new upgrade operations detected.\n"


def test_generated_migration_leaves_the_brokers_tables(empty_database_url, capsys):
    migrate_database(empty_database_url)
    with create_migration_engine(empty_database_url).begin() as connection:
        connection.execute(text("CREATE TABLE kombu_message (id INTEGER PRIMARY KEY)"))

    assert check_migrations(empty_database_url, capsys) == "No new upgrade operations detected.\n"


def test_migrate_needs_only_the_database_url_and_can_be_repeated(empty_database_url):
    results = [CliRunner().invoke(cli, ["migrate"], env={"DATABASE_URL": empty_database_url}) for _ in range(2)]

    assert [result.exit_code for result in results] == [0, 0]
    check_schema(empty_database_url)


def test_serve_refuses_a_database_that_is_not_migrated(empty_database_url, media_directory):
    result = CliRunner().invoke(cli, ["serve"], env=build_environment(empty_database_url, media_directory))

    assert result.exit_code == 1
    assert "Run `python -m gantry migrate`" in result.stderr


def test_unreachable_database_is_reported_without_its_password(database_url, unused_tcp_port):
    url = make_url(database_url).set(host="127.0.0.1", port=unused_tcp_port, password="hunter2")

    result = CliRunner().invoke(cli, ["migrate"], env={"DATABASE_URL": url.render_as_string(hide_password=False)})

    assert result.stderr.startswith("Cannot use the database of DATABASE_URL")
    assert "hunter2" not in result.stderr


@pytest.mark.parametrize(
    ("name", "value", "expected_message"),
    [
        ("TOKEN_SECRET", "", "TOKEN_SECRET: Field required"),
        ("TOKEN_SECRET", "short", "TOKEN_SECRET: Value should have at least 32"),
        ("CENTRE_API_KEY", "a" * 32 + ",short", "CENTRE_API_KEY: Value should have at least 32"),
        ("CENTRE_API_KEY", ",", "CENTRE_API_KEY: List should have at least 1"),
        ("DATABASE_URL", "postgresql://host/gantry", "DATABASE_URL: Value error, expected mysql://"),
        ("MAP_REGION", "-1.4,47.9,-1.9,48.3", "MAP_REGION: Value error, expected west,south,east,north"),
        ("TIME_ZONE", "Europe/Atlantis", "TIME_ZONE: invalid timezone"),
        ("OIDC_ISSUER", "login.invalid", "OIDC_ISSUER: "),
        ("OIDC_PROFILE_MAPPING", '{"leads": "boss"}', "OIDC_PROFILE_MAPPING: Input should be 'supervisor'"),
        ("OIDC_PROFILE_MAPPING", "leads=supervisor", "oidc_profile_mapping"),
        ("AUTHORITY_LOGO_FILE", __file__, "AUTHORITY_LOGO_FILE: Value error, expected a file name that ends in"),
        ("CATEGORIES_FILE", __file__, "CATEGORIES_FILE"),
    ],
)
def test_serve_refuses_an_invalid_setting_by_name(empty_database_url, media_directory, name, value, expected_message):
    environment = build_environment(empty_database_url, media_directory) | {name: value}

    result = CliRunner().invoke(cli, ["serve"], env=environment)

    assert result.exit_code == 1
    assert expected_message in result.stderr


async def test_sigterm_lets_a_request_in_progress_finish(agent, database_url, media_directory):
    async with (
        run_server_process(build_environment(database_url, media_directory)) as (process, url),
        connect_client(url, agent) as client,
    ):

        async def send_body_across_shutdown():
            content = json.dumps(build_report()).encode()
            yield content[:10]
            # A later request's response shows that the server has started on this one.
            await client.get("/health")
            process.terminate()
            await wait_for_log(process, "Waiting for connections to close")
            yield content[10:]

        headers = {"Content-Type": "application/json"}
        response = await client.post("/events", content=send_body_across_shutdown(), headers=headers)

        assert response.status_code == 201
        await wait_for_log(process, "Finished server process")
