import { buildAlarm, buildEvent, buildPhotoFile } from "../support/factories";
import { expect, test } from "../support/fixtures";
import { seedTraffic } from "../support/seeding";

test("check 3: an offline report is queued, then sent within a minute of reconnecting", async ({
  phone,
  centre,
}) => {
  await phone.signIn("field-agent");
  await phone.openTab("Events");
  await phone.goOffline();

  await phone.tapButton("Report");
  await phone.form.sendSubmission({ category: "Flooding" });

  await expect(phone.getButton(/^Flooding, .*Pending/)).toBeVisible();
  await phone.tapButton("Outbox, 1 unsent");
  await expect(phone.getText("Queued")).toBeVisible();
  await phone.tapButton("Back");

  await phone.goOnline();

  await expect(phone.getButton(/^Flooding, .*Reported/)).toBeVisible({ timeout: 60_000 });
  await expect(phone.getButton(/Pending/)).toHaveCount(0);
  expect(await centre.listItems("events")).toMatchObject([{ category: "flooding" }]);
});

test("a cold start offline shows the stored map and lists under the offline banner", async ({
  phone,
  centre,
}) => {
  await seedTraffic(centre);
  await centre.putItems("events", [buildEvent({ title: "Stalled bus" })]);
  await centre.putItems("alarms", [buildAlarm({ equipmentName: "Tunnel fan 2" })]);
  await phone.signIn("on-call");
  await phone.waitForFirstSync();
  await expect.poll(() => phone.listStoredFiles()).toContain("cache-traffic.json");
  await expect.poll(() => phone.readStorage()).toContain("Stalled bus");
  await expect.poll(() => phone.readStorage()).toContain("Tunnel fan 2");
  await phone.goOffline();

  await phone.launchApp();

  await expect(phone.getText(/^Offline, showing data from .*\d\d:\d\d$/)).toBeVisible();
  await expect
    .poll(() => phone.map.listDrawnLevels())
    .toEqual(["free", "dense", "congested", "blocked"]);
  await phone.openTab("Events");
  await expect(phone.getButton(/^Stalled bus, .*Incident/)).toBeVisible();
  await phone.openTab("Alarms");
  await expect(phone.getButton(/^Tunnel fan 2/)).toBeVisible();
});

test("a report queued with a photo survives a restart and is sent on reconnecting", async ({
  phone,
  centre,
}) => {
  await phone.signIn("field-agent");
  await phone.goOffline();
  await phone.tapButton("Report here");
  await phone.form.sendSubmission({
    category: "Debris",
    photos: [buildPhotoFile({ scene: "debris" }, 400)],
  });

  await phone.launchApp();
  await expect(phone.getButton("Outbox, 1 unsent")).toBeVisible();
  await phone.goOnline();

  await expect
    .poll(() => centre.listItems("events"))
    .toMatchObject([{ category: "debris", media: [{ width: 400 }] }]);
});

test("50 queued reports are each sent once on reconnecting, and leave no file", async ({
  phone,
  centre,
}) => {
  test.slow();
  const photos = [buildPhotoFile({ scene: "debris" }, 400)];
  const listOutboxFiles = async () =>
    (await phone.listStoredFiles()).filter((name) => !name.startsWith("cache-"));
  await phone.signIn("field-agent");
  await phone.openTab("Events");
  await phone.goOffline();
  for (let reportIndex = 0; reportIndex < 50; reportIndex++) {
    await phone.tapButton("Report");
    const hasPhoto = reportIndex % 5 === 0;
    await phone.form.sendSubmission({ category: "Debris", photos: hasPhoto ? photos : undefined });
  }
  await expect(phone.getButton("Outbox, 50 unsent")).toBeVisible();
  expect(await listOutboxFiles()).toHaveLength(10);

  const reconnectedAtMs = Date.now();
  await phone.goOnline();
  await expect(phone.getButton("Outbox")).toBeVisible({ timeout: 60_000 });

  const events = await centre.listItems("events");
  const lastReceiptMs = Math.max(...events.map(({ receivedAt }) => Date.parse(receivedAt)));
  console.log(`The 50th report arrived ${lastReceiptMs - reconnectedAtMs} ms after reconnecting.`);
  expect(events).toHaveLength(50);
  expect(events.flatMap(({ media }) => media)).toHaveLength(10);
  await expect.poll(listOutboxFiles).toEqual([]);
});
