import { act, fireEvent, screen } from '@testing-library/react-native';
import { DEMO_DEVICES } from '../../../../dev/demoConfiguration';
import { createEddystoneAdvertisement } from '../../../../dev/fakes/devices/fakeAdvertisements';
import { FAKE_CLASSIC_ID } from '../../../../dev/fakes/devices/FakeClassicBluetooth';
import { createTestServices, renderApp } from '../../../../test/support/screens/renderApp';
import { DISCOVERY_DURATION_MS } from '../../../core/devices/DeviceDiscovery';

async function openAddDevice(options = {}) {
  const app = await renderApp({ tab: 'Devices', ...options });
  async function pressButton(name: string | RegExp) {
    await app.user.press(screen.getAllByRole('button', { name }).at(-1));
    await app.advanceByMs(1000);
  }
  await pressButton('Add device');
  const listDevices = () => app.runtime.configuration.store.getState().devices;
  return { ...app, pressButton, listDevices };
}

test('one tap on a meter sets it up and starts a test read', async () => {
  const app = await openAddDevice({ configuration: { measurement: { unit: 'in', step: '1/8' } } });
  await app.pressButton(/^DISTO 51234567/);

  await act(() => app.simulator.sendDistanceMeters(0.31433));

  expect(screen.getByText('12 3/8 in')).toBeOnTheScreen();
  expect(screen.getByText('DD EF A0 3E')).toBeOnTheScreen();
});

test('opens a reader that is already saved instead of adding it twice', async () => {
  const app = await openAddDevice({ configuration: { devices: [DEMO_DEVICES.scanner] } });
  await app.pressButton(/^BarCode Scanner BLE, Already added/);
  expect(screen.getByRole('heading', { name: 'Ring scanner' })).toBeOnTheScreen();
  expect(app.listDevices()).toHaveLength(1);
});

test('asks for the characteristic of an unknown reader, then connects', async () => {
  const app = await openAddDevice();
  await app.pressButton(/^BT-2D Ring/);

  await app.user.press(screen.getByRole('radio', { name: 'Channel 2' }));
  await app.advanceByMs(1000);

  expect(screen.getByText('Waiting for a reading')).toBeOnTheScreen();
  expect(app.listDevices()).toMatchObject([{ serviceUuid: 'feea', charUuid: '2aa1' }]);
});

test('searches again after finding nothing', async () => {
  const services = createTestServices();
  services.deviceServices.controls.ble.setAdvertising(false);
  const app = await openAddDevice({ services });
  await app.advanceByMs(DISCOVERY_DURATION_MS);
  expect(screen.getByText('Nothing found')).toBeOnTheScreen();

  services.deviceServices.controls.ble.setAdvertising(true);
  await app.pressButton('Search again');

  expect(screen.getByText('HMSoft')).toBeOnTheScreen();
});

test('searches as soon as Bluetooth is switched on', async () => {
  const services = createTestServices();
  services.deviceServices.controls.radio.setState('off');
  const app = await openAddDevice({ services });
  await act(() => services.deviceServices.controls.radio.setState('on'));
  await app.advanceByMs(1000);
  expect(screen.getByText('HMSoft')).toBeOnTheScreen();
});

test('stops searching when it is closed', async () => {
  const app = await openAddDevice();
  await app.pressButton('Close');
  expect(app.services.deviceServices.controls.ble.isScanning).toBe(false);
});

test('hides built-in NFC on a device without it', async () => {
  const services = createTestServices();
  services.deviceServices.controls.nfc.setState('absent');
  await openAddDevice({ services });
  expect(screen.queryByText('Built-in NFC')).toBeNull();
});

test('adds a paired Bluetooth reader', async () => {
  const app = await openAddDevice();
  await app.pressButton(/^Paired Bluetooth reader/);
  await app.pressButton(/^Handheld scanner SPP/);
  expect(app.listDevices()).toMatchObject([{ kind: 'bluetoothClassic', bleId: FAKE_CLASSIC_ID }]);
});

test('takes the ID of active tags from a nearby one', async () => {
  const app = await openAddDevice();
  await app.pressButton(/^Active tags/);
  const advertisement = createEddystoneAdvertisement('8b0ca750095477cb3e77000000000042', -50);
  app.services.deviceServices.controls.ble.emitAdvertisement(advertisement);
  await app.advanceByMs(200);

  await app.pressButton(/Tap to use this ID/);
  await app.pressButton('Add');

  expect(app.listDevices()).toMatchObject([
    { kind: 'beacon', beaconIdPrefix: expect.stringMatching(/^8B0CA750/i), minRssiDbm: -70 },
  ]);
});

describe('Wi-Fi serial adapter', () => {
  async function fillAddress(host: string, port: string) {
    const app = await openAddDevice();
    await app.pressButton(/^Wi-Fi serial adapter/);
    await fireEvent.changeText(screen.getByLabelText('Host'), host);
    await fireEvent.changeText(screen.getByLabelText('Port'), port);
    return app;
  }

  test('accepts a pasted host and port', async () => {
    const app = await fillAddress(' 10.0.4.21:4001 ', '');
    await app.pressButton('Add');
    expect(app.listDevices()).toMatchObject([{ host: '10.0.4.21', port: 4001 }]);
  });

  test('shows each error and saves nothing', async () => {
    const app = await fillAddress('', '70000');
    await app.pressButton('Add');
    expect(screen.getByText(/Enter a host name/)).toBeOnTheScreen();
    expect(screen.getByText('Enter a port from 1 to 65535.')).toBeOnTheScreen();
    expect(app.listDevices()).toEqual([]);
  });

  test('asks before discarding the address', async () => {
    const app = await fillAddress('10.0.4.21', '');
    await app.pressButton('Close');
    await app.answerDialog('Keep editing');
    expect(screen.getByDisplayValue('10.0.4.21')).toBeOnTheScreen();
  });

  test('keeps the address through a change of layout', async () => {
    const app = await fillAddress('10.0.4.21', '');
    await app.resizeWindow('tablet');
    expect(screen.getByDisplayValue('10.0.4.21')).toBeOnTheScreen();
  });
});
