import { act } from "@testing-library/react-native";

import { pressControl } from "./navigation";
import type { TestDevice } from "./test-device";

/** From the Map tab, goes offline and reports an accident, which stays in the outbox. */
export async function sendReportOffline(device: TestDevice): Promise<void> {
  await act(async () => device.network.setConnected(false));
  await pressControl("Report here");
  await pressControl("Accident", "radio");
  await pressControl("Send report");
}
