import type { Route } from "@playwright/test";

import type { Schemas } from "../../../dev/api/schemas";
import type { Phone } from "../../pages/phone";
import { settings } from "../../setup/settings";

type RouteHandler = (route: Route) => unknown;

/** Makes the phone's requests hang or fail. Each `pattern` matches "METHOD /path?query"; the latest fault wins. */
export class NetworkFaults {
  constructor(private readonly phone: Phone) {}

  /** Leaves the requests unanswered. Call it before the app sends them. */
  async holdRequests(pattern: RegExp): Promise<void> {
    // The app's request timeout would end the state before its screenshots are taken.
    await this.phone.page.evaluate(() => {
      Object.defineProperty(XMLHttpRequest.prototype, "timeout", { set: () => undefined });
    });
    await this.interceptRequests(pattern, () => undefined);
  }

  async dropRequests(pattern: RegExp): Promise<void> {
    this.phone.monitor.allowRequestFailure(/ERR_FAILED/);
    await this.interceptRequests(pattern, (route) => route.abort());
  }

  async refuseRequests(pattern: RegExp, status: number, code: Schemas["ErrorCode"]): Promise<void> {
    this.phone.monitor.allowRequestFailure(new RegExp(`status of ${status}`));
    const json: Schemas["Problem"] = { status, code, title: code, detail: code };
    await this.interceptRequests(pattern, (route) =>
      route.fulfill({ status, json, contentType: "application/problem+json" }),
    );
  }

  /** Exempts one request from the faults that were set before this call. */
  async allowNextRequest(pattern: RegExp): Promise<void> {
    let requestCount = 0;
    await this.interceptRequests(pattern, (route) =>
      requestCount++ === 0 ? route.continue() : route.fallback(),
    );
  }

  private async interceptRequests(pattern: RegExp, handleRoute: RouteHandler): Promise<void> {
    await this.phone.page.route(`${settings.serverUrl}/**`, (route) => {
      const request = route.request();
      const requestLine = `${request.method()} ${request.url().replace(settings.serverUrl, "")}`;
      return pattern.test(requestLine) ? handleRoute(route) : route.fallback();
    });
  }
}
