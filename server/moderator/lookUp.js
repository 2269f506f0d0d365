import { call } from './api.js';
import { attempt, byId, element } from './dom.js';
import { describeRecord } from './evidence.js';
import { openQueue } from './queue.js';

const [query, found, problem] = ['query', 'found', 'look-up-problem'].map(byId);

function riderRow({ id: riderId, displayName, status, ...record }) {
  async function openCase() {
    await call('POST', '/moderation/reports', { riderId });
    openQueue({ riderId });
  }
  const buttons = [
    element(
      'button',
      { hidden: record.reports === 0, onclick: () => openQueue({ riderId }) },
      'See reports',
    ),
    element('button', { onclick: () => attempt(found, problem, openCase) }, 'Open a report'),
  ];
  return element(
    'li',
    {},
    element('b', {}, element('bdi', {}, displayName), ` (${status})`),
    element('p', { className: 'soft' }, describeRecord(record)),
    element('div', { className: 'row' }, ...buttons),
  );
}

query.form.addEventListener('submit', (event) => {
  event.preventDefault();
  attempt(query.form, problem, async () => {
    const { items } = await call(
      'GET',
      `/moderation/riders?${new URLSearchParams({ q: query.value })}`,
    );
    found.replaceChildren(...items.map(riderRow));
    if (items.length === 0) problem.textContent = 'No rider has that name or address.';
  });
});
