import type { CancelTimer, Clock } from '../common/Clock';
import { KEY_INTERVAL_RANGE_MS, type Device } from '../configuration/schemas/deviceSchema';
import type { TestReadState } from './DevicesState';
import type { Reading } from './Reading';

export const TEST_READ_TIMEOUT_MS = 30_000;
/** Leaves room for a scanner's jitter above the measured interval. */
const KEY_INTERVAL_MARGIN_FACTOR = 1.5;
const KEY_INTERVAL_STEP_MS = 10;

function suggestMaxKeyIntervalMs(device: Device, keyIntervalMs: number | null): number | null {
  if (keyIntervalMs === null) return null;
  if (keyIntervalMs < device.maxKeyIntervalMs) return null;
  if (keyIntervalMs >= KEY_INTERVAL_RANGE_MS.max) return null;
  const stepCount = Math.ceil((keyIntervalMs * KEY_INTERVAL_MARGIN_FACTOR) / KEY_INTERVAL_STEP_MS);
  return Math.min(stepCount * KEY_INTERVAL_STEP_MS, KEY_INTERVAL_RANGE_MS.max);
}

/** Diverts one reading of one device from the page to Device detail. */
export class TestRead {
  private pending: { deviceId: string; cancelTimer: CancelTimer } | null = null;

  constructor(
    private readonly options: { clock: Clock; onChange(state: TestReadState | null): void },
  ) {}

  start(deviceId: string): void {
    const state: TestReadState = {
      deviceId,
      phase: 'waiting',
      reading: null,
      keyIntervalMs: null,
      suggestedMaxKeyIntervalMs: null,
    };
    this.replaceState(state);
    const cancelTimer = this.options.clock.startTimer(TEST_READ_TIMEOUT_MS, () =>
      this.replaceState({ ...state, phase: 'timedOut' }),
    );
    this.pending = { deviceId, cancelTimer };
  }

  stop(): void {
    this.replaceState(null);
  }

  /** Returns `true` if the test was waiting for `device` and has taken the reading. */
  consumeReading(device: Device, reading: Reading, keyIntervalMs: number | null): boolean {
    if (this.pending?.deviceId !== device.id) return false;
    this.replaceState({
      deviceId: device.id,
      phase: 'received',
      reading,
      keyIntervalMs,
      suggestedMaxKeyIntervalMs: suggestMaxKeyIntervalMs(device, keyIntervalMs),
    });
    return true;
  }

  /** Ends the pending test, if any, and publishes `state`. */
  private replaceState(state: TestReadState | null): void {
    this.pending?.cancelTimer();
    this.pending = null;
    this.options.onChange(state);
  }
}
