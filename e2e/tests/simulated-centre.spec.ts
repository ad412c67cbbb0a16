import { confirmReports } from "../../dev/centre/events";
import { seedClosedCrisis } from "../../dev/centre/logbooks";
import { KENNEDY_POSITION } from "../support/factories";
import { expect, test } from "../support/fixtures";
import { seedDemoCity, signInToApi } from "../support/seeding";

test("a restart of the simulated centre adds no record", async ({ centre, database }) => {
  const nowMs = Date.now();
  const supervisor = await signInToApi("supervisor");
  const startSimulator = async () => {
    await seedDemoCity(centre, nowMs);
    await seedClosedCrisis(centre, supervisor);
  };
  const readChecksums = async () =>
    (
      await database.query(
        "CHECKSUM TABLE events, comments, media, alarms, log_entries, crises, crisis_entries",
      )
    )[0];
  await startSimulator();
  const checksums = await readChecksums();

  await startSimulator();

  expect(await readChecksums()).toEqual(checksums);
});

test("the simulated centre confirms a report after 20 s", async ({ centre }) => {
  const agent = await signInToApi("field-agent");
  await agent.send("POST", "/events", {
    id: crypto.randomUUID(),
    category: "debris",
    ...KENNEDY_POSITION,
  });

  await confirmReports(centre, Date.now() + 20_000);

  expect(await centre.listItems("events")).toMatchObject([
    { status: "confirmed", commentCount: 1 },
  ]);
});
