import {
  createTestDeviceManager,
  READER_ID,
  TCP_READER,
} from '../../../test/support/devices/createTestDeviceManager';
import { encodeText } from '../../../test/support/encodeText';
import { DEFAULT_KEYBOARD_DEVICE } from '../configuration/keyboardDevice';
import { TEST_READ_TIMEOUT_MS } from './TestRead';

async function startTestRead(deviceId = READER_ID) {
  const context = await createTestDeviceManager({ ...TCP_READER, parser: 'hexUid' });
  context.devices.startTestRead(deviceId);
  return { ...context, getTestRead: () => context.devices.store.getState().testRead };
}

test('consumes one reading and lets the next one through', async () => {
  const { tcp, getTestRead, listValues } = await startTestRead();

  tcp.emitBytes(encodeText('04:a1\r\n05:b2\r\n'));

  expect(getTestRead()).toMatchObject({
    phase: 'received',
    reading: { rawValue: '04:a1', parsedValue: '04A1' },
  });
  expect(listValues()).toEqual(['05B2']);
});

test('consumes a reading that the parser rejects', async () => {
  const { tcp, getTestRead, readings } = await startTestRead();

  tcp.emitBytes(encodeText('not hex\r\n'));

  expect(getTestRead().reading.kind).toBe('error');
  expect(readings).toEqual([]);
});

test("lets another device's reading through", async () => {
  const { tcp, getTestRead, listValues } = await startTestRead(DEFAULT_KEYBOARD_DEVICE.id);

  tcp.emitBytes(encodeText('04\r\n'));

  expect(getTestRead().phase).toBe('waiting');
  expect(listValues()).toEqual(['04']);
});

test('consumes nothing after its timeout', async () => {
  const { clock, tcp, getTestRead, listValues } = await startTestRead();

  clock.advanceByMs(TEST_READ_TIMEOUT_MS);
  tcp.emitBytes(encodeText('04\r\n'));

  expect(getTestRead().phase).toBe('timedOut');
  expect(listValues()).toEqual(['04']);
});

test('consumes nothing after it is stopped', async () => {
  const { devices, tcp, getTestRead, listValues } = await startTestRead();

  devices.stopTestRead();
  tcp.emitBytes(encodeText('04\r\n'));

  expect(getTestRead()).toBeNull();
  expect(listValues()).toEqual(['04']);
});

test.each([
  [8, null],
  [45, 70],
  [180, 200],
  [250, null],
])('for a key interval of %d ms suggests the limit %p', async (medianIntervalMs, expected) => {
  const { devices, getTestRead } = await startTestRead(DEFAULT_KEYBOARD_DEVICE.id);

  devices.handleKeyboardScan({ text: 'A1', medianIntervalMs, isIncomplete: false });

  expect(getTestRead()).toMatchObject({
    keyIntervalMs: medianIntervalMs,
    suggestedMaxKeyIntervalMs: expected,
  });
});
