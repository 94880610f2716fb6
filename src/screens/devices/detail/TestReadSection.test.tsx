import { act, fireEvent, screen } from '@testing-library/react-native';
import { DEMO_DEVICES } from '../../../../dev/demoConfiguration';
import { renderDeviceDetail } from '../../../../test/support/screens/renderDeviceDetail';
import { TEST_READ_TIMEOUT_MS } from '../../../core/devices/TestRead';

const { scanner, scale } = DEMO_DEVICES;

async function startTestRead(device: Record<string, unknown>) {
  const app = await renderDeviceDetail(device);
  await app.pressControl('Test read');
  return app;
}

test('shows the raw and the parsed value, and consumes the reading', async () => {
  const app = await startTestRead({ ...scanner, parser: 'hexUid' });
  await act(() => app.simulator.sendBarcode('04:a1:b2'));
  await app.advanceByMs(1000);
  expect(screen.getByText('04A1B2')).toBeOnTheScreen();
  expect(screen.getByText('04:a1:b2')).toBeOnTheScreen();
  expect(app.runtime.scanLog.store.getState().events).toEqual([]);
});

test('says so when nothing arrives', async () => {
  const app = await startTestRead(scanner);
  await app.advanceByMs(TEST_READ_TIMEOUT_MS);
  expect(screen.getByText('Nothing arrived')).toBeOnTheScreen();
});

test('ends when the user leaves for the Browser', async () => {
  const app = await startTestRead(scanner);
  await app.openTab('Browser');
  expect(app.runtime.devices.store.getState().testRead).toBeNull();
});

test('offers the unit that the scale sends', async () => {
  const app = await startTestRead({ ...scale, weightUnit: 'lb' });
  await act(() => app.simulator.sendWeightKg(18.45));
  await app.pressControl('Use kg');
  expect(app.getDevice().weightUnit).toBe('kg');
});

test('measures a slow keyboard scanner and offers the setting that fits', async () => {
  const app = await startTestRead({ name: 'Wedge', kind: 'keyboard' });
  const input = screen.getByLabelText('Scanner input');
  for (const text of ['A', 'A1', 'A10']) {
    await fireEvent.changeText(input, text);
    await app.advanceByMs(45);
  }
  await fireEvent(input, 'submitEditing');
  expect(screen.getByText('45 ms between keys')).toBeOnTheScreen();

  await app.pressControl('Use 70 ms');

  expect(app.getDevice().maxKeyIntervalMs).toBe(70);
});
