import { SLOTS } from '@ski-buddy/rules';

import { SLOT_LABELS } from '../../config/labels';
import { counted } from '../../utils/words';

/** Every state that a day can be set to. */
export const SLOT_CHOICES = [
  ...SLOTS.map((value) => ({ value, label: SLOT_LABELS[value] })),
  { value: null, label: 'Not free' },
];

/** morning, afternoon, all day or not free */
export const slotWords = (slot) =>
  SLOT_CHOICES.find(({ value }) => value === (slot ?? null)).label.toLowerCase();

/** What one of my days means without a mark. On a trip, riders there see me as free. */
export const unmarkedLabel = ({ tripTo }) => (tripTo ? `All day at ${tripTo}` : 'Not free');

export const ownSlotWords = (slot, { tripTo }) =>
  !slot && tripTo ? 'free as a visitor' : slotWords(slot);

/** Nothing while the count is unknown. */
export const ridersFree = (riders) =>
  riders === undefined ? undefined : `${counted(riders, 'rider')} free`;

export const spoken = (...parts) => parts.filter(Boolean).join(', ');

/** What else there is to say of one of my days, beside its date and slot. */
export const dayDetails = ({ rideWords, riders, partnerNames, tripTo, markedAt }) => [
  rideWords,
  ridersFree(riders),
  partnerNames && `including ${partnerNames}`,
  tripTo && `trip to ${tripTo}`,
  markedAt && `marked at ${markedAt}`,
];
