import { act, screen, within } from '@testing-library/react-native';
import { DEMO_DEVICES } from '../../../../dev/demoConfiguration';
import { renderApp } from '../../../../test/support/screens/renderApp';

const { scanner, scale, uhfReader } = DEMO_DEVICES;

async function renderDevices(...devices: object[]) {
  const app = await renderApp({ tab: 'Devices', configuration: { devices } });
  await app.advanceByMs(1000);
  return app;
}

test('invites the user to add the first reader', async () => {
  await renderDevices();
  expect(screen.getByText('Add a reader to start.')).toBeOnTheScreen();
});

test('acceptance check 11: with Bluetooth denied, the banner opens the settings', async () => {
  const app = await renderApp();
  await act(() => app.simulator.setFault('Bluetooth denied', true));
  await app.openTab('Devices');

  await app.user.press(screen.getByRole('button', { name: 'Open settings' }));

  expect(app.services.systemLinks.settingsOpenCount).toBe(1);
});

test('tells Bluetooth off from Bluetooth denied', async () => {
  const app = await renderDevices();
  await act(() => app.simulator.setFault('Bluetooth off', true));
  expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();
  expect(screen.queryByText('Open settings')).toBeNull();
});

test('shows each reader’s state and battery', async () => {
  await renderDevices(scanner, uhfReader, { name: 'Imported', kind: 'ble' });
  expect(
    screen.getByRole('button', { name: /^Ring scanner, Connected.*Battery 82%/ }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^UHF sled.*Low battery 12%/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Imported, Needs setup/ })).toBeOnTheScreen();
});

test('shows the last read and how long ago it was', async () => {
  const app = await renderDevices(scanner);
  await act(() => app.simulator.sendBarcode('A-100'));
  await app.advanceByMs(200);
  await app.advanceByMs(4 * 60_000);
  const card = within(screen.getByRole('button', { name: /^Ring scanner/ }));
  expect(card.getByText('A-100')).toBeOnTheScreen();
  expect(card.getByText('· 4 min ago')).toBeOnTheScreen();
});

test('counts down to the next connection attempt', async () => {
  const app = await renderDevices(scale);
  await act(() => app.simulator.setFault('Wi-Fi adapters unreachable', true));
  await app.advanceByMs(2000);
  expect(screen.getByText(/refused.*Retrying in\s5\ss/)).toBeOnTheScreen();
  await app.advanceByMs(1000);
  expect(screen.getByText(/Retrying in\s4\ss/)).toBeOnTheScreen();
});
