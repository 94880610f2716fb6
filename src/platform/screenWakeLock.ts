import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { ScreenWakeLock } from '../core/common/systemServices';

const WAKE_LOCK_TAG = 'kiosk';

export const screenWakeLock: ScreenWakeLock = {
  setKeepAwake(shouldKeepAwake) {
    const updateWakeLock = shouldKeepAwake ? activateKeepAwakeAsync : deactivateKeepAwake;
    // Android rejects while no activity exists, and there is then no screen to keep awake.
    updateWakeLock(WAKE_LOCK_TAG).catch(() => undefined);
  },
};
