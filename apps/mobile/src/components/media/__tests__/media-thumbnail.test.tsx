import { screen } from "@testing-library/react-native";
import { Image } from "expo-image";

import { renderWithServices } from "../../../../test/render-with-services";
import { advanceTime, createTestDevice } from "../../../../test/test-device";
import type { MediaItem } from "../../../types/media-item";
import { MediaThumbnail } from "../media-thumbnail";

const LOCAL_VIDEO: MediaItem = {
  id: "video-1",
  kind: "video",
  durationSec: 24,
  localFileName: "video.mp4",
};

async function renderSourceUri(item: MediaItem) {
  const device = createTestDevice();
  await device.files.writeText("poster.jpg", "JPEG");
  await renderWithServices(<MediaThumbnail item={item} />, { device });
  await advanceTime(100);
  return screen.UNSAFE_queryByType(Image)?.props.source.uri;
}

it("loads an unsent video's poster from the device", async () => {
  const uri = await renderSourceUri({ ...LOCAL_VIDEO, localPosterName: "poster.jpg" });

  expect(uri).toMatch(/poster\.jpg$/);
});

it("loads from the server once the local file has been removed", async () => {
  const uri = await renderSourceUri({ ...LOCAL_VIDEO, localPosterName: "removed.jpg" });

  expect(uri).toBe("https://gantry.example.test/media/video-1?variant=thumbnail");
});

it("loads nothing for an unsent video without a poster", async () => {
  expect(await renderSourceUri(LOCAL_VIDEO)).toBeUndefined();
});
