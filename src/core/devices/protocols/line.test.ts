import { createTestDecoder, ERROR } from '../../../../test/support/devices/createTestDecoder';
import { listReaderVectors } from '../../../../test/support/devices/listReaderVectors';
import { MAX_FRAME_BYTES } from '../frameLimits';

test('ends a line at CR, LF or CRLF and ignores empty lines', () => {
  const { sendText, listOutcomes } = createTestDecoder();
  sendText('A\rB\n\r\n\nC\r', '\nD');
  expect(listOutcomes()).toEqual(['A', 'B', 'C']);
});

test('decodes a character that is split across chunks', () => {
  const { sendHex, listOutcomes } = createTestDecoder();
  sendHex('42C3', 'A90A');
  expect(listOutcomes()).toEqual(['Bé']);
});

test('keeps GS and spaces', () => {
  const { sendLines, listOutcomes } = createTestDecoder();
  sendLines(' 10AB\x1d21 ');
  expect(listOutcomes()).toEqual([' 10AB\x1d21 ']);
});

test('accepts a line of exactly the limit', () => {
  const { sendLines, listOutcomes } = createTestDecoder();
  sendLines('x'.repeat(MAX_FRAME_BYTES));
  expect(listOutcomes()).toEqual(['x'.repeat(MAX_FRAME_BYTES)]);
});

test('counts the limit in bytes, not characters', () => {
  const { sendLines, listOutcomes } = createTestDecoder();
  sendLines('é'.repeat(MAX_FRAME_BYTES / 2 + 1));
  expect(listOutcomes()).toEqual([ERROR]);
});

test('reports an oversized line once and discards it through its terminator', () => {
  const { sendText, listOutcomes } = createTestDecoder();
  sendText('x'.repeat(5000), 'x'.repeat(5000), 'tail\r\nA1\r\n');
  expect(listOutcomes()).toEqual([ERROR, 'A1']);
});

test('reports invalid UTF-8 instead of posting replacement characters', () => {
  const { sendHex, listOutcomes } = createTestDecoder();
  sendHex('41E0FE420D', '41310D');
  expect(listOutcomes()).toEqual([ERROR, 'A1']);
});

describe('telnet', () => {
  const negotiations = listReaderVectors('telnet').filter(({ expected }) => !expected.dataHex);

  test.each(negotiations)('drops $id inside a line', ({ inputHex }) => {
    const { sendHex, listOutcomes } = createTestDecoder();
    sendHex('41', inputHex, '310D');
    expect(listOutcomes()).toEqual(['A1']);
  });

  test('treats an escaped FF as data, which is not UTF-8', () => {
    const { sendHex, readings } = createTestDecoder();
    sendHex('41FFFF420D');
    expect(readings).toMatchObject([{ kind: 'error', rawValue: '41 FF 42' }]);
  });

  test('drops the NUL that follows a bare CR', () => {
    const { sendText, listOutcomes } = createTestDecoder();
    sendText('A1\r\0B2\r\0');
    expect(listOutcomes()).toEqual(['A1', 'B2']);
  });

  test('abandons a subnegotiation that never ends', () => {
    const { sendHex, sendLines, clock, listOutcomes } = createTestDecoder();
    sendHex('FFFA01');
    clock.advanceByMs(1500);
    sendLines('A1');
    expect(listOutcomes()).toEqual(['A1']);
  });
});

describe('adapter banners', () => {
  test.each(listReaderVectors('wifly'))('removes $id', ({ inputText, expected }) => {
    const { sendText, listOutcomes } = createTestDecoder();
    sendText(inputText);
    expect(listOutcomes()).toEqual(expected.lines);
  });

  test('removes the ser2net banner', () => {
    const { sendLines, listOutcomes } = createTestDecoder();
    sendLines(
      '',
      'ser2net port tcp,2000 device serialdev, /dev/ttyS0 (Debian GNU/Linux)',
      '',
      'A1',
    );
    expect(listOutcomes()).toEqual(['A1']);
  });

  test('reports a busy adapter', () => {
    const { sendLines, listOutcomes } = createTestDecoder();
    sendLines('Port already in use');
    expect(listOutcomes()).toEqual([ERROR]);
  });

  test('keeps a later barcode that reads like a banner', () => {
    const { sendLines, listOutcomes } = createTestDecoder();
    sendLines('A1', '*HELLO*');
    expect(listOutcomes()).toEqual(['A1', '*HELLO*']);
  });
});
