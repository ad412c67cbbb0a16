import { isUnreachableError } from "../api/errors";

/** "error" and "offline" apply only when the device has no copy to show. */
export type LoadStatus = "loading" | "ready" | "error" | "offline";

export interface ListResult<T> {
  items: T[];
  status: LoadStatus;
  /** True only during a `refresh`, never during a background sync. */
  isRefreshing: boolean;
  refresh: () => void;
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
}

export interface DetailResult<T> {
  item: T | undefined;
  status: LoadStatus | "notFound";
  isRefreshing: boolean;
  refresh: () => void;
}

export function getLoadStatus(isLoaded: boolean, error: unknown): LoadStatus {
  if (isLoaded) return "ready";
  if (!error) return "loading";
  return isUnreachableError(error) ? "offline" : "error";
}
