import { createTestDecoder, ERROR } from '../../../../test/support/devices/createTestDecoder';
import { listReaderVectors } from '../../../../test/support/devices/listReaderVectors';

const DISTO = { protocol: 'leicaDisto', parser: 'distance' } as const;

test.each(listReaderVectors('leica-disto'))('decodes $id', ({ inputHex, expected }) => {
  const { sendHex, listOutcomes } = createTestDecoder({ protocol: 'leicaDisto' });
  sendHex(inputHex);
  expect(listOutcomes()).toEqual([expected.error ? ERROR : String(expected.meters)]);
});

test.each([
  ['NaN', '0000C07F'],
  ['infinity', '0000807F'],
  ['a negative distance', '000080BF'],
  ['zero', '00000000'],
])('reports %s as an error', (_name, hex) => {
  const { sendHex, listOutcomes } = createTestDecoder(DISTO);
  sendHex(hex);
  expect(listOutcomes()).toEqual([ERROR]);
});

test('does not join a truncated frame with the next one', () => {
  const { sendHex, listOutcomes } = createTestDecoder(DISTO);
  sendHex('5BD34C', '5BD34C40');
  expect(listOutcomes()).toEqual([ERROR, '3.200']);
});

test('rounds a half up although its float32 lies below it', () => {
  const { decoder, listOutcomes } = createTestDecoder(DISTO);
  decoder.pushBytes(new Uint8Array(Float32Array.of(1.0005).buffer));
  expect(listOutcomes()).toEqual(['1.001']);
});
