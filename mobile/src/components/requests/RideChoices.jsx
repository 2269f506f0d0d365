import { SLOTS } from '@ski-buddy/rules';
import { StyleSheet } from 'react-native';

import { Column, HalfDayTile, Icon, Row, Tappable, Words } from '..';
import { SLOT_LABELS } from '../../config/labels';
import { corners, space, useLargeText, useTheme } from '../../theme';
import { relativeDay } from '../../utils/dates';

export const sameDay = (one, other) =>
  one?.date === other?.date && one?.resortId === other?.resortId;

function Choice({ selected, title, details = [], slot, upright, onPress }) {
  const { colors } = useTheme();
  const largeText = useLargeText();
  const stacked = upright && !largeText;
  const paint = selected
    ? { backgroundColor: colors.actionWash, borderColor: colors.actionEdge }
    : { backgroundColor: colors.panel, borderColor: colors.outline };
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={[styles.choice, stacked && styles.upright, largeText && styles.wide, paint]}
    >
      {slot && <HalfDayTile slot={slot} size="small" />}
      <Column grow={!stacked}>
        <Words variant="label">{title}</Words>
        {details.filter(Boolean).map((detail) => (
          <Words key={detail} variant="small" color="inkSoft">
            {detail}
          </Words>
        ))}
      </Column>
      {selected && (
        <Icon
          name="check-circle"
          size={18}
          color="actionInk"
          style={[styles.tick, stacked ? styles.high : styles.low]}
        />
      )}
    </Tappable>
  );
}

/** Half-days as choices. They name their resort only if they are not all at one. */
export function RideChoices({ label, rides, value, onChange, today, resorts, optional }) {
  const atOneResort = rides.every(({ resortId }) => resortId === rides[0].resortId);
  const resortName = (resortId) => !atOneResort && resorts.find(({ id }) => id === resortId).name;
  return (
    <Row wrap role="radiogroup" aria-label={label} style={styles.grid}>
      {rides.map(({ resortId, date, slot }) => (
        <Choice
          key={resortId + date}
          title={relativeDay(date, today)}
          details={[SLOT_LABELS[slot], resortName(resortId)]}
          slot={slot}
          selected={sameDay({ resortId, date }, value)}
          onPress={() => onChange({ resortId, date, slot })}
        />
      ))}
      {optional && (
        <Choice
          title="No set day"
          details={['Decide in chat']}
          selected={!value}
          onPress={() => onChange(null)}
        />
      )}
    </Row>
  );
}

export function SlotChoices({ label, value, onChange }) {
  return (
    <Row wrap role="radiogroup" aria-label={label} style={styles.grid}>
      {SLOTS.map((slot) => (
        <Choice
          key={slot}
          upright
          title={SLOT_LABELS[slot]}
          slot={slot}
          selected={slot === value}
          onPress={() => onChange(slot)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  choice: {
    flexBasis: '45%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: space.md,
    borderRadius: corners.lg,
    borderWidth: 1,
  },
  wide: { flexBasis: '100%' },
  upright: {
    flexBasis: 'auto',
    flexDirection: 'column',
    gap: space.xs,
    paddingHorizontal: space.xs,
  },
  tick: { position: 'absolute', right: 6 },
  high: { top: 6 },
  low: { bottom: 6 },
});
