import { createHash, randomBytes, randomUUID } from "node:crypto";

import { ApiClient } from "../api/api-client";
import type { Schemas } from "../api/schemas";
import { PHONE_REDIRECT_URI } from "../settings";
import type { AccountId } from "./accounts";

/** Requests a page of the login service as a browser would, and returns the address that it redirects to. */
async function followRedirect(
  url: URL,
  cookies: Map<string, string>,
  form?: URLSearchParams,
): Promise<URL> {
  const response = await fetch(url, {
    method: form ? "POST" : "GET",
    body: form,
    headers: { Cookie: [...cookies.values()].join("; ") },
    redirect: "manual",
  });
  for (const header of response.headers.getSetCookie()) {
    const [cookie] = header.split(";");
    cookies.set(cookie.split("=")[0], cookie);
  }
  const location = response.headers.get("Location");
  if (!location)
    throw new Error(`${url.pathname} answered ${response.status} where a redirect was expected`);
  return new URL(location, url);
}

/** Runs the app's sign-in, the authorization code flow with PKCE, without a browser. */
export async function signIn(serverUrl: string, accountId: AccountId): Promise<Schemas["Tokens"]> {
  const api = new ApiClient(serverUrl);
  const { login } = await api.send<Schemas["Config"]>("GET", "/config");
  const codeVerifier = randomBytes(32).toString("base64url");
  const nonce = randomUUID();

  const authorizationUrl = new URL(login.authorizationEndpoint);
  authorizationUrl.search = new URLSearchParams({
    client_id: login.clientId,
    response_type: "code",
    scope: login.scopes.join(" "),
    redirect_uri: PHONE_REDIRECT_URI,
    code_challenge: createHash("sha256").update(codeVerifier).digest("base64url"),
    code_challenge_method: "S256",
    nonce,
  }).toString();

  const cookies = new Map<string, string>();
  const pickerUrl = await followRedirect(authorizationUrl, cookies);
  const resumeUrl = await followRedirect(
    pickerUrl,
    cookies,
    new URLSearchParams({ account: accountId }),
  );
  const callbackUrl = await followRedirect(resumeUrl, cookies);
  const code = callbackUrl.searchParams.get("code");
  return api.send("POST", "/auth/session", {
    code,
    codeVerifier,
    redirectUri: PHONE_REDIRECT_URI,
    nonce,
  });
}

/** Returns a client of the app's API that acts as the account. */
export async function createAccountClient(
  serverUrl: string,
  accountId: AccountId,
): Promise<ApiClient> {
  const { accessToken } = await signIn(serverUrl, accountId);
  return new ApiClient(serverUrl, accessToken);
}
