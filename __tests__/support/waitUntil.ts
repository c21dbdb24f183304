import { setTimeout } from "node:timers/promises";

import { retry } from "es-toolkit";

const TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 10;

export async function waitUntil(condition: () => boolean | Promise<boolean>): Promise<void> {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  while (!(await condition())) {
    if (performance.now() > deadlineMs) {
      throw new Error(`condition stayed false for ${TIMEOUT_MS} ms: ${condition}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/** Calls `assertion` until it passes. After `TIMEOUT_MS`, rejects with its last failure. */
export function waitForAssertion(assertion: () => unknown): Promise<unknown> {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  return retry(async () => assertion(), { delay: POLL_INTERVAL_MS, signal });
}
