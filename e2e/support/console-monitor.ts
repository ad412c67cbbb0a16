import type { BrowserContext } from "@playwright/test";

/** The browser reports each failed request with one of these, whatever the app does about it. */
const REQUEST_FAILURE = /^(Failed to load resource|WebSocket connection to)/;

/** Collects a browser's console errors and uncaught exceptions. */
export class ConsoleMonitor {
  readonly errors: string[] = [];
  private readonly expectedFailures: RegExp[] = [];

  constructor(context: BrowserContext) {
    context.on("weberror", (webError) => this.errors.push(String(webError.error().stack)));
    context.on("console", (message) => {
      const report = `${message.text()} ${message.location().url}`;
      if (message.type() === "error" && !this.isExpected(report)) this.errors.push(report);
    });
  }

  /** From now on, ignores the browser's reports of failed requests whose text and URL match. */
  allowRequestFailure(pattern: RegExp): void {
    this.expectedFailures.push(pattern);
  }

  private isExpected(report: string): boolean {
    return (
      REQUEST_FAILURE.test(report) && this.expectedFailures.some((pattern) => pattern.test(report))
    );
  }
}
