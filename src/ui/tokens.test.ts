import { PALETTES, TONES } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES = ['background', 'surface', 'surfaceMuted', 'accentFill'];
const TEXT_COLORS = ['text', 'textMuted', 'accent', 'success', 'warning', 'danger'];

const COLOR_PAIRS = [
  ...SURFACES.flatMap((surface) => TEXT_COLORS.map((color) => [color, surface])),
  ...Object.values(TONES).flatMap(({ foreground, fill }) => [
    [foreground, fill],
    ['text', fill],
    ['onAccent', foreground],
  ]),
  ['text', 'surfaceRaised'],
  ['onToast', 'toast'],
  ['onToast', 'failureToast'],
  ['onToastMuted', 'toast'],
];

/** Returns the relative luminance that WCAG 2 defines. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))('%s palette', (_scheme, colors) => {
  test.each(COLOR_PAIRS)('%s on %s has a contrast of at least 4.5', (foreground, background) => {
    const contrastRatio = getContrastRatio(colors[foreground], colors[background]);

    expect(contrastRatio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
