export const MINUTE_MS = 60_000;

/**
 * Something that recurs. Its occurrences depend only on the clock, so a restarted simulator sends the same
 * records again and the server's upserts add nothing.
 */
export interface Cycle {
  periodMinutes: number;
  durationMinutes: number;
  offsetMinutes: number;
}

export interface Occurrence {
  /** Counts the cycle's occurrences since the Unix epoch. */
  sequence: number;
  startMs: number;
  endMs: number;
  hasEnded: boolean;
}

/** Returns the latest `count` occurrences that have started by `nowMs`, newest first. */
export function listOccurrences(cycle: Cycle, nowMs: number, count: number): Occurrence[] {
  const latestSequence = Math.floor(
    (nowMs / MINUTE_MS - cycle.offsetMinutes) / cycle.periodMinutes,
  );
  return Array.from({ length: count }, (_, index) => {
    const sequence = latestSequence - index;
    const startMs = (sequence * cycle.periodMinutes + cycle.offsetMinutes) * MINUTE_MS;
    const endMs = startMs + cycle.durationMinutes * MINUTE_MS;
    return { sequence, startMs, endMs, hasEnded: endMs <= nowMs };
  });
}

export function formatTime(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

export function formatMinutesAgo(minutes: number, nowMs: number): string {
  return formatTime(nowMs - minutes * MINUTE_MS);
}
