import { randomUUID } from "node:crypto";

import type { paths } from "../../apps/mobile/src/api/generated/schema";
import { type Picture, renderPhoto, renderVideo } from "../scenes/scenes";
import { ApiClient } from "./api-client";
import type { Schemas } from "./schemas";

type JsonContent<Value> = Value extends { content: { "application/json": infer Body } }
  ? Body
  : never;
type PutBody<Path extends keyof paths> = paths[Path] extends { put: { requestBody: infer Request } }
  ? JsonContent<Request>
  : never;
type GetResult<Path extends keyof paths> = paths[Path] extends {
  get: { responses: { 200: infer Response } };
}
  ? JsonContent<Response>
  : never;

type WritableCollection =
  "events" | "comments" | "alerts" | "alarms" | "logbook" | "crisis-entries";
type ReadableCollection = "events" | "comments" | "logbook" | "crisis" | "crisis-entries";

export type CentreItem<Collection extends WritableCollection> =
  PutBody<`/centre/${Collection}`>["items"][number];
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
  async listItems<Collection extends ReadableCollection>(
    collection: Collection,
  ): Promise<GetResult<`/centre/${Collection}`>["items"]> {
    const page = await this.api.send<GetResult<`/centre/${Collection}`>>(
      "GET",
      `/centre/${collection}?limit=500`,
    );
    return page.items;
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
