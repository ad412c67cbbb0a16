import { act, fireEvent, screen } from "@testing-library/react-native";

import type { PickedMedia } from "../src/adapters/types";
import { pressControl } from "./navigation";
import { renderApp } from "./render-app";
import type { RenderOptions } from "./render-with-services";
import { advanceTime, type TestDevice } from "./test-device";

export function buildPickedPhotos(count: number): PickedMedia[] {
  return Array.from({ length: count }, (_, index) => ({
    kind: "photo",
    uri: `file:///cache/photo-${index}.heic`,
    durationSec: null,
  }));
}

export function buildPickedVideo(durationSec: number | null): PickedMedia {
  return { kind: "video", uri: "file:///cache/video.mov", durationSec };
}

/** Renders the app, and opens New event from the map. */
export async function openReportForm(options?: RenderOptions) {
  const app = await renderApp(options);
  await pressControl("Report here");
  return app;
}

export async function pickFromLibrary(device: TestDevice, media: PickedMedia[]): Promise<void> {
  device.mediaPicker.nextMedia = [...media];
  await pressControl("Library");
  // Each item is prepared in an effect of its own.
  for (let index = 0; index < media.length; index += 1) await advanceTime();
}

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** From the Map tab, goes offline and reports an accident, which stays in the outbox. */
export async function sendReportOffline(device: TestDevice): Promise<void> {
  await act(async () => device.network.setConnected(false));
  await pressControl("Report here");
  await pressControl("Accident", "radio");
  await pressControl("Send report");
}
