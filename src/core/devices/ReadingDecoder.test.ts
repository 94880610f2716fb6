import { hexToBytes } from '@noble/hashes/utils.js';
import * as fc from 'fast-check';
import {
  createTestDecoder,
  decodeLine,
  ERROR,
} from '../../../test/support/devices/createTestDecoder';
import { listReaderVectors } from '../../../test/support/devices/listReaderVectors';
import { ERROR_REMINDER_INTERVAL_MS, MAX_REPEATED_ERROR_COUNT } from './ErrorThrottle';
import { PARSERS } from './parsers';
import { PROTOCOLS } from './protocols';

describe('stripping', () => {
  test.each([
    ['removes each once', { stripPrefix: 'A', stripSuffix: 'Z' }, 'AA1ZZ', ['A1Z']],
    ['is literal', { stripPrefix: '.*', stripSuffix: '$' }, 'AB$', ['AB']],
    ['accepts escapes', { stripPrefix: '\\x02', stripSuffix: '\\t' }, '\x02A1\t', ['A1']],
    ['keeps an unknown escape', { stripPrefix: '\\q\\\\t' }, '\\q\\tA1', ['A1']],
    ['applies only at the ends', { stripPrefix: '1', stripSuffix: 'A' }, 'A1', ['A1']],
    ['precedes the parser', { stripPrefix: 'UID=', parser: 'hexUid' }, 'UID=04:a1', ['04A1']],
    ['ignores a line with nothing left', { stripPrefix: 'A' }, 'A', []],
  ])('%s', (_name, deviceFields, line, expected) => {
    expect(decodeLine(deviceFields, line)).toEqual(expected);
  });

  test('leaves the raw value whole', () => {
    const { decoder, readings } = createTestDecoder({ stripPrefix: ']C1' });
    decoder.pushText(']C1123');
    expect(readings).toEqual([{ kind: 'value', rawValue: ']C1123', parsedValue: '123' }]);
  });
});

test('refuses oversized text that needs no framing', () => {
  const { decoder, listOutcomes } = createTestDecoder();
  decoder.pushText('x'.repeat(4097));
  expect(listOutcomes()).toEqual([ERROR]);
});

describe('a stream of errors', () => {
  function streamErrors(durationMs: number) {
    const sensor = createTestDecoder({ parser: 'number' });
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 100) {
      sensor.sendLines('NO PROBE');
      sensor.clock.advanceByMs(100);
    }
    return sensor;
  }

  test('is reported a few times and then only as a reminder', () => {
    const { readings } = streamErrors(ERROR_REMINDER_INTERVAL_MS + 5000);
    expect(readings).toHaveLength(MAX_REPEATED_ERROR_COUNT + 1);
  });

  test('does not hide an error after a pause', () => {
    const { clock, sendLines, readings } = streamErrors(5000);
    clock.advanceByMs(2000);
    sendLines('NO PROBE');
    expect(readings).toHaveLength(MAX_REPEATED_ERROR_COUNT + 1);
  });

  test('does not hide a value, or an error after it', () => {
    const { sendLines, listOutcomes } = streamErrors(5000);
    sendLines('1.5', 'NO PROBE');
    expect(listOutcomes().slice(-2)).toEqual(['1.5', ERROR]);
  });
});

describe('properties', () => {
  // leicaDisto is absent: its frame is the BLE indication itself.
  const VECTOR_PROTOCOLS = {
    line: ['telnet', 'wifly', 'mt-sics', 'cas'],
    stxEtx: ['telnet', 'rdm6300'],
    idleTimeout: ['telnet', 'mileseey'],
    boschGlm: ['bosch-mt'],
    tslAscii: ['telnet', 'tsl-ascii2'],
    r200: ['r200'],
    pn532: ['pn532'],
  };
  const FLUSH_MS = 2000;

  function createStreamArbitrary(vectorProtocols: string[]) {
    const frames = listReaderVectors(...vectorProtocols).map(({ inputHex, inputText }) =>
      inputHex ? hexToBytes(inputHex) : new TextEncoder().encode(inputText),
    );
    const frame = fc.constantFrom(...frames);
    const truncatedFrame = fc.tuple(frame, fc.nat(20)).map(([bytes, end]) => bytes.slice(0, end));
    return fc
      .array(fc.oneof(frame, frame, truncatedFrame, fc.uint8Array({ maxLength: 8 })))
      .map((parts) => Uint8Array.from(parts.flatMap((part) => [...part])));
  }

  function decodeChunks(deviceFields, stream: Uint8Array, chunkLengths: number[]) {
    const { decoder, clock, readings } = createTestDecoder(deviceFields);
    let offset = 0;
    for (const chunkLength of [...chunkLengths, stream.length]) {
      decoder.pushBytes(stream.subarray(offset, offset + chunkLength));
      offset += chunkLength;
    }
    clock.advanceByMs(FLUSH_MS);
    return readings;
  }

  test.each(Object.entries(VECTOR_PROTOCOLS))(
    '%s gives the same readings for any split',
    (protocol, vectorProtocols) => {
      const chunkLengths = fc.array(fc.nat(12), { maxLength: 60, size: 'max' });
      const property = fc.property(
        createStreamArbitrary(vectorProtocols),
        chunkLengths,
        (stream, lengths) => {
          expect(decodeChunks({ protocol }, stream, lengths)).toEqual(
            decodeChunks({ protocol }, stream, []),
          );
        },
      );
      fc.assert(property, { seed: 4, numRuns: 150 });
    },
  );

  test.each(Object.keys(PROTOCOLS))('%s never throws on random bytes', (protocol) => {
    const parser = fc.constantFrom(...Object.keys(PARSERS));
    const stream = fc.uint8Array({ maxLength: 400, size: 'max' });
    const property = fc.property(
      parser,
      stream,
      fc.array(fc.nat(8)),
      (parserName, bytes, lengths) => {
        expect(() => decodeChunks({ protocol, parser: parserName }, bytes, lengths)).not.toThrow();
      },
    );
    fc.assert(property, { seed: 5, numRuns: 100 });
  });

  test.each(Object.keys(PARSERS))('%s never throws on random text', (parser) => {
    const text = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ unit: fc.constantFrom(...'0019+-., emkg/') }),
      fc.stringMatching(/^3[0134][0-9A-F]{22}$/),
    );
    const property = fc.property(text, (value) => {
      expect(() => createTestDecoder({ parser }).decoder.pushText(value)).not.toThrow();
    });
    fc.assert(property, { seed: 6, numRuns: 300 });
  });
});
