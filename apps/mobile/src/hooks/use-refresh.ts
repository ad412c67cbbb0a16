import { useCallback, useState } from "react";

/** Tracks a reload that the user asked for. `reload` must not reject. */
export function useRefresh(reload: () => Promise<unknown>): {
  isRefreshing: boolean;
  refresh: () => void;
} {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refresh = useCallback(() => {
    setIsRefreshing(true);
    void reload().finally(() => setIsRefreshing(false));
  }, [reload]);
  return { isRefreshing, refresh };
}
