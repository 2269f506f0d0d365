import { call } from './api.js';
import { attempt, byId } from './dom.js';
import { createReportCard } from './reportCard.js';

const [list, summary, problem, more] = ['reports', 'summary', 'queue-problem', 'more'].map(byId);
const chips = [...byId('states').children];

// The list that is showing. An answer for an earlier one is dropped.
let shown = null;

function summaryOf({ state, cards, cursor }) {
  if (cards.length === 0) return `No ${state} reports.`;
  const count = `${cards.length} ${state} ${cards.length === 1 ? 'report' : 'reports'}`;
  return `${count}${cursor ? ' so far' : ''}, ${state === 'open' ? 'oldest' : 'newest'} first.`;
}

/** Adds the next page, and returns its cards. */
async function loadPage(view) {
  const query = new URLSearchParams({ state: view.state, cursor: view.cursor });
  const { items, nextCursor } = await call('GET', `/moderation/reports?${query}`);
  if (view !== shown) return [];

  const onChange = ({ accused }) => view.cards.forEach((card) => card.showStanding(accused));
  const added = items.map((report) => createReportCard(report, { onChange }));
  view.cards.push(...added);
  view.cursor = nextCursor;
  list.append(...added.map((card) => card.item));
  summary.textContent = summaryOf(view);
  more.hidden = !nextCursor;
  return added;
}

export function closeQueue() {
  shown = null;
  list.replaceChildren();
  more.hidden = true;
  problem.textContent = '';
}

export async function openQueue(state = 'open') {
  closeQueue();
  const view = (shown = { state, cards: [], cursor: '' });
  for (const chip of chips) chip.ariaPressed = String(chip.value === state);
  summary.textContent = 'Loading…';
  try {
    await loadPage(view);
  } catch (failure) {
    if (view !== shown) return;
    summary.textContent = '';
    problem.textContent = failure.message;
  }
}

for (const chip of chips) chip.addEventListener('click', () => openQueue(chip.value));

byId('refresh').addEventListener('click', () => openQueue(shown.state));

more.addEventListener('click', () =>
  attempt(more, problem, async () => (await loadPage(shown))[0]?.focus()),
);
