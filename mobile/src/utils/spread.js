/** A wait of up to twice this long, so that many phones do not all come back at once. */
export const spread = (ms) => ms * (1 + Math.random());
