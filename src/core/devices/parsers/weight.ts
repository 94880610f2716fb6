import type { CancelTimer } from '../../common/Clock';
import type { ErrorReading } from '../Reading';
import { parseScaleLine, type ScaleWeight } from './parseScaleLine';
import type { CreateParser, Parser, ParserContext } from './Parser';

/** A line that follows a longer pause comes from the print key, not from a stream. */
const MAX_STREAM_INTERVAL_MS = 1000;
/** A first line that arrives this soon after connecting may have begun before the connection. */
const MAX_PARTIAL_LINE_DELAY_MS = 250;
/** Also matches the end of a line in another format: `29.07 g` of the unstable `S D 129.07 g`. */
const HEADERLESS_LINE_PATTERN = /^[^A-Z]/;
const UNSTABLE_WEIGHT_TEXT = 'Weight was not stable. Let it settle and send it again.';

export const createWeightParser: CreateParser = (context) => new WeightParser(context);

/** Posts each load of a streaming or polled scale once, and each press of the print key. */
class WeightParser implements Parser {
  private startTimeMs = -Infinity;
  private lastLineTimeMs: number | null = null;
  private hasPostedLoad = false;
  /** The errors reported since the scale was last at zero or posted a weight. */
  private readonly reportedErrorTexts = new Set<string>();
  private cancelUnstableTimer: CancelTimer | null = null;

  constructor(private readonly context: ParserContext) {}

  start(): void {
    this.startTimeMs = this.context.clock.getMonotonicTimeMs();
  }

  parseText(text: string, rawValue: string): void {
    const { clock, device, memory } = this.context;
    const timeMs = clock.getMonotonicTimeMs();
    const isFirstLine = this.lastLineTimeMs === null;
    const followsPause = timeMs - (this.lastLineTimeMs ?? timeMs) > MAX_STREAM_INTERVAL_MS;
    this.lastLineTimeMs = timeMs;
    this.cancelUnstableTimer?.();

    // The answers of a polled scale are about a second apart, so a pause says nothing about them.
    const isPolled = Boolean(device.pollCommand);
    // A scale in keyboard mode cannot stream.
    const isKeyboard = device.kind === 'keyboard';
    const isPrintKey = isKeyboard || (followsPause && !isPolled);
    if (isPrintKey) this.reportedErrorTexts.clear();

    if (isFirstLine) {
      const delayMs = timeMs - this.startTimeMs;
      if (delayMs <= MAX_PARTIAL_LINE_DELAY_MS && HEADERLESS_LINE_PATTERN.test(text)) return;
      // A stream resumes at once after a reconnection, so a later line comes from the print key.
      if (delayMs > MAX_STREAM_INTERVAL_MS && !isPolled) memory.postedWeight = undefined;
    }

    const line = parseScaleLine(text);
    if (line.kind === 'error') return this.reportErrorOnce({ ...line, rawValue });

    const isZero = Number(line.value) === 0;
    if (isZero) this.clearLoad();
    if (!line.isStable) {
      const error: ErrorReading = { kind: 'error', rawValue, errorText: UNSTABLE_WEIGHT_TEXT };
      if (isKeyboard) this.reportErrorOnce(error);
      else if (isPrintKey || (isFirstLine && !isPolled)) this.reportErrorUnlessStreaming(error);
    } else if (isPrintKey || !isZero) {
      this.handleStableWeight(line, rawValue, isPrintKey);
    }
  }

  dispose(): void {
    this.cancelUnstableTimer?.();
  }

  private clearLoad(): void {
    this.hasPostedLoad = false;
    this.context.memory.postedWeight = undefined;
    this.reportedErrorTexts.clear();
  }

  private handleStableWeight(weight: ScaleWeight, rawValue: string, isPrintKey: boolean): void {
    const { value, unit } = weight;
    const { device, memory } = this.context;
    const { weightUnit } = device;
    if (unit !== weightUnit) {
      const errorText = `Scale sent ${unit}, but this device is set to ${weightUnit}. Change one of them.`;
      this.reportErrorOnce({ kind: 'error', rawValue, errorText, receivedUnit: unit ?? undefined });
    } else if (isPrintKey || !this.hasPostedLoad) {
      this.hasPostedLoad = Number(value) !== 0;
      this.reportedErrorTexts.clear();
      // The previous connection posted this load.
      if (!isPrintKey && value === memory.postedWeight) return;
      memory.postedWeight = value;
      this.context.emitReading({ kind: 'value', rawValue, parsedValue: value, unit });
    }
  }

  /** An unstable line that no other follows was a press of the print key, and nothing was posted. */
  private reportErrorUnlessStreaming(error: ErrorReading): void {
    this.cancelUnstableTimer = this.context.clock.startTimer(MAX_STREAM_INTERVAL_MS, () =>
      this.reportErrorOnce(error),
    );
  }

  private reportErrorOnce(reading: ErrorReading): void {
    if (this.reportedErrorTexts.has(reading.errorText)) return;
    this.reportedErrorTexts.add(reading.errorText);
    this.context.emitReading(reading);
  }
}
