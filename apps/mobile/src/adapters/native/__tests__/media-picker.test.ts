import * as ImagePicker from "expo-image-picker";

import { nativeMediaPicker } from "../media-picker";

jest.mock("expo-image-picker", () => ({
  getCameraPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

it.each([
  [90_000, 90],
  [0, null],
  [undefined, null],
])("converts a picked duration of %s ms to %s s", async (duration, durationSec) => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ type: "video", uri: "file:///clip.mov", duration }],
  });

  expect(await nativeMediaPicker.pickFromLibrary(5)).toEqual([
    { kind: "video", uri: "file:///clip.mov", durationSec },
  ]);
});

it("lets iOS download a picked video from iCloud", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  await nativeMediaPicker.pickFromLibrary(5);

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ shouldDownloadFromNetwork: true }),
  );
});

it("returns no media when the camera is cancelled", async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeMediaPicker.captureMedia("photo", 60)).toEqual([]);
});

it("recovers the photo taken while Android had destroyed the app", async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue({
    assets: [{ type: "image", uri: "file:///photo.jpg" }],
  });

  expect(await nativeMediaPicker.recoverPendingMedia()).toEqual([
    { kind: "photo", uri: "file:///photo.jpg", durationSec: null },
  ]);
});

it.each([[null], [{ code: "E_FAILED" }]])("recovers nothing from %j", async (result) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);

  expect(await nativeMediaPicker.recoverPendingMedia()).toEqual([]);
});

it.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "undetermined"],
  [{ granted: false, canAskAgain: false }, "denied"],
])("reads the camera permission %j as %s", async (response, expected) => {
  ImagePicker.getCameraPermissionsAsync.mockResolvedValue(response);

  expect(await nativeMediaPicker.getPermission("camera")).toBe(expected);
});
