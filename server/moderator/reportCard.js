import { call } from './api.js';
import { attempt, byId, element, moment } from './dom.js';
import { describeEvidence } from './evidence.js';

const SUBJECTS = { user: 'Profile of', message: 'Message from', event: 'Event by' };

/** For each action: its button, its undo button, and what the log says of either. */
const wordsFor = (content) => ({
  dismiss: ['Dismiss', 'Undo dismissal', 'dismissed this', 'undid the dismissal'],
  hide: [`Hide ${content}`, 'Undo hiding', `hid the ${content}`, `restored the ${content}`],
  suspend: ['Suspend user', 'Undo suspension', 'suspended the user', 'undid the suspension'],
});

const otherReportsLine = (count) =>
  `${count || 'No'} other ${count === 1 ? 'report' : 'reports'} on this rider`;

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
  const words = wordsFor(report.content);
  const buttons = Object.keys(words).map((value) =>
    element('button', { value, onclick: () => toggle(value) }),
  );

  function logLine({ action, undo, by, at }) {
    const [, , did, undid] = words[action];
    return element('li', {}, `${by} ${undo ? undid : did} · ${moment(at)}`);
  }

  function showStanding({ id, status }) {
    if (id !== report.accused.id) return;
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

  async function toggle(action) {
    const inForce = report.actions.includes(action);
    const suspends = action === 'suspend' && !inForce;
    if (suspends && !(await confirmSuspension(report.evidence.displayName))) return;
    await attempt(part('actions'), part('problem'), async () => {
      report = await call(inForce ? 'DELETE' : 'PUT', `/moderation/reports/${report.id}/${action}`);
      showHandling();
      onChange(report);
    });
  }

  part('reason').textContent = report.reason.replace('_', '-');
  part('createdAt').textContent = moment(report.createdAt);
  part('createdAt').dateTime = report.createdAt;
  part('subject').textContent = SUBJECTS[report.targetType];
  part('accused').textContent = report.evidence.displayName;
  part('otherReports').textContent = otherReportsLine(report.otherReports);
  part('evidence').append(...describeEvidence(report));
  part('actions').append(...buttons);
  showHandling();

  return { item, showStanding, focus: () => item.firstElementChild.focus() };
}
