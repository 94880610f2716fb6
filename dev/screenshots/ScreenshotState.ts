import { createDemoConfiguration } from '../demoConfiguration';
import type { PreviewOptions } from '../DevSession';
import type { PreviewDriver } from './PreviewDriver';

/** The preview's origin in screenshots. Playwright answers its requests from the dev server. */
export const DEMO_ORIGIN = 'https://wms.example.test';
export const DEMO_CONFIGURATION = createDemoConfiguration(`${DEMO_ORIGIN}/receiving`);

/** Each file in states/ exports an array of these as `states`. `scenario` defaults to the demo. */
export interface ScreenshotState extends Partial<PreviewOptions> {
  /** The file name is `<file in states/>-<name>-<size>-<color scheme>.png`. */
  name: string;
  /** Drives the app to the state. Timers stop soon after it resolves, so a toast stays. */
  arrange?(driver: PreviewDriver): Promise<unknown>;
}
