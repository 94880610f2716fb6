// React Native's AbortSignal has neither `reason` nor `throwIfAborted`.

/** Calls `callback` when `signal` aborts, or at once if it already has. */
export function runOnAbort(signal: AbortSignal, callback: () => void): void {
  if (signal.aborted) callback();
  else signal.addEventListener('abort', callback, { once: true });
}

export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('The operation was aborted');
}
