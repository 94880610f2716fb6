import { hexToBytes } from '@noble/hashes/utils.js';
import * as fc from 'fast-check';
import { listReaderVectors } from '../../../../test/support/devices/listReaderVectors';
import { formatHex } from '../bytes';
import { decodeNdefMessage, encodeNdefMessage } from './ndefMessage';
import { decodeTextPayload, decodeUriPayload, encodeUriPayload } from './ndefPayloads';

test.each(listReaderVectors('ndef-text-payload'))('decodes $id', ({ inputHex, expected }) => {
  expect(decodeTextPayload(hexToBytes(inputHex))).toBe(expected.text);
});

describe.each(listReaderVectors('ndef-uri-payload'))('$id', ({ inputHex, expected }) => {
  test('is decoded', () => {
    expect(decodeUriPayload(hexToBytes(inputHex))).toBe(expected.uri);
  });

  test('is encoded', () => {
    expect(formatHex(encodeUriPayload(expected.uri))).toBe(inputHex);
  });
});

test('encodes a text record as published', () => {
  const message = encodeNdefMessage([{ kind: 'text', payload: 'BIN-42' }]);
  expect(formatHex(message)).toBe('D101095402656E42494E2D3432');
});

test.each([
  ['after a record of another type', '92030161 2F6278 510104 5402656E41', 'A'],
  ['with an ID', 'D9010401 54 07 02656E41', 'A'],
  ['in chunks', 'B1010454 02656E41 56000142', 'AB'],
  ['in a smart poster', 'D1020A5370 D101065504612E636F6D', 'https://a.com'],
])('finds a record %s', (_name, hex, payload) => {
  expect(decodeNdefMessage(hexToBytes(hex.replaceAll(' ', '')))).toMatchObject([{ payload }]);
});

const recordsArbitrary = fc.array(
  fc.record({
    kind: fc.constantFrom('text', 'uri'),
    payload: fc.string({ unit: 'grapheme', maxLength: 120, size: 'max' }),
  }),
  { minLength: 1, maxLength: 3 },
);

test('decodes what it encodes', () => {
  const property = fc.property(recordsArbitrary, (records) => {
    expect(decodeNdefMessage(encodeNdefMessage(records))).toEqual(records);
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
});

test('refuses every truncation of a message', () => {
  const property = fc.property(recordsArbitrary, fc.nat(), (records, position) => {
    const message = encodeNdefMessage(records);
    const truncated = message.subarray(0, 1 + (position % (message.length - 1)));
    expect(() => decodeNdefMessage(truncated)).toThrow('damaged or incomplete');
  });
  fc.assert(property, { seed: 2, numRuns: 50 });
});
