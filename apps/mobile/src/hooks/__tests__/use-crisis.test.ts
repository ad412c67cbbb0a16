import { act } from "@testing-library/react-native";
import { Image } from "expo-image";

import {
  buildCrisis,
  buildCrisisEntry,
  buildEvent,
  buildTrafficFeature,
  buildUser,
} from "../../../test/factories";
import { renderHookWithServices } from "../../../test/render-with-services";
import { listAttachmentFiles, listOutboxItems, submitDraft } from "../../../test/submissions";
import { advanceTime, createTestDevice } from "../../../test/test-device";
import {
  useCloseCrisisMutation,
  useCrisisEntries,
  useOpenCrisis,
  useOpenCrisisMutation,
} from "../use-crisis";
import { useEventPins } from "../use-events";
import { usePermission } from "../use-session";
import { useTrafficSegments } from "../use-traffic";

const OPEN_CRISIS = buildCrisis({ id: "crisis-1" });
const CLOSED_CRISIS = buildCrisis({ id: "crisis-1", status: "closed" });

function createCityDevice() {
  const device = createTestDevice();
  device.server.traffic.put(buildTrafficFeature());
  device.server.events.put(buildEvent({ locationLabel: "Restricted road" }));
  device.server.crisisEntries.put(buildCrisisEntry({ text: "Restricted decision" }));
  return device;
}

const listStoredText = (device) => [...device.storage.values.values()].join();

describe("an external user", () => {
  function useAccess() {
    return {
      canReadMap: usePermission("map:read"),
      crisisId: useOpenCrisis()?.id,
      pinCount: useEventPins().items.length,
      segmentCount: useTrafficSegments().segments.length,
    };
  }

  async function renderDuringCrisis() {
    const device = createCityDevice();
    const view = await renderHookWithServices(useAccess, { device, user: buildUser("external") });
    device.server.crises.put(OPEN_CRISIS);
    await advanceTime(5_000);
    return view;
  }

  it("requests no records while no crisis is open", async () => {
    const device = createCityDevice();

    await renderHookWithServices(useAccess, { device, user: buildUser("external") });

    const paths = new Set(device.server.requests.map(({ path }) => path));
    expect([...paths].sort()).toEqual(["/config", "/crisis", "/me"]);
  });

  it("gets the map when a crisis opens", async () => {
    const { result } = await renderDuringCrisis();

    expect(result.current).toEqual({
      canReadMap: true,
      crisisId: "crisis-1",
      pinCount: 1,
      segmentCount: 1,
    });
  });

  it("loses the map and the crisis when it closes", async () => {
    const { result, device } = await renderDuringCrisis();

    device.server.crises.put(CLOSED_CRISIS);
    await advanceTime();

    expect(result.current).toEqual({ canReadMap: false, pinCount: 0, segmentCount: 0 });
  });

  it.each([
    ["the profile is reloaded", () => undefined],
    ["the profile cannot be reloaded", (server) => server.drop("GET /me")],
  ])("keeps no record or image after closing, when %s", async (_, addFault) => {
    const { device } = await renderDuringCrisis();
    const storedDuringCrisis = listStoredText(device);
    const clearDiskCache = jest.spyOn(Image, "clearDiskCache").mockClear();
    addFault(device.server);

    device.server.crises.put(CLOSED_CRISIS);
    await advanceTime(5_000);

    expect(storedDuringCrisis).toContain("Restricted decision");
    expect(listStoredText(device)).not.toMatch(/Restricted|River flooding/);
    expect(device.files.storedFiles.size).toBe(0);
    expect(clearDiskCache).toHaveBeenCalled();
  });

  it("loses the crisis's entries when only the profile shows that it has closed", async () => {
    const { device, services } = await renderDuringCrisis();
    device.server.drop("GET /crisis");

    device.server.crises.put(CLOSED_CRISIS);
    await advanceTime(5_000);

    const entries = services.queryClient.getQueryData(["crisis-entries", "crisis-1", "window"]);
    expect(entries.data.rows).toEqual([]);
    expect(listStoredText(device)).not.toContain("Restricted");
  });

  it("keeps an unsent entry and its photo after closing", async () => {
    const { device, services } = await renderDuringCrisis();
    device.server.drop("POST /media");
    const target = { type: "crisisEntry", crisisId: "crisis-1" };
    const userId = buildUser("external").id;
    await submitDraft(device, services, { target, userId, text: "Pumps sent", media: ["photo"] });

    device.server.crises.put(CLOSED_CRISIS);
    await advanceTime(5_000);

    expect(listOutboxItems(services)).toMatchObject([{ payload: { text: "Pumps sent" } }]);
    expect(listStoredText(device)).toContain("Pumps sent");
    expect(listAttachmentFiles(device)).toHaveLength(1);
  });

  it("drops a response that arrives after closing", async () => {
    const { result, device } = await renderDuringCrisis();
    device.server.delay("GET /map/events", 2_000);
    device.server.events.put(buildEvent());
    await advanceTime();

    device.server.crises.put(CLOSED_CRISIS);
    await advanceTime(5_000);

    expect(result.current.pinCount).toBe(0);
  });

  it("does not store their own entry when its retry is acknowledged after closing", async () => {
    const { device, services } = await renderDuringCrisis();
    device.server.crises.put(CLOSED_CRISIS);
    await advanceTime();

    const [record] = device.server.crisisEntries.list();
    await services.sync.storeSentRecord({ type: "crisisEntry", record });

    expect(listStoredText(device)).not.toContain("Restricted decision");
  });

  it("does not store an entry that a slow socket delivers after closing", async () => {
    const { device } = await renderDuringCrisis();
    device.server.crises.put(CLOSED_CRISIS);
    await advanceTime();

    const items = device.server.crisisEntries.list();
    device.server.pushMessage({ type: "crisisEntry.updated", items });
    await advanceTime(5_000);

    expect(listStoredText(device)).not.toContain("Restricted decision");
  });

  it("keeps nothing of one crisis when the next has opened meanwhile", async () => {
    const { result, device } = await renderDuringCrisis();
    act(() => device.network.setConnected(false));
    await advanceTime();
    device.server.crises.put(CLOSED_CRISIS, buildCrisis({ id: "crisis-2" }));

    act(() => device.network.setConnected(true));
    await advanceTime(5_000);

    expect(listStoredText(device)).not.toContain("Restricted decision");
    expect(result.current).toMatchObject({ crisisId: "crisis-2", segmentCount: 1 });
  });
});

