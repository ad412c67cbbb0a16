import type { Connection } from "mysql2/promise";

import type { CentreClient } from "../../../dev/api/centre-client";
import { buildAlarms } from "../../../dev/centre/alarms";
import { buildAlerts } from "../../../dev/centre/alerts";
import {
  DEMO_CRISIS_ENTRIES,
  DEMO_CRISIS_NAME,
  DEMO_LOG_ENTRIES,
  type DemoEntry,
} from "../../../dev/centre/content/logbook";
import { seedEvents } from "../../../dev/centre/events";
import { formatMinutesAgo, formatTime, MINUTE_MS } from "../../../dev/centre/schedule";
import { buildTraffic } from "../../../dev/centre/traffic";
import { buildNetwork } from "../../../dev/city/network";
import { seedOpenCrisis, signInToApi } from "../../support/seeding";

/** The simulator's feed depends on the clock. Every run shows the feed of this instant, moved to `startMs`. */
const FEED_INSTANT_MS = Date.parse("2027-01-12T01:50:00Z");
const LOG_ENTRY_AGES_MINUTES = [14, 52, 510, 1010, 1190, 1370, 1720, 2450];
const CRISIS_AGE_MINUTES = 104;
const CRISIS_ENTRY_INTERVAL_MINUTES = 20;

const network = buildNetwork();

/** Loads the demo city's content, with the same records and the same ages in every run. */
export class DemoData {
  constructor(
    private readonly centre: CentreClient,
    private readonly database: Connection,
    private readonly startMs: number,
  ) {}

  async seedCity(): Promise<void> {
    await Promise.all([this.seedEvents(), this.seedAlertsAndAlarms(), this.seedLogbook()]);
    await this.seedTraffic();
  }

  async seedEvents(): Promise<void> {
    await seedEvents(this.centre, this.startMs);
    // The server stamps each change with the present time, which would make every row read "Now".
    await this.database.query(
      `UPDATE events SET updated_at =
         COALESCE((SELECT MAX(created_at) FROM comments WHERE event_id = events.id), created_at)`,
    );
    await signInToApi("field-agent-2");
    await this.linkAuthors("comments");
  }

  async seedTraffic(ageMinutes = 1): Promise<void> {
    const events = (await this.centre.listItems("events")).filter(
      ({ status }) => status !== "closed",
    );
    const traffic = buildTraffic(network, events, FEED_INSTANT_MS);
    const shiftMs = this.startMs - ageMinutes * MINUTE_MS - FEED_INSTANT_MS;
    await this.centre.putTraffic(shiftTimes(traffic, shiftMs));
  }

  async seedAlertsAndAlarms(): Promise<void> {
    const shiftMs = this.startMs - FEED_INSTANT_MS;
    // An alert that expired during a scenario would be in only some of its screenshots.
    const lastingAlerts = buildAlerts(FEED_INSTANT_MS).filter(
      ({ expiresAt }) => Date.parse(expiresAt!) > FEED_INSTANT_MS + 5 * MINUTE_MS,
    );
    await this.centre.putItems("alerts", shiftTimes(lastingAlerts, shiftMs));
    await this.centre.putItems("alarms", shiftTimes(buildAlarms(FEED_INSTANT_MS), shiftMs));
  }

  async seedLogbook(): Promise<void> {
    for (const [index, ageMinutes] of LOG_ENTRY_AGES_MINUTES.entries()) {
      const entry = await this.buildEntry(DEMO_LOG_ENTRIES[index], ageMinutes);
      await this.centre.putItems("logbook", [entry]);
    }
  }

  /** Opens the demo crisis `ageMinutes` ago, with all but its closing entry. Returns its id. */
  async seedOpenCrisis(name = DEMO_CRISIS_NAME, ageMinutes = CRISIS_AGE_MINUTES): Promise<string> {
    const crisisId = await seedOpenCrisis(name);
    await this.setCrisisTime(crisisId, "opened_at", ageMinutes);
    for (const [index, content] of DEMO_CRISIS_ENTRIES.slice(0, -1).entries()) {
      const entryAgeMinutes = ageMinutes - (index + 1) * CRISIS_ENTRY_INTERVAL_MINUTES;
      const entry = await this.buildEntry(content, entryAgeMinutes);
      await this.centre.putItems("crisis-entries", [{ ...entry, crisisId }]);
    }
    await this.linkAuthors("crisis_entries");
    return crisisId;
  }

  async seedClosedCrisis(name: string, ageMinutes: number): Promise<void> {
    const crisisId = await this.seedOpenCrisis(name, ageMinutes);
    await this.closeCrisis(crisisId);
    await this.setCrisisTime(crisisId, "closed_at", ageMinutes - CRISIS_AGE_MINUTES);
  }

  async closeCrisis(crisisId: string): Promise<void> {
    await (await signInToApi("supervisor")).send("POST", `/crisis/${crisisId}/close`);
  }

  /** The centre's API takes only an author's name. This links the rows of users who have signed in. */
  private async linkAuthors(table: string): Promise<void> {
    await this.database.query(
      `UPDATE ?? AS entry JOIN users ON users.display_name = entry.author_name
       SET entry.author_id = users.id, entry.received_at = entry.created_at`,
      [table],
    );
  }

  private async setCrisisTime(crisisId: string, column: string, ageMinutes: number): Promise<void> {
    const utcTime = formatMinutesAgo(ageMinutes, this.startMs).replace("Z", "");
    await this.database.query("UPDATE crises SET ?? = ? WHERE id = ?", [column, utcTime, crisisId]);
  }

  private async buildEntry(
    [category, authorName, text, attachments]: DemoEntry,
    ageMinutes: number,
  ) {
    return {
      id: crypto.randomUUID(),
      category,
      authorName,
      text,
      mediaIds: await this.centre.uploadAttachments(attachments),
      createdAt: formatMinutesAgo(ageMinutes, this.startMs),
    };
  }
}

/** Returns a copy of `value` in which every field named `...At` is `shiftMs` later. */
function shiftTimes<Value>(value: Value, shiftMs: number): Value {
  return JSON.parse(JSON.stringify(value), (key, field) =>
    key.endsWith("At") && field ? formatTime(Date.parse(field) + shiftMs) : field,
  );
}
