import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon, Row, Words } from '..';
import { useReducedMotion } from '../../services/motion';
import { createStyles, space, useGutter, useLargeText } from '../../theme';
import { dayNumber, longMonth, shortWeekday } from '../../utils/dates';
import { DayButton } from '../calendar/DayButton';
import { ridersFree, spoken } from '../calendar/dayWords';
import { countsOn } from '../calendar/turnout';

const WIDTHS = { usual: 56, large: 104 };

function DateChip({ date, isToday, riders, selected, width, onPress }) {
  const styles = useStyles();
  const [ink, softInk] = selected ? ['onAction', 'onAction'] : ['onBand', 'onBandSoft'];
  const weekday = isToday ? 'Today' : shortWeekday(date);
  return (
    <DayButton
      role="radio"
      aria-checked={selected}
      label={spoken(`${weekday} ${dayNumber(date)} ${longMonth(date)}`, ridersFree(riders))}
      onPress={onPress}
      style={[styles.chip, { minWidth: width }, selected && styles.selected]}
    >
      <Words variant="caption" color={softInk}>
        {weekday}
      </Words>
      <Words variant="heading" color={ink}>
        {dayNumber(date)}
      </Words>
      <Row style={styles.count}>
        <Icon name={riders ? 'account' : 'account-outline'} size={13} color={softInk} />
        <Words variant="caption" color={softInk}>
          {riders ?? '–'}
        </Words>
      </Row>
      {selected && <View style={styles.pointer} />}
    </DayButton>
  );
}

/** The 14 days with their rider counts. It runs to the screen's edges, and follows the choice. */
export function DateStrip({ dates, value, turnout, onChange }) {
  const styles = useStyles();
  const gutter = useGutter();
  const animated = !useReducedMotion();
  const width = useLargeText() ? WIDTHS.large : WIDTHS.usual;
  const strip = useRef(null);
  const x = Math.max(0, dates.indexOf(value) * (width + space.sm) - 2 * WIDTHS.usual);

  useEffect(() => {
    strip.current.scrollTo({ x, animated });
  }, [x, animated]);

  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -gutter }}
      contentContainerStyle={{ paddingHorizontal: gutter }}
    >
      <Row role="radiogroup" aria-label="Day" style={styles.days}>
        {dates.map((date) => (
          <DateChip
            key={date}
            date={date}
            isToday={date === dates[0]}
            riders={countsOn(turnout, date)?.riders}
            selected={date === value}
            width={width}
            onPress={() => onChange(date)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, corners }) => ({
  days: { paddingTop: space.xs, paddingBottom: space.sm },
  chip: {
    alignItems: 'center',
    paddingVertical: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: corners.lg,
    borderWidth: 1,
    borderColor: colors.bandOutline,
    backgroundColor: colors.bandChip,
  },
  selected: { borderColor: colors.actionEdge, backgroundColor: colors.action },
  count: { gap: 1 },
  pointer: {
    position: 'absolute',
    bottom: -5,
    width: 10,
    height: 10,
    transform: [{ rotate: '45deg' }],
    backgroundColor: colors.action,
  },
}));
