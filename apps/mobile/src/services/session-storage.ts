import { z } from "zod";

import type { Adapters } from "../adapters/types";
import type { TokenPair } from "../api/auth-session";
import type { Me } from "../api/types";
import { ignoreFailure } from "../utils/ignore-failure";
import { readStoredValue } from "./stored-value";

const ACCESS_TOKEN_KEY = "session.access-token";
const REFRESH_TOKEN_KEY = "session.refresh-token";
const USER_KEY = "session.user";
const SIGNED_OUT_KEY = "session.has-signed-out";

const userShape = z.object({
  id: z.string(),
  displayName: z.string(),
  profile: z.string(),
  permissions: z.array(z.string()),
});

/** What a restart needs of the session. A failed write costs at most a new sign-in. */
export class SessionStorage {
  constructor(private readonly adapters: Pick<Adapters, "secureStore" | "storage">) {}

  async readTokens(): Promise<TokenPair | null> {
    const { secureStore } = this.adapters;
    // Tokens that a sign-out failed to erase must not sign their user in again.
    if (await this.hasSignedOut()) return null;
    // Android cannot decrypt values that were restored from another phone's backup.
    const [accessToken, refreshToken] = await Promise.all([
      secureStore.getItem(ACCESS_TOKEN_KEY),
      secureStore.getItem(REFRESH_TOKEN_KEY),
    ]).catch(() => []);
    return accessToken && refreshToken ? { accessToken, refreshToken } : null;
  }

  /** Starts with no profile, so that a restart never pairs `tokens` with another user's. */
  async writeNewSession(tokens: TokenPair): Promise<void> {
    await this.clearSession();
    const writeSession = async (): Promise<void> => {
      await this.writeTokens(tokens);
      await this.adapters.storage.removeItem(SIGNED_OUT_KEY);
    };
    await ignoreFailure(writeSession());
  }

  writeRefreshedTokens(tokens: TokenPair): Promise<void> {
    return ignoreFailure(this.writeTokens(tokens));
  }

  readUser(): Promise<Me | null> {
    return readStoredValue<Me>(this.adapters.storage.getItem(USER_KEY), userShape);
  }

  writeUser(user: Me): Promise<void> {
    return ignoreFailure(this.adapters.storage.setItem(USER_KEY, JSON.stringify(user)));
  }

  /** True from a sign-out until the next session is stored. An expiry is not a sign-out. */
  async hasSignedOut(): Promise<boolean> {
    const storedText = this.adapters.storage.getItem(SIGNED_OUT_KEY);
    return (await readStoredValue<boolean>(storedText, z.boolean())) ?? false;
  }

  recordSignOut(): Promise<void> {
    return ignoreFailure(this.adapters.storage.setItem(SIGNED_OUT_KEY, "true"));
  }

  async clearSession(): Promise<void> {
    const { secureStore, storage } = this.adapters;
    await Promise.allSettled([
      secureStore.removeItem(REFRESH_TOKEN_KEY),
      secureStore.removeItem(ACCESS_TOKEN_KEY),
      storage.removeItem(USER_KEY),
    ]);
  }

  private async writeTokens({ accessToken, refreshToken }: TokenPair): Promise<void> {
    const { secureStore } = this.adapters;
    await Promise.all([
      secureStore.setItem(REFRESH_TOKEN_KEY, refreshToken),
      secureStore.setItem(ACCESS_TOKEN_KEY, accessToken),
    ]);
  }
}
