import { expect, test } from "../support/fixtures";
import { waitForToastToHide } from "../support/waiting";

test("crisis: the supervisor's view from opening to closing", async ({ phone, recorder, demo }) => {
  await demo.seedAlertsAndAlarms();
  await demo.seedClosedCrisis("Burst main under Columbus Dr", 9 * 24 * 60 + 300);
  await phone.signIn("supervisor");
  await phone.openTab("Logbook");
  await phone.tapButton(/^Crisis logbook/);
  await recorder.captureBothSizes("crises", phone.getButton(/^Burst main/));

  await phone.tapButton("Open crisis");
  const sheet = phone.page.getByRole("dialog", { name: "Open a crisis" });
  await sheet.getByRole("textbox").fill("Lower Wacker flooding");
  await recorder.captureBothSizes("crisis-open-sheet", sheet);
  await sheet.getByRole("button", { name: "Open crisis" }).click();
  await recorder.captureState("crisis-open-confirmation", phone.getDialog());
  await phone.answerDialog("Cancel");

  await demo.seedOpenCrisis();
  await phone.launchApp();
  await phone.openTab("Events");
  await expect(phone.getTab("Crisis")).toBeVisible();
  await recorder.captureState("events-empty-in-crisis", phone.getText("No current events"));
  await phone.openTab("Crisis");
  await recorder.captureBothSizes("crisis", phone.getText(/^Both directions stay closed/));

  await phone.tapButton("New entry");
  await phone.form.fillFields({ category: "Decision", text: "Buses divert via Upper Wacker." });
  await recorder.captureState("new-crisis-entry", phone.form.sendButton);
  await phone.form.sendButton.click();
  await recorder.captureState("crisis-own-entry", phone.getText(/^Your entry reached/));
  await waitForToastToHide(phone);

  await phone.tapButton("Close crisis");
  await recorder.captureState("crisis-close-confirmation", phone.getDialog());
  await phone.answerDialog("Close crisis");
  await recorder.captureBothSizes("crisis-closed", phone.getText(/closed and read-only/));
});

test("crisis: an external user during and after it", async ({ phone, recorder, demo }) => {
  await demo.seedEvents();
  await demo.seedTraffic();
  const crisisId = await demo.seedOpenCrisis();
  await phone.signIn("external");
  await phone.openTab("Crisis");
  await recorder.captureState("crisis-external", phone.getText(/^Both directions stay closed/));
  await phone.openTab("Map");
  await phone.map.getPin(/^Accident/).click();
  await recorder.captureState("map-external", phone.getButton("Close summary"));

  phone.monitor.allowRequestFailure(/status of 403/);
  await demo.closeCrisis(crisisId);
  await recorder.captureState("crisis-external-none", phone.getText("No crisis open"));
});
