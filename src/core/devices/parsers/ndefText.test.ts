import {
  createTestDecoder,
  decodeLine,
  ERROR,
} from '../../../../test/support/devices/createTestDecoder';
import { listReaderVectors } from '../../../../test/support/devices/listReaderVectors';
import { IDLE_TIMEOUT_MS } from '../protocols/idleTimeout';

describe.each(listReaderVectors('ndef-message'))('$id', ({ inputHex, expected }) => {
  const expectedValue = expected.text ?? expected.uri ?? ERROR;

  test('is parsed from hex', () => {
    expect(decodeLine({ parser: 'ndefText' }, inputHex)).toEqual([expectedValue]);
  });

  test('is parsed from bytes', () => {
    const { sendHex, listOutcomes } = createTestDecoder({ parser: 'ndefText' });
    sendHex(inputHex, '0D0A');
    expect(listOutcomes()).toEqual([expectedValue]);
  });
});

test('parses bytes that hold FF, CR and LF when a pause frames them', () => {
  const { sendHex, clock, listOutcomes } = createTestDecoder({
    protocol: 'idleTimeout',
    parser: 'ndefText',
  });
  sendHex('D1010D5482656EFFFE41000A0042004300');
  clock.advanceByMs(IDLE_TIMEOUT_MS);
  expect(listOutcomes()).toEqual(['A\nBC']);
});

test.each(['D00000', 'D10103540265 6E', 'hello'])('reports %s, which holds no text', (line) => {
  expect(decodeLine({ parser: 'ndefText' }, line)).toEqual([ERROR]);
});
