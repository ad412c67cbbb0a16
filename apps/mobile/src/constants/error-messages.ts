import { isApiError, type ApiErrorCode } from "../api/errors";

const FALLBACK_MESSAGE = "Something went wrong. Try again in a moment.";
const UNREACHABLE_MESSAGE = "The server cannot be reached. Check your connection and try again.";
const SESSION_ENDED_MESSAGE = "Your session has ended. Sign in again to continue.";

const MESSAGES_BY_CODE: Partial<Record<string, string>> = {
  token_invalid: SESSION_ENDED_MESSAGE,
  token_expired: SESSION_ENDED_MESSAGE,
  session_ended: SESSION_ENDED_MESSAGE,
  no_profile: "Your account is not authorised for this app.",
  account_inactive: "Your account has been deactivated.",
  permission_denied: "Your profile does not allow this.",
  not_found: "This is no longer available.",
  id_conflict: "This clashes with another record. Copy the text and send it again.",
  delete_window_expired: "This can no longer be deleted: the 10 minutes have passed.",
  crisis_already_open: "A crisis is already open.",
  crisis_closed: "The crisis has been closed, so its logbook is read-only.",
  payload_too_large: "This is too large to send.",
  media_unsupported: "A photo or video could not be read.",
  validation_failed: "The server did not accept these details.",
  media_missing: "A photo or video did not reach the server.",
  video_too_long: "Videos can be at most 60 seconds long.",
  service_unavailable: "The server is unavailable. Try again in a moment.",
  network_error: UNREACHABLE_MESSAGE,
  invalid_response: UNREACHABLE_MESSAGE,
  timeout: "The server took too long to answer. Check your connection and try again.",
} satisfies Partial<Record<ApiErrorCode, string>>;

export function getErrorCodeMessage(code: string | null): string {
  return MESSAGES_BY_CODE[code ?? ""] ?? FALLBACK_MESSAGE;
}

export function getErrorMessage(error: unknown): string {
  return getErrorCodeMessage(isApiError(error) ? error.code : null);
}
