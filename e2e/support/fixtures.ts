import { test as base, expect } from "@playwright/test";
import type { Connection } from "mysql2/promise";

import { CentreClient } from "../../dev/api/centre-client";
import { openDatabase } from "../../dev/environment/database";
import { Phone } from "../pages/phone";
import { settings } from "../setup/settings";
import { deleteAllRecords } from "./database";
import { emptyInbox } from "./inbox";

interface Fixtures {
  /** The server's database, emptied before every test. */
  database: Connection;
  centre: CentreClient;
  /** Opens another phone, at the Sign-in screen. The test fails if its console gets an error. */
  openPhone: () => Promise<Phone>;
  phone: Phone;
}

export { expect };

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  database: async ({}, provide) => {
    const connection = await openDatabase(settings.databaseUrl);
    await deleteAllRecords(connection);
    await emptyInbox();
    await provide(connection);
    await connection.end();
  },

  centre: [
    async ({ database: _emptyDatabase }, provide) => {
      const centre = new CentreClient(settings.serverUrl, settings.centreApiKey);
      await centre.sendHeartbeat();
      await provide(centre);
    },
    { auto: true },
  ],

  openPhone: async ({ browser }, provide) => {
    const phones: Phone[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      const phone = new Phone(await context.newPage());
      phones.push(phone);
      await phone.launchApp();
      return phone;
    });
    const consoleErrors = phones.flatMap(({ monitor }) => monitor.errors);
    for (const { page } of phones) await page.context().close();
    expect(consoleErrors, "errors in the browser's console").toEqual([]);
  },

  phone: async ({ openPhone }, provide) => {
    await provide(await openPhone());
  },
});
