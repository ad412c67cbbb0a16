import { AuthRequest, Prompt } from "expo-auth-session";
import { randomUUID } from "expo-crypto";

import type { LoginBrowser } from "../types";

/** Runs the OIDC authorization code flow with PKCE in the system browser. */
export function createLoginBrowser(redirectUri: string): LoginBrowser {
  return {
    async requestAuthorization({ authorizationEndpoint, clientId, scopes, isLoginForced }) {
      const nonce = randomUUID();
      const request = new AuthRequest({
        clientId,
        scopes,
        redirectUri,
        prompt: isLoginForced ? Prompt.Login : undefined,
        extraParams: { nonce },
      });

      const result = await request.promptAsync({ authorizationEndpoint });
      if (result.type === "error") {
        throw result.error ?? new Error("The login service returned an error without a code.");
      }
      if (result.type !== "success") {
        return null;
      }
      if (!result.params.code || !request.codeVerifier) {
        throw new Error("The login service's redirect has no `code` parameter.");
      }
      return { code: result.params.code, codeVerifier: request.codeVerifier, redirectUri, nonce };
    },
  };
}
