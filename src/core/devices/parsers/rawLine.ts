import type { CreateParser } from './Parser';

export const createRawLineParser: CreateParser = ({ emitReading }) => ({
  parseText: (text, rawValue) => emitReading({ kind: 'value', rawValue, parsedValue: text }),
});
