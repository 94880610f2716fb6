import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DEMO_DEVICES } from '../../../dev/demoConfiguration';
import { enterPin, typeDigits } from '../../../test/support/screens/enterPin';
import { readPageView } from '../../../test/support/screens/FakePageView';
import { renderApp } from '../../../test/support/screens/renderApp';
import { PROMPT_IDLE_TIMEOUT_MS } from './usePinEntry';

const PIN = '2468';
const PROMPT_TITLE = 'Enter PIN to exit kiosk';
const TOP_RIGHT = { pageX: 380, pageY: 20 };

const getPageView = () => screen.getByTestId('page-view', { includeHiddenElements: true });

function renderKiosk() {
  const profile = { startUrl: 'https://example.test/', kioskEnabled: true };
  return renderApp({ configuration: { profile, devices: [DEMO_DEVICES.scanner] }, pin: PIN });
}

async function tapFiveTimes(position) {
  for (let index = 0; index < 5; index++) {
    await fireEvent(screen.getByTestId('kiosk-exit-area'), 'touchStart', { nativeEvent: position });
  }
}

async function renderPrompt() {
  const app = await renderKiosk();
  await tapFiveTimes(TOP_RIGHT);
  return app;
}

test('acceptance check 8: five wrong PINs lock the prompt for 60 seconds, then the correct PIN exits', async () => {
  const app = await renderPrompt();

  for (let index = 0; index < 5; index++) await enterPin(app, '1111');
  expect(screen.getByText('Try again in 60 seconds.')).toBeOnTheScreen();
  await app.advanceByMs(59_000);
  expect(screen.getByText('Try again in 1 second.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '2' })).toBeDisabled();
  await app.advanceByMs(1000);
  await enterPin(app, PIN);

  expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  expect(screen.getByRole('tab', { name: 'Settings' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Resume kiosk' })).toBeOnTheScreen();
});

describe('opening the prompt', () => {
  test.each([
    ['top-left', { pageX: 10, pageY: 20 }],
    ['bottom-right', { pageX: 380, pageY: 800 }],
  ])('ignores taps in the %s corner', async (_, position) => {
    await renderKiosk();

    await tapFiveTimes(position);

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });

  test('ignores the gesture outside kiosk mode', async () => {
    await renderApp();

    await tapFiveTimes(TOP_RIGHT);

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });

  test('offers screen readers a button that takes no touches from the page', async () => {
    await renderKiosk();
    const button = screen.getByRole('button', { name: 'Exit kiosk mode' });

    await fireEvent(button, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });

    expect(button).toHaveStyle({ pointerEvents: 'none' });
    expect(screen.getByText(PROMPT_TITLE)).toBeOnTheScreen();
  });
});

describe('entering a PIN', () => {
  test('shows the remaining tries and clears the digits', async () => {
    const app = await renderPrompt();

    await enterPin(app, '1111');

    expect(screen.getByText('Wrong PIN. 4 tries left.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Digits entered: 0')).toBeOnTheScreen();
  });

  test('does not submit fewer than four digits', async () => {
    const app = await renderPrompt();

    await typeDigits(app, '246');

    expect(screen.getByRole('button', { name: 'Confirm PIN' })).toBeDisabled();
  });

  test('deletes the last digit', async () => {
    const app = await renderPrompt();
    await typeDigits(app, '249');

    await app.user.press(screen.getByRole('button', { name: 'Delete last digit' }));
    await enterPin(app, '68');

    expect(app.runtime.kiosk.store.getState().isLocked).toBe(false);
  });

  test('keeps the web view mounted through the exit', async () => {
    const app = await renderPrompt();
    const { record } = readPageView(getPageView());

    await enterPin(app, PIN);

    expect(readPageView(getPageView()).record).toBe(record);
  });
});

describe('closing the prompt', () => {
  test('returns the keyboard focus to the page on Cancel', async () => {
    const app = await renderPrompt();
    const { commands } = readPageView(getPageView()).record;
    commands.length = 0;

    await app.user.press(screen.getByRole('button', { name: 'Cancel' }));
    await app.advanceByMs(1000);

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
    expect(commands).toContain('requestFocus');
  });

  test('closes by itself, counting from the last key', async () => {
    const app = await renderPrompt();
    await app.advanceByMs(PROMPT_IDLE_TIMEOUT_MS - 1);
    await typeDigits(app, '2');

    await app.advanceByMs(PROMPT_IDLE_TIMEOUT_MS - 1);
    expect(screen.getByText(PROMPT_TITLE)).toBeOnTheScreen();
    await app.advanceByMs(1);
    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });
});

describe('a scan while the prompt is open', () => {
  test('from a connected reader is shown as failed', async () => {
    const app = await renderPrompt();

    await act(() => app.simulator.sendBarcode('4006381333931'));
    await app.advanceByMs(200);

    expect(
      within(screen.getByTestId('pin-prompt-failure')).getByText('Scan failed · 4006381333931'),
    ).toBeOnTheScreen();
    expect(app.services.feedbackPlayer.sounds).toEqual(['failed']);
  });

  test('from a keyboard-mode scanner is logged, and is not taken as the PIN', async () => {
    const app = await renderPrompt();

    await app.user.type(screen.getByLabelText('Scanner input'), PIN, { submitEditing: true });
    await app.advanceByMs(200);

    expect(app.runtime.scanLog.store.getState().events).toMatchObject([
      { rawValue: PIN, status: 'noTarget' },
    ]);
    expect(screen.getByLabelText('Digits entered: 0')).toBeOnTheScreen();
  });
});
