import { act } from "@testing-library/react-native";

import { buildUser } from "../../../test/factories";
import { renderHookWithServices } from "../../../test/render-with-services";
import { buildDraft, submitDraft, type DraftOptions } from "../../../test/submissions";
import { advanceTime, createTestDevice } from "../../../test/test-device";
import { useEvents } from "../use-events";
import { useUnsentCount } from "../use-outbox";
import {
  mergePending,
  usePendingComments,
  usePendingCrisisEntries,
  usePendingEvents,
} from "../use-pending";

async function renderWithQueuedDrafts<T>(useHook: () => T, drafts: DraftOptions[]) {
  const device = createTestDevice();
  const view = await renderHookWithServices(useHook, { device });
  act(() => device.network.setConnected(false));
  for (const options of drafts) {
    await act(() => view.services.outbox.submitDraft(buildDraft(device, options)));
  }
  return view;
}

describe("pending records", () => {
  it("shapes an unsent report like the server's event", async () => {
    const { result } = await renderWithQueuedDrafts(usePendingEvents, [
      { category: "laneClosure", media: ["photo"] },
    ]);

    expect(result.current).toMatchObject([
      {
        pending: "queued",
        kind: "measure",
        title: "Lane closure",
        status: "reported",
        reporterName: "Felix Adams",
        media: [{ kind: "photo", localFileName: expect.stringMatching(/^attachment-/) }],
      },
    ]);
  });

  it("lists only one event's comments, newest first", async () => {
    const { result } = await renderWithQueuedDrafts(
      () => usePendingComments("event-1"),
      [
        { target: { type: "comment", eventId: "event-1" }, text: "First" },
        { target: { type: "comment", eventId: "event-2" }, text: "Elsewhere" },
        { target: { type: "comment", eventId: "event-1" }, text: "Second" },
      ],
    );

    expect(result.current.map(({ text }) => text)).toEqual(["Second", "First"]);
  });

  it("does not show an earlier crisis's entry in a later crisis", async () => {
    const { result } = await renderWithQueuedDrafts(
      () => usePendingCrisisEntries("later"),
      [{ target: { type: "crisisEntry", crisisId: "earlier" } }],
    );

    expect(result.current).toEqual([]);
  });

  it("neither lists nor counts another user's report", async () => {
    const { result } = await renderWithQueuedDrafts(
      () => ({ events: usePendingEvents(), unsentCount: useUnsentCount() }),
      [{ userId: buildUser("onCall").id }],
    );

    expect(result.current).toEqual({ events: [], unsentCount: 0 });
  });

  it("keeps the same list while its reports go from queued to sending", async () => {
    const { device, result } = await renderWithQueuedDrafts(usePendingEvents, [
      { media: ["photo"] },
      {},
    ]);
    const queuedList = result.current;
    device.server.delay("POST /events", 5_000);

    act(() => device.network.setConnected(true));
    await advanceTime();

    expect(device.server.listRequests("POST /events")).toHaveLength(2);
    expect(result.current).toBe(queuedList);
  });

  it("shows a report exactly once in every render while it is sent", async () => {
    const rowCounts: number[] = [];
    function useRows() {
      const rows = mergePending(useEvents().items, usePendingEvents());
      rowCounts.push(rows.length);
      return rows;
    }
    const { device, result } = await renderWithQueuedDrafts(useRows, [{}]);
    rowCounts.length = 0;

    act(() => device.network.setConnected(true));
    await advanceTime(1_000);

    expect(new Set(rowCounts)).toEqual(new Set([1]));
    expect(result.current[0]).not.toHaveProperty("pending");
  });
});

it("keeps a sent report in its list when no live message brings it", async () => {
  const device = createTestDevice();
  device.server.drop("GET /live");
  const { result, services } = await renderHookWithServices(() => useEvents(), { device });

  const draft = await submitDraft(device, services);

  expect(result.current.items).toMatchObject([{ id: draft.id }]);
});
