from datetime import timedelta

import pytest

from gantry.core.time import get_current_time
from tests.support.problems import get_problem
from tests.support.records import build_log_entry, get_json, list_values, post_json, store_items


async def store_entries(centre, *field_sets):
    entries = [build_log_entry(authorName="Control room", **fields) for fields in field_sets]
    await store_items(centre, "logbook", *entries)


def format_days_ago(day_count):
    return (get_current_time() - timedelta(days=day_count)).isoformat()


async def test_maintainer_cannot_add_an_entry(sign_in):
    maintainer = await sign_in("maintainer")

    assert get_problem(await maintainer.post("/logbook", json=build_log_entry())) == (403, "permission_denied")


async def test_unknown_category_returns_422(agent):
    response = await agent.post("/logbook", json=build_log_entry(category="decision"))

    assert get_problem(response) == (422, "validation_failed")


async def test_repeat_returns_200_after_its_category_is_withdrawn(agent, settings):
    body = build_log_entry(category="other")
    await post_json(agent, "/logbook", body)
    settings.categories.log_categories.pop()

    assert (await agent.post("/logbook", json=body)).status_code == 200


async def test_unknown_category_from_the_centre_is_kept(agent, centre):
    await store_entries(centre, {"category": "radioCheck"})

    assert await list_values(agent, "/logbook", "category") == ["radioCheck"]


async def test_position_is_stored(agent):
    await post_json(agent, "/logbook", build_log_entry(lat=48.111234, lng=-1.680987))

    [entry] = (await get_json(agent, "/logbook"))["items"]

    assert (entry["lat"], entry["lng"]) == (48.111234, -1.680987)


async def test_half_a_position_returns_422(agent):
    assert get_problem(await agent.post("/logbook", json=build_log_entry(lat=48.1))) == (422, "validation_failed")


async def test_deleted_entry_loses_its_position(agent):
    entry = await post_json(agent, "/logbook", build_log_entry(lat=48.1, lng=-1.6))

    await agent.delete(f"/logbook/{entry['id']}")

    assert await list_values(agent, "/logbook", "lat", updatedSince=entry["updatedAt"]) == [None]


async def test_category_filter(agent, centre):
    await store_entries(centre, {"id": "a", "category": "handover"}, {"id": "b", "category": "operations"})

    assert await list_values(agent, "/logbook", "id", category="handover") == ["a"]


async def test_date_filter_returns_the_25_hour_day_in_true_order(agent, centre):
    await store_entries(
        centre,
        {"id": "day before", "createdAt": "2025-10-25T23:59:59+02:00"},
        {"id": "00:10", "createdAt": "2025-10-26T00:10:00+02:00"},
        {"id": "02:30 winter", "createdAt": "2025-10-26T02:30:00+01:00"},
        {"id": "02:30 summer", "createdAt": "2025-10-26T02:30:00+02:00"},
        {"id": "23:50", "createdAt": "2025-10-26T23:50:00+01:00"},
        {"id": "day after", "createdAt": "2025-10-27T00:00:00+01:00"},
    )
    day = {"from": "2025-10-26T00:00:00+02:00", "to": "2025-10-27T00:00:00+01:00"}

    assert await list_values(agent, "/logbook", "id", **day) == ["23:50", "02:30 winter", "02:30 summer", "00:10"]


@pytest.mark.parametrize(
    ("search", "expected_text"),
    [
        ("DEVIATION", "Déviation en place"),
        ("%", "Fans at 80%"),
        ("_", "Loop L_12"),
        ("/", "Sign A/4"),
        ("\\", "Path C:\\logs"),
        ("🚧", "Works 🚧"),
        ("حادث", "حادث في النفق"),
        ("<script>", "<script>alert(1)</script>"),
    ],
)
async def test_search_matches_literal_text_ignoring_case_and_accents(agent, centre, search, expected_text):
    await store_entries(centre, {"text": expected_text}, {"text": "Quiet night 🌙"})

    assert await list_values(agent, "/logbook", "text", search=search) == [expected_text]


async def test_search_covers_90_days_by_default(agent, centre):
    await store_entries(
        centre, {"id": "recent", "createdAt": format_days_ago(89)}, {"id": "old", "createdAt": format_days_ago(91)}
    )

    assert await list_values(agent, "/logbook", "id", search="diversion") == ["recent"]


async def test_search_covers_older_dates_when_they_are_chosen(agent, centre):
    await store_entries(centre, {"id": "old", "createdAt": format_days_ago(200)})

    assert await list_values(agent, "/logbook", "id", search="diversion", **{"from": format_days_ago(365)}) == ["old"]
