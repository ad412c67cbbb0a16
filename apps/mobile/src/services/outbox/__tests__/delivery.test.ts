import * as KeepAwake from "expo-keep-awake";

import { buildEvent, NOW_MS } from "../../../../test/factories";
import {
  listAttachmentFiles,
  listOutboxItems,
  listSubmissionKeys,
  listUploadedKinds,
  submitDraft,
} from "../../../../test/submissions";
import { advanceTime, startSignedIn } from "../../../../test/test-device";

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

describe("sending", () => {
  it("uploads the media before it writes the record", async () => {
    const { device, services } = await startSignedIn();

    await submitDraft(device, services, { media: ["photo", "photo"] });

    const writes = device.server.requests.filter(({ method }) => method === "POST");
    expect(writes.map(({ path }) => path)).toEqual(["/media", "/media", "/events"]);
  });

  it("sends a report with its content and its media in the order attached", async () => {
    const { device, services } = await startSignedIn();

    const draft = await submitDraft(device, services, { media: ["video", "photo"] });

    expect(device.server.events.get(draft.id)).toMatchObject({
      category: "accident",
      description: "Two lanes blocked",
      lat: 41.885,
      lng: -87.645,
      media: [{ kind: "video" }, { kind: "photo" }],
    });
  });

  it.each([
    [{ type: "comment", eventId: "event-1" }, "POST /events/event-1/comments"],
    [{ type: "logEntry" }, "POST /logbook"],
    [{ type: "crisisEntry", crisisId: "crisis-1" }, "POST /crisis/crisis-1/entries"],
  ] as const)("sends %j to %s", async (target, route) => {
    const { device, services } = await startSignedIn();
    device.server.events.put(buildEvent({ id: "event-1" }));

    const draft = await submitDraft(device, services, { target, text: "Crew on site" });

    expect(device.server.listRequests(route)).toMatchObject([
      { body: { id: draft.id, text: "Crew on site" } },
    ]);
  });

  it("leaves no key or file behind once the server has acknowledged", async () => {
    const { device, services } = await startSignedIn();

    await submitDraft(device, services, { media: ["photo", "video"] });

    expect(listOutboxItems(services)).toEqual([]);
    expect(listSubmissionKeys(device)).toEqual([]);
    expect(listAttachmentFiles(device)).toEqual([]);
  });

  it("creates one record and one copy of each file when the response is lost", async () => {
    const { device, services } = await startSignedIn();
    device.server.dropResponse("POST /events", { times: 1 });

    await submitDraft(device, services, { media: ["photo"] });
    await advanceTime(10_000);

    expect(device.server.listRequests("POST /events")).toHaveLength(2);
    expect(device.server.events.list()).toHaveLength(1);
    expect(listUploadedKinds(device)).toEqual(["photo"]);
  });

  it("keeps the time of writing for an entry that arrives 45 minutes later", async () => {
    const { device, services } = await startSignedIn();
    device.network.setConnected(false);
    const target = { type: "crisisEntry", crisisId: "crisis-1" } as const;
    const draft = await submitDraft(device, services, { target });

    await advanceTime(45 * 60_000);
    device.network.setConnected(true);
    await advanceTime();

    expect(device.server.crisisEntries.get(draft.id)).toMatchObject({
      createdAt: "2027-01-12T20:30:00.000000Z",
      receivedAt: "2027-01-12T21:15:00.000000Z",
    });
  });

  it("stamps an item with the server's time when the phone's clock is 20 minutes slow", async () => {
    const { device, services } = await startSignedIn();
    device.server.clockOffsetMs = 20 * 60_000;
    await services.session.reloadUser();
    device.network.setConnected(false);

    await submitDraft(device, services);

    const offsetMs = Date.parse(listOutboxItems(services)[0]!.createdAt) - NOW_MS;
    expect(Math.round(offsetMs / 60_000)).toBe(20);
  });

  it("sends 50 queued reports within 10 s of reconnecting at 300 ms a request", async () => {
    const { device, services } = await startSignedIn();
    device.network.setConnected(false);
    for (let index = 0; index < 50; index += 1) {
      await submitDraft(device, services, { media: index % 2 === 0 ? ["photo"] : [] });
    }
    device.server.delay("POST /media", 300);
    device.server.delay("POST /events", 300);

    device.network.setConnected(true);
    await advanceTime(10_000);

    expect(device.server.events.list()).toHaveLength(50);
    expect(listOutboxItems(services)).toEqual([]);
  });
});

