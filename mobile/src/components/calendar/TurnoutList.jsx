import { View } from 'react-native';

import { Avatar, Card, Column, Icon, Row, Tappable, Words } from '..';
import { createStyles, useLargeText, useTextScale } from '../../theme';
import { dayAndMonth, relativeDay, shortWeekday } from '../../utils/dates';
import { ridersFree, slotWords } from './dayWords';
import { partnersOn, someOf } from './turnout';

const FACES = 3;
const DATE_WIDTH = 76;

function HalfDayBar({ half, riders, most }) {
  const styles = useStyles();
  return (
    <Column grow gap="xs">
      <Row spread wrap gap="xs">
        <Words variant="small" color="inkSoft">
          {half.toUpperCase()}
        </Words>
        <Row role="img" aria-label={ridersFree(riders)} style={styles.count}>
          <Icon name="account" size={14} color="inkSoft" />
          <Words variant="label" color={riders > 0 ? 'ink' : 'inkSoft'}>
            {riders}
          </Words>
        </Row>
      </Row>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${(100 * riders) / most}%` }]} />
      </View>
    </Column>
  );
}

function TurnoutDay({ counts, partners, most, today, onPress }) {
  const styles = useStyles();
  const largeText = useLargeText();
  const width = DATE_WIDTH * useTextScale();
  const { date, am, pm } = counts;
  const who = someOf(partners.map(({ displayName, slot }) => `${displayName}: ${slotWords(slot)}`));

  return (
    <Tappable role="link" onPress={onPress} style={[styles.day, date !== today && styles.ruled]}>
      <Row gap="md" style={largeText && styles.stacked}>
        <Column style={!largeText && { width }}>
          <Words variant="label">{relativeDay(date, today, shortWeekday)}</Words>
          <Words variant="small" color="inkSoft">
            {dayAndMonth(date)}
          </Words>
        </Column>
        <Row gap="lg" style={styles.bars}>
          <HalfDayBar half="am" riders={am} most={most} />
          <HalfDayBar half="pm" riders={pm} most={most} />
          <Icon name="chevron-right" size={22} color="inkSoft" />
        </Row>
      </Row>
      {who ? (
        <Row style={largeText && styles.stacked}>
          <Row gap="xs">
            {partners.slice(0, FACES).map(({ id, photos }) => (
              <Avatar key={id} photo={photos[0]} size={24} />
            ))}
            <Icon name="account-heart" size={16} color="goodInk" />
          </Row>
          <Words variant="small" color="goodInk">
            {who}
          </Words>
        </Row>
      ) : null}
    </Tappable>
  );
}

/** Riders free on each morning and afternoon, and my partners among them. */
export function TurnoutList({ turnout, today, onOpenDay }) {
  const days = turnout.days.filter(({ date }) => date >= today);
  const most = Math.max(1, ...days.flatMap(({ am, pm }) => [am, pm]));
  return (
    <Card variant="rows">
      {days.map((counts) => (
        <TurnoutDay
          key={counts.date}
          counts={counts}
          partners={partnersOn(turnout, counts.date)}
          most={most}
          today={today}
          onPress={() => onOpenDay(counts.date)}
        />
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors, corners, space }) => ({
  day: { gap: space.sm, paddingVertical: space.md },
  ruled: { borderTopWidth: 1, borderColor: colors.hairline },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  bars: { flexGrow: 1, flexShrink: 1 },
  count: { gap: 2 },
  track: { height: 6, borderRadius: corners.pill, backgroundColor: colors.well },
  bar: { height: 6, borderRadius: corners.pill, backgroundColor: colors.brandInk },
}));
