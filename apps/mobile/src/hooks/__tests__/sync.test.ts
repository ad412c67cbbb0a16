import { act } from "@testing-library/react-native";

import {
  buildAlarm,
  buildAlert,
  buildComment,
  buildCrisis,
  buildEvent,
  getTimeMinutesAgo,
} from "../../../test/factories";
import { listIds, renderHookWithServices } from "../../../test/render-with-services";
import { advanceTime, createTestDevice } from "../../../test/test-device";
import { useActiveAlarmCounts, useAlarms } from "../use-alarms";
import { useAlert, useAlerts } from "../use-alerts";
import { useComments } from "../use-comments";
import { useOpenCrisis } from "../use-crisis";
import { useEvent, useEventPins, useEvents } from "../use-events";

const buildAlarms = (count) => Array.from({ length: count }, () => buildAlarm());

async function whileOffline(device, changeServer) {
  act(() => device.network.setConnected(false));
  await advanceTime();
  changeServer(device.server);
  act(() => device.network.setConnected(true));
  await advanceTime();
}

describe("paging", () => {
  it("loads every active row when they fill several pages", async () => {
    const device = createTestDevice();
    device.server.alarms.put(...buildAlarms(1_250));

    const { result } = await renderHookWithServices(() => useAlarms(), { device });

    expect(result.current.items).toHaveLength(1_250);
  });

  it("catches up on every change when a batch crosses a page boundary", async () => {
    const { result, device } = await renderHookWithServices(() => useAlarms());

    await whileOffline(device, ({ alarms }) => {
      alarms.put(...buildAlarms(300));
      alarms.put(...buildAlarms(500));
    });

    expect(result.current.items).toHaveLength(800);
  });

  it("loses no row that changes between two pages of a load", async () => {
    const device = createTestDevice();
    const [oldestAlarm, ...otherAlarms] = buildAlarms(501);
    device.server.alarms.put(oldestAlarm, ...otherAlarms);
    device.server.drop("GET /live");
    device.server.delay("GET /alarms", 1_000, { times: 1 });
    const { result } = await renderHookWithServices(() => useAlarms(), { device });

    device.server.alarms.put({ ...oldestAlarm, severity: "critical" });
    await advanceTime(1_000);

    expect(result.current.items).toHaveLength(501);
  });

  it("fetches a change that the socket missed, even after a later live one", async () => {
    const { result, device, services } = await renderHookWithServices(() => useAlarms());
    const [socket] = device.server.sockets;
    socket.isSilent = true;
    device.server.alarms.put(buildAlarm({ id: "a" }));
    socket.isSilent = false;
    device.server.alarms.put(buildAlarm({ id: "b" }));
    await advanceTime();

    await act(() => services.sync.syncAll());
    await advanceTime();

    expect(listIds(result.current)).toEqual(["b", "a"]);
  });

  it("keeps a live change over the older version in a slow response", async () => {
    const device = createTestDevice();
    device.server.alarms.put(buildAlarm({ id: "a" }));
    const { result } = await renderHookWithServices(() => useAlarms(), { device });
    device.server.delay("GET /alarms", 1_000, { times: 1 });
    device.server.delay("GET /alarms", 0);
    act(() => result.current.refresh());
    await advanceTime();

    device.server.alarms.put(buildAlarm({ id: "a", state: "cleared" }));
    await advanceTime(2_000);

    expect(result.current.items.map(({ state }) => state)).toEqual(["cleared"]);
  });
});

