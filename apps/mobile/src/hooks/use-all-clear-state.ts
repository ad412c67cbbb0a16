import type { EmptyStateProps } from "../components/shared/empty-state";
import { useCentreSilence, useConnectionStatus } from "./use-connection";

/** The empty state of a list that the centre feeds. It reads as all clear only on current data. */
export function useAllClearState(title: string, message: string): EmptyStateProps {
  const isOnline = useConnectionStatus() === "online";
  const isCentreSilent = useCentreSilence() !== null;

  if (isOnline && !isCentreSilent) return { icon: "check-circle", tone: "green", title, message };
  return {
    icon: "help-outline",
    tone: "amber",
    title,
    message: "This list may be out of date, so it does not mean that all is clear.",
  };
}
