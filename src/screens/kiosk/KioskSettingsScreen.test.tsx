import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { enterPin } from '../../../test/support/screens/enterPin';
import { renderApp } from '../../../test/support/screens/renderApp';

const PIN = '2468';
const START_URL = 'https://example.test/';

const getProfile = (app) => app.runtime.configuration.store.getState().profile;
const pressSwitch = (app) => app.pressControl('Kiosk mode', 'switch');

async function renderKioskSettings({ profile = { startUrl: START_URL }, ...options } = {}) {
  const app = await renderApp({ tab: 'Settings', configuration: { profile }, ...options });
  await app.pressControl(/^Kiosk mode/);
  return app;
}

describe('switching kiosk mode on', () => {
  test('explains the exit, asks for a PIN twice and locks', async () => {
    const app = await renderKioskSettings();

    await pressSwitch(app);
    const dialog = await app.answerDialog('Choose PIN');
    await enterPin(app, PIN);
    await enterPin(app, PIN);

    expect(dialog.message).toContain('top-right corner five times');
    expect(screen.getByRole('button', { name: 'Exit kiosk mode' })).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).toBeNull();
  });

  test('uses the existing PIN', async () => {
    const app = await renderKioskSettings({ pin: PIN });

    await pressSwitch(app);
    await app.answerDialog('Lock');

    expect(app.runtime.kiosk.store.getState().isLocked).toBe(true);
  });

  test('stays off if the PIN prompt is cancelled', async () => {
    const app = await renderKioskSettings();
    await pressSwitch(app);
    await app.answerDialog('Choose PIN');

    await app.pressControl('Cancel');

    expect(screen.getByRole('switch', { name: 'Kiosk mode' })).not.toBeChecked();
    expect(getProfile(app).kioskEnabled).toBe(false);
  });

  test('leads to the start page if there is none', async () => {
    const app = await renderKioskSettings({ profile: {}, pin: PIN });

    await pressSwitch(app);
    await app.answerDialog('Set start page');

    expect(screen.getByRole('heading', { name: 'Start page' })).toBeOnTheScreen();
  });
});

test('switches a paused kiosk off', async () => {
  const app = await renderKioskSettings({
    profile: { startUrl: START_URL, kioskEnabled: true },
    pin: PIN,
    prepareRuntime: ({ kiosk }) => kiosk.pauseKiosk(PIN),
  });

  await pressSwitch(app);

  expect(getProfile(app).kioskEnabled).toBe(false);
});

describe('PIN', () => {
  test('starts over if the two entries differ', async () => {
    const app = await renderKioskSettings();
    await app.pressControl(/^Set PIN/);

    await enterPin(app, PIN);
    await enterPin(app, '1357');

    expect(screen.getByText('The PINs didn’t match. Start again.')).toBeOnTheScreen();
    expect(app.runtime.kiosk.store.getState().hasPin).toBe(false);
  });

  test('shows a failed save and allows a retry', async () => {
    const app = await renderKioskSettings();
    await app.pressControl(/^Set PIN/);
    await enterPin(app, PIN);

    app.services.secureStore.shouldFailWrites = true;
    await enterPin(app, PIN);
    expect(screen.getByText('Couldn’t save the PIN. Try again.')).toBeOnTheScreen();
    app.services.secureStore.shouldFailWrites = false;
    await enterPin(app, PIN);

    expect(screen.getByRole('button', { name: /^Change PIN/ })).toBeOnTheScreen();
  });

  test('changes after the current PIN', async () => {
    const app = await renderKioskSettings({ pin: PIN });
    await app.pressControl(/^Change PIN/);

    for (const pin of [PIN, '13579', '13579']) await enterPin(app, pin);

    expect(await app.runtime.kiosk.pin.verifyPin('13579')).toEqual({ status: 'correct' });
  });

  test('does not offer a new PIN after a wrong current one', async () => {
    const app = await renderKioskSettings({ pin: PIN });
    await app.pressControl(/^Change PIN/);

    await enterPin(app, '1111');

    expect(screen.getByText('Enter the current PIN')).toBeOnTheScreen();
    expect(screen.getByText('Wrong PIN. 4 tries left.')).toBeOnTheScreen();
  });
});

test('shows an imported idle timeout and saves another', async () => {
  const app = await renderKioskSettings({ profile: { idleResetSeconds: 45 } });

  await app.pressControl('Reset when idle, 45 seconds');
  await app.pressControl('5 minutes', 'radio');

  expect(getProfile(app).idleResetSeconds).toBe(300);
});

test("gives this platform's steps for blocking Home", async () => {
  await renderKioskSettings();

  const expectedName = Platform.select({ ios: /Guided Access/, android: /lock task mode/ });
  expect(screen.getByRole('heading', { name: expectedName })).toBeOnTheScreen();
});
