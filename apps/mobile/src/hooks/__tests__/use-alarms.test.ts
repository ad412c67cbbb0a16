import { act } from "@testing-library/react-native";

import { buildAlarm, buildEvent, getTimeMinutesAgo } from "../../../test/factories";
import { listIds, renderHookWithServices } from "../../../test/render-with-services";
import { advanceTime, createTestDevice } from "../../../test/test-device";
import { useAlarms, useEquipmentSummary } from "../use-alarms";

/** One alarm on the old camera is outside the window, and one on the new camera is inside it. */
function createDeviceWithAlarmHistory() {
  const device = createTestDevice();
  const buildCleared = (overrides) => buildAlarm({ state: "cleared", ...overrides });
  device.server.alarms.put(
    buildCleared({ id: "old", equipmentName: "Old camera", raisedAt: getTimeMinutesAgo(900) }),
    ...Array.from({ length: 250 }, () => buildCleared()),
    buildAlarm({ id: "new", equipmentName: "New caméra" }),
  );
  return device;
}

describe("search", () => {
  async function renderSearch(device, ...typedTexts) {
    const view = await renderHookWithServices(useAlarms, { device });
    view.typeSearch = async () => {
      for (const search of typedTexts) {
        view.rerender({ search });
        await advanceTime(100);
      }
      await advanceTime(500);
    };
    return view;
  }

  it("covers the server's history when online", async () => {
    const { result, typeSearch } = await renderSearch(createDeviceWithAlarmHistory(), "camera");

    await typeSearch();

    expect(listIds(result.current)).toEqual(["new", "old"]);
  });

  it("covers the cache when offline", async () => {
    const device = createDeviceWithAlarmHistory();
    const { result, typeSearch } = await renderSearch(device, "camera");
    act(() => device.network.setConnected(false));

    await typeSearch();

    expect(listIds(result.current)).toEqual(["new"]);
  });

  it("is repeated on the server when the connection returns", async () => {
    const device = createDeviceWithAlarmHistory();
    const { result, typeSearch } = await renderSearch(device, "camera");
    act(() => device.network.setConnected(false));
    await typeSearch();

    act(() => device.network.setConnected(true));
    await advanceTime();

    expect(listIds(result.current)).toEqual(["new", "old"]);
  });

  it("is repeated after a timeout, although other requests succeed", async () => {
    const device = createDeviceWithAlarmHistory();
    const { result, typeSearch } = await renderSearch(device, "old");
    device.server.delay("GET /alarms", 60_000, { times: 1 });
    await typeSearch();
    await advanceTime(10_000);

    device.server.events.put(buildEvent());
    await advanceTime(30_000);

    expect(listIds(result.current)).toEqual(["old"]);
  });

  it("is sent only once the user pauses", async () => {
    const device = createDeviceWithAlarmHistory();
    const { typeSearch } = await renderSearch(device, "c", "ca", "cam ");

    await typeSearch();

    const searches = device.server.listRequests("GET /alarms").map(({ params }) => params.search);
    expect(searches.filter(Boolean)).toEqual(["cam"]);
  });

  it("is loading, not empty, until the server has answered", async () => {
    const device = createDeviceWithAlarmHistory();
    const { result, typeSearch } = await renderSearch(device, "old");
    device.server.delay("GET /alarms", 5_000);

    await typeSearch();

    expect(result.current.status).toBe("loading");
  });

  it("takes in a live row that matches, and no other", async () => {
    const device = createDeviceWithAlarmHistory();
    const { result, typeSearch } = await renderSearch(device, "old");
    await typeSearch();

    device.server.alarms.put(buildAlarm({ id: "live", equipmentName: "Old sign" }), buildAlarm());
    await advanceTime();

    expect(listIds(result.current)).toEqual(["live", "old"]);
  });
});

it("counts an equipment's alarms again when it raises another", async () => {
  const { result, device } = await renderHookWithServices(() => useEquipmentSummary("sign-4"));

  device.server.alarms.put(buildAlarm({ equipmentId: "sign-4" }));
  await advanceTime();

  expect(result.current).toEqual({ raisedLast24Hours: 1 });
});
