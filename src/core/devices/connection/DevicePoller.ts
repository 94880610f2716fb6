import type { CancelTimer, Clock } from '../../common/Clock';
import { decodeEscapes } from '../decodeEscapes';

const POLL_INTERVAL_MS = 1_000;
const MAX_UNANSWERED_POLL_COUNT = 3;

interface DevicePollerOptions {
  pollCommand: string;
  clock: Clock;
  write(bytes: Uint8Array): void;
  /** Called once for each run of `MAX_UNANSWERED_POLL_COUNT` polls without a reply. */
  onUnresponsive(): void;
}

/** Appends CR LF, which most scales expect, unless the command has its own control characters. */
function encodePollCommand(pollCommand: string): Uint8Array {
  const text = decodeEscapes(pollCommand);
  const hasControlCharacter = [...text].some((character) => character < ' ');
  return new TextEncoder().encode(hasControlCharacter ? text : `${text}\r\n`);
}

/** Sends a device's `pollCommand` from construction until `dispose`. */
export class DevicePoller {
  private readonly commandBytes: Uint8Array;
  private unansweredCount = 0;
  private cancelTimer: CancelTimer | null = null;

  constructor(private readonly options: DevicePollerOptions) {
    this.commandBytes = encodePollCommand(options.pollCommand);
    this.sendPoll();
  }

  recordReply(): void {
    this.unansweredCount = 0;
  }

  dispose(): void {
    this.cancelTimer?.();
  }

  private sendPoll(): void {
    const { clock, write, onUnresponsive } = this.options;
    this.cancelTimer = clock.startTimer(POLL_INTERVAL_MS, () => this.sendPoll());
    this.unansweredCount += 1;
    if (this.unansweredCount <= MAX_UNANSWERED_POLL_COUNT) return write(this.commandBytes);
    this.unansweredCount = 0;
    onUnresponsive();
  }
}
