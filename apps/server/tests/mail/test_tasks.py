import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from gantry.core.time import get_current_time
from gantry.mail import tasks
from gantry.mail.models import Notification
from gantry.mail.queue import count_unsent_mail
from gantry.mail.tasks import purge_completed_notifications
from tests.support.mail_server import HANG_UP
from tests.support.records import build_alert, close_crisis, open_crisis, put_items, store_items

PROFILES = ["external", "fieldAgent", "maintainer", "onCall", "supervisor", "trafficManager"]


@pytest.fixture
async def users_of_every_profile(sign_in):
    for profile in [*PROFILES, None]:
        await sign_in(profile, email=f"{profile}@authority.test")


async def raise_alerts(centre, alert_count=1, **fields):
    await store_items(centre, "alerts", *(build_alert(severity="critical", **fields) for _ in range(alert_count)))


async def count_unsent(database):
    async with database.open_reader() as connection:
        return await count_unsent_mail(connection)


@pytest.mark.usefixtures("users_of_every_profile")
async def test_critical_alert_goes_to_on_call_managers_and_supervisors(centre, run_sweep, mail_server):
    await raise_alerts(centre)

    await run_sweep()

    assert mail_server.list_recipients() == ["onCall@authority.test", "supervisor@authority.test"]


@pytest.mark.usefixtures("users_of_every_profile")
async def test_crisis_goes_to_every_user_with_a_profile(supervisor, run_sweep, mail_server):
    await open_crisis(supervisor)

    await run_sweep()

    assert mail_server.list_recipients() == [f"{profile}@authority.test" for profile in PROFILES]


async def test_opening_and_closing_send_one_mail_each(on_call, supervisor, run_sweep, mail_server):
    crisis_id = await open_crisis(supervisor, "Snow")
    await close_crisis(supervisor, crisis_id)
    await close_crisis(supervisor, crisis_id)

    await run_sweep()

    assert mail_server.list_subjects() == ["Crisis opened: Snow", "Crisis closed: Snow"]


@pytest.mark.parametrize(
    ("before", "after", "expected_count"),
    [
        pytest.param({"severity": "warning"}, {}, 1, id="escalated"),
        pytest.param({"endedAt": "2026-03-02T09:00:00Z"}, {}, 1, id="reopened"),
        pytest.param({}, {"acknowledged": True}, 1, id="new, then acknowledged"),
        pytest.param({"severity": "info"}, {"severity": "warning"}, 0, id="never critical"),
    ],
)
async def test_mail_is_queued_when_an_alert_becomes_critical(on_call, centre, database, before, after, expected_count):
    alert = build_alert(severity="critical")
    await store_items(centre, "alerts", alert | before)

    await store_items(centre, "alerts", alert | after)

    assert await count_unsent(database) == expected_count


async def test_refused_batch_queues_no_mail(on_call, centre, database):
    await put_items(centre, "alerts", build_alert(severity="critical"), build_alert(message=""))

    assert await count_unsent(database) == 0


async def test_user_deactivated_after_queueing_gets_no_mail(on_call, centre, run_sweep, mail_server):
    await raise_alerts(centre)
    await centre.patch(f"/centre/users/{on_call.user_id}", json={"active": False})

    await run_sweep()

    assert mail_server.messages == []


async def test_flood_is_grouped_into_one_mail(on_call, centre, run_sweep, mail_server):
    await raise_alerts(centre, 1200, message="Power cut")

    await run_sweep()

    assert mail_server.list_subjects() == ["1,200 critical alerts: Power cut"]


@pytest.mark.parametrize(("seconds", "expected_count"), [(59, 1), (61, 2)])
async def test_next_alert_mail_waits_a_minute(
    on_call, centre, run_sweep, mail_server, time_machine, seconds, expected_count
):
    time_machine.move_to(get_current_time(), tick=False)
    await raise_alerts(centre)
    await run_sweep()
    await raise_alerts(centre)
    time_machine.move_to(get_current_time() + timedelta(seconds=seconds))

    await run_sweep()

    assert len(mail_server.messages) == expected_count


