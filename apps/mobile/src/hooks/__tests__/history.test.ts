import { act } from "@testing-library/react-native";

import { buildAlarm, buildEvent, buildLogEntry, getTimeMinutesAgo } from "../../../test/factories";
import { listIds, renderHookWithServices } from "../../../test/render-with-services";
import { advanceTime, createTestDevice } from "../../../test/test-device";
import { useAlarms } from "../use-alarms";
import { useConnectionStatus } from "../use-connection";
import { useEvents } from "../use-events";
import { useLogbook } from "../use-logbook";

/** Entry `n` was written `n` minutes ago. */
function createDeviceWithLogbook(entryCount) {
  const device = createTestDevice();
  const entries = Array.from({ length: entryCount }, (_, index) =>
    buildLogEntry({ id: `entry-${index}`, createdAt: getTimeMinutesAgo(index) }),
  );
  device.server.logEntries.put(...entries);
  return device;
}

async function loadMore(result) {
  act(() => result.current.loadMore());
  await advanceTime();
}

describe("paging", () => {
  it("starts with the 200 most recent rows", async () => {
    const device = createDeviceWithLogbook(350);

    const { result } = await renderHookWithServices(() => useLogbook(), { device });

    expect([result.current.items.length, result.current.hasMore]).toEqual([200, true]);
  });

  it("adds older rows on the first request for more", async () => {
    const device = createDeviceWithLogbook(350);
    const { result } = await renderHookWithServices(() => useLogbook(), { device });

    await loadMore(result);

    expect(result.current.items).toHaveLength(300);
  });

  it("reaches the oldest row with no gap or duplicate while new rows arrive", async () => {
    const device = createDeviceWithLogbook(350);
    const { result } = await renderHookWithServices(() => useLogbook(), { device });

    await loadMore(result);
    device.server.logEntries.put(buildLogEntry({ id: "live", createdAt: getTimeMinutesAgo(-1) }));
    await advanceTime();
    await loadMore(result);

    const storedIds = Array.from({ length: 350 }, (_, index) => `entry-${index}`);
    expect(listIds(result.current)).toEqual(["live", ...storedIds]);
    expect(result.current.hasMore).toBe(false);
  });

  it("leaves no gap after the window is reloaded with as many rows as before", async () => {
    const device = createDeviceWithLogbook(350);
    const { result } = await renderHookWithServices(() => useLogbook(), { device });
    await loadMore(result);
    device.setAppState("background");
    await advanceTime(2 * 60 * 60_000);
    const createdAt = getTimeMinutesAgo(-60);
    device.server.logEntries.put(
      ...Array.from({ length: 250 }, () => buildLogEntry({ createdAt })),
    );

    device.setAppState("active");
    await advanceTime();

    expect(listIds(result.current).indexOf("entry-0")).toBe(250);
  });

  it("leaves no gap after a flood has evicted rows from the window", async () => {
    const device = createDeviceWithLogbook(350);
    const { result } = await renderHookWithServices(() => useLogbook(), { device });
    await loadMore(result);
    const createdAt = getTimeMinutesAgo(-1);

    device.server.logEntries.put(
      ...Array.from({ length: 2_000 }, () => buildLogEntry({ createdAt })),
    );
    await advanceTime();

    expect(result.current.items).toHaveLength(1_000);
    expect(listIds(result.current)).not.toContain("entry-0");
  });

  it("adds older alarms below the rows that are already listed", async () => {
    const device = createTestDevice();
    device.server.alarms.put(
      buildAlarm({ raisedAt: getTimeMinutesAgo(9_000) }),
      ...Array.from({ length: 250 }, () => buildAlarm({ state: "cleared" })),
    );
    const { result } = await renderHookWithServices(() => useAlarms(), { device });
    const windowIds = listIds(result.current);

    await loadMore(result);

    expect(result.current.items).toHaveLength(251);
    expect(listIds(result.current).slice(0, 201)).toEqual(windowIds);
  });

  it("removes a row of the loaded history when it is deleted", async () => {
    const device = createDeviceWithLogbook(250);
    const { result } = await renderHookWithServices(() => useLogbook(), { device });
    await loadMore(result);

    const entry = device.server.logEntries.get("entry-249");
    device.server.logEntries.put({ ...entry, deletedAt: getTimeMinutesAgo(0) });
    await advanceTime();

    expect(result.current.items.at(-1).id).toBe("entry-248");
  });

  it("does not let a failed page pass for the end of the list", async () => {
    const device = createDeviceWithLogbook(250);
    const useView = () => ({ ...useLogbook(), connection: useConnectionStatus() });
    const { result } = await renderHookWithServices(useView, { device });
    device.server.refuse("GET /logbook", 503, "service_unavailable", { times: 1 });

    await loadMore(result);

    expect(result.current.connection).toBe("offline");
  });

  it("offers more again once the server has recovered", async () => {
    const device = createDeviceWithLogbook(250);
    const { result } = await renderHookWithServices(() => useLogbook(), { device });
    device.server.refuse("GET /logbook", 503, "service_unavailable", { times: 1 });
    await loadMore(result);

    await advanceTime(30_000);
    await loadMore(result);

    expect(result.current.items).toHaveLength(250);
  });
});

describe("filters", () => {
  it("finds the entries of a date range outside the window", async () => {
    const device = createDeviceWithLogbook(350);
    const range = { from: getTimeMinutesAgo(302), to: getTimeMinutesAgo(300) };

    const { result } = await renderHookWithServices(() => useLogbook(range), { device });

    expect(listIds(result.current)).toEqual(["entry-301", "entry-302"]);
  });

  it("loads closed events from the server", async () => {
    const device = createTestDevice();
    device.server.events.put(buildEvent({ id: "closed", status: "closed" }), buildEvent());

    const { result } = await renderHookWithServices(() => useEvents({ status: "closed" }), {
      device,
    });

    expect(listIds(result.current)).toEqual(["closed"]);
  });

  it("lists an event that was reported and closed during hours in the background", async () => {
    const { result, device } = await renderHookWithServices(() => useEvents({ status: "closed" }));
    device.setAppState("background");
    await advanceTime(2 * 60 * 60_000);
    device.server.events.put(buildEvent({ id: "closed", status: "closed" }));

    device.setAppState("active");
    await advanceTime();

    expect(listIds(result.current)).toEqual(["closed"]);
  });

  it("reports closed events as unavailable offline, not as none", async () => {
    const { result, device, rerender } = await renderHookWithServices(useEvents);
    act(() => device.network.setConnected(false));

    rerender({ status: "closed" });
    await advanceTime();

    expect(result.current.status).toBe("offline");
  });
});
