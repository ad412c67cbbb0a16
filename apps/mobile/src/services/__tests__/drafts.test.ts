import { buildUser } from "../../../test/factories";
import { buildDraft, listAttachmentFiles, listSubmissionKeys } from "../../../test/submissions";
import { restartServices, startSignedIn } from "../../../test/test-device";

const USER_ID = buildUser().id;

describe("drafts", () => {
  it("returns the stored draft after a restart", async () => {
    const { device, services } = await startSignedIn();
    const draft = buildDraft(device, { media: ["photo"] });
    await services.drafts.saveDraft(draft);

    const { drafts } = await restartServices(device, services);

    expect(await drafts.openDraft(USER_ID, { type: "event" })).toEqual(draft);
  });

  it("keeps one draft for each event's comments", async () => {
    const { device, services } = await startSignedIn();
    const target = { type: "comment", eventId: "event-1" } as const;
    await services.drafts.saveDraft(buildDraft(device, { target }));

    const opened = await services.drafts.openDraft(USER_ID, { ...target, eventId: "event-2" });

    expect(opened.values.text).toBe("");
  });

  it("hides a draft from another user", async () => {
    const { device, services } = await startSignedIn();
    await services.drafts.saveDraft(buildDraft(device));

    expect(await services.drafts.listDrafts("another-user")).toEqual([]);
  });

  it("removes a draft that the user has emptied", async () => {
    const { device, services } = await startSignedIn();
    const draft = buildDraft(device);
    await services.drafts.saveDraft(draft);

    const values = { ...draft.values, category: null, text: " " };
    await services.drafts.saveDraft({ ...draft, values });

    expect(listSubmissionKeys(device)).toEqual([]);
  });

  it("removes a discarded draft's files", async () => {
    const { device, services } = await startSignedIn();
    const draft = buildDraft(device, { media: ["photo", "video"] });
    await services.drafts.saveDraft(draft);

    await services.drafts.discardDraft(draft);

    expect(listAttachmentFiles(device)).toEqual([]);
  });

  it("ignores an autosave that follows a discard", async () => {
    const { device, services } = await startSignedIn();
    const draft = buildDraft(device);
    await services.drafts.discardDraft(draft);

    await services.drafts.saveDraft(draft);

    expect(listSubmissionKeys(device)).toEqual([]);
  });

  it("leaves a draft of a newer version in storage when a new one is written", async () => {
    const { device, services } = await startSignedIn();
    device.storage.values.set(`draft:newer:${USER_ID}`, '{"version":2}');

    const opened = await services.drafts.openDraft(USER_ID, { type: "event" });
    await services.drafts.saveDraft({ ...opened, values: { ...opened.values, text: "Debris" } });

    expect(device.storage.values.get(`draft:newer:${USER_ID}`)).toBe('{"version":2}');
  });
});
