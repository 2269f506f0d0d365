import { createHash } from 'node:crypto';

/** Choices that look random and are the same for the same seed. */
export function diceFor(seed) {
  let rolls = 0;
  const fraction = () =>
    createHash('md5').update(`${seed}:${rolls++}`).digest().readUInt32BE() / 2 ** 32;
  const between = (min, max) => min + Math.floor(fraction() * (max - min + 1));
  const pick = (options) => options[between(0, options.length - 1)];

  return {
    fraction,
    between,
    pick,
    chance: (share) => fraction() < share,
    some: (options, most) => [...new Set(Array.from({ length: most }, () => pick(options)))],
  };
}
