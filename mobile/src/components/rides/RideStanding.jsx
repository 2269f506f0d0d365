import { dayOf } from '@ski-buddy/rules';

import { Icon, Row, Words } from '..';
import { useOnline } from '../../context/online';
import { useDateIn } from '../../context/time';
import { tones } from '../../theme';
import { relativeDay, timeOfInstant } from '../../utils/dates';
import { rideStatus, warningsOf } from './rideFacts';

function Line({ icon, tone, label }) {
  const { ink } = tones[tone];
  return (
    <Row gap="xs">
      <Icon name={icon} size={14} color={ink} />
      <Words variant="caption" color={ink}>
        {label}
      </Words>
    </Row>
  );
}

/** How far a ride can be relied on: its status, any warning, and without signal its age. */
export function RideStanding({ ride }) {
  const checkedOn = relativeDay(dayOf(ride.checkedAt), useDateIn());
  return (
    <>
      <Line {...rideStatus(ride)} />
      {warningsOf(ride).map((warning) => (
        <Line key={warning} icon="alert" tone="alarm" label={warning} />
      ))}
      {!useOnline() && (
        <Line
          icon="cloud-off-outline"
          tone="neutral"
          label={`Last checked: ${checkedOn}, ${timeOfInstant(ride.checkedAt)}`}
        />
      )}
    </>
  );
}
