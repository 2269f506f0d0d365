import { Words } from '..';
import { useDateIn } from '../../context/time';
import { longDay } from '../../utils/dates';

/** Says so when a resort's today is not this phone's. */
export function ResortDayNote({ resort, color = 'onBandSoft' }) {
  const here = useDateIn();
  const there = useDateIn(resort);
  if (here === there) return null;
  return (
    <Words variant="small" color={color}>
      It is {there > here ? 'already' : 'still'} {longDay(there)} at {resort.name}.
    </Words>
  );
}
