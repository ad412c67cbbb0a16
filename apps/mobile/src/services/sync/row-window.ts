import { countUtf8Bytes } from "./cache-storage";

/** How many rows that are not open or active a window loads and stores. */
export const RECENT_ROW_COUNT = 200;

/** Memory holds more than storage, so that a flood does not remove rows from under the reader. */
const MAX_RECENT_ROWS_IN_MEMORY = 2_000;

export interface SyncedRow {
  id: string;
  updatedAt: string;
}

/** A collection's rows on the device, in display order. Closed and deleted rows stay as tombstones. */
export interface RowWindow<T> {
  rows: T[];
  /** The server has rows that are not in `rows`. */
  hasOlder: boolean;
  /** By rank, how many current rows did not fit in storage. Absent once the window is reloaded. */
  omittedCounts?: Record<number, number>;
}

export interface RowRules<T> {
  compareRows(first: T, second: T): number;
  /** An open or active row, which the window always holds. */
  isCurrent(row: T): boolean;
  /** When the cache is full, rows with a lower rank are left out first. */
  getRank?(row: T): number;
}

/** Keeps the later version of each row. Returns `rows` itself if nothing is new. */
export function mergeRows<T extends SyncedRow>(rows: T[], incoming: T[], rules: RowRules<T>): T[] {
  const rowsById = indexRows(rows);
  let hasChanged = false;
  for (const row of incoming) {
    const knownRow = rowsById.get(row.id);
    if (knownRow && knownRow.updatedAt >= row.updatedAt) continue;
    rowsById.set(row.id, row);
    hasChanged = true;
  }
  return hasChanged ? [...rowsById.values()].sort(rules.compareRows) : rows;
}

export function mergeIntoWindow<T extends SyncedRow>(
  window: RowWindow<T>,
  incoming: T[],
  rules: RowRules<T>,
): RowWindow<T> {
  const rows = mergeRows(window.rows, incoming, rules);
  if (rows === window.rows) return window;
  const recentRows = rows.filter((row) => !rules.isCurrent(row));
  if (recentRows.length <= MAX_RECENT_ROWS_IN_MEMORY) return { ...window, rows };
  const evictedRows = new Set(recentRows.slice(MAX_RECENT_ROWS_IN_MEMORY / 2));
  return { ...window, rows: rows.filter((row) => !evictedRows.has(row)), hasOlder: true };
}

/** Replaces the window, except for rows that changed after the server read it at `syncedUntil`. */
export function replaceWindow<T extends SyncedRow>(
  window: RowWindow<T>,
  loaded: RowWindow<T> & { syncedUntil: string },
  rules: RowRules<T>,
): RowWindow<T> {
  const loadedIds = new Set(loaded.rows.map((row) => row.id));
  const keptRows = window.rows.filter(
    (row) => loadedIds.has(row.id) || row.updatedAt > loaded.syncedUntil,
  );
  const rows = mergeRows(keptRows, loaded.rows, rules);
  const isUnchanged = rows === keptRows && rows.length === window.rows.length;
  if (isUnchanged && loaded.hasOlder === window.hasOlder && !window.omittedCounts) return window;
  return { rows, hasOlder: loaded.hasOlder };
}

/** Picks the rows to store within `maxBytes`. The oldest go first, then the least severe. */
export function selectRowsToStore<T extends SyncedRow>(
  window: RowWindow<T>,
  rules: RowRules<T>,
  maxBytes: number,
): RowWindow<T> {
  const { getRank = () => 0 } = rules;
  const currentRows = window.rows
    .filter(rules.isCurrent)
    .sort((first, second) => getRank(second) - getRank(first));
  const recentRows = window.rows.filter((row) => !rules.isCurrent(row)).slice(0, RECENT_ROW_COUNT);

  const rows: T[] = [];
  let totalBytes = 0;
  for (const row of [...currentRows, ...recentRows]) {
    totalBytes += countUtf8Bytes(`${JSON.stringify(row)},`);
    if (totalBytes > maxBytes) break;
    rows.push(row);
  }
  const hasOlder = window.hasOlder || rows.length < window.rows.length;
  if (rows.length >= currentRows.length) return { ...window, rows, hasOlder };

  const omittedCounts = { ...window.omittedCounts };
  for (const rank of currentRows.slice(rows.length).map(getRank)) {
    omittedCounts[rank] = (omittedCounts[rank] ?? 0) + 1;
  }
  return { rows, hasOlder, omittedCounts };
}

export function indexRows<T extends { id: string }>(rows: T[]): Map<string, T> {
  return new Map(rows.map((row) => [row.id, row]));
}
