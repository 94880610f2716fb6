import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import type { ScanEvent } from '../../core/scan-log/ScanEvent';
import { useRuntime } from '../common/AppContext';

/** Follows the log only while the screen is focused: a hidden tab must not render during a burst. */
export function useLiveEvents(): readonly ScanEvent[] {
  const { store } = useRuntime().scanLog;
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (listener: () => void) => (isFocused ? store.subscribe(listener) : () => undefined),
    [isFocused, store],
  );
  return useSyncExternalStore(subscribe, () => store.getState().events);
}
