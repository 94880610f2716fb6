import { act, fireEvent, screen } from '@testing-library/react-native';
import { DEMO_DEVICES } from '../../../../dev/demoConfiguration';
import { FAKE_BLE_IDS } from '../../../../dev/fakes/devices/fakeBleReaders';
import { renderDeviceDetail } from '../../../../test/support/screens/renderDeviceDetail';
import { formatHex } from '../../../core/devices/bytes';

const { scanner, scale, uhfReader } = DEMO_DEVICES;

test('disconnects and connects the reader', async () => {
  const app = await renderDeviceDetail(scanner);
  await app.pressControl('Disconnect');
  expect(screen.getByRole('button', { name: 'Test read' })).toBeDisabled();
  await app.pressControl('Connect');
  expect(screen.getByRole('button', { name: 'Test read' })).toBeEnabled();
});

test('renames the device', async () => {
  const app = await renderDeviceDetail(scanner);
  await app.pressControl(/^Name/);
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Dock 3');
  await app.pressControl('Save');
  expect(screen.getByRole('heading', { name: 'Dock 3' })).toBeOnTheScreen();
});

test('keeps the typed name when the save fails', async () => {
  const app = await renderDeviceDetail(scanner);
  jest.spyOn(app.runtime.configuration, 'saveDevice').mockRejectedValue(new Error('disk is full'));
  await app.pressControl(/^Name/);
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Dock 3');
  await app.pressControl('Save');
  expect(await app.answerDialog('OK')).toMatchObject({ title: 'Couldn’t save' });
  expect(screen.getByDisplayValue('Dock 3')).toBeOnTheScreen();
});

test('a meter protocol selects the distance parser', async () => {
  const app = await renderDeviceDetail(scanner);
  await app.pressControl(/^Protocol/);
  await app.pressControl('Bosch GLM', 'radio');
  expect(app.getDevice()).toMatchObject({ protocol: 'boschGlm', parser: 'distance' });
});

describe('Type', () => {
  async function chooseType(label: string) {
    const app = await renderDeviceDetail(scanner);
    await app.pressControl('Advanced');
    await app.pressControl(label, 'radio');
    return app;
  }

  test('asks for the address of a Wi-Fi adapter', async () => {
    const app = await chooseType('Wi-Fi serial');
    await app.answerDialog('Change type');
    await fireEvent.changeText(screen.getByLabelText('Host'), 'adapter.local:4001');
    await app.pressControl('Save');
    expect(app.getDevice()).toMatchObject({ kind: 'wifiSerial', port: 4001, bleId: null });
  });

  test.each([
    ['Change type', { kind: 'bluetoothClassic', bleId: null }],
    ['Cancel', { kind: 'ble', bleId: scanner.bleId }],
  ])('removes the pairing only on confirmation: %s', async (answer, expectedFields) => {
    const app = await chooseType('Paired Bluetooth');
    await app.answerDialog(answer);
    expect(app.getDevice()).toMatchObject(expectedFields);
  });

  test('keeps the pairing between the BLE types without a question', async () => {
    const app = await chooseType('Bluetooth meter');
    expect(app.getDevice()).toMatchObject({ kind: 'distanceMeter', bleId: scanner.bleId });
  });
});

test('pairs an imported device through Choose reader', async () => {
  const app = await renderDeviceDetail({ name: 'Imported', kind: 'ble', parser: 'hexUid' });
  await app.pressControl('Choose reader');
  await app.pressControl(/^HMSoft/);
  expect(screen.getByRole('button', { name: 'Disconnect' })).toBeOnTheScreen();
  expect(app.getDevice()).toMatchObject({ bleId: FAKE_BLE_IDS.serialAdapter, parser: 'hexUid' });
});

test('starts and stops an inventory', async () => {
  const app = await renderDeviceDetail({ ...uhfReader, protocol: 'r200' });
  const writtenHex = [];
  const reader = app.services.deviceServices.controls.ble.getPeripheral(uhfReader.bleId);
  reader.onWrite = (bytes) => writtenHex.push(formatHex(bytes));
  await app.pressControl('Start inventory');
  await app.pressControl('Stop inventory');
  expect(writtenHex).toEqual(expect.arrayContaining(['AA0027000322FFFF4ADD', 'AA0028000028DD']));
});

describe('Forget', () => {
  const rules = [
    { name: 'Parcel weight', urlPattern: '*', selector: '#kg', sourceDeviceId: scale.id },
  ];

  test('names the rules that it turns off, and changes nothing on Cancel', async () => {
    const app = await renderDeviceDetail(scale, { configuration: { rules } });
    await app.pressControl('Forget device');
    expect((await app.answerDialog('Cancel')).message).toContain('• Parcel weight');
    expect(app.getDevice()).toBeDefined();
  });

  test.each(['phone', 'tablet'] as const)('closes the detail on a %s', async (size) => {
    const app = await renderDeviceDetail(scale, { size, configuration: { rules } });
    await app.pressControl('Forget device');
    await app.answerDialog('Forget');
    expect(screen.getByText('Add a reader to start.')).toBeOnTheScreen();
    expect(screen.queryByText('Forget device')).toBeNull();
  });
});

test('keeps Stop retrying on screen during a retry attempt', async () => {
  const app = await renderDeviceDetail(scanner);

  await act(() => app.simulator.setFault('Scanner lost', true));
  await app.advanceByMs(3000);

  expect(screen.getByText('Trying again…')).toBeOnTheScreen();
  await app.pressControl('Stop retrying');
  expect(screen.getByRole('button', { name: 'Connect' })).toBeEnabled();
});
