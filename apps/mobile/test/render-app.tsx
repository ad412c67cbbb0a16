import { render } from "@testing-library/react-native";

import { App } from "../src/app";
import { buildUser } from "./factories";
import type { RenderOptions } from "./render-with-services";
import { advanceTime, createTestDevice, storeSession } from "./test-device";

/**
 * Renders the whole app once it has synced. `user` signed in during an earlier run, which left no
 * cache, so faults that a test sets beforehand meet an empty device.
 */
export async function renderApp({
  device = createTestDevice(),
  user = buildUser(),
}: RenderOptions = {}) {
  if (user) await storeSession(device, user);
  const { unmount } = render(<App adapters={device.adapters} />);
  await advanceTime();
  return { device, unmount };
}
