import { Image } from "expo-image";

import { buildAlarm, buildTrafficFeature, buildUser } from "../../../test/factories";
import { advanceTime, createTestDevice, signInAs, startServices } from "../../../test/test-device";

const AGENT = buildUser("fieldAgent");

async function startApp(user = null) {
  const device = createTestDevice();
  const services = await startServices(device, { user });
  return { device, services, getState: () => services.session.store.getState() };
}

function listCacheKeys(device) {
  return [...device.storage.values.keys()].filter((key) => key.startsWith("cache."));
}

describe("sign-in", () => {
  it("loads the user's profile", async () => {
    const { device, services, getState } = await startApp();

    await signInAs(device, services, AGENT);

    expect(getState()).toMatchObject({ status: "signedIn", user: { displayName: "Felix Adams" } });
  });

  it("keeps the tokens in the secure store only", async () => {
    const { device, services } = await startApp();

    await signInAs(device, services, AGENT);

    expect([...device.secureStore.values.values()].sort()).toEqual(["access-1", "refresh-1"]);
    expect([...device.storage.values.values()].join()).not.toMatch(/access-1|refresh-1/);
  });

  it("succeeds when the secure store cannot be written", async () => {
    const { device, services, getState } = await startApp();
    jest.spyOn(device.secureStore, "setItem").mockRejectedValue(new Error("Keystore error"));

    await signInAs(device, services, AGENT);

    expect(getState().status).toBe("signedIn");
  });

  it("loads no data for an account without a profile", async () => {
    const { device, services, getState } = await startApp();

    await signInAs(device, services, null);

    expect(getState().status).toBe("notAuthorised");
    expect(device.server.requests.map(({ route }) => route)).toEqual([
      "GET /config",
      "POST /auth/session",
      "GET /me",
    ]);
  });

  it.each([
    ["cancel", "cancelled"],
    ["error", "failed"],
  ])("reports the browser outcome %p as %p", async (outcome, signInIssue) => {
    const { device, services, getState } = await startApp();
    device.loginBrowser.outcome = outcome;

    await signInAs(device, services, AGENT);

    expect(getState()).toMatchObject({ status: "signedOut", signInIssue });
  });

  it.each(["POST /auth/session", "GET /me"])("reports a lost %s as unreachable", async (route) => {
    const { device, services, getState } = await startApp();
    device.server.drop(route);

    await signInAs(device, services, AGENT);

    expect(getState()).toMatchObject({ status: "signedOut", signInIssue: "unreachable" });
  });

  it("forces the login page only after a sign-out", async () => {
    const { device, services } = await startApp();
    await signInAs(device, services, AGENT);
    await services.session.signOut();

    await signInAs(device, services, buildUser("onCall"));

    expect(device.loginBrowser.requests.map(({ isLoginForced }) => isLoginForced)).toEqual([
      false,
      true,
    ]);
  });
});

describe("restart", () => {
  it("restores the session without a network", async () => {
    const { device, services } = await startApp();
    await signInAs(device, services, AGENT);
    services.stopAll();
    device.network.setConnected(false);

    const { session } = await startServices(device);

    expect(session.store.getState()).toMatchObject({ status: "signedIn", user: { id: AGENT.id } });
  });

  it("loads the profile again if the stored one is corrupt", async () => {
    const { device, services } = await startApp(AGENT);
    services.stopAll();
    device.storage.values.set("session.user", '{"id": 7');

    const { session } = await startServices(device);

    expect(session.store.getState().user.id).toBe(AGENT.id);
  });

  it("starts signed out if the secure store cannot be read", async () => {
    const { device, services } = await startApp(AGENT);
    services.stopAll();
    jest.spyOn(device.secureStore, "getItem").mockRejectedValue(new Error("Could not decrypt"));

    const { session } = await startServices(device);

    expect(session.store.getState().status).toBe("signedOut");
  });

  it.each(["getItem", "getAllKeys", "setItem", "removeItem"])(
    "restores the session when the storage's %s fails",
    async (method) => {
      const { device, services } = await startApp(AGENT);
      services.stopAll();
      jest.spyOn(device.storage, method).mockRejectedValue(new Error("Disk I/O error"));

      const { session } = await startServices(device);

      expect(session.store.getState().status).toBe("signedIn");
    },
  );

  it("stays signed out after a sign-out that could not erase the tokens", async () => {
    const { device, services } = await startApp(AGENT);
    jest.spyOn(device.secureStore, "removeItem").mockRejectedValue(new Error("Keystore error"));
    device.server.drop("DELETE /auth/session");
    await services.session.signOut();
    services.stopAll();

    const { session } = await startServices(device);

    expect(session.store.getState().status).toBe("signedOut");
  });

  it("does not use the previous user's tokens when the next user's could not be stored", async () => {
    const { device, services } = await startApp(AGENT);
    jest.spyOn(device.secureStore, "removeItem").mockRejectedValue(new Error("Keystore error"));
    jest.spyOn(device.secureStore, "setItem").mockRejectedValue(new Error("Keystore error"));
    device.server.drop("DELETE /auth/session");
    await services.session.signOut();
    await signInAs(device, services, buildUser("onCall"));
    services.stopAll();

    const { session } = await startServices(device);

    expect(session.store.getState().status).toBe("signedOut");
  });

  it("erases caches that an interrupted sign-out left behind", async () => {
    const { device, services } = await startApp(AGENT);
    services.stopAll();
    device.secureStore.values.clear();

    await startServices(device);

    expect(listCacheKeys(device)).toEqual([]);
  });
});

