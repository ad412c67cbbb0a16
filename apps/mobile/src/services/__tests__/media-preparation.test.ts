import { buildConfig } from "../../../test/factories";
import { FakeMediaProcessor } from "../../../test/fake-media";
import { FakeFileStore } from "../../../test/fake-storage";
import type { PickedMedia } from "../../adapters/types";
import { prepareAttachment } from "../media-preparation";

const MEBIBYTE = 1024 * 1024;
const URI = "file:///cache/picked.jpg";

function createPreparation(sizeBytes = MEBIBYTE) {
  const files = new FakeFileStore();
  files.addTemporaryFile(URI, sizeBytes);
  const mediaProcessor = new FakeMediaProcessor(files);
  const options = {
    files,
    mediaProcessor,
    limits: buildConfig().limits,
    submissionId: "report-1",
    onProgress: jest.fn(),
  };
  function prepareMedia(kind: PickedMedia["kind"], durationSec: number | null = null) {
    return prepareAttachment({ kind, uri: URI, durationSec }, options);
  }
  return { files, mediaProcessor, prepareMedia };
}

describe("a photo", () => {
  it("is re-encoded at 1920 px even when its name ends in .jpg", async () => {
    const { mediaProcessor, prepareMedia } = createPreparation();
    const compressPhoto = jest.spyOn(mediaProcessor, "compressPhoto");

    const attachment = await prepareMedia("photo");

    expect(compressPhoto).toHaveBeenCalledWith(URI, 1920);
    expect(attachment).toMatchObject({ kind: "photo", sizeBytes: 200_000, durationSec: null });
  });

  it("is copied out of the cache directory", async () => {
    const { files, prepareMedia } = createPreparation();

    const { fileName } = await prepareMedia("photo");

    expect(await files.listNames()).toEqual([fileName]);
  });

  it("leaves no file when it cannot be decoded", async () => {
    const { files, mediaProcessor, prepareMedia } = createPreparation();
    jest.spyOn(mediaProcessor, "compressPhoto").mockRejectedValue(new Error("Truncated image"));

    await expect(prepareMedia("photo")).rejects.toThrow("Truncated image");

    expect(await files.listNames()).toEqual([]);
  });

  it("is refused when the disk is full", async () => {
    const { files, prepareMedia } = createPreparation();
    jest.spyOn(files, "importFile").mockRejectedValue(new Error("ENOSPC"));

    await expect(prepareMedia("photo")).rejects.toMatchObject({
      refusal: { reason: "storageFull" },
    });
  });
});

describe("a video", () => {
  it.each([59, 60, 60.4])("of %d s is accepted", async (durationSec) => {
    const { prepareMedia } = createPreparation();

    expect(await prepareMedia("video", durationSec)).toMatchObject({ kind: "video", durationSec });
  });

  it.each([60.6, 90])("of %d s is refused before it is compressed", async (durationSec) => {
    const { mediaProcessor, prepareMedia } = createPreparation();
    const compressVideo = jest.spyOn(mediaProcessor, "compressVideo");

    await expect(prepareMedia("video", durationSec)).rejects.toMatchObject({
      refusal: { reason: "tooLong", durationSec },
    });
    expect(compressVideo).not.toHaveBeenCalled();
  });

  it("of unknown length is measured first", async () => {
    const { mediaProcessor, prepareMedia } = createPreparation();
    mediaProcessor.measuredDurationSec = 75;

    await expect(prepareMedia("video")).rejects.toMatchObject({
      refusal: { reason: "tooLong", durationSec: 75 },
    });
  });

  it("whose length cannot be measured is refused", async () => {
    const { mediaProcessor, prepareMedia } = createPreparation();
    mediaProcessor.measuredDurationSec = NaN;

    await expect(prepareMedia("video")).rejects.toMatchObject({
      refusal: { reason: "unreadable" },
    });
  });

  it("of 120 MB is accepted when it compresses to 50 MB", async () => {
    const { mediaProcessor, prepareMedia } = createPreparation(120 * MEBIBYTE);
    mediaProcessor.compressedVideoBytes = 50 * MEBIBYTE;

    expect(await prepareMedia("video", 40)).toMatchObject({ sizeBytes: 52_428_800 });
  });

  it("that is over 50 MB after compression is refused and leaves no file", async () => {
    const { files, mediaProcessor, prepareMedia } = createPreparation(120 * MEBIBYTE);
    mediaProcessor.compressedVideoBytes = 50 * MEBIBYTE + 1;

    await expect(prepareMedia("video", 40)).rejects.toMatchObject({
      refusal: { reason: "tooLarge" },
    });
    expect(await files.listNames()).toEqual([]);
  });

  it("is accepted without a poster when none can be made", async () => {
    const { mediaProcessor, prepareMedia } = createPreparation();
    jest.spyOn(mediaProcessor, "createVideoPoster").mockRejectedValue(new Error("No decoder"));

    expect(await prepareMedia("video", 10)).toMatchObject({ posterName: null });
  });
});
