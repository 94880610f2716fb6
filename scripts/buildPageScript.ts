// Bundles src/page-script into the one string that the app injects into every page.
import { writeFileSync } from 'node:fs';
import { buildSync } from 'esbuild';

const OUTPUT_PATH = 'src/core/bridge/pageScript.generated.ts';
const MAX_SCRIPT_BYTES = 40 * 1024;

const { outputFiles } = buildSync({
  entryPoints: ['src/page-script/index.ts'],
  inject: ['src/page-script/builtins.ts'],
  bundle: true,
  minify: true,
  write: false,
  format: 'iife',
  target: ['safari16.4', 'chrome100'],
  legalComments: 'none',
});
const script = outputFiles.map(({ text }) => text).join('');
const byteCount = Buffer.byteLength(script);
if (byteCount > MAX_SCRIPT_BYTES) {
  throw new RangeError(`The page script has ${byteCount} bytes; the limit is ${MAX_SCRIPT_BYTES}`);
}

writeFileSync(OUTPUT_PATH, `export const PAGE_SCRIPT: string = ${JSON.stringify(script)};\n`);
console.log(`Page script: ${byteCount} bytes`);
