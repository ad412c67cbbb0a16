import { seedOpenCrisis } from "../../support/seeding";
import { expect, test } from "../support/fixtures";

const LIST_REQUESTS = /^GET \/(traffic|map\/events|events|alerts|alarms|logbook)/;
const LIST_TABS = ["Events", "Alerts", "Alarms", "Logbook"];

async function captureLists({ phone, recorder }, state, content) {
  for (const tab of LIST_TABS) {
    await phone.openTab(tab);
    await recorder.captureState(`${tab.toLowerCase()}-${state}`, content);
  }
}

test("lists: skeleton", async ({ phone, recorder, faults }) => {
  await faults.holdRequests(LIST_REQUESTS);
  await phone.signIn("supervisor");
  await recorder.captureState("map-loading", phone.getText("Loading traffic…"));
  await captureLists({ phone, recorder }, "loading", phone.page.getByRole("progressbar"));
});

test("lists: error, and offline without a cache", async ({ phone, recorder, faults }) => {
  await faults.refuseRequests(LIST_REQUESTS, 500, "internal_error");
  await phone.signIn("supervisor");
  await recorder.captureState("map-error", phone.getButton("Retry"));
  await captureLists({ phone, recorder }, "error", phone.getButton("Retry"));

  await faults.dropRequests(LIST_REQUESTS);
  await phone.goOffline();
  await phone.launchApp();
  await recorder.captureState("map-no-cache", phone.getText(/^The map will load/));
  await captureLists({ phone, recorder }, "no-cache", phone.getText("Not available offline"));
});

test("lists: empty, and with the centre silent", async ({ phone, recorder, database }) => {
  await phone.signIn("supervisor");
  await captureLists({ phone, recorder }, "empty", phone.getText(/appear here/));
  await phone.tapButton(/^Crisis logbook/);
  await recorder.captureState("crises-empty", phone.getText("No closed crises"));
  await phone.tapButton("Back");
  await phone.openTab("Alerts");
  await phone.page.getByRole("radio", { name: /^Critical/ }).click();
  await recorder.captureState("alerts-no-match", phone.getButton("Clear filters"));

  await database.query(
    "UPDATE feed_status SET centre_last_seen_at = UTC_TIMESTAMP() - INTERVAL 12 MINUTE",
  );
  await phone.launchApp();
  await phone.openTab("Alerts");
  await expect(phone.getText(/^No data from the centre since/)).toBeVisible();
  await recorder.captureState("alerts-centre-silent", phone.getText("No open alerts"));
});

test("lists: the crisis logbook", async ({ phone, recorder, faults, demo }) => {
  const entryRequests = /^GET \/crisis\/.*\/entries/;
  const crisisId = await seedOpenCrisis("Lower Wacker flooding");
  await faults.holdRequests(entryRequests);
  await phone.signIn("field-agent");
  await phone.openTab("Crisis");
  await recorder.captureState("crisis-loading", phone.page.getByRole("progressbar"));

  await faults.refuseRequests(entryRequests, 500, "internal_error");
  await phone.launchApp();
  await phone.openTab("Crisis");
  await recorder.captureState("crisis-error", phone.getButton("Retry"));

  await phone.page.unrouteAll();
  await phone.launchApp();
  await phone.openTab("Crisis");
  await recorder.captureState("crisis-empty", phone.getText("No entries yet"));

  await phone.tapButton("New entry");
  await phone.form.fillFields({ category: "Action", text: "Barriers removed at Columbus Dr." });
  await demo.closeCrisis(crisisId);
  await recorder.captureState("new-crisis-entry-closed", phone.getText(/^Crisis closed:/));
});
