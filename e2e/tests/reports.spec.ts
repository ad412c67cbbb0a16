import { buildPhotoFile, buildVideoFile, KENNEDY_POSITION } from "../support/factories";
import { expect, test } from "../support/fixtures";
import { seedTraffic } from "../support/seeding";

test("check 2: a first report with 2 photos appears in Events, on the map and at the centre", async ({
  phone,
  centre,
}) => {
  await seedTraffic(centre);
  await phone.setDevice({ position: { ...KENNEDY_POSITION, accuracyMetres: 8 } });
  await phone.signIn("field-agent");
  await phone.openTab("Events");
  await expect(phone.getText("No current events")).toBeVisible();

  await phone.tapButton("Report");
  await phone.form.sendSubmission({
    category: "Accident",
    text: "Two cars, right lane blocked.",
    photos: [
      buildPhotoFile({ scene: "collision" }, 2400),
      buildPhotoFile({ scene: "debris" }, 800),
    ],
  });

  await expect(phone.getButton(/^Accident, .*Kennedy Expy, Reported, .*2 photos/)).toBeVisible();
  await phone.openTab("Map");
  await expect(phone.map.getPin("Accident, Kennedy Expy, Reported")).toBeInViewport();
  expect(await centre.listItems("events")).toMatchObject([
    {
      status: "reported",
      description: "Two cars, right lane blocked.",
      reporterName: "Dana Kowalski",
      lat: 41.88865,
      lng: -87.64759,
      media: [
        { kind: "photo", width: 1920, height: 1440 },
        { kind: "photo", width: 800, height: 600 },
      ],
    },
  ]);
});

test("check 4: a 90 s video is refused with the 60 s limit", async ({ phone }) => {
  await phone.signIn("field-agent");
  await phone.tapButton("Report here");

  await phone.form.pickFromLibrary([buildVideoFile(90)]);

  await expect(phone.getText(/Videos can be at most 60 s/)).toBeVisible();
  await expect(phone.form.attachments).toHaveCount(0);
});

test("a 59 s video reaches the centre and plays in the app", async ({ phone, centre }) => {
  await phone.signIn("field-agent");
  await phone.openTab("Events");
  await phone.tapButton("Report");

  await phone.form.pickFromLibrary([buildVideoFile(59)]);
  await expect(phone.form.attachments).toHaveCount(1);
  await phone.form.sendSubmission({ category: "Accident" });
  await phone.tapButton(/^Accident, .*Reported/);
  await phone.tapButton(/^Video 1 of 1/);

  await expect(phone.page.locator("video")).toHaveJSProperty("duration", 59);
  expect(await centre.listItems("events")).toMatchObject([
    { media: [{ kind: "video", durationSec: 59 }] },
  ]);
});

test("check 9: with location denied, a report is sent only once it has a manual pin", async ({
  phone,
  centre,
}) => {
  await phone.setDevice({ locationPermission: "denied" });
  await phone.signIn("field-agent");
  await phone.openTab("Events");
  await phone.tapButton("Report");

  await phone.form.fillFields({ category: "Debris" });
  await phone.form.sendButton.click();

  await expect(phone.getText("Drop a pin to show where this is.")).toBeVisible();
  expect(await centre.listItems("events")).toEqual([]);

  await phone.tapButton("Drop a pin");
  await phone.tapButton("Use this position");
  await phone.form.sendButton.click();

  await expect(phone.getButton(/^Debris.*Reported/)).toBeVisible();
  expect(await centre.listItems("events")).toMatchObject([
    { lat: expect.closeTo(41.885, 2), lng: expect.closeTo(-87.65, 2) },
  ]);
});
