import { replaceEqualDeep } from "@tanstack/react-query";
import { createStore } from "zustand/vanilla";

import type { Adapters } from "../adapters/types";
import { AuthSession, exchangeGrant, type TokenPair } from "../api/auth-session";
import type { AuthorizedSender } from "../api/endpoints";
import { ApiError, hasStatus, isApiError, isServerError, isUnreachableError } from "../api/errors";
import type { ApiRequest, HttpClient } from "../api/http-client";
import type { Me, Permission } from "../api/types";
import { ignoreFailure } from "../utils/ignore-failure";
import { coalesceCalls } from "../utils/scheduling";
import type { ConfigService } from "./config-service";
import { SessionStorage } from "./session-storage";

type SessionStatus = "restoring" | "signedOut" | "signingIn" | "notAuthorised" | "signedIn";
type SignInIssue = "cancelled" | "failed" | "unreachable" | "expired";

export interface SessionState {
  status: SessionStatus;
  /** Not null exactly while `status` is "signedIn". */
  user: Me | null;
  accessToken: string | null;
  /** Why the user is signed out, unless it was their own choice. */
  signInIssue: SignInIssue | null;
  expiredUserId: string | null;
}

const SIGNED_OUT_STATE: SessionState = {
  status: "signedOut",
  user: null,
  accessToken: null,
  signInIssue: null,
  expiredUserId: null,
};

export function hasPermission(user: Me | null, permission: Permission): boolean {
  return user?.permissions.includes(permission) ?? false;
}

/** Who is signed in. Only the server's refusal or the user ends a session, never a network error. */
export class Session implements AuthorizedSender {
  readonly store = createStore<SessionState>(() => ({ ...SIGNED_OUT_STATE, status: "restoring" }));

  /** Loads the profile and its permissions again. */
  readonly reloadUser = coalesceCalls(() => this.loadUser());

  private readonly storage: SessionStorage;
  private authSession: AuthSession | null = null;

  constructor(
    private readonly adapters: Adapters,
    private readonly http: HttpClient,
    private readonly config: ConfigService,
  ) {
    this.storage = new SessionStorage(adapters);
  }

  /** Resumes the stored session. With a stored profile, this needs no network. */
  async restoreSession(): Promise<void> {
    const [tokens, user] = await Promise.all([this.storage.readTokens(), this.storage.readUser()]);
    if (!tokens) {
      this.store.setState(SIGNED_OUT_STATE);
      return;
    }
    this.openAuthSession(tokens);
    if (user && this.config.getConfig()) {
      this.setUser(user);
      return;
    }
    try {
      await this.config.getCurrentConfig();
      await this.reloadUser();
    } catch (error) {
      this.reportSignInFailure(error);
    }
  }

  async signIn(): Promise<void> {
    if (this.store.getState().status !== "signedOut") return;
    this.store.setState({ status: "signingIn", signInIssue: null });
    try {
      const { login } = await this.config.getCurrentConfig();
      // Otherwise the browser's cookie would sign the previous user in again.
      const isLoginForced = await this.storage.hasSignedOut();
      const grant = await this.adapters.loginBrowser.requestAuthorization({
        ...login,
        isLoginForced,
      });
      if (!grant) {
        this.store.setState({ status: "signedOut", signInIssue: "cancelled" });
        return;
      }
      const tokens = await exchangeGrant(this.http, grant);
      await this.storage.writeNewSession(tokens);
      this.openAuthSession(tokens);
      await this.reloadUser();
    } catch (error) {
      this.reportSignInFailure(error);
    }
  }

  /** Works offline: the tokens are erased here even if the server never hears of it. */
  async signOut(): Promise<void> {
    if (this.authSession) void ignoreFailure(this.authSession.revokeSession());
    await Promise.all([this.storage.recordSignOut(), this.leaveSession(SIGNED_OUT_STATE)]);
  }

  async sendRequest<T>(request: ApiRequest, userId?: string): Promise<T> {
    const { user } = this.store.getState();
    if (!user || (userId !== undefined && userId !== user.id)) {
      throw new ApiError("session_ended", `${request.url} was called for a signed-out user`);
    }
    return this.getAuthSession().sendRequest(request);
  }

  async refreshTokens(rejectedAccessToken: string): Promise<void> {
    await this.getAuthSession().refreshTokens(rejectedAccessToken);
  }

  /** Drops the responses that are still on their way. The stored session stays. */
  closeAuthSession(): void {
    this.authSession?.endSession();
    this.authSession = null;
  }

  private getAuthSession(): AuthSession {
    if (!this.authSession) throw new ApiError("session_ended", "No auth session is open");
    return this.authSession;
  }

  private openAuthSession(tokens: TokenPair): void {
    this.closeAuthSession();
    const authSession = new AuthSession(this.http, tokens, {
      onRefresh: async (newTokens) => {
        await this.storage.writeRefreshedTokens(newTokens);
        if (this.authSession !== authSession) return;
        this.store.setState({ accessToken: newTokens.accessToken });
      },
      onExpiry: () => {
        const expiredUserId = this.store.getState().user?.id ?? null;
        void this.leaveSession({ ...SIGNED_OUT_STATE, signInIssue: "expired", expiredUserId });
      },
    });
    this.authSession = authSession;
  }

  private async loadUser(): Promise<void> {
    try {
      const user = await this.getAuthSession().sendRequest<Me>({
        url: "/me",
        isExpectedBody: (body) => Array.isArray(body.permissions),
      });
      const currentUser = this.store.getState().user;
      if (replaceEqualDeep(currentUser, user) === currentUser) return;
      this.setUser(user);
      await this.storage.writeUser(user);
    } catch (error) {
      if (!hasStatus(error, 403)) throw error;
      await this.refuseAccount();
    }
  }

  private setUser(user: Me): void {
    const { accessToken } = this.getAuthSession().getTokens();
    this.store.setState({ ...SIGNED_OUT_STATE, status: "signedIn", user, accessToken });
  }

  /** Keeps the auth session in memory only, so that the sign-out button can revoke it. */
  private async refuseAccount(): Promise<void> {
    this.authSession?.endSession();
    this.store.setState({ ...SIGNED_OUT_STATE, status: "notAuthorised" });
    await Promise.all([this.storage.recordSignOut(), this.storage.clearSession()]);
  }

  private leaveSession(state: SessionState): Promise<void> {
    this.closeAuthSession();
    this.store.setState(state);
    return this.storage.clearSession();
  }

  private reportSignInFailure(error: unknown): void {
    if (isApiError(error) && error.code === "session_ended") return;
    this.closeAuthSession();
    if (hasStatus(error, 403)) {
      void this.refuseAccount();
      return;
    }
    const signInIssue =
      isServerError(error) || isUnreachableError(error) ? "unreachable" : "failed";
    this.store.setState({ status: "signedOut", signInIssue });
  }
}
