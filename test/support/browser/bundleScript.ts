import { buildSync } from 'esbuild';

/** Returns a script element that runs the JSX module `source` with its production dependencies. */
export function bundleScript(source: string) {
  const { outputFiles } = buildSync({
    stdin: { contents: source, loader: 'jsx', resolveDir: process.cwd() },
    bundle: true,
    minify: true,
    write: false,
    jsx: 'automatic',
    conditions: ['production', 'browser'],
    define: {
      __VUE_OPTIONS_API__: 'true',
      __VUE_PROD_DEVTOOLS__: 'false',
      __VUE_PROD_HYDRATION_MISMATCH_DETAILS__: 'false',
    },
  });
  // A library can hold "<!--" or "<script", which change how an inline script is parsed.
  const base64 = Buffer.from(outputFiles[0]!.contents).toString('base64');
  return `<script src="data:text/javascript;base64,${base64}"></script>`;
}
