import asyncio
from datetime import timedelta

from sqlalchemy import update

from gantry.core.sync import Clock, SyncClock, advance_clock, read_all_clocks
from gantry.core.time import get_current_time
from tests.support.factories import build_centre_event, put_events, report_event

EPOCH = "1970-01-01T00:00:00Z"


class SyncedCopy:
    """What a phone holds of the events, kept up to date by `updatedSince` alone."""

    def __init__(self, client, limit=100):
        self.client, self.limit = client, limit
        self.events, self.synced_until = {}, EPOCH

    async def pull_changes(self):
        has_more = True
        while has_more:
            params = {"updatedSince": self.synced_until, "limit": self.limit}
            page = (await self.client.get("/events", params=params)).raise_for_status().json()
            self.events |= {item["id"]: item for item in page["items"]}
            self.synced_until, has_more = page["syncedUntil"], page["hasMore"]


async def test_migrations_create_every_clock(database):
    async with database.open_reader() as connection:
        assert (await read_all_clocks(connection)).keys() == set(Clock)


async def test_stamps_keep_ascending_when_the_system_time_goes_back(database, time_machine):
    async with database.begin_transaction() as connection:
        [first] = await advance_clock(connection, Clock.EVENTS)
        time_machine.move_to(get_current_time() - timedelta(hours=1))

        later = await advance_clock(connection, Clock.EVENTS, 2)

    assert later == [first + timedelta(microseconds=1), first + timedelta(microseconds=2)]


async def test_later_write_cannot_commit_before_one_that_is_stamped_earlier(database, agent):
    copy = SyncedCopy(agent)
    async with database.begin_transaction() as connection:
        await advance_clock(connection, Clock.EVENTS)
        later_write = asyncio.create_task(report_event(agent))
        for _ in range(20):
            await copy.pull_changes()
        has_overtaken = later_write.done() or bool(copy.events)

    report = await later_write
    await copy.pull_changes()

    assert (has_overtaken, list(copy.events)) == (False, [report["id"]])


async def test_batch_that_crosses_page_boundaries_is_delivered_whole(centre, agent):
    ids = [f"EV-{index}" for index in range(500)]
    await put_events(centre, *(build_centre_event(id=event_id) for event_id in ids))
    copy = SyncedCopy(agent, limit=70)

    await copy.pull_changes()

    assert list(copy.events) == ids


async def test_reader_misses_nothing_from_16_concurrent_writers(agent):
    async def write_reports():
        return [(await report_event(agent))["id"] for _ in range(10)]

    copy = SyncedCopy(agent, limit=7)
    writers = asyncio.gather(*(write_reports() for _ in range(16)))
    while not writers.done():
        await copy.pull_changes()
    await copy.pull_changes()

    assert copy.events.keys() == {event_id for ids in await writers for event_id in ids}


async def test_cursor_ahead_of_a_restored_database_is_moved_back(agent):
    report = await report_event(agent)

    page = (await agent.get("/events", params={"updatedSince": "2999-01-01T00:00:00Z"})).json()

    assert (page["items"], page["syncedUntil"]) == ([], report["updatedAt"])


async def test_cursor_from_before_a_restore_gets_the_records_written_after_it(agent, database):
    await report_event(agent)
    copy = SyncedCopy(agent)
    await copy.pull_changes()
    async with database.begin_transaction() as connection:
        await connection.execute(update(SyncClock).values(microseconds=0))
    report = await report_event(agent)

    await copy.pull_changes()

    assert report["id"] in copy.events
