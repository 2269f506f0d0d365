import { useLostEdits } from '../../api/marks';
import { Callout } from '../../components';
import { shortDay } from '../../utils/dates';

const REASONS = {
  slipped: 'no longer among the 14 days when your change got through.',
  overruled: 'changed later on another device, so that change stands.',
  needsPro: 'away from your home resort, which needs Pro.',
  refused: 'could not be saved. Please mark again.',
};

/** Says which edits the server did not keep, until the rider has read it. */
export function LostEdits() {
  const edits = useLostEdits((state) => state.edits);
  if (edits.length === 0) return null;

  const lines = Object.entries(REASONS).flatMap(([why, reason]) => {
    const dates = new Set(edits.filter((edit) => edit.why === why).map(({ date }) => date));
    return dates.size > 0 ? `${[...dates].sort().map(shortDay).join(', ')}: ${reason}` : [];
  });

  return (
    <Callout
      role="alert"
      tone="caution"
      icon="calendar-alert"
      title="Not saved"
      action={{ label: 'Got it', onPress: () => useLostEdits.setState({ edits: [] }) }}
    >
      {lines.join('\n')}
    </Callout>
  );
}
