import { slotLeftOf } from '@ski-buddy/rules';
import { View } from 'react-native';

import { Badge, Button, Card, Column, HalfDayTile, RiderIdentity, Row, Words } from '..';
import { INTEREST_LABELS } from '../../config/labels';
import { useDateIn, useMinute } from '../../context/time';
import { createStyles } from '../../theme';
import { counted, dotted } from '../../utils/words';
import { whenIs } from './rideWords';

function commonWords({ resortIds, passIds, dates, interests }, passes) {
  return dotted(
    dates.length > 0 && counted(dates.length, 'free day'),
    resortIds.length > 0 && counted(resortIds.length, 'resort'),
    ...passIds.map((id) => passes.find((pass) => pass.id === id)?.name),
    ...interests.map((interest) => INTEREST_LABELS[interest]),
  );
}

function ProposedRide({ ride, resort }) {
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

/** A request in either direction. `status` is a badge's props, and `onUnfold` folds the note. */
export function RequestCard({ request, status, passes, end, onOpenRider, onUnfold, children }) {
  const styles = useStyles();
  const { rider, ride, resort, note, commonGround } = request;
  const common = commonGround && commonWords(commonGround, passes);
  return (
    <Card variant="snug" role="group" aria-label={`Request, ${rider.displayName}`}>
      <RiderIdentity rider={rider} end={end} onPress={onOpenRider}>
        <Row style={styles.status}>
          <Badge {...status} />
        </Row>
      </RiderIdentity>
      {ride && <ProposedRide ride={ride} resort={resort} />}
      {common ? (
        <Words variant="small" color="inkSoft">
          In common: {common}
        </Words>
      ) : null}
      {note && onUnfold && (
        <Button
          compact
          variant="outline"
          icon="email-outline"
          label={`Read ${rider.displayName}'s note`}
          onPress={onUnfold}
        />
      )}
      {note && !onUnfold && (
        <View style={styles.note}>
          <Words authored>{note}</Words>
        </View>
      )}
      {children}
    </Card>
  );
}

const useStyles = createStyles(({ colors, corners, space }) => ({
  status: { marginTop: 2 },
  ride: { padding: space.md, borderRadius: corners.md, backgroundColor: colors.page },
  note: { paddingLeft: space.md, borderLeftWidth: 3, borderColor: colors.actionEdge },
}));