describe("sign-out", () => {
  it("erases the tokens, the cached records and the traffic file", async () => {
    const { device, services } = await startApp(AGENT);
    device.server.alarms.put(buildAlarm());
    device.server.traffic.put(buildTrafficFeature());
    await advanceTime(5_000);

    await services.session.signOut();
    await advanceTime(5_000);

    expect(device.secureStore.values.size).toBe(0);
    expect(listCacheKeys(device)).toEqual([]);
    expect(device.files.storedFiles.size).toBe(0);
  });

  it("erases the cached images", async () => {
    const { services } = await startApp(AGENT);
    const clearDiskCache = jest.spyOn(Image, "clearDiskCache").mockClear();

    await services.session.signOut();

    expect(clearDiskCache).toHaveBeenCalledTimes(1);
  });

  it("revokes the session on the server even if the access token has expired", async () => {
    const { device, services } = await startApp(AGENT);
    device.server.accounts.expireAccessTokens();

    await services.session.signOut();
    await advanceTime();

    expect(device.server.accounts.countSessions()).toBe(0);
    expect(device.secureStore.values.size).toBe(0);
  });

  it("works offline", async () => {
    const { device, services, getState } = await startApp(AGENT);
    device.network.setConnected(false);

    await services.session.signOut();

    expect(getState()).toMatchObject({ status: "signedOut", signInIssue: null });
  });

  it("stops all requests and closes the socket", async () => {
    const { device, services } = await startApp(AGENT);
    await services.session.signOut();
    await advanceTime();
    device.server.requests.length = 0;

    await advanceTime(120_000);

    expect(device.server.requests).toEqual([]);
    expect(device.server.sockets.map(({ isClosed }) => isClosed)).toEqual([true]);
  });

  it("drops a response that arrives afterwards", async () => {
    const device = createTestDevice();
    device.server.alarms.put(buildAlarm({ equipmentName: "Late camera" }));
    device.server.delay("GET /alarms", 2_000);
    const services = await startServices(device, { user: AGENT });
    await advanceTime(3_000);

    await services.session.signOut();
    await advanceTime(10_000);

    const queries = services.queryClient.getQueryCache().getAll();
    expect(JSON.stringify(queries.map(({ state }) => state.data))).not.toContain("Late camera");
    expect(listCacheKeys(device)).toEqual([]);
  });

  it("does not store tokens from a refresh that finishes afterwards", async () => {
    const { device, services } = await startApp(AGENT);
    device.server.delay("POST /auth/refresh", 2_000);
    device.server.expireAccessTokens();
    await advanceTime();

    await services.session.signOut();
    await advanceTime(5_000);

    expect(device.secureStore.values.size).toBe(0);
  });
});

describe("refusal by the server", () => {
  it("signs out as expired when the refresh token is refused", async () => {
    const { device, getState } = await startApp(AGENT);

    device.server.revokeSessions();
    await advanceTime();

    expect(getState()).toMatchObject({
      status: "signedOut",
      signInIssue: "expired",
      expiredUserId: AGENT.id,
    });
    expect(listCacheKeys(device)).toEqual([]);
  });

  it("erases the data of a user whose profile is withdrawn", async () => {
    const { device, services, getState } = await startApp(AGENT);
    device.server.accounts.users.delete(AGENT.id);

    await services.sync.syncAll();
    await advanceTime(5_000);

    expect(getState().status).toBe("notAuthorised");
    expect(listCacheKeys(device)).toEqual([]);
  });
});