describe("uploads", () => {
  it("sends only the video again when it stalls after four photos have arrived", async () => {
    const { device, services } = await startSignedIn();
    device.server.delay("POST /media", 1, { times: 4 });
    device.server.delay("POST /media", 600_000, { times: 1 });

    await submitDraft(device, services, { media: ["video", "photo", "photo", "photo", "photo"] });
    await advanceTime(41_000);

    expect(listUploadedKinds(device).join()).toBe("photo,photo,photo,photo,video,video");
    expect(device.server.events.list()[0]?.media).toHaveLength(5);
  });

  it.each([
    ["text", []],
    ["photo", ["photo" as const]],
  ])("sends a later %s report while videos are uploading", async (_, media) => {
    const { device, services } = await startSignedIn();
    device.server.delay("POST /media", 25_000, { times: 1 });
    for (let index = 0; index < 6; index += 1) {
      await submitDraft(device, services, { media: ["video"] });
    }

    const laterDraft = await submitDraft(device, services, { media });

    expect(device.server.events.list().map(({ id }) => id)).toEqual([laterDraft.id]);
  });

  it("holds the record and marks the file when one of two photos fails", async () => {
    const { device, services } = await startSignedIn();
    device.server.delay("POST /media", 1, { times: 1 });
    device.server.drop("POST /media");

    await submitDraft(device, services, { media: ["photo", "photo"] });
    await advanceTime(1);

    expect(device.server.listRequests("POST /events")).toEqual([]);
    expect(listOutboxItems(services)).toMatchObject([
      { attachments: [{ uploadState: "uploaded" }, { uploadState: "failed" }] },
    ]);
  });

  it("uploads the files again after the server has purged them", async () => {
    const { device, services } = await startSignedIn();
    device.server.drop("POST /events", { times: 1 });
    const draft = await submitDraft(device, services, { media: ["photo"] });

    device.server.media.clear();
    await advanceTime(40_000);

    expect(listUploadedKinds(device)).toEqual(["photo", "photo"]);
    expect(device.server.events.get(draft.id)?.media).toHaveLength(1);
  });

  it("keeps the screen awake only while a file is uploading", async () => {
    const { device, services } = await startSignedIn();
    jest.mocked(KeepAwake.activateKeepAwakeAsync).mockClear();
    jest.mocked(KeepAwake.deactivateKeepAwake).mockClear();
    device.server.delay("POST /media", 5_000);

    await submitDraft(device, services, { media: ["video"] });
    expect(KeepAwake.activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
    expect(KeepAwake.deactivateKeepAwake).not.toHaveBeenCalled();

    await advanceTime(5_000);
    expect(KeepAwake.deactivateKeepAwake).toHaveBeenCalledTimes(1);
  });

  it("writes no record for an item that is deleted during its upload", async () => {
    const { device, services } = await startSignedIn();
    device.server.delay("POST /media", 5_000);
    const draft = await submitDraft(device, services, { media: ["video"] });

    await services.outbox.deleteItem(draft.id);
    await advanceTime(60_000);

    expect(device.server.events.list()).toEqual([]);
    expect(listSubmissionKeys(device)).toEqual([]);
    expect(listAttachmentFiles(device)).toEqual([]);
  });
});

describe("a comment on an unsent report", () => {
  async function submitReportAndComment() {
    const { device, services } = await startSignedIn();
    device.server.drop("POST /events", { times: 1 });
    const report = await submitDraft(device, services);
    await submitDraft(device, services, { target: { type: "comment", eventId: report.id } });
    return { device, services, report };
  }

  it("waits without using an attempt", async () => {
    const { device, services } = await submitReportAndComment();

    expect(device.server.listRequests("POST /events/:id/comments")).toEqual([]);
    expect(listOutboxItems(services)[1]).toMatchObject({ state: "queued", attempts: 0 });
  });

  it("is sent after the report", async () => {
    const { device, report } = await submitReportAndComment();

    await advanceTime(10_000);

    expect(device.server.comments.list()).toMatchObject([{ eventId: report.id }]);
  });

  it("fails with its text intact when the report is deleted", async () => {
    const { services, report } = await submitReportAndComment();

    await services.outbox.deleteItem(report.id);
    await advanceTime();

    expect(listOutboxItems(services)).toMatchObject([
      { state: "failed", payload: { text: "Two lanes blocked" } },
    ]);
  });
});
