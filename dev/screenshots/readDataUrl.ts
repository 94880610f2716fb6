import { readFileSync } from 'node:fs';

/** Returns a file as a URL that a page without an origin can load. */
export function readDataUrl(filePath: string, mimeType = 'image/png'): string {
  return `data:${mimeType};base64,${readFileSync(filePath, 'base64')}`;
}
