import type {
  AlarmFilters,
  EventFilters,
  LogbookFilters,
  PageParameters,
} from "../../src/api/endpoints";
import type { ErrorCode } from "../../src/api/types";

export interface FakeRequest {
  /** Such as "GET /events/event-1/comments". */
  route: string;
  method: string;
  path: string;
  params: PageParameters & EventFilters & AlarmFilters & LogbookFilters;
  /** The JSON body, or the text fields of an upload. */
  body: unknown;
  accessToken: string;
  /** Undefined unless `accessToken` is valid. */
  userId: string | undefined;
}

/** Thrown by a route to answer with a problem body. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
  ) {
    super(`Refused with ${code}`);
  }
}

/** Matches "METHOD /path", where a ":name" segment matches any value. Returns those values. */
export function matchRoute(pattern: string, route: string): string[] | null {
  if (pattern === "*") return [];
  const match = new RegExp(`^${pattern.replace(/:\w+/g, "([^/]+)")}$`).exec(route);
  return match && match.slice(1).map(decodeURIComponent);
}
