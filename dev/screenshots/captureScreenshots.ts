import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';
import { z } from 'zod';
import { launchChromium } from '../../test/support/browser/launchChromium';
import { isPreviewServerRunning, startPreviewServer } from '../startPreviewServer';
import { freezeTimers, openPreview, SCREEN_SIZES, type SizeName } from './openPreview';
import { PreviewDriver } from './PreviewDriver';
import { composeReadmeImage, README_IMAGES } from './readmeImages';
import { DEMO_CONFIGURATION, type ScreenshotState } from './ScreenshotState';

const STATES_DIRECTORY = path.join(__dirname, 'states');
const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const README_IMAGE_DIRECTORY = path.join(__dirname, '../../docs/images');
const SETTLE_DELAY_MS = 250;

const optionsSchema = z.object({
  size: z.array(z.enum(Object.keys(SCREEN_SIZES) as SizeName[])).default(['phone', 'tablet']),
  scheme: z.array(z.enum(['light', 'dark'])).default(['light', 'dark']),
  readme: z.boolean().default(false),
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

function getScreenshotPath(stateName: string, sizeName: SizeName, suffix: string): string {
  return path.join(OUTPUT_DIRECTORY, `${stateName}-${sizeName}-${suffix}.png`);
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
    page.screenshot({ path: getScreenshotPath(name, sizeName, suffix) });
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

async function updateReadmeImages(browser: Browser, states: ScreenshotState[]): Promise<void> {
  mkdirSync(README_IMAGE_DIRECTORY, { recursive: true });
  for (const image of README_IMAGES) {
    const screenshotPaths: string[] = [];
    for (const { stateName, colorScheme } of image.screens) {
      const state = states.find(({ name }) => name === stateName);
      if (!state) throw new Error(`${image.fileName} requires the missing state ${stateName}`);
      await captureState(browser, state, image.sizeName, [colorScheme]);
      screenshotPaths.push(getScreenshotPath(stateName, image.sizeName, colorScheme));
    }
    // A state that failed would leave a screenshot of an earlier run in the image.
    if (process.exitCode) return;
    const png = await composeReadmeImage(browser, image, screenshotPaths);
    writeFileSync(path.join(README_IMAGE_DIRECTORY, image.fileName), png);
  }
}

async function captureScreenshots(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      size: { type: 'string', multiple: true },
      scheme: { type: 'string', multiple: true },
      readme: { type: 'boolean' },
    },
  });
  const options = optionsSchema.parse(values);
  const states = await loadStates(positionals);
  if (states.length === 0) throw new Error(`No state name contains ${positionals.join(' or ')}`);

  const browser = await launchChromium();
  const ownServer = (await isPreviewServerRunning()) ? null : await startPreviewServer('ignore');
  try {
    if (options.readme) return await updateReadmeImages(browser, states);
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
