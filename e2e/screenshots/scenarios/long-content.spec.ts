import { buildAlarm, buildAlert, buildEvent } from "../../support/factories";
import { buildLongText, LONG_NAME } from "../support/content";
import { expect, test } from "../support/fixtures";

const LONG_TITLE = "Overturned articulated lorry carrying construction materials across all lanes";
const LONG_LOCATION = "Jane Byrne Interchange, northbound Dan Ryan to westbound Eisenhower flyover";
const LONG_CRISIS_NAME =
  "Severe flooding of Lower Wacker Drive and the Riverwalk approaches after the storm";
const FIVE_ATTACHMENTS = [
  { scene: "collision" },
  { scene: "debris" },
  { scene: "roadworks" },
  { scene: "closure" },
  { scene: "collision", durationSec: 8 },
];

test("long content: names, 4,000 characters, five attachments, six tabs and both banners", async ({
  phone,
  recorder,
  demo,
  centre,
  database,
}) => {
  const buildEntry = async (length) => ({
    id: crypto.randomUUID(),
    authorName: LONG_NAME,
    text: buildLongText(length),
    mediaIds: await centre.uploadAttachments(FIVE_ATTACHMENTS),
  });
  const event = buildEvent({
    category: "accident",
    status: "inProgress",
    title: LONG_TITLE,
    locationLabel: LONG_LOCATION,
    description: buildLongText(4000),
    reporterName: LONG_NAME,
    mediaIds: await centre.uploadAttachments(FIVE_ATTACHMENTS),
  });
  await centre.putItems("events", [event]);
  await centre.putItems("comments", [{ ...(await buildEntry(2000)), eventId: event.id }]);
  await centre.putItems("logbook", [
    { ...(await buildEntry(4000)), category: "maintenance", lat: event.lat, lng: event.lng },
  ]);
  await centre.putItems("alerts", [
    buildAlert({ severity: "critical", message: buildLongText(4000), source: LONG_LOCATION }),
  ]);
  await centre.putItems(
    "alarms",
    Array.from({ length: 120 }, () =>
      buildAlarm({
        severity: "critical",
        equipmentName: `Variable message sign, ${LONG_LOCATION}`,
        code: "CONTROLLER_WATCHDOG_RESET_AFTER_COMMUNICATION_LOSS",
      }),
    ),
  );
  await demo.seedTraffic();
  await demo.seedOpenCrisis(LONG_CRISIS_NAME);
  await phone.signIn("supervisor");
  await database.query("UPDATE users SET display_name = ?", [LONG_NAME]);
  await database.query(
    "UPDATE feed_status SET centre_last_seen_at = UTC_TIMESTAMP() - INTERVAL 12 MINUTE",
  );
  await phone.launchApp();
  await expect(phone.getText(/^No data from the centre since/)).toBeVisible();

  await phone.map.getPin(/^Overturned/).click();
  await recorder.captureBothSizes("long-map", phone.getButton("View details"));
  await phone.openTab("Events");
  await recorder.captureBothSizes("long-events", phone.getButton(/^Overturned.*Incident/));
  await phone.tapButton(/^Overturned.*Incident/);
  await recorder.captureBothSizes("long-event-detail", phone.getButton(/^Video 5 of 5/));
  await phone
    .getButton(/^Video 5 of 5/)
    .nth(1)
    .scrollIntoViewIfNeeded();
  await recorder.captureState("long-comment", phone.getButton("Add comment"));
  await phone.tapButton("Add comment");
  await recorder.captureBothSizes("long-new-comment", phone.form.sendButton);
  await phone.tapButton("Close");
  await phone.tapButton("Back");

  await phone.openTab("Alerts");
  await recorder.captureBothSizes("long-alerts", phone.getButton(/^Critical, /));
  await phone.tapButton(/^Critical, /);
  await recorder.captureState("long-alert-detail", phone.getText("Source"));
  await phone.tapButton("Back");
  await phone.openTab("Alarms");
  await recorder.captureBothSizes("long-alarms", phone.getButton(/^Variable message sign/));
  await phone
    .getButton(/^Variable message sign/)
    .first()
    .click();
  await recorder.captureState("long-equipment-history", phone.getText(/in the last 24 hours$/));
  await phone.tapButton("Back");

  await phone.openTab("Logbook");
  await recorder.captureBothSizes("long-logbook", phone.getText(LONG_NAME));
  await phone.tapButton(/^Show position/);
  await recorder.captureState("logbook-entry-position", phone.getText("Position of this entry"));
  await phone.page.getByRole("dialog").getByRole("button", { name: "Close" }).last().click();
  await phone.openTab("Crisis");
  await recorder.captureBothSizes("long-crisis", phone.getText(/^Both directions stay closed/));
  await phone.openProfile();
  await recorder.captureBothSizes("long-profile", phone.getText(LONG_NAME));
});
