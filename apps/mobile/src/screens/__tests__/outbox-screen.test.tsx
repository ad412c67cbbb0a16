import { act, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import { buildUser } from "../../../test/factories";
import { pressControl } from "../../../test/navigation";
import { renderApp } from "../../../test/render-app";
import {
  buildDraft,
  type DraftOptions,
  listAttachmentFiles,
  listSubmissionKeys,
  submitDraft,
} from "../../../test/submissions";
import {
  advanceTime,
  createTestDevice,
  startServices,
  type TestDevice,
} from "../../../test/test-device";
import type { Draft } from "../../schemas/draft";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

const CRISIS_ENTRY: DraftOptions = {
  target: { type: "crisisEntry", crisisId: "crisis-1" },
  text: "Pump 2 has stopped",
};

/** Leaves an item in the outbox, as an earlier run without a network would. */
async function queueItem(device: TestDevice, options: DraftOptions): Promise<Draft> {
  device.network.setConnected(false);
  const services = await startServices(device, { user: buildUser() });
  const draft = await submitDraft(device, services, options);
  services.stopAll();
  device.network.setConnected(true);
  return draft;
}

async function createDeviceWithItems(...items: DraftOptions[]): Promise<TestDevice> {
  const device = createTestDevice();
  for (const options of items) await queueItem(device, options);
  return device;
}

async function openOutbox(device: TestDevice, user = buildUser()): Promise<void> {
  await renderApp({ device, user });
  await pressControl(/^Outbox/);
}

describe("an item", () => {
  it("gives way to an empty state when nothing is unsent", async () => {
    await openOutbox(createTestDevice());

    expect(screen.getByText("Nothing waiting to be sent")).toBeOnTheScreen();
  });

  it("is queued while offline", async () => {
    const device = await createDeviceWithItems({});
    device.network.setConnected(false);

    await openOutbox(device);

    expect(screen.getByText("Queued")).toBeOnTheScreen();
    expect(screen.getByText("Will be sent when you are back online.")).toBeOnTheScreen();
  });

  it("goes once the phone is back online", async () => {
    const device = await createDeviceWithItems({});
    device.network.setConnected(false);
    await openOutbox(device);

    act(() => device.network.setConnected(true));
    await advanceTime();

    expect(screen.getByText("Nothing waiting to be sent")).toBeOnTheScreen();
  });

  it("shows progress while sending, and asks to keep the app open", async () => {
    const device = await createDeviceWithItems({ media: ["photo", "photo"] });
    device.server.delay("POST /media", 5_000);
    await openOutbox(device);

    await advanceTime(5_000);

    expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 50 });
    expect(
      screen.getByText("1 of 2 files sent. Keep Gantry open until this is sent."),
    ).toBeOnTheScreen();
  });

  it("counts down to the next attempt", async () => {
    const device = await createDeviceWithItems({});
    device.server.drop("POST /events");
    await openOutbox(device);

    await advanceTime(3_000);

    expect(screen.getByText("The control room could not be reached.")).toBeOnTheScreen();
    expect(screen.getByText("Next attempt in 7 s (2 of 5).")).toBeOnTheScreen();
  });

  it("gives the time of an attempt that is minutes away", async () => {
    const device = await createDeviceWithItems({});
    device.server.drop("POST /events");
    await openOutbox(device);

    await advanceTime(41_000);

    expect(screen.getByText("Next attempt at 14:32 (4 of 5).")).toBeOnTheScreen();
  });

  it("says that a comment waits for its report", async () => {
    const device = createTestDevice();
    const report = await queueItem(device, {});
    await queueItem(device, { target: { type: "comment", eventId: report.id } });
    device.server.drop("POST /events");

    await openOutbox(device);

    expect(screen.getByText("Will be sent after its report.")).toBeOnTheScreen();
  });

  it("gives a refusal in the user's words", async () => {
    const device = await createDeviceWithItems(CRISIS_ENTRY);
    device.server.refuse("POST /crisis/:id/entries", 409, "crisis_closed");

    await openOutbox(device);

    expect(screen.getByText("Failed")).toBeOnTheScreen();
    expect(screen.getByText("The crisis was closed before this entry arrived.")).toBeOnTheScreen();
  });

  it("is announced on any screen when it fails", async () => {
    const device = await createDeviceWithItems({});
    device.server.drop("POST /events", { times: 1 });
    device.server.refuse("POST /events", 403, "permission_denied");
    await renderApp({ device });

    await advanceTime(10_000);

    expect(screen.getByText("Your report was not sent. It is in the outbox.")).toBeOnTheScreen();
  });

  it("that has failed is mentioned again when a later item arrives", async () => {
    const device = await createDeviceWithItems(CRISIS_ENTRY, {});
    device.server.refuse("POST /crisis/:id/entries", 409, "crisis_closed");
    device.server.delay("POST /events", 1_000);
    await renderApp({ device });

    await advanceTime(1_000);

    expect(screen.getByText(/The outbox still has 1 failed item\.$/)).toBeOnTheScreen();
  });

  it("is not announced a second time when it fails on this screen", async () => {
    const device = await createDeviceWithItems({});
    device.server.drop("POST /events", { times: 1 });
    device.server.refuse("POST /events", 403, "permission_denied");
    await openOutbox(device);

    await advanceTime(10_000);

    expect(screen.getByText("Failed")).toBeOnTheScreen();
    expect(screen.queryByText(/It is in the outbox/)).toBeNull();
  });

  it("names the file that failed", async () => {
    const device = await createDeviceWithItems({ media: ["photo", "photo"] });
    device.server.delay("POST /media", 1, { times: 1 });
    device.server.refuse("POST /media", 415, "media_unsupported");
    await openOutbox(device);

    await advanceTime(1);

    expect(screen.getByRole("img", { name: "Photo 2 of 2, failed" })).toBeOnTheScreen();
    expect(screen.getByText(/^Photo 2 is damaged/)).toBeOnTheScreen();
  });

  it("is hidden from another user", async () => {
    await openOutbox(await createDeviceWithItems({}), buildUser("onCall"));

    expect(screen.getByText("Nothing waiting to be sent")).toBeOnTheScreen();
  });

  it("is reported when it cannot be read", async () => {
    const device = createTestDevice();
    device.storage.values.set(`outbox:item-1:${buildUser().id}`, '{"version":2}');

    await openOutbox(device);

    expect(screen.getByText(/cannot read 1 unsent item/)).toBeOnTheScreen();
  });
});

