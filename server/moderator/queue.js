import { call } from './api.js';
import { attempt, byId, counted } from './dom.js';
import { createReportCard } from './reportCard.js';

const [list, summary, problem, more] = ['reports', 'summary', 'queue-problem', 'more'].map(byId);
const chips = [...byId('states').children];

// The list that is showing. An answer for an earlier one is dropped.
let shown = null;

const RECOUNT_EVERY_MS = 30_000;

function showCount({ openCount }) {
  summary.textContent = openCount ? `${counted(openCount, 'open report')}.` : 'No open reports.';
}

// The next action or refresh says so if the server is gone.
const recount = () => shown && call('GET', '/moderation/reports?limit=1').then(showCount, () => {});

/** Adds the next page, and returns its cards. */
async function loadPage(view) {
  const query = new URLSearchParams({ ...view.filter, cursor: view.cursor });
  const { items, nextCursor, openCount } = await call('GET', `/moderation/reports?${query}`);
  if (view !== shown) return [];

  function onChange({ accused }) {
    view.cards.forEach((card) => card.showStanding(accused));
    recount();
  }
  const added = items
    .filter(({ id }) => !view.cards.some((card) => card.id === id))
    .map((report) => createReportCard(report, { onChange }));
  view.cards.push(...added);
  view.cursor = nextCursor;
  list.append(...added.map((card) => card.item));
  showCount({ openCount });
  more.hidden = !nextCursor;
  return added;
}

export function closeQueue() {
  shown = null;
  list.replaceChildren();
  byId('found').replaceChildren();
  more.hidden = true;
  problem.textContent = '';
}

/** `filter` holds a `state` or a `riderId`. */
export async function openQueue(filter = { state: 'open' }) {
  closeQueue();
  const view = (shown = { filter, cards: [], cursor: '' });
  for (const chip of chips) chip.ariaPressed = String(chip.value === filter.state);
  summary.textContent = 'Loading…';
  try {
    await loadPage(view);
  } catch (failure) {
    if (view !== shown) return;
    summary.textContent = '';
    problem.textContent = failure.message;
  }
}

for (const chip of chips) chip.addEventListener('click', () => openQueue({ state: chip.value }));

byId('refresh').addEventListener('click', () => openQueue(shown.filter));
setInterval(recount, RECOUNT_EVERY_MS);

more.addEventListener('click', () =>
  attempt(more, problem, async () => (await loadPage(shown))[0]?.focus()),
);
