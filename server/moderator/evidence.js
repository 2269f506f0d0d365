import { call } from './api.js';
import { counted, element, moment } from './dom.js';

const QUOTED = {
  message: 'Message',
  room: 'Room',
  note: 'Notes',
  title: 'Title',
  when: 'When and where',
  meetPoint: 'Meeting point',
};

const quote = (text) => element('blockquote', { dir: 'auto' }, text);

const name = (text) => element('bdi', {}, text);

const entry = (term, ...content) => [element('dt', {}, ...term), element('dd', {}, ...content)];

function photo(id, index) {
  const image = element('img', { alt: `Photo ${index + 1}` });
  call('GET', `/moderation/photos/${id}`).then(
    (blob) => (image.src = URL.createObjectURL(blob)),
    () => (image.alt += ' did not load'),
  );
  return image;
}

function gallery(photoIds) {
  const images = photoIds.map(photo);
  return element('div', { className: 'row' }, ...images);
}

function transcript({ evidence, reporter }) {
  const lines = evidence.conversation.map(({ byAccused, text, createdAt }) => {
    const other = evidence.room ? 'Another rider' : reporter.displayName;
    const sender = name(byAccused ? evidence.displayName : other);
    const byline = element('span', { className: 'soft' }, sender, ` · ${moment(createdAt)}`);
    return element('li', { className: byAccused ? 'accused' : '' }, byline, quote(text));
  });
  return element(
    'details',
    {},
    element('summary', {}, `Read ${counted(lines.length, 'message')}`),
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
    evidence.photoIds?.length && entry(['Photos'], gallery(evidence.photoIds)),
    evidence.rides?.length && entry(['Their rides'], quote(evidence.rides.join('\n'))),
    evidence.conversation?.length && entry(['The chat'], transcript(report)),
    entry(reporter ? ['Reported by ', name(reporter.displayName)] : ['Why it is here'], comment),
  ]
    .filter(Boolean)
    .flat();
}

/** A rider's age, how long they have been here, and what moderators have done so far. */
export const describeRecord = ({ age, joinedAt, reports, warnings, hidings }) =>
  [
    age && `Says they are ${age}`,
    joinedAt && `Joined ${moment(joinedAt)}`,
    `${counted(reports, 'report')} in all`,
    warnings && counted(warnings, 'warning'),
    hidings && `Content hidden ${counted(hidings, 'time')}`,
  ]
    .filter(Boolean)
    .join(' · ');
