import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';
import type { Runtime } from '../../core/createRuntime';
import { useRuntime } from '../common/AppContext';

/** Turns Android's Back into the page's Back while the Browser tab is focused. */
export function useHardwareBack(): void {
  const runtime = useRuntime();
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
        handleBackPress(runtime),
      );
      return () => subscription.remove();
    }, [runtime]),
  );
}

/** Returns whether the press was consumed. An unconsumed press leaves the app. */
function handleBackPress({ browser, inspector, kiosk }: Runtime): boolean {
  const { url, canGoBack, isEditingAddress } = browser.store.getState();
  if (inspector.store.getState().picking) inspector.cancelPicking();
  else if (isEditingAddress && url !== null) browser.setEditingAddress(false);
  else if (canGoBack) browser.goBack();
  else return kiosk.store.getState().isLocked;
  return true;
}
