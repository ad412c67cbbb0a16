import { generateKeyPairSync, randomUUID } from "node:crypto";

import OidcProvider, {
  type Account,
  type Grant,
  interactionPolicy,
  type KoaContextWithOIDC,
} from "oidc-provider";

import { LOGIN_CLIENT_ID, LOOPBACK_HOST, PHONE_REDIRECT_URI, PROFILE_CLAIM } from "../settings";
import { ACCOUNTS, getEmailAddress, isAccountId } from "./accounts";
import { renderErrorPage } from "./pages";

const HOUR_SECONDS = 3600;

function findAccount(_context: KoaContextWithOIDC, accountId: string): Account | undefined {
  if (!isAccountId(accountId)) return undefined;
  const { name, profile } = ACCOUNTS[accountId];
  return {
    accountId,
    claims: () => ({
      sub: accountId,
      name,
      email: getEmailAddress(accountId),
      [PROFILE_CLAIM]: profile ?? undefined,
    }),
  };
}

/** Gantry is the authority's own app, so its scopes are granted without a consent page. */
async function grantRequestedScopes({ oidc }: KoaContextWithOIDC): Promise<Grant> {
  const grant = new oidc.provider.Grant({
    clientId: LOGIN_CLIENT_ID,
    accountId: oidc.session?.accountId,
  });
  grant.addOIDCScope(String(oidc.params?.scope));
  await grant.save();
  return grant;
}

export function createProvider(issuer: string): OidcProvider {
  const policy = interactionPolicy.base();
  policy.remove("consent");
  const { privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });

  return new OidcProvider(issuer, {
    clients: [
      {
        client_id: LOGIN_CLIENT_ID,
        application_type: "native",
        token_endpoint_auth_method: "none",
        // A native client's loopback address matches on any port (RFC 8252), which covers every preview.
        redirect_uris: [PHONE_REDIRECT_URI, "http://localhost/", `http://${LOOPBACK_HOST}/`],
      },
    ],
    claims: { openid: ["sub"], profile: ["name", PROFILE_CLAIM], email: ["email"] },
    conformIdTokenClaims: false,
    cookies: { keys: [randomUUID()] },
    features: { devInteractions: { enabled: false }, rpInitiatedLogout: { enabled: false } },
    findAccount,
    interactions: { policy },
    jwks: { keys: [privateKey.export({ format: "jwk" })] },
    loadExistingGrant: grantRequestedScopes,
    renderError: (context, _description, error) => {
      console.error(error);
      context.type = "html";
      context.body = renderErrorPage();
    },
    ttl: {
      AccessToken: HOUR_SECONDS,
      Grant: HOUR_SECONDS,
      IdToken: HOUR_SECONDS,
      Interaction: HOUR_SECONDS,
      Session: 12 * HOUR_SECONDS,
    },
  });
}
