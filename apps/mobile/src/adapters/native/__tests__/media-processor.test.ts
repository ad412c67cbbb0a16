import { ImageManipulator } from "expo-image-manipulator";
import { createVideoThumbnail, Video } from "react-native-compressor";

import { nativeMediaProcessor } from "../media-processor";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("react-native-compressor", () => ({
  Video: { compress: jest.fn() },
  createVideoThumbnail: jest.fn(),
}));

function mockDecodedImage(width, height) {
  const saveAsync = jest.fn(async () => ({ uri: "file:///out.jpg" }));
  const resize = jest.fn();
  const release = jest.fn();
  ImageManipulator.manipulate.mockReturnValue({
    resize,
    release,
    renderAsync: async () => ({ width, height, saveAsync, release }),
  });
  return { release, resize, saveAsync };
}

it.each([
  [4032, 3024, [[{ width: 1920 }]]],
  [3024, 4032, [[{ height: 1920 }]]],
  [1920, 1080, []],
])("limits the long side of a %d x %d photo", async (width, height, expectedCalls) => {
  const { resize } = mockDecodedImage(width, height);

  await nativeMediaProcessor.compressPhoto("file:///in.jpg", 1920);

  expect(resize.mock.calls).toEqual(expectedCalls);
});

it("re-encodes a small photo as JPEG, because a .jpg name can hold HEIC bytes", async () => {
  const { saveAsync } = mockDecodedImage(800, 600);

  await nativeMediaProcessor.compressPhoto("file:///in.jpg", 1920);

  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: "jpeg" }));
});

it("releases both decoded images and both contexts that hold them", async () => {
  const { release } = mockDecodedImage(8064, 6048);

  await nativeMediaProcessor.compressPhoto("file:///in.jpg", 1920);

  expect(release).toHaveBeenCalledTimes(4);
});

it("compresses video to 1280 px", async () => {
  Video.compress.mockResolvedValue("file:///out.mp4");

  await nativeMediaProcessor.compressVideo("file:///in.mov", jest.fn());

  expect(Video.compress.mock.calls[0][1].maxSize).toBe(1280);
});

it.each(["/cache/poster.jpg", "file:///cache/poster.jpg"])(
  "returns the poster path %s as a file URI",
  async (path) => {
    createVideoThumbnail.mockResolvedValue({ path });

    expect(await nativeMediaProcessor.createVideoPoster("file:///in.mp4")).toBe(
      "file:///cache/poster.jpg",
    );
  },
);
