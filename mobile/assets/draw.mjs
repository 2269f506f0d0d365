// Draws the app's icons: two peaks side by side under a half-day sun. Run it after a change.
import { Buffer } from 'node:buffer';
import { join } from 'node:path';

import sharp from 'sharp';

import palette from '../src/theme/palette.json' with { type: 'json' };

const { band, action, onBand, bandOutline } = palette.light;

const MARK = `
  <circle cx="690" cy="352" r="118" fill="${action}"/>
  <g stroke-linejoin="round" stroke-linecap="round">
    <path d="M470 756 668 452 866 756Z" fill="${band}" stroke="${band}" stroke-width="96"/>
    <path d="M470 756 668 452 866 756Z" fill="${bandOutline}" stroke="${bandOutline}" stroke-width="44"/>
    <path d="M158 756 408 316 658 756Z" fill="${band}" stroke="${band}" stroke-width="96"/>
    <path d="M158 756 408 316 658 756Z" fill="${onBand}" stroke="${onBand}" stroke-width="44"/>
    <g fill="none" stroke-width="24">
      <path d="M392 462C470 530 312 566 352 630S400 690 366 728" stroke="${band}"/>
      <path d="M440 452C526 540 372 570 412 624S464 690 428 732" stroke="${action}"/>
    </g>
  </g>`;

const ground = (corner) => `<rect width="1024" height="1024" rx="${corner}" fill="${band}"/>`;

// Android crops an adaptive icon to its middle two thirds.
const inSafeZone = `<g transform="translate(225 205) scale(0.56)">${MARK}</g>`;

const PICTURES = [
  { file: 'icon.png', size: 1024, content: ground(0) + MARK },
  { file: 'icon-foreground.png', size: 1024, content: inSafeZone },
  { file: 'favicon.png', size: 192, content: ground(220) + MARK },
];

for (const { file, size, content } of PICTURES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${content}</svg>`;
  await sharp(Buffer.from(svg))
    .resize(size)
    .png({ palette: true })
    .toFile(join(import.meta.dirname, file));
}
