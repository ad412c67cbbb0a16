import { ApiError } from "../errors";
import { uploadMedia } from "../upload-media";

const UPLOAD = { id: "media-1", kind: "video", sizeBytes: 100, file: new Blob(["bytes"]) };

function startUpload(options = {}) {
  const upload = { request: null, error: null };
  const sendRequest = (request) => {
    upload.request = request;
    return new Promise((_, reject) => {
      request.signal.addEventListener("abort", () => reject(new ApiError("cancelled", "Aborted")));
    });
  };
  uploadMedia(sendRequest, UPLOAD, options).catch((error) => (upload.error = error));
  return upload;
}

beforeEach(() => jest.useFakeTimers());

it("times out after 30 s without progress", async () => {
  const upload = startUpload();

  await jest.advanceTimersByTimeAsync(30_000);

  expect(upload.error.code).toBe("timeout");
});

it("does not time out while a slow upload makes progress", async () => {
  const upload = startUpload();

  for (const progress of [0.1, 0.2, 0.3, 0.4]) {
    await jest.advanceTimersByTimeAsync(25_000);
    upload.request.onUploadProgress({ progress });
  }

  expect(upload.error).toBeNull();
});

it("reports the caller's own abort as cancelled", async () => {
  const controller = new AbortController();
  const upload = startUpload({ signal: controller.signal });

  controller.abort();
  await jest.advanceTimersByTimeAsync(0);

  expect(upload.error.code).toBe("cancelled");
});
