import type { Clock } from '../common/Clock';
import type { Device } from '../configuration/schemas/deviceSchema';
import type { MeasurementSettings } from '../configuration/schemas/measurementSchema';
import { decodeEscapes } from './decodeEscapes';
import { ErrorThrottle } from './ErrorThrottle';
import { ERROR_PREVIEW_LENGTH, MAX_FRAME_BYTES, OVERSIZED_FRAME_TEXT } from './frameLimits';
import type { NdefTagAccess } from './ndef/NdefTagAccess';
import { PARSERS } from './parsers';
import type { ParserMemory } from './parsers/Parser';
import { PROTOCOLS } from './protocols';
import type { InventoryControl } from './protocols/Protocol';
import type { Reading } from './Reading';

interface ReadingDecoderOptions {
  device: Device;
  memory?: ParserMemory;
  getMeasurement(): MeasurementSettings;
  clock: Clock;
  write(bytes: Uint8Array): void;
  onReading(reading: Reading): void;
}

/** Runs the data of one connection through protocol, stripping and parser. */
export interface ReadingDecoder {
  /** Sends the protocol's opening commands. */
  start(): void;
  pushBytes(bytes: Uint8Array): void;
  /** Takes a value that needs no framing, such as a keyboard scan. */
  pushText(text: string): void;
  /** Discards an incomplete frame and stops all timers. No reading follows. */
  dispose(): void;
  inventory: InventoryControl | null;
  tagAccess: NdefTagAccess | null;
}

export function createReadingDecoder(options: ReadingDecoderOptions): ReadingDecoder {
  const { device, memory = {}, getMeasurement, clock, write, onReading } = options;
  const prefix = decodeEscapes(device.stripPrefix);
  const suffix = decodeEscapes(device.stripSuffix);
  const errorThrottle = new ErrorThrottle(clock);
  let isDisposed = false;

  function emitReading(reading: Reading): void {
    if (!isDisposed && errorThrottle.admitReading(reading)) onReading(reading);
  }

  function emitError(errorText: string, rawValue: string): void {
    emitReading({ kind: 'error', rawValue, errorText });
  }

  function emitFrame(frameText: string, rawValue: string): void {
    let text = frameText;
    if (prefix && text.startsWith(prefix)) text = text.slice(prefix.length);
    if (suffix && text.endsWith(suffix)) text = text.slice(0, -suffix.length);
    if (text !== '') parser.parseText(text, rawValue);
  }

  const parser = PARSERS[device.parser]({ device, memory, clock, getMeasurement, emitReading });
  const expectsNdef = device.parser === 'ndefText';
  const protocol = PROTOCOLS[device.protocol]({ clock, expectsNdef, write, emitFrame, emitError });

  return {
    start() {
      parser.start?.();
      protocol.start?.();
    },
    pushBytes: (bytes) => protocol.pushBytes(bytes),
    pushText(text) {
      if (text.length <= MAX_FRAME_BYTES) emitFrame(text, text);
      else emitError(OVERSIZED_FRAME_TEXT, text.slice(0, ERROR_PREVIEW_LENGTH));
    },
    dispose() {
      isDisposed = true;
      protocol.dispose?.();
      parser.dispose?.();
    },
    inventory: protocol.inventory ?? null,
    tagAccess: protocol.tagAccess ?? null,
  };
}
