import NetInfo from "@react-native-community/netinfo";

import type { NetworkMonitor } from "../types";

export function createNetworkMonitor(serverUrl: string): NetworkMonitor {
  // By default NetInfo probes a Google address with HEAD and expects 204. The server answers HEAD
  // with 405. This has to run before the first listener is added.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityMethod: "GET",
    reachabilityTest: async (response) => response.status === 200,
  });

  return {
    // isConnected is null until the system answers. Treating that as connected lets a request decide.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
