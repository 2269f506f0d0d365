import { element, moment } from './dom.js';

const QUOTED = { message: 'Message', note: 'Note', title: 'Title', meetPoint: 'Meeting point' };

const quote = (text) => element('blockquote', { dir: 'auto' }, text);

const name = (text) => element('bdi', {}, text);

const entry = (term, ...content) => [element('dt', {}, ...term), element('dd', {}, ...content)];

function gallery(photos) {
  const images = photos.map((src, index) => element('img', { src, alt: `Photo ${index + 1}` }));
  return element('div', { className: 'row' }, ...images);
}

function transcript({ evidence, reporter }) {
  const lines = evidence.conversation.map(({ byAccused, text, createdAt }) => {
    const sender = name(byAccused ? evidence.displayName : reporter.displayName);
    const byline = element('span', { className: 'soft' }, sender, ` · ${moment(createdAt)}`);
    return element('li', { className: byAccused ? 'accused' : '' }, byline, quote(text));
  });
  return element(
    'details',
    {},
    element(
      'summary',
      {},
      `Read the last ${lines.length > 1 ? `${lines.length} messages` : 'message'}`,
    ),
    element('ol', { className: 'conversation' }, ...lines),
  );
}

/** The terms and descriptions of what was reported, as it was then, and of what the reporter says. */
export function describeEvidence(report) {
  const { evidence, reporter, text } = report;
  const comment = text ? quote(text) : 'No comment.';
  return [
    ...Object.entries(QUOTED).map(
      ([field, label]) => evidence[field] && entry([label], quote(evidence[field])),
    ),
    evidence.photos?.length && entry(['Photos'], gallery(evidence.photos)),
    evidence.conversation?.length && entry(['Their chat'], transcript(report)),
    entry(['Reported by ', name(reporter.displayName)], comment),
  ]
    .filter(Boolean)
    .flat();
}
