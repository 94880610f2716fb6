import { createTestDecoder, ERROR } from '../../../../test/support/devices/createTestDecoder';
import { listReaderVectors } from '../../../../test/support/devices/listReaderVectors';

test.each(listReaderVectors('rdm6300'))('frames $id', ({ inputHex, expected }) => {
  const { sendHex, listOutcomes } = createTestDecoder({ protocol: 'stxEtx' });
  sendHex(inputHex);
  expect(listOutcomes()).toEqual([`${expected.id}D1`]);
});

test('ignores bytes outside a frame', () => {
  const { sendText, listOutcomes } = createTestDecoder({ protocol: 'stxEtx' });
  sendText('noise\x03\x02A1\x03more\r\n\x02\x03');
  expect(listOutcomes()).toEqual(['A1']);
});

test('reports a frame whose ETX was lost and reads the next one', () => {
  const { sendText, listOutcomes } = createTestDecoder({ protocol: 'stxEtx' });
  sendText('\x02A', '\x02B2\x03');
  expect(listOutcomes()).toEqual([ERROR, 'B2']);
});

test('reports an oversized frame once', () => {
  const { sendText, listOutcomes } = createTestDecoder({ protocol: 'stxEtx' });
  sendText('\x02', 'x'.repeat(9000), '\x02B2\x03');
  expect(listOutcomes()).toEqual([ERROR, 'B2']);
});
