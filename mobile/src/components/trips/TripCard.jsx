import { daysBetween } from '@ski-buddy/rules';

import { useLargeText } from '../../theme';
import { dayRange } from '../../utils/dates';
import { counted, dotted } from '../../utils/words';
import { Badge, Card, Column, Icon, IconTile, Row, Words } from '..';

const STATUSES = {
  upcoming: { label: 'Upcoming', icon: 'calendar-clock-outline', tone: 'warm' },
  active: { label: 'Active', icon: 'ski', tone: 'good' },
  past: { label: 'Past', icon: 'history', tone: 'neutral' },
};

/** 14 Feb – 20 Feb 2027 · 7 days */
const datesOf = ({ startDate, endDate }) =>
  dotted(
    `${dayRange(startDate, endDate)} ${endDate.slice(0, 4)}`,
    counted(daysBetween(startDate, endDate) + 1, 'day'),
  );

export function TripCard({ trip, onPress, children }) {
  const largeText = useLargeText();
  const status = STATUSES[trip.status];
  return (
    <Card variant="snug" onPress={onPress}>
      <Row gap="md">
        {!largeText && <IconTile icon="bag-suitcase-outline" tone={status.tone} />}
        <Column grow gap="xs">
          <Words variant="subheading">{trip.resort.name}</Words>
          <Words variant="small" color="inkSoft">
            {datesOf(trip)}
          </Words>
          <Row wrap>
            <Badge {...status} />
            {trip.readOnly && <Badge label="Read-only" icon="lock" tone="pro" />}
          </Row>
        </Column>
        {onPress && <Icon name="chevron-right" size={22} color="inkSoft" />}
      </Row>
      {children}
    </Card>
  );
}
