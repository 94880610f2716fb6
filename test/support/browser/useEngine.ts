import { useBrowser } from './useBrowser';
import { useWebKit } from './useWebKit';

declare const BROWSER_ENGINE: 'chromium' | 'webkit';

/** Launches the engine that the Jest project names, for a test file that runs on both. */
export function useEngine(): ReturnType<typeof useWebKit> {
  return BROWSER_ENGINE === 'webkit' ? useWebKit() : useBrowser();
}
