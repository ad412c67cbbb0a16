import { buildVideoFile } from "../../support/factories";
import { buildLongText, buildPhotoFiles, buildScenePhotos } from "../support/content";
import { expect, test } from "../support/fixtures";
import { waitForToastToHide } from "../support/waiting";

const NEAR_KENNEDY_ACCIDENT = { lat: 41.8942, lng: -87.6552, accuracyMetres: 8 };

test("form: a report with its position, media and draft", async ({ phone, recorder, demo }) => {
  await demo.seedEvents();
  await demo.seedTraffic();
  await phone.signIn("field-agent");
  await phone.tapButton("Report here");
  await recorder.captureBothSizes("new-event-located", phone.getText(/^Your position, within/));
  await phone.page.getByRole("radio", { name: "Measure" }).click();
  await phone.form.fillFields({ category: "Lane closure" });
  await recorder.captureBothSizes("new-event-measure", phone.form.sendButton);
  await phone.page.getByRole("radio", { name: "Incident" }).click();

  await phone.form.fillFields({
    category: "Accident",
    text: "Two cars, right lane blocked outbound.",
    photos: buildScenePhotos("collision"),
  });
  await recorder.captureState("new-event", phone.form.attachments);
  await phone.tapButton(/Adjust/);
  await recorder.captureBothSizes("pin-picker", phone.getButton("Use this position"));
  await phone.tapButton("Back");

  await phone.form.pickFromLibrary([buildVideoFile(90)]);
  await phone.getText(/Videos can be at most/).scrollIntoViewIfNeeded();
  await recorder.captureState("new-event-video-refused", phone.getText(/Videos can be at most/));

  await phone.form.pickFromLibrary([...buildPhotoFiles(4).slice(2), buildVideoFile(8)]);
  await expect(phone.form.attachments).toHaveCount(5);
  await recorder.captureState("new-event-five-attached", phone.getText(/^5 of 5/));

  await phone.tapButton("Close");
  await recorder.captureBothSizes("new-event-discard-confirmation", phone.getButton("Keep draft"));
  await phone.tapButton("Keep draft");
  await phone.setDevice({ position: NEAR_KENNEDY_ACCIDENT });
  await phone.tapButton("Report here");
  await waitForToastToHide(phone);
  await recorder.captureBothSizes("new-event-draft-restored", phone.getText("Draft restored"));
  await phone.tapButton("Start again");
  await phone
    .getDialog()
    .getByRole("button", { name: /^Delete/ })
    .click();

  await expect(phone.form.attachments).toHaveCount(0);
  await phone.form.fillFields({ category: "Accident" });
  await recorder.captureState("new-event-similar-nearby", phone.getText(/^Accident reported/));

  // The stand-in reads a video with `fetch`, so the video stays in preparation.
  await phone.page.evaluate(() => {
    window.fetch = () => new Promise(() => undefined);
  });
  await phone.form.pickFromLibrary([buildVideoFile(8)]);
  await recorder.captureState("new-event-preparing-media", phone.getButton("Preparing media…"));
});

test("form: no position, denied permissions and errors", async ({ phone, recorder, demo }) => {
  const reopenForm = async (device) => {
    await phone.tapButton("Close");
    await phone.setDevice(device);
    await phone.tapButton("Report");
  };
  await demo.seedTraffic();
  await phone.setDevice({ position: null });
  await phone.signIn("field-agent");
  await phone.openTab("Events");
  await phone.tapButton("Report");
  await recorder.captureState("new-event-locating", phone.getText("Finding your position…"));

  await reopenForm({ cameraPermission: "denied" });
  await recorder.captureState("new-event-camera-denied", phone.getText(/^Camera access is off/));
  await reopenForm({ cameraPermission: "denied", libraryPermission: "denied" });
  await recorder.captureState("new-event-both-denied", phone.getText(/can still send text/));

  await reopenForm({ locationPermission: "denied" });
  await recorder.captureBothSizes("new-event-pin-required", phone.getText("Pin required"));
  await phone.form.sendButton.click();
  await recorder.captureState("new-event-errors", phone.getText(/^Drop a pin to show/));
  await phone.tapButton("Close");

  await phone.setDevice({ position: { ...NEAR_KENNEDY_ACCIDENT, accuracyMetres: 140 } });
  await phone.openTab("Map");
  await phone.tapButton("Report here");
  await recorder.captureState("pin-picker-weak-gps", phone.getButton("Use this position"));
  await phone.tapButton("Back");
  await phone.tapButton("Close");

  await phone.openTab("Logbook");
  await phone.tapButton("New entry");
  await phone.form.sendButton.click();
  await recorder.captureState("new-log-entry-errors", phone.getText(/^Choose a category/));
  await phone.form.fillFields({
    category: "Field work",
    text: "Barrier repaired at the Ohio St ramp.",
    photos: buildScenePhotos("closure"),
  });
  await recorder.captureBothSizes("new-log-entry", phone.form.attachments);
  await phone.form.fillFields({ text: buildLongText(4000) });
  await recorder.captureState("new-log-entry-character-count", phone.getText("4,000 of 4,000"));
  await phone.form.fillFields({ text: buildLongText(4012) });
  await recorder.captureState("new-log-entry-too-long", phone.getText("4,012 of 4,000"));
});
