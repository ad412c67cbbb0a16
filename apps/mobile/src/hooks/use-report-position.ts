import { useEffect, useState } from "react";
import type { UseFormReturn } from "react-hook-form";

import type { PositionFix } from "../adapters/types";
import type { DraftValues } from "../schemas/draft";
import { isBetterPosition, toReportPosition } from "../services/location";
import { type PositionState, usePosition } from "./use-position";

const LOCATING_TIMEOUT_MS = 8_000;

/** Why GPS cannot locate the report. */
export type GpsProblem = "denied" | "unavailable" | "inaccurate" | "noSignal";

export interface GpsState {
  fix: PositionFix | null;
  /** Null while the phone is locating, and once it has an accurate fix. */
  problem: GpsProblem | null;
}

function getGpsProblem(
  { permission, isUnavailable, fix }: PositionState,
  hasTimedOut: boolean,
): GpsProblem | null {
  if (permission === "denied") return "denied";
  if (isUnavailable) return "unavailable";
  if (!hasTimedOut) return null;
  if (!fix) return "noSignal";
  return toReportPosition(fix) ? null : "inaccurate";
}

/** Asks for the location permission, and fills the form's position in from an accurate fix. */
export function useReportPosition(
  { getValues, setValue, clearErrors }: UseFormReturn<DraftValues>,
  isEnabled: boolean,
): GpsState {
  const positionState = usePosition({ isEnabled });
  const { fix, requestPermission } = positionState;
  const [hasPrompted, setHasPrompted] = useState(false);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  // Android reads a first refusal as undetermined again, which must not repeat the prompt.
  const permission =
    hasPrompted && positionState.permission === "undetermined"
      ? "denied"
      : positionState.permission;

  useEffect(() => {
    if (permission !== "undetermined") return;
    requestPermission().then(
      () => setHasPrompted(true),
      () => setHasTimedOut(true),
    );
  }, [permission, requestPermission]);

  // The wait starts after the permission prompt, which the user may take a while to read.
  useEffect(() => {
    if (!isEnabled || permission === "undetermined") return;
    const timer = setTimeout(() => setHasTimedOut(true), LOCATING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isEnabled, permission]);

  useEffect(() => {
    const candidate = fix && toReportPosition(fix);
    const current = getValues("position");
    if (!candidate || (current && !isBetterPosition(candidate, current))) return;
    setValue("position", candidate);
    clearErrors("position");
  }, [fix, getValues, setValue, clearErrors]);

  return { fix, problem: getGpsProblem({ ...positionState, permission }, hasTimedOut) };
}
