import { formatMinutesAgo } from "../../dev/centre/schedule";
import { buildAlarm, buildAlert } from "../support/factories";
import { expect, test } from "../support/fixtures";
import { listRecipients } from "../support/inbox";
import { signInToApi } from "../support/seeding";

test.describe("an active alarm that the centre clears", () => {
  // 09:05 and 09:40 in Chicago, the phone's time zone.
  const activeAlarm = buildAlarm({
    equipmentName: "Tunnel fan 2",
    raisedAt: "2026-01-12T15:05:00Z",
  });
  const clearedAlarm = {
    ...activeAlarm,
    state: "cleared",
    clearedAt: "2026-01-12T15:40:00Z",
  } as const;
  const ACTIVE_ROW = /^Tunnel fan 2, .*Active since .*09:05/;
  const CLEARED_ROW = /^Tunnel fan 2, .*Cleared, .*09:05 – .*09:40/;

  test.beforeEach(async ({ centre }) => {
    await centre.putItems("alarms", [activeAlarm]);
  });

  test("check 8: shows as cleared with its time, over the live socket", async ({
    phone,
    centre,
  }) => {
    await phone.signIn("on-call");
    await phone.openTab("Alarms");
    await expect(phone.getButton(ACTIVE_ROW)).toBeVisible();
    await phone.waitForFirstSync();

    await centre.putItems("alarms", [clearedAlarm]);

    await expect(phone.getButton(CLEARED_ROW)).toBeVisible();
  });

  test("check 8: shows as cleared after one poll when the socket is blocked", async ({
    phone,
    centre,
  }) => {
    await phone.page.routeWebSocket(/\/live$/, (socket) => socket.close());
    await phone.page.clock.install();
    await phone.launchApp();
    await phone.signIn("on-call");
    await phone.openTab("Alarms");
    await expect(phone.getButton(ACTIVE_ROW)).toBeVisible();

    await centre.putItems("alarms", [clearedAlarm]);
    await phone.page.clock.fastForward(30_000);

    await expect(phone.getButton(CLEARED_ROW)).toBeVisible();
  });
});

test("a new critical alert shows a notice on another tab, which opens the alert", async ({
  phone,
  centre,
}) => {
  await centre.putItems("alerts", [buildAlert({ startedAt: formatMinutesAgo(20, Date.now()) })]);
  await phone.signIn("on-call");
  await expect(phone.getTab("Alerts")).toHaveAccessibleName("Alerts, 1 not acknowledged");
  await phone.waitForFirstSync();

  await centre.putItems("alerts", [
    buildAlert({ severity: "critical", message: "Wrong-way vehicle", source: "Camera 12" }),
  ]);
  await phone.tapButton("New critical alert: Wrong-way vehicle");

  await expect(phone.getText("Camera 12")).toBeVisible();
});

test("a new critical alert is mailed to on-call managers and supervisors only", async ({
  centre,
}) => {
  for (const accountId of ["field-agent", "on-call", "supervisor"] as const)
    await signInToApi(accountId);

  await centre.putItems("alerts", [
    buildAlert({ severity: "critical", message: "Smoke in the tunnel" }),
  ]);

  await expect
    .poll(() => listRecipients("Smoke in the tunnel"), { timeout: 30_000 })
    .toEqual(["on-call@lakeshore.example", "supervisor@lakeshore.example"]);
});
