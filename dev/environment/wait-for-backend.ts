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

/** Resolves when an account can sign in. It has no timeout: a service that fails to start stops all the others. */
export async function waitForBackend({ serverUrl, loginUrl }: DevSettings): Promise<void> {
  for (const url of [`${loginUrl}/.well-known/openid-configuration`, `${serverUrl}/health`]) {
    while (!(await isAnswering(url))) await setTimeout(POLL_INTERVAL_MS);
  }
}
