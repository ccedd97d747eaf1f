/** Bundles map-page/ and Leaflet into one self-contained HTML document. */
import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {buildSync} from 'esbuild';
import {PROJECT_ROOT} from './lib/paths';

const OUTPUT_PATH = path.join(PROJECT_ROOT, 'assets/generated/mapPage.ts');

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline'",
  "style-src 'unsafe-inline'",
  'img-src blob:',
  'connect-src *',
].join('; ');

const {outputFiles} = buildSync({
  absWorkingDir: PROJECT_ROOT,
  entryPoints: ['map-page/main.ts'],
  outdir: 'build/map-page',
  write: false,
  bundle: true,
  minify: true,
  target: ['safari15', 'chrome90'],
  // Leaflet's stylesheet refers to images of controls that the page does not use.
  loader: {'.png': 'empty'},
});

function getBundleText(extension: string): string {
  const file = outputFiles.find(output => output.path.endsWith(extension));
  if (!file) {
    throw new Error(`esbuild produced no file with extension ${extension}`);
  }
  return file.text;
}

const html = `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
<meta name="referrer" content="no-referrer">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<style>${getBundleText('.css')}</style>
</head>
<body>
<div id="map"></div>
<script>${getBundleText('.js')}</script>
</body>
</html>`;

mkdirSync(path.dirname(OUTPUT_PATH), {recursive: true});
writeFileSync(
  OUTPUT_PATH,
  '// Generated from map-page/ by scripts/generateMapPage.ts. Do not edit.\n' +
    `export const MAP_PAGE_HTML: string = ${JSON.stringify(html)};\n`,
);
