export type CancelTimer = () => void;

export interface Clock {
  /** Returns milliseconds since the Unix epoch. The user can change this clock. */
  getWallTimeMs(): number;
  /** Returns milliseconds since an arbitrary origin. The value never decreases. */
  getMonotonicTimeMs(): number;
  startTimer(delayMs: number, callback: () => void): CancelTimer;
}

export const systemClock: Clock = {
  getWallTimeMs: () => Date.now(),
  getMonotonicTimeMs: () => performance.now(),
  startTimer(delayMs, callback) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
