import { createTestDecoder, ERROR } from '../../../../test/support/devices/createTestDecoder';
import { listReaderVectors } from '../../../../test/support/devices/listReaderVectors';
import { INCOMPLETE_FRAME_TIMEOUT_MS } from './support/BinaryFramer';
import { SILENT_READER_TIMEOUT_MS } from './support/Inventory';

const R200 = { protocol: 'r200' } as const;
const EPC = 'E28068900000500E88C6A4A7';
const TAG_FRAME = `AA02220011C73000${EPC}119B29DD`;
const POLL_FRAME = 'AA0027000322FFFF4ADD';

test.each(listReaderVectors('r200'))('decodes $id', ({ inputHex, expected }) => {
  const { sendHex, listOutcomes } = createTestDecoder(R200);
  sendHex(inputHex);
  expect(listOutcomes()).toEqual(expected.epc ? [expected.epc] : []);
});

test('posts a tag once until the module confirms a stop', () => {
  const { sendHex, listOutcomes } = createTestDecoder(R200);
  sendHex(TAG_FRAME, TAG_FRAME, 'AA01280001002ADD', TAG_FRAME);
  expect(listOutcomes()).toEqual([EPC, EPC]);
});

test('reads a tag that follows a truncated frame', () => {
  const { sendHex, listOutcomes } = createTestDecoder(R200);
  sendHex(TAG_FRAME.slice(0, 20), TAG_FRAME);
  expect(listOutcomes()).toEqual([EPC]);
});

test('reads a tag that follows noise announcing a longer frame', () => {
  const { sendHex, clock, listOutcomes } = createTestDecoder(R200);
  sendHex('AA02220040', TAG_FRAME);
  clock.advanceByMs(INCOMPLETE_FRAME_TIMEOUT_MS);
  expect(listOutcomes()).toEqual([EPC]);
});

test('reports an error frame other than "no tag"', () => {
  const { sendHex, listOutcomes } = createTestDecoder(R200);
  sendHex('BB01FF000117187E');
  expect(listOutcomes()).toEqual([ERROR]);
});

test('sends both variants of a command until the module has answered', () => {
  const { decoder, sendHex, writtenHex } = createTestDecoder(R200);
  decoder.inventory.start();
  sendHex('BB01FF000115167E');
  decoder.inventory.stop();
  expect(writtenHex).toEqual([POLL_FRAME, 'BB0027000322FFFF4A7E', 'BB00280000287E']);
});

test('polls again only after the module has gone silent', () => {
  const { decoder, sendHex, clock, writtenHex } = createTestDecoder(R200);
  sendHex(TAG_FRAME);
  decoder.inventory.start();
  sendHex(TAG_FRAME);
  clock.advanceByMs(2 * SILENT_READER_TIMEOUT_MS);
  expect(writtenHex).toEqual([POLL_FRAME, POLL_FRAME]);
});
