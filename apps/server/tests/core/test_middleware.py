import json
from unittest.mock import AsyncMock

import httpx2
import pytest

from gantry.app import create_app
from gantry.events import service
from tests.support.environment import build_environment
from tests.support.problems import get_problem
from tests.support.processes import run_server_process
from tests.support.servers import connect_client

PREVIEW_ORIGIN = "https://preview.test"


async def test_unknown_path_is_a_problem(anonymous):
    assert get_problem(await anonymous.get("/docs")) == (404, "not_found")


async def test_unknown_method_is_a_problem(anonymous):
    assert get_problem(await anonymous.put("/health")) == (405, "method_not_allowed")


async def test_unexpected_error_is_a_500_that_names_only_the_request_id(agent, monkeypatch):
    monkeypatch.setattr(service, "find_event", AsyncMock(side_effect=KeyError("internal detail")))

    response = await agent.get("/events/EV-1")

    assert get_problem(response) == (500, "internal_error")
    assert response.json()["detail"] == f"Request {response.headers['x-request-id']} failed; see the server's log."


async def test_log_line_identifies_the_request_without_its_token_or_query(agent, database_url, media_directory):
    async with (
        run_server_process(build_environment(database_url, media_directory)) as (process, url),
        connect_client(url, agent) as client,
    ):
        response = await client.get("/logbook", params={"search": "private words"})
        line = json.loads(await process.stdout.readline())

    del line["timestamp"], line["duration_ms"]
    assert line == {
        "event": "request",
        "level": "info",
        "request_id": response.headers["x-request-id"],
        "method": "GET",
        "path": "/logbook",
        "status": 200,
        "user_id": agent.user_id,
        "error_code": None,
    }


async def test_no_browser_origin_is_allowed_by_default(anonymous):
    response = await anonymous.get("/health", headers={"Origin": PREVIEW_ORIGIN})

    assert "access-control-allow-origin" not in response.headers


@pytest.mark.parametrize("settings_overrides", [{"cors_origins": PREVIEW_ORIGIN}])
async def test_configured_origin_can_read_errors_and_the_date(settings):
    client = httpx2.AsyncClient(transport=httpx2.ASGITransport(create_app(settings)), base_url="http://gantry.test")

    response = await client.get("/me", headers={"Origin": PREVIEW_ORIGIN})

    assert response.headers["access-control-allow-origin"] == PREVIEW_ORIGIN
    assert response.headers["access-control-expose-headers"] == "Date, Retry-After"
