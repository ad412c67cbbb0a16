import type { FileStore } from "../../adapters/types";
import type { Api } from "../../api/endpoints";
import type { OutboxAttachment, OutboxItem } from "../../schemas/outbox-item";
import type { SentRecord } from "../sync/sync-service";
import type { OutboxRepository } from "./outbox-repository";
import { FileMissingError } from "./retry-policy";

const MIME_TYPES = { photo: "image/jpeg", video: "video/mp4" };

export interface DeliveryDependencies {
  api: Api;
  files: FileStore;
  repository: OutboxRepository;
}

/** Returns the files that the server does not have yet, smallest first, as those arrive soonest. */
export function getRemainingUploads(item: OutboxItem): OutboxAttachment[] {
  return item.attachments
    .filter(({ uploadState }) => uploadState !== "uploaded")
    .sort((first, second) => first.sizeBytes - second.sizeBytes);
}

async function uploadAttachment(
  { api, files, repository }: DeliveryDependencies,
  item: OutboxItem,
  { id, kind, fileName }: OutboxAttachment,
  signal: AbortSignal,
): Promise<void> {
  function setUploadState(uploadState: OutboxAttachment["uploadState"]): void {
    if (signal.aborted) return;
    repository.updateItem(item.id, ({ attachments }) => ({
      attachments: attachments.map((other) =>
        other.id === id ? { ...other, uploadState } : other,
      ),
    }));
  }

  try {
    const sizeBytes = await files.getSizeBytes(fileName);
    if (sizeBytes === null) throw new FileMissingError(fileName);
    const file = await files.getUploadPart(fileName, MIME_TYPES[kind]);
    await api.uploadMedia(
      { id, kind, sizeBytes, file },
      {
        userId: item.userId,
        signal,
        onProgress: (fraction) => repository.setUploadFraction(id, fraction),
      },
    );
    setUploadState("uploaded");
  } catch (error) {
    setUploadState("failed");
    throw error;
  } finally {
    repository.setUploadFraction(id, null);
  }
}

async function createRecord(api: Api, item: OutboxItem, signal: AbortSignal): Promise<SentRecord> {
  const { id, userId, createdAt, payload } = item;
  const common = { id, createdAt, mediaIds: item.attachments.map((attachment) => attachment.id) };
  const options = { userId, signal };

  switch (payload.type) {
    case "event": {
      const { category, text, position } = payload;
      const body = { ...common, ...position, category, description: text };
      return { type: "event", record: await api.createEvent(body, options) };
    }
    case "comment": {
      const body = { ...common, text: payload.text };
      return { type: "comment", record: await api.createComment(payload.eventId, body, options) };
    }
    case "logEntry": {
      const body = { ...common, category: payload.category, text: payload.text };
      return { type: "logEntry", record: await api.createLogEntry(body, options) };
    }
    case "crisisEntry": {
      const body = { ...common, category: payload.category, text: payload.text };
      const record = await api.createCrisisEntry(payload.crisisId, body, options);
      return { type: "crisisEntry", record };
    }
  }
}

/** Makes one attempt: the remaining files first, then the record, which is held if a file fails. */
export async function deliverItem(
  dependencies: DeliveryDependencies,
  item: OutboxItem,
  signal: AbortSignal,
): Promise<SentRecord> {
  for (const attachment of getRemainingUploads(item)) {
    await uploadAttachment(dependencies, item, attachment, signal);
  }
  return createRecord(dependencies.api, item, signal);
}
