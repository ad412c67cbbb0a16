import { randomUUID } from "node:crypto";

import type { Draft, DraftValues } from "../src/schemas/draft";
import type { Attachment, SubmissionTarget } from "../src/schemas/submission";
import type { Services } from "../src/services/create-services";
import { getAttachmentFileName } from "../src/services/submission-storage";
import { buildUser } from "./factories";
import { advanceTime, type TestDevice } from "./test-device";

const FILE_SIZES_BYTES = { photo: 200_000, video: 45_000_000 };

const DEFAULT_CATEGORIES = {
  event: "accident",
  comment: null,
  logEntry: "fieldWork",
  crisisEntry: "situation",
};

export interface DraftOptions extends Partial<Pick<DraftValues, "text" | "category">> {
  target?: SubmissionTarget;
  userId?: string;
  media?: Attachment["kind"][];
}

/** Builds a valid draft, and puts its files in the device's file store. */
export function buildDraft(device: TestDevice, options: DraftOptions = {}): Draft {
  const { target = { type: "event" }, userId = buildUser().id, media = [], ...values } = options;
  const id = randomUUID();
  const attachments = media.map((kind, index): Attachment => {
    const fileName = getAttachmentFileName(id, String(index));
    const sizeBytes = FILE_SIZES_BYTES[kind];
    device.files.storedFiles.set(fileName, { sizeBytes });
    const durationSec = kind === "video" ? 24 : null;
    return { id: randomUUID(), kind, fileName, posterName: null, sizeBytes, durationSec };
  });
  return {
    version: 1,
    id,
    userId,
    target,
    isPickerOpen: false,
    values: {
      category: DEFAULT_CATEGORIES[target.type],
      text: "Two lanes blocked",
      position: { lat: 41.885, lng: -87.645, accuracyMetres: 8 },
      attachments,
      pickedMedia: [],
      ...values,
    },
  };
}

/** Queues a new draft, and lets the outbox do whatever it can without waiting. */
export async function submitDraft(
  device: TestDevice,
  services: Services,
  options?: DraftOptions,
): Promise<Draft> {
  const draft = buildDraft(device, options);
  await services.outbox.submitDraft(draft);
  await advanceTime();
  return draft;
}

export function listOutboxItems(services: Services) {
  return services.outbox.store.getState().items;
}

export function listSubmissionKeys(device: TestDevice): string[] {
  return [...device.storage.values.keys()].filter((key) => /^(draft|outbox):/.test(key));
}

export function listAttachmentFiles(device: TestDevice): string[] {
  return [...device.files.storedFiles.keys()].filter((name) => name.startsWith("attachment-"));
}

/** Returns the kind of every file that the app has tried to upload, oldest first. */
export function listUploadedKinds(device: TestDevice): string[] {
  return device.server.listRequests("POST /media").map(({ body }) => (body as Attachment).kind);
}
