import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '../common/Clock';
import type { SecureStore } from '../common/systemServices';
import { Countdown } from './Countdown';
import { hashPin, matchesPinHash, type PinHash } from './pinHash';
import { PinRepository } from './PinRepository';

const MAX_FAILURE_COUNT = 5;
const LOCKOUT_DURATION_MS = 60_000;

interface PinState {
  hasPin: boolean;
  /** 0 unless a lockout is running. */
  lockoutSeconds: number;
}

export type PinVerification =
  | { status: 'correct' }
  | { status: 'wrong'; remainingAttemptCount: number }
  | { status: 'lockedOut' }
  /** The secure store could not be read. The attempt was not counted. */
  | { status: 'unavailable' };

interface PinAuthenticatorOptions {
  secureStore: SecureStore;
  clock: Clock;
  generateId(): string;
  isNewDatabase: boolean;
  /** The value of `hasPin` while the secure store cannot be read. */
  isPinExpected: boolean;
}

/** Sets and verifies the PIN, and enforces the lockout after `MAX_FAILURE_COUNT` wrong attempts. */
export class PinAuthenticator {
  readonly store: StoreApi<PinState>;
  private readonly repository: PinRepository;
  private readonly lockout: Countdown;
  private pinHash: PinHash | null = null;
  private failureCount = 0;

  private constructor(private readonly options: PinAuthenticatorOptions) {
    this.store = createStore(() => ({ hasPin: options.isPinExpected, lockoutSeconds: 0 }));
    this.repository = new PinRepository(options.secureStore);
    this.lockout = new Countdown(options.clock, (seconds) => this.handleLockoutTick(seconds));
  }

  /** Never rejects: scanning must work even if the secure store does not. */
  static async load(options: PinAuthenticatorOptions): Promise<PinAuthenticator> {
    const authenticator = new PinAuthenticator(options);
    // The iOS keychain survives a reinstall, which is the documented way to reset a forgotten PIN.
    if (options.isNewDatabase) await authenticator.repository.deletePin().catch(() => undefined);
    else await authenticator.readStoredPin();
    return authenticator;
  }

  async verifyPin(pin: string): Promise<PinVerification> {
    if (!this.pinHash && this.store.getState().hasPin) await this.readStoredPin();
    if (!this.pinHash) return { status: 'unavailable' };
    if (this.failureCount >= MAX_FAILURE_COUNT) return { status: 'lockedOut' };

    const isCorrect = matchesPinHash(pin, this.pinHash);
    const failureCount = isCorrect ? 0 : this.failureCount + 1;
    // The count is stored before the result is shown, so killing the app does not undo an attempt.
    await this.setFailureCount(failureCount);
    if (isCorrect) return { status: 'correct' };
    if (failureCount < MAX_FAILURE_COUNT) {
      return { status: 'wrong', remainingAttemptCount: MAX_FAILURE_COUNT - failureCount };
    }
    this.lockout.start(LOCKOUT_DURATION_MS);
    return { status: 'lockedOut' };
  }

  /**
   * Stores `newPin`. If a PIN exists, `currentPin` must match it. Rejects, and keeps the current
   * PIN, if it does not or if the secure store fails.
   */
  async setPin(newPin: string, currentPin = ''): Promise<void> {
    const pinHash = hashPin(newPin, this.options.generateId());
    if (this.store.getState().hasPin) {
      const { status } = await this.verifyPin(currentPin);
      if (status !== 'correct') throw new Error(`currentPin was not accepted: ${status}`);
    }
    await this.repository.writePinHash(pinHash);
    this.pinHash = pinHash;
    await this.setFailureCount(0);
    this.store.setState({ hasPin: true });
  }

  dispose(): void {
    this.lockout.stop();
  }

  /** Changes nothing if the secure store fails; `verifyPin` then reads again. */
  private async readStoredPin(): Promise<void> {
    const storedPin = await this.repository.readPin().catch(() => null);
    if (!storedPin) return;
    this.pinHash = storedPin.pinHash;
    this.failureCount = storedPin.pinHash ? storedPin.failureCount : 0;
    // Only the adjustable wall clock spans a restart, so an interrupted lockout starts over.
    if (this.failureCount >= MAX_FAILURE_COUNT) this.lockout.start(LOCKOUT_DURATION_MS);
    this.store.setState({ hasPin: storedPin.pinHash !== null });
  }

  private handleLockoutTick(lockoutSeconds: number): void {
    if (lockoutSeconds === 0) void this.setFailureCount(0);
    this.store.setState({ lockoutSeconds });
  }

  /** A failed write must not reject the correct PIN, and the count in memory still applies. */
  private async setFailureCount(failureCount: number): Promise<void> {
    this.failureCount = failureCount;
    await this.repository.writeFailureCount(failureCount).catch(() => undefined);
  }
}
