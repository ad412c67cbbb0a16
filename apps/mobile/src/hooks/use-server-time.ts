import { useEffect, useState } from "react";

import { useServices } from "./use-services";

const DEFAULT_TICK_INTERVAL_MS = 30_000;

/** The server's time in epoch milliseconds, updated every `intervalMs`. */
export function useServerNow(intervalMs = DEFAULT_TICK_INTERVAL_MS): number {
  const { connectivity, serverClock } = useServices();
  const [nowMs, setNowMs] = useState(() => serverClock.getNowMs());

  useEffect(() => {
    const updateTime = (): void => setNowMs(serverClock.getNowMs());
    const timer = setInterval(updateTime, intervalMs);
    // Timers pause in the background.
    const unsubscribe = connectivity.subscribeToResume(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [connectivity, serverClock, intervalMs]);

  return nowMs;
}
