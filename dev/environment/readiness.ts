import { setTimeout } from "node:timers/promises";

import type { DevSettings } from "../settings";

const POLL_INTERVAL_MS = 250;

async function isAnswering(url: string): Promise<boolean> {
  try {
    return (await fetch(url)).ok;
  } catch {
    return false;
  }
}

/** Has no timeout: a service that fails to start stops all the others. */
export async function waitForUrl(url: string): Promise<void> {
  while (!(await isAnswering(url))) await setTimeout(POLL_INTERVAL_MS);
}

/** Resolves when an account can sign in. */
export async function waitForBackend({ serverUrl, loginUrl }: DevSettings): Promise<void> {
  await waitForUrl(`${loginUrl}/.well-known/openid-configuration`);
  await waitForUrl(`${serverUrl}/health`);
}
