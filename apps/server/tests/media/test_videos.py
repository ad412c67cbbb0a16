import pytest

from tests.support.factories import post_media
from tests.support.media_files import encode_photo, encode_video, find_red_corner, write_video
from tests.support.problems import get_problem

# A fragmented file, whose header states no duration.
UNKNOWN_LENGTH = {"movflags": "frag_keyframe+empty_moov"}


@pytest.mark.parametrize("muxer_options", [{}, UNKNOWN_LENGTH], ids=["declared length", "unknown length"])
@pytest.mark.parametrize("seconds", [59, 61])
async def test_video_within_the_limit_is_accepted_with_its_duration(agent, seconds, muxer_options):
    response = await post_media(agent, encode_video(seconds, **muxer_options), kind="video")

    assert (response.status_code, response.json()["durationSec"]) == (201, seconds)


@pytest.mark.parametrize("muxer_options", [{}, UNKNOWN_LENGTH], ids=["declared length", "unknown length"])
@pytest.mark.parametrize("seconds", [62, 90])
async def test_longer_video_is_refused_with_the_limit(agent, seconds, muxer_options):
    response = await post_media(agent, encode_video(seconds, **muxer_options), kind="video")

    assert get_problem(response) == (422, "video_too_long")
    assert response.json()["detail"] == f"file: the video lasts {seconds}.0 s; the limit is 60 s."


@pytest.mark.parametrize(
    ("rotation", "expected"),
    [(0, ((64, 48), "top left")), (-90, ((48, 64), "top right")), (180, ((64, 48), "bottom right"))],
)
async def test_poster_follows_the_videos_rotation(upload_and_open, rotation, expected):
    poster = await upload_and_open(encode_video(rotation=rotation), "thumbnail", kind="video")

    assert (poster.size, find_red_corner(poster)) == expected


@pytest.mark.parametrize(
    "content",
    [encode_photo(), encode_video(30)[:1000], b"", encode_video(1)],
    ids=["JPEG", "truncated before its index", "empty", "one frame"],
)
async def test_bytes_that_are_not_a_complete_video_are_415(agent, content):
    assert get_problem(await post_media(agent, content, kind="video")) == (415, "media_unsupported")


async def test_video_truncated_after_its_index_is_415(agent, tmp_path):
    path = tmp_path / "video.mp4"
    write_video(str(path), 30, movflags="faststart")

    response = await post_media(agent, path.read_bytes()[:-500], kind="video")

    assert get_problem(response) == (415, "media_unsupported")


async def test_video_is_served_unchanged(agent):
    content = encode_video()
    media_id = (await post_media(agent, content, kind="video")).json()["id"]

    response = await agent.get(f"/media/{media_id}")

    assert (response.headers["content-type"], response.content) == ("video/mp4", content)


async def test_range_request_gets_only_those_bytes(agent):
    content = encode_video()
    media_id = (await post_media(agent, content, kind="video")).json()["id"]

    response = await agent.get(f"/media/{media_id}", headers={"Range": "bytes=100-199"})

    assert (response.status_code, response.content) == (206, content[100:200])
