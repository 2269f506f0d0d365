import { call } from './api.js';
import { attempt, byId, element, moment } from './dom.js';
import { describeEvidence, describeRecord } from './evidence.js';

const SUBJECTS = { user: 'Profile of', message: 'Message from', event: 'Event by' };

const OUTCOMES = {
  held: ', but another action keeps it in force',
  gone: ', but it was no longer there',
};

const hidingOf = (what) => [
  `Hide ${what}`,
  `Undo hiding ${what}`,
  `hid ${what}`,
  `undid hiding ${what}`,
];

/** For each action: its button, its undo button, and what the log says of either. */
function wordsFor({ content, evidence: { photoIds = [] } }) {
  const singly = content === 'photos' && photoIds.length === 1 ? [] : photoIds;
  return {
    dismiss: ['Dismiss', 'Undo dismissal', 'dismissed this', 'undid the dismissal'],
    ...((content !== 'photos' || photoIds.length > 0) && { hide: hidingOf(content) }),
    ...Object.fromEntries(
      singly.map((_, index) => [`hide-photo-${index + 1}`, hidingOf(`photo ${index + 1}`)]),
    ),
    'hide-name': hidingOf('name'),
    warn: ['Warn', 'Undo warning', 'warned the user', 'undid the warning'],
    suspend: ['Suspend user', 'Undo suspension', 'suspended the user', 'undid the suspension'],
  };
}

function confirmSuspension(name) {
  const dialog = byId('suspension');
  dialog.querySelector('bdi').textContent = name;
  dialog.returnValue = '';
  dialog.showModal();
  return new Promise((resolve) => (dialog.onclose = () => resolve(dialog.returnValue === 'yes')));
}

/** A card stays where it is after an action, so that its undo is at hand. */
export function createReportCard(report, { onChange }) {
  const item = byId('report').content.firstElementChild.cloneNode(true);
  const part = (name) => item.querySelector(`[data-part="${name}"]`);
  const words = wordsFor(report);
  const buttons = Object.keys(words).map((value) =>
    element('button', { value, onclick: () => toggle(value) }),
  );

  function logLine({ action, undo, outcome, by, at }) {
    const [, , did, undid] = words[action] ?? hidingOf('photos');
    return element(
      'li',
      {},
      `${by} ${undo ? undid : did}${OUTCOMES[outcome] ?? ''} · ${moment(at)}`,
    );
  }

  function showStanding({ id, status, ...record }) {
    if (id !== report.accused.id) return;
    part('record').textContent = describeRecord(record);
    part('standing').textContent = `User ${status}`;
    part('standing').hidden = status === 'active';
  }

  function showHandling() {
    part('state').textContent = part('state').dataset.state = report.state;
    part('log').append(...report.log.slice(part('log').children.length).map(logLine));
    for (const button of buttons) {
      const inForce = report.actions.includes(button.value);
      const [take, undo] = words[button.value];
      button.textContent = inForce ? undo : take;
      button.classList.toggle('undo', inForce);
    }
    showStanding(report.accused);
  }

  function show(latest) {
    report = latest;
    showHandling();
    onChange(report);
  }

  async function toggle(action) {
    const inForce = report.actions.includes(action);
    const suspends = action === 'suspend' && !inForce;
    if (suspends && !(await confirmSuspension(report.evidence.displayName))) return;
    await attempt(part('actions'), part('problem'), async () => {
      const [path, seen] = [`/moderation/reports/${report.id}/${action}`, report.log.length];
      try {
        show(
          await (inForce ? call('DELETE', `${path}?seen=${seen}`) : call('PUT', path, { seen })),
        );
      } catch (failure) {
        if (failure.report) show(failure.report);
        throw failure;
      }
    });
  }

  part('reason').textContent = report.reason.replace('_', '-');
  part('createdAt').textContent = moment(report.createdAt);
  part('createdAt').dateTime = report.createdAt;
  part('subject').textContent = SUBJECTS[report.targetType];
  part('accused').textContent = report.evidence.displayName;
  part('reason').dataset.reason = report.reason;
  part('evidence').append(...describeEvidence(report));
  part('actions').append(...buttons);
  showHandling();

  return { id: report.id, item, showStanding, focus: () => item.firstElementChild.focus() };
}
