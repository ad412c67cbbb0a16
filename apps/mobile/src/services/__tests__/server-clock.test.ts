import { buildUser, NOW_MS } from "../../../test/factories";
import { advanceTime, createTestDevice, startServices } from "../../../test/test-device";

const MINUTE_MS = 60_000;

it("follows the server when the phone's clock is changed", async () => {
  const device = createTestDevice();
  const { api, serverClock } = await startServices(device, { user: buildUser() });
  jest.setSystemTime(NOW_MS + 20 * MINUTE_MS);
  device.server.clockOffsetMs = -20 * MINUTE_MS;

  await api.getFeedStatus();

  expect(serverClock.getNowMs()).toBe(NOW_MS);
});

it("is not set back by a response that waited while the app was suspended", async () => {
  const device = createTestDevice();
  const { api, serverClock } = await startServices(device, { user: buildUser() });
  device.server.delay("GET /feed-status", 1_000);
  void api.getFeedStatus();
  await advanceTime();

  jest.setSystemTime(NOW_MS + 40 * MINUTE_MS);
  await advanceTime(1_000);

  expect(serverClock.getNowMs()).toBe(NOW_MS + 40 * MINUTE_MS + 1_000);
});
