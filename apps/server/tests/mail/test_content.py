import pytest

from tests.support.records import add_crisis_entry, build_alert, close_crisis, open_crisis, store_items


@pytest.fixture
def receive_closing_mail(sign_in, supervisor, run_sweep, mail_server):
    async def receive_mail_as(profile):
        crisis_id = await open_crisis(supervisor)
        await add_crisis_entry(supervisor, crisis_id, text="Ramps closed.")
        await sign_in(profile, email="user@authority.test")
        await close_crisis(supervisor, crisis_id)
        await run_sweep()
        return mail_server.messages[0]

    return receive_mail_as


def read_body(message, subtype):
    return message.get_body([subtype]).get_content()


@pytest.mark.parametrize("subtype", ["plain", "html"])
async def test_alert_time_is_in_the_authoritys_time_zone(on_call, centre, run_sweep, mail_server, subtype):
    await store_items(centre, "alerts", build_alert(severity="critical", startedAt="2026-07-02T22:30:00Z"))

    await run_sweep()

    assert "Started 3 Jul 2026, 00:30 CEST" in read_body(mail_server.messages[0], subtype)


async def test_long_list_of_alerts_ends_with_the_number_left_out(on_call, centre, run_sweep, mail_server):
    await store_items(centre, "alerts", *(build_alert(severity="critical") for _ in range(23)))

    await run_sweep()

    assert "And 3 more." in read_body(mail_server.messages[0], "plain")


async def test_alert_text_is_escaped_in_html(on_call, centre, run_sweep, mail_server):
    await store_items(centre, "alerts", build_alert(severity="critical", message="<script>", source="<script>"))

    await run_sweep()

    assert "<script>" not in read_body(mail_server.messages[0], "html")


@pytest.mark.parametrize(
    ("name", "expected_subject"),
    [
        ("🚧 حادث <b> 100%_", "Crisis opened: 🚧 حادث <b> 100%_"),
        ("Snow\r\nBcc: other@authority.test", "Crisis opened: Snow Bcc: other@authority.test"),
        ("Snow\u2028ice\x00fog", "Crisis opened: Snow ice fog"),
        ("=?utf-8?q?a=0ABcc:_b?=", "Crisis opened: = ?utf-8?q?a=0ABcc:_b?="),
    ],
)
async def test_crisis_name_stays_text_in_the_subject(
    on_call, supervisor, run_sweep, mail_server, name, expected_subject
):
    await open_crisis(supervisor, name)

    await run_sweep()

    assert mail_server.list_subjects() == [expected_subject]


async def test_supervisor_gets_the_report_on_closing(receive_closing_mail):
    [report] = (await receive_closing_mail("supervisor")).iter_attachments()

    assert report.get_filename().startswith("crisis-report-")
    assert "Ramps closed." in report.get_content()


async def test_supervisor_is_told_of_the_closing_when_the_report_is_too_large(receive_closing_mail, mail_server):
    mail_server.max_message_bytes = 5000

    message = await receive_closing_mail("supervisor")

    assert "did not accept the crisis report" in read_body(message, "plain")


@pytest.mark.parametrize("profile", ["onCall", "external"])
async def test_other_profiles_get_no_report(receive_closing_mail, profile):
    assert list((await receive_closing_mail(profile)).iter_attachments()) == []


@pytest.mark.parametrize("subtype", ["plain", "html"])
@pytest.mark.parametrize(("profile", "is_named"), [("fieldAgent", True), ("external", False)])
async def test_only_staff_are_told_who_closed_the_crisis(receive_closing_mail, profile, is_named, subtype):
    assert ("Dana Whitfield" in read_body(await receive_closing_mail(profile), subtype)) is is_named
