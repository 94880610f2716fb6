import { createTestDecoder } from '../../../../test/support/createTestDecoder';
import { IDLE_TIMEOUT_MS } from './idleTimeout';

test('joins chunks until the device pauses', () => {
  const { sendText, clock, listOutcomes } = createTestDecoder({ protocol: 'idleTimeout' });
  sendText('A');
  clock.advanceByMs(IDLE_TIMEOUT_MS - 1);
  sendText('1');
  clock.advanceByMs(IDLE_TIMEOUT_MS);
  sendText('B2');
  clock.advanceByMs(IDLE_TIMEOUT_MS);
  expect(listOutcomes()).toEqual(['A1', 'B2']);
});

test('keeps inner line breaks and drops a final one', () => {
  const { sendText, clock, listOutcomes } = createTestDecoder({ protocol: 'idleTimeout' });
  sendText('A\nB\r\n');
  clock.advanceByMs(IDLE_TIMEOUT_MS);
  expect(listOutcomes()).toEqual(['A\nB']);
});

test('discards an incomplete frame on dispose', () => {
  const { sendText, decoder, clock, readings } = createTestDecoder({ protocol: 'idleTimeout' });
  sendText('A');
  decoder.dispose();
  clock.advanceByMs(IDLE_TIMEOUT_MS);
  expect(readings).toEqual([]);
});
