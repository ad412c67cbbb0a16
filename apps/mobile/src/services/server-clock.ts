import { z } from "zod";

import type { KeyValueStorage } from "../adapters/types";
import { ignoreFailure } from "../utils/ignore-failure";
import { readStoredValue } from "./stored-value";

const STORAGE_KEY = "server-clock";

/** The `Date` header has whole seconds, so a smaller change is only noise. */
const OFFSET_TOLERANCE_MS = 2_000;

/** The server's time, whatever the phone's clock says. */
export class ServerClock {
  private offsetMs = 0;

  constructor(private readonly storage: KeyValueStorage) {}

  getNowMs(): number {
    return Date.now() + this.offsetMs;
  }

  async restoreOffset(): Promise<void> {
    const storedText = this.storage.getItem(STORAGE_KEY);
    this.offsetMs = (await readStoredValue<number>(storedText, z.number())) ?? 0;
  }

  /**
   * The server wrote `dateHeader` between `sentAtMs` and now, on the phone's clock. That can span an
   * hour if the app was suspended, so the offset moves only as far as the response proves.
   */
  updateOffset(dateHeader: string, sentAtMs: number): void {
    const serverTimeMs = Date.parse(dateHeader);
    const minOffsetMs = serverTimeMs - Date.now();
    const maxOffsetMs = serverTimeMs - sentAtMs;
    const offsetMs = Math.max(minOffsetMs, Math.min(this.offsetMs, maxOffsetMs));
    if (Number.isNaN(offsetMs) || Math.abs(offsetMs - this.offsetMs) <= OFFSET_TOLERANCE_MS) return;
    this.offsetMs = offsetMs;
    void ignoreFailure(this.storage.setItem(STORAGE_KEY, JSON.stringify(offsetMs)));
  }
}
