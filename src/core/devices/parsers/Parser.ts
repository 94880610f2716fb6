import type { Clock } from '../../common/Clock';
import type { Device } from '../../configuration/schemas/deviceSchema';
import type { MeasurementSettings } from '../../configuration/schemas/measurementSchema';
import type { ErrorReading, Reading, ValueReading } from '../Reading';

export interface ParserContext {
  device: Device;
  clock: Clock;
  getMeasurement(): MeasurementSettings;
  emitReading(reading: Reading): void;
}

/** Turns frames into readings. One instance serves one connection. */
export interface Parser {
  /** `text` is the frame without its prefix and suffix, and is never empty. */
  parseText(text: string, rawValue: string): void;
  dispose?(): void;
}

export type CreateParser = (context: ParserContext) => Parser;

export type ParseResult = Omit<ValueReading, 'rawValue'> | Omit<ErrorReading, 'rawValue'>;

/** Defines a parser that gives exactly one reading for each frame and keeps no state. */
export function defineParser(
  parse: (text: string, context: ParserContext) => ParseResult,
): CreateParser {
  return (context) => ({
    parseText: (text, rawValue) => context.emitReading({ ...parse(text, context), rawValue }),
  });
}
