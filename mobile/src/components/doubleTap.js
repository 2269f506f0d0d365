// The second tap of a double tap lands on whatever the first has put under the finger, so it is
// told by time and place, and not by the control.

const WITHIN_MS = 500;
const WITHIN_POINTS = 24;

let last = {};

/**
 * Notes a press, and says whether it only echoes the one before. A control that is meant to be
 * tapped in quick runs passes a `repeatKey` of its own. A key or a screen reader gives no place.
 */
export function isEcho(event, repeatKey) {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  if (!x && !y) return false;
  const isQuick = event.timeStamp - last.at < WITHIN_MS;
  const isNear = Math.hypot(x - last.x, y - last.y) < WITHIN_POINTS;
  if (isQuick && isNear && !(repeatKey && repeatKey === last.repeatKey)) return true;
  last = { x, y, at: event.timeStamp, repeatKey };
  return false;
}
