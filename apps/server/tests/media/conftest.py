from io import BytesIO

import pytest
from PIL import Image

from tests.support.factories import post_media


@pytest.fixture
def upload_and_open(agent):
    """Uploads `content`, and opens what the server then serves as `variant`."""

    async def open_served_image(content, variant="original", kind="photo"):
        media_id = (await post_media(agent, content, kind=kind)).raise_for_status().json()["id"]
        return Image.open(BytesIO((await agent.get(f"/media/{media_id}", params={"variant": variant})).content))

    return open_served_image
