import { Callout } from '../../components';
import { whenIs } from '../../components/requests/rideWords';
import { clashWarning } from '../../components/rides/rideFacts';
import { dotted } from '../../utils/words';

const Warning = (props) => <Callout role="alert" tone="caution" icon="alert" {...props} />;

/**
 * What sending would run into. `opened` is the ride as the editor found it, `replaced` the one that
 * the proposal would now take the place of, and `clash` one of mine elsewhere.
 */
export function EditorWarnings({ opened, replaced, clash, rider, today }) {
  const name = rider.displayName;
  const theirs =
    replaced && dotted(whenIs(replaced, today), replaced.meetPoint, replaced.resort.name);
  const changedByThem = replaced?.proposedBy === rider.id && replaced.version !== opened?.version;
  return (
    <>
      {opened && changedByThem && (
        <Warning title={`${name} has changed this ride`}>
          It is now {theirs}. Your proposal would replace that.
        </Warning>
      )}
      {opened && !replaced && (
        <Warning title="This ride is over or called off">
          Your proposal would be a new ride.
        </Warning>
      )}
      {!opened && replaced && (
        <Warning title={`You already ride with ${name} that day`}>
          Your proposal would replace {theirs}.
        </Warning>
      )}
      {clash && <Warning title={clashWarning(clash)} />}
    </>
  );
}
