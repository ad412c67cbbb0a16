import { openAuthSessionAsync } from "expo-web-browser";

import { createLoginBrowser } from "../login-browser";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-crypto", () => {
  const crypto = require("node:crypto");
  return {
    CryptoDigestAlgorithm: { SHA256: "sha256" },
    CryptoEncoding: { BASE64: "base64" },
    digestStringAsync: async (algorithm, text) =>
      crypto.createHash(algorithm).update(text).digest("base64"),
    getRandomValues: (array) => crypto.randomFillSync(array),
    randomUUID: () => "nonce-1",
  };
});

const REDIRECT_URI = "org.gantry.app:/sign-in";

function requestAuthorization({ isLoginForced = false } = {}) {
  return createLoginBrowser(REDIRECT_URI).requestAuthorization({
    authorizationEndpoint: "https://login.example/auth",
    clientId: "gantry",
    scopes: ["openid"],
    isLoginForced,
  });
}

function redirectWith(query) {
  openAuthSessionAsync.mockImplementation(async (url) => ({
    type: "success",
    url: `${REDIRECT_URI}?state=${new URL(url).searchParams.get("state")}&${query}`,
  }));
}

function getOpenedParameter(name) {
  return new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams.get(name);
}

it("returns the code with its verifier, redirect URI and nonce", async () => {
  redirectWith("code=abc");

  expect(await requestAuthorization()).toEqual({
    code: "abc",
    codeVerifier: expect.stringMatching(/^\w{128}$/),
    redirectUri: REDIRECT_URI,
    nonce: "nonce-1",
  });
});

it.each([
  [true, "login"],
  [false, null],
])("with isLoginForced %s sends prompt=%s", async (isLoginForced, expected) => {
  redirectWith("code=abc");

  await requestAuthorization({ isLoginForced });

  expect(getOpenedParameter("prompt")).toBe(expected);
});

it("returns null when the user closes the browser", async () => {
  openAuthSessionAsync.mockResolvedValue({ type: "cancel" });

  expect(await requestAuthorization()).toBeNull();
});

it("rejects when the login service reports an error", async () => {
  redirectWith("error=access_denied");

  await expect(requestAuthorization()).rejects.toMatchObject({ code: "access_denied" });
});
