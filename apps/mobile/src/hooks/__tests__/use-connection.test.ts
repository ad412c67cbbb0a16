import { act } from "@testing-library/react-native";

import {
  buildAlarm,
  buildTrafficFeature,
  buildUser,
  formatServerTime,
  getTimeMinutesAgo,
  NOW_MS,
} from "../../../test/factories";
import { renderHookWithServices } from "../../../test/render-with-services";
import { submitDraft } from "../../../test/submissions";
import { advanceTime, createTestDevice, startServices } from "../../../test/test-device";
import { useAlarms } from "../use-alarms";
import { useCentreSilence, useConnectionStatus, useLastSyncAtMs } from "../use-connection";
import { useServerNow } from "../use-server-time";
import { useTrafficSegments } from "../use-traffic";

const MINUTE_MS = 60_000;

async function restartWithFault(useHook, addFault, device = createTestDevice()) {
  device.server.alarms.put(buildAlarm({ id: "cached" }));
  (await startServices(device, { user: buildUser() })).stopAll();
  addFault(device.server);
  return renderHookWithServices(useHook, { device, user: null });
}

describe("useConnectionStatus", () => {
  it.each([
    [9_999, "updating"],
    [10_000, "offline"],
  ])("after %i ms without a response, is %p", async (elapsedMs, expectedStatus) => {
    const { result } = await restartWithFault(useConnectionStatus, (server) =>
      server.delay("*", MINUTE_MS),
    );

    await advanceTime(elapsedMs);

    expect(result.current).toBe(expectedStatus);
  });

  it("is offline while one list fails, although the others sync", async () => {
    const { result } = await restartWithFault(useConnectionStatus, (server) =>
      server.refuse("GET /alarms", 503, "service_unavailable"),
    );

    await advanceTime(20_000);

    expect(result.current).toBe("offline");
  });

  it("is online again at the next poll after the server recovers", async () => {
    const { result, device } = await restartWithFault(useConnectionStatus, (server) =>
      server.drop("GET /alarms"),
    );

    device.server.clearFaults();
    await advanceTime(30_000);

    expect(result.current).toBe("online");
  });

  it.each([
    [5_000, "online"],
    [10 * MINUTE_MS, "updating"],
  ])("on return after %i ms in the background, is %p", async (awayMs, expectedStatus) => {
    const { result, device } = await renderHookWithServices(useConnectionStatus);
    device.setAppState("background");
    await advanceTime(awayMs);
    device.server.delay("*", 2_000);

    act(() => device.setAppState("active"));
    await advanceTime();

    expect(result.current).toBe(expectedStatus);
  });
});

describe("useLastSyncAtMs", () => {
  it("is the last heartbeat before the connection was lost", async () => {
    const { result, device } = await renderHookWithServices(useLastSyncAtMs);
    await advanceTime(10 * MINUTE_MS);

    act(() => device.network.setConnected(false));
    await advanceTime(30 * MINUTE_MS);

    expect(result.current).toBe(NOW_MS + 10 * MINUTE_MS);
  });

  it("does not move for a response that waited while the app was suspended", async () => {
    const { result, device, services } = await renderHookWithServices(useLastSyncAtMs);
    device.server.delay("GET /alarms", 1_000, { times: 1 });
    void services.sync.syncAll();
    await advanceTime();
    act(() => device.setAppState("background"));
    jest.setSystemTime(NOW_MS + 40 * MINUTE_MS);
    device.server.delay("*", MINUTE_MS);

    act(() => device.setAppState("active"));
    await advanceTime(2_000);

    expect(result.current).toBe(NOW_MS);
  });

  it("survives a restart", async () => {
    const { result } = await restartWithFault(useLastSyncAtMs, (server) => server.drop("*"));

    expect(result.current).toBe(NOW_MS);
  });
});

