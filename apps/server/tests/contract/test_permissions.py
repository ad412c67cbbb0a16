"""Calls every route of the OpenAPI document as every kind of caller."""

import pytest
from fastapi import APIRouter

from gantry.routes import check_routes_protected
from tests.support.factories import create_id
from tests.support.operations import OPERATIONS

STAFF = {"supervisor", "trafficManager", "fieldAgent", "onCall", "maintainer"}
EXTERNAL_IN_CRISIS = "external in a crisis"
STAFF_AND_CRISIS_ACTORS = STAFF | {EXTERNAL_IN_CRISIS}
PROFILES = STAFF_AND_CRISIS_ACTORS | {"external"}
ACCOUNTS = PROFILES | {"no profile", "inactive"}
EVERYONE = ACCOUNTS | {"no token", "centre"}
LOGBOOK_WRITERS = {"supervisor", "onCall", "fieldAgent"}

ALLOWED_CALLERS = {
    "GET /health": EVERYONE,
    "GET /config": EVERYONE,
    "GET /config/logo": EVERYONE,
    "POST /auth/session": EVERYONE,
    "POST /auth/refresh": EVERYONE,
    "GET /me": PROFILES,
    "GET /traffic": STAFF_AND_CRISIS_ACTORS,
    "GET /map/events": STAFF_AND_CRISIS_ACTORS,
    "GET /events": STAFF,
    "POST /events": STAFF,
    "GET /events/{id}": STAFF,
    "GET /events/{id}/comments": STAFF,
    "POST /events/{id}/comments": STAFF,
    "DELETE /events/{id}/comments/{itemId}": STAFF,
    "GET /alerts": STAFF,
    "GET /alerts/{id}": STAFF,
    "GET /alarms": STAFF,
    "GET /alarms/summary": STAFF,
    "GET /alarms/equipment-summary": STAFF,
    "GET /feed-status": STAFF,
    "GET /logbook": STAFF,
    "POST /logbook": LOGBOOK_WRITERS,
    "DELETE /logbook/{itemId}": LOGBOOK_WRITERS,
    "GET /crisis": PROFILES,
    "POST /crisis": {"supervisor"},
    "GET /crisis/{id}/report": {"supervisor"},
    "GET /crisis/{id}/entries": STAFF_AND_CRISIS_ACTORS,
    # After closing, a retry must still learn whether its entry was stored. A new entry gets 409.
    "POST /crisis/{id}/entries": PROFILES,
    "DELETE /crisis/{id}/entries/{itemId}": STAFF_AND_CRISIS_ACTORS,
    "POST /media": STAFF_AND_CRISIS_ACTORS,
    # The media's record decides the rest.
    "GET /media/{id}": PROFILES,
    "GET /metrics": {"centre"},
    **{name: {"centre"} for name in OPERATIONS if " /centre/" in name},
    # These two change the caller's access, so they come last.
    "POST /crisis/{id}/close": {"supervisor"},
    "DELETE /auth/session": ACCOUNTS,
}


@pytest.fixture
async def client(caller, anonymous, centre, sign_in):
    if caller in ("no token", "centre"):
        return anonymous if caller == "no token" else centre
    if caller == "inactive":
        user_id = (await sign_in("supervisor")).user_id
        await centre.patch(f"/centre/users/{user_id}", json={"active": False})
        return await sign_in("supervisor", user_id=user_id)
    return await sign_in(None if caller == "no profile" else caller)


@pytest.fixture
async def crisis_id(supervisor, is_crisis_open):
    crisis_id = create_id()
    (await supervisor.post("/crisis", json={"id": crisis_id, "name": "Flood"})).raise_for_status()
    if not is_crisis_open:
        (await supervisor.post(f"/crisis/{crisis_id}/close")).raise_for_status()
    return crisis_id


def test_table_names_every_route():
    assert ALLOWED_CALLERS.keys() == OPERATIONS.keys()


@pytest.mark.usefixtures("login_service")
@pytest.mark.parametrize("is_crisis_open", [False, True], ids=["no open crisis", "open crisis"])
@pytest.mark.parametrize("caller", sorted(EVERYONE - {EXTERNAL_IN_CRISIS}))
async def test_caller_reaches_exactly_the_allowed_routes(client, caller, is_crisis_open, crisis_id):
    role = EXTERNAL_IN_CRISIS if caller == "external" and is_crisis_open else caller

    # Authorization comes before validation, so a request without a body shows whether the caller may use the route.
    statuses = {}
    for name in ALLOWED_CALLERS:
        method, path = name.split()
        statuses[name] = (await client.request(method, path.format(id=crisis_id, itemId=create_id()))).status_code

    reached = {name for name, status in statuses.items() if status not in (401, 403)}
    assert reached == {name for name, callers in ALLOWED_CALLERS.items() if role in callers}
    assert max(statuses.values()) < 500


@pytest.mark.parametrize("caller", ["external"])
@pytest.mark.parametrize(
    ("is_crisis_open", "expected"), [(False, ["crisis:read"]), (True, ["crisis:read", "crisis:write", "map:read"])]
)
@pytest.mark.usefixtures("crisis_id")
async def test_me_gives_an_external_users_current_permissions(client, expected):
    assert (await client.get("/me")).json()["permissions"] == expected


@pytest.mark.parametrize("caller", ["external"])
@pytest.mark.parametrize("is_crisis_open", [False])
@pytest.mark.usefixtures("crisis_id")
async def test_cached_response_is_not_served_without_the_permission(client, agent):
    await agent.get("/traffic")

    assert (await client.get("/traffic")).status_code == 403


def test_route_without_a_credential_stops_the_server_from_starting():
    router = APIRouter()
    router.get("/forgotten")(lambda: None)

    with pytest.raises(RuntimeError, match="/forgotten"):
        check_routes_protected([router])
