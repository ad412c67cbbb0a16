import { screen } from "@testing-library/react-native";

import {
  buildPickedPhotos,
  buildPickedVideo,
  enterText,
  openReportForm,
  pickFromLibrary,
} from "../../../test/compose";
import { pressControl } from "../../../test/navigation";
import { renderApp } from "../../../test/render-app";
import { listAttachmentFiles, listSubmissionKeys } from "../../../test/submissions";
import { advanceTime } from "../../../test/test-device";

const NEVER = new Promise<never>(() => {});

async function startReport() {
  const app = await openReportForm();
  await pressControl("Debris", "radio");
  await enterText("Description", "Ladder in lane 2");
  await pickFromLibrary(app.device, buildPickedPhotos(1));
  return app;
}

async function restartApp({ device, unmount }: Awaited<ReturnType<typeof renderApp>>) {
  unmount();
  await renderApp({ device, user: null });
  await advanceTime();
}

describe("leaving the form", () => {
  it("asks nothing when it is empty", async () => {
    const { device } = await openReportForm();

    await pressControl("Close");

    expect(screen.getByRole("button", { name: "Report here" })).toBeOnTheScreen();
    expect(listSubmissionKeys(device)).toEqual([]);
  });

  it("asks first when it has content, and can go back to it", async () => {
    await startReport();

    await pressControl("Close");
    await pressControl("Continue editing");

    expect(screen.getByLabelText("Description")).toHaveDisplayValue("Ladder in lane 2");
  });

  it("removes the draft and its files on Discard", async () => {
    const { device } = await startReport();

    await pressControl("Close");
    await pressControl("Discard report");

    expect(screen.getByRole("button", { name: "Report here" })).toBeOnTheScreen();
    expect([...listSubmissionKeys(device), ...listAttachmentFiles(device)]).toEqual([]);
  });

  it("restores a kept draft the next time", async () => {
    await startReport();
    await pressControl("Close");
    await pressControl("Keep draft");

    await pressControl("Report here");

    expect(screen.getByText("Draft restored")).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "Debris" })).toBeChecked();
    expect(screen.getByRole("button", { name: "Photo 1 of 1" })).toBeOnTheScreen();
  });

  it("stays open when the draft cannot be stored", async () => {
    const { device } = await startReport();
    device.storage.isFailingWrites = true;

    await pressControl("Close");
    await pressControl("Keep draft");

    expect(screen.getByText(/^This report could not be saved/)).toBeOnTheScreen();
  });
});

describe("after the app is killed", () => {
  it("restores what was typed", async () => {
    await restartApp(await startReport());

    await pressControl("Report here");

    expect(screen.getByLabelText("Description")).toHaveDisplayValue("Ladder in lane 2");
  });

  async function reopenElsewhere() {
    const app = await startReport();
    const timestampMs = Date.now();
    app.device.location.fix = { lat: 41.905, lng: -87.645, accuracyMetres: 4, timestampMs };
    await restartApp(app);
    await pressControl("Report here");
    return app.device;
  }

  it("keeps the draft's position and says how far the user has moved from it", async () => {
    await reopenElsewhere();

    expect(screen.getByText("Pin 2.2 km from you")).toBeOnTheScreen();
  });

  it("offers to replace the draft's position with the user's", async () => {
    const device = await reopenElsewhere();

    await pressControl("Use my position");
    await pressControl("Send report");

    expect(device.server.events.list()).toMatchObject([{ lat: 41.905 }]);
  });

  it("reopens the form with everything, and the new photo, if the camera was open", async () => {
    const app = await startReport();
    jest.spyOn(app.device.mediaPicker, "captureMedia").mockReturnValue(NEVER);
    await pressControl("Camera");
    app.device.mediaPicker.recoveredMedia = buildPickedPhotos(1);

    await restartApp(app);
    await pressControl("Send report");

    expect(app.device.server.events.list()).toMatchObject([
      { category: "debris", description: "Ladder in lane 2", lat: 41.885, media: [{}, {}] },
    ]);
  });

  it("compresses a video that was being compressed", async () => {
    const app = await openReportForm();
    jest.spyOn(app.device.mediaProcessor, "compressVideo").mockReturnValueOnce(NEVER);
    await pickFromLibrary(app.device, [buildPickedVideo(24)]);
    await restartApp(app);

    await pressControl("Report here");

    expect(screen.getByRole("button", { name: "Video 1 of 1, 0:24" })).toBeOnTheScreen();
  });

  it("empties the restored form on Start again", async () => {
    const app = await startReport();
    await restartApp(app);
    await pressControl("Report here");

    await pressControl("Start again");

    expect(screen.getByLabelText("Description")).toHaveDisplayValue("");
    expect(listAttachmentFiles(app.device)).toEqual([]);
  });
});
