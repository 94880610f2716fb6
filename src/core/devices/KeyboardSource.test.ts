import { createTestDeviceManager } from '../../../test/support/devices/createTestDeviceManager';

const scan = { text: ']C1A1', medianIntervalMs: 5, isIncomplete: false };

test('reads a scan with no saved device', async () => {
  const { devices, listValues } = await createTestDeviceManager(null);

  devices.handleKeyboardScan(scan);

  expect(listValues()).toEqual([']C1A1']);
});

test("applies the saved keyboard device's settings", async () => {
  const { devices, listValues } = await createTestDeviceManager({
    kind: 'keyboard',
    stripPrefix: ']C1',
  });

  devices.handleKeyboardScan(scan);

  expect(listValues()).toEqual(['A1']);
});

test('asks for a rescan of an incomplete scan', async () => {
  const { devices, readings } = await createTestDeviceManager(null);

  devices.handleKeyboardScan({ ...scan, isIncomplete: true });

  expect(readings).toMatchObject([
    { kind: 'error', errorText: expect.stringMatching(/Scan again/) },
  ]);
});
