import { screen } from "@testing-library/react-native";

import {
  buildPickedPhotos,
  buildPickedVideo,
  openReportForm,
  pickFromLibrary,
} from "../../../test/compose";
import { pressControl } from "../../../test/navigation";
import { listAttachmentFiles } from "../../../test/submissions";
import { advanceTime, createTestDevice, type TestDevice } from "../../../test/test-device";

/** Makes compression stop at 40% until the returned function is called. */
function pauseCompression({ mediaProcessor }: TestDevice): () => Promise<void> {
  const compressVideo = mediaProcessor.compressVideo.bind(mediaProcessor);
  let resume = () => {};
  jest.spyOn(mediaProcessor, "compressVideo").mockImplementationOnce(async (uri, onProgress) => {
    onProgress(0.4);
    await new Promise<void>((resolve) => (resume = resolve));
    return compressVideo(uri, onProgress);
  });
  return () => {
    resume();
    return advanceTime();
  };
}

describe("attaching", () => {
  it("shows a photo from the camera", async () => {
    const { device } = await openReportForm();
    device.mediaPicker.nextMedia = buildPickedPhotos(1);

    await pressControl("Camera");

    expect(screen.getByRole("button", { name: "Photo 1 of 1" })).toBeOnTheScreen();
    expect(screen.getByText("1 of 5 · videos up to 60 s")).toBeOnTheScreen();
  });

  it("limits the camera's recording to 60 s", async () => {
    const { device } = await openReportForm();
    const captureMedia = jest.spyOn(device.mediaPicker, "captureMedia");

    await pressControl("Video");

    expect(captureMedia).toHaveBeenCalledWith("video", 60);
  });

  it("keeps five of six picked photos, and says so", async () => {
    const { device } = await openReportForm();

    await pickFromLibrary(device, buildPickedPhotos(6));

    expect(screen.getAllByRole("button", { name: /^Photo \d of 5$/ })).toHaveLength(5);
    expect(screen.getByText(/^The limit is 5 photos and videos/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Library" })).toBeNull();
  });

  it("deletes a removed photo's file", async () => {
    const { device } = await openReportForm();
    await pickFromLibrary(device, buildPickedPhotos(2));

    await pressControl("Remove photo 1");

    expect(screen.getByRole("button", { name: "Photo 1 of 1" })).toBeOnTheScreen();
    expect(listAttachmentFiles(device)).toHaveLength(1);
  });

  it("says when the camera cannot be opened", async () => {
    const { device } = await openReportForm();
    jest.spyOn(device.mediaPicker, "captureMedia").mockRejectedValue(new Error("Camera in use"));

    await pressControl("Camera");

    expect(screen.getByText(/^The camera or library could not be opened/)).toBeOnTheScreen();
  });
});

describe("a video", () => {
  it("shows its progress and holds Send while it is compressed", async () => {
    const { device } = await openReportForm();
    pauseCompression(device);

    await pickFromLibrary(device, [buildPickedVideo(24)]);

    expect(screen.getByText("40%")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Preparing media…" })).toBeDisabled();
  });

  it("leaves no file when it is removed during compression", async () => {
    const { device } = await openReportForm();
    const resumeCompression = pauseCompression(device);
    await pickFromLibrary(device, [buildPickedVideo(24)]);

    await pressControl("Remove video 1");
    await resumeCompression();

    expect(screen.getByText("0 of 5 · videos up to 60 s")).toBeOnTheScreen();
    expect(listAttachmentFiles(device)).toEqual([]);
  });

  it("of 90 s is refused with the 60 s limit, and the photo after it is kept", async () => {
    const { device } = await openReportForm();

    await pickFromLibrary(device, [buildPickedVideo(90), ...buildPickedPhotos(1)]);

    expect(screen.getByText(/^Videos can be at most 60 s\. This one lasts 1:30/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Photo 1 of 1" })).toBeOnTheScreen();
  });

  it("that stays too large is refused with the 50 MB limit", async () => {
    const { device } = await openReportForm();
    device.mediaProcessor.compressedVideoBytes = 62 * 1024 * 1024;

    await pickFromLibrary(device, [buildPickedVideo(40)]);

    expect(screen.getByText(/62 MB after compression\. The limit is 50 MB/)).toBeOnTheScreen();
  });
});

describe("permissions", () => {
  it("offers only the library once the user denies the camera", async () => {
    const device = createTestDevice();
    device.mediaPicker.permissions.camera = "undetermined";
    device.mediaPicker.promptAnswer = "denied";
    await openReportForm({ device });

    await pressControl("Camera");

    expect(screen.queryByRole("button", { name: "Camera" })).toBeNull();
    expect(screen.getByRole("button", { name: "Library" })).toBeOnTheScreen();
    expect(screen.getByText(/^Camera access is off/)).toBeOnTheScreen();
  });

  it("links to the phone's settings", async () => {
    const device = createTestDevice();
    device.mediaPicker.permissions.camera = "denied";
    await openReportForm({ device });

    await pressControl("Settings");

    expect(device.dialogs.settingsOpenCount).toBe(1);
  });

  it("still sends text when both are denied", async () => {
    const device = createTestDevice();
    Object.assign(device.mediaPicker.permissions, { camera: "denied", library: "denied" });
    await openReportForm({ device });
    expect(screen.getByText(/You can still send text\.$/)).toBeOnTheScreen();

    await pressControl("Debris", "radio");
    await pressControl("Send report");

    expect(device.server.events.list()).toHaveLength(1);
  });
});
