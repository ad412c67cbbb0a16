"""Encodes a slow zoom into the image on standard input. Usage: encode_video.py DURATION_SEC OUTPUT_PATH"""

import io
import sys
from fractions import Fraction

import av
from PIL import Image

FRAME_COUNT = 96
FRAME_SIZE = (480, 360)
FINAL_MARGIN = 0.15


def encode_video(image: Image.Image, duration_sec: int, output_path: str) -> None:
    with av.open(output_path, "w", options={"movflags": "faststart"}) as container:
        stream = container.add_stream("h264", rate=Fraction(FRAME_COUNT, duration_sec), options={"preset": "veryfast"})
        stream.width, stream.height = FRAME_SIZE
        for frame_index in range(FRAME_COUNT):
            margin = FINAL_MARGIN * frame_index / FRAME_COUNT
            left, top = image.width * margin, image.height * margin
            frame = image.resize(FRAME_SIZE, box=(left, top, image.width - left, image.height - top))
            container.mux(stream.encode(av.VideoFrame.from_image(frame)))
        container.mux(stream.encode())


if __name__ == "__main__":
    encode_video(Image.open(io.BytesIO(sys.stdin.buffer.read())).convert("RGB"), int(sys.argv[1]), sys.argv[2])
