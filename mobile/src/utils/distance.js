import { getLocales } from 'expo-localization';

import { LOCALE } from './locale';

const UNIT =
  getLocales()[0].measurementSystem === 'us'
    ? { metres: 1609.344, symbol: 'mi' }
    : { metres: 1000, symbol: 'km' };

export const UNIT_METRES = UNIT.metres;

/** Whole kilometres or miles: a pin is too blurred for more. */
export const roughDistance = (metres) =>
  metres < UNIT.metres
    ? `Under 1 ${UNIT.symbol}`
    : `${Math.round(metres / UNIT.metres).toLocaleString(LOCALE)} ${UNIT.symbol}`;
