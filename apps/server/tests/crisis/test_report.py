import re
import shutil
from base64 import b64decode
from io import BytesIO

import pytest
from PIL import Image

from tests.support.factories import post_media, upload_photo
from tests.support.media_files import draw_picture, encode_photo
from tests.support.records import add_crisis_entry, close_crisis, open_crisis


@pytest.fixture
async def crisis_id(supervisor):
    return await open_crisis(supervisor)


@pytest.fixture
def read_report(supervisor, crisis_id):
    async def read_report_html():
        return (await supervisor.get(f"/crisis/{crisis_id}/report")).raise_for_status().text

    return read_report_html


async def test_report_names_who_opened_and_closed_the_crisis(sign_in, crisis_id, read_report):
    await close_crisis(await sign_in("supervisor", display_name="Noor Haddad"), crisis_id)

    assert re.findall(r"by <bdi>(.*?)</bdi>", await read_report()) == ["Dana Whitfield", "Noor Haddad"]


async def test_day_that_clocks_go_back_has_one_heading_and_true_order(agent, crisis_id, read_report):
    for time in ("23:50:00+01:00", "02:30:00+01:00", "02:30:00+02:00", "00:10:00+02:00"):
        await add_crisis_entry(agent, crisis_id, createdAt=f"2025-10-26T{time}")

    html = await read_report()

    assert re.findall(r"<h2>(.*?)</h2>", html) == ["Sunday 26 October 2025"]
    assert re.findall(r">(\d\d:\d\d)<small>(\w+)", html) == [
        ("00:10", "CEST"),
        ("02:30", "CEST"),
        ("02:30", "CET"),
        ("23:50", "CET"),
    ]


async def test_only_a_late_entry_shows_its_receipt_time(agent, crisis_id, read_report):
    await add_crisis_entry(agent, crisis_id, createdAt="2026-03-02T14:05:00+01:00")
    await add_crisis_entry(agent, crisis_id)

    assert (await read_report()).count(">Received ") == 1


async def test_users_text_stays_text(sign_in, supervisor):
    crisis_id = await open_crisis(supervisor, "</title><script>1</script>")
    author = await sign_in("external", display_name="<script>2</script>")
    await add_crisis_entry(author, crisis_id, text="🚧 حادث\n<script>3</script> {{ 7 * 7 }}")

    html = (await supervisor.get(f"/crisis/{crisis_id}/report")).text

    assert "<script>" not in html
    assert "🚧 حادث\n&lt;script&gt;3&lt;/script&gt; {{ 7 * 7 }}" in html


async def test_thumbnail_is_embedded_240_pixels_high(agent, crisis_id, read_report):
    media = (await post_media(agent, encode_photo(draw_picture(1600, 1200)))).json()
    await add_crisis_entry(agent, crisis_id, mediaIds=[media["id"]])

    [source] = re.findall(r'(?:src|href)="(.*?)"', await read_report())

    assert Image.open(BytesIO(b64decode(source.removeprefix("data:image/jpeg;base64,")))).size == (320, 240)


async def test_lost_thumbnail_is_reported_in_its_position(agent, crisis_id, media_directory, read_report):
    await add_crisis_entry(agent, crisis_id, mediaIds=[await upload_photo(agent)])
    shutil.rmtree(media_directory)

    assert "Photo 1 is not available." in await read_report()


async def test_damaged_thumbnail_is_reported_in_its_position(agent, crisis_id, media_directory, read_report):
    await add_crisis_entry(agent, crisis_id, mediaIds=[await upload_photo(agent)])
    [thumbnail_path] = media_directory.rglob("*.thumbnail.jpg")
    thumbnail_path.write_bytes(b"")

    assert "Photo 1 is not available." in await read_report()


async def test_deleted_entry_is_left_out(agent, crisis_id, read_report):
    entry = await add_crisis_entry(agent, crisis_id, text="Sent by mistake")

    await agent.delete(f"/crisis/{crisis_id}/entries/{entry['id']}")

    assert "Sent by mistake" not in await read_report()
