import pytest
from PIL import ExifTags, Image

from tests.support.factories import post_media
from tests.support.media_files import draw_picture, encode_photo, encode_video, find_red_corner
from tests.support.problems import get_problem

# How a camera stores an upright scene under each value of the EXIF orientation tag.
TRANSPOSITION_BY_ORIENTATION = {
    1: None,
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}
HEIC_HEADER = b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"


def build_exif(**tags):
    exif = Image.Exif()
    exif.update({ExifTags.Base[name]: value for name, value in tags.items()})
    return exif


@pytest.mark.parametrize("variant", ["original", "thumbnail"])
@pytest.mark.parametrize(("orientation", "transposition"), TRANSPOSITION_BY_ORIENTATION.items())
async def test_photo_is_served_upright(upload_and_open, variant, orientation, transposition):
    stored = draw_picture() if transposition is None else draw_picture().transpose(transposition)

    image = await upload_and_open(encode_photo(stored, exif=build_exif(Orientation=orientation)), variant)

    assert (image.size, find_red_corner(image)) == ((64, 48), "top left")


@pytest.mark.parametrize(("variant", "expected_size"), [("original", (1920, 1440)), ("thumbnail", (480, 360))])
async def test_large_photo_is_scaled_down(upload_and_open, variant, expected_size):
    assert (await upload_and_open(encode_photo(draw_picture(2400, 1800)), variant)).size == expected_size


async def test_metadata_is_removed(upload_and_open):
    image = await upload_and_open(encode_photo(exif=build_exif(Model="Sam's phone"), comment="private", xmp=b"<x/>"))

    assert {"exif", "comment", "xmp"}.isdisjoint(image.info)


async def test_transparent_png_becomes_a_jpeg_on_white(upload_and_open):
    image = await upload_and_open(encode_photo(Image.new("RGBA", (8, 8)), "PNG"))

    assert (image.format, image.getpixel((4, 4))) == ("JPEG", (255, 255, 255))


@pytest.mark.parametrize(
    "content",
    [HEIC_HEADER + bytes(500), encode_photo(draw_picture(640, 480))[:-2000], b"", b"<svg/>", encode_video()],
    ids=["HEIC", "truncated", "empty", "SVG", "video"],
)
async def test_bytes_that_are_not_a_complete_photo_are_415(agent, media_directory, content):
    assert get_problem(await post_media(agent, content)) == (415, "media_unsupported")
    assert list(media_directory.iterdir()) == []


async def test_photo_over_50_megapixels_is_413(agent):
    content = encode_photo(Image.new("1", (10_000, 5_001)), "PNG")

    assert get_problem(await post_media(agent, content)) == (413, "payload_too_large")
