import type { ConfigurationStore } from '../configuration/ConfigurationStore';
import { getKeyboardDevice } from '../configuration/keyboardDevice';
import type { KioskController } from '../kiosk/KioskController';
import type { PageBridge } from './PageBridge';

interface SyncOptions {
  bridge: PageBridge;
  configuration: ConfigurationStore;
  kiosk: KioskController;
}

/** Keeps the page script's settings equal to the configuration and the kiosk state. */
export function syncPageSettings({ bridge, configuration, kiosk }: SyncOptions): void {
  function sendSettings(): void {
    const { maxKeyIntervalMs, terminator, keyLayout } = getKeyboardDevice(
      configuration.store.getState(),
    );
    bridge.setPageSettings({
      keyboard: { maxKeyIntervalMs, terminator, keyLayout },
      isKioskLocked: kiosk.store.getState().isLocked,
    });
  }

  sendSettings();
  configuration.store.subscribe(sendSettings);
  kiosk.store.subscribe((state, previousState) => {
    if (state.isLocked !== previousState.isLocked) sendSettings();
  });
}
