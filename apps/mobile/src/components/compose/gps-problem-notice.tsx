import type { ReactElement } from "react";

import type { GpsProblem, GpsState } from "../../hooks/use-report-position";
import { useAdapters } from "../../hooks/use-services";
import { formatDistance } from "../../utils/geo";
import { Notice } from "../shared/notice";

function getReason(problem: GpsProblem, accuracyMetres: number | null | undefined): string {
  switch (problem) {
    case "denied":
      return "Location access is off.";
    case "unavailable":
      return "Location is turned off on this phone.";
    case "noSignal":
      return "No GPS signal here.";
    case "inaccurate":
      return accuracyMetres
        ? `GPS is only accurate to ${formatDistance(accuracyMetres)} here.`
        : "GPS is not accurate enough here.";
  }
}

/** Says why the report needs a pin. */
export function GpsProblemNotice({ gps }: { gps: GpsState }): ReactElement | null {
  const { dialogs } = useAdapters();
  if (!gps.problem) return null;

  const isFixedInSettings = gps.problem === "denied" || gps.problem === "unavailable";
  const page = gps.problem === "unavailable" ? "location" : "app";
  const openSettings = { label: "Settings", onPress: () => void dialogs.openSystemSettings(page) };
  return (
    <Notice
      isFlush
      tone="amber"
      icon={isFixedInSettings ? "location-disabled" : "gps-not-fixed"}
      message={getReason(gps.problem, gps.fix?.accuracyMetres)}
      action={isFixedInSettings ? openSettings : undefined}
    />
  );
}
