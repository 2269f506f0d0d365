import { View } from 'react-native';

import { Badge, Button, Card, RiderIdentity, Row, Words } from '..';
import { INTEREST_LABELS } from '../../config/labels';
import { createStyles } from '../../theme';
import { counted, dotted } from '../../utils/words';
import { ProposedRide } from './ProposedRide';

function commonWords({ resortIds, passIds, dates, interests }, passes) {
  return dotted(
    dates.length > 0 && counted(dates.length, 'free day'),
    resortIds.length > 0 && counted(resortIds.length, 'resort'),
    ...passIds.map((id) => passes.find((pass) => pass.id === id)?.name),
    ...interests.map((interest) => INTEREST_LABELS[interest]),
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

const useStyles = createStyles(({ colors, space }) => ({
  status: { marginTop: 2 },
  note: { paddingLeft: space.md, borderLeftWidth: 3, borderColor: colors.actionEdge },
}));