describe("staff", () => {
  it("can read the open crisis's logbook offline without having opened it", async () => {
    const device = createCityDevice();
    device.server.crises.put(OPEN_CRISIS);
    (await renderHookWithServices(() => null, { device })).services.stopAll();
    device.network.setConnected(false);

    const useEntries = () => useCrisisEntries("crisis-1");
    const { result } = await renderHookWithServices(useEntries, { device, user: null });

    expect(result.current.items).toMatchObject([{ text: "Restricted decision" }]);
  });

  it("keep a crisis's logbook after it closes", async () => {
    const device = createCityDevice();
    device.server.crises.put(OPEN_CRISIS);
    const { result } = await renderHookWithServices(() => useCrisisEntries("crisis-1"), { device });

    device.server.crises.put(CLOSED_CRISIS);
    await advanceTime();

    expect(result.current.items).toHaveLength(1);
  });
});

describe("a supervisor without a socket", () => {
  function renderControls(device = createTestDevice()) {
    device.server.drop("GET /live");
    const useControls = () => ({
      crisis: useOpenCrisis(),
      opening: useOpenCrisisMutation(),
      closing: useCloseCrisisMutation(),
    });
    return renderHookWithServices(useControls, { device, user: buildUser("supervisor") });
  }

  it("sees the crisis as soon as they have opened it", async () => {
    const { result } = await renderControls();

    act(() => result.current.opening.mutate({ id: "crisis-1", name: "Power cut" }));
    await advanceTime();

    expect(result.current.crisis.name).toBe("Power cut");
  });

  it("sees no crisis as soon as they have closed it", async () => {
    const device = createTestDevice();
    device.server.crises.put(OPEN_CRISIS);
    const { result } = await renderControls(device);

    act(() => result.current.closing.mutate("crisis-1"));
    await advanceTime();

    expect(result.current.crisis).toBeNull();
  });

  it("sees the crisis that another supervisor opened first", async () => {
    const { result, device } = await renderControls();
    device.server.crises.put(OPEN_CRISIS);
    device.server.refuse("POST /crisis", 409, "crisis_already_open");

    act(() => result.current.opening.mutate({ id: "crisis-2", name: "Power cut" }));
    await advanceTime();

    expect(result.current.crisis.id).toBe("crisis-1");
  });

  it("does not have an opening queued while offline", async () => {
    const { result, device } = await renderControls();
    act(() => device.network.setConnected(false));

    act(() => result.current.opening.mutate({ id: "crisis-1", name: "Power cut" }));
    await advanceTime();
    act(() => device.network.setConnected(true));
    await advanceTime(60_000);

    expect(result.current.opening.error.code).toBe("network_error");
    expect(device.server.crises.list()).toEqual([]);
  });
});
