import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '../common/Clock';
import type { ScreenWakeLock, SecureStore } from '../common/systemServices';
import type { Unsubscribe } from '../common/Unsubscribe';
import type { ConfigurationStore } from '../configuration/ConfigurationStore';
import { PinAuthenticator, type PinVerification } from './PinAuthenticator';

export const MAX_BLOCKED_HOST_COUNT = 10;

interface KioskState {
  /** Kiosk mode is in force: only the page shows. */
  isLocked: boolean;
  /** Kiosk mode is enabled but was exited with the PIN. A restart locks again. */
  isPaused: boolean;
  hasPin: boolean;
  /** The PIN prompt covers the page. Only `true` while `isLocked`. */
  isExitPromptOpen: boolean;
  /** Newest first, in memory only. */
  blockedHosts: readonly string[];
}

interface KioskControllerOptions {
  configuration: ConfigurationStore;
  secureStore: SecureStore;
  screenWakeLock: ScreenWakeLock;
  clock: Clock;
  generateId(): string;
  isNewDatabase: boolean;
}

/** Derives the lock state from the profile and the PIN, and keeps the screen awake while locked. */
export class KioskController {
  readonly store: StoreApi<KioskState> = createStore<KioskState>(() => ({
    isLocked: false,
    isPaused: false,
    hasPin: false,
    isExitPromptOpen: false,
    blockedHosts: [],
  }));
  private readonly subscriptions: Unsubscribe[];

  private constructor(
    readonly pin: PinAuthenticator,
    private readonly configuration: ConfigurationStore,
    private readonly screenWakeLock: ScreenWakeLock,
  ) {
    this.subscriptions = [
      configuration.store.subscribe(() => void this.applyProfile()),
      pin.store.subscribe((state, previousState) => {
        if (state.hasPin !== previousState.hasPin) void this.applyProfile();
      }),
      this.store.subscribe((state, previousState) => {
        if (state.isLocked !== previousState.isLocked) screenWakeLock.setKeepAwake(state.isLocked);
      }),
    ];
  }

  /** Resolves with the final lock state, so a kiosk's first frame shows no browser controls. */
  static async load(options: KioskControllerOptions): Promise<KioskController> {
    const { configuration, screenWakeLock, ...pinOptions } = options;
    // An unreadable secure store must not unlock a kiosk.
    const { kioskEnabled } = configuration.store.getState().profile;
    const isPinExpected = kioskEnabled && !options.isNewDatabase;
    const pin = await PinAuthenticator.load({ ...pinOptions, isPinExpected });
    const controller = new KioskController(pin, configuration, screenWakeLock);
    await controller.applyProfile();
    return controller;
  }

  /** Locks at once. Rejects without a PIN or a start URL, or if the profile cannot be saved. */
  async enableKiosk(): Promise<void> {
    if (!this.canLock()) throw new Error('kioskEnabled requires a PIN and a startUrl');
    await this.configuration.updateProfile({ kioskEnabled: true });
    this.resumeKiosk();
  }

  /** Rejects while locked, or if the profile cannot be saved. */
  async disableKiosk(): Promise<void> {
    if (this.store.getState().isLocked) throw new Error('disableKiosk requires isLocked = false');
    await this.configuration.updateProfile({ kioskEnabled: false });
  }

  openExitPrompt(): void {
    this.store.setState(({ isLocked }) => ({ isExitPromptOpen: isLocked }));
  }

  closeExitPrompt(): void {
    this.store.setState({ isExitPromptOpen: false });
  }

  /** Exits to the normal Browser if `pin` is correct. `kioskEnabled` stays stored. */
  async pauseKiosk(pin: string): Promise<PinVerification> {
    const verification = await this.pin.verifyPin(pin);
    if (verification.status === 'correct') this.updateLockState({ shouldPause: true });
    return verification;
  }

  resumeKiosk(): void {
    this.updateLockState({ shouldPause: false });
  }

  recordBlockedHost(host: string): void {
    const { blockedHosts } = this.store.getState();
    if (host === '' || blockedHosts[0] === host) return;
    const otherHosts = blockedHosts.filter((blockedHost) => blockedHost !== host);
    this.store.setState({ blockedHosts: [host, ...otherHosts].slice(0, MAX_BLOCKED_HOST_COUNT) });
  }

  dispose(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.pin.dispose();
    if (this.store.getState().isLocked) this.screenWakeLock.setKeepAwake(false);
  }

  private canLock(): boolean {
    const { startUrl } = this.configuration.store.getState().profile;
    return this.pin.store.getState().hasPin && startUrl !== '';
  }

  private async applyProfile(): Promise<void> {
    this.updateLockState({ shouldPause: this.store.getState().isPaused });
    if (this.configuration.store.getState().profile.kioskEnabled && !this.canLock()) {
      // If this write fails, the app is still unlocked, and the next change or launch repeats it.
      await this.configuration.updateProfile({ kioskEnabled: false }).catch(() => undefined);
    }
  }

  private updateLockState({ shouldPause }: { shouldPause: boolean }): void {
    const isEnabled = this.configuration.store.getState().profile.kioskEnabled && this.canLock();
    const isLocked = isEnabled && !shouldPause;
    this.store.setState(({ isExitPromptOpen }) => ({
      isLocked,
      isPaused: isEnabled && shouldPause,
      hasPin: this.pin.store.getState().hasPin,
      isExitPromptOpen: isExitPromptOpen && isLocked,
    }));
  }
}
