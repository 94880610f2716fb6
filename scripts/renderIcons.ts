// Renders the app icons and splash images in assets/icons from the SVG files beside them.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { launchChromium } from '../test/support/browser/launchChromium';

const ICON_DIRECTORY = path.join(__dirname, '../assets/icons');
const IMAGE_SIZE_PX = 1024;

interface IconVariant {
  fileName: string;
  hasBackground?: boolean;
  /** The width of the mark as a fraction of the image's width. 0 omits the mark. */
  markScale: number;
  color?: string;
  cursorColor?: string;
}

const ON_BLUE = { color: '#FFFFFF', cursorColor: '#7CF5BA' };
const ON_LIGHT = { color: '#1D55E8', cursorColor: '#0B7443' };
const ON_DARK = { color: '#7FA5FF', cursorColor: '#55D897' };

// Android may crop an adaptive icon to a circle of 66/108 of its width, and a splash image to a
// circle too. These scales keep the mark's corners inside.
const ADAPTIVE_MARK_SCALE = 0.42;
const SPLASH_MARK_SCALE = 0.7;
const IOS_MARK_SCALE = 0.64;

const VARIANTS: IconVariant[] = [
  { fileName: 'icon.png', hasBackground: true, markScale: IOS_MARK_SCALE, ...ON_BLUE },
  { fileName: 'icon-dark.png', markScale: IOS_MARK_SCALE, ...ON_DARK },
  { fileName: 'adaptive-background.png', hasBackground: true, markScale: 0 },
  { fileName: 'adaptive-foreground.png', markScale: ADAPTIVE_MARK_SCALE, ...ON_BLUE },
  { fileName: 'adaptive-monochrome.png', markScale: ADAPTIVE_MARK_SCALE },
  { fileName: 'splash.png', markScale: SPLASH_MARK_SCALE, ...ON_LIGHT },
  { fileName: 'splash-dark.png', markScale: SPLASH_MARK_SCALE, ...ON_DARK },
];

function readSvg(fileName: string): string {
  return readFileSync(path.join(ICON_DIRECTORY, fileName), 'utf8');
}

function createIconHtml(variant: IconVariant): string {
  const { hasBackground, markScale, color = '#000000', cursorColor = color } = variant;
  const markStyle = `inset: ${(1 - markScale) * 50}%; color: ${color}; --cursor-color: ${cursorColor}`;
  return `<style>div { position: fixed; inset: 0 } svg { display: block }</style>
    <div>${hasBackground ? readSvg('background.svg') : ''}</div>
    <div style="${markStyle}">${readSvg('mark.svg')}</div>`;
}

async function renderIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    const viewport = { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX };
    const page = await browser.newPage({ viewport });
    for (const variant of VARIANTS) {
      await page.setContent(createIconHtml(variant));
      const outputPath = path.join(ICON_DIRECTORY, variant.fileName);
      await page.screenshot({ path: outputPath, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
