import type { Device } from '../../configuration/schemas/deviceSchema';
import { createDistanceParser } from './distance';
import { createEpcParser } from './epc';
import { createHexUidParser } from './hexUid';
import { createNdefTextParser } from './ndefText';
import { createNumberParser } from './number';
import type { CreateParser } from './Parser';
import { createRawLineParser } from './rawLine';
import { createWeightParser } from './weight';
import { createWiegandParser } from './wiegand';

export const PARSERS: Record<Device['parser'], CreateParser> = {
  rawLine: createRawLineParser,
  hexUid: createHexUidParser,
  ndefText: createNdefTextParser,
  distance: createDistanceParser,
  weight: createWeightParser,
  number: createNumberParser,
  epc: createEpcParser,
  wiegand: createWiegandParser,
};
