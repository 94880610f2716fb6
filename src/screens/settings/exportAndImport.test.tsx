import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/support/screens/renderApp';

const RULE = { name: 'SKU', urlPattern: '*/receiving*', selector: '#sku' };
const FILE = {
  profile: { startUrl: 'https://wms.example.test/receiving' },
  devices: [
    { name: 'Ring scanner', kind: 'ble' },
    { name: 'Wedge', kind: 'keyboard' },
  ],
  rules: [RULE, { ...RULE, name: 'Bin' }],
};
const KIOSK_FILE = { ...FILE, profile: { ...FILE.profile, kioskEnabled: true } };
const EXISTING_CONFIGURATION = { configuration: { rules: [{ ...RULE, name: 'Old' }] } };

async function openPage(title, options) {
  const app = await renderApp({ tab: 'Settings', ...options });
  await app.pressControl(new RegExp(`^${title},`));
  return { ...app, getState: app.runtime.configuration.store.getState };
}

async function chooseFile(file, options = EXISTING_CONFIGURATION) {
  const app = await openPage('Import', options);
  app.services.filePicker.setNextFile(typeof file === 'string' ? file : JSON.stringify(file));
  await app.pressControl('Choose file');
  return app;
}

const listRuleNames = ({ getState }) => getState().rules.map((rule) => rule.name);

test('an exported file gives an empty app the same configuration', async () => {
  const source = await openPage('Export', { configuration: FILE });
  await source.pressControl('Share file');
  await screen.unmount();

  const target = await chooseFile(source.services.sharing.sharedFiles[0].text, {});
  await target.pressControl('Replace configuration');

  expect(target.getState()).toEqual(source.getState());
});

test('the export of a tablet with a PIN mentions no PIN', async () => {
  const { pressControl, services } = await openPage('Export', { configuration: FILE, pin: '2468' });

  await pressControl('Share file');

  expect(services.sharing.sharedFiles[0].text).not.toMatch(/pin|hash|salt/i);
});

test('a failed export is reported', async () => {
  const { pressControl, services, answerDialog } = await openPage('Export', {});
  jest.spyOn(services.sharing, 'shareFile').mockRejectedValue(new Error('disk full'));

  await pressControl('Share file');

  expect(await answerDialog('OK')).toMatchObject({ title: 'Couldn’t export' });
});

test('choosing a file shows its summary and changes nothing yet', async () => {
  const app = await chooseFile(FILE);

  expect(screen.getByText('2 rules')).toBeOnTheScreen();
  expect(screen.getByText('1 reader to pair in Devices')).toBeOnTheScreen();
  expect(screen.getByText(/^All settings and your 1 rule are replaced/)).toBeOnTheScreen();
  expect(listRuleNames(app)).toEqual(['Old']);
});

test('confirming the summary replaces the configuration', async () => {
  const app = await chooseFile(FILE);

  await app.pressControl('Replace configuration');

  expect(screen.getByText('Configuration imported')).toBeOnTheScreen();
  expect(listRuleNames(app)).toEqual(['SKU', 'Bin']);
});

test('a reader that was paired while the summary was open stays paired', async () => {
  const reader = { id: 'reader', name: 'Reader', kind: 'ble', autoConnect: false };
  const { pressControl, runtime, getState } = await chooseFile({ devices: [reader] });
  await act(() => runtime.configuration.saveDevice({ ...reader, bleId: 'AA:BB' }));

  await pressControl('Replace configuration');

  expect(getState().devices[0].bleId).toBe('AA:BB');
});

test('an invalid file shows the record and field', async () => {
  await chooseFile({ rules: [{ ...RULE, sourceDeviceId: 'scale' }] });

  expect(screen.getByText(/^Rule 1 “SKU”, sourceDeviceId: /)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Replace configuration' })).toBeNull();
});

test('a file that cannot be read says what to do', async () => {
  const { pressControl, services } = await openPage('Import', {});
  jest.spyOn(services.filePicker, 'pickFile').mockRejectedValue(new Error('provider offline'));

  await pressControl('Choose file');

  expect(screen.getByText(/^The file couldn’t be read/)).toBeOnTheScreen();
});

test('cancelling the picker keeps the summary of the chosen file', async () => {
  const { pressControl } = await chooseFile(FILE);

  await pressControl('Change file');

  expect(screen.getByText('2 rules')).toBeOnTheScreen();
});

test('a failed save keeps the summary for another attempt', async () => {
  const { pressControl, runtime, answerDialog } = await chooseFile(FILE);
  jest
    .spyOn(runtime.configuration, 'replaceConfiguration')
    .mockRejectedValue(new Error('disk full'));

  await pressControl('Replace configuration');

  expect(await answerDialog('OK')).toMatchObject({ title: 'Couldn’t save' });
  expect(screen.getByRole('button', { name: 'Replace configuration' })).toBeEnabled();
});

describe('a file with kiosk mode on', () => {
  test('locks a tablet that has a PIN', async () => {
    const { pressControl, runtime } = await chooseFile(KIOSK_FILE, { pin: '2468' });

    await pressControl('Replace configuration');

    expect(runtime.kiosk.store.getState().isLocked).toBe(true);
  });

  test('locks a kiosk that was exited for the import', async () => {
    const { pressControl, runtime } = await chooseFile(KIOSK_FILE, {
      configuration: KIOSK_FILE,
      pin: '2468',
      prepareRuntime: ({ kiosk }) => kiosk.pauseKiosk('2468'),
    });

    await pressControl('Replace configuration');

    expect(runtime.kiosk.store.getState().isLocked).toBe(true);
  });

  test('locks a tablet without a PIN once one is set', async () => {
    const { pressControl, runtime } = await chooseFile(KIOSK_FILE);

    await pressControl('Replace configuration');
    for (const key of [...'2468', 'Confirm PIN', ...'2468', 'Confirm PIN']) await pressControl(key);

    expect(runtime.kiosk.store.getState().isLocked).toBe(true);
  });

  test('is imported with kiosk mode off if the PIN setup is cancelled', async () => {
    const app = await chooseFile(KIOSK_FILE);

    await app.pressControl('Replace configuration');
    await app.pressControl('Cancel');

    expect(screen.getByText('Kiosk mode is off')).toBeOnTheScreen();
    expect(app.getState()).toMatchObject({ profile: { kioskEnabled: false }, rules: FILE.rules });
  });
});
