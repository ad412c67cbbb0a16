export type Unsubscribe = () => void;

/** "denied" means that the system will not ask again, so only the phone's settings can change it. */
export type PermissionState = "granted" | "denied" | "undetermined";

export interface Coordinate {
  lat: number;
  lng: number;
}

export interface PositionFix extends Coordinate {
  accuracyMetres: number | null;
  /** When the fix was taken, in epoch milliseconds on the phone's clock. */
  timestampMs: number;
}

export interface LocationProvider {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  getLastKnownFix(): Promise<PositionFix | null>;
  /** Reports fixes until unsubscribed, and may never report one. Rejects if location is off. */
  watchPosition(onFix: (fix: PositionFix) => void): Promise<Unsubscribe>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then on each change of the phone's network link. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

/** "app", the default, has the app's permissions. "location" has the phone's location switch. */
export type SettingsPage = "app" | "location";

export interface Dialogs {
  /** Resolves to false when the dialog is cancelled or dismissed. */
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
  showMessage(title: string, message: string): Promise<void>;
  openSystemSettings(page?: SettingsPage): Promise<void>;
}

export interface AuthorizationRequest {
  authorizationEndpoint: string;
  clientId: string;
  scopes: string[];
  /** Sends `prompt=login`, so that the browser's cookie cannot sign the previous user in again. */
  isLoginForced: boolean;
}

/** The body of `POST /auth/session`. */
export interface AuthorizationGrant {
  code: string;
  codeVerifier: string;
  redirectUri: string;
  nonce: string;
}

export interface LoginBrowser {
  /** Resolves to null when the user cancels, and rejects when the login service reports an error. */
  requestAuthorization(request: AuthorizationRequest): Promise<AuthorizationGrant | null>;
}
