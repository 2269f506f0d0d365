import { format } from 'date-fns/format';

import { noonOf } from '../../../rules/index.js';

// How the server writes days and times. They are always the resort's.

export const SLOT_WORDS = { am: 'morning', pm: 'afternoon', all: 'all day' };

/** Saturday 13 February */
export const dayWords = (date) => format(noonOf(date), 'EEEE d MMMM');

/** 9:30, or without a time the half-day. */
export const hourWords = ({ time, slot }) => time?.replace(/^0/, '') ?? SLOT_WORDS[slot];

/** Saturday 13 February, 9:30 */
export const whenWords = (when) => `${dayWords(when.date)}, ${hourWords(when)}`;

const LIST = new Intl.ListFormat('en-GB');

export const listWords = (parts) => LIST.format(parts.filter(Boolean));
