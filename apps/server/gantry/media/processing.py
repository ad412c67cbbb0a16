"""Checks uploaded bytes and makes what the server stores. Every function blocks."""

from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

import av
from av.container import InputContainer
from av.video.stream import VideoStream
from PIL import Image, ImageOps

from gantry.core.errors import ApiError, ErrorCode
from gantry.core.limits import MAX_PHOTO_SIDE_PIXELS, MAX_PIXEL_COUNT, MAX_VIDEO_SECONDS, VIDEO_TOLERANCE_SECONDS

PHOTO_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 85
THUMBNAIL_SIDE_PIXELS = 480
# FFmpeg's name for the family of MP4 and QuickTime. Without it, a JPEG would open as a video.
VIDEO_FORMAT = "mov"


@dataclass(frozen=True, slots=True)
class ProcessedMedia:
    original: BinaryIO
    thumbnail: BinaryIO
    width: int
    height: int
    duration_sec: float | None = None


def check_pixel_count(width: int, height: int) -> None:
    if width * height > MAX_PIXEL_COUNT:
        detail = f"file: the picture is {width} x {height} pixels; the limit is {MAX_PIXEL_COUNT} pixels."
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, detail)


def encode_jpeg(image: Image.Image, icc_profile: bytes | None = None) -> BytesIO:
    # Pillow would carry some of the source's metadata, such as its comment, over from `info`.
    image.info.clear()
    content = BytesIO()
    image.save(content, "JPEG", quality=JPEG_QUALITY, icc_profile=icc_profile)
    return content


def encode_thumbnail(image: Image.Image, icc_profile: bytes | None = None) -> BytesIO:
    thumbnail = image.copy()
    thumbnail.thumbnail((THUMBNAIL_SIDE_PIXELS, THUMBNAIL_SIDE_PIXELS))
    return encode_jpeg(thumbnail, icc_profile)


def convert_to_rgb(image: Image.Image) -> Image.Image:
    if not image.has_transparency_data:
        return image.convert("RGB")
    return Image.alpha_composite(Image.new("RGBA", image.size, "white"), image.convert("RGBA")).convert("RGB")


def process_photo(file: BinaryIO) -> ProcessedMedia:
    """Re-encodes as an upright JPEG without EXIF, which can hold a position and a device's identity."""
    try:
        with Image.open(file, formats=PHOTO_FORMATS) as source:
            check_pixel_count(*source.size)
            icc_profile = source.info.get("icc_profile") if source.mode in ("RGB", "RGBA") else None
            source.thumbnail((MAX_PHOTO_SIDE_PIXELS, MAX_PHOTO_SIDE_PIXELS))
            image = convert_to_rgb(ImageOps.exif_transpose(source))
    except ApiError:
        raise
    except Image.DecompressionBombError as error:
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, f"file: the limit is {MAX_PIXEL_COUNT} pixels.") from error
    # Pillow has no common base class for the errors that damaged bytes raise.
    except Exception as error:
        raise ApiError(ErrorCode.MEDIA_UNSUPPORTED, "file: expected a complete JPEG, PNG or WebP photo.") from error
    return ProcessedMedia(encode_jpeg(image, icc_profile), encode_thumbnail(image, icc_profile), *image.size)


def measure_duration(container: InputContainer, stream: VideoStream) -> float:
    """Measures the frames, because a header's duration can be missing or wrong, and a file can be cut short."""
    frame_count, end_time = 0, 0
    for packet in container.demux(stream):
        if packet.is_corrupt:
            raise ValueError("a frame is incomplete")
        if packet.pts is not None and not packet.is_discard:
            frame_count += 1
            end_time = max(end_time, packet.pts + (packet.duration or 0))
    if frame_count < 2 or stream.time_base is None:
        raise ValueError("the file holds a still picture")
    measured_seconds = float((end_time - (stream.start_time or 0)) * stream.time_base)
    if float((stream.duration or 0) * stream.time_base) > measured_seconds + VIDEO_TOLERANCE_SECONDS:
        raise ValueError("the frames end before the declared duration")
    return max(measured_seconds, (container.duration or 0) / av.time_base)


def decode_poster(container: InputContainer, stream: VideoStream) -> Image.Image:
    container.seek(0)
    frame = next(container.decode(stream), None)
    if frame is None:
        raise ValueError("no frame can be decoded")
    poster: Image.Image = frame.to_image()  # type: ignore[no-untyped-call]
    return poster.rotate(frame.rotation, expand=True)


def process_video(file: BinaryIO) -> ProcessedMedia:
    """Keeps the video as it is, and makes an upright poster from its first frame."""
    try:
        with av.open(file, "r", format=VIDEO_FORMAT, metadata_errors="replace") as container:
            stream = container.streams.best("video")
            if not isinstance(stream, VideoStream) or stream.codec_context is None:
                raise ValueError("the file has no decodable video track")
            check_pixel_count(stream.width, stream.height)
            duration_sec = measure_duration(container, stream)
            if duration_sec > MAX_VIDEO_SECONDS + VIDEO_TOLERANCE_SECONDS:
                detail = f"file: the video lasts {duration_sec:.1f} s; the limit is {MAX_VIDEO_SECONDS} s."
                raise ApiError(ErrorCode.VIDEO_TOO_LONG, detail)
            poster = decode_poster(container, stream)
    except (av.FFmpegError, ValueError, OSError) as error:
        reason = error.strerror if isinstance(error, av.FFmpegError) else error
        detail = f"file: expected a complete MP4 or QuickTime video ({reason})."
        raise ApiError(ErrorCode.MEDIA_UNSUPPORTED, detail) from error
    return ProcessedMedia(file, encode_thumbnail(poster), *poster.size, round(duration_sec, 3))
