// The print service may not share the page's login, so resources are embedded where readable.

const RELATIVE_CSS_URL = /url\("(?!#|data:)([^"]+)"\)/g;
/** A larger image is linked: encoding it would be slow, and could exceed the snapshot's limit. */
const MAX_EMBEDDED_PIXEL_COUNT = 1_000_000;

/** Maps an image's URL to its data URL, so that an icon in every table row is encoded once. */
const encodedImages = new Map<string, string>();

export function clearImageCache(): void {
  encodedImages.clear();
}

/** Returns the sheet's current rules, including those that scripts inserted. */
export function readStyleSheet(sheet: CSSStyleSheet): string {
  if (sheet.disabled) return '';
  const { href, media } = sheet;
  try {
    let css = Array.from(sheet.cssRules, readRule).join('');
    if (href) css = css.replace(RELATIVE_CSS_URL, (_, url) => `url("${new URL(url, href)}")`);
    return media.length ? `@media ${media}{${css}}` : css;
  } catch {
    // The rules of a cross-origin sheet cannot be read.
    return `@import "${href}" ${media};`;
  }
}

function readRule(rule: CSSRule): string {
  const { styleSheet } = rule as CSSImportRule;
  return styleSheet ? readStyleSheet(styleSheet) : rule.cssText;
}

export function readImageUrl(image: HTMLImageElement | HTMLCanvasElement): string | null {
  try {
    return 'toDataURL' in image ? image.toDataURL() : encodeImage(image);
  } catch {
    // The pixels of a cross-origin image cannot be read.
    return 'src' in image ? image.currentSrc : null;
  }
}

function encodeImage(image: HTMLImageElement): string {
  const { naturalWidth: width, naturalHeight: height } = image;
  const url = image.currentSrc || image.src;
  const isEmbeddable = width > 0 && width * height <= MAX_EMBEDDED_PIXEL_COUNT;
  if (!isEmbeddable || url.startsWith('data:')) return url;
  let dataUrl = encodedImages.get(url);
  if (!dataUrl) {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
    dataUrl = canvas.toDataURL();
    encodedImages.set(url, dataUrl);
  }
  return dataUrl;
}
