import { metresBetween } from '@ski-buddy/rules';

import { VISIBILITY_LABELS } from '../../config/labels';
import { roughDistance } from '../../utils/distance';
import { dotted } from '../../utils/words';
import { RiderRow } from '../nearby/RiderRow';

export function PinRow({ pin, origin, safety }) {
  const distance = roughDistance(metresBetween(origin, pin));
  return (
    <RiderRow
      rider={pin}
      detail={dotted(distance, VISIBILITY_LABELS[pin.live ? 'live' : 'fixed'])}
      icon={pin.live ? 'access-point' : 'map-marker-outline'}
      safety={safety}
    />
  );
}
