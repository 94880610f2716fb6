import path from 'node:path';
import { PALETTES } from '../../../src/ui/tokens';
import { readDataUrl } from '../readDataUrl';
import type { ScreenshotState } from '../ScreenshotState';

const ICON_DIRECTORY = path.join(__dirname, '../../../assets/icons');

/** Returns an icon or a splash image as the system draws it: masked and on its background. */
function createIconTile(name: string, background: string, radius: number): string {
  return `<img src="${readIconUrl(name)}" width="128" style="margin: 12px; border-radius: ${radius}px; background: ${background}">`;
}

function readIconUrl(name: string): string {
  return readDataUrl(path.join(ICON_DIRECTORY, `${name}.png`));
}

export const states: ScreenshotState[] = [
  {
    name: 'icons',
    async arrange({ page }) {
      const { light, dark } = PALETTES;
      const tiles = [
        createIconTile('icon', 'none', 29),
        createIconTile('icon-dark', dark.surface, 29),
        createIconTile(
          'adaptive-foreground',
          `url(${readIconUrl('adaptive-background')}) 0/100%`,
          64,
        ),
        createIconTile('adaptive-monochrome', light.accentFill, 64),
        createIconTile('splash', light.background, 0),
        createIconTile('splash-dark', dark.background, 0),
      ];
      await page.setContent(`<body style="background: gray; text-align: center">${tiles.join('')}`);
    },
  },
  { name: 'storage-failed', shouldFailStorage: true },
  {
    name: 'unexpected-error',
    async arrange(driver) {
      await driver.evaluate(({ runtime }) => {
        // A store without a state makes the next render throw.
        runtime.inspector.store.setState(undefined as never, true);
      });
      await driver.waitForText('Something went wrong');
    },
  },
];
