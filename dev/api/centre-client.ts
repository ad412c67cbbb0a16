import { randomUUID } from "node:crypto";

import type { paths } from "../../apps/mobile/src/api/generated/schema";
import { type Picture, renderPhoto, renderVideo } from "../scenes/scenes";
import { ApiClient } from "./api-client";
import type { Schemas } from "./schemas";

type PutBody<Path extends keyof paths> = paths[Path] extends {
  put: { requestBody: { content: { "application/json": infer Body } } };
}
  ? Body
  : never;

type WritableCollection =
  "events" | "comments" | "alerts" | "alarms" | "logbook" | "crisis-entries";

interface ReadableRecords {
  events: Schemas["Event"];
  comments: Schemas["Comment"];
  logbook: Schemas["LogEntry"];
  crisis: Schemas["Crisis"];
  "crisis-entries": Schemas["CrisisEntry"];
}

export type CentreItem<Collection extends WritableCollection> =
  PutBody<`/centre/${Collection}`> extends { items: (infer Item)[] } ? Item : never;
export type CentreTraffic = PutBody<"/centre/traffic">;

/** A drawn photo, or a video when it has a duration. */
export interface Attachment extends Picture {
  durationSec?: number;
}

/** The centre's side of the API, as the supervision system uses it. */
export class CentreClient {
  private readonly api: ApiClient;

  constructor(serverUrl: string, centreApiKey: string) {
    this.api = new ApiClient(serverUrl, centreApiKey);
  }

  async putItems<Collection extends WritableCollection>(
    collection: Collection,
    items: CentreItem<Collection>[],
  ): Promise<void> {
    if (items.length > 0) await this.api.send("PUT", `/centre/${collection}`, { items });
  }

  async putTraffic(traffic: CentreTraffic): Promise<void> {
    await this.api.send("PUT", "/centre/traffic", traffic);
  }

  /** Returns the collection's 500 newest records. */
  async listItems<Collection extends keyof ReadableRecords>(
    collection: Collection,
  ): Promise<ReadableRecords[Collection][]> {
    const path = `/centre/${collection}?limit=500`;
    return (await this.api.send<{ items: ReadableRecords[Collection][] }>("GET", path)).items;
  }

  async sendHeartbeat(): Promise<void> {
    await this.api.send("POST", "/centre/heartbeat");
  }

  /** Draws and uploads the attachments, and returns their media ids. */
  async uploadAttachments(attachments: Attachment[] = []): Promise<string[]> {
    const mediaIds = [];
    for (const { durationSec, ...picture } of attachments) {
      const file = durationSec ? renderVideo(picture, durationSec) : renderPhoto(picture);
      const form = new FormData();
      form.set("id", randomUUID());
      form.set("kind", durationSec ? "video" : "photo");
      form.set("sizeBytes", String(file.length));
      form.set("file", new Blob([new Uint8Array(file)]), picture.scene);
      mediaIds.push((await this.api.send<Schemas["Media"]>("POST", "/centre/media", form)).id);
    }
    return mediaIds;
  }
}
