import asyncio
import os
import random

import pytest
from sqlalchemy import update

from gantry.media.models import Media
from tests.support.factories import create_id, post_media, report_event, upload_photo
from tests.support.media_files import encode_video
from tests.support.problems import get_problem
from tests.support.servers import connect_client

MEBIBYTE = 1024 * 1024


def count_files(directory):
    return sum(path.is_file() for path in directory.rglob("*"))


def build_padding_box(size_bytes):
    return size_bytes.to_bytes(4) + b"free" + random.Random(1).randbytes(size_bytes - 8)


async def set_every_size(database, size_bytes):
    async with database.begin_transaction() as connection:
        await connection.execute(update(Media).values(size_bytes=size_bytes))


async def test_upload_describes_the_stored_file(agent, media_directory):
    media = (await post_media(agent)).json()

    assert (media["kind"], media["width"], media["height"], media["durationSec"]) == ("photo", 64, 48, None)
    assert (media_directory / media["storageKey"]).stat().st_size == media["sizeBytes"]


async def test_files_and_directories_are_flushed_before_the_response(agent, media_directory, monkeypatch):
    flushed_inodes = set()
    monkeypatch.setattr(os, "fsync", lambda descriptor: flushed_inodes.add(os.fstat(descriptor).st_ino))

    await upload_photo(agent)

    assert flushed_inodes == {path.stat().st_ino for path in [media_directory, *media_directory.rglob("*")]}


async def test_file_that_arrives_in_many_chunks_is_stored_whole(agent, server_url):
    content = encode_video() + build_padding_box(3 * MEBIBYTE)
    async with connect_client(server_url, agent) as client:
        media_id = (await post_media(client, content, kind="video")).json()["id"]

    assert (await agent.get(f"/media/{media_id}")).content == content


async def test_repeat_answers_200_with_the_stored_media(agent):
    first = (await post_media(agent)).json()

    repeat = await post_media(agent, id=first["id"])

    assert (repeat.status_code, repeat.json()) == (200, first)


async def test_overlapping_retries_leave_one_copy_of_each_file(agent, media_directory):
    media_id = create_id()

    responses = await asyncio.gather(*(post_media(agent, id=media_id) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 200, 200, 201]
    assert count_files(media_directory) == 2
    assert (await agent.get(f"/media/{media_id}")).status_code == 200


async def test_same_id_from_another_uploader_is_a_conflict(agent, supervisor):
    assert get_problem(await post_media(supervisor, id=await upload_photo(agent))) == (409, "id_conflict")


@pytest.mark.parametrize("fields", [{"id": "../../escape"}, {"kind": "audio"}, {"sizeBytes": "1"}], ids=str)
async def test_invalid_field_is_refused_by_name(agent, fields):
    response = await post_media(agent, **fields)

    assert get_problem(response) == (422, "validation_failed")
    assert response.json()["detail"].startswith(f"body.{next(iter(fields))}:")


async def test_form_without_a_file_is_refused(agent):
    response = await agent.post("/media", data={"id": create_id(), "kind": "photo", "sizeBytes": "0"})

    assert response.json()["detail"] == "body.file: expected a part with a filename (got None)"


async def test_form_in_a_charset_that_cannot_decode_it_is_refused(agent):
    content = b'--b\r\nContent-Disposition: form-data; name="id"\r\n\r\nx\r\n--b--'
    headers = {"Content-Type": "multipart/form-data; boundary=b; charset=undefined"}

    assert get_problem(await agent.post("/media", content=content, headers=headers)) == (422, "validation_failed")


async def test_file_one_byte_over_50_mebibytes_is_413(agent):
    assert get_problem(await post_media(agent, bytes(50 * MEBIBYTE + 1), kind="video")) == (413, "payload_too_large")


async def test_upload_past_1_gigabyte_of_unattached_media_is_413(agent, database):
    await upload_photo(agent)
    await set_every_size(database, 1024 * MEBIBYTE)

    assert get_problem(await post_media(agent)) == (413, "payload_too_large")


async def test_attached_media_do_not_count_towards_the_quota(agent, database):
    await report_event(agent, mediaIds=[await upload_photo(agent)])
    await set_every_size(database, 1024 * MEBIBYTE)

    assert (await post_media(agent)).status_code == 201
