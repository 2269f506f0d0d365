// Draws the app's icons and the Welcome screen's picture. Run it after a change.
import { Buffer } from 'node:buffer';
import { join } from 'node:path';

import sharp from 'sharp';

import palette from '../src/theme/palette.json' with { type: 'json' };

const { band, action, bandChip, bandOutline, onBand, onBandSoft } = palette.light;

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

const rider = (x, y, colour) => `
  <g transform="translate(${x} ${y})" fill="none" stroke="${colour}" stroke-linecap="round" stroke-linejoin="round">
    <circle cx="14" cy="-64" r="10" fill="${colour}" stroke="none"/>
    <path d="M4-48-12-30 6-18-2 0" stroke-width="12"/>
    <path d="M4-46 24-32" stroke-width="8"/>
    <path d="M-32-6 30 10q8 2 13-4M24-32-34-44" stroke-width="5"/>
  </g>`;

const RANGE = `
  <circle cx="800" cy="130" r="84" fill="${action}"/>
  <path d="M0 250 120 140 220 226 380 110 560 270 700 150 800 226 900 140 1024 250V480H0Z" fill="${bandChip}"/>
  <path d="M0 330 250 170 400 290 590 70 860 330 950 270 1024 320V480H0Z" fill="${bandOutline}"/>
  <path d="M590 70 690 166 632 150 600 196 566 146 510 163ZM250 170 314 221 266 212 238 236 222 206 186 211Z" fill="${onBand}"/>
  <path d="M0 400C300 400 700 400 1024 340V480H0Z" fill="${onBandSoft}"/>
  <path d="M0 280C260 280 560 380 1024 450V480H0Z" fill="${onBand}"/>
  <g fill="none" stroke-width="6" stroke-linecap="round">
    <path d="M0 320C150 300 90 380 230 366S360 372 420 388" stroke="${band}"/>
    <path d="M0 366C140 350 130 440 300 420S500 412 580 430" stroke="${action}"/>
  </g>
  ${rider(470, 404, band)}${rider(630, 446, action)}`;

const ground = (corner) => `<rect width="1024" height="1024" rx="${corner}" fill="${band}"/>`;

// Android crops an adaptive icon to its middle two thirds.
const inSafeZone = `<g transform="translate(225 205) scale(0.56)">${MARK}</g>`;

const PICTURES = [
  { file: 'icon.png', size: 1024, content: ground(0) + MARK },
  { file: 'icon-foreground.png', size: 1024, content: inSafeZone },
  { file: 'favicon.png', size: 192, content: ground(220) + MARK },
  { file: 'range.png', size: 1024, height: 480, content: RANGE },
];

for (const { file, size, height = 1024, content } of PICTURES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 ${height}">${content}</svg>`;
  await sharp(Buffer.from(svg))
    .resize(size)
    .png({ palette: true })
    .toFile(join(import.meta.dirname, file));
}
