import { act } from "@testing-library/react-native";

import {
  buildAlarm,
  buildAlert,
  buildComment,
  buildEvent,
  buildLogEntry,
  buildTrafficFeature,
  buildUser,
} from "../../../test/factories";
import { listIds, renderHookWithServices } from "../../../test/render-with-services";
import { listOutboxItems, submitDraft } from "../../../test/submissions";
import {
  advanceTime,
  createTestDevice,
  signInAs,
  startServices,
  startSignedIn,
} from "../../../test/test-device";
import { defineComments } from "../../services/sync/collections";
import { useActiveAlarmCounts, useAlarms } from "../use-alarms";
import { useComments } from "../use-comments";
import { useEventPins, useEvents } from "../use-events";
import { useTrafficSegments } from "../use-traffic";

const ALARMS_KEY = "cache.alarms.user-fieldAgent";

const buildMany = (count, buildRow) => Array.from({ length: count }, (_, index) => buildRow(index));

/** Runs the app until it has synced and written its caches, then ends its process. */
async function runAppOnce(device, actOnServices = async () => undefined) {
  const services = await startServices(device, { user: buildUser() });
  await actOnServices(services);
  await advanceTime(5_000);
  services.stopAll();
  device.server.requests.length = 0;
}

const restartWith = (device, useHook) => renderHookWithServices(useHook, { device, user: null });

describe("a cold start", () => {
  it("shows the lists, the map and opened threads with no connection", async () => {
    const device = createTestDevice();
    device.server.events.put(buildEvent({ id: "event-1" }));
    device.server.comments.put(buildComment({ id: "comment-1" }));
    device.server.traffic.put(buildTrafficFeature({ level: "dense" }));
    await runAppOnce(device, ({ sync }) => sync.followThread(defineComments("event-1")));
    device.network.setConnected(false);

    const { result } = await restartWith(device, () => [
      listIds(useEvents()),
      listIds(useEventPins()),
      listIds(useComments("event-1")),
      useTrafficSegments().segments.map(({ level }) => level),
    ]);

    expect(result.current).toEqual([["event-1"], ["event-1"], ["comment-1"], ["dense"]]);
  });

  it("asks only for the changes since the stored cursor", async () => {
    const device = createTestDevice();
    device.server.alarms.put(buildAlarm());
    await runAppOnce(device);

    await startServices(device);

    expect(device.server.listRequests("GET /alarms")[0].params.updatedSince).toBe(
      "2027-01-12T20:30:00.000000Z",
    );
  });

  it("reloads the window when the stored cursor is over an hour old", async () => {
    const device = createTestDevice();
    await runAppOnce(device);
    await advanceTime(61 * 60_000);

    await startServices(device);

    expect(device.server.listRequests("GET /alarms")[0].params).toEqual({
      limit: 500,
      state: "active",
    });
  });

  it.each([
    ["offline", (device) => device.network.setConnected(false)],
    ["error", ({ server }) => server.refuse("GET /alarms", 503, "service_unavailable")],
    ["loading", ({ server }) => server.delay("GET /alarms", 5_000)],
  ])("without a cache, gives the status %p", async (expectedStatus, addFault) => {
    const device = createTestDevice();
    addFault(device);

    const { result } = await renderHookWithServices(() => useAlarms(), { device });

    expect(result.current.status).toBe(expectedStatus);
  });
});

describe("a corrupt cache", () => {
  it.each([
    ["cut short", '{"version": 1, "isLoaded": tr'],
    ["of another shape", '{"version": 1, "isLoaded": true, "cursor": null, "data": [1]}'],
    [
      "of another version",
      '{"version": 0, "isLoaded": true, "cursor": null, "data": {"rows": [], "hasOlder": false}}',
    ],
  ])("is discarded and loaded again when it is %s", async (_, storedText) => {
    const device = createTestDevice();
    device.server.alarms.put(buildAlarm({ id: "alarm-1" }));
    await runAppOnce(device);
    device.storage.values.set(ALARMS_KEY, storedText);

    const { result } = await restartWith(device, () => useAlarms());

    expect(listIds(result.current)).toEqual(["alarm-1"]);
  });

  it("leaves the outbox and the other caches alone", async () => {
    const device = createTestDevice();
    device.server.events.put(buildEvent({ id: "event-1" }));
    await runAppOnce(device, async (services) => {
      device.network.setConnected(false);
      await submitDraft(device, services, { text: "Queued report" });
    });
    device.storage.values.set(ALARMS_KEY, "not JSON");

    const { result, services } = await restartWith(device, () => useEvents());

    expect(listIds(result.current)).toEqual(["event-1"]);
    expect(listOutboxItems(services)).toMatchObject([{ payload: { text: "Queued report" } }]);
  });
});

