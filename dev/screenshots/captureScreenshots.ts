import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';
import { z } from 'zod';
import { launchChromium } from '../../test/support/launchChromium';
import { isPreviewServerRunning, startPreviewServer } from '../startPreviewServer';
import { freezeTimers, openPreview, SCREEN_SIZES, type SizeName } from './openPreview';
import { PreviewDriver } from './PreviewDriver';
import { DEMO_CONFIGURATION, type ScreenshotState } from './ScreenshotState';

const STATES_DIRECTORY = path.join(__dirname, 'states');
const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const SETTLE_DELAY_MS = 250;

const optionsSchema = z.object({
  size: z.array(z.enum(Object.keys(SCREEN_SIZES) as SizeName[])).default(['phone', 'tablet']),
  scheme: z.array(z.enum(['light', 'dark'])).default(['light', 'dark']),
});

type ColorSchemes = z.output<typeof optionsSchema>['scheme'];

/** Returns the states whose full name contains one of `filters`, or all if there is none. */
async function loadStates(filters: string[]): Promise<ScreenshotState[]> {
  const allStates: ScreenshotState[] = [];
  for (const fileName of readdirSync(STATES_DIRECTORY)) {
    const { states }: { states: ScreenshotState[] } = await import(
      path.join(STATES_DIRECTORY, fileName)
    );
    const area = path.parse(fileName).name;
    allStates.push(...states.map((state) => ({ ...state, name: `${area}-${state.name}` })));
  }
  return allStates.filter(
    ({ name }) => filters.length === 0 || filters.some((filter) => name.includes(filter)),
  );
}

async function captureState(
  browser: Browser,
  state: ScreenshotState,
  sizeName: SizeName,
  colorSchemes: ColorSchemes,
): Promise<void> {
  const {
    name,
    arrange,
    scenario = { configuration: DEMO_CONFIGURATION },
    shouldFailStorage,
  } = state;
  const page = await openPreview(browser, sizeName, { scenario, shouldFailStorage });
  const saveScreenshot = (suffix: string): Promise<unknown> =>
    page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}-${sizeName}-${suffix}.png`) });
  try {
    await arrange?.(new PreviewDriver(page));
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await freezeTimers(page);
    for (const colorScheme of colorSchemes) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await saveScreenshot(colorScheme);
    }
    console.log(`${name}-${sizeName}`);
  } catch (error) {
    process.exitCode = 1;
    console.error(`${name}-${sizeName} failed: ${(error as Error).message}`);
    await saveScreenshot('failed');
  } finally {
    await page.context().close();
  }
}

async function captureScreenshots(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      size: { type: 'string', multiple: true },
      scheme: { type: 'string', multiple: true },
    },
  });
  const options = optionsSchema.parse(values);
  const states = await loadStates(positionals);
  if (states.length === 0) throw new Error(`No state name contains ${positionals.join(' or ')}`);

  const browser = await launchChromium();
  const ownServer = (await isPreviewServerRunning()) ? null : await startPreviewServer('ignore');
  try {
    for (const state of states) {
      for (const sizeName of options.size)
        await captureState(browser, state, sizeName, options.scheme);
    }
  } finally {
    ownServer?.kill();
    await browser.close();
  }
}

captureScreenshots().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
