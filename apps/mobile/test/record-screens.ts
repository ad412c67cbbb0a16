import { act, fireEvent, screen } from "@testing-library/react-native";

import type { Me } from "../src/api/types";
import { buildUser, formatServerTime, NOW_MS } from "./factories";
import { openTab, pressControl } from "./navigation";
import { renderApp } from "./render-app";
import { advanceTime, type TestDevice } from "./test-device";

export async function renderTab(name: string, device: TestDevice, user?: Me): Promise<void> {
  await renderApp({ device, user });
  await openTab(name);
}

/** Opens Event detail for the event that `buildEvent` titles "Accident". */
export async function renderEventDetail(device: TestDevice): Promise<void> {
  await renderTab("Events", device);
  await pressControl(/^Accident, /);
}

export async function setConnected(device: TestDevice, isConnected: boolean): Promise<void> {
  await act(async () => device.network.setConnected(isConnected));
  await advanceTime();
}

/** Applies a change on the server and waits until its live message is on screen. */
export async function pushChange(change: () => void): Promise<void> {
  await act(async () => change());
  await advanceTime(1_000);
}

/** The fields of a comment or entry that `author` sent `minutesAgo` minutes before `NOW_MS`. */
export function buildAuthorship(minutesAgo: number, author = buildUser()) {
  const sentAtMs = NOW_MS - minutesAgo * 60_000;
  return {
    authorId: author.id,
    authorName: author.displayName,
    createdAt: formatServerTime(sentAtMs),
    deletableUntil: formatServerTime(sentAtMs + 10 * 60_000),
  };
}

export async function submitReport(categoryLabel: string): Promise<void> {
  await pressControl("Report");
  await pressControl(categoryLabel, "radio");
  await pressControl("Send report");
}

export async function submitComment(text: string): Promise<void> {
  await pressControl("Add comment");
  fireEvent.changeText(screen.getByLabelText("Comment"), text);
  await pressControl("Send comment");
}

export async function submitEntry(categoryLabel: string, text: string): Promise<void> {
  await pressControl("New entry");
  await pressControl(categoryLabel, "radio");
  fireEvent.changeText(screen.getByLabelText("Entry"), text);
  await pressControl("Send entry");
}

/** The texts that match `pattern`, from the top of the screen down. */
export function listTexts(pattern: RegExp): string[] {
  return screen.getAllByText(pattern).map((element) => element.props.children as string);
}
