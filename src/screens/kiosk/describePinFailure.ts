import type { PinVerification } from '../../core/kiosk/PinAuthenticator';

/** Returns `null` for a lockout too, which the prompt shows as a countdown. */
export function describePinFailure(verification: PinVerification): string | null {
  switch (verification.status) {
    case 'wrong': {
      const count = verification.remainingAttemptCount;
      return `Wrong PIN. ${count} ${count === 1 ? 'try' : 'tries'} left.`;
    }
    case 'unavailable':
      return 'Couldn’t check the PIN. Restart this device and try again.';
    case 'correct':
    case 'lockedOut':
      return null;
  }
}
