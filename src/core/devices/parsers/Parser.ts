import type { Clock } from '../../common/Clock';
import type { Device } from '../../configuration/schemas/deviceSchema';
import type { MeasurementSettings } from '../../configuration/schemas/measurementSchema';
import type { ErrorReading, Reading, ValueReading } from '../Reading';

/** What a parser keeps from one connection of its device to the next. */
export interface ParserMemory {
  /** The weight that was posted for the load that is still on the scale. */
  postedWeight?: string;
}

export interface ParserContext {
  device: Device;
  memory: ParserMemory;
  clock: Clock;
  getMeasurement(): MeasurementSettings;
  emitReading(reading: Reading): void;
}

/** Turns frames into readings. One instance serves one connection. */
export interface Parser {
  /** Called when the connection has opened. */
  start?(): void;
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
