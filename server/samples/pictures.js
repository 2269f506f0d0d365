import sharp from 'sharp';

import { diceFor } from './dice.js';

const SKIES = [
  ['#3D8BD9', '#CFE8FB'],
  ['#F08A5D', '#FDE3B8'],
  ['#4A4E9E', '#F3B6C6'],
  ['#1F6F9B', '#B9ECF0'],
  ['#7C93B2', '#E8EEF6'],
];
const KIT = ['#E4572E', '#17A398', '#F2B705', '#7B4FC9', '#D7376B', '#2F6FDE', '#2E8B57'];
const HELMETS = ['#F7F9FC', '#1B2436', '#F28C28', '#9AD1D4', '#C9D3E0'];
const LENSES = ['#FFB347', '#6FE3FF', '#FF7EB6', '#B7F171', '#C3A6FF'];
const SKINS = ['#F6D3B8', '#E9B68F', '#C98D62', '#9A6440', '#6E452C'];

function ridge(dice, top, fill) {
  const peaks = Array.from({ length: 7 }, (_, index) => {
    const height = index % 2 ? dice.between(0, 70) : dice.between(110, 170);
    return `${index * 120},${top + height}`;
  });
  return `<polygon points="0,720 ${peaks.join(' ')} 720,720" fill="${fill}"/>`;
}

const rider = ({ jacket, helmet, lens, skin }) => `
  <path d="M120 780 Q128 520 360 505 Q592 520 600 780Z" fill="${jacket}"/>
  <rect x="272" y="440" width="176" height="110" rx="44" fill="${jacket}"/>
  <path d="M360 550V780" stroke="#fff" stroke-width="7" opacity=".6"/>
  <ellipse cx="360" cy="358" rx="108" ry="126" fill="${skin}"/>
  <path d="M236 372 Q218 186 360 182 Q502 186 484 372 L452 384 V300 H268 V384Z" fill="${helmet}"/>
  <rect x="232" y="306" width="256" height="42" rx="12" fill="#22304A"/>
  <path d="M286 284 H434 Q466 284 466 326 Q466 378 420 378 Q388 378 378 358 Q360 338 342 358
    Q332 378 300 378 Q254 378 254 326 Q254 284 286 284Z" fill="${lens}" stroke="#22304A" stroke-width="10"/>
  <path d="M288 346 L322 300 M316 346 L340 314" stroke="#fff" stroke-width="9" stroke-linecap="round" opacity=".65"/>
  <path d="M324 414 Q360 452 396 414Z" fill="#fff" stroke="#7A3B2E" stroke-width="5" stroke-linejoin="round"/>`;

/** A drawn rider. The same `seed` wears the same kit in each `scene`. */
export function drawPicture(seed, scene) {
  const wardrobe = diceFor(`kit:${seed}`);
  const [jacket, helmet, lens, skin] = [KIT, HELMETS, LENSES, SKINS].map(wardrobe.pick);
  const dice = diceFor(`scene:${seed}:${scene}`);
  const [high, low] = dice.pick(SKIES);

  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="720">
    <linearGradient id="sky" x2="0" y2=".7"><stop stop-color="${high}"/><stop offset="1" stop-color="${low}"/></linearGradient>
    <rect width="720" height="720" fill="url(#sky)"/>
    <circle cx="${dice.pick([110, 610])}" cy="${dice.between(90, 170)}" r="48" fill="#FFF6DA"/>
    ${ridge(dice, 220, '#8FA9CC')}${ridge(dice, 350, '#DCE8F7')}${ridge(dice, 500, '#FFFFFF')}
    <g transform="rotate(${dice.between(-7, 7)} 360 620)">${rider({ jacket, helmet, lens, skin })}</g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
}
