import { randomUUID } from "node:crypto";

import type { CentreItem } from "../../dev/api/centre-client";
import { formatMinutesAgo } from "../../dev/centre/schedule";
import { type Picture, renderPhoto, renderVideo } from "../../dev/scenes/scenes";

export interface MediaFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** A point on the demo city's Kennedy Expy. */
export const KENNEDY_POSITION = { lat: 41.88865, lng: -87.64759 };

export function buildEvent(overrides: Partial<CentreItem<"events">> = {}): CentreItem<"events"> {
  return {
    id: randomUUID(),
    kind: "incident",
    category: "breakdown",
    title: "Broken-down vehicle",
    status: "confirmed",
    ...KENNEDY_POSITION,
    ...overrides,
  };
}

export function buildAlarm(overrides: Partial<CentreItem<"alarms">> = {}): CentreItem<"alarms"> {
  return {
    id: randomUUID(),
    equipmentId: "K-114",
    equipmentName: "Loop detector K-114",
    equipmentKind: "field",
    code: "NO_SIGNAL",
    severity: "major",
    state: "active",
    raisedAt: formatMinutesAgo(30, Date.now()),
    ...overrides,
  };
}

export function buildAlert(overrides: Partial<CentreItem<"alerts">> = {}): CentreItem<"alerts"> {
  return {
    id: randomUUID(),
    severity: "warning",
    message: "Queue over 2 km on Kennedy Expy outbound",
    source: "Travel times",
    startedAt: formatMinutesAgo(0, Date.now()),
    acknowledged: false,
    ...overrides,
  };
}

export function buildPhotoFile(picture: Picture, widthPx?: number): MediaFile {
  return {
    name: `${picture.scene}.png`,
    mimeType: "image/png",
    buffer: renderPhoto(picture, widthPx),
  };
}

export function buildVideoFile(durationSec: number): MediaFile {
  return {
    name: "scene.mp4",
    mimeType: "video/mp4",
    buffer: renderVideo({ scene: "collision" }, durationSec),
  };
}