describe("behind a captive portal", () => {
  const answerWithPortal = (server) => server.answerWithPortalPage("*");

  it("is offline with the cache intact", async () => {
    const useView = () => [useConnectionStatus(), useAlarms().items.map(({ id }) => id)];
    const { result } = await restartWithFault(useView, answerWithPortal);

    await advanceTime(MINUTE_MS);

    expect(result.current).toEqual(["offline", ["cached"]]);
  });

  it("keeps a report in the outbox", async () => {
    const { device, services } = await restartWithFault(useConnectionStatus, answerWithPortal);

    await submitDraft(device, services);

    expect(services.outbox.store.getState().items).toMatchObject([{ state: "queued" }]);
  });
});

describe("useCentreSilence", () => {
  it.each([
    [4, null],
    [6, { since: "2027-01-12T20:30:00.000000Z" }],
  ])("%i minutes after the centre's last contact, is %j", async (minutes, expectedSilence) => {
    const { result, device } = await renderHookWithServices(useCentreSilence);
    device.server.centreLastSeenAt = getTimeMinutesAgo(0);

    await advanceTime(minutes * MINUTE_MS);

    expect(result.current).toEqual(expectedSilence);
  });

  it("is detected by polling while the socket is down", async () => {
    const { result, device } = await restartWithFault(useCentreSilence, (server) =>
      server.drop("GET /live"),
    );
    device.server.centreLastSeenAt = getTimeMinutesAgo(0);

    await advanceTime(6 * MINUTE_MS);

    expect(result.current).toEqual({ since: "2027-01-12T20:30:00.000000Z" });
  });

  it("ends when the centre is heard again", async () => {
    const device = createTestDevice();
    device.server.centreLastSeenAt = null;
    const { result } = await renderHookWithServices(useCentreSilence, { device });

    device.server.centreLastSeenAt = undefined;
    await advanceTime(15_000);

    expect(result.current).toBeNull();
  });

  it("is not reported to an external user, who is told no contact time", async () => {
    const device = createTestDevice();
    device.server.centreLastSeenAt = null;
    const user = buildUser("external");
    const { result } = await renderHookWithServices(useCentreSilence, { device, user });

    await advanceTime(MINUTE_MS);

    expect(result.current).toBeNull();
  });
});

it("greys stale traffic on an offline return, although no timer ran meanwhile", async () => {
  const device = createTestDevice();
  device.server.traffic.put(buildTrafficFeature({ level: "dense" }));
  const { result } = await renderHookWithServices(useTrafficSegments, { device });
  device.setAppState("background");
  device.network.setConnected(false);
  jest.setSystemTime(NOW_MS + 20 * MINUTE_MS);

  device.setAppState("active");
  await advanceTime();

  expect(result.current.segments[0].level).toBe("unknown");
});

describe.each([
  ["slow", 20 * MINUTE_MS],
  ["fast", -20 * MINUTE_MS],
])("with the phone's clock 20 minutes %s", (_, clockOffsetMs) => {
  function createSkewedDevice() {
    const device = createTestDevice();
    device.server.clockOffsetMs = clockOffsetMs;
    return device;
  }

  it("keeps the server's time after an offline restart", async () => {
    const dropAll = (server) => server.drop("*");

    const { result } = await restartWithFault(() => useServerNow(), dropAll, createSkewedDevice());

    expect(result.current).toBe(NOW_MS + clockOffsetMs);
  });

  it.each([
    [14, "dense"],
    [15, "unknown"],
  ])("draws a %i-minute-old dense segment as %p", async (minutes, expectedLevel) => {
    const device = createSkewedDevice();
    const measuredAt = formatServerTime(device.server.getNowMs());
    device.server.traffic.put(buildTrafficFeature({ level: "dense", measuredAt }));
    const { result } = await renderHookWithServices(useTrafficSegments, { device });

    await advanceTime(minutes * MINUTE_MS);

    expect(result.current.segments[0].level).toBe(expectedLevel);
  });

  it("does not take the centre for silent", async () => {
    const device = createSkewedDevice();

    const { result } = await renderHookWithServices(useCentreSilence, { device });

    expect(result.current).toBeNull();
  });
});
