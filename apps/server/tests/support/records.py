"""Request bodies and shortcuts for comments, entries, crises, alerts and alarms."""

from tests.support.factories import create_id


def build_comment(**fields):
    return {"id": create_id(), "text": "Tow truck on site."} | fields


def build_log_entry(**fields):
    return {"id": create_id(), "category": "operations", "text": "Diversion plan 3 started."} | fields


def build_crisis_entry(**fields):
    return {"id": create_id(), "category": "situation", "text": "Two pumps running."} | fields


def build_alert(**fields):
    defaults = {"severity": "warning", "message": "Queue in the tunnel", "source": "Incident detection"}
    return {"id": f"AL-{create_id()}", "startedAt": "2026-03-02T08:00:00Z"} | defaults | fields


def build_alarm(**fields):
    equipment = {"equipmentId": "CAM/12", "equipmentName": "Ring road camera 12", "equipmentKind": "field"}
    defaults = {"code": "LINK_DOWN", "severity": "major", "state": "active", "raisedAt": "2026-03-02T08:00:00Z"}
    return {"id": f"alarm/{create_id()}"} | equipment | defaults | fields


async def get_json(client, path, **parameters):
    return (await client.get(path, params=parameters)).raise_for_status().json()


async def list_values(client, path, key, **parameters):
    """Returns the value of `key` in each item of the list at `path`."""
    return [item[key] for item in (await get_json(client, path, **parameters))["items"]]


async def post_json(client, path, body=None):
    return (await client.post(path, json=body)).raise_for_status().json()


async def put_items(centre, collection, *items):
    return await centre.put(f"/centre/{collection}", json={"items": items})


async def store_items(centre, collection, *items):
    """Returns the number of records that changed."""
    return (await put_items(centre, collection, *items)).raise_for_status().json()["changedCount"]


async def open_crisis(supervisor, name="Tunnel flooding"):
    """Returns the crisis's id."""
    return (await post_json(supervisor, "/crisis", {"id": create_id(), "name": name}))["id"]


async def close_crisis(supervisor, crisis_id):
    return await post_json(supervisor, f"/crisis/{crisis_id}/close")


async def add_crisis_entry(client, crisis_id, **fields):
    return await post_json(client, f"/crisis/{crisis_id}/entries", build_crisis_entry(**fields))
