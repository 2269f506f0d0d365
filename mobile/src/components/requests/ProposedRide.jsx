import { slotLeftOf } from '@ski-buddy/rules';

import { Column, HalfDayTile, Row, Words } from '..';
import { useDateIn, useMinute } from '../../context/time';
import { createStyles } from '../../theme';
import { dotted } from '../../utils/words';
import { whenIs } from './rideWords';

/** The ride of a request, which accepting it agrees to. */
export function ProposedRide({ ride, resort }) {
  const now = useMinute();
  const today = useDateIn(resort);
  const isOver = resort && !slotLeftOf(ride, resort, now);
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.ride}>
      <HalfDayTile slot={ride.slot} size="small" />
      <Column grow>
        <Words variant="label">{whenIs(ride, today)}</Words>
        <Words variant="small" color="inkSoft">
          {dotted(resort?.name, isOver && 'This half-day is over')}
        </Words>
      </Column>
    </Row>
  );
}

const useStyles = createStyles(({ colors, corners, space }) => ({
  ride: { padding: space.md, borderRadius: corners.md, backgroundColor: colors.page },
}));
