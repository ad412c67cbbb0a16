import { formatMinutesAgo } from "../../../dev/centre/schedule";
import { buildAlert } from "../../support/factories";
import { expect, test } from "../support/fixtures";
import { scrollToEnd } from "../support/scrolling";

test("alerts: each severity, a new one and an ended one", async ({
  phone,
  recorder,
  demo,
  centre,
}) => {
  await demo.seedAlertsAndAlarms();
  await phone.signIn("on-call");
  await phone.openTab("Alerts");
  await recorder.captureBothSizes("alerts", phone.getButton(/^Critical, /));

  for (const severity of ["Critical", "Warning", "Info"]) {
    await phone
      .getButton(new RegExp(`^${severity}, `))
      .last()
      .click();
    const name = `alert-detail-${severity.toLowerCase()}`;
    await recorder.captureState(name, phone.getText("Source"));
    await phone.tapButton("Back");
  }

  const alert = buildAlert({
    severity: "critical",
    message: "Pedestrian on the Eisenhower Expy at Racine Ave",
    source: "Incident detection",
    startedAt: formatMinutesAgo(1, Date.now()),
  });
  await centre.putItems("alerts", [alert]);
  await recorder.captureState("alerts-new-critical", phone.getButton(/^New critical alert/));
  await phone.tapButton(/^New critical alert/);
  await centre.putItems("alerts", [{ ...alert, endedAt: new Date().toISOString() }]);
  await recorder.captureBothSizes("alert-detail-ended", phone.getText("This alert has ended."));
  await phone.tapButton("Back");

  await phone.goOffline();
  await recorder.captureState("alerts-offline", phone.getButton(/^Critical, /));
});

test("alarms: filters, search and history", async ({ phone, recorder, demo, faults }) => {
  const searchField = phone.page.getByLabel("Search equipment");
  await demo.seedAlertsAndAlarms();
  await phone.signIn("maintainer");
  await phone.openTab("Alarms");
  await recorder.captureBothSizes("alarms", phone.getButton(/Active since/));

  await phone.page.getByRole("checkbox", { name: /critical active/ }).click();
  await recorder.captureState("alarms-critical", phone.getButton(/^Signal controller State/));
  await phone.page.getByRole("radio", { name: "All", exact: true }).click();

  await searchField.fill("tunnel fan");
  await recorder.captureState("alarms-search", phone.getButton(/^Tunnel fan 3/));
  await phone
    .getButton(/^Tunnel fan/)
    .first()
    .click();
  await recorder.captureBothSizes("equipment-history", phone.getText(/in the last 24 hours$/));
  await phone.tapButton("Back");
  await searchField.fill("barrier");
  await recorder.captureBothSizes("alarms-no-match", phone.getButton("Clear filters"));
  await phone.tapButton("Clear filters");

  await expect(phone.getButton(/^Signal controller Michigan.*Active/)).toBeVisible();
  await faults.holdRequests(/^GET \/alarms\?.*cursor=/);
  await phone.page.getByRole("radio", { name: "Cleared" }).click();
  await recorder.captureState("alarms-cleared", phone.getButton(/, Cleared, /));
  await scrollToEnd(phone.page, phone.page.getByLabel("Loading more"));
  await recorder.captureState("alarms-loading-more", phone.page.getByLabel("Loading more"));

  await phone.launchApp();
  await phone.openTab("Alarms");
  await phone.goOffline();
  await recorder.captureState("alarms-offline", phone.getButton(/Active since/));
});
