import { buildUser } from "../../../test/factories";
import { submitDraft } from "../../../test/submissions";
import { advanceTime, createTestDevice, signInAs, startServices } from "../../../test/test-device";

const AGENT = buildUser("fieldAgent");
const LOG_ENTRY = { id: "entry-1", category: "operations", text: "Cones placed" };

async function startWithExpiredToken() {
  const device = createTestDevice();
  const services = await startServices(device, { user: AGENT });
  device.server.accounts.expireAccessTokens();
  return { device, server: device.server, services };
}

it("refreshes once when the lists and the outbox get 401 together, and replays them all", async () => {
  const { device, server, services } = await startWithExpiredToken();
  server.delay("POST /auth/refresh", 1_000);

  void services.sync.syncAll();
  const draft = await submitDraft(device, services);
  await advanceTime(1_000);

  expect(server.listRequests("POST /auth/refresh")).toHaveLength(1);
  expect(services.sync.store.getState().phase).toBe("current");
  expect(server.events.list().map(({ id }) => id)).toEqual([draft.id]);
  expect(services.outbox.store.getState().items).toEqual([]);
});

it("does not refresh again for a 401 that arrives after the refresh", async () => {
  const { server, services } = await startWithExpiredToken();
  server.delay("GET /alerts", 2_000, { times: 1 });

  void services.sync.syncAll();
  await advanceTime(2_000);

  expect(server.listRequests("POST /auth/refresh")).toHaveLength(1);
});

it("refreshes with the same token after a refresh response is lost", async () => {
  const { server, services } = await startWithExpiredToken();
  server.dropResponse("POST /auth/refresh", { times: 1 });
  await services.api.getFeedStatus().catch(() => undefined);

  await services.api.getFeedStatus();

  expect(server.listRequests("POST /auth/refresh").map(({ body }) => body)).toEqual([
    { refreshToken: "refresh-1" },
    { refreshToken: "refresh-1" },
  ]);
});

it.each([
  ["a network error", (server) => server.drop("POST /auth/refresh")],
  ["a timeout", (server) => server.delay("POST /auth/refresh", 20_000)],
  ["a 503", (server) => server.refuse("POST /auth/refresh", 503, "service_unavailable")],
  ["a captive portal", (server) => server.answerWithPortalPage("POST /auth/refresh")],
])("stays signed in when the refresh meets %s", async (_, addFault) => {
  const { server, services } = await startWithExpiredToken();
  addFault(server);

  void services.sync.syncAll();
  await advanceTime(60_000);

  expect(services.session.store.getState().status).toBe("signedIn");
});

it("uses the rotated tokens after a restart", async () => {
  const { device, server, services } = await startWithExpiredToken();
  await services.api.getFeedStatus();
  services.stopAll();

  await startServices(device);

  expect(server.requests.at(-1).accessToken).toBe("access-2");
});

it("does not loop when the new token is refused too", async () => {
  const { server, services } = await startWithExpiredToken();
  server.refuse("GET /feed-status", 401, "token_invalid");

  await expect(services.api.getFeedStatus()).rejects.toMatchObject({ status: 401 });

  expect(server.listRequests("POST /auth/refresh")).toHaveLength(1);
});

it("never replays one user's call with the next user's token", async () => {
  const { device, server, services } = await startWithExpiredToken();
  server.delay("POST /logbook", 2_000);
  const outcome = services.api.createLogEntry(LOG_ENTRY).catch((error) => error.code);
  await services.session.signOut();
  await signInAs(device, services, buildUser("onCall"));

  await advanceTime(5_000);

  expect(await outcome).toBe("session_ended");
  expect(server.logEntries.list()).toEqual([]);
});

it("refuses a call for a user who is not the one signed in", async () => {
  const { server, services } = await startWithExpiredToken();

  const call = services.api.createLogEntry(LOG_ENTRY, { userId: "user-onCall" });

  await expect(call).rejects.toMatchObject({ code: "session_ended" });
  expect(server.listRequests("POST /logbook")).toEqual([]);
});

it("keeps the outbox through an expiry, and sends it after the next sign-in", async () => {
  const { device, server, services } = await startWithExpiredToken();
  server.accounts.revokeSessions();
  const draft = await submitDraft(device, services);
  await advanceTime();

  await signInAs(device, services, AGENT);

  expect(server.events.list().map(({ id }) => id)).toEqual([draft.id]);
});
