import type { PositionFix } from "../adapters/types";
import type { ReportPosition } from "../schemas/draft";
import { getDistanceMetres } from "../utils/geo";

/** A report takes its position from GPS only when the accuracy is below this. */
export const ACCURACY_LIMIT_METRES = 50;

/** GPS cannot tell apart two points that are closer than this. */
export const SAME_SPOT_METRES = 10;

/** At motorway speed, an older fix is hundreds of metres from the phone. */
const MAX_FIX_AGE_MS = 15_000;

export function isRecentFix(fix: PositionFix, nowMs: number): boolean {
  return nowMs - fix.timestampMs <= MAX_FIX_AGE_MS;
}

/** Returns null when `fix` is too coarse to locate a report. */
export function toReportPosition({ lat, lng, accuracyMetres }: PositionFix): ReportPosition | null {
  // Android reports an unknown accuracy as 0.
  const isAccurate =
    accuracyMetres !== null && accuracyMetres > 0 && accuracyMetres < ACCURACY_LIMIT_METRES;
  return isAccurate ? { lat, lng, accuracyMetres } : null;
}

/**
 * Whether `candidate` measures the same spot as `current` more accurately. A pin is never replaced,
 * and the position does not follow a reporter who moves on while filling in the form.
 */
export function isBetterPosition(candidate: ReportPosition, current: ReportPosition): boolean {
  if (current.accuracyMetres === null || candidate.accuracyMetres === null) return false;
  return (
    candidate.accuracyMetres < current.accuracyMetres &&
    getDistanceMetres(candidate, current) <= current.accuracyMetres + candidate.accuracyMetres
  );
}
