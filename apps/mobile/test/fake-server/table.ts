import type { PageParameters } from "../../src/api/endpoints";
import type { Page } from "../../src/api/types";

const DEFAULT_PAGE_SIZE = 100;

interface Row {
  id: string;
  updatedAt?: string;
}

export interface PageSelection<T> {
  /** The parent's rows. Applies to every request. */
  isInScope?: (row: T) => boolean;
  /** The list's filters. They do not apply with `updatedSince`. */
  isListed?: (row: T) => boolean;
  /** Defaults to `updatedAt`. */
  getSortTime?: (row: T) => string;
}

/** Records by id, each stamped later than the one before, as the server's sync clock does. */
export class Table<T extends Row> {
  private readonly rowsById = new Map<string, T & { updatedAt: string }>();
  private clockMicroseconds = 0;

  constructor(
    private readonly getNowMs: () => number,
    private readonly onChange: (rows: T[]) => void,
  ) {}

  /** Inserts or replaces the rows, and sends them to the open sockets. */
  put(...rows: T[]): void {
    const stampedRows = rows.map((row) => ({ ...row, updatedAt: this.advanceClock() }));
    for (const row of stampedRows) this.rowsById.set(row.id, row);
    this.onChange(stampedRows);
  }

  get(id: string): T | undefined {
    return this.rowsById.get(id);
  }

  list(): T[] {
    return [...this.rowsById.values()];
  }

  getPage(
    { limit = DEFAULT_PAGE_SIZE, cursor, updatedSince }: PageParameters,
    { isInScope = () => true, isListed = () => true, getSortTime }: PageSelection<T> = {},
  ): Page<T> {
    const rows = [...this.rowsById.values()].filter(isInScope);
    const clock = formatMicroseconds(this.clockMicroseconds);
    if (updatedSince !== undefined) {
      const changes = rows
        .filter((row) => row.updatedAt > updatedSince)
        .sort((first, second) => (first.updatedAt < second.updatedAt ? -1 : 1));
      const items = changes.slice(0, limit);
      const hasMore = changes.length > limit;
      const syncedUntil = (hasMore && items.at(-1)?.updatedAt) || clock;
      return { items, hasMore, nextCursor: null, syncedUntil };
    }
    const matches = rows
      .filter(isListed)
      .map((row) => ({ row, position: `${getSortTime?.(row) ?? row.updatedAt} ${row.id}` }))
      .filter(({ position }) => cursor === undefined || position < cursor)
      .sort((first, second) => (first.position < second.position ? 1 : -1));
    const hasMore = matches.length > limit;
    const nextCursor = (hasMore && matches[limit - 1]?.position) || null;
    const items = matches.slice(0, limit).map(({ row }) => row);
    return { items, hasMore, nextCursor, syncedUntil: clock };
  }

  private advanceClock(): string {
    this.clockMicroseconds = Math.max(this.clockMicroseconds + 1, this.getNowMs() * 1_000);
    return formatMicroseconds(this.clockMicroseconds);
  }
}

function formatMicroseconds(microseconds: number): string {
  const remainder = String(microseconds % 1_000).padStart(3, "0");
  return new Date(Math.floor(microseconds / 1_000)).toISOString().replace("Z", `${remainder}Z`);
}
