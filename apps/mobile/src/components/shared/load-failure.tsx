import { EmptyState } from "./empty-state";

const FAILURES = {
  offline: {
    icon: "cloud-off",
    tone: "amber",
    title: "Not available offline",
    message: "This is not saved on your phone. It will load when you are back online.",
  },
  error: {
    icon: "error-outline",
    tone: "red",
    title: "This could not be loaded",
    message: "The server had a problem. Try again shortly.",
  },
} as const;

interface LoadFailureProps {
  status: keyof typeof FAILURES;
  onRetry: () => void;
}

/** Stands in for a list or a record that is not cached and could not be fetched. */
export function LoadFailure({ status, onRetry }: LoadFailureProps) {
  return <EmptyState {...FAILURES[status]} action={{ label: "Retry", onPress: onRetry }} />;
}
