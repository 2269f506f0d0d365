import { View } from 'react-native';

import { Button, Column, HalfDayTile, Icon, Tappable, Words } from '..';
import { useDateIn } from '../../context/time';
import { createStyles, useGutter, useLargeText } from '../../theme';
import { counted, dotted } from '../../utils/words';
import { whenIs } from '../requests/rideWords';
import { isMineToConfirm } from './rideFacts';
import { RideStanding } from './RideStanding';

function Summary({ ride, more, brief }) {
  const when = whenIs(ride, useDateIn(ride.resort));
  return (
    <>
      {!brief && <HalfDayTile slot={ride.slot} size="small" />}
      <Column grow>
        <Words variant="label">{when}</Words>
        {!brief && (
          <Words
            variant="small"
            color="inkSoft"
            numberOfLines={isMineToConfirm(ride) ? undefined : 1}
          >
            {dotted(ride.meetPoint, ride.resort.name)}
          </Words>
        )}
        <RideStanding ride={ride} />
        {more.length > 0 && (
          <Words variant="caption" color="brandInk">
            {dotted(counted(more.length, 'more ride'), more.some(isMineToConfirm) && 'to confirm')}
          </Words>
        )}
      </Column>
    </>
  );
}

function Invitation({ again, brief }) {
  return (
    <>
      <Icon name={again ? 'repeat' : 'calendar-plus'} size={22} />
      <Column grow>
        <Words variant="label">{again ? 'Ride again' : 'Plan a ride'}</Words>
        {!brief && (
          <Words variant="small" color="inkSoft">
            {again ? 'Pick another half-day you share' : 'Agree on a day, time and spot'}
          </Words>
        )}
      </Column>
    </>
  );
}

/** A pair's next ride at the top of their chat, or the way to plan one. */
export function PinnedRide({ rides: [next, ...more], again, confirming, onOpen, onConfirm }) {
  const styles = useStyles();
  // Large text leaves no room for the place, so the ride is opened to be confirmed.
  const brief = useLargeText();
  const toConfirm = next && isMineToConfirm(next) && !brief;
  return (
    <View
      role="region"
      aria-label="Ride plan"
      style={[styles.pin, { marginHorizontal: useGutter() }]}
    >
      <Tappable onPress={onOpen} style={styles.body}>
        {next ? (
          <Summary ride={next} more={more} brief={brief} />
        ) : (
          <Invitation again={again} brief={brief} />
        )}
        {!toConfirm && <Icon name="chevron-right" size={22} color="inkSoft" />}
      </Tappable>
      {toConfirm && <Button compact label="Confirm" busy={confirming} onPress={onConfirm} />}
    </View>
  );
}

const useStyles = createStyles(({ colors, corners, shadows, space }) => ({
  pin: {
    zIndex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: corners.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.panel,
    ...shadows.card,
  },
  body: { flexGrow: 1, flexBasis: 170, flexDirection: 'row', alignItems: 'center', gap: space.md },
}));
