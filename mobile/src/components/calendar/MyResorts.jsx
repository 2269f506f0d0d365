import { windowFrom } from '@ski-buddy/rules';
import { StyleSheet } from 'react-native';

import { Card, ChoiceMark, Column, Row, Section, Tappable, Words } from '..';
import { space } from '../../theme';
import { counted, dotted } from '../../utils/words';
import { MiniFortnight } from './MiniFortnight';

function ResortLine({ resort, days, today, current, onPress }) {
  const tripDays = days.filter(({ visiting }) => visiting).length;
  const marked = days.length - tripDays;
  const tiles = windowFrom(today).map((date) => {
    const { slot, visiting } = days.find((day) => day.date === date) ?? {};
    return { slot, tone: visiting ? 'trip' : 'mine' };
  });
  return (
    <Tappable role="radio" aria-checked={current} onPress={onPress} style={styles.line}>
      <Column grow gap="xs">
        <Row wrap>
          <Words variant="strong">{resort.name}</Words>
          <Words variant="small" color="inkSoft">
            {dotted(
              marked && `${counted(marked, 'day')} marked`,
              tripDays && counted(tripDays, 'trip day'),
            )}
          </Words>
        </Row>
        <MiniFortnight tiles={tiles} />
      </Column>
      <ChoiceMark selected={current} />
    </Tappable>
  );
}

/** A paid rider's days at all their resorts together. Picking one puts it in the grid. */
export function MyResorts({ own, resortId, today, onPick }) {
  const lines = own.resorts
    .map((resort) => ({ resort, days: own.calendar.filter((day) => day.resortId === resort.id) }))
    .filter(({ days }) => days.length > 0);
  if (lines.every(({ resort }) => resort.id === resortId)) return null;

  return (
    <Section title="All my resorts" hint="In the grid, a pin shows a day marked at another resort.">
      <Card variant="rows" role="radiogroup" aria-label="Resort in the grid">
        {lines.map(({ resort, days }) => (
          <ResortLine
            key={resort.id}
            resort={resort}
            days={days}
            today={today}
            current={resort.id === resortId}
            onPress={() => onPick(resort)}
          />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
});