async def test_crisis_mail_does_not_wait_for_the_alert_interval(on_call, centre, supervisor, run_sweep, mail_server):
    await raise_alerts(centre)
    await run_sweep()
    await open_crisis(supervisor, "Snow")

    await run_sweep()

    assert mail_server.list_subjects()[-1] == "Crisis opened: Snow"


async def test_alert_goes_ahead_of_queued_crisis_mail(on_call, centre, supervisor, run_sweep, mail_server):
    await open_crisis(supervisor, "Snow")
    await raise_alerts(centre, message="Fire")

    await run_sweep()

    assert mail_server.list_subjects() == ["Critical alert: Fire", "Crisis opened: Snow"]


async def test_alert_raised_during_a_sweep_waits_for_one_batch_only(
    on_call, sign_in, centre, supervisor, run_sweep, mail_server, monkeypatch
):
    for index in range(24):
        await sign_in("fieldAgent", email=f"agent-{index}@authority.test")
    await open_crisis(supervisor)
    deliver_mail = tasks.deliver_mail

    async def raise_alert_then_deliver(*arguments):
        await raise_alerts(centre, id="raised-once", message="Fire")
        await deliver_mail(*arguments)

    monkeypatch.setattr(tasks, "deliver_mail", raise_alert_then_deliver)

    await run_sweep()

    assert (mail_server.list_subjects()[20], len(mail_server.messages)) == ("Critical alert: Fire", 26)


async def test_simultaneous_sweeps_send_a_mail_once(on_call, supervisor, run_sweep, mail_server):
    await open_crisis(supervisor)

    await asyncio.gather(run_sweep(), run_sweep(), run_sweep())

    assert len(mail_server.messages) == 1


async def test_mail_is_sent_once_the_mail_server_is_back(on_call, centre, run_sweep, mail_server):
    await raise_alerts(centre)
    mail_server.is_available = False
    await run_sweep()
    mail_server.is_available = True

    await run_sweep()

    assert mail_server.list_recipients() == ["on-call@authority.test"]


@pytest.mark.parametrize(
    "address",
    ["unknown@authority.test", "no at sign", "@", "é@authority.test", "a@x.test\r\nBcc: b@x.test", "a@é.test"],
)
async def test_bad_address_is_given_up_and_blocks_nobody(sign_in, centre, database, run_sweep, mail_server, address):
    mail_server.replies_by_recipient["unknown@authority.test"] = "550 no such user"
    await sign_in("onCall", user_id="first", email=address)
    await sign_in("onCall", user_id="second", email="good@authority.test")
    await raise_alerts(centre)

    await run_sweep()

    assert mail_server.list_recipients() == ["good@authority.test"]
    assert await count_unsent(database) == 0


@pytest.mark.parametrize("reply", ["451 try later", "554 5.7.1 Relay access denied", "530 Authentication required"])
async def test_refusal_that_is_not_about_the_address_is_retried(
    on_call, centre, run_sweep, mail_server, time_machine, reply
):
    mail_server.replies_by_recipient["on-call@authority.test"] = reply
    await raise_alerts(centre)
    await run_sweep()
    mail_server.replies_by_recipient.clear()
    time_machine.move_to(get_current_time() + timedelta(seconds=31))

    await run_sweep()

    assert mail_server.list_recipients() == ["on-call@authority.test"]


async def test_address_on_which_the_server_hangs_up_blocks_nobody(sign_in, centre, run_sweep, mail_server):
    mail_server.replies_by_recipient["bad@authority.test"] = HANG_UP
    await sign_in("onCall", user_id="first", email="bad@authority.test")
    await sign_in("onCall", user_id="second", email="good@authority.test")
    await raise_alerts(centre)

    await run_sweep()
    await run_sweep()

    assert mail_server.list_recipients() == ["good@authority.test"]


async def test_purge_removes_old_sent_mail_and_keeps_unsent_mail(on_call, centre, database, run_sweep, time_machine):
    await raise_alerts(centre, id="sent")
    await run_sweep()
    await raise_alerts(centre, id="unsent")
    time_machine.move_to(get_current_time() + timedelta(days=8))

    await purge_completed_notifications(database)

    async with database.open_reader() as connection:
        assert (await connection.scalars(select(Notification.record_id))).all() == ["unsent"]
