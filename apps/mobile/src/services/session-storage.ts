import { z } from "zod";

import type { Adapters } from "../adapters/types";
import type { TokenPair } from "../api/auth-session";
import type { Me } from "../api/types";
import { ignoreFailure, readStoredValue } from "./stored-value";

const ACCESS_TOKEN_KEY = "session.access-token";
const REFRESH_TOKEN_KEY = "session.refresh-token";
const USER_KEY = "session.user";
const FORCED_LOGIN_KEY = "session.is-login-forced";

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
    // Android cannot decrypt values that were restored from another phone's backup.
    const [accessToken, refreshToken] = await Promise.all([
      secureStore.getItem(ACCESS_TOKEN_KEY),
      secureStore.getItem(REFRESH_TOKEN_KEY),
    ]).catch(() => []);
    return accessToken && refreshToken ? { accessToken, refreshToken } : null;
  }

  async writeTokens({ accessToken, refreshToken }: TokenPair): Promise<void> {
    const { secureStore } = this.adapters;
    await Promise.allSettled([
      secureStore.setItem(REFRESH_TOKEN_KEY, refreshToken),
      secureStore.setItem(ACCESS_TOKEN_KEY, accessToken),
    ]);
  }

  readUser(): Promise<Me | null> {
    return readStoredValue<Me>(this.adapters.storage.getItem(USER_KEY), userShape);
  }

  writeUser(user: Me): Promise<void> {
    return ignoreFailure(this.adapters.storage.setItem(USER_KEY, JSON.stringify(user)));
  }

  async isLoginForced(): Promise<boolean> {
    const storedText = this.adapters.storage.getItem(FORCED_LOGIN_KEY);
    return (await readStoredValue<boolean>(storedText, z.boolean())) ?? false;
  }

  setLoginForced(isForced: boolean): Promise<void> {
    return ignoreFailure(this.adapters.storage.setItem(FORCED_LOGIN_KEY, String(isForced)));
  }

  async clearSession(): Promise<void> {
    const { secureStore, storage } = this.adapters;
    await Promise.allSettled([
      secureStore.removeItem(REFRESH_TOKEN_KEY),
      secureStore.removeItem(ACCESS_TOKEN_KEY),
      storage.removeItem(USER_KEY),
    ]);
  }
}
