import type { Browser } from 'playwright-core';
import { PALETTES, type ColorScheme } from '../../src/ui/tokens';
import { SCREEN_SIZES, type SizeName } from './openPreview';
import { readDataUrl } from './readDataUrl';

const FONT_PATH = require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');

interface ReadmeImage {
  fileName: string;
  sizeName: SizeName;
  cornerRadius: number;
  /** Pixels per point. It keeps the file under 400 KB. */
  scale: number;
  screens: { stateName: string; colorScheme: ColorScheme; caption: string }[];
}

export const README_IMAGES: ReadmeImage[] = [
  {
    fileName: 'phone.png',
    sizeName: 'phone',
    cornerRadius: 52,
    scale: 1,
    screens: [
      { stateName: 'feedback-posted', colorScheme: 'light', caption: 'Scan into any web page' },
      { stateName: 'rules-picked', colorScheme: 'light', caption: 'Pick the field with a tap' },
      { stateName: 'devices-list', colorScheme: 'light', caption: 'Readers, scales and meters' },
      { stateName: 'scan-log-list', colorScheme: 'dark', caption: 'Every scan accounted for' },
    ],
  },
  {
    fileName: 'tablet.png',
    sizeName: 'tablet',
    cornerRadius: 32,
    scale: 1.5,
    screens: [
      {
        stateName: 'rules-test-passed',
        colorScheme: 'light',
        caption: 'Test a rule on the open page',
      },
    ],
  },
];

/** Draws `screenshotPaths`, one for each of `image.screens`, side by side in device frames. */
export async function composeReadmeImage(
  browser: Browser,
  image: ReadmeImage,
  screenshotPaths: string[],
): Promise<Buffer> {
  const { text, accentFill, toast } = PALETTES.light;
  const figures = screenshotPaths.map(
    (filePath, index) => `<figure>
      <figcaption>${image.screens[index]?.caption}</figcaption>
      <img src="${readDataUrl(filePath)}">
    </figure>`,
  );
  const page = await browser.newPage({ deviceScaleFactor: image.scale });
  await page.setContent(`<style>
    @font-face { font-family: Inter; src: url(${readDataUrl(FONT_PATH, 'font/ttf')}); }
    body, figure { margin: 0; }
    main { display: flex; gap: 32px; width: max-content; padding: 36px 48px 48px; background: ${accentFill}; }
    figcaption { margin-bottom: 24px; font: 26px/32px Inter; letter-spacing: -0.4px; text-align: center; color: ${text}; }
    img { display: block; width: ${SCREEN_SIZES[image.sizeName].width}px; border: 8px solid ${toast}; border-radius: ${image.cornerRadius}px; background: ${toast}; }
    .phone figure { position: relative; }
    .phone figure::after { content: ''; position: absolute; top: 75px; left: calc(50% - 56px); width: 112px; height: 30px; border-radius: 15px; background: black; }
  </style><main class="${image.sizeName}">${figures.join('')}</main>`);
  return page.locator('main').screenshot();
}
