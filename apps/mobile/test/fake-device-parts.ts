import type {
  AuthorizationGrant,
  AuthorizationRequest,
  ConfirmationRequest,
  Dialogs,
  LocationProvider,
  LoginBrowser,
  NetworkMonitor,
  PermissionState,
  PositionFix,
  Unsubscribe,
} from "../src/adapters/types";
import type { Me } from "../src/api/types";
import { buildUser, NOW_MS } from "./factories";
import type { FakeServer } from "./fake-server/fake-server";

export class FakeNetwork implements NetworkMonitor {
  private readonly listeners = new Set<(isConnected: boolean) => void>();

  constructor(private readonly server: FakeServer) {}

  subscribe(listener: (isConnected: boolean) => void): Unsubscribe {
    this.listeners.add(listener);
    listener(this.server.isLinkUp);
    return () => this.listeners.delete(listener);
  }

  setConnected(isConnected: boolean): void {
    this.server.isLinkUp = isConnected;
    for (const listener of this.listeners) listener(isConnected);
  }
}

export class FakeLoginBrowser implements LoginBrowser {
  readonly requests: AuthorizationRequest[] = [];
  /** Who signs in next. Null is an account without a profile. */
  user: Me | null = buildUser();
  outcome: "success" | "cancel" | "error" = "success";

  constructor(private readonly server: FakeServer) {}

  async requestAuthorization(request: AuthorizationRequest): Promise<AuthorizationGrant | null> {
    this.requests.push(request);
    if (this.outcome === "cancel") return null;
    if (this.outcome === "error") throw new Error("The login service answered access_denied");
    if (this.user) this.server.accounts.users.set(this.user.id, this.user);
    const code = this.user?.id ?? "user-without-profile";
    return { code, codeVerifier: "verifier", redirectUri: "test:/sign-in", nonce: "nonce" };
  }
}

export class FakeLocation implements LocationProvider {
  permission: PermissionState = "granted";
  /** The user's answer to a prompt for an undetermined permission. */
  promptAnswer: PermissionState = "granted";
  /** Reported as soon as a watch starts. Null means that no fix ever comes. */
  fix: PositionFix | null = { lat: 41.885, lng: -87.645, accuracyMetres: 8, timestampMs: NOW_MS };
  lastKnownFix: PositionFix | null = null;

  private readonly watchers = new Set<(fix: PositionFix) => void>();

  async getPermission(): Promise<PermissionState> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionState> {
    if (this.permission === "undetermined") this.permission = this.promptAnswer;
    return this.permission;
  }

  async getLastKnownFix(): Promise<PositionFix | null> {
    return this.lastKnownFix;
  }

  async watchPosition(onFix: (fix: PositionFix) => void): Promise<Unsubscribe> {
    this.watchers.add(onFix);
    if (this.fix) onFix(this.fix);
    return () => this.watchers.delete(onFix);
  }

  emitFix(fix: PositionFix): void {
    for (const onFix of this.watchers) onFix(fix);
  }
}

export class FakeDialogs implements Dialogs {
  readonly confirmations: ConfirmationRequest[] = [];
  readonly messages: { title: string; message: string }[] = [];
  /** The user's answer to every confirmation from now on. */
  nextAnswer = true;
  settingsOpenCount = 0;

  async requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
    this.confirmations.push(request);
    return this.nextAnswer;
  }

  async showMessage(title: string, message: string): Promise<void> {
    this.messages.push({ title, message });
  }

  async openSystemSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }
}
