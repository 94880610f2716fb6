import { useStore } from 'zustand';
import { useRuntime } from './AppContext';

export function useIsKioskLocked(): boolean {
  return useStore(useRuntime().kiosk.store, (state) => state.isLocked);
}
