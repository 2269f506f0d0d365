import { SECOND } from '@ski-buddy/rules';
import Toast from 'react-native-toast-message';

const FEEDBACK = { tag: 'feedback', duration: 4 * SECOND };

// The first is the one on screen.
let queue = [];
let timer;

/** Shows the current toast in the host that is now on top. */
export function resumeToast() {
  if (queue.length > 0) Toast.show({ type: 'card', autoHide: false, props: queue[0] });
}

function setQueue(next) {
  const [before] = queue;
  queue = next;
  if (queue[0] === before) return;
  clearTimeout(timer);
  if (queue.length === 0) return Toast.hide();
  timer = setTimeout(hideToast, queue[0].duration);
  resumeToast();
}

/** Answers what the rider just did, at once. News that it interrupts comes back after it. */
export const showToast = (card) =>
  setQueue([{ ...FEEDBACK, ...card }, ...queue.filter(({ tag }) => tag !== FEEDBACK.tag)]);

/** Waits its turn, or takes the place of the toast with its `tag`. */
export function queueToast(card) {
  const older = card.tag && queue.find(({ tag }) => tag === card.tag);
  setQueue(older ? queue.map((queued) => (queued === older ? card : queued)) : [...queue, card]);
}

export const hideToast = () => setQueue(queue.slice(1));

export const dropToasts = (matches) => setQueue(queue.filter((card) => !matches(card)));
