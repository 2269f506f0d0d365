import { ScrollView } from 'react-native';

import { Chip, Row } from '..';
import { SLOT_LABELS } from '../../config/labels';
import { useGutter, useLargeText } from '../../theme';
import { AreaChip } from '../calendar/AreaChip';

/** The free ways to narrow Find: to a half-day, and from an area to its resort. */
export function Narrowing({ slot, onSlot, ...area }) {
  const gutter = useGutter();
  const chips = (
    <Row wrap={useLargeText()}>
      {['am', 'pm'].map((half) => (
        <Chip
          key={half}
          role="checkbox"
          label={SLOT_LABELS[half]}
          selected={slot === half}
          onPress={() => onSlot(slot === half ? undefined : half)}
        />
      ))}
      <AreaChip {...area} />
    </Row>
  );
  if (useLargeText()) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -gutter }}
      contentContainerStyle={{ paddingHorizontal: gutter }}
    >
      {chips}
    </ScrollView>
  );
}
