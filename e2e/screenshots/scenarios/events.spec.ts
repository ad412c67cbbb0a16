import { ageComments } from "../../support/database";
import { buildScenePhotos } from "../support/content";
import { expect, test } from "../support/fixtures";
import { scrollToEnd } from "../support/scrolling";
import { waitForToastToHide } from "../support/waiting";

test("events: the list, the detail and comments", async ({ phone, recorder, demo, database }) => {
  await demo.seedCity();
  await phone.signIn("supervisor");
  await phone.openTab("Events");
  await recorder.captureBothSizes("events", phone.getButton(/^Accident, .*Incident/));

  await phone.tapButton(/^Accident, .*Incident/);
  await recorder.captureBothSizes("event-detail", phone.getText(/^Signs set to 30/));
  await phone.tapButton("Add comment");
  await phone.form.fillFields({ text: "Recovery truck has arrived." });
  await recorder.captureBothSizes("new-comment", phone.form.sendButton);
  await phone.form.sendButton.click();
  await recorder.captureState("event-detail-own-comment", phone.getButton(/^Delete comment/));
  await waitForToastToHide(phone);
  await phone.tapButton(/^Delete comment/);
  await recorder.captureState("event-detail-delete-confirmation", phone.getDialog());
  await ageComments(database, 11);
  phone.monitor.allowRequestFailure(/status of 409/);
  await phone.answerDialog("Delete");
  await recorder.captureState("event-detail-delete-refused", phone.getText("Comment not deleted"));
  await phone.answerDialog("OK");
  await phone.tapButton("Back");

  await scrollToEnd(phone.page, phone.getButton(/^Barrier repair, .*Measure/));
  await recorder.captureState("events-end", phone.getButton("Report"));
  await phone.tapButton(/^Bridge closed for inspection, .*Measure/);
  await recorder.captureState("event-detail-plain", phone.getText("No comments yet."));
  await phone.tapButton("Back");

  await phone.tapButton(/^Status/);
  const closedOption = phone.page.getByRole("radio", { name: "Closed" });
  await recorder.captureState("events-status-sheet", closedOption);
  await closedOption.click();
  await phone.tapButton(/^Accident, .*Closed/);
  await recorder.captureState("event-detail-closed", phone.getText(/has closed this event/));
  await phone.tapButton("Back");
  await phone.page.getByRole("radio", { name: "Measures" }).click();
  await recorder.captureBothSizes("events-no-match", phone.getButton("Clear filters"));
  await phone.tapButton("Clear filters");

  await phone.goOffline();
  await phone.tapButton("Report");
  await phone.form.sendSubmission({ category: "Debris", photos: buildScenePhotos("debris") });
  await waitForToastToHide(phone);
  await recorder.captureState("events-offline", phone.getButton(/^Debris.*Pending, Incident/));
  await phone.tapButton(/^Debris.*Pending, Incident/);
  await recorder.captureBothSizes("event-detail-pending", phone.getButton("View in outbox"));
  await phone.tapButton("View in outbox");
  await phone.tapButton("Delete");
  await phone
    .getDialog()
    .getByRole("button", { name: /^Delete/ })
    .click();
  await expect(phone.getText("Nothing waiting to be sent")).toBeVisible();
  phone.monitor.allowRequestFailure(/status of 404/);
  await phone.goOnline();
  await phone.tapButton("Back");
  await recorder.captureState("event-detail-not-found", phone.getText("Event not found"));
});

test("media viewer: photos, zoom, video and failures", async ({
  phone,
  recorder,
  demo,
  faults,
}) => {
  const originals = /^GET \/media\/(?!.*thumbnail)/;
  const openFirstPhoto = async (eventName) => {
    await phone.tapButton(eventName);
    await phone
      .getButton(/^Photo 1 of/)
      .first()
      .click();
  };
  const returnToList = async () => {
    await phone.tapButton("Close");
    await phone.tapButton("Back");
  };
  await demo.seedEvents();
  await phone.signIn("supervisor");
  await phone.openTab("Events");

  await openFirstPhoto(/^Accident, .*Incident/);
  await expect(phone.page.getByLabel("Loading photo")).toHaveCount(0);
  await recorder.captureBothSizes("media-viewer", phone.getText("1 of 3"));
  await phone.page.mouse.move(195, 420);
  await phone.page.mouse.wheel(390, 0);
  await recorder.captureState("media-viewer-second-photo", phone.getText("2 of 3"));
  await phone.page.mouse.dblclick(195, 420, { delay: 40 });
  await recorder.captureState("media-viewer-zoomed", phone.getText("2 of 3"));
  await phone.page.getByRole("tab", { name: /^Video/ }).click();
  await expect(phone.page.getByLabel("Loading video")).toBeHidden();
  await phone.page.locator("video").evaluate((video) => video.pause());
  await recorder.captureState("media-viewer-video", phone.page.locator("video"));
  await returnToList();

  await faults.holdRequests(originals);
  await openFirstPhoto(/^Signal fault, .*Incident/);
  await recorder.captureState("media-viewer-loading", phone.page.getByLabel("Loading photo"));
  await returnToList();

  await faults.refuseRequests(originals, 500, "internal_error");
  await openFirstPhoto(/^Standing water, .*Incident/);
  await recorder.captureState("media-viewer-failed", phone.getText(/could not be loaded/));
  await returnToList();

  await phone.goOffline();
  await phone.tapButton(/^Resurfacing.*Measure/);
  await recorder.captureState("event-detail-offline", phone.getText(/^Comments will load/));
  await phone.tapButton("Back");
  await openFirstPhoto(/^Debris on road, .*Incident/);
  await recorder.captureState("media-viewer-offline", phone.getText("You are offline"));
});
