import { AxiosError, CanceledError } from "axios";
import type { AxiosResponse, InternalAxiosRequestConfig } from "axios";

import type { ErrorCode, Problem } from "../../src/api/types";
import { matchRoute, Refusal, type FakeRequest } from "./messages";

type Fault =
  | { type: "delay"; delayMs: number }
  | { type: "drop" | "dropResponse" | "portalPage" }
  | { type: "refuse"; refusal: Refusal };

interface FaultOptions {
  /** How many requests the fault applies to. Without it, all of them until `clearFaults`. */
  times?: number;
}

const PORTAL_PAGE = "<!doctype html><title>Wi-Fi sign-in</title>";

/**
 * The link between the app and the fake server: an axios adapter that can be told to misbehave.
 * A `route` is "METHOD /path", where a ":name" segment matches any value, or "*" for all.
 */
export abstract class FakeTransport {
  /** Every request that the app has sent while connected, oldest first. */
  readonly requests: FakeRequest[] = [];
  isLinkUp = true;

  private faults: { route: string; fault: Fault; remainingCount: number }[] = [];

  abstract getNowMs(): number;
  protected abstract findUserId(accessToken: string): string | undefined;
  /** Returns the response's body, or undefined for 204. */
  protected abstract handleRequest(request: FakeRequest): unknown;

  /** The server handles the request at once, and its response arrives late. */
  delay(route: string, delayMs: number, options?: FaultOptions): void {
    this.addFault(route, { type: "delay", delayMs }, options);
  }

  /** The request never reaches the server. */
  drop(route: string, options?: FaultOptions): void {
    this.addFault(route, { type: "drop" }, options);
  }

  /** The server handles the request, and its response is lost. */
  dropResponse(route: string, options?: FaultOptions): void {
    this.addFault(route, { type: "dropResponse" }, options);
  }

  refuse(route: string, status: number, code: ErrorCode, options?: FaultOptions): void {
    this.addFault(route, { type: "refuse", refusal: new Refusal(status, code) }, options);
  }

  /** A captive portal answers 200 with HTML, and a `Date` header from its own wrong clock. */
  answerWithPortalPage(route: string, options?: FaultOptions): void {
    this.addFault(route, { type: "portalPage" }, options);
  }

  clearFaults(): void {
    this.faults = [];
  }

  listRequests(route: string): FakeRequest[] {
    return this.requests.filter((request) => matchRoute(route, request.route));
  }

  readonly httpAdapter = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    const networkError = new AxiosError("Network Error", AxiosError.ERR_NETWORK);
    if (!this.isLinkUp) throw networkError;
    const request = this.parseRequest(config);
    this.requests.push(request);
    const fault = this.takeFault(request.route);
    if (fault?.type === "drop") throw networkError;
    if (fault?.type === "portalPage") return buildResponse(config, 200, PORTAL_PAGE, 0);

    const response = this.buildApiResponse(config, () => {
      if (fault?.type === "refuse") throw fault.refusal;
      return this.handleRequest(request);
    });
    if (fault?.type === "delay") await waitForResponse(config, fault.delayMs);
    if (fault?.type === "dropResponse" || !this.isLinkUp) throw networkError;
    config.onUploadProgress?.({ progress: 1, loaded: 1, bytes: 1, lengthComputable: true });
    return response;
  };

  /** A fault on "*" cuts the socket's route too. */
  protected isBlocked(route: string): boolean {
    return !this.isLinkUp || this.findFault(route) !== undefined;
  }

  private addFault(route: string, fault: Fault, { times = Infinity }: FaultOptions = {}): void {
    this.faults.push({ route, fault, remainingCount: times });
  }

  private findFault(route: string) {
    return this.faults.find((entry) => entry.remainingCount > 0 && matchRoute(entry.route, route));
  }

  private takeFault(route: string): Fault | undefined {
    const entry = this.findFault(route);
    if (entry) entry.remainingCount -= 1;
    return entry?.fault;
  }

  private parseRequest(config: InternalAxiosRequestConfig): FakeRequest {
    const method = (config.method ?? "get").toUpperCase();
    const path = config.url ?? "";
    const accessToken = String(config.headers.get("Authorization") ?? "").replace("Bearer ", "");
    const body: unknown =
      config.data instanceof FormData
        ? Object.fromEntries(config.data.entries())
        : JSON.parse(config.data ?? "null");
    const params = config.params ?? {};
    const userId = this.findUserId(accessToken);
    return { route: `${method} ${path}`, method, path, params, body, accessToken, userId };
  }

  private buildApiResponse(config: InternalAxiosRequestConfig, getBody: () => unknown) {
    try {
      const body = getBody();
      const status = body === undefined ? 204 : 200;
      return buildResponse(config, status, JSON.stringify(body) ?? "", this.getNowMs());
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { status, code, message } = error;
      const problem: Problem = { title: "Refused", status, code, detail: message };
      return buildResponse(config, status, JSON.stringify(problem), this.getNowMs());
    }
  }
}

function buildResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  data: string,
  dateMs: number,
): AxiosResponse {
  return {
    config,
    status,
    statusText: "",
    data,
    headers: { date: new Date(dateMs).toUTCString() },
  };
}

/** Honours the request's timeout and abort signal, as the XHR adapter does. */
function waitForResponse(config: InternalAxiosRequestConfig, delayMs: number): Promise<void> {
  const timeoutMs = config.timeout || Infinity;
  return new Promise((resolve, reject) => {
    config.signal?.addEventListener?.("abort", () => reject(new CanceledError()));
    if (delayMs < timeoutMs) setTimeout(resolve, delayMs);
    else setTimeout(() => reject(new AxiosError("Timeout", AxiosError.ETIMEDOUT)), timeoutMs);
  });
}
