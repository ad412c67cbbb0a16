import { buildUser } from "../../../test/factories";
import { advanceTime, createTestDevice, startServices } from "../../../test/test-device";

async function startConnected() {
  const device = createTestDevice();
  const services = await startServices(device, { user: buildUser() });
  device.server.requests.length = 0;
  const getLiveState = () => services.sync.store.getState().liveState;
  return { device, server: device.server, getLiveState };
}

afterEach(() => jest.spyOn(Math, "random").mockRestore());

it("does not poll while the socket is up", async () => {
  const { server } = await startConnected();

  await advanceTime(10 * 60_000);

  expect(server.requests).toEqual([]);
});

it("polls every 30 s while the socket is down", async () => {
  const { server } = await startConnected();
  server.drop("GET /live");
  server.closeSockets();

  await advanceTime(90_000);

  expect(server.listRequests("GET /alerts")).toHaveLength(3);
});

it.each([
  [34_999, "connected"],
  [35_000, "disconnected"],
])("after %i ms of silence, is %s", async (silenceMs, expectedState) => {
  const { server, getLiveState } = await startConnected();
  server.silenceSockets();

  await advanceTime(silenceMs);

  expect(getLiveState()).toBe(expectedState);
});

it.each([
  [1, [1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]],
  [0, [500, 1_000, 2_000, 4_000, 8_000, 15_000, 15_000]],
])("with a jitter of %i, reconnects after delays of %p ms", async (jitter, expectedDelaysMs) => {
  const { server } = await startConnected();
  jest.spyOn(Math, "random").mockReturnValue(jitter);
  const attemptTimesMs = [Date.now()];
  const openSocket = server.openSocket.bind(server);
  jest.spyOn(server, "openSocket").mockImplementation(() => {
    attemptTimesMs.push(Date.now());
    return openSocket();
  });
  server.drop("GET /live");

  server.closeSockets();
  await advanceTime(100_000);

  const delaysMs = attemptTimesMs.slice(1, 8).map((time, index) => time - attemptTimesMs[index]);
  expect(delaysMs).toEqual(expectedDelaysMs);
});

it("refreshes the token and reconnects when the server closes it as expired", async () => {
  const { server, getLiveState } = await startConnected();

  server.expireAccessTokens();
  await advanceTime(1_000);

  expect(getLiveState()).toBe("connected");
  expect(server.listRequests("POST /auth/refresh")).toHaveLength(1);
});

it("makes no request and holds no socket in the background", async () => {
  const { device, server } = await startConnected();

  device.setAppState("background");
  await advanceTime(120_000);

  expect(server.requests).toEqual([]);
  expect(server.sockets.map(({ isClosed }) => isClosed)).toEqual([true]);
});

it("reconnects at once on return to the foreground", async () => {
  const { device, getLiveState } = await startConnected();
  device.setAppState("background");

  device.setAppState("active");
  await advanceTime();

  expect(getLiveState()).toBe("connected");
});

it("reconnects at once when the phone's link comes back", async () => {
  const { device, getLiveState } = await startConnected();
  device.network.setConnected(false);
  await advanceTime(120_000);

  device.network.setConnected(true);
  await advanceTime();

  expect(getLiveState()).toBe("connected");
});

it("syncs once for a reconnection", async () => {
  const { device, server } = await startConnected();
  device.setAppState("background");
  server.socketOpenDelayMs = 300;

  device.setAppState("active");
  await advanceTime(5_000);

  expect(server.listRequests("GET /alerts")).toHaveLength(1);
});

it("syncs within a second when the socket does not answer", async () => {
  const { device, server } = await startConnected();
  device.setAppState("background");
  server.socketOpenDelayMs = 20_000;

  device.setAppState("active");
  await advanceTime(1_000);

  expect(server.listRequests("GET /alerts")).toHaveLength(1);
});

it("ignores a message type that a later server adds", async () => {
  const { server, getLiveState } = await startConnected();

  server.pushMessage({ type: "weather.updated", items: [{ id: "1" }] });
  await advanceTime(1_000);

  expect(getLiveState()).toBe("connected");
});
