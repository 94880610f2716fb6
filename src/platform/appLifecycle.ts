import { AppState } from 'react-native';
import type { AppLifecycle } from '../core/common/systemServices';

export const appLifecycle: AppLifecycle = {
  subscribeToForeground(listener) {
    let wasForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS is `inactive` under a system prompt or the NFC sheet, and keeps its connections then.
      if (state === 'inactive') return;
      const isForeground = state === 'active';
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
