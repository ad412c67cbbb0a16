import { buildUser } from "../../../../test/factories";
import type { FakeServer } from "../../../../test/fake-server/fake-server";
import { listOutboxItems, submitDraft } from "../../../../test/submissions";
import { advanceTime, signInAs, startSignedIn } from "../../../../test/test-device";

const ROUTE = "POST /events";
const HOUR_MS = 3_600_000;

describe("a failure that uses an attempt", () => {
  it.each<[string, (server: FakeServer) => void]>([
    ["a network error", (server) => server.drop(ROUTE)],
    ["a failed commit", (server) => server.refuse(ROUTE, 503, "service_unavailable")],
    ["408", (server) => server.refuse(ROUTE, 408, "service_unavailable")],
    ["429", (server) => server.refuse(ROUTE, 429, "service_unavailable")],
    ["missing media", (server) => server.refuse(ROUTE, 422, "media_missing")],
    ["a captive portal's 200", (server) => server.answerWithPortalPage(ROUTE)],
  ])("keeps the item queued after %s", async (_, addFault) => {
    const { device, services } = await startSignedIn();
    addFault(device.server);

    await submitDraft(device, services);

    expect(listOutboxItems(services)).toMatchObject([{ state: "queued", attempts: 1 }]);
  });

  it("keeps the item queued after a timeout", async () => {
    const { device, services } = await startSignedIn();
    device.server.delay(ROUTE, 60_000);

    await submitDraft(device, services);
    await advanceTime(10_000);

    expect(listOutboxItems(services)).toMatchObject([
      { state: "queued", attempts: 1, lastError: { code: "timeout" } },
    ]);
  });

  it("backs off for 10 s, 30 s, 2 min and 10 min", async () => {
    const { device, services } = await startSignedIn();
    device.server.drop(ROUTE);
    await submitDraft(device, services);

    const requestCounts = [];
    for (const delayMs of [10_000, 30_000, 120_000, 600_000]) {
      await advanceTime(delayMs - 1);
      requestCounts.push(device.server.listRequests(ROUTE).length);
      await advanceTime(1);
      requestCounts.push(device.server.listRequests(ROUTE).length);
    }

    expect(requestCounts).toEqual([1, 2, 2, 3, 3, 4, 4, 5]);
  });

  it("fails the item at the fifth attempt", async () => {
    const { device, services } = await startSignedIn();
    device.server.drop(ROUTE);

    await submitDraft(device, services);
    await advanceTime(HOUR_MS);

    expect(device.server.listRequests(ROUTE)).toHaveLength(5);
    expect(listOutboxItems(services)).toMatchObject([{ state: "failed", attempts: 5 }]);
  });

  it("ends the backoff when the phone reconnects", async () => {
    const { device, services } = await startSignedIn();
    device.server.drop(ROUTE, { times: 1 });
    await submitDraft(device, services);

    device.network.setConnected(false);
    device.network.setConnected(true);
    await advanceTime();

    expect(device.server.events.list()).toHaveLength(1);
  });

  it("ends the backoff when the app returns to the foreground", async () => {
    const { device, services } = await startSignedIn();
    device.server.drop(ROUTE, { times: 1 });
    await submitDraft(device, services);

    device.setAppState("background");
    device.setAppState("active");
    await advanceTime();

    expect(device.server.events.list()).toHaveLength(1);
  });
});

describe("a refusal", () => {
  it.each([
    [403, "permission_denied"],
    [409, "id_conflict"],
    [422, "validation_failed"],
  ] as const)("fails the item at once on %i %s", async (status, code) => {
    const { device, services } = await startSignedIn();
    device.server.refuse(ROUTE, status, code);

    await submitDraft(device, services);
    await advanceTime(HOUR_MS);

    expect(listOutboxItems(services)).toMatchObject([
      { state: "failed", attempts: 1, lastError: { code } },
    ]);
  });

  it("never moves an entry of a closed crisis to another crisis", async () => {
    const { device, services } = await startSignedIn();
    device.server.refuse("POST /crisis/closed-crisis/entries", 409, "crisis_closed");
    const target = { type: "crisisEntry", crisisId: "closed-crisis" } as const;
    const draft = await submitDraft(device, services, { target });

    services.outbox.retryItem(draft.id);
    await advanceTime();

    expect(device.server.crisisEntries.list()).toEqual([]);
    expect(listOutboxItems(services)).toMatchObject([{ state: "failed", payload: target }]);
  });
});

describe("a failure that uses no attempt", () => {
  it("keeps the item queued through 40 minutes without a network", async () => {
    const { device, services } = await startSignedIn();
    device.network.setConnected(false);

    await submitDraft(device, services);
    await advanceTime(40 * 60_000);

    expect(listOutboxItems(services)).toMatchObject([{ state: "queued", attempts: 0 }]);
  });

  it("requeues an upload when the phone loses its network", async () => {
    const { device, services } = await startSignedIn();
    device.server.delay("POST /media", 20_000);
    await submitDraft(device, services, { media: ["video"] });

    device.network.setConnected(false);
    await advanceTime(HOUR_MS);

    expect(listOutboxItems(services)).toMatchObject([
      { state: "queued", attempts: 0, attachments: [{ uploadState: "pending" }] },
    ]);
  });

  it("requeues an upload that breaks off while the app is suspended", async () => {
    const { device, services } = await startSignedIn();
    device.server.delay("POST /media", HOUR_MS);
    await submitDraft(device, services, { media: ["video"] });

    device.setAppState("background");
    await advanceTime(HOUR_MS);

    expect(listOutboxItems(services)).toMatchObject([{ state: "queued", attempts: 0 }]);
  });

  it("keeps the item queued while a token refresh cannot reach the server", async () => {
    const { device, services } = await startSignedIn();
    device.server.drop("POST /auth/refresh");
    device.server.expireAccessTokens();

    await submitDraft(device, services);
    await advanceTime(120_000);

    expect(listOutboxItems(services)).toMatchObject([{ state: "queued", attempts: 0 }]);
  });

  it("sends the item after the user signs in again from an expired session", async () => {
    const { device, services } = await startSignedIn();
    device.server.accounts.revokeSessions();
    await submitDraft(device, services);
    expect(listOutboxItems(services)).toMatchObject([{ state: "queued", attempts: 0 }]);

    await signInAs(device, services, buildUser());

    expect(device.server.events.list()).toHaveLength(1);
  });
});

describe("retrying by hand", () => {
  it("gives a failed item all its attempts again", async () => {
    const { device, services } = await startSignedIn();
    device.server.drop(ROUTE);
    const draft = await submitDraft(device, services);
    await advanceTime(HOUR_MS);

    services.outbox.retryItem(draft.id);
    await advanceTime();

    expect(listOutboxItems(services)).toMatchObject([{ state: "queued", attempts: 1 }]);
  });

  it("starts no second request for an item that is being sent", async () => {
    const { device, services } = await startSignedIn();
    device.server.delay(ROUTE, 5_000);
    const draft = await submitDraft(device, services);

    services.outbox.retryItem(draft.id);
    await advanceTime(5_000);

    expect(device.server.listRequests(ROUTE)).toHaveLength(1);
  });
});
