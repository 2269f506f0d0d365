export const isRideLine = (message) => message.kind === 'plan';

/** A message's words, unless they are folded for this reader. */
export const safeTextOf = ({ folded, text }, mine) =>
  folded && !mine ? 'A message that may offend' : text;

/** The same with who it is from. A ride's line names its rider already. */
export const attributed = (message, mine) =>
  isRideLine(message)
    ? message.text
    : `${mine ? 'You' : message.sender.displayName}: ${safeTextOf(message, mine)}`;
