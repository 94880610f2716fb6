import { createTestDecoder, ERROR } from '../../../../test/support/devices/createTestDecoder';
import { listReaderVectors } from '../../../../test/support/devices/listReaderVectors';
import { INCOMPLETE_FRAME_TIMEOUT_MS } from './support/BinaryFramer';

const GLM = { protocol: 'boschGlm', parser: 'distance' } as const;
const DISTANCE_FRAME = 'C05510060054008D97F23F00000000000000004A';

test.each(listReaderVectors('bosch-mt'))('decodes $id', ({ inputHex, expected }) => {
  const measurement = { unit: 'm', step: '0.00001' };
  const { sendHex, clock, listOutcomes } = createTestDecoder(GLM, { measurement });
  sendHex(inputHex);
  clock.advanceByMs(INCOMPLETE_FRAME_TIMEOUT_MS);
  const errors = expected.kind === 'measurementError' ? [ERROR] : [];
  expect(listOutcomes()).toEqual(expected.meters ? [expected.meters.toFixed(5)] : errors);
});

test('enables sync on start', () => {
  const { decoder, writtenHex } = createTestDecoder(GLM);
  decoder.start();
  expect(writtenHex).toEqual(['C0550201001A']);
});

test.each([
  ['a bad checksum', DISTANCE_FRAME.replace(/4A$/, '4B')],
  ['a truncated frame', DISTANCE_FRAME.slice(0, 18)],
])('reports %s and reads the next measurement', (_name, hex) => {
  const { sendHex, listOutcomes } = createTestDecoder(GLM);
  sendHex(hex, DISTANCE_FRAME);
  expect(listOutcomes()).toEqual([ERROR, '1.895']);
});

test('reports a truncated measurement that nothing follows', () => {
  const { sendHex, clock, listOutcomes } = createTestDecoder(GLM);
  sendHex(DISTANCE_FRAME.slice(0, 18));
  clock.advanceByMs(INCOMPLETE_FRAME_TIMEOUT_MS);
  expect(listOutcomes()).toEqual([ERROR]);
});

test('skips noise before a frame', () => {
  const { sendHex, listOutcomes } = createTestDecoder(GLM);
  sendHex('C0FFFF0010C0', DISTANCE_FRAME);
  expect(listOutcomes()).toEqual(['1.895']);
});