describe("actions", () => {
  async function openWithFailedItems(...items: DraftOptions[]): Promise<TestDevice> {
    const device = await createDeviceWithItems(...items);
    device.server.refuse("POST /events", 403, "permission_denied", { times: items.length });
    await openOutbox(device);
    return device;
  }

  it("retries one item", async () => {
    const device = await openWithFailedItems({});

    await pressControl("Retry");

    expect(device.server.events.list()).toHaveLength(1);
  });

  it("retries all items", async () => {
    const device = await openWithFailedItems({}, {}, {});

    await pressControl("Retry all");

    expect(device.server.events.list()).toHaveLength(3);
    expect(screen.getByText("3 items reached the control room.")).toBeOnTheScreen();
  });

  it("explains why a retry does nothing while offline", async () => {
    const device = await openWithFailedItems({});
    act(() => device.network.setConnected(false));

    await pressControl("Retry");

    expect(screen.getByText(/^No connection\. Sending starts/)).toBeOnTheScreen();
  });

  it("copies the text", async () => {
    await openWithFailedItems({ text: "Ladder in lane 2" });

    await pressControl("Copy text");

    expect(setStringAsync).toHaveBeenCalledWith("Ladder in lane 2");
  });

  it("deletes an item and its files after a confirmation", async () => {
    const device = await openWithFailedItems({ media: ["photo"] });

    await pressControl("Delete");

    expect(device.dialogs.confirmations).toMatchObject([{ title: "Delete this report?" }]);
    expect([...listSubmissionKeys(device), ...listAttachmentFiles(device)]).toEqual([]);
  });

  it("keeps the item when the deletion is not confirmed", async () => {
    const device = await openWithFailedItems({});
    device.dialogs.nextAnswer = false;

    await pressControl("Delete");

    expect(screen.getByText("Failed")).toBeOnTheScreen();
  });

  it("sends a report without a file that is gone", async () => {
    const device = await createDeviceWithItems({ media: ["photo", "video"] });
    device.files.storedFiles.delete(listAttachmentFiles(device)[1]!);
    await openOutbox(device);
    expect(screen.getByText("Video 2 is no longer on this phone.")).toBeOnTheScreen();

    await pressControl("Send without this video");

    expect(device.server.events.list()).toMatchObject([{ media: [{ kind: "photo" }] }]);
  });

  it("does not offer to send an entry that would be empty without its file", async () => {
    const device = await createDeviceWithItems({ ...CRISIS_ENTRY, text: "", media: ["photo"] });
    device.files.storedFiles.clear();

    await openOutbox(device);

    expect(screen.getByText("Photo 1 is no longer on this phone.")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Send without/ })).toBeNull();
  });
});

describe("a draft", () => {
  async function openWithDraft(options: DraftOptions): Promise<void> {
    const device = createTestDevice();
    const services = await startServices(device);
    await services.drafts.saveDraft(buildDraft(device, options));
    services.stopAll();
    await openOutbox(device);
  }

  it("opens in the form, and leaves the list once it is sent", async () => {
    await openWithDraft({});

    await pressControl("Edit");
    await pressControl("Send report");

    expect(screen.getByText("Nothing waiting to be sent")).toBeOnTheScreen();
  });

  it("can be deleted", async () => {
    await openWithDraft({});

    await pressControl("Delete");

    expect(screen.getByText("Nothing waiting to be sent")).toBeOnTheScreen();
  });

  it("of a closed crisis can be copied but not edited", async () => {
    await openWithDraft(CRISIS_ENTRY);

    expect(screen.getByRole("button", { name: "Copy text" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Edit" })).toBeNull();
  });
});
