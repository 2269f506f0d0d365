import { router } from 'expo-router';

import { Avatar, ListRow } from '..';
import { useDateIn } from '../../context/time';
import { useLargeText } from '../../theme';
import { dotted } from '../../utils/words';
import { whenIs } from '../requests/rideWords';
import { pathOfRide } from './rideFacts';
import { RideStanding } from './RideStanding';

/** A ride in a list. It opens `href`, which is the ride's own screen unless given. */
export function RideRow({ ride, href = pathOfRide(ride) }) {
  const { rider, resort, meetPoint } = ride;
  return (
    <ListRow
      start={!useLargeText() && <Avatar photo={rider.photos[0]} size={40} />}
      title={whenIs(ride, useDateIn(resort))}
      detail={dotted(`With ${rider.displayName}`, meetPoint, resort.name)}
      onPress={() => router.push(href)}
    >
      <RideStanding ride={ride} />
    </ListRow>
  );
}
