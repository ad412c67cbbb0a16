import { buildUser } from "../../../../test/factories";
import {
  buildDraft,
  listAttachmentFiles,
  listOutboxItems,
  listSubmissionKeys,
  listUploadedKinds,
  submitDraft,
} from "../../../../test/submissions";
import {
  advanceTime,
  restartServices,
  signInAs,
  startSignedIn,
} from "../../../../test/test-device";

const USER_ID = buildUser().id;

describe("queueing", () => {
  it("creates one item when a draft is submitted three times at once", async () => {
    const { device, services } = await startSignedIn();
    device.network.setConnected(false);
    const draft = buildDraft(device);

    await Promise.all([1, 2, 3].map(() => services.outbox.submitDraft(draft)));

    expect(listOutboxItems(services)).toHaveLength(1);
  });

  it("rejects and keeps the draft when the item cannot be stored", async () => {
    const { device, services } = await startSignedIn();
    const draft = buildDraft(device, { media: ["photo"] });
    await services.drafts.saveDraft(draft);
    device.storage.isFailingWrites = true;

    await expect(services.outbox.submitDraft(draft)).rejects.toThrow("No room");

    expect(listOutboxItems(services)).toEqual([]);
    expect(await services.drafts.listDrafts(USER_ID)).toEqual([draft]);
  });

  it("ignores an autosave that follows the submission", async () => {
    const { device, services } = await startSignedIn();
    const draft = await submitDraft(device, services);

    await services.drafts.saveDraft(draft);

    expect(listSubmissionKeys(device)).toEqual([]);
  });
});

describe("after a restart", () => {
  it("returns an item that was being sent to the queue with no attempt used", async () => {
    const { device, services } = await startSignedIn();
    device.server.delay("POST /media", 20_000);
    await submitDraft(device, services, { media: ["video"] });

    services.stopAll();
    device.network.setConnected(false);
    const restarted = await restartServices(device, services);

    expect(listOutboxItems(restarted)).toMatchObject([{ state: "queued", attempts: 0 }]);
  });

  it("does not upload again the files that had arrived", async () => {
    const { device, services } = await startSignedIn();
    device.server.drop("POST /events", { times: 1 });
    await submitDraft(device, services, { media: ["photo", "video"] });

    await restartServices(device, services);

    expect(listUploadedKinds(device)).toEqual(["photo", "video"]);
    expect(device.server.events.list()).toHaveLength(1);
  });

  it("keeps a failed item failed, with its reason", async () => {
    const { device, services } = await startSignedIn();
    device.server.refuse("POST /events", 403, "permission_denied", { times: 1 });
    await submitDraft(device, services);

    const restarted = await restartServices(device, services);

    expect(listOutboxItems(restarted)).toMatchObject([
      { state: "failed", lastError: { code: "permission_denied" } },
    ]);
  });

  it("sends the stored items once a storage failure has passed", async () => {
    const { device, services } = await startSignedIn();
    device.server.drop("POST /events", { times: 1 });
    const draft = await submitDraft(device, services);
    const getAllKeys = jest.spyOn(device.storage, "getAllKeys");
    getAllKeys.mockRejectedValue(new Error("Disk I/O error"));
    await restartServices(device, services);

    getAllKeys.mockRestore();
    await advanceTime(10_000);

    expect(device.server.events.list()).toMatchObject([{ id: draft.id }]);
  });

  it("removes a draft whose id is already in the outbox", async () => {
    const { device, services } = await startSignedIn();
    device.network.setConnected(false);
    const draft = await submitDraft(device, services, { media: ["photo"] });
    device.storage.values.set(`draft:${draft.id}:${USER_ID}`, JSON.stringify(draft));

    await restartServices(device, services);

    expect(listSubmissionKeys(device)).toEqual([`outbox:${draft.id}:${USER_ID}`]);
    expect(listAttachmentFiles(device)).toHaveLength(1);
  });

  it("uploads queued files after the cache is emptied and the documents move", async () => {
    const { device, services } = await startSignedIn();
    device.network.setConnected(false);
    const draft = await submitDraft(device, services, { media: ["photo"] });
    const getUploadPart = jest.spyOn(device.files, "getUploadPart");

    device.files.temporaryFiles.clear();
    device.files.documentDirectory = "file:///moved";
    await restartServices(device, services);
    device.network.setConnected(true);
    await advanceTime();

    await expect(getUploadPart.mock.results[0]?.value).resolves.toMatchObject({
      uri: `file:///moved/attachment-${draft.id}_0`,
    });
    expect(device.server.events.get(draft.id)?.media).toHaveLength(1);
  });

  it("removes files that belong to no draft or item, and no others", async () => {
    const { device, services } = await startSignedIn();
    const keptDraft = buildDraft(device, { media: ["photo"], userId: "another-user" });
    await services.drafts.saveDraft(keptDraft);
    buildDraft(device, { media: ["video"] });
    await device.files.writeText("unrelated.json", "{}");

    await restartServices(device, services);

    expect(listAttachmentFiles(device)).toEqual([`attachment-${keptDraft.id}_0`]);
    expect(device.files.storedFiles.has("unrelated.json")).toBe(true);
  });

  it.each([
    ["is corrupt", (stored: string) => stored.slice(0, 40)],
    ["has a newer version", (stored: string) => stored.replace('"version":1', '"version":2')],
  ])("keeps and counts an item that %s, with its files", async (_, alterValue) => {
    const { device, services } = await startSignedIn();
    device.network.setConnected(false);
    const draft = await submitDraft(device, services, { media: ["photo"] });
    const key = `outbox:${draft.id}:${USER_ID}`;
    const alteredValue = alterValue(device.storage.values.get(key)!);
    device.storage.values.set(key, alteredValue);

    const restarted = await restartServices(device, services);

    expect(device.storage.values.get(key)).toBe(alteredValue);
    expect(listAttachmentFiles(device)).toHaveLength(1);
    expect(restarted.outbox.store.getState().unreadableItemOwnerIds).toEqual([USER_ID]);
  });
});

describe("on a shared phone", () => {
  async function queueThenSwitchUser() {
    const { device, services } = await startSignedIn();
    device.server.drop("POST /logbook", { times: 1 });
    await submitDraft(device, services, { target: { type: "logEntry" }, media: ["photo"] });
    await services.session.signOut();
    await signInAs(device, services, buildUser("onCall"));
    await advanceTime(60_000);
    return { device, services };
  }

  it("does not send one user's entry while another is signed in", async () => {
    const { device } = await queueThenSwitchUser();

    expect(device.server.logEntries.list()).toEqual([]);
  });

  it("sends the entry when its author returns", async () => {
    const { device, services } = await queueThenSwitchUser();

    await services.session.signOut();
    await signInAs(device, services, buildUser());

    expect(device.server.logEntries.list()).toMatchObject([
      { authorId: USER_ID, media: [{ kind: "photo" }] },
    ]);
  });
});
