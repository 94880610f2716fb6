import { screen } from '@testing-library/react-native';
import type { renderApp } from './renderApp';

type App = Awaited<ReturnType<typeof renderApp>>;

/** Presses each of `digits` on the PIN keypad. */
export async function typeDigits(app: App, digits: string) {
  for (const digit of digits) await app.user.press(screen.getByRole('button', { name: digit }));
}

export async function enterPin(app: App, pin: string) {
  await typeDigits(app, pin);
  await app.user.press(screen.getByRole('button', { name: 'Confirm PIN' }));
  await app.advanceByMs(0);
}
