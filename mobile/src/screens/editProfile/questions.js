import { DAY, LIFETIMES } from '@ski-buddy/rules';

import { confirm } from '../../components';

function genderConsequences(me, gender) {
  if (!gender || gender === me.gender) return [];
  return [
    me.gender === 'woman' &&
      'You leave any women-only events, and those that you host are cancelled.',
    me.whoCanAsk === 'women' && '“Who can ask me” changes from women only to nobody.',
    `You cannot change your gender again for ${LIFETIMES.genderChangeWait / DAY} days.`,
  ].filter(Boolean);
}

function passConsequences(me, passIds = me.passIds, passes = [], unjoinedRooms) {
  return me.passIds
    .filter((id) => !passIds.includes(id) && !unjoinedRooms.some(({ refId }) => refId === id))
    .map((id) => `You leave the ${passes.find((pass) => pass.id === id)?.name ?? id} room.`);
}

/** Resolves to whether a change may be saved. It asks first if more follows from it. */
export async function askAboutConsequences(me, change, { passes, unjoinedRooms }) {
  const consequences = [
    ...genderConsequences(me, change.gender),
    ...passConsequences(me, change.passIds, passes, unjoinedRooms),
  ];
  if (consequences.length === 0) return true;
  return confirm({
    icon: 'alert-circle-outline',
    title: 'Save these changes?',
    message: consequences.join('\n\n'),
    confirmLabel: 'Save anyway',
    cancelLabel: 'Keep editing',
  });
}

export function askToMoveMarks(from, to, { anyResort }) {
  const otherwise = anyResort
    ? 'If you leave them, riders there still see you as free.'
    : 'Without Pro, riders see only those at your home resort.';
  return confirm({
    icon: 'calendar-arrow-right',
    title: `Move your free days to ${to.name}?`,
    message: `You have days marked at ${from.name}. ${otherwise}`,
    confirmLabel: 'Move my days',
    cancelLabel: 'Leave them',
  });
}
