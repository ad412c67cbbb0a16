import type { Me, Tokens } from "../../src/api/types";
import { Refusal } from "./messages";

interface FakeAuthSession {
  userId: string;
  accessTokens: Set<string>;
  refreshTokens: Set<string>;
}

/** The fake sign-in: an authorization code is the id of a canned user. */
export class Accounts {
  /** An account that is missing here has no profile. */
  readonly users = new Map<string, Me>();

  private readonly sessions = new Set<FakeAuthSession>();
  private tokenCount = 0;

  openSession(userId: string): Tokens {
    const session = { userId, accessTokens: new Set<string>(), refreshTokens: new Set<string>() };
    this.sessions.add(session);
    return this.issueTokens(session);
  }

  refreshSession(refreshToken: string): Tokens {
    const session = [...this.sessions].find(({ refreshTokens }) => refreshTokens.has(refreshToken));
    if (!session) throw new Refusal(401, "token_invalid");
    // The token in use stays valid until its successor is used, in case this response is lost.
    session.refreshTokens = new Set([refreshToken]);
    return this.issueTokens(session);
  }

  findUserId(accessToken: string): string | undefined {
    return this.findSession(accessToken)?.userId;
  }

  revokeSession(accessToken: string): void {
    const session = this.findSession(accessToken);
    if (!session) throw new Refusal(401, "token_expired");
    this.sessions.delete(session);
  }

  expireAccessTokens(): void {
    for (const session of this.sessions) session.accessTokens.clear();
  }

  revokeSessions(): void {
    this.sessions.clear();
  }

  countSessions(): number {
    return this.sessions.size;
  }

  private findSession(accessToken: string): FakeAuthSession | undefined {
    return [...this.sessions].find(({ accessTokens }) => accessTokens.has(accessToken));
  }

  private issueTokens(session: FakeAuthSession): Tokens {
    this.tokenCount += 1;
    const accessToken = `access-${this.tokenCount}`;
    const refreshToken = `refresh-${this.tokenCount}`;
    session.accessTokens.add(accessToken);
    session.refreshTokens.add(refreshToken);
    return { accessToken, refreshToken, expiresIn: 900 };
  }
}
