import type { ErrorCode } from "./types";

/** Failures that the app detects itself, as opposed to the codes that the server sends. */
type ClientErrorCode =
  | "network_error"
  | "timeout"
  /** The response is not the API's, such as a captive portal's page. */
  | "invalid_response"
  /** A retryable status without a problem body, such as a reverse proxy's 502. */
  | "unexpected_status"
  /** The user who made the call is no longer signed in. */
  | "session_ended"
  | "cancelled";

export type ApiErrorCode = ErrorCode | ClientErrorCode;

const UNREACHABLE_CODES: readonly ApiErrorCode[] = ["network_error", "timeout", "invalid_response"];

/** The error that every API call rejects with. `message` is technical: never show it to the user. */
export class ApiError extends Error {
  override readonly name = "ApiError";

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly status: number | null = null,
  ) {
    super(message);
  }
}

export function isApiError(error: unknown): error is ApiError {
  return error instanceof ApiError;
}

export function isUnreachableError(error: unknown): boolean {
  return isApiError(error) && UNREACHABLE_CODES.includes(error.code);
}

export function isServerError(error: unknown): boolean {
  return isApiError(error) && error.status !== null && error.status >= 500;
}

export function hasStatus(error: unknown, status: number): boolean {
  return isApiError(error) && error.status === status;
}
