import type { AuthorizationGrant } from "../adapters/types";
import { ApiError, hasStatus } from "./errors";
import type { ApiRequest, HttpClient } from "./http-client";
import type { Tokens } from "./types";

export type TokenPair = Pick<Tokens, "accessToken" | "refreshToken">;

interface AuthSessionObserver {
  /** Awaited before the new tokens are used, so that a restart never reuses a rotated token. */
  onRefresh(tokens: TokenPair): Promise<void>;
  onExpiry(): void;
}

export function exchangeGrant(http: HttpClient, grant: AuthorizationGrant): Promise<TokenPair> {
  return requestTokens(http, "/auth/session", grant);
}

export function buildAuthorizationHeader(accessToken: string): Record<string, string> {
  return { Authorization: `Bearer ${accessToken}` };
}

/**
 * The tokens of one sign-in. A call stays bound to the instance that started it, so it is never
 * replayed with another user's token, and its response is dropped once the session has ended.
 */
export class AuthSession {
  private isEnded = false;
  private pendingRefresh: Promise<void> | null = null;

  constructor(
    private readonly http: HttpClient,
    private tokens: TokenPair,
    private readonly observer: AuthSessionObserver,
  ) {}

  getTokens(): TokenPair {
    return this.tokens;
  }

  async sendRequest<T>(request: ApiRequest): Promise<T> {
    const { accessToken } = this.tokens;
    try {
      return await this.sendOnce<T>(request);
    } catch (error) {
      if (!hasStatus(error, 401)) throw error;
    }
    await this.refreshTokens(accessToken);
    return this.sendOnce<T>(request);
  }

  /** Replaces `rejectedAccessToken`. Concurrent callers share one request. */
  async refreshTokens(rejectedAccessToken: string): Promise<void> {
    if (rejectedAccessToken !== this.tokens.accessToken) return;
    this.pendingRefresh ??= this.rotateTokens().finally(() => {
      this.pendingRefresh = null;
    });
    await this.pendingRefresh;
  }

  endSession(): void {
    this.isEnded = true;
  }

  /** Revokes the tokens on the server. Works after `endSession`. */
  async revokeSession(): Promise<void> {
    const detachedSession = new AuthSession(this.http, this.tokens, {
      onRefresh: async () => undefined,
      onExpiry: () => undefined,
    });
    await detachedSession.sendRequest({ method: "DELETE", url: "/auth/session" });
  }

  private sendOnce<T>(request: ApiRequest): Promise<T> {
    const headers = { ...request.headers, ...buildAuthorizationHeader(this.tokens.accessToken) };
    return this.runWhileActive(() => this.http.sendRequest<T>({ ...request, headers }));
  }

  private async rotateTokens(): Promise<void> {
    const { refreshToken } = this.tokens;
    let tokens: TokenPair;
    try {
      tokens = await this.runWhileActive(() =>
        requestTokens(this.http, "/auth/refresh", { refreshToken }),
      );
    } catch (error) {
      if (hasStatus(error, 401) || hasStatus(error, 403)) {
        this.endSession();
        this.observer.onExpiry();
      }
      this.assertActive();
      // The status tells the caller that its own request is still only waiting for a valid token.
      throw error instanceof ApiError ? new ApiError(error.code, error.message, 401) : error;
    }
    await this.observer.onRefresh(tokens);
    this.tokens = tokens;
  }

  private async runWhileActive<T>(sendRequest: () => Promise<T>): Promise<T> {
    this.assertActive();
    try {
      return await sendRequest();
    } finally {
      this.assertActive();
    }
  }

  private assertActive(): void {
    if (this.isEnded) throw new ApiError("session_ended", "The auth session has ended");
  }
}

async function requestTokens(http: HttpClient, url: string, data: object): Promise<TokenPair> {
  const { accessToken, refreshToken } = await http.sendRequest<Tokens>({
    method: "POST",
    url,
    data,
    isExpectedBody: (body) => typeof body.accessToken === "string",
  });
  return { accessToken, refreshToken };
}