describe("removal while the phone is off", () => {
  async function renderDeletedComment() {
    const device = createTestDevice();
    device.server.comments.put(buildComment({ id: "comment-1" }));
    const comment = device.server.comments.get("comment-1");
    const view = await renderHookWithServices(() => useComments("event-1"), { device });
    await whileOffline(device, ({ comments }) =>
      comments.put({ ...comment, text: "", deletedAt: getTimeMinutesAgo(0) }),
    );
    return { ...view, comment };
  }

  it("removes a deleted comment", async () => {
    const { result } = await renderDeletedComment();

    expect(result.current.items).toEqual([]);
  });

  it("does not bring it back with a late response to its POST, even after a reload", async () => {
    const { result, services, comment } = await renderDeletedComment();
    act(() => result.current.refresh());
    await advanceTime();

    await services.sync.storeSentRecord({ type: "comment", record: comment });
    await advanceTime();

    expect(result.current.items).toEqual([]);
  });

  it("removes a closed event and its pin", async () => {
    const device = createTestDevice();
    device.server.events.put(buildEvent({ id: "closing" }), buildEvent({ id: "open" }));
    const useLists = () => [listIds(useEvents()), listIds(useEventPins())];
    const { result } = await renderHookWithServices(useLists, { device });

    await whileOffline(device, ({ events }) =>
      events.put(buildEvent({ id: "closing", status: "closed" })),
    );

    expect(result.current).toEqual([["open"], ["open"]]);
  });

  it("removes an ended alert from the list, and keeps its detail", async () => {
    const device = createTestDevice();
    device.server.alerts.put(buildAlert({ id: "a" }));
    const useViews = () => [listIds(useAlerts()), useAlert("a").item?.endedAt];
    const { result } = await renderHookWithServices(useViews, { device });

    await whileOffline(device, ({ alerts }) =>
      alerts.put(buildAlert({ id: "a", endedAt: "2027-01-12T20:30:00.000000Z" })),
    );

    expect(result.current).toEqual([[], "2027-01-12T20:30:00.000000Z"]);
  });
});

it("shows by polling what changed while the socket was silently dead", async () => {
  const device = createTestDevice();
  device.server.alarms.put(buildAlarm({ id: "a" }));
  const useViews = () => [useAlarms().items[0]?.state, useOpenCrisis()?.name];
  const { result } = await renderHookWithServices(useViews, { device });
  device.server.silenceSockets();
  device.server.drop("GET /live");

  device.server.alarms.put(buildAlarm({ id: "a", state: "cleared" }));
  device.server.crises.put(buildCrisis({ name: "Power cut" }));
  await advanceTime(35_000 + 30_000);

  expect(result.current).toEqual(["cleared", "Power cut"]);
});

it("gives no alarm counts while only live rows have arrived", async () => {
  const device = createTestDevice();
  device.server.alarms.put(...buildAlarms(3));
  device.server.delay("GET /alarms", 5_000);
  const { result } = await renderHookWithServices(() => useActiveAlarmCounts(), { device });

  device.server.alarms.put(buildAlarm());
  await advanceTime(1_000);

  expect(result.current).toBeNull();
});

it("fetches a crisis again whose request failed during a longer sync", async () => {
  const { result, device, services } = await renderHookWithServices(() => useOpenCrisis());
  device.server.delay("GET /alarms", 5_000, { times: 1 });
  void services.sync.syncAll();
  await advanceTime(1_000);
  device.server.drop("GET /crisis", { times: 1 });

  device.server.crises.put(buildCrisis({ name: "Power cut" }));
  await advanceTime(30_000);

  expect(result.current?.name).toBe("Power cut");
});

describe("useEvent", () => {
  it("fetches a closed event that is outside the window", async () => {
    const device = createTestDevice();
    device.server.events.put(buildEvent({ id: "old", status: "closed" }));

    const { result } = await renderHookWithServices(() => useEvent("old"), { device });

    expect(result.current).toMatchObject({ status: "ready", item: { id: "old" } });
  });

  it("reports an unknown id as not found", async () => {
    const { result } = await renderHookWithServices(() => useEvent("unknown"));

    expect(result.current.status).toBe("notFound");
  });

  it("makes no request for a pending report", async () => {
    const { device } = await renderHookWithServices(() => useEvent("new", { isEnabled: false }));

    expect(device.server.listRequests("GET /events/new")).toEqual([]);
  });
});
