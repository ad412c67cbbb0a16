import { useCallback, useEffect, useState } from "react";

import type { PermissionState, PositionFix, Unsubscribe } from "../adapters/types";
import { isRecentFix } from "../services/location";
import { useForegroundCount } from "./use-foreground-count";
import { useAdapters } from "./use-services";

export interface PositionState {
  /** Null until it has been read. */
  permission: PermissionState | null;
  /** The latest fix, of any accuracy. It was recent when it arrived. */
  fix: PositionFix | null;
  /** True when the phone's location service is off. */
  isUnavailable: boolean;
  requestPermission: () => Promise<PermissionState>;
}

/** Watches the phone's position while it is enabled and permitted. It never prompts by itself. */
export function usePosition({ isEnabled = true }: { isEnabled?: boolean } = {}): PositionState {
  const { location } = useAdapters();
  const [permission, setPermission] = useState<PermissionState | null>(null);
  const [fix, setFix] = useState<PositionFix | null>(null);
  const [isUnavailable, setIsUnavailable] = useState(false);
  const foregroundCount = useForegroundCount();

  useEffect(() => {
    if (isEnabled) location.getPermission().then(setPermission, () => setIsUnavailable(true));
  }, [location, isEnabled, foregroundCount]);

  useEffect(() => {
    if (!isEnabled || permission !== "granted") return;
    let isWatching = true;
    let unsubscribe: Unsubscribe | undefined;

    // A watch can also start with a cached fix, so every fix has its age checked.
    function acceptFix(next: PositionFix | null): void {
      if (!isWatching || !next || !isRecentFix(next, Date.now())) return;
      setFix((current) => (current && current.timestampMs > next.timestampMs ? current : next));
    }

    location.getLastKnownFix().then(acceptFix, () => undefined);
    location.watchPosition(acceptFix).then(
      (stopWatching) => {
        if (!isWatching) return stopWatching();
        unsubscribe = stopWatching;
        setIsUnavailable(false);
      },
      () => setIsUnavailable(true),
    );
    return () => {
      isWatching = false;
      unsubscribe?.();
    };
  }, [location, isEnabled, permission, foregroundCount]);

  const requestPermission = useCallback(async () => {
    const result = await location.requestPermission();
    setPermission(result);
    return result;
  }, [location]);

  return {
    permission,
    fix: permission === "granted" && !isUnavailable ? fix : null,
    isUnavailable,
    requestPermission,
  };
}
