"""Request bodies with valid defaults, and shortcuts that store them."""

import uuid

from gantry.core.time import format_timestamp, get_current_time
from tests.support.media_files import encode_photo


def create_id():
    return str(uuid.uuid4())


def build_report(**fields):
    return {"id": create_id(), "category": "accident", "lat": 48.11, "lng": -1.68} | fields


def build_centre_event(**fields):
    defaults = {"kind": "measure", "category": "roadworks", "title": "Resurfacing", "status": "confirmed"}
    return {"id": f"EV-{create_id()}", "lat": 48.12, "lng": -1.69} | defaults | fields


def build_line(*positions):
    return {"type": "LineString", "coordinates": list(positions or ([-1.681, 48.11], [-1.679, 48.11]))}


def build_feature(segment_id="A1", has_geometry=True, geometry=None, **properties):
    return {
        "type": "Feature",
        "id": segment_id,
        "geometry": (geometry or build_line()) if has_geometry else None,
        "properties": {"level": "free", "measuredAt": format_timestamp(get_current_time())} | properties,
    }


async def report_event(client, **fields):
    return (await client.post("/events", json=build_report(**fields))).raise_for_status().json()


async def put_events(centre, *items):
    return await centre.put("/centre/events", json={"items": items})


async def put_traffic(centre, *features):
    return await centre.put("/centre/traffic", json={"type": "FeatureCollection", "features": features})


async def post_media(client, content=None, path="/media", **fields):
    content = encode_photo() if content is None else content
    data = {"id": create_id(), "kind": "photo", "sizeBytes": str(len(content))} | fields
    return await client.post(path, data=data, files={"file": ("upload.jpg", content, "image/jpeg")})


async def upload_photo(client, path="/media"):
    """Returns the new media's id."""
    return (await post_media(client, path=path)).raise_for_status().json()["id"]
