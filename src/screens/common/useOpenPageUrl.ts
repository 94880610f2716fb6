import { useStore } from 'zustand';
import { useRuntime } from './AppContext';

/** Returns the Browser's URL, or `null` on a blank or failed page. */
export function useOpenPageUrl(): string | null {
  return useStore(useRuntime().browser.store, ({ url, failure }) => (failure ? null : url));
}