describe("Android's storage limits", () => {
  function createFloodedDevice() {
    const device = createTestDevice();
    const severity = (index) => (index % 100 === 0 ? "critical" : "minor");
    device.server.alarms.put(...buildMany(10_000, (i) => buildAlarm({ severity: severity(i) })));
    device.server.traffic.put(...buildMany(10_000, () => buildTrafficFeature()));
    return device;
  }

  it("keep a queued report across a restart, with 10,000 segments and alarms synced", async () => {
    const device = createFloodedDevice();
    await runAppOnce(device, async (services) => {
      device.network.setConnected(false);
      await submitDraft(device, services, { text: "Queued report" });
    });

    const { result, services } = await restartWith(device, () => useTrafficSegments());

    expect(listOutboxItems(services)).toMatchObject([{ payload: { text: "Queued report" } }]);
    expect(result.current.segments).toHaveLength(10_000);
  });

  it("leave every critical alarm in the cache", async () => {
    const device = createFloodedDevice();
    await runAppOnce(device);
    device.network.setConnected(false);

    const { result } = await restartWith(device, () => useAlarms({ severity: "critical" }));

    expect(result.current.items).toHaveLength(100);
  });

  it("do not lower the active counts after an offline start", async () => {
    const device = createFloodedDevice();
    await runAppOnce(device);
    device.network.setConnected(false);

    const { result } = await restartWith(device, () => useActiveAlarmCounts());

    expect(result.current).toEqual({ critical: 100, major: 0, minor: 9_900 });
  });

  it("lose no alarm once the app is online again", async () => {
    const device = createFloodedDevice();
    await runAppOnce(device);

    const { result } = await restartWith(device, () => ({
      rowCount: useAlarms().items.length,
      minorCount: useActiveAlarmCounts().minor,
    }));

    expect(result.current).toEqual({ rowCount: 10_000, minorCount: 9_900 });
  });

  it("hold all caches under 3 MB, however long the text", async () => {
    const device = createFloodedDevice();
    const { server } = device;
    const text = "🚧".repeat(2_000);
    server.events.put(...buildMany(1_500, () => buildEvent({ description: text })));
    server.alerts.put(...buildMany(100, () => buildAlert({ message: text })));
    server.logEntries.put(...buildMany(200, () => buildLogEntry({ text })));
    server.comments.put(...buildMany(400, (i) => buildComment({ eventId: `e${i % 10}`, text })));

    await runAppOnce(device, ({ sync }) =>
      buildMany(10, (index) => sync.followThread(defineComments(`e${index}`))),
    );

    expect(device.storage.countBytes()).toBeGreaterThan(2_500_000);
    expect(device.storage.countBytes()).toBeLessThan(3_000_000);
  });

  it("do not stop the sync when every write fails", async () => {
    const { result, device } = await renderHookWithServices(() => useAlarms());
    device.storage.isFailingWrites = true;

    device.server.alarms.put(buildAlarm({ id: "alarm-1" }));
    await advanceTime(5_000);

    expect(listIds(result.current)).toEqual(["alarm-1"]);
  });
});

describe("a 403", () => {
  it("erases that collection from memory and storage, and no other", async () => {
    const device = createTestDevice();
    device.server.alarms.put(buildAlarm());
    device.server.events.put(buildEvent({ id: "event-1" }));
    await runAppOnce(device);
    device.server.refuse("GET /alarms", 403, "permission_denied");

    const { result } = await restartWith(device, () => [
      listIds(useAlarms()),
      listIds(useEvents()),
    ]);

    expect(result.current).toEqual([[], ["event-1"]]);
    expect(device.storage.values.has(ALARMS_KEY)).toBe(false);
  });
});

it("erases a collection when the profile loses the permission to read it", async () => {
  const device = createTestDevice();
  device.server.alarms.put(buildAlarm());
  await runAppOnce(device);
  const user = buildUser();
  const permissions = user.permissions.filter((name) => name !== "alarms:read");
  device.server.accounts.users.set(user.id, { ...user, permissions });

  await startServices(device);

  expect(device.storage.values.has(ALARMS_KEY)).toBe(false);
});

it("shows the next user none of the previous user's rows", async () => {
  const device = createTestDevice();
  device.server.alarms.put(buildAlarm());
  const { result, services } = await renderHookWithServices(() => useAlarms(), { device });
  await act(() => services.session.signOut());
  device.server.delay("GET /alarms", 5_000);

  await signInAs(device, services, buildUser("onCall"));

  expect(result.current.items).toEqual([]);
});

it("writes pending changes when the app goes to the background", async () => {
  const device = createTestDevice();
  await startServices(device, { user: buildUser() });
  device.server.alarms.put(buildAlarm({ id: "alarm-1" }));
  await advanceTime();

  device.setAppState("background");
  await advanceTime();

  expect(device.storage.values.get(ALARMS_KEY)).toContain("alarm-1");
});

it("shares the writes of records that are acknowledged together", async () => {
  const { device, services } = await startSignedIn();
  const setItem = jest.spyOn(device.storage, "setItem");

  const records = buildMany(10, () => buildEvent());
  await Promise.all(
    records.map((record) => services.sync.storeSentRecord({ type: "event", record })),
  );

  const writes = setItem.mock.calls.filter(([key]) => key.startsWith("cache.events."));
  expect(writes).toHaveLength(2);
  expect(writes[1][1]).toContain(records[9].id);
});
