import { buildPhotoFiles, buildScenePhotos } from "../support/content";
import { expect, test } from "../support/fixtures";
import { waitForToastToHide } from "../support/waiting";

test("profile: sync, appearance and sign-out", async ({ phone, recorder }) => {
  await phone.signIn("supervisor");
  await phone.openProfile();
  await recorder.captureBothSizes("profile", phone.getText("Connected"));
  await phone.page.getByRole("radio", { name: "Dark" }).click();
  await recorder.captureState("profile-appearance-override", phone.getText("Appearance"));
  await phone.page.getByRole("radio", { name: "System" }).click();
  await phone.tapButton("Back");

  await phone.goOffline();
  await phone.tapButton("Report here");
  await phone.form.sendSubmission({ category: "Debris" });
  await phone.openProfile();
  await waitForToastToHide(phone);
  await recorder.captureState("profile-offline", phone.getText("1 unsent"));
  await phone.tapButton("Sign out");
  await recorder.captureState("profile-sign-out-warning", phone.getDialog());
});

test("outbox: queued, failed, waiting and sending", async ({ phone, recorder, demo, faults }) => {
  const crisisId = await demo.seedOpenCrisis();
  await phone.signIn("field-agent");
  await phone.tapButton("Outbox");
  await recorder.captureState("outbox-empty", phone.getText("Nothing waiting to be sent"));
  await phone.tapButton("Back");

  await phone.openTab("Crisis");
  await phone.goOffline();
  await phone.tapButton("New entry");
  await phone.form.sendSubmission({
    category: "Situation",
    text: "Pump 2 has stopped, crew informed.",
  });
  await phone.openTab("Events");
  await phone.tapButton("Report");
  await phone.form.sendSubmission({
    category: "Debris",
    text: "Two crates in the middle lane.",
    photos: buildScenePhotos("debris"),
  });
  await phone.tapButton("Outbox, 2 unsent");
  await waitForToastToHide(phone);
  await recorder.captureState("outbox-queued", phone.getText("Queued"));

  await demo.closeCrisis(crisisId);
  phone.monitor.allowRequestFailure(/status of 409/);
  await faults.refuseRequests(/^POST \/media/, 503, "service_unavailable");
  await faults.allowNextRequest(/^POST \/media/);
  await phone.goOnline();
  await expect(phone.getText("Failed")).toBeVisible();
  await expect(phone.getText(/^Crisis closed/)).toBeVisible();
  await waitForToastToHide(phone);
  await recorder.captureBothSizes("outbox", phone.getText("Waiting"));

  await phone.getButton("Delete").first().click();
  await recorder.captureState("outbox-delete-confirmation", phone.getDialog());
  await phone
    .getDialog()
    .getByRole("button", { name: /^Delete/ })
    .click();

  await faults.holdRequests(/^POST \/media/);
  await phone.tapButton("Retry");
  await waitForToastToHide(phone);
  await recorder.captureState("outbox-sending", phone.getText("Sending"));
});

test("outbox: a refused file and a draft", async ({ phone, recorder, faults }) => {
  await faults.refuseRequests(/^POST \/media/, 415, "media_unsupported");
  await phone.signIn("field-agent");
  await phone.openTab("Logbook");
  await phone.tapButton("New entry");
  await phone.form.fillFields({ category: "Field work", text: "Drains on Lower Wacker checked." });
  await phone.tapButton("Close");
  await phone.tapButton("Keep draft");
  await phone.openTab("Events");
  await phone.tapButton("Report");
  await phone.form.sendSubmission({ category: "Accident", photos: buildPhotoFiles(5) });
  await recorder.captureState("events-failed-report", phone.getButton(/^Accident, .*Failed, Inc/));

  await phone.tapButton(/^Outbox/);
  await waitForToastToHide(phone);
  await recorder.captureBothSizes("outbox-refused-file", phone.getText("Drafts"));
});
