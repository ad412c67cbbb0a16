import { create, isAxiosError, isCancel } from "axios";
import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from "axios";

import type { Adapters } from "../adapters/types";
import { ApiError, isUnreachableError } from "./errors";
import type { Problem } from "./types";

const REQUEST_TIMEOUT_MS = 10_000;

export interface ApiRequest extends AxiosRequestConfig {
  /** Recognizes the API's 2xx body. Without it, the request expects 204. */
  isExpectedBody?: (body: Record<string, unknown>) => boolean;
}

interface ResponseObserver {
  /** Called for each response that is the API's own, with its `Date` header. */
  onApiResponse(dateHeader: string, sentAtMs: number): void;
  onUnreachable(): void;
}

/** Sends requests without credentials, and turns every failure into an `ApiError`. */
export class HttpClient {
  private readonly axios: AxiosInstance;

  constructor(
    adapters: Pick<Adapters, "serverUrl" | "httpAdapter">,
    private readonly observer: ResponseObserver,
  ) {
    this.axios = create({
      baseURL: adapters.serverUrl,
      adapter: adapters.httpAdapter,
      timeout: REQUEST_TIMEOUT_MS,
      transitional: { clarifyTimeoutError: true },
      validateStatus: null,
    });
  }

  async sendRequest<T>({ isExpectedBody, ...config }: ApiRequest): Promise<T> {
    const route = `${config.method ?? "GET"} ${config.url}`;
    const sentAtMs = Date.now();
    let response: AxiosResponse<unknown>;
    try {
      response = await this.axios.request(config);
    } catch (error) {
      throw this.reportFailure(convertTransportError(route, error));
    }

    const { data, status, headers } = response;
    if (isProblem(data)) {
      this.observer.onApiResponse(String(headers.date), sentAtMs);
      throw new ApiError(data.code, `${route}: ${data.detail}`, status);
    }
    const isExpected = isExpectedBody
      ? status < 300 && isObject(data) && isExpectedBody(data)
      : status === 204;
    if (!isExpected) throw this.reportFailure(convertForeignResponse(route, status));
    this.observer.onApiResponse(String(headers.date), sentAtMs);
    return data as T;
  }

  private reportFailure(error: ApiError): ApiError {
    if (isUnreachableError(error)) this.observer.onUnreachable();
    return error;
  }
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null;
}

function isProblem(body: unknown): body is Problem {
  return isObject(body) && typeof body.code === "string" && typeof body.detail === "string";
}

function convertTransportError(route: string, error: unknown): ApiError {
  if (isCancel(error)) return new ApiError("cancelled", `${route} was cancelled`);
  const isTimeout = isAxiosError(error) && error.code === "ETIMEDOUT";
  return new ApiError(isTimeout ? "timeout" : "network_error", `${route}: ${String(error)}`);
}

/**
 * Classifies a response from a proxy or a captive portal. Its 401, 403 or 404 gets no `status`, so
 * that it cannot end the session, erase a cache or fail an outbox item.
 */
function convertForeignResponse(route: string, status: number): ApiError {
  const message = `${route} answered ${status} with a body that is not the API's`;
  if (status === 413) return new ApiError("payload_too_large", message, status);
  if (status >= 500 || status === 408 || status === 429) {
    return new ApiError("unexpected_status", message, status);
  }
  return new ApiError("invalid_response", message);
}
