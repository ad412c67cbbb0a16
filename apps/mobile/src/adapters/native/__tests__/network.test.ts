import NetInfo from "@react-native-community/netinfo";

import { createNetworkMonitor } from "../network";

jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);

beforeEach(() => jest.clearAllMocks());

it("probes the server's health route with GET", () => {
  createNetworkMonitor("https://gantry.example");

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: "https://gantry.example/health",
      reachabilityMethod: "GET",
    }),
  );
});

it.each([
  [200, true],
  [503, false],
])("takes a probe answered with %d as reachable: %s", async (status, expected) => {
  createNetworkMonitor("https://gantry.example");

  const { reachabilityTest } = NetInfo.configure.mock.calls[0][0];

  expect(await reachabilityTest({ status })).toBe(expected);
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])("reports isConnected %s as %s", (isConnected, expected) => {
  const listener = jest.fn();
  createNetworkMonitor("https://gantry.example").subscribe(listener);

  NetInfo.addEventListener.mock.calls[0][0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(expected);
});
