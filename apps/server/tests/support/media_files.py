from fractions import Fraction
from io import BytesIO

import av
from PIL import Image

RED, BLUE = (255, 0, 0), (0, 0, 255)


def draw_picture(width=64, height=48):
    """Returns a blue picture whose top left quarter is red."""
    image = Image.new("RGB", (width, height), BLUE)
    image.paste(RED, (0, 0, width // 2, height // 2))
    return image


def encode_photo(image=None, image_format="JPEG", **options):
    content = BytesIO()
    (image or draw_picture()).save(content, image_format, **options)
    return content.getvalue()


def write_video(destination, seconds, rotation=0, **muxer_options):
    """Writes an MP4 of `draw_picture` at one frame a second."""
    with av.open(destination, "w", format="mp4", options=muxer_options) as container:
        stream = container.add_stream("mpeg4", rate=1, width=64, height=48)
        stream.set_display_rotation(rotation)
        for second in range(seconds):
            frame = av.VideoFrame.from_image(draw_picture())
            frame.pts, frame.time_base = second, Fraction(1)
            container.mux(stream.encode(frame))
        container.mux(stream.encode())


def encode_video(seconds=2, **options):
    content = BytesIO()
    write_video(content, seconds, **options)
    return content.getvalue()


def find_red_corner(image):
    width, height = image.size
    corners = {
        "top left": (width // 4, height // 4),
        "top right": (width * 3 // 4, height // 4),
        "bottom left": (width // 4, height * 3 // 4),
        "bottom right": (width * 3 // 4, height * 3 // 4),
    }
    return max(corners, key=lambda corner: image.getpixel(corners[corner])[0])
