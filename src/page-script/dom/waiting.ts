const POLL_INTERVAL_MS = 15;

const pendingChecks = new Set<() => void>();
const taskCallbacks: (() => void)[] = [];
const taskChannel = new MessageChannel();
taskChannel.port1.onmessage = () => taskCallbacks.shift()?.();

/** Resolves in a new task, after frameworks have rendered. A timer would add up to 4 ms. */
export function waitForNextTask(): Promise<void> {
  return new Promise((resolve) => {
    taskCallbacks.push(resolve);
    taskChannel.port2.postMessage(null);
  });
}

/** Resolves when `isDone`, which is called at least once, returns true or `timeoutMs` has elapsed. */
export function waitUntil(isDone: () => boolean, timeoutMs: number): Promise<void> {
  if (isDone() || timeoutMs <= 0) return Promise.resolve();
  return new Promise((resolve) => {
    const finishWaiting = (): void => {
      clearInterval(intervalId);
      clearTimeout(timeoutId);
      pendingChecks.delete(checkCondition);
      resolve();
    };
    const checkCondition = (): void => {
      if (isDone()) finishWaiting();
    };
    const intervalId = setInterval(checkCondition, POLL_INTERVAL_MS);
    const timeoutId = setTimeout(finishWaiting, timeoutMs);
    pendingChecks.add(checkCondition);
  });
}

/** Checks every pending condition now, for when the document may not live until the next poll. */
export function checkPendingWaits(): void {
  pendingChecks.forEach((checkCondition) => checkCondition());
}
