import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 2;
const TIMEOUT_MS = 10_000;

/** Waits in real time, for the effects of real sockets and processes. */
export async function waitUntil(condition: () => unknown): Promise<void> {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  while (!(await condition())) {
    if (performance.now() > deadlineMs) throw new Error(`Timed out waiting for ${condition}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
