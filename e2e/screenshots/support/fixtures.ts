import { MINUTE_MS } from "../../../dev/centre/schedule";
import { test as base } from "../../support/fixtures";
import { DemoData } from "./demo-data";
import { NetworkFaults } from "./network-faults";
import { ScreenRecorder } from "./screen-recorder";

const MINUTES_PER_DAY = 24 * 60;
const START_MINUTE_OF_DAY = 14 * 60 + 32;

interface Fixtures {
  /** When the scenario starts, which the phone shows as 14:32. */
  startMs: number;
  demo: DemoData;
  faults: NetworkFaults;
  recorder: ScreenRecorder;
}

/** The app follows the server's clock, so the time of day is set with a custom ICU time zone. */
function buildDaytimeZoneId(startMs: number): string {
  const utcMinuteOfDay = (startMs / MINUTE_MS) % MINUTES_PER_DAY;
  const offsetMinutes = (START_MINUTE_OF_DAY - utcMinuteOfDay + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return `GMT+${new Date(offsetMinutes * MINUTE_MS).toISOString().slice(11, 16)}`;
}

export { expect } from "@playwright/test";

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  startMs: ({}, provide) => provide(Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS),
  timezoneId: ({ startMs }, provide) => provide(buildDaytimeZoneId(startMs)),
  demo: ({ centre, database, startMs }, provide) =>
    provide(new DemoData(centre, database, startMs)),
  faults: ({ phone }, provide) => provide(new NetworkFaults(phone)),
  recorder: async ({ phone }, provide) => {
    // Chromium logs an error for a haptic that comes after a restart and before the first tap.
    await phone.page.addInitScript(() => (navigator.vibrate = () => true));
    await provide(await ScreenRecorder.attachToPage(phone.page));
  },
});
