import { createTestDecoder } from '../../../../test/support/devices/createTestDecoder';
import { IDLE_TIMEOUT_MS, MAX_CHUNK_INTERVAL_MS } from './idleTimeout';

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

test('does not join two readings into one value while timers are stopped', () => {
  const { sendText, clock, readings } = createTestDecoder({ protocol: 'idleTimeout' });
  sendText('A1');
  clock.advanceWithoutTimersByMs(MAX_CHUNK_INTERVAL_MS + 1);
  sendText('B2');
  clock.advanceByMs(IDLE_TIMEOUT_MS);
  sendText('C3');
  clock.advanceByMs(IDLE_TIMEOUT_MS);
  expect(readings).toMatchObject([{ kind: 'error' }, { kind: 'value', parsedValue: 'C3' }]);
});
