export const isRideLine = (message) => message.kind === 'plan';

/** A message with who it is from. A ride's line names its rider already. */
export const attributed = (message, mine) =>
  isRideLine(message)
    ? message.text
    : `${mine ? 'You' : message.sender.displayName}: ${message.text}`;
