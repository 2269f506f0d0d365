import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';
import { generateSW } from 'workbox-build';

import { MOBILE } from './run.js';
import { writeWebFonts } from './webFonts.js';

const GENERATED = path.join(MOBILE, 'public/generated');
const ICON_SIZES = [192, 512];

async function writeManifest() {
  const { band } = JSON.parse(readFileSync(path.join(MOBILE, 'src/theme/palette.json'))).light;
  const icons = [];
  for (const size of ICON_SIZES) {
    const src = `icon-${size}.png`;
    await sharp(path.join(MOBILE, 'assets/icon.png'))
      .resize(size)
      .png({ palette: true })
      .toFile(path.join(GENERATED, src));
    icons.push({ src, sizes: `${size}x${size}`, type: 'image/png' });
  }
  const manifest = {
    name: 'Ski Buddy',
    start_url: '/app/',
    scope: '/app/',
    display: 'standalone',
    theme_color: band,
    background_color: band,
    icons,
  };
  writeFileSync(path.join(GENERATED, 'manifest.json'), JSON.stringify(manifest));
}

/** The files that the web app needs beside its code. */
export async function writeWebAssets() {
  mkdirSync(GENERATED, { recursive: true });
  await Promise.all([writeWebFonts(GENERATED), writeManifest()]);
}

/** A service worker that holds the files of this build, and never an answer of the API. */
export const writeServiceWorker = (dist) =>
  generateSW({
    globDirectory: dist,
    globPatterns: ['**/*.{html,js,css,woff2,png}'],
    globIgnores: ['**/*node_modules/**', 'generated/icon-*'],
    swDest: path.join(dist, 'sw.js'),
    navigateFallback: 'index.html',
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
