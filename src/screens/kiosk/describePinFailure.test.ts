import { describePinFailure } from './describePinFailure';

test.each([
  [{ status: 'wrong', remainingAttemptCount: 3 }, 'Wrong PIN. 3 tries left.'],
  [{ status: 'wrong', remainingAttemptCount: 1 }, 'Wrong PIN. 1 try left.'],
  [{ status: 'unavailable' }, 'Couldn’t check the PIN. Restart this device and try again.'],
])('describes %j', (verification, expectedText) => {
  expect(describePinFailure(verification)).toBe(expectedText);
});
