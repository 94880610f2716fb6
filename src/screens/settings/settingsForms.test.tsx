import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/support/screens/renderApp';

async function openPage(title, options = {}) {
  const app = await renderApp({ tab: 'Settings', ...options });
  await app.pressControl(new RegExp(`^${title},`));
  return {
    ...app,
    getState: app.runtime.configuration.store.getState,
    fillField: (label, text) => app.user.paste(screen.getByLabelText(label), text),
  };
}

describe('Start page', () => {
  test('saves a typed address and shows it in the list', async () => {
    const { fillField, pressControl } = await openPage('Start page');

    await fillField('Web address', ' WMS.example.test/receiving ');
    await pressControl('Save');

    expect(
      screen.getByRole('button', { name: 'Start page, wms.example.test/receiving' }),
    ).toBeOnTheScreen();
  });

  test('shows the URL that a typed address opens', async () => {
    const { fillField } = await openPage('Start page');

    await fillField('Web address', '10.0.4.21:8080');

    expect(screen.getByText('Opens http://10.0.4.21:8080/')).toBeOnTheScreen();
  });

  test('shows an error under an invalid address', async () => {
    const { fillField, pressControl } = await openPage('Start page');

    await fillField('Web address', 'two words');
    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Enter a web address/);
  });

  test('refuses an empty address while kiosk mode is on', async () => {
    const { fillField, pressControl } = await openPage('Start page', {
      pin: '2468',
      configuration: { profile: { startUrl: 'wms.example.test', kioskEnabled: true } },
      prepareRuntime: (runtime) => runtime.kiosk.pauseKiosk('2468'),
    });

    await fillField('Web address', '');
    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Kiosk mode needs a start page/);
  });

  test('takes the address of the open page', async () => {
    const { pressControl, getState } = await openPage('Start page', {
      prepareRuntime: (runtime) => runtime.browser.openUrl('https://wms.example.test/ship'),
    });

    await pressControl('Use the open page');
    await pressControl('Save');

    expect(getState().profile.startUrl).toBe('https://wms.example.test/ship');
  });

  test('asks before Back discards an edit', async () => {
    const { fillField, pressControl, answerDialog } = await openPage('Start page');
    await fillField('Web address', 'wms.example.test');

    await pressControl('Back');
    await answerDialog('Keep editing');

    expect(screen.getByLabelText('Web address')).toHaveDisplayValue('wms.example.test');
  });

  test('keeps the edit after a failed save', async () => {
    const { fillField, pressControl, answerDialog, runtime } = await openPage('Start page');
    jest.spyOn(runtime.configuration, 'updateProfile').mockRejectedValue(new Error('disk full'));
    await fillField('Web address', 'wms.example.test');

    await pressControl('Save');

    expect(await answerDialog('OK')).toMatchObject({ title: 'Couldn’t save' });
    expect(screen.getByLabelText('Web address')).toHaveDisplayValue('wms.example.test');
  });
});

describe('Duplicate filter', () => {
  const WINDOW_FILTER = { configuration: { profile: { dedupMode: 'window' } } };

  test('saves a time window', async () => {
    const { fillField, pressControl, getState } = await openPage('Duplicate filter');

    await pressControl('For a set time', 'radio');
    await fillField('Time in seconds', '30');
    await pressControl('Save');

    expect(getState().profile).toMatchObject({ dedupMode: 'window', dedupSeconds: 30 });
  });

  test('shows an error under a time that is out of range', async () => {
    const { fillField, pressControl } = await openPage('Duplicate filter', WINDOW_FILTER);

    await fillField('Time in seconds', '601');
    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter a whole number from 1 to 600 seconds.',
    );
  });

  test('saves another mode although the hidden time was invalid', async () => {
    const { fillField, pressControl, getState } = await openPage('Duplicate filter', WINDOW_FILTER);
    await fillField('Time in seconds', '');

    await pressControl('For the session', 'radio');
    await pressControl('Save');

    expect(getState().profile).toMatchObject({ dedupMode: 'session', dedupSeconds: 5 });
  });

  test('clears the remembered scans and says so', async () => {
    const { pressControl, runtime } = await openPage('Duplicate filter', WINDOW_FILTER);
    const clearDuplicateMemory = jest.spyOn(runtime.scanning, 'clearDuplicateMemory');

    await pressControl('Clear remembered scans');

    expect(clearDuplicateMemory).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Memory cleared')).toBeOnTheScreen();
  });
});

describe('Measurement', () => {
  const STEP_LABEL = /^Round to the nearest/;

  test('updates the example before Save', async () => {
    const { pressControl } = await openPage('Measurement');

    await pressControl('Inches', 'radio');
    await pressControl('1/8 in', 'radio');

    expect(screen.getByText('96 3/8')).toBeOnTheScreen();
  });

  test('saves a step as typed', async () => {
    const { fillField, pressControl, getState } = await openPage('Measurement');

    await fillField(STEP_LABEL, ' 0,005 ');
    await pressControl('Save');

    expect(getState().measurement).toEqual({ unit: 'm', step: '0,005' });
  });

  test('replaces a common step with one that suits the new unit', async () => {
    const { pressControl } = await openPage('Measurement');

    await pressControl('Inches', 'radio');

    expect(screen.getByLabelText(STEP_LABEL)).toHaveDisplayValue('1/16');
  });

  test('keeps a typed step when the unit changes', async () => {
    const { fillField, pressControl } = await openPage('Measurement');
    await fillField(STEP_LABEL, '1/32');

    await pressControl('Inches', 'radio');

    expect(screen.getByLabelText(STEP_LABEL)).toHaveDisplayValue('1/32');
  });

  test('shows an error under a step of zero', async () => {
    const { fillField, pressControl } = await openPage('Measurement');

    await fillField(STEP_LABEL, '0');
    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Enter a step above 0/);
  });
});
