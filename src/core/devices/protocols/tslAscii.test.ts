import { createTestDecoder } from '../../../../test/support/devices/createTestDecoder';
import { listReaderVectors } from '../../../../test/support/devices/listReaderVectors';
import { SILENT_READER_TIMEOUT_MS } from './support/Inventory';
import { TSL_POLL_DELAY_MS } from './tslAscii';

const TSL = { protocol: 'tslAscii' } as const;
const INVENTORY_HEX = '2E69760D0A';
const ABORT_HEX = '2E61620D0A';

test.each(listReaderVectors('tsl-ascii2'))('decodes $id', ({ inputText, expected }) => {
  const { sendText, listOutcomes } = createTestDecoder(TSL);
  sendText(inputText);
  expect(listOutcomes()).toEqual([...expected.tags.map(({ epc }) => epc), ...expected.barcodes]);
});

test('posts a tag once across responses', () => {
  const { sendLines, listOutcomes } = createTestDecoder(TSL);
  sendLines('EP: A001', 'OK:', '', 'EP: A001', 'EP: A002', 'OK:');
  expect(listOutcomes()).toEqual(['A001', 'A002']);
});

test('posts a tag again once the reader has confirmed the stop', () => {
  const { decoder, sendLines, listOutcomes } = createTestDecoder(TSL);
  decoder.inventory.start();
  sendLines('EP: A001');
  decoder.inventory.stop();
  sendLines('EP: A001', 'OK:', 'CS: .ab', 'OK:', 'EP: A001');
  expect(listOutcomes()).toEqual(['A001', 'A001']);
});

test('posts a repeated barcode each time', () => {
  const { sendLines, listOutcomes } = createTestDecoder(TSL);
  sendLines('BC: 123', 'OK:', 'BC: 123', 'OK:');
  expect(listOutcomes()).toEqual(['123', '123']);
});

test('reports a reader error with its message', () => {
  const { sendLines, readings } = createTestDecoder(TSL);
  sendLines('CS: .iv', 'ME: Battery too low', 'ER:010');
  expect(readings).toMatchObject([{ errorText: 'Reader error 010. Battery too low' }]);
});

test('drops stray 00 and FF bytes', () => {
  const { sendHex, sendText, listOutcomes } = createTestDecoder(TSL);
  sendHex('00FFFFFF');
  sendText('EP: A0\x0001\r\n');
  expect(listOutcomes()).toEqual(['A001']);
});

test('ignores an EPC that ran into the next line', () => {
  const { sendLines, readings } = createTestDecoder(TSL);
  sendLines('EP: A0RI: -64');
  expect(readings).toEqual([]);
});

test('repeats the inventory command after each response until it is stopped', () => {
  const { decoder, sendLines, clock, writtenHex } = createTestDecoder(TSL);
  decoder.inventory.start();
  sendLines('ER:005');
  clock.advanceByMs(TSL_POLL_DELAY_MS);
  decoder.inventory.stop();
  sendLines('OK:');
  clock.advanceByMs(SILENT_READER_TIMEOUT_MS);
  expect(writtenHex).toEqual([INVENTORY_HEX, INVENTORY_HEX, ABORT_HEX]);
});
